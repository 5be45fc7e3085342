import { screen, within } from '@testing-library/react-native';

import { buildEntry, EGGS, YESTERDAY } from '@/test/factories';
import { createSignedInPhone } from '@/test/fake-phone';
import { performAction, pressControl, renderApp, setAppState } from '@/test/render-app';
import type { Entry } from '@/types/api';

const RUN = buildEntry({
  id: 'run',
  kind: 'activity',
  rawText: 'ran 5 km',
  items: [],
  distanceKm: 5,
  kcalBurned: 340,
});

async function renderToday(entries: Entry[] = []) {
  const phone = await createSignedInPhone();
  phone.user.entries.push(...entries);
  await renderApp(phone);
  return phone;
}

test('an empty day greets the user', async () => {
  await renderToday();

  expect(screen.getByText('A fresh page, Maya')).toBeOnTheScreen();
});

test('burned kcal are shown apart and not subtracted', async () => {
  await renderToday([buildEntry(), RUN]);

  expect(screen.getByLabelText('Day totals')).toHaveTextContent(/224 kcal.*340 burned/);
});

test('an unrecognized food stays visible on its card', async () => {
  await renderToday([
    buildEntry({ items: [EGGS, { ...EGGS, name: 'Zorblat', kcal: 0, estimated: false }] }),
  ]);

  expect(screen.getByText('No estimate for Zorblat')).toBeOnTheScreen();
});

test('Retry makes a failed entry pending', async () => {
  await renderToday([buildEntry({ status: 'failed', items: [] })]);

  await pressControl('Retry');

  expect(within(screen.getByTestId('entry-card')).getByText('Pending')).toBeOnTheScreen();
});

test('the arrow opens the previous day', async () => {
  await renderToday([buildEntry({ date: YESTERDAY, rawText: 'lentil soup' })]);

  await pressControl('Previous day');

  expect(screen.getByText('lentil soup')).toBeOnTheScreen();
});

test('a day that is loading shows a skeleton', async () => {
  const { network } = await renderToday();
  network.faults.push('noResponse');

  await pressControl('Previous day');

  expect(screen.getByLabelText('Loading this day')).toBeOnTheScreen();
});

test('offline, a day that was never loaded shows a notice', async () => {
  const { network } = await renderToday([buildEntry()]);
  await performAction(() => network.setOnline(false));

  await pressControl('Previous day');

  expect(screen.getByText('Not loaded yet')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Day totals')).toBeNull();
});

test('a cached day draws after an offline restart', async () => {
  const phone = await renderToday([buildEntry()]);
  await performAction(() => phone.network.setOnline(false));

  await renderApp(phone);

  expect(screen.getByTestId('entry-card')).toHaveTextContent(/224 kcal/);
});

test('resuming the next morning shows the new day', async () => {
  const { services } = await renderToday([buildEntry()]);

  services.clock.setInstant('2027-01-13T07:00:00+01:00');
  await setAppState('active');

  expect(screen.getByText(/Wednesday,? 13 January/)).toBeOnTheScreen();
});

test('a past day that was left open overnight gives way to the new day', async () => {
  const { services } = await renderToday();
  await pressControl('Previous day');

  services.clock.setInstant('2027-01-13T07:00:00+01:00');
  await setAppState('active');

  expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen();
});
