import { buildEntry } from '@/test/factories';
import {
  deleteRow,
  type FakeRoutes,
  getMetrics,
  getRow,
  spendCredit,
} from '@/test/fake-server/fake-user';
import { sumNutrition } from '@/utils/nutrition';

const NUMBER_FIELDS = ['items', 'durationMin', 'distanceKm', 'kcalBurned'];

export const entryRoutes: FakeRoutes = {
  'GET /days/:date': ({ user, params: { date } }) => ({
    date,
    entries: user.entries
      .filter((entry) => entry.date === date)
      .sort((first, second) => first.time.localeCompare(second.time)),
    metrics: getMetrics(user, date),
    habitChecks: user.habitChecks.filter((check) => check.date === date),
    movedEntries: [],
  }),

  'POST /entries': ({ user, body: { kind = 'auto', ...fields } }) => {
    const isManual = fields.source === 'manual';
    if (!isManual) spendCredit(user, 'parses');
    user.entries.push(
      buildEntry({
        items: [],
        ...fields,
        kind: kind === 'auto' ? 'food' : kind,
        status: isManual ? 'edited' : 'pending',
      }),
    );
  },

  'POST /entries/photo': ({ user, body: { id, note, date, time, source } }) => {
    const isManual = source === 'manual';
    if (!isManual) spendCredit(user, 'photos');
    const status = isManual ? 'edited' : 'pending';
    user.entries.push(
      buildEntry({
        id,
        rawText: note,
        date,
        time,
        source,
        status,
        items: [],
        hasPhoto: true,
        confirmed: isManual,
      }),
    );
  },

  'GET /meals/frequent': ({ user }) => {
    const latestByText = new Map(
      user.entries.filter(({ items }) => items.length > 0).map((entry) => [entry.rawText, entry]),
    );
    return [...latestByText.values()].map(({ id, rawText, kcal, items }) => ({
      entryId: id,
      rawText,
      kcal,
      items,
      logCount: 1,
    }));
  },

  'PATCH /entries/:id': ({ user, params, body }) => {
    const entry = Object.assign(getRow(user.entries, params.id), body);
    Object.assign(entry, sumNutrition(entry.items));
    if (NUMBER_FIELDS.some((field) => field in body)) entry.status = 'edited';
  },

  'POST /entries/:id/estimate': ({ user, params }) => {
    const entry = getRow(user.entries, params.id);
    if (entry.status !== 'pending') spendCredit(user, entry.hasPhoto ? 'photos' : 'parses');
    entry.status = 'pending';
  },

  'DELETE /entries/:id': ({ user, params }) => deleteRow(user.entries, params.id),
};
