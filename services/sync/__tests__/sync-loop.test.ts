import { getDay } from '@/store/journal';
import type { Mutation } from '@/store/mutations';
import { buildEntry, TODAY } from '@/test/factories';
import { createPhone, createSignedInPhone, launchHeadless } from '@/test/fake-phone';

const BANANA: Mutation = {
  type: 'createEntry',
  entry: { id: 'banana', rawText: 'one banana', date: TODAY, time: '08:10' },
};
const WATER: Mutation = { type: 'addWater', date: TODAY, deltaMl: 250 };
const DELETION: Mutation = { type: 'deleteEntry', entryId: 'entry-1' };

async function launchSignedIn() {
  const phone = await createSignedInPhone();
  const { sync, stores } = (await launchHeadless(phone)).getSession();
  sync.watch({ type: 'day', date: TODAY });
  await jest.advanceTimersByTimeAsync(10);
  return {
    ...phone,
    sync,
    stores,
    getShownDay: () => getDay(stores.journal.getState().journal, TODAY),
  };
}

function waitForRetries() {
  return jest.advanceTimersByTimeAsync(120_000);
}

afterEach(() => jest.clearAllTimers());

test('a write shows before the server has answered', async () => {
  const { sync, getShownDay } = await launchSignedIn();

  sync.enqueue(WATER);

  expect(getShownDay().metrics.waterMl).toBe(250);
});

test('two lost responses give one entry and one credit', async () => {
  const { sync, network, user } = await launchSignedIn();
  network.faults.push('lostResponse', 'lostResponse');

  sync.enqueue(BANANA);
  await waitForRetries();

  expect(user).toMatchObject({ entries: [{ id: 'banana' }], account: { usage: { parses: 1 } } });
});

test.each(['lostRequest', 'noResponse', 'serverError', 'rateLimited', 'captivePortal'] as const)(
  'a write is retried after %s',
  async (fault) => {
    const { sync, network, user } = await launchSignedIn();
    network.faults.push(fault, fault);

    sync.enqueue(BANANA);
    await waitForRetries();

    expect(user.entries).toHaveLength(1);
  },
);

test('a rate-limited write waits for Retry-After', async () => {
  const { sync, network, user } = await launchSignedIn();
  network.faults.push('rateLimited');

  sync.enqueue(BANANA);
  await jest.advanceTimersByTimeAsync(4900);

  expect(user.entries).toEqual([]);
});

test('at the daily limit the entry is saved as manual', async () => {
  const { sync, user } = await launchSignedIn();
  user.account.usage.parses = 15;

  sync.enqueue(BANANA);
  await waitForRetries();

  expect(user.entries).toMatchObject([{ rawText: 'one banana', source: 'manual', kcal: 0 }]);
});

test('a refused write is kept as rejected, and the queue continues', async () => {
  const { sync, stores } = await launchSignedIn();
  const edit: Mutation = { type: 'updateEntry', entryId: 'missing', changes: { rawText: 'soup' } };

  sync.enqueue(edit);
  sync.enqueue(WATER);
  await waitForRetries();

  expect(stores.journal.getState()).toMatchObject({
    queue: [],
    rejected: [{ mutation: edit, reason: 'not_found' }],
  });
});

test('an undone deletion never reaches the server', async () => {
  const { sync, user } = await launchSignedIn();
  user.entries.push(buildEntry());
  const undoDeletion = sync.enqueueUndoable(DELETION, 5000);
  await jest.advanceTimersByTimeAsync(4000);

  undoDeletion();
  await waitForRetries();

  expect(user.entries).toHaveLength(1);
});

test('a deletion that can still be undone does not hold up later writes', async () => {
  const { sync, user } = await launchSignedIn();
  sync.enqueueUndoable(DELETION, 5000);

  sync.enqueue(WATER);
  await jest.advanceTimersByTimeAsync(10);

  expect(user.metrics[TODAY]?.waterMl).toBe(250);
});

test('a pending entry is refetched even if its event is lost', async () => {
  const { sync, user, getShownDay } = await launchSignedIn();
  sync.enqueue(BANANA);
  await jest.advanceTimersByTimeAsync(10);

  user.entries[0]!.status = 'parsed';
  await jest.advanceTimersByTimeAsync(3000);

  expect(getShownDay().entries).toMatchObject([{ status: 'parsed' }]);
});

test("an offline phone's water adds to another phone's", async () => {
  const first = await launchSignedIn();
  const second = await launchHeadless(createPhone(first.services.clock, first.server));
  await second.authStore.getState().startSession(first.server.createCredentials(first.user));
  first.network.setOnline(false);
  first.sync.enqueue({ type: 'addWater', date: TODAY, deltaMl: 500 });
  first.sync.enqueue({ type: 'setSleep', date: TODAY, sleepMin: 420 });
  second.getSession().sync.enqueue(WATER);
  await waitForRetries();

  first.network.setOnline(true);
  await waitForRetries();

  expect(first.getShownDay().metrics).toMatchObject({ waterMl: 750, sleepMin: 420 });
});

test('a new time zone is reported to the server', async () => {
  const phone = await createSignedInPhone();
  phone.services.clock.setTimeZone('America/New_York');

  await launchHeadless(phone);
  await waitForRetries();

  expect(phone.user.account.timeZone).toBe('America/New_York');
});
