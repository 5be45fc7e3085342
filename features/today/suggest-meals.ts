import { findEntry, type Journal } from '@/store/journal';
import type { FrequentMeal } from '@/types/api';

const MAX_SUGGESTION_COUNT = 8;

/** Lower-case words without accents, so that "creme" finds "Crème brûlée". */
function listWords(text: string): string[] {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .split(/[\s,.]+/)
    .filter(Boolean);
}

/** A correction that has not synced yet is already on the meal's entry. */
function applyLocalCorrection(journal: Journal, meal: FrequentMeal): FrequentMeal {
  const entry = findEntry(journal, ({ id }) => id === meal.entryId);
  return entry?.items.length ? { ...meal, items: entry.items, kcal: entry.kcal } : meal;
}

/** The user's most frequent meals in which every word of `query` starts a word. */
export function suggestMeals(journal: Journal, query: string): FrequentMeal[] {
  const prefixes = listWords(query);
  return (journal.frequentMeals ?? [])
    .filter(({ rawText }) =>
      prefixes.every((prefix) => listWords(rawText).some((word) => word.startsWith(prefix))),
    )
    .slice(0, MAX_SUGGESTION_COUNT)
    .map((meal) => applyLocalCorrection(journal, meal));
}
