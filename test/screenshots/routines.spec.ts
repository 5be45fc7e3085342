import { test } from '@playwright/test';

import { createAccount, getToday, seedEntries } from '@/test/e2e/support/accounts';
import { getButton, getEntryCard, openSignedIn } from '@/test/e2e/support/pages';
import { seedRoutine } from '@/test/e2e/support/routines';
import { WEEKDAYS } from '@/utils/dates';

import { captureScreen } from './capture-screen';

async function createAccountWithRoutines() {
  const account = await createAccount();
  const habits = [
    { name: 'Stretch', time: '07:15', reminder: true, done: true },
    { name: 'Vitamin D', done: true },
    { name: 'Journal', done: false },
    { name: 'Wind down', time: '22:00', reminder: true, done: false },
  ];
  for (const { done, ...fields } of habits) {
    const { id } = await account.callApi('POST', '/habits', { days: WEEKDAYS, ...fields });
    await account.callApi('PUT', `/habits/${id}/checks/${getToday()}`, { done });
  }
  await seedRoutine(account);
  await seedEntries(account, [{ rawText: 'two eggs and toast' }]);
  await account.callApi('PUT', `/metrics/${getToday()}`, {
    waterMl: 1250,
    steps: 9412,
    sleepMin: 440,
  });
  return account;
}

test('Sleep, steps and water', async ({ page }) => {
  await openSignedIn(page, await createAccountWithRoutines(), { health: 'denied' });
  await getButton(page, 'Start Upper body').waitFor();
  await page.getByRole('checkbox', { name: 'Journal' }).waitFor();
  await page.getByRole('group', { name: 'Water' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'today-scrolled');

  await getButton(page, /^Sleep/).click();
  await captureScreen(page, 'sleep-sheet');

  await getButton(page, 'Close').click();
  await getButton(page, /^Steps/).click();
  await page.getByRole('switch').click();
  await captureScreen(page, 'steps-sheet-health-denied');
});

test('Habits', async ({ page }) => {
  await openSignedIn(page, await createAccountWithRoutines());
  await getButton(page, 'Manage habits').click();
  await getButton(page, /^Wind down/).click();
  await captureScreen(page, 'habit-sheet');

  await getButton(page, /^Time/).click();
  await captureScreen(page, 'habit-time-sheet');

  await getButton(page, 'Done').click();
  await getButton(page, 'Delete').click();
  await captureScreen(page, 'habit-delete');

  await getButton(page, 'Cancel').click();
  await getButton(page, 'Archive').click();
  await captureScreen(page, 'habits');

  await getButton(page, /^Archived/).click();
  await captureScreen(page, 'habits-archived');
});

test('Habits, empty', async ({ page }) => {
  const account = await createAccount();
  const { id } = await account.callApi('POST', '/habits', { name: 'Stretch', days: WEEKDAYS });
  await account.callApi('PATCH', `/habits/${id}`, { archived: true });
  await openSignedIn(page, account);
  await getButton(page, 'Manage habits').click();
  await captureScreen(page, 'habits-empty');
});

test('Gym', async ({ page }) => {
  await openSignedIn(page, await createAccountWithRoutines());
  await getButton(page, 'Start Upper body').click();
  await page.getByLabel('Bench press, set 1, weight').fill('62.5');
  await page.getByLabel('Bench press, set 1, done').click();
  await page.getByLabel('Bench press, set 2, done').click();
  await captureScreen(page, 'gym-session');

  await getButton(page, 'Discard this session').click();
  await captureScreen(page, 'gym-session-discard');

  await getButton(page, 'Cancel').click();
  await getButton(page, 'Finish').click();
  await getEntryCard(page, 'Upper body').click();
  await captureScreen(page, 'entry-gym');

  await getButton(page, 'Back').click();
  await getButton(page, 'All routines').click();
  await captureScreen(page, 'routines');

  await getButton(page, 'Edit Upper body').click();
  await captureScreen(page, 'routine-form');

  await getButton(page, 'Delete').click();
  await captureScreen(page, 'routine-delete');

  await getButton(page, 'Delete routine').click();
  await captureScreen(page, 'routines-empty');
});
