import type { AccessControl } from '@/services/device/access';
import type { Notifier, Reminder } from '@/services/device/notifier';

export type RecordingNotifier = Notifier & {
  /** The argument of each `replaceReminders` call, oldest first. */
  schedules: Reminder[][];
  tapReminder: () => void;
};

export function createRecordingNotifier(
  access: AccessControl,
  onSchedule?: (reminders: Reminder[]) => void,
): RecordingNotifier {
  const schedules: Reminder[][] = [];
  const tapListeners = new Set<() => void>();
  return {
    ...access,
    schedules,
    async replaceReminders(reminders) {
      schedules.push(reminders);
      onSchedule?.(reminders);
    },
    subscribeToTaps(listener) {
      tapListeners.add(listener);
      return () => tapListeners.delete(listener);
    },
    tapReminder: () => tapListeners.forEach((listener) => listener()),
  };
}
