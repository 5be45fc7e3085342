import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useDebounce } from 'use-debounce';

import { Chip } from '@/components/chip';
import { spacing } from '@/constants/theme';
import { suggestMeals } from '@/features/today/suggest-meals';
import { useJournal } from '@/hooks/use-journal';
import type { FrequentMeal } from '@/types/api';
import { formatNumber } from '@/utils/numbers';
import { truncateText } from '@/utils/text';

type Props = { text: string; onSelect: (meal: FrequentMeal) => void };

const FILTER_DELAY_MS = 100;
const MAX_LABEL_LENGTH = 32;

function shortenLabel(text: string): string {
  const label = truncateText(text, MAX_LABEL_LENGTH);
  return label === text ? text : `${label.trimEnd()}…`;
}

export function MealSuggestions({ text, onSelect }: Props): ReactElement | null {
  const [query] = useDebounce(text, FILTER_DELAY_MS);
  const journal = useJournal((current) => current);
  const meals = suggestMeals(journal, query);
  if (meals.length === 0) return null;
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.content}
    >
      {meals.map((meal) => (
        <Chip
          key={meal.entryId}
          aria-label={`Log again: ${meal.rawText}`}
          icon="repeat"
          label={shortenLabel(meal.rawText)}
          detail={journal.account.hideCalories ? undefined : formatNumber(meal.kcal)}
          onPress={() => onSelect(meal)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
});
