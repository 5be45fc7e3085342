import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/card';
import { CheckMark } from '@/components/check-mark';
import { Skeleton } from '@/components/skeleton';
import { Text } from '@/components/text';
import { spacing } from '@/constants/theme';
import { createStylesHook } from '@/hooks/use-theme';
import type { Product, ProductId } from '@/services/device/billing';

export const PLANS: Record<ProductId, { name: string; period: string; monthCount: number }> = {
  premium_yearly: { name: 'Yearly', period: 'year', monthCount: 12 },
  premium_monthly: { name: 'Monthly', period: 'month', monthCount: 1 },
};

type Props = {
  products: Product[] | null;
  selectedId: ProductId | undefined;
  onSelect: (id: ProductId) => void;
};

export function PlanList({ products, selectedId, onSelect }: Props): ReactElement {
  const styles = useStyles();
  if (products === null) {
    return (
      <View accessible role="progressbar" aria-label="Loading prices" style={styles.list}>
        <Skeleton height={66} />
        <Skeleton height={56} />
      </View>
    );
  }

  return (
    <View role="radiogroup" aria-label="Plan" style={styles.list}>
      {[...products]
        .sort((first, second) => PLANS[second.id].monthCount - PLANS[first.id].monthCount)
        .map((product) => {
          const isSelected = product.id === selectedId;
          return (
            <Card
              key={product.id}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onSelect(product.id)}
              style={[styles.plan, isSelected && styles.selected]}
            >
              <CheckMark isChecked={isSelected} />
              <View style={styles.texts}>
                <Text variant="strong">{PLANS[product.id].name}</Text>
                {product.monthlyPriceText !== undefined && (
                  <Text variant="small" color="textMuted">
                    {product.monthlyPriceText} a month
                  </Text>
                )}
              </View>
              <Text variant="heading">{product.priceText}</Text>
            </Card>
          );
        })}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  list: { gap: spacing.sm },
  plan: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderWidth: 2,
  },
  selected: { borderColor: colors.primary },
  texts: { flex: 1 },
}));
