import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { Screen } from '@/components/screen';
import { SyncBanner } from '@/features/sync/sync-banner';
import { DayHeader } from '@/features/today/day-header';
import { DaySwipeArea } from '@/features/today/day-swipe-area';
import { EstimateLimitNotice } from '@/features/today/estimate-limit-notice';
import { LogBar } from '@/features/today/log-bar';
import { Timeline } from '@/features/today/timeline';
import { useMovedEntryNotice } from '@/features/today/use-moved-entry-notice';
import { useToday } from '@/hooks/use-clock';
import { useOpenDay } from '@/hooks/use-open-day';
import { addDays } from '@/utils/dates';

type Props = StaticScreenProps<{ date?: string } | undefined>;

export function TodayScreen({ route }: Props): ReactElement {
  const today = useToday();
  const openDay = useOpenDay();
  const date = route.params?.date ?? today;
  useMovedEntryNotice(date);

  function moveByDays(dayCount: number): void {
    if (dayCount < 0 || date < today) openDay(addDays(date, dayCount));
  }

  return (
    <Screen>
      <KeyboardAvoidingView behavior="padding" style={styles.content}>
        <DayHeader date={date} today={today} onMove={moveByDays} />
        <SyncBanner />
        <EstimateLimitNotice />
        <DaySwipeArea onMove={moveByDays}>
          <Timeline key={date} date={date} />
        </DaySwipeArea>
        <LogBar date={date} />
      </KeyboardAvoidingView>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
