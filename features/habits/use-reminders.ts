import { useEffect } from 'react';

import { buildReminderSchedule } from '@/features/habits/reminder-schedule';
import { useDeviceAccess } from '@/hooks/use-device-access';
import { useJournal } from '@/hooks/use-journal';
import { useOpenDay } from '@/hooks/use-open-day';
import { useServices } from '@/hooks/use-services';
import { useSession } from '@/hooks/use-session';
import { runWhenActive } from '@/services/device/app-state';
import { getLocalDateTime } from '@/services/device/clock';

export function useReminders(): void {
  const { notifier, clock } = useServices();
  const { sync } = useSession();
  const openDay = useOpenDay();
  const { access } = useDeviceAccess('notifier');
  const habits = useJournal((journal) => journal.habits);
  const areEnabled = useJournal(({ account }) => account.remindersEnabled);

  useEffect(() => sync.watch({ type: 'habits' }), [sync]);

  useEffect(() => {
    if (habits === null || access !== 'granted') return;
    // Repeated on each foreground because Android keeps the old time zone's alarms after travel.
    return runWhenActive(() =>
      notifier.replaceReminders(
        areEnabled ? buildReminderSchedule(habits, getLocalDateTime(clock)) : [],
      ),
    );
  }, [notifier, clock, access, habits, areEnabled]);

  useEffect(
    () => notifier.subscribeToTaps(() => openDay(getLocalDateTime(clock).date)),
    [notifier, clock, openDay],
  );
}
