import { createJournal, getDay, type Journal } from '@/store/journal';
import { cacheDay } from '@/store/snapshot-cache';
import { buildAccount, buildEntry, TODAY, YESTERDAY } from '@/test/factories';
import type { Entry } from '@/types/api';
import { addDays } from '@/utils/dates';

const EMPTY_JOURNAL = createJournal(buildAccount());
const TOTALS = { kcal: 0, proteinG: 0, carbsG: 0, fatG: 0, kcalBurned: 0 };

function cacheEntries(journal: Journal, date: string, entries: Entry[] = []) {
  return cacheDay(journal, { ...getDay(EMPTY_JOURNAL, date), date, entries, totals: TOTALS });
}

function buildEntries(date: string, length: number) {
  return Array.from({ length }, (_, index) => buildEntry({ id: `${date}-${index}`, date }));
}

test('the cache keeps the 90 most recently fetched days', () => {
  const dates = Array.from({ length: 91 }, (_, index) => addDays(TODAY, index));

  const journal = dates.reduce((result, date) => cacheEntries(result, date), EMPTY_JOURNAL);

  expect(Object.keys(journal.days).sort()).toEqual(dates.slice(1));
});

test('the cache drops older days beyond 600 entries', () => {
  const journal = cacheEntries(
    cacheEntries(EMPTY_JOURNAL, YESTERDAY, buildEntries(YESTERDAY, 590)),
    TODAY,
    buildEntries(TODAY, 11),
  );

  expect(Object.keys(journal.days)).toEqual([TODAY]);
});

test('an entry that arrives on one date leaves the date it was cached on', () => {
  const journal = cacheEntries(cacheEntries(EMPTY_JOURNAL, TODAY, [buildEntry()]), YESTERDAY, [
    buildEntry({ date: YESTERDAY }),
  ]);

  expect(getDay(journal, TODAY).entries).toEqual([]);
});

test('refetching an unchanged day keeps the identity of its entries', () => {
  const first = cacheEntries(EMPTY_JOURNAL, TODAY, [buildEntry()]);

  const second = cacheEntries(first, TODAY, [buildEntry()]);

  expect(getDay(second, TODAY).entries).toBe(getDay(first, TODAY).entries);
});
