import type { Reminder } from '@/services/device/notifier';
import type { Habit } from '@/types/api';
import { getWeekday, WEEKDAYS } from '@/utils/dates';
import { convertTimeToMinutes, type LocalDateTime, MINUTES_PER_DAY } from '@/utils/times';

// iOS silently drops pending notifications beyond this count.
const MAX_REMINDER_COUNT = 64;
const MINUTES_PER_WEEK = WEEKDAYS.length * MINUTES_PER_DAY;

/** Habits at one time share a reminder, and a reminder that is the same all week is one daily one. */
function listRemindersAt(time: string, habits: Habit[]): Reminder[] {
  const minuteOfDay = convertTimeToMinutes(time);
  const reminders = WEEKDAYS.map((weekday) => ({
    title: habits
      .filter((habit) => habit.time === time && habit.days.includes(weekday))
      .map(({ name }) => name)
      .join(' · '),
    hour: Math.floor(minuteOfDay / 60),
    minute: minuteOfDay % 60,
    weekday,
  }));
  const [first] = reminders;
  if (first && reminders.every(({ title }) => title === first.title))
    return [{ ...first, weekday: null }];
  return reminders.filter(({ title }) => title !== '');
}

function countMinutesUntil({ weekday, hour, minute }: Reminder, now: LocalDateTime): number {
  if (weekday === null) return 0;
  const difference =
    (weekday - getWeekday(now.date)) * MINUTES_PER_DAY +
    hour * 60 +
    minute -
    convertTimeToMinutes(now.time);
  return (difference + MINUTES_PER_WEEK) % MINUTES_PER_WEEK;
}

/** The reminders of `habits`. Beyond the cap the soonest stay, and the next foreground adds the rest. */
export function buildReminderSchedule(habits: Habit[], now: LocalDateTime): Reminder[] {
  const remindingHabits = habits.filter(({ reminder, archived }) => reminder && !archived);
  const times = new Set(remindingHabits.flatMap(({ time }) => time ?? []));
  return [...times]
    .flatMap((time) => listRemindersAt(time, remindingHabits))
    .sort((first, second) => countMinutesUntil(first, now) - countMinutesUntil(second, now))
    .slice(0, MAX_REMINDER_COUNT);
}
