import { getDay } from '@/store/journal';
import type { QueuedMutation } from '@/store/mutations';
import { openUserStores } from '@/store/user-stores';
import { buildAccount, TODAY } from '@/test/factories';
import { createFakeStorage } from '@/test/fake-storage';

const ACCOUNT = buildAccount();
const QUEUE_KEY = 'dayleaf.user.user-maya.queue';
const SNAPSHOT_KEY = 'dayleaf.user.user-maya.snapshot';
const WATER: QueuedMutation = {
  id: 'key-1',
  mutation: { type: 'addWater', date: TODAY, deltaMl: 250 },
};

async function createStorageWithQueuedWater() {
  const storage = createFakeStorage();
  const stores = await openUserStores(storage, ACCOUNT);
  stores.journal.getState().enqueueMutation(WATER);
  await jest.advanceTimersByTimeAsync(0);
  return storage;
}

test('a queued mutation survives a restart', async () => {
  const stores = await openUserStores(await createStorageWithQueuedWater(), ACCOUNT);

  expect(stores.journal.getState().queue).toEqual([WATER]);
});

test("another user does not see the first user's queue", async () => {
  const stores = await openUserStores(
    await createStorageWithQueuedWater(),
    buildAccount({ id: 'user-noor' }),
  );

  expect(stores.journal.getState().queue).toEqual([]);
});

test('an unreadable snapshot does not cost the queue', async () => {
  const storage = await createStorageWithQueuedWater();
  storage.values.set(SNAPSHOT_KEY, '{"version":1,"sta');

  const stores = await openUserStores(storage, ACCOUNT);

  expect(stores.journal.getState().queue).toEqual([WATER]);
});

test.each([
  ['truncated', '{"version":1,"sta'],
  ['from a newer release', '{"version":99,"state":{}}'],
])('a queue that is %s fails to open and is not overwritten', async (_description, storedText) => {
  const storage = createFakeStorage();
  storage.values.set(QUEUE_KEY, storedText);

  await expect(openUserStores(storage, ACCOUNT)).rejects.toThrow();

  expect([...storage.values]).toEqual([[QUEUE_KEY, storedText]]);
});

test('a write that failed on a full phone is made once there is room', async () => {
  const storage = Object.assign(createFakeStorage(), { isFull: true });
  const stores = await openUserStores(storage, ACCOUNT);
  stores.journal.getState().enqueueMutation(WATER);
  await stores.saveChanges();

  storage.isFull = false;
  await stores.saveChanges();

  expect(storage.values.get(QUEUE_KEY)).toContain('addWater');
});

test('a crash between two writes never leaves a mutation counted twice', async () => {
  const storage = await createStorageWithQueuedWater();
  const stores = await openUserStores(storage, ACCOUNT);
  const { setItem } = storage;
  storage.setItem = async (key, value) => {
    await setItem(key, value);
    storage.isFull = true;
  };
  stores.journal.getState().acknowledgeMutation(WATER);
  await stores.saveChanges();

  const { journal } = (await openUserStores(storage, ACCOUNT)).journal.getState();

  expect(getDay(journal, TODAY).metrics.waterMl).toBeLessThanOrEqual(250);
});
