import { expect, test } from '@playwright/test';

import { getButton, openApp, signUp } from '@/test/e2e/support/pages';

import { captureScreen } from './capture-screen';

test('Welcome', async ({ page }) => {
  await openApp(page);
  await expect(getButton(page, 'Create account')).toBeVisible();
  await captureScreen(page, 'welcome');

  await getButton(page, 'Create account').click();
  await captureScreen(page, 'welcome-errors');

  await page.getByRole('radio', { name: 'Sign in' }).click();
  await captureScreen(page, 'welcome-sign-in');
});

test('Onboarding and the first Today', async ({ page }) => {
  await openApp(page);
  await signUp(page);
  await captureScreen(page, 'onboarding');

  await getButton(page, 'Agree and start').click();
  await expect(page.getByText('A fresh page, Maya')).toBeVisible();
  await captureScreen(page, 'today-empty');
});
