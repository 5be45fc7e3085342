import { expect, test } from '@playwright/test';

import { createAccount, seedEntries } from '@/test/e2e/support/accounts';
import { getButton, getEntryCard, logText, openSignedIn } from '@/test/e2e/support/pages';
import { takePhoto } from '@/test/e2e/support/photos';

import { captureScreen } from './capture-screen';

test('Entry Detail of a meal', async ({ page }) => {
  const account = await createAccount();
  await seedEntries(account, [{ rawText: 'two eggs and toast' }]);
  await openSignedIn(page, account);
  await getEntryCard(page, 'two eggs').click();
  await captureScreen(page, 'entry');

  for (const [control, name] of [
    [/^Egg/, 'item'],
    [/^Date/, 'date'],
    [/^Time/, 'time'],
    [/^Type:/, 'kind'],
  ] as const) {
    await getButton(page, control).click();
    await captureScreen(page, `entry-${name}-sheet`);
    await getButton(page, 'Close').click();
  }

  await page.getByRole('radio', { name: 'Double' }).click();
  await getButton(page, 'Back').click();
  await captureScreen(page, 'entry-unsaved');

  await getButton(page, 'Keep editing').click();
  await getButton(page, 'Delete entry').click();
  await captureScreen(page, 'entry-undo');
});

test('Entry Detail in its other states', async ({ page, context }) => {
  const account = await createAccount();
  await seedEntries(account, [
    { rawText: 'ran 5 km' },
    { rawText: 'read for an hour' },
    { rawText: "nan's special" },
  ]);
  await openSignedIn(page, account);
  await expect(getEntryCard(page, 'ran')).toBeVisible();
  await context.setOffline(true);
  await logText(page, 'an apple');

  for (const [text, name] of [
    ['ran 5 km', 'activity'],
    ['read for', 'leisure'],
    ["nan's", 'failed'],
    ['an apple', 'pending'],
  ] as const) {
    await getEntryCard(page, text).getByRole('button').first().click();
    await captureScreen(page, `entry-${name}`);
    await getButton(page, 'Back').click();
  }
});

test('Photo', async ({ page }) => {
  await openSignedIn(page, await createAccount());
  await takePhoto(page);
  await expect(page.getByText('Your plate')).toBeVisible();
  await captureScreen(page, 'photo-preview');

  await getButton(page, 'Estimate this plate').click();
  await expect(page.getByRole('group', { name: 'Meal totals' })).toBeVisible();
  await captureScreen(page, 'photo-review');

  await getButton(page, 'Back').click();
  await captureScreen(page, 'photo-card');
});

test('Camera denied', async ({ page }) => {
  await openSignedIn(page, await createAccount(), { camera: 'denied' });
  await getButton(page, 'Add a photo').click();
  await getButton(page, /Take a photo/).click();
  await captureScreen(page, 'photo-denied');
});

test('Suggestions and the daily limit', async ({ page }) => {
  const account = await createAccount();
  const texts = ['porridge with banana', 'pork ramen', 'an apple'];
  await seedEntries(
    account,
    texts.flatMap((rawText) => Array(5).fill({ rawText, date: '2026-12-01' })),
  );
  await openSignedIn(page, account);
  await logText(page, 'leftover dal with rice');
  await expect(page.getByText("You've used today's 15")).toBeVisible();
  await page.getByRole('textbox').fill('por');
  await captureScreen(page, 'today-limit-suggestions');
});
