import { expect, test } from '@playwright/test';

import { createAccount, expectServerEntries, getToday, seedEntries } from './support/accounts';
import { getButton, getEntryCard, logText, openSignedIn } from './support/pages';
import { takePhoto } from './support/photos';

test('3. Free limit', async ({ page }) => {
  const account = await createAccount();
  await seedEntries(account, Array(15).fill({ rawText: 'an apple', date: '2026-12-01' }));
  await openSignedIn(page, account);

  await logText(page, 'leftover dal with rice');

  await expect(getEntryCard(page, 'leftover dal')).toContainText('Saved without an estimate');
  await expect(
    page.getByText("You've used today's 15 text estimates. More at midnight."),
  ).toBeVisible();
  await expectServerEntries(account).toMatchObject([{ source: 'manual', kcal: 0 }]);
});

test('4. Photo', async ({ page }) => {
  const account = await createAccount();
  await openSignedIn(page, account);
  await takePhoto(page);
  await getButton(page, 'Estimate this plate').click();
  await expect(page.getByRole('group', { name: 'Meal totals' })).toBeVisible();

  await getButton(page, 'Confirm').click();

  const photo = getEntryCard(page, 'kcal').getByRole('img', { name: 'Photo of the meal' });
  await expect(photo).toHaveJSProperty('naturalWidth', 1280);
  await expectServerEntries(account).toMatchObject([
    {
      kind: 'food',
      source: 'photo',
      confirmed: true,
      items: expect.arrayContaining([expect.anything()]),
    },
  ]);
});

test('a file that is not an image is refused', async ({ page }) => {
  await openSignedIn(page, await createAccount());

  await takePhoto(page, {
    name: 'notes.jpg',
    mimeType: 'image/jpeg',
    buffer: Buffer.from('not an image'),
  });

  await expect(page.getByText("That file isn't a photo that Dayleaf can read.")).toBeVisible();
});

test('the same words get the corrected numbers', async ({ page }) => {
  const account = await createAccount();
  await seedEntries(account, [{ rawText: 'chicken wrap' }]);
  await page.clock.setSystemTime(`${getToday()}T14:00:00Z`);
  await openSignedIn(page, account);
  await getEntryCard(page, 'chicken wrap').click();
  await getButton(page, /^Chicken wrap/).click();
  await page.getByLabel('Calories (kcal)').fill('450');
  await getButton(page, 'Done').click();
  await getButton(page, 'Save').click();

  await logText(page, 'Chicken  WRAP for lunch');

  await expect(getEntryCard(page, 'for lunch')).toContainText('450 kcal');
});
