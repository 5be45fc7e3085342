// Calendar arithmetic on `YYYY-MM-DD` strings, which have no time and no time zone.
import dayjs from 'dayjs';

import type { Period } from '@/types/api';

const DATE_FORMAT = 'YYYY-MM-DD';
const DAYS_PER_WEEK = 7;

export const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];

export function addPeriods(date: string, count: number, period: Period): string {
  return dayjs(date).add(count, period).format(DATE_FORMAT);
}

export function addDays(date: string, count: number): string {
  return addPeriods(date, count, 'day');
}

/** 0 is Sunday. */
export function getWeekday(date: string): number {
  return dayjs(date).day();
}

/** The first date of the period that contains `date`. Weeks start on Monday. */
export function getPeriodStart(period: Period, date: string): string {
  if (period !== 'week') return dayjs(date).startOf(period).format(DATE_FORMAT);
  const daysSinceMonday = (getWeekday(date) + DAYS_PER_WEEK - 1) % DAYS_PER_WEEK;
  return addDays(date, -daysSinceMonday);
}

/** Every date of the period that contains `date`. */
export function listPeriodDates(period: Period, date: string): string[] {
  const startDate = getPeriodStart(period, date);
  const dayCount = { day: 1, week: DAYS_PER_WEEK, month: dayjs(date).daysInMonth() }[period];
  return Array.from({ length: dayCount }, (_, index) => addDays(startDate, index));
}

/** The `dayCount` dates that end with `lastDate`, oldest first. */
export function listRecentDates(lastDate: string, dayCount: number): string[] {
  return Array.from({ length: dayCount }, (_, index) => addDays(lastDate, index + 1 - dayCount));
}
