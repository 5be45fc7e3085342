import { fetchChatPage } from '@/services/api/chat';
import type { ApiClient } from '@/services/api/client';
import { getDay, getPeriodKey, type Journal, updateDay } from '@/store/journal';
import { cacheDay, cacheReading, cacheSummary, reuseIfEqual } from '@/store/snapshot-cache';
import type { HabitCheck, Period } from '@/types/api';
import { addDays, listPeriodDates } from '@/utils/dates';

/** A part of the snapshot that one GET request fills. */
export type Resource =
  | { type: 'account' | 'habits' | 'routines' | 'frequentMeals' | 'chat' }
  | { type: 'day'; date: string }
  | { type: 'habitWeek'; startDate: string }
  | { type: 'summary' | 'reading'; period: Period; startDate: string };

type SnapshotUpdate = (snapshot: Journal) => Journal;

function cacheHabitWeek(snapshot: Journal, startDate: string, checks: HabitCheck[]): Journal {
  return listPeriodDates('week', startDate).reduce(
    (journal, date) =>
      updateDay(journal, date, () => ({
        habitChecks: checks.filter((check) => check.date === date),
      })),
    snapshot,
  );
}

/** Fetches `resource`, and returns the function that stores it in the snapshot. */
export async function fetchResource(api: ApiClient, resource: Resource): Promise<SnapshotUpdate> {
  switch (resource.type) {
    case 'account': {
      const account = await api.request((http) => http.GET('/account'));
      return (snapshot) => ({ ...snapshot, account: reuseIfEqual(snapshot.account, account) });
    }
    case 'habits': {
      const habits = await api.request((http) => http.GET('/habits'));
      return (snapshot) => ({ ...snapshot, habits: reuseIfEqual(snapshot.habits, habits) });
    }
    case 'routines': {
      const routines = await api.request((http) => http.GET('/routines'));
      return (snapshot) => ({ ...snapshot, routines: reuseIfEqual(snapshot.routines, routines) });
    }
    case 'frequentMeals': {
      const frequentMeals = await api.request((http) => http.GET('/meals/frequent'));
      return (snapshot) => ({ ...snapshot, frequentMeals });
    }
    case 'chat': {
      const chat = await fetchChatPage(api);
      return (snapshot) => ({ ...snapshot, chat: reuseIfEqual(snapshot.chat, chat) });
    }
    case 'day': {
      const path = { date: resource.date };
      const day = await api.request((http) => http.GET('/days/{date}', { params: { path } }));
      return (snapshot) => cacheDay(snapshot, day);
    }
    case 'habitWeek': {
      const query = { startDate: resource.startDate, endDate: addDays(resource.startDate, 6) };
      const checks = await api.request((http) => http.GET('/habit-checks', { params: { query } }));
      return (snapshot) => cacheHabitWeek(snapshot, resource.startDate, checks);
    }
    case 'summary': {
      const query = { period: resource.period, startDate: resource.startDate };
      const summary = await api.request((http) => http.GET('/summaries', { params: { query } }));
      return (snapshot) => cacheSummary(snapshot, summary);
    }
    case 'reading': {
      const query = { period: resource.period, startDate: resource.startDate };
      const reading = await api.request((http) => http.GET('/readings', { params: { query } }));
      return (snapshot) => cacheReading(snapshot, query, reading);
    }
  }
}

/** Whether `journal` holds enough of `resource` to draw it. */
export function hasResource(journal: Journal, resource: Resource): boolean {
  switch (resource.type) {
    case 'day':
      return getDay(journal, resource.date).isLoaded;
    case 'habitWeek':
      return listPeriodDates('week', resource.startDate).every((date) => date in journal.days);
    case 'summary':
      return getPeriodKey(resource) in journal.summaries;
    case 'reading':
      return getPeriodKey(resource) in journal.readings;
    default:
      return journal[resource.type] !== null;
  }
}
