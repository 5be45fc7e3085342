import { type ReactElement, useRef } from 'react';
import { StyleSheet, type TextInput, View } from 'react-native';

import { Chip } from '@/components/chip';
import { Composer } from '@/components/composer';
import { EdgeFade } from '@/components/edge-fade';
import { SegmentedControl } from '@/components/segmented-control';
import { ENTRY_KINDS } from '@/features/entries/entry-kinds';
import { useLogEntry } from '@/features/entries/use-log-entry';
import { PhotoButton } from '@/features/photos/photo-button';
import { MealSuggestions } from '@/features/today/meal-suggestions';
import { useExpansion } from '@/features/today/use-expansion';
import { useFrequentMealsWatch } from '@/features/today/use-frequent-meals-watch';
import { type KindChoice, useLogForm } from '@/features/today/use-log-form';
import { useToday } from '@/hooks/use-clock';
import { useWindowSize } from '@/hooks/use-window-size';
import type { FrequentMeal } from '@/types/api';

const AUTO_CHOICE = { value: 'auto', label: 'Auto' } as const;
const KIND_CHOICES = [AUTO_CHOICE, ...ENTRY_KINDS];

export function LogBar({ date }: { date: string }): ReactElement {
  const inputRef = useRef<TextInput>(null);
  const { isNarrow } = useWindowSize();
  const form = useLogForm(date);
  const { isExpanded, handleFocus, handleBlur, collapseLogBar } = useExpansion();
  const { label: kindLabel } = KIND_CHOICES.find(({ value }) => value === form.kind) ?? AUTO_CHOICE;
  const logEntry = useLogEntry();
  useFrequentMealsWatch(isExpanded);

  const isToday = date === useToday();
  const todayPlaceholder = isExpanded || !isNarrow ? 'What did you eat or do?' : 'Log your day';

  function focusInput(): void {
    inputRef.current?.focus();
  }

  function selectKind(kind: KindChoice): void {
    form.setKind(kind);
    focusInput();
  }

  function sendEntry(): void {
    if (form.submitForm()) collapseLogBar();
  }

  function repeatMeal({ rawText, items }: FrequentMeal): void {
    logEntry({ rawText, items, date, kind: 'food', source: 'manual' });
    form.setText('');
    collapseLogBar();
  }

  return (
    <View onFocus={isExpanded ? handleFocus : undefined} onBlur={handleBlur}>
      <EdgeFade />
      {isExpanded && ['auto', 'food'].includes(form.kind) && (
        <MealSuggestions text={form.text} onSelect={repeatMeal} />
      )}
      <Composer
        ref={inputRef}
        label="What did you eat or do?"
        placeholder={isToday ? todayPlaceholder : 'Add to this day'}
        sendLabel="Send"
        value={form.text}
        error={form.error}
        autoCapitalize="none"
        onChangeText={form.setText}
        onFocus={handleFocus}
        onBlur={handleBlur}
        onSend={sendEntry}
        leading={<PhotoButton date={date} />}
        header={
          isExpanded && (
            <SegmentedControl
              label="Type of entry"
              segments={KIND_CHOICES}
              value={form.kind}
              onChange={selectKind}
            />
          )
        }
        trailing={
          !isExpanded && (
            <Chip
              aria-label={`Type of entry: ${kindLabel}`}
              label={kindLabel}
              icon="chevron-down"
              variant="tinted"
              compact
              onPress={focusInput}
              style={styles.kindChip}
            />
          )
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  kindChip: { flexDirection: 'row-reverse', gap: 2, paddingRight: 7 },
});
