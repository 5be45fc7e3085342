import { expect, test } from '@playwright/test';

import { sumNutrition } from '@/utils/nutrition';

import {
  createAccount,
  expectServerEntries,
  getToday,
  PASSWORD,
  signInAccount,
  generateEmail,
} from './support/accounts';
import { getButton, getEntryCard, logText, openApp, openSignedIn, signUp } from './support/pages';

test('1. Text meal', async ({ page }) => {
  const email = generateEmail();
  await openApp(page);
  await signUp(page, email);
  await getButton(page, 'Agree and start').click();
  await expect(page.getByText('A fresh page, Maya')).toBeVisible();
  const card = getEntryCard(page, 'two eggs and toast');
  // The request waits until the pending card has been seen, since an estimate takes milliseconds.
  await page.route('**/entries', async (route) => {
    await expect(card).toContainText('Pending');
    await route.continue();
  });

  await logText(page, 'two eggs and toast');

  await expect(card).toContainText('kcal');
  const account = await signInAccount(email, PASSWORD);
  const [{ items }] = (await account.callApi('GET', `/days/${getToday()}`)).entries;
  const { kcal, proteinG, carbsG, fatG } = sumNutrition(items);
  expect(items).toHaveLength(2);
  await expect(card).toContainText(`${kcal} kcal`);
  await expect(card).toContainText(
    `P ${Math.round(proteinG)} gC ${Math.round(carbsG)} gF ${Math.round(fatG)} g`,
  );
});

test('2. Text activity', async ({ page }) => {
  const account = await createAccount();
  await page.clock.setSystemTime(`${getToday()}T19:00:00Z`);
  await openSignedIn(page, account);

  await logText(page, 'ran 5 km this afternoon');

  await expect(getEntryCard(page, 'ran 5 km')).toContainText(/15:00.*burned.*5 km · /);
  await expectServerEntries(account).toMatchObject([
    { kind: 'activity', distanceKm: 5, time: '15:00' },
  ]);
});

test('8. Offline', async ({ page, context }) => {
  await openSignedIn(page, await createAccount());
  await context.setOffline(true);

  await logText(page, 'one banana');

  await expect(page.getByText("You're offline.")).toBeVisible();
  await expect(getEntryCard(page, 'one banana')).toContainText('Pending');
  await context.setOffline(false);
  await expect(getEntryCard(page, 'one banana')).toContainText('kcal');
});

for (const [text, expected] of [
  ['a bowl of oatmeal with banana and a latte', /[3-5]\d\d kcal/],
  ['2 slices of pepperoni pizza', /[4-7]\d\d kcal/],
  ['walked the dog for half an hour', /burned.*30 min/],
  ['read for an hour', /1 h/],
] as const) {
  test(`"${text}" gets a sensible card without a model`, async ({ page }) => {
    await openSignedIn(page, await createAccount());

    await logText(page, text);

    await expect(getEntryCard(page, text)).toContainText(expected);
  });
}

test('the app says where an entry about yesterday went', async ({ page }) => {
  await page.clock.setSystemTime(`${getToday()}T11:00:00Z`);
  await openSignedIn(page, await createAccount());

  await logText(page, 'had lentil soup for dinner yesterday');

  await expect(page.getByText(/Added to Yesterday, (18|19|20):/)).toBeVisible();
  await getButton(page, 'View').click();
  await expect(getEntryCard(page, 'lentil soup')).toContainText('kcal');
});

test('a swipe to the right opens the previous day', async ({ page }) => {
  await openSignedIn(page, await createAccount());
  await expect(page.getByText('A fresh page')).toBeVisible();

  await page.mouse.move(50, 120);
  await page.mouse.down();
  await page.mouse.move(250, 120, { steps: 10 });
  await page.mouse.up();

  await expect(page.getByRole('heading', { name: 'Yesterday' })).toBeVisible();
});

test('a wrong password gets a message and keeps the e-mail', async ({ page }) => {
  const { user } = await createAccount();
  await openApp(page);
  await page.getByRole('radio', { name: 'Sign in' }).click();
  await page.getByRole('textbox', { name: 'E-mail' }).fill(user.email);
  await page.getByLabel('Password', { exact: true }).fill('not the password');

  await getButton(page, 'Sign in').click();

  await expect(page.getByRole('alert')).toHaveText("That e-mail and password don't match.");
  await expect(page.getByRole('textbox', { name: 'E-mail' })).toHaveValue(user.email);
});

test('"yesterday" typed on the page of yesterday stays there', async ({ page }) => {
  await openSignedIn(page, await createAccount());
  await getButton(page, 'Previous day').click();

  await logText(page, 'soup for lunch yesterday');

  await expect(getEntryCard(page, 'soup')).toContainText('kcal');
});
