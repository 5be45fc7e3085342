import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/card';
import { Figure } from '@/components/figure';
import { MacroLegend } from '@/components/macro-legend';
import { Row } from '@/components/row';
import { MACROS } from '@/constants/macros';
import { radii, spacing } from '@/constants/theme';
import { createStylesHook, useTheme } from '@/hooks/use-theme';
import { formatNumber } from '@/utils/numbers';
import { getEnergyShare, type Nutrition } from '@/utils/nutrition';

type Props = { label: string; nutrition: Nutrition; badge?: ReactNode };

/** The kcal of a day or a meal as one large figure, above its macronutrient split. */
export function NutritionCard({ label, nutrition, badge }: Props): ReactElement {
  const styles = useStyles();
  const { accents } = useTheme();
  const presentMacros = MACROS.filter((macro) => nutrition[macro.field] > 0);
  return (
    <Card role="group" aria-label={label} variant="main" style={styles.card}>
      <Figure value={formatNumber(nutrition.kcal)} unit="kcal" badge={badge} />
      <Row style={styles.bar}>
        {presentMacros.length === 0 && <View style={styles.segment} />}
        {presentMacros.map((macro) => (
          <View
            key={macro.field}
            style={[
              styles.segment,
              {
                flexGrow: getEnergyShare(nutrition, macro),
                backgroundColor: accents[macro.accent].fill,
              },
            ]}
          />
        ))}
      </Row>
      <MacroLegend nutrition={nutrition} />
    </Card>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  card: { paddingTop: 14 },
  bar: { gap: 3, marginTop: 6, marginBottom: spacing.md },
  segment: {
    flexGrow: 1,
    width: 10,
    height: 10,
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
}));
