import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row } from '@/components/row';
import { Text } from '@/components/text';
import { type Macro, MACROS } from '@/constants/macros';
import { radii } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';
import { formatGrams, type Nutrition } from '@/utils/nutrition';

export function MacroDot({ macro }: { macro: Macro }): ReactElement {
  const { accents } = useTheme();
  return <View style={[styles.dot, { backgroundColor: accents[macro.accent].fill }]} />;
}

type Props = { nutrition: Nutrition; compact?: boolean };

/** Grams of each macronutrient: "Protein 16 g", or "P 16 g" when compact. */
export function MacroLegend({ nutrition, compact }: Props): ReactElement {
  return (
    <Row wrap justify={compact ? 'flex-start' : 'space-between'} style={styles.legend}>
      {MACROS.map((macro) => {
        const grams = formatGrams(nutrition[macro.field]);
        return (
          <Row key={macro.field} gap="xs">
            <MacroDot macro={macro} />
            <Text variant="small" color="textMuted">
              {compact ? `${macro.initial} ${grams}` : `${macro.label} `}
              {!compact && <Text variant="smallStrong">{grams}</Text>}
            </Text>
          </Row>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  dot: { width: 8, height: 8, borderRadius: radii.pill },
  legend: { columnGap: 10, rowGap: 2 },
});
