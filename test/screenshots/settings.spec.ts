import { test } from '@playwright/test';

import { createAccount } from '@/test/e2e/support/accounts';
import { readSignInCode } from '@/test/e2e/support/mail';
import { getButton, openApp, openSignedIn } from '@/test/e2e/support/pages';

import { captureScreen } from './capture-screen';

test('Settings', async ({ page }) => {
  await openSignedIn(page, await createAccount());
  const steps = [
    [['Settings'], 'settings'],
    [[/^Units/], 'settings-units'],
    [['Done', /^Water per tap/], 'settings-water'],
    [['Done', /@example.com/], 'profile'],
    [['Change password'], 'profile-password'],
    [['Close', 'Back', 'Privacy'], 'privacy'],
    [['Back', 'Sign out'], 'sign-out'],
    [['Cancel', 'Delete account'], 'delete-account'],
    [['Continue'], 'delete-account-confirmation'],
  ] as const;

  for (const [controls, name] of steps) {
    for (const control of controls) await getButton(page, control).click();
    await captureScreen(page, name);
  }
});

test('Paywall', async ({ page }) => {
  await openSignedIn(page, await createAccount());
  await getButton(page, 'Settings').click();
  await getButton(page, /Dayleaf Premium/).click();
  await captureScreen(page, 'paywall');

  await getButton(page, 'Terms').click();
  await captureScreen(page, 'paywall-terms');

  await page.getByRole('dialog').getByLabel('Close').click();
  await getButton(page, /^Subscribe/).click();
  await page.getByText('You have Premium').waitFor();
  await captureScreen(page, 'paywall-subscribed');
});

for (const billing of ['cancelled', 'failed', 'unavailable']) {
  test(`Paywall, ${billing}`, async ({ page }) => {
    await openSignedIn(page, await createAccount(), { billing });
    await getButton(page, 'Settings').click();
    await getButton(page, /Dayleaf Premium/).click();
    if (billing !== 'unavailable') await getButton(page, /^Subscribe/).click();
    await captureScreen(page, `paywall-${billing}`);
  });
}

test('Sign-in code', async ({ page }) => {
  const { user } = await createAccount();
  await openApp(page);
  await page.getByRole('textbox', { name: 'E-mail' }).fill(user.email);
  await getButton(page, 'E-mail me a code instead').click();
  await page.getByRole('textbox', { name: 'Code' }).fill('4821');
  await captureScreen(page, 'code');

  await page.getByRole('textbox', { name: 'Code' }).fill(await readSignInCode(user.email));
  await page.getByText('Choose a new password').waitFor();
  await captureScreen(page, 'code-new-password');
});
