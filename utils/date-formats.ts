// Dates, times and durations as text in the device's locale.
import type { Period } from '@/types/api';
import { addDays } from '@/utils/dates';

const FORMATS = {
  day: { day: 'numeric' },

  dayShortMonth: { day: 'numeric', month: 'short' },
  dayMonthYear: { day: 'numeric', month: 'short', year: 'numeric' },
  monthYear: { month: 'long', year: 'numeric' },
  weekday: { weekday: 'long' },
  weekdayInitial: { weekday: 'narrow' },
  weekdayDayMonth: { weekday: 'long', day: 'numeric', month: 'long' },
  weekdayDayMonthYear: { weekday: 'short', day: 'numeric', month: 'short', year: 'numeric' },
  hour: { hour: 'numeric' },
  time: { timeStyle: 'short' },
} as const satisfies Record<string, Intl.DateTimeFormatOptions>;

type FormatName = keyof typeof FORMATS;

const formatters: Partial<Record<FormatName, Intl.DateTimeFormat>> = {};

// Intl formats only instants. Building and formatting in the same fixed zone leaves the fields as given.
function formatFields(date: string, time: string, name: FormatName): string {
  formatters[name] ??= new Intl.DateTimeFormat(undefined, { ...FORMATS[name], timeZone: 'UTC' });
  return formatters[name].format(new Date(`${date}T${time}:00Z`));
}

const ANY_DATE = '2000-01-01';

export function formatDate(date: string, name: Exclude<FormatName, 'hour' | 'time'>): string {
  return formatFields(date, '12:00', name);
}

export function formatTime(time: string): string {
  return formatFields(ANY_DATE, time, 'time');
}

export function formatHour(hour: number): string {
  return formatFields(ANY_DATE, `${String(hour).padStart(2, '0')}:00`, 'hour');
}

/** "Today", "Yesterday", a weekday within the last week, or else the day and month. */
export function formatRelativeDate(date: string, today: string): string {
  if (date === today) return 'Today';
  if (date === addDays(today, -1)) return 'Yesterday';
  const isWithinLastWeek = date < today && date > addDays(today, -7);
  return formatDate(date, isWithinLastWeek ? 'weekday' : 'dayShortMonth');
}

/** "40 min", "2 h" or "7 h 05". */
export function formatDuration(durationMin: number): string {
  const hours = Math.floor(Math.round(durationMin) / 60);
  const minutes = Math.round(durationMin) % 60;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${String(minutes).padStart(2, '0')}`;
}

/** "Tuesday 12 January", "4 Jan – 10 Jan" or "January 2027". Other years than today's are named. */
export function formatPeriod(period: Period, startDate: string, today: string): string {
  if (period === 'month') return formatDate(startDate, 'monthYear');
  const endDate = period === 'week' ? addDays(startDate, 6) : startDate;
  const isThisYear = endDate.slice(0, 4) === today.slice(0, 4);
  if (period === 'day')
    return formatDate(startDate, isThisYear ? 'weekdayDayMonth' : 'weekdayDayMonthYear');
  return `${formatDate(startDate, 'dayShortMonth')} – ${formatDate(endDate, isThisYear ? 'dayShortMonth' : 'dayMonthYear')}`;
}
