import { expect, test } from '@playwright/test';

import { createAccount, seedEntries } from '@/test/e2e/support/accounts';
import { getButton, getEntryCard, logText, openSignedIn } from '@/test/e2e/support/pages';

import { captureScreen } from './capture-screen';

test('Today, filled', async ({ page }) => {
  const account = await createAccount();
  await seedEntries(account, [
    { rawText: 'two eggs and toast', time: '08:10' },
    { rawText: 'chicken wrap and a latte', time: '12:45' },
    { rawText: 'ran 5 km this afternoon', time: '15:00' },
    { rawText: 'read on the balcony for 40 minutes', time: '18:20' },
  ]);
  await openSignedIn(page, account);
  await expect(getEntryCard(page, 'two eggs')).toBeVisible();
  await captureScreen(page, 'today');

  await getButton(page, 'Previous day').click();
  await expect(page.getByText('A quiet page')).toBeVisible();
  await captureScreen(page, 'today-past-empty');
});

test('Today, offline', async ({ page, context }) => {
  const account = await createAccount();
  await seedEntries(account, [
    { rawText: "nan's special", time: '00:01' },
    { rawText: 'leftover dal with rice', time: '00:02', source: 'manual' },
  ]);
  await openSignedIn(page, account);
  await expect(getEntryCard(page, "nan's special")).toBeVisible();
  await context.setOffline(true);
  await logText(page, 'an apple and some almonds');
  await page.getByRole('textbox').fill('por');
  await captureScreen(page, 'today-offline-typing');

  await getButton(page, 'Previous day').click();
  await captureScreen(page, 'today-offline-unloaded');
});

test('Today, loading and unreachable', async ({ page }) => {
  await page.route('**/days/*', () => undefined);
  await openSignedIn(page, await createAccount());
  await captureScreen(page, 'today-loading');

  await page.route(/days|entries/, (route) => route.abort());
  await page.reload();
  await expect(page.getByText("Couldn't load this day")).toBeVisible();
  await captureScreen(page, 'today-error');

  await logText(page, 'one banana');
  await getButton(page, 'Details').click();
  await captureScreen(page, 'sync-stalled');

  await getButton(page, 'Set this change aside').click();
  await getButton(page, 'Review').click();
  await captureScreen(page, 'sync-rejected');
});

test('Unreadable storage', async ({ page }) => {
  const account = await createAccount();
  await openSignedIn(page, account);
  await page.addInitScript(
    (key) => localStorage.setItem(key, '{'),
    `dayleaf.user.${account.user.id}.queue`,
  );
  await page.reload();
  await expect(page.getByText("Couldn't open your journal")).toBeVisible();
  await captureScreen(page, 'recovery');

  await getButton(page, 'Continue without it').click();
  await captureScreen(page, 'recovery-confirmation');
});
