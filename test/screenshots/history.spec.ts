import { expect, type Page, test } from '@playwright/test';

import { createAccount, seedEntries, signInAccount } from '@/test/e2e/support/accounts';
import { getButton, openSignedIn } from '@/test/e2e/support/pages';

import { captureScreen } from './capture-screen';

async function openTabWithEntries(page: Page, tabName: string, hideCalories = false) {
  const account = await createAccount({ hideCalories });
  await seedEntries(account, [
    { rawText: 'two eggs and toast' },
    { rawText: 'chicken wrap and a latte', time: '12:45' },
    { rawText: 'ran 5 km', time: '15:00' },
  ]);
  await openSignedIn(page, account);
  await page.getByRole('tab', { name: tabName }).click();
  return account;
}

test('History', async ({ page, context }) => {
  await openSignedIn(page, await signInAccount('demo@example.com', 'dayleaf-demo'));
  await page.getByRole('tab', { name: 'History' }).click();
  await getButton(page, 'Previous week').click();

  for (const period of ['Week', 'Day', 'Month']) {
    await page.getByRole('radio', { name: period }).click();
    await getButton(page, 'Reading').waitFor();
    await captureScreen(page, `history-${period.toLowerCase()}`);
  }
  await getButton(page, /logged$/)
    .last()
    .scrollIntoViewIfNeeded();
  await captureScreen(page, 'history-month-calendar');

  await context.setOffline(true);
  await getButton(page, 'Previous month').click();
  await captureScreen(page, 'history-offline');
});

test('History, empty and with calories hidden', async ({ page }) => {
  await openTabWithEntries(page, 'History', true);
  await getButton(page, 'Reading').waitFor();
  await captureScreen(page, 'history-calories-hidden');

  await getButton(page, 'Previous week').click();
  await page.getByText('A quiet week').waitFor();
  await captureScreen(page, 'history-empty');

  await page.getByRole('tab', { name: 'Today' }).click();
  await captureScreen(page, 'today-calories-hidden');
});

test('Reading', async ({ page }) => {
  await openTabWithEntries(page, 'History');
  await getButton(page, 'Reading').click();
  await captureScreen(page, 'reading-ad');

  await page.route(
    '**/readings',
    async (route) => {
      await captureScreen(page, 'reading-writing');
      await route.abort();
    },
    { times: 1 },
  );
  await getButton(page, 'Continue to your reading').click();
  await page.getByText('No reading this time').waitFor();
  await captureScreen(page, 'reading-error');

  await getButton(page, 'Try again').click();
  await page.getByText('1 left today').waitFor();
  await captureScreen(page, 'reading');

  await getButton(page, 'Regenerate').click();
  await page.getByText("You've used today's 2 readings").waitFor();
  await getButton(page, 'Report this reading').click();
  await captureScreen(page, 'reading-report');

  await getButton(page, 'Cancel').click();
  await getButton(page, 'Back').click();
  await page.getByRole('radio', { name: 'Day' }).click();
  await getButton(page, 'Reading').click();
  await page.getByText('All for today').waitFor();
  await captureScreen(page, 'reading-limit');
});

test('Chat', async ({ page, context }) => {
  await openTabWithEntries(page, 'Chat');
  await page.getByText('Ideas that fit your day').waitFor();
  await captureScreen(page, 'chat-empty');

  async function sendMessage(text: string, expectedText: string) {
    await page.getByRole('textbox', { name: 'Message' }).fill(text);
    await getButton(page, 'Send message').click();
    await expect(page.getByText(expectedText)).toBeVisible();
  }
  await sendMessage('was I bad today?', '9 left today');
  await sendMessage('What could I cook tonight?', '8 left today');
  await captureScreen(page, 'chat');

  await sendMessage('Show me the recipe', '7 left today');
  await captureScreen(page, 'chat-recipe');

  await page.route('**/chat', async (route) => {
    await captureScreen(page, 'chat-typing');
    await route.abort();
  });
  await sendMessage('And for dessert?', 'Not sent');
  await context.setOffline(true);
  await captureScreen(page, 'chat-failed-offline');
});
