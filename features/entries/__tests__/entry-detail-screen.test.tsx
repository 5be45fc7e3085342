import { screen } from '@testing-library/react-native';

import { TODAY, YESTERDAY } from '@/test/factories';
import { advanceTime, performAction, pressControl, typeText } from '@/test/render-app';

import { renderEntryDetail } from './render-entry-detail';

test('a new date moves the entry and says where', async () => {
  const { entry } = await renderEntryDetail();

  await pressControl('Date: Today');
  await pressControl(/Monday,? 11 January/);
  await pressControl('Save');

  expect(entry.date).toBe(YESTERDAY);
  expect(screen.getByText('Moved to Yesterday')).toBeOnTheScreen();
});

test('the time can be changed', async () => {
  const { entry } = await renderEntryDetail();

  await pressControl('Time: 08:10');
  await pressControl('19', 'radio');
  await pressControl(':30', 'radio');
  await pressControl('Done');
  await pressControl('Save');

  expect(entry.time).toBe('19:30');
});

test('a distance typed in miles is stored in kilometres', async () => {
  const { entry } = await renderEntryDetail(
    { kind: 'activity', rawText: 'ran', items: [], distanceKm: 5 },
    { units: 'imperial' },
  );

  await pressControl(/^Distance/);
  await typeText('Distance (mi)', '10');
  await pressControl('Done');
  await pressControl('Save');

  expect(entry.distanceKm).toBe(16.093);
});

test('an edit made offline shows at once', async () => {
  const { network } = await renderEntryDetail();
  await performAction(() => network.setOnline(false));

  await typeText('Entry text', 'eggs on rye');
  await pressControl('Save');

  expect(screen.getByTestId('entry-card')).toHaveTextContent(/eggs on rye/);
});

test('an estimate that arrives during an edit does not replace it', async () => {
  const { server, entry } = await renderEntryDetail({ status: 'pending', items: [] });
  await pressControl('Add an item');
  await typeText('Name', 'Omelette');
  await typeText('Calories (kcal)', '310');

  await performAction(() => server.finishEstimates());
  await pressControl('Done');
  await pressControl('Save');

  expect(entry.items).toMatchObject([{ name: 'Omelette', kcal: 310 }]);
});

test('Re-estimate sends the new text and spends one credit', async () => {
  const { entry, user } = await renderEntryDetail();

  await typeText('Entry text', 'three eggs');
  await pressControl('Re-estimate');

  expect(entry).toMatchObject({ rawText: 'three eggs', status: 'pending' });
  expect(user.account.usage.parses).toBe(1);
});

test('leaving with unsaved changes asks first', async () => {
  await renderEntryDetail();
  await pressControl('Half', 'radio');

  await pressControl('Back');

  expect(screen.getByText('Leave without saving?')).toBeOnTheScreen();
});

test('a deleted entry leaves the server once Undo has expired', async () => {
  const { user } = await renderEntryDetail();

  await pressControl('Delete entry');
  await advanceTime(10_000);

  expect(user.entries).toEqual([]);
});

test('Undo brings a deleted entry back', async () => {
  await renderEntryDetail();
  await pressControl('Delete entry');

  await pressControl('Undo');
  await advanceTime(10_000);

  expect(screen.getByTestId('entry-card')).toHaveTextContent(/224 kcal/);
});

test('Log again copies the meal for no credit', async () => {
  const { user } = await renderEntryDetail();

  await pressControl(/Log again/);

  expect(user.entries[1]).toMatchObject({ date: TODAY, rawText: 'two eggs and toast', kcal: 224 });
  expect(user.account.usage.parses).toBe(0);
});

test.each([
  [['10'], '700'],
  [['1', ''], '350'],
])('typing the distances %j leaves %s burned kcal', async (texts, expected) => {
  await renderEntryDetail({
    kind: 'activity',
    rawText: 'ran',
    items: [],
    distanceKm: 5,
    kcalBurned: 350,
  });
  await pressControl(/^Distance/);

  for (const text of texts) await typeText('Distance (km)', text);

  expect(screen.getByLabelText('Burned (kcal)')).toHaveDisplayValue(expected);
});
