import { expect, test } from '@playwright/test';
import { parse } from 'csv-parse/sync';
import { readFile } from 'node:fs/promises';

import {
  createAccount,
  createPremiumAccount,
  getToday,
  seedEntries,
  signInAccount,
} from './support/accounts';
import { readSignInCode } from './support/mail';
import { getButton, getEntryCard, openApp, openSignedIn } from './support/pages';

test('10. Export', async ({ page }) => {
  const account = await createPremiumAccount();
  await seedEntries(account, [
    { rawText: 'two eggs and toast', time: '08:00' },
    { rawText: 'Käsespätzle, 寿司', time: '12:00' },
  ]);
  await openSignedIn(page, account);
  await getButton(page, 'Settings').click();
  const download = page.waitForEvent('download');

  await getButton(page, /Export data/).click();

  const csv = await readFile(await (await download).path(), 'utf8');
  const rows = parse<Record<string, string>>(csv, { bom: true, columns: true }).filter(
    (row) => row.record_type === 'entry',
  );
  const { entries } = await account.callApi('GET', `/days/${getToday()}`);
  expect(csv).toMatch(/^\uFEFF/);
  expect(rows).toMatchObject(
    entries.map(({ date, time, rawText, kcal }: any) => ({
      date,
      time,
      text: rawText,
      kcal: String(kcal),
    })),
  );
});

test('11. Deletion', async ({ page }) => {
  const account = await createAccount();
  await seedEntries(account, [{ rawText: 'two eggs and toast' }]);
  await openSignedIn(page, account);
  await expect(getEntryCard(page, 'two eggs')).toBeVisible();

  for (const name of ['Settings', 'Delete account', 'Continue', 'Delete my account'])
    await getButton(page, name).click();

  await expect(page.getByText('Your account and all its data have been deleted.')).toBeVisible();
  await page.getByRole('textbox', { name: 'E-mail' }).fill(account.user.email);
  await page.getByRole('checkbox').click();
  await getButton(page, 'E-mail me a code instead').click();
  await page.getByRole('textbox', { name: 'Code' }).fill(await readSignInCode(account.user.email));
  await getButton(page, 'Not now').click();
  await page.getByLabel('What should we call you?').fill('Maya');
  await getButton(page, 'Agree and start').click();
  await expect(page.getByText('A fresh page, Maya')).toBeVisible();
});

test('a forgotten password is reset with a code', async ({ page }) => {
  const { user } = await createAccount();
  await openApp(page);
  await page.getByRole('radio', { name: 'Sign in' }).click();
  await page.getByRole('textbox', { name: 'E-mail' }).fill(user.email.toUpperCase());

  await getButton(page, 'Forgot your password?').click();
  await page.getByRole('textbox', { name: 'Code' }).fill(await readSignInCode(user.email));
  await page.getByLabel('New password').fill('a brand new password');
  await getButton(page, 'Save password').click();

  await expect(page.getByRole('heading', { name: 'Today' })).toBeVisible();
  expect((await signInAccount(user.email, 'a brand new password')).user.id).toBe(user.id);
});
