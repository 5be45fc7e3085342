import { convertToLocalDateTime, getDurationMin, type Interval } from '@/utils/times';

// Lying awake for up to this long does not end the night.
const MAX_AWAKE_MIN = 180;

/** Minutes asleep by date of waking. Time that several samples cover counts once. */
export function sumSleepByDate(
  asleepIntervals: Interval[],
  timeZone: string,
): Record<string, number> {
  const nights: { end: Date; asleepMin: number }[] = [];
  for (const { start, end } of [...asleepIntervals].sort(
    (first, second) => first.start.getTime() - second.start.getTime(),
  )) {
    const night = nights.at(-1);
    if (!night || getDurationMin({ start: night.end, end: start }) > MAX_AWAKE_MIN) {
      nights.push({ end, asleepMin: getDurationMin({ start, end }) });
    } else if (end > night.end) {
      night.asleepMin += getDurationMin({ start: start > night.end ? start : night.end, end });
      night.end = end;
    }
  }

  const minutesByDate: Record<string, number> = {};
  for (const { end, asleepMin } of nights) {
    const { date } = convertToLocalDateTime(end, timeZone);
    minutesByDate[date] = (minutesByDate[date] ?? 0) + Math.round(asleepMin);
  }
  return minutesByDate;
}
