import * as Notifications from 'expo-notifications';

import type { AccessControl } from '@/services/device/access';

/** A repeating notification. `weekday` counts from 0, Sunday, and null means every day. */
export type Reminder = { title: string; hour: number; minute: number; weekday: number | null };

export type Notifier = AccessControl & {
  replaceReminders: (reminders: Reminder[]) => Promise<void>;
  /** Returns the unsubscribe function. */
  subscribeToTaps: (listener: () => void) => () => void;
};

const CHANNEL_ID = 'habit-reminders';

function createTrigger({
  hour,
  minute,
  weekday,
}: Reminder): Notifications.NotificationTriggerInput {
  const { DAILY, WEEKLY } = Notifications.SchedulableTriggerInputTypes;
  const trigger = { channelId: CHANNEL_ID, hour, minute };
  // The library counts weekdays from 1, Sunday.
  return weekday === null
    ? { ...trigger, type: DAILY }
    : { ...trigger, type: WEEKLY, weekday: weekday + 1 };
}

function createChannel(): Promise<unknown> {
  return Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Habit reminders',
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

async function scheduleReminders(reminders: Reminder[]): Promise<void> {
  await Notifications.cancelAllScheduledNotificationsAsync();
  if (reminders.length > 0) await createChannel();
  for (const reminder of reminders) {
    await Notifications.scheduleNotificationAsync({
      content: { title: reminder.title, body: "Whenever you're ready.", sound: true },
      trigger: createTrigger(reminder),
    });
  }
}

export function createLocalNotifier(): Notifier {
  // Without a handler, a reminder that is due while the app is open is not shown.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
  let lastReplacement = Promise.resolve();

  return {
    async getAccess() {
      const { status, canAskAgain } = await Notifications.getPermissionsAsync();
      // Android 13 reports a denial before it has ever asked.
      return status === 'denied' && canAskAgain ? 'undetermined' : status;
    },

    async requestAccess() {
      // Android 13 shows the prompt only once a channel exists.
      await createChannel();
      return (await Notifications.requestPermissionsAsync()).status;
    },

    replaceReminders(reminders) {
      // One at a time: two interleaved replacements would leave both schedules in place.
      lastReplacement = lastReplacement
        .catch(() => undefined)
        .then(() => scheduleReminders(reminders));
      return lastReplacement;
    },

    subscribeToTaps(listener) {
      const subscription = Notifications.addNotificationResponseReceivedListener(listener);
      return () => subscription.remove();
    },
  };
}
