import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PieChart } from 'react-native-gifted-charts';

import { Card } from '@/components/card';
import { MacroDot } from '@/components/macro-legend';
import { Row } from '@/components/row';
import { Text } from '@/components/text';
import { MACROS } from '@/constants/macros';
import { spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';
import { formatNumber } from '@/utils/numbers';
import { formatGrams, getEnergyShare, type Nutrition } from '@/utils/nutrition';

export function MacroSplitCard({ nutrition }: { nutrition: Nutrition }): ReactElement {
  const { colors, accents } = useTheme();
  const slices = MACROS.map((macro) => ({
    macro,
    value: 100 * getEnergyShare(nutrition, macro),
    color: accents[macro.accent].fill,
  }));
  return (
    <Card style={styles.card}>
      <View aria-hidden>
        <PieChart data={slices} donut radius={39} innerRadius={26} innerCircleColor={colors.card} />
      </View>
      <View style={styles.legend}>
        {slices.map(({ macro, value }) => (
          <Row key={macro.field} accessible wrap>
            <MacroDot macro={macro} />
            <Text variant="label" style={styles.name}>
              {macro.label}
            </Text>
            <Text variant="label">{formatGrams(nutrition[macro.field])}</Text>
            <Text variant="small" color="textMuted" style={styles.share}>
              {formatNumber(value)}%
            </Text>
          </Row>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.gutter, padding: 14 },
  legend: { flex: 1, gap: 6 },
  name: { flexGrow: 1 },
  share: { minWidth: 32, textAlign: 'right' },
});
