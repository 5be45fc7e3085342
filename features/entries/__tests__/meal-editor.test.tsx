import { screen } from '@testing-library/react-native';

import { EGGS } from '@/test/factories';
import { pressControl, typeText } from '@/test/render-app';

import { renderEntryDetail } from './render-entry-detail';

async function saveSheetAndEntry() {
  await pressControl('Done');
  await pressControl('Save');
}

test('a doubled 150 kcal item reads 300 in item, card and day', async () => {
  const { entry } = await renderEntryDetail({ items: [{ ...EGGS, kcal: 150 }] });

  await pressControl('Double', 'radio');
  await pressControl('Save');

  expect(entry.items).toMatchObject([{ kcal: 300 }]);
  expect(screen.getByTestId('entry-card')).toHaveTextContent(/300 kcal/);
  expect(screen.getByLabelText('Day totals')).toHaveTextContent(/300 kcal/);
});

test('a portion beyond the limit of an item cannot be saved', async () => {
  await renderEntryDetail({ items: [{ ...EGGS, kcal: 3000 }] });

  await pressControl('Double', 'radio');

  expect(screen.getByText(/more than one item can hold/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('typing grams digit by digit rescales the item from its original numbers', async () => {
  const { entry } = await renderEntryDetail({ items: [EGGS] });
  await pressControl(/^Egg/);

  for (const text of ['', '1', '15', '150']) await typeText('Grams', text);
  await saveSheetAndEntry();

  expect(entry.items).toMatchObject([
    { quantity: '3 large', grams: 150, kcal: 216, proteinG: 19.5 },
  ]);
});

test('protein typed with a decimal comma is saved as a decimal', async () => {
  const { entry } = await renderEntryDetail({ items: [EGGS] });
  await pressControl(/^Egg/);

  await typeText('Protein (g)', '12,5');
  await saveSheetAndEntry();

  expect(entry.items).toMatchObject([{ proteinG: 12.5 }]);
});

test('5,001 kcal gets a message beside the field', async () => {
  await renderEntryDetail();
  await pressControl(/^Egg/);

  await typeText('Calories (kcal)', '5001');
  await pressControl('Done');

  expect(screen.getByText('Enter a number from 0 to 5,000.')).toBeOnTheScreen();
});

test('an added item counts in the total', async () => {
  const { entry } = await renderEntryDetail();
  await pressControl('Add an item');

  await typeText('Name', 'Butter');
  await typeText('Calories (kcal)', '36');
  await saveSheetAndEntry();

  expect(entry.kcal).toBe(260);
});

test('an item can be removed', async () => {
  const { entry } = await renderEntryDetail();
  await pressControl(/^Toast/);

  await pressControl('Remove item');
  await pressControl('Save');

  expect(entry.items).toEqual([EGGS]);
});

test('a new count of the same unit rescales the item', async () => {
  const { entry } = await renderEntryDetail({ items: [EGGS] });
  await pressControl(/^Egg/);

  await typeText('Quantity', '3 large');
  await saveSheetAndEntry();

  expect(entry.items).toMatchObject([{ grams: 150, kcal: 216 }]);
});

test('typing another unit leaves the numbers as they were', async () => {
  const { entry } = await renderEntryDetail({ items: [EGGS] });
  await pressControl(/^Egg/);

  for (const text of ['3 large', '3 small']) await typeText('Quantity', text);
  await saveSheetAndEntry();

  expect(entry.items).toMatchObject([{ quantity: '3 small', grams: 100, kcal: 144 }]);
});

test('clearing grams digit by digit leaves the numbers as they were', async () => {
  const { entry } = await renderEntryDetail({ items: [EGGS] });
  await pressControl(/^Egg/);

  for (const text of ['10', '1', '']) await typeText('Grams', text);
  await saveSheetAndEntry();

  expect(entry.items).toMatchObject([{ quantity: '2 large', grams: null, kcal: 144 }]);
});
