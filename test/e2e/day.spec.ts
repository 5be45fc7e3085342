import { expect, test } from '@playwright/test';

import { createAccount, expectServerEntries } from './support/accounts';
import { getButton, getEntryCard, openApp, openSignedIn, signUp } from './support/pages';
import { seedRoutine } from './support/routines';

const MUTED_TEXT_COLOR = 'rgb(88, 106, 94)';

test('5. Water tap', async ({ page }) => {
  await openApp(page);
  await signUp(page);
  await getButton(page, 'Increase water per tap').click();
  await getButton(page, 'Agree and start').click();

  await getButton(page, 'Add 300 ml of water').click();
  await getButton(page, 'Add 300 ml of water').click();

  await expect(page.getByRole('group', { name: 'Water' })).toContainText('600 ml');
});

test('6. Health denied', async ({ page }) => {
  await openApp(page, { health: 'denied' });
  await signUp(page);

  await page.getByRole('switch', { name: 'Connect Health' }).click();

  await expect(page.getByText('you can add sleep yourself, and steps still count')).toBeVisible();
  await expect(page.getByRole('alert')).toHaveCount(0);
  await getButton(page, 'Agree and start').click();
  await expect(getButton(page, /^Steps while app is open: \d/)).toBeVisible();
  await getButton(page, 'Sleep: Add').click();
  await page.getByRole('radio', { name: '7 h 30' }).click();
  await expect(getButton(page, 'Sleep: 7 h 30')).toBeVisible();
});

test('7. Gym', async ({ page }) => {
  const account = await createAccount();
  await seedRoutine(account);
  await openSignedIn(page, account);

  await getButton(page, 'Start Upper body').click();

  await expect(page.getByText('8 × 60 kg')).toHaveCount(3);
  await expect(page.getByText('8 × 60 kg').first()).toHaveCSS('color', MUTED_TEXT_COLOR);
  await page.getByLabel('Bench press, set 1, done').click();
  await page.getByLabel('Bench press, set 2, weight').fill('62,5');
  await getButton(page, 'Finish').click();
  await getEntryCard(page, 'Upper body').click();
  await expect(page.getByText('8 × 62.5 kg')).toBeVisible();
  await expectServerEntries(account).toMatchObject([
    { kind: 'activity', source: 'routine', setLogs: [{ weightKg: 60 }, { weightKg: 62.5 }] },
  ]);
});

test('a linked health store is imported once, however often the app opens', async ({ page }) => {
  await openSignedIn(page, await createAccount({ healthLinked: true }));
  await expect(getButton(page, 'Sleep, from Health: 7 h 15')).toBeVisible();

  await page.reload();
  await getButton(page, 'Previous day').click();

  await expect(page.getByRole('group', { name: 'Day totals' })).toContainText('380 burned');
  await expect(getEntryCard(page, 'Cycling')).toHaveCount(1);
});
