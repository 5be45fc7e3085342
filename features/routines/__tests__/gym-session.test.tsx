import { screen } from '@testing-library/react-native';

import { buildRoutine } from '@/test/factories';
import { createSignedInPhone } from '@/test/fake-phone';
import { performAction, pressControl, renderApp, typeText } from '@/test/render-app';
import type { Account } from '@/types/api';

const LAST_SETS = [1, 2, 3].map((setNo) => ({ setNo, reps: 8, weightKg: 60 }));

async function startSession(account: Partial<Account> = {}) {
  const phone = await createSignedInPhone(account);
  phone.user.routines.push(
    buildRoutine({ exercises: [{ id: 'bench', name: 'Bench', order: 0, lastSets: LAST_SETS }] }),
  );
  await renderApp(phone);
  await pressControl('Start Upper body');
  return phone;
}

test('one tap accepts a set as last time', async () => {
  const { user } = await startSession();

  await pressControl('Bench, set 1, done', 'checkbox');
  await pressControl('Finish');

  expect(user.entries).toMatchObject([{ setLogs: [{ setNo: 1, reps: 8, weightKg: 60 }] }]);
});

test.each([
  ['62,5', 62.5],
  ['0', 0],
])('a weight typed as "%s" is saved as %d kg without a tick', async (text, weightKg) => {
  const { user } = await startSession();

  await typeText('Bench, set 1, weight', text);
  await pressControl('Finish');

  expect(user.entries).toMatchObject([{ setLogs: [{ reps: 8, weightKg }] }]);
});

test('an added set suggests the set above it', async () => {
  await startSession();
  await typeText('Bench, set 3, weight', '65');

  await pressControl('Add a set of Bench');

  expect(screen.getByLabelText('Bench, set 4, weight')).toHaveProp('placeholder', '65');
});

test('the last set can be removed', async () => {
  await startSession();

  await pressControl('Remove the last set of Bench');

  expect(screen.queryByLabelText('Bench, set 3, reps')).toBeNull();
});

test('negative reps get a message and are not saved', async () => {
  const { user } = await startSession();

  await typeText('Bench, set 1, reps', '-3');
  await pressControl('Finish');

  expect(screen.getByText('Reps: Enter a number from 0 to 1,000.')).toBeOnTheScreen();
  expect(user.entries).toEqual([]);
});

test('a session resumes with its sets after a restart, and has no entry yet', async () => {
  const phone = await startSession();
  await typeText('Bench, set 1, reps', '9');
  await typeText('Bench, set 2, reps', '7');

  await renderApp(phone);
  await pressControl('Resume Upper body');

  expect(screen.getAllByLabelText(/reps$/).map(({ props }) => props.value)).toEqual(['9', '7', '']);
  expect(phone.user.entries).toEqual([]);
});

test('a session finished offline is the last session, in the same pounds', async () => {
  const { network } = await startSession({ units: 'imperial' });
  await performAction(() => network.setOnline(false));
  await typeText('Bench, set 1, weight', '135');
  await pressControl('Finish');

  await pressControl('Start Upper body');

  expect(screen.getByText('8 × 135 lb')).toBeOnTheScreen();
});

test('a session finished the next morning lasts until its last set', async () => {
  const { services, user } = await startSession();
  services.clock.setInstant('2027-01-12T08:35:00+01:00');
  await pressControl('Bench, set 1, done', 'checkbox');

  services.clock.setInstant('2027-01-13T07:00:00+01:00');
  await pressControl('Finish');

  expect(user.entries).toMatchObject([{ date: '2027-01-12', durationMin: 25 }]);
});

test('a night between two sets is not part of the workout', async () => {
  const { services, user } = await startSession();
  services.clock.setInstant('2027-01-12T08:30:00+01:00');
  await pressControl('Bench, set 1, done', 'checkbox');

  services.clock.setInstant('2027-01-13T07:00:00+01:00');
  await pressControl('Bench, set 2, done', 'checkbox');
  await pressControl('Finish');

  expect(user.entries).toMatchObject([{ durationMin: 20 }]);
});
