import type { EntryItem } from '@/types/api';
import { API_LIMITS } from '@/types/api-limits';
import { formatNumberInput, roundNumber } from '@/utils/numbers';
import { type Nutrition, NUTRITION_FIELDS } from '@/utils/nutrition';
import { readNumberField } from '@/utils/validation';

export type ItemValues = Record<Exclude<keyof EntryItem, 'estimated'>, string>;

export const EMPTY_ITEM: EntryItem = {
  name: '',
  quantity: '',
  grams: null,
  kcal: 0,
  proteinG: 0,
  carbsG: 0,
  fatG: 0,
  estimated: false,
};

export function convertItemToValues(item: EntryItem): ItemValues {
  const formatField = (field: keyof Nutrition): string =>
    item.estimated ? formatNumberInput(item[field], 1) : '';
  return {
    name: item.name,
    quantity: item.quantity,
    grams: formatNumberInput(item.grams),
    kcal: formatField('kcal'),
    proteinG: formatField('proteinG'),
    carbsG: formatField('carbsG'),
    fatG: formatField('fatG'),
  };
}

export function convertValuesToItem(values: ItemValues): EntryItem {
  const readField = (field: keyof Nutrition): number =>
    roundNumber(readNumberField(values[field], API_LIMITS.EntryItem[field]) ?? 0, 1);
  return {
    name: values.name.trim(),
    quantity: values.quantity.trim(),
    grams: readNumberField(values.grams, API_LIMITS.EntryItem.grams),
    kcal: readField('kcal'),
    proteinG: readField('proteinG'),
    carbsG: readField('carbsG'),
    fatG: readField('fatG'),
    estimated: NUTRITION_FIELDS.some((field) => values[field].trim() !== ''),
  };
}
