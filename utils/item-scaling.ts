import type { EntryItem } from '@/types/api';
import { API_LIMITS } from '@/types/api-limits';
import { formatNumberInput, parseNumber, roundNumber } from '@/utils/numbers';
import { NUTRITION_FIELDS } from '@/utils/nutrition';
import { truncateText } from '@/utils/text';

const ITEM_NUMBER_FIELDS = ['grams', ...NUTRITION_FIELDS] as const;

// One leading amount, as in "2 large", "1,5 cups" or "1/2 cup", but not in "1 1/2 cups" or "2-3".
const QUANTITY_PATTERN = /^(\d+(?:[.,]\d+)?)(?:\/([1-9]))?(\s*[a-z×][^\d]*)?$/i;

function parseQuantity(quantity: string): { amount: number; unit: string } | null {
  const [, numeratorText = '', denominator = '1', unit = ''] =
    QUANTITY_PATTERN.exec(quantity.trim()) ?? [];
  const numerator = parseNumber(numeratorText, 'number');
  return typeof numerator === 'number' ? { amount: numerator / Number(denominator), unit } : null;
}

/** "2 large" doubles to "4 large". A quantity without a plain amount becomes "2 × a handful". */
export function scaleQuantity(quantity: string, factor: number): string {
  if (quantity === '' || factor === 1) return quantity;
  const parsed = parseQuantity(quantity);
  const scaledQuantity = parsed
    ? formatNumberInput(parsed.amount * factor, 2) + parsed.unit
    : `${formatNumberInput(factor, 2)} × ${quantity}`;
  return truncateText(scaledQuantity, API_LIMITS.EntryItem.quantity.maxLength);
}

/** 2 from "1 wrap" to "2 wraps". Null unless both are amounts of the same unit. */
export function getQuantityFactor(previousQuantity: string, quantity: string): number | null {
  const [previous, next] = [previousQuantity, quantity].map(parseQuantity);
  if (!previous?.amount || !next) return null;
  const getStem = (unit: string): string =>
    unit
      .trim()
      .toLowerCase()
      .replace(/[es]+$/, '');
  return getStem(next.unit) === getStem(previous.unit) ? next.amount / previous.amount : null;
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
