import { createLocalNotifier } from '@/services/device/notifier';

const mockTriggers: unknown[] = [];

jest.mock('expo-notifications', () => ({
  SchedulableTriggerInputTypes: { DAILY: 'daily', WEEKLY: 'weekly' },
  AndroidImportance: { DEFAULT: 5 },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  cancelAllScheduledNotificationsAsync: async () => mockTriggers.splice(0),
  scheduleNotificationAsync: async ({ trigger }: { trigger: unknown }) =>
    mockTriggers.push(trigger),
}));

const REMINDER = { title: 'Stretch', hour: 8, minute: 0, weekday: null };

test("Sunday, weekday 0, is the library's weekday 1", async () => {
  await createLocalNotifier().replaceReminders([{ ...REMINDER, weekday: 0 }]);

  expect(mockTriggers).toMatchObject([{ type: 'weekly', weekday: 1, hour: 8, minute: 0 }]);
});

test('of two simultaneous replacements, only the later stays', async () => {
  const { replaceReminders } = createLocalNotifier();

  await Promise.all([replaceReminders([REMINDER]), replaceReminders([{ ...REMINDER, hour: 9 }])]);

  expect(mockTriggers).toMatchObject([{ type: 'daily', hour: 9 }]);
});
