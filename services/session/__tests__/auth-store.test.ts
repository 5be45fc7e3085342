import { TODAY } from '@/test/factories';
import { createSignedInPhone, launchHeadless } from '@/test/fake-phone';

const TEXTS = ['apple', 'soup', 'tea'];

async function expireTokenWithQueuedEntries() {
  const phone = await createSignedInPhone();
  const { authStore, getSession } = await launchHeadless(phone);
  phone.server.revokeTokens();
  for (const rawText of TEXTS) {
    getSession().sync.enqueue({
      type: 'createEntry',
      entry: { id: rawText, rawText, date: TODAY, time: '08:10' },
    });
  }
  await jest.advanceTimersByTimeAsync(10);
  return { ...phone, authStore };
}

afterEach(() => jest.clearAllTimers());

test('a 401 returns the user to sign-in', async () => {
  const { authStore } = await expireTokenWithQueuedEntries();

  expect(authStore.getState().phase).toEqual({
    name: 'signedOut',
    reason: 'expired',
    email: 'maya@example.com',
  });
});

test('after a 401 the same account uploads each queued entry once', async () => {
  const { authStore, server, user } = await expireTokenWithQueuedEntries();

  await authStore.getState().startSession(server.createCredentials(user));
  await jest.advanceTimersByTimeAsync(10);

  expect(user.entries.map(({ rawText }) => rawText)).toEqual(TEXTS);
});

test('after a 401 another account does not receive the queued entries', async () => {
  const { authStore, server } = await expireTokenWithQueuedEntries();
  const otherUser = server.addUser({ id: 'user-noor', email: 'noor@example.com' });

  await authStore.getState().startSession(server.createCredentials(otherUser));
  await jest.advanceTimersByTimeAsync(60_000);

  expect(otherUser.entries).toEqual([]);
});

test('a token that outlived a reinstall does not sign anyone in', async () => {
  const phone = await createSignedInPhone();
  phone.services.storage.values.clear();

  const { authStore } = await launchHeadless(phone);

  expect(authStore.getState().phase.name).toBe('signedOut');
});

test('deleting the account leaves nothing in storage', async () => {
  const phone = await createSignedInPhone();
  const { authStore, getSession } = await launchHeadless(phone);
  getSession().sync.enqueue({ type: 'addWater', date: TODAY, deltaMl: 250 });

  await authStore.getState().deleteAccount();
  await jest.advanceTimersByTimeAsync(60_000);

  expect([...phone.services.storage.values]).toEqual([]);
});

test('a deletion whose response was lost still clears the phone', async () => {
  const phone = await createSignedInPhone();
  const { authStore, getSession } = await launchHeadless(phone);
  getSession().stores.logDraft.setState({ text: 'half a sandw' });
  await jest.advanceTimersByTimeAsync(10);
  phone.network.faults.push('lostResponse');

  await authStore.getState().deleteAccount();

  expect([...phone.services.storage.values]).toEqual([]);
});

test('a deletion with an expired token leads to sign-in, and is not reported as done', async () => {
  const phone = await createSignedInPhone();
  const { authStore } = await launchHeadless(phone);
  await jest.advanceTimersByTimeAsync(10);
  phone.server.revokeTokens();

  await expect(authStore.getState().deleteAccount()).rejects.toThrow();
  await jest.advanceTimersByTimeAsync(10);

  expect(authStore.getState().phase).toMatchObject({ name: 'signedOut', reason: 'expired' });
});
