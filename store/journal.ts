import type {
  Account,
  ChatPage,
  Day,
  Entry,
  FrequentMeal,
  Habit,
  Period,
  Reading,
  Routine,
  Summary,
} from '@/types/api';

/** `localPhotoId` names the photo's file on the phone until its upload is acknowledged. */
export type JournalEntry = Entry & { localPhotoId?: string };

export type JournalDay = Pick<Day, 'metrics' | 'habitChecks' | 'movedEntries'> & {
  /** False while the day holds only what this phone has written to it. */
  isLoaded: boolean;
  entries: JournalEntry[];
};

/** One user's data as the phone knows it. A null list has not been loaded yet. */
export type Journal = {
  account: Account;
  days: Record<string, JournalDay>;
  habits: Habit[] | null;
  routines: Routine[] | null;
  frequentMeals: FrequentMeal[] | null;
  /** The latest messages. */
  chat: ChatPage | null;
  /** Keyed by `getPeriodKey`. */
  summaries: Record<string, Summary>;
  /** Keyed by `getPeriodKey`. Null means that the period has no reading. */
  readings: Record<string, Reading | null>;
};

const UNLOADED_DAY: JournalDay = {
  isLoaded: false,
  entries: [],
  metrics: { waterMl: 0, steps: 0, sleepMin: null, stepsSource: 'device', sleepSource: null },
  habitChecks: [],
  movedEntries: [],
};

export function createJournal(account: Account): Journal {
  return {
    account,
    days: {},
    habits: null,
    routines: null,
    frequentMeals: null,
    chat: null,
    summaries: {},
    readings: {},
  };
}

export type PeriodId = { period: Period; startDate: string };

export function getPeriodKey({ period, startDate }: PeriodId): string {
  return `${period}:${startDate}`;
}

export function getDay(journal: Journal, date: string): JournalDay {
  return journal.days[date] ?? UNLOADED_DAY;
}

export function updateDay(
  journal: Journal,
  date: string,
  getChanges: (day: JournalDay) => Partial<JournalDay>,
): Journal {
  const day = getDay(journal, date);
  return { ...journal, days: { ...journal.days, [date]: { ...day, ...getChanges(day) } } };
}

export function findEntry(
  journal: Journal,
  isMatch: (entry: JournalEntry) => boolean,
): JournalEntry | undefined {
  return Object.values(journal.days)
    .flatMap((day) => day.entries)
    .find(isMatch);
}

export function isHabitDone(journal: Journal, habitId: string, date: string): boolean {
  return getDay(journal, date).habitChecks.some((check) => check.habitId === habitId && check.done);
}
