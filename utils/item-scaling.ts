import type { EntryItem } from '@/types/api';
import { API_LIMITS } from '@/types/api-limits';
import { formatNumberInput, parseNumber, roundNumber } from '@/utils/numbers';
import { truncateText } from '@/utils/text';

export const ITEM_NUMBER_FIELDS = ['grams', 'kcal', 'proteinG', 'carbsG', 'fatG'] as const;

// A plain leading amount, as in "2 large" or "1,5 cups", but not in "1 1/2 cups" or "2-3".
const AMOUNT_PATTERN = /^(\d+(?:[.,]\d+)?)(\s*[a-z×][^\d]*)?$/i;

/** "2 large" doubles to "4 large". A quantity without a plain amount becomes "2 × a handful". */
export function scaleQuantity(quantity: string, factor: number): string {
  if (quantity === '' || factor === 1) return quantity;
  const [, amountText = '', unit = ''] = AMOUNT_PATTERN.exec(quantity) ?? [];
  const amount = parseNumber(amountText, 'number');
  const scaledQuantity =
    typeof amount === 'number'
      ? formatNumberInput(amount * factor, 2) + unit
      : `${formatNumberInput(factor, 2)} × ${quantity}`;
  return truncateText(scaledQuantity, API_LIMITS.EntryItem.quantity.maxLength);
}

export function scaleItem(item: EntryItem, factor: number): EntryItem {
  return {
    ...item,
    quantity: scaleQuantity(item.quantity, factor),
    grams: item.grams === null ? null : roundNumber(item.grams * factor),
    kcal: roundNumber(item.kcal * factor),
    proteinG: roundNumber(item.proteinG * factor, 1),
    carbsG: roundNumber(item.carbsG * factor, 1),
    fatG: roundNumber(item.fatG * factor, 1),
  };
}

export function isWithinItemLimits(item: EntryItem): boolean {
  return ITEM_NUMBER_FIELDS.every(
    (field) => (item[field] ?? 0) <= API_LIMITS.EntryItem[field].maximum,
  );
}
