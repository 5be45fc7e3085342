// Stores fetched data in the snapshot. The caps keep it far below the 2 MB that Android can read back.
import { removeEntry } from '@/store/entry-reducers';
import {
  getDay,
  getPeriodKey,
  type Journal,
  type JournalDay,
  type PeriodId,
} from '@/store/journal';
import type { Day, Reading, Summary } from '@/types/api';

const MAX_CACHED_DAY_COUNT = 90;
const MAX_CACHED_ENTRY_COUNT = 600;
const MAX_CACHED_PERIOD_COUNT = 40;

/** Sets `key` as the most recent key of `record`, and drops the least recent beyond `maxCount`. */
function putRecent<Value>(
  record: Record<string, Value>,
  key: string,
  value: Value,
  maxCount: number,
): [string, Value][] {
  const otherPairs = Object.entries(record).filter(([otherKey]) => otherKey !== key);
  return [[key, value] as [string, Value], ...otherPairs].slice(0, maxCount);
}

function cachePeriod<Value>(
  record: Record<string, Value>,
  periodId: PeriodId,
  value: Value,
): Record<string, Value> {
  const key = getPeriodKey(periodId);
  return Object.fromEntries(
    putRecent(record, key, reuseIfEqual(record[key], value), MAX_CACHED_PERIOD_COUNT),
  );
}

export function cacheSummary(snapshot: Journal, summary: Summary): Journal {
  return { ...snapshot, summaries: cachePeriod(snapshot.summaries, summary, summary) };
}

export function cacheReading(
  snapshot: Journal,
  periodId: PeriodId,
  reading: Reading | null,
): Journal {
  return { ...snapshot, readings: cachePeriod(snapshot.readings, periodId, reading) };
}

/** Returns `previous` when nothing changed, so that components that show it do not render again. */
export function reuseIfEqual<Value>(previous: Value | undefined, next: Value): Value {
  return previous !== undefined && JSON.stringify(previous) === JSON.stringify(next)
    ? previous
    : next;
}

export function cacheDay(
  snapshot: Journal,
  { date, entries, metrics, habitChecks, movedEntries }: Day,
): Journal {
  const previous = getDay(snapshot, date);
  const previousEntries = new Map(previous.entries.map((entry) => [entry.id, entry]));
  const day: JournalDay = {
    isLoaded: true,
    entries: reuseIfEqual(
      previous.entries,
      entries.map((entry) => reuseIfEqual(previousEntries.get(entry.id), entry)),
    ),
    metrics: reuseIfEqual(previous.metrics, metrics),
    habitChecks: reuseIfEqual(previous.habitChecks, habitChecks),
    movedEntries: reuseIfEqual(previous.movedEntries, movedEntries),
  };

  // An entry that is new to this date may have moved here from another cached date.
  const arrivedIds = entries.map(({ id }) => id).filter((id) => !previousEntries.has(id));
  const { days } = arrivedIds.reduce(removeEntry, snapshot);

  let entryCount = 0;
  const keptDays = putRecent(days, date, day, MAX_CACHED_DAY_COUNT).filter(
    ([cachedDate, cachedDay]) => {
      entryCount += cachedDay.entries.length;
      return cachedDate === date || entryCount <= MAX_CACHED_ENTRY_COUNT;
    },
  );
  return { ...snapshot, days: Object.fromEntries(keptDays) };
}
