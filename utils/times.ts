import { addDays } from '@/utils/dates';

export const MINUTES_PER_DAY = 24 * 60;

/** A wall-clock reading: `date` is `YYYY-MM-DD` and `time` is `HH:MM`. */
export type LocalDateTime = { date: string; time: string };

export function convertTimeToMinutes(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));
}

export function convertMinutesToTime(minuteOfDay: number): string {
  const parts = [Math.floor(minuteOfDay / 60), minuteOfDay % 60];
  return parts.map((part) => String(part).padStart(2, '0')).join(':');
}

const formattersByTimeZone: Record<string, Intl.DateTimeFormat> = {};

/**
 * Reads `instant` on the wall clock of `timeZone`. Intl does the conversion because, on Hermes,
 * `Date` keeps the launch zone after the user travels and dayjs's timezone plugin misconverts.
 */
export function convertToLocalDateTime(instant: Date, timeZone: string): LocalDateTime {
  formattersByTimeZone[timeZone] ??= new Intl.DateTimeFormat('en-US', {
    timeZone,
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
    hour: 'numeric',
    minute: '2-digit',
  });
  const text = formattersByTimeZone[timeZone].format(instant);
  const [month, day, year, hourText, minuteText] = text.match(/\d+/g) ?? [];
  // iOS leaves out AM and PM when the phone is set to 24-hour time.
  const hour = /[AP]M/.test(text)
    ? (Number(hourText) % 12) + (text.includes('PM') ? 12 : 0)
    : Number(hourText);
  return {
    date: `${year}-${month}-${day}`,
    time: convertMinutesToTime(hour * 60 + Number(minuteText)),
  };
}

/** A span of time between two instants. */
export type Interval = { start: Date; end: Date };

function getStartOfDay(date: string, timeZone: string): Date {
  const midnightMs = Date.parse(`${date}T00:00:00Z`);
  function correctGuess(guessMs: number): number {
    const local = convertToLocalDateTime(new Date(guessMs), timeZone);
    return guessMs + midnightMs - Date.parse(`${local.date}T${local.time}:00Z`);
  }
  // The second correction covers a daylight-saving change between the first guess and midnight.
  return new Date(correctGuess(correctGuess(midnightMs)));
}

/** The instants between which `date` lies in `timeZone`, for sensors that are queried by instant. */
export function getDayInterval(date: string, timeZone: string): Interval {
  return { start: getStartOfDay(date, timeZone), end: getStartOfDay(addDays(date, 1), timeZone) };
}

export function getDurationMin({ start, end }: Interval): number {
  return (end.getTime() - start.getTime()) / 60_000;
}
