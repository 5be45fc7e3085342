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
