import type {
  Account,
  ChatMessage,
  Entry,
  Habit,
  HabitCheck,
  Metrics,
  Reading,
  Routine,
} from '@/types/api';

/** Everything that the fake server holds for one account. */
export type FakeUser = {
  account: Account;
  password: string;
  entries: Entry[];

  metrics: Record<string, Metrics>;
  habits: Habit[];
  habitChecks: HabitCheck[];
  routines: Routine[];
  readings: Reading[];
  chatMessages: ChatMessage[];
};

export type FakeRequest = { user: FakeUser; params: Record<string, any>; body: any };

/** Keyed by method and path, as in `PATCH /entries/:id`. A handler returns the response body. */
export type FakeRoutes = Record<string, (request: FakeRequest) => unknown>;

/** Thrown by a handler to answer with an error. */
export class FakeHttpError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
  ) {
    super(code);
  }
}

export function getRow<Row extends { id: string }>(rows: Row[], id: string) {
  const row = rows.find((other) => other.id === id);
  if (!row) throw new FakeHttpError(404, 'not_found');
  return row;
}

export function deleteRow(rows: { id: string }[], id: string) {
  const index = rows.findIndex((row) => row.id === id);
  if (index >= 0) rows.splice(index, 1);
}

export function getMetrics(user: FakeUser, date: string) {
  return (user.metrics[date] ??= {
    waterMl: 0,
    steps: 0,
    sleepMin: null,
    stepsSource: 'device',
    sleepSource: null,
  });
}

export function spendCredit({ account }: FakeUser, counter: keyof Account['limits']) {
  if (account.usage[counter] >= account.limits[counter]) throw new FakeHttpError(429, 'limit');
  account.usage[counter] += 1;
}
