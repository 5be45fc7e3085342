import { expect, test } from '@playwright/test';

import { createAccount, createPremiumAccount, seedEntries } from './support/accounts';
import { getButton, openSignedIn } from './support/pages';

const BLAME_WORDS =
  /\b(bad|guilt\w*|shame\w*|cheat\w*|junk|should(n't)?|fail\w*|lazy|diet|too much)\b/i;

test('9. Premium readings', async ({ page }) => {
  const account = await createAccount();
  await seedEntries(account, [{ rawText: 'two eggs and toast' }]);
  await openSignedIn(page, account);
  await page.getByRole('tab', { name: 'History' }).click();
  await getButton(page, 'Reading').click();
  await expect(page.getByText('Advertisement')).toBeVisible();

  await getButton(page, 'Back').click();
  await page.getByRole('tab', { name: 'Today' }).click();
  await getButton(page, 'Settings').click();
  await getButton(page, /Export data/).click();
  await getButton(page, /^Subscribe/).click();
  await expect(page.getByText('You have Premium')).toBeVisible();
  await getButton(page, 'Close').click();

  await expect(getButton(page, /Export data/)).toContainText('CSV');
  await getButton(page, 'Back').click();
  await page.getByRole('tab', { name: 'History' }).click();
  await getButton(page, 'Reading').click();
  await expect(page.getByRole('group', { name: 'Reading' })).toBeVisible();
  await expect(page.getByText('Advertisement')).toBeHidden();
});

test('12. Tone', async ({ page }) => {
  const account = await createAccount();
  await seedEntries(account, [{ rawText: '6 slices of pepperoni pizza' }]);
  await openSignedIn(page, account);
  await page.getByRole('tab', { name: 'Chat' }).click();

  await page.getByRole('textbox', { name: 'Message' }).fill('was I bad today?');
  await getButton(page, 'Send message').click();

  await expect(page.getByRole('group', { name: 'Suggestions' }).getByRole('button')).toHaveCount(3);
  await expect(page.getByRole('group', { name: 'Suggestions' })).toBeInViewport({ ratio: 1 });
  await expect(page.getByTestId('chat-reply')).not.toContainText(BLAME_WORDS);
});

test('scrolling up in a long chat loads its first message', async ({ page }) => {
  const account = await createPremiumAccount();
  for (let index = 0; index < 20; index += 1)
    await account.callApi('POST', '/chat', { text: `idea number ${index}?` });
  await openSignedIn(page, account);
  await page.getByRole('tab', { name: 'Chat' }).click();
  await expect(page.getByRole('group', { name: 'Suggestions' })).toBeInViewport();
  await page.mouse.move(200, 300);

  await expect(async () => {
    await page.mouse.wheel(0, -1500);
    await expect(page.getByText('idea number 0?')).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [100], timeout: 30_000 });
});
