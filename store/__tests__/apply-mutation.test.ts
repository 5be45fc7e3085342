import { applyMutation } from '@/store/apply-mutation';
import { createJournal, getDay } from '@/store/journal';
import type { Mutation, NewEntry } from '@/store/mutations';
import { buildAccount, EGGS, TOAST, TODAY, YESTERDAY } from '@/test/factories';

function applyAll(...mutations: Mutation[]) {
  return mutations.reduce(applyMutation, createJournal(buildAccount()));
}

function buildCreation(fields: Partial<NewEntry> = {}): Mutation {
  return {
    type: 'createEntry',
    entry: { id: 'a', rawText: 'eggs', date: TODAY, time: '08:10', ...fields },
  };
}

test('entries are kept in time order', () => {
  const journal = applyAll(
    buildCreation({ id: 'late', time: '19:00' }),
    buildCreation({ id: 'early', time: '07:00' }),
  );

  expect(getDay(journal, TODAY).entries.map(({ id }) => id)).toEqual(['early', 'late']);
});

test('an entry that is already in the snapshot is not added twice', () => {
  expect(getDay(applyAll(buildCreation(), buildCreation()), TODAY).entries).toHaveLength(1);
});

test('edited items set the totals', () => {
  const journal = applyAll(buildCreation(), {
    type: 'updateEntry',
    entryId: 'a',
    changes: { items: [EGGS, TOAST] },
  });

  expect(getDay(journal, TODAY).entries).toMatchObject([
    { status: 'edited', kcal: 224, proteinG: 16 },
  ]);
});

test('a pending entry stays pending when only its time changes', () => {
  const journal = applyAll(buildCreation(), {
    type: 'updateEntry',
    entryId: 'a',
    changes: { time: '09:00' },
  });

  expect(getDay(journal, TODAY).entries).toMatchObject([{ status: 'pending', time: '09:00' }]);
});

test('a new date moves the entry to that day', () => {
  const journal = applyAll(buildCreation(), {
    type: 'updateEntry',
    entryId: 'a',
    changes: { date: YESTERDAY },
  });

  expect(journal.days).toMatchObject({
    [TODAY]: { entries: [] },
    [YESTERDAY]: { entries: [{ id: 'a' }] },
  });
});

test('a meal that becomes an activity no longer counts as food', () => {
  const journal = applyAll(buildCreation({ source: 'manual', items: [EGGS] }), {
    type: 'updateEntry',
    entryId: 'a',
    changes: { kind: 'activity' },
  });

  expect(getDay(journal, TODAY).entries).toMatchObject([{ kcal: 0, items: [] }]);
});

test('writing to a day does not mark it as loaded', () => {
  expect(getDay(applyAll(buildCreation()), TODAY).isLoaded).toBe(false);
});
