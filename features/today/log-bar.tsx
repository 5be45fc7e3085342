import { type ReactElement, useCallback, useRef } from 'react';
import { type TextInput, View } from 'react-native';

import { Composer } from '@/components/composer';
import { EdgeFade } from '@/components/edge-fade';
import { useLogEntry } from '@/features/entries/use-log-entry';
import { PhotoButton } from '@/features/photos/photo-button';
import { KindChip, KindToggle } from '@/features/today/kind-picker';
import { MealSuggestions } from '@/features/today/meal-suggestions';
import { useExpansion } from '@/features/today/use-expansion';
import { useFrequentMealsWatch } from '@/features/today/use-frequent-meals-watch';
import { type KindChoice, useLogForm } from '@/features/today/use-log-form';
import { useToday } from '@/hooks/use-clock';
import { useWindowSize } from '@/hooks/use-window-size';
import type { FrequentMeal } from '@/types/api';

export function LogBar({ date }: { date: string }): ReactElement {
  const inputRef = useRef<TextInput>(null);
  const { isNarrow } = useWindowSize();
  const form = useLogForm(date);
  const { isExpanded, handleFocus, handleBlur, collapseLogBar } = useExpansion();
  const logEntry = useLogEntry();
  useFrequentMealsWatch(isExpanded);

  const isToday = date === useToday();
  const todayPlaceholder = isExpanded || !isNarrow ? 'What did you eat or do?' : 'Log your day';

  const { setKind } = form;
  const selectKind = useCallback(
    (kind: KindChoice) => {
      setKind(kind);
      inputRef.current?.focus();
    },
    [setKind],
  );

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
        header={isExpanded && <KindToggle kind={form.kind} onChange={selectKind} />}
        trailing={
          !isExpanded && <KindChip kind={form.kind} onPress={() => inputRef.current?.focus()} />
        }
      />
    </View>
  );
}
