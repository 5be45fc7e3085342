import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/icon';
import { MacroLegend } from '@/components/macro-legend';
import { Row } from '@/components/row';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { spacing } from '@/constants/theme';
import type { EntryItem } from '@/types/api';
import { formatNumber } from '@/utils/numbers';
import { formatGrams } from '@/utils/nutrition';

type Props = { item: EntryItem; hideCalories: boolean; onPress: () => void };

export function ItemRow({ item, hideCalories, onPress }: Props): ReactElement {
  // A set, because a weighed food's quantity is its grams.
  const amounts = new Set([item.quantity, item.grams && formatGrams(item.grams)].filter(Boolean));
  const showsNumbers = item.estimated && !hideCalories;
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <Row>
        <View style={styles.texts}>
          <Text variant="strong">{item.name}</Text>
          {amounts.size > 0 && (
            <Text variant="small" color="textMuted">
              {[...amounts].join(' · ')}
            </Text>
          )}
        </View>
        {showsNumbers && (
          <Text variant="strong" maxFontSizeMultiplier={1.5}>
            {formatNumber(item.kcal)} kcal
          </Text>
        )}
        {!item.estimated && (
          <Text variant="small" color="amber" maxFontSizeMultiplier={1.5}>
            No estimate
          </Text>
        )}
        <Icon name="chevron-forward" size={18} color="textMuted" />
      </Row>
      {showsNumbers && <MacroLegend nutrition={item} compact />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { gap: 2, paddingVertical: spacing.md },
  texts: { flex: 1 },
});
