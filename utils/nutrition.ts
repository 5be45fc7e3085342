import { type Macro, MACROS } from '@/constants/macros';
import { formatNumber, roundNumber, sumBy } from '@/utils/numbers';

export type Nutrition = { kcal: number; proteinG: number; carbsG: number; fatG: number };

export const NUTRITION_FIELDS = ['kcal', 'proteinG', 'carbsG', 'fatG'] as const;

export function sumNutrition(parts: readonly Nutrition[]): Nutrition {
  const sumField = (field: keyof Nutrition): number =>
    roundNumber(
      sumBy(parts, (part) => part[field]),
      1,
    );
  return {
    kcal: sumField('kcal'),
    proteinG: sumField('proteinG'),
    carbsG: sumField('carbsG'),
    fatG: sumField('fatG'),
  };
}

/** The fraction, from 0 to 1, of the macronutrients' energy that `macro` supplies. */
export function getEnergyShare(nutrition: Nutrition, macro: Macro): number {
  const getEnergy = ({ field, kcalPerGram }: Macro): number => nutrition[field] * kcalPerGram;
  const totalEnergy = sumBy(MACROS, getEnergy);
  return totalEnergy === 0 ? 0 : getEnergy(macro) / totalEnergy;
}

export function formatGrams(grams: number): string {
  return `${formatNumber(grams)} g`;
}
