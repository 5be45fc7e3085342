import { CommonActions, type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { Chip } from '@/components/chip';
import { Screen } from '@/components/screen';
import { spacing } from '@/constants/theme';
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
  const navigation = useNavigation();
  const today = useToday();
  const openDay = useOpenDay();
  const date = route.params?.date ?? today;
  useMovedEntryNotice(date);

  // A past day that was left open overnight gives way to the new day.
  const previousToday = useRef(today);
  useEffect(() => {
    if (previousToday.current !== today)
      navigation.dispatch(CommonActions.setParams({ date: undefined }));
    previousToday.current = today;
  }, [navigation, today]);

  function moveByDays(dayCount: number): void {
    if (dayCount < 0 || date < today) openDay(addDays(date, dayCount));
  }

  return (
    <Screen>
      <KeyboardAvoidingView behavior="padding" style={styles.content}>
        <DayHeader date={date} today={today} onMove={moveByDays} />
        <View style={styles.notices}>
          <SyncBanner />
          <EstimateLimitNotice />
        </View>
        <DaySwipeArea onMove={moveByDays}>
          <Timeline key={date} date={date} />
          {date !== today && (
            <Chip
              label="Back to today"
              variant="filled"
              compact
              onPress={() => openDay(today)}
              style={styles.todayLink}
            />
          )}
        </DaySwipeArea>
        <LogBar date={date} />
      </KeyboardAvoidingView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },

  // Gives way when the keyboard leaves room only for the log bar.
  notices: { flexShrink: 1, overflow: 'hidden' },
  todayLink: { position: 'absolute', bottom: spacing.md, alignSelf: 'center' },
});
