import { expect, test } from '@playwright/test';

import { EGGS } from '@/test/factories';
import { WEEKDAYS } from '@/utils/dates';

import { createAccount, seedEntries } from './support/accounts';
import { getButton, getEntryCard, openSignedIn } from './support/pages';

// The preview has no keyboard. This checks that the layouts fit into the room that one leaves.
test.describe('above the keyboard of a 360 × 640 phone', () => {
  test.use({ viewport: { width: 360, height: 350 } });

  for (const [tab, sendLabel] of [
    ['Today', 'Send'],
    ['Chat', 'Send message'],
  ] as const) {
    test(`the field and the button of ${tab} are visible`, async ({ page }) => {
      await openSignedIn(page, await createAccount());
      await page.getByRole('tab', { name: tab }).click();

      await page.getByRole('textbox').focus();

      await expect(page.getByRole('textbox')).toBeInViewport({ ratio: 1 });
      await expect(getButton(page, sendLabel)).toBeInViewport({ ratio: 1 });
    });
  }

  test('the last set of a long routine and Finish are visible', async ({ page }) => {
    const account = await createAccount();
    await account.callApi('POST', '/routines', {
      name: 'Long',
      exercises: Array(8).fill({ name: 'Squat' }),
    });
    await openSignedIn(page, account);
    await getButton(page, 'Start Long').click();

    await page.getByRole('textbox').last().focus();

    await expect(page.getByRole('textbox').last()).toBeInViewport({ ratio: 1 });
    await expect(getButton(page, 'Finish')).toBeInViewport({ ratio: 1 });
  });
});

test.describe('with 200% text on a 360-wide phone', () => {
  test.use({ viewport: { width: 360, height: 640 } });

  test('a 40-character habit wraps and can be ticked', async ({ page }) => {
    const name = 'Ten minutes of stretching before bedtime';
    const account = await createAccount();
    await account.callApi('POST', '/habits', { name, days: WEEKDAYS });
    await openSignedIn(page, account, { fontScale: '2' });

    await page.getByRole('checkbox', { name }).check();

    await expect(page.getByText(name)).toHaveCSS('font-size', '28px');
    await expect(page.getByText(name)).toBeInViewport({ ratio: 0.99 });
  });

  test('1,250 kcal stay whole, on one line', async ({ page }) => {
    const account = await createAccount();
    await seedEntries(account, [
      { rawText: 'feast', source: 'manual', items: [{ ...EGGS, kcal: 1250 }] },
    ]);
    await openSignedIn(page, account, { fontScale: '2' });
    const figure = getEntryCard(page, 'feast').getByText('1,250 kcal');

    await figure.scrollIntoViewIfNeeded();

    await expect(figure).toBeInViewport({ ratio: 1 });
    await expect(figure).toHaveCSS('height', '36px');
  });
});
