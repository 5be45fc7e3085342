import { type FakeRoutes, type FakeUser, getMetrics } from '@/test/fake-server/fake-user';
import type { Summary } from '@/types/api';
import { listPeriodDates } from '@/utils/dates';
import { sumBy } from '@/utils/numbers';
import { sumNutrition } from '@/utils/nutrition';

const AVERAGED_FIELDS = [
  'kcal',
  'proteinG',
  'carbsG',
  'fatG',
  'kcalBurned',
  'waterMl',
  'steps',
] as const;

function summarizeDay(user: FakeUser, date: string) {
  const entries = user.entries.filter((entry) => entry.date === date);
  const kcalBurned = sumBy(entries, (entry) => entry.kcalBurned ?? 0);
  return {
    date,
    entryCount: entries.length,
    habitsDone: 0,
    kcalBurned,
    ...sumNutrition(entries),
    ...getMetrics(user, date),
  };
}

export const summaryRoutes: FakeRoutes = {
  'GET /summaries': ({ user, params: { period, startDate } }): Summary => {
    const days = listPeriodDates(period, startDate).map((date) => summarizeDay(user, date));
    const loggedDays = days.filter(({ entryCount }) => entryCount > 0);
    const averages = AVERAGED_FIELDS.map((field) => [
      field,
      sumBy(loggedDays, (day) => day[field] / loggedDays.length),
    ]);
    const sumHour = (hour: number) =>
      sumNutrition(
        user.entries.filter(({ date, time }) => date === startDate && parseInt(time) === hour),
      ).kcal;
    return {
      period,
      startDate,
      endDate: days.at(-1)!.date,
      days,
      loggedDayCount: loggedDays.length,
      workoutCount: days.filter(({ kcalBurned }) => kcalBurned > 0).length,
      averages: { ...Object.fromEntries(averages), sleepMin: null },
      bestDay: loggedDays[0]?.date ?? null,
      kcalByHour: Array.from({ length: period === 'day' ? 24 : 0 }, (_, hour) => sumHour(hour)),
    };
  },
};
