import { expect, type Page, test } from '@playwright/test';

import { generateEmail, PASSWORD, type TestAccount } from './accounts';
import { API_URL } from './addresses';

/** Opens the preview. `devOptions` become the query parameters that dev/ reads. */
export async function openApp(page: Page, devOptions: Record<string, string> = {}) {
  await page.goto(
    `/?${new URLSearchParams({ apiUrl: API_URL, ...test.info().project.metadata.devOptions, ...devOptions })}`,
  );
}

/** Opens Today as `account`, with its credentials already on the phone. */
export async function openSignedIn(
  page: Page,
  { token, user }: TestAccount,
  devOptions: Record<string, string> = {},
) {
  // Any file of the preview's origin gives access to its storage without starting the app.
  await page.goto('/metadata.json');
  await page.evaluate((values) => void Object.assign(localStorage, values), {
    'dayleaf.dev.token': token,
    'dayleaf.signed-in-user': JSON.stringify({ version: 1, state: user }),
  });
  await openApp(page, devOptions);
  await expect(page.getByRole('heading', { name: 'Today' })).toBeVisible();
}

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

export function getEntryCard(page: Page, text: string) {
  return page.getByTestId('entry-card').filter({ hasText: text, visible: true });
}

/** Creates an account on Welcome, and stops on Onboarding with the name filled in. */
export async function signUp(page: Page, email = generateEmail()) {
  await page.getByRole('textbox', { name: 'E-mail' }).fill(email);
  await page.getByLabel('Password', { exact: true }).fill(PASSWORD);
  await page.getByRole('checkbox').click();
  await getButton(page, 'Create account').click();
  await page.getByLabel('What should we call you?').fill('Maya');
}

export async function logText(page: Page, text: string) {
  await page.getByRole('textbox', { name: 'What did you eat or do?' }).fill(text);
  await getButton(page, 'Send').click();
}
