import { screen } from '@testing-library/react-native';

import { buildEntry } from '@/test/factories';
import { createSignedInPhone } from '@/test/fake-phone';
import { performAction, pressControl, renderApp } from '@/test/render-app';

async function renderToday(usedReadings = 0) {
  const phone = await createSignedInPhone();
  phone.user.entries.push(buildEntry());
  phone.user.account.usage.readings = usedReadings;
  await renderApp(phone);
  return phone;
}

async function openDayReading() {
  const phone = await renderToday();
  await pressControl(/Day reading/);
  return phone;
}

test('an empty day has no reading button', async () => {
  await renderApp(await createSignedInPhone());

  expect(screen.queryByText('Day reading')).toBeNull();
});

test('a reading shows its time of creation and the disclaimer', async () => {
  await openDayReading();

  expect(screen.getByText('Written Today at 08:10')).toBeOnTheScreen();
  expect(screen.getByText(/not professional advice/)).toBeOnTheScreen();
});

test('reopening a reading is free', async () => {
  const { user } = await openDayReading();

  await pressControl('Back');
  await pressControl(/Day reading/);

  expect(user.account.usage.readings).toBe(1);
});

test('regenerating replaces the text', async () => {
  await openDayReading();

  await pressControl('Regenerate');

  expect(screen.getByText('Reading number 2.')).toBeOnTheScreen();
});

test('a reading older than the latest entry says so', async () => {
  const { user, server } = await openDayReading();

  user.readings[0]!.outdated = true;
  await performAction(() => server.publishChange({ topic: 'entries', date: null }));

  expect(screen.getByText('Your entries have changed since this was written.')).toBeOnTheScreen();
});

test('at the limit the screen says when readings are back', async () => {
  await renderToday(2);

  await pressControl(/Day reading/);

  expect(screen.getByText("You've used today's 2 readings. More at midnight.")).toBeOnTheScreen();
});

test('offline, a new reading waits for a connection', async () => {
  const { network } = await renderToday();
  await performAction(() => network.setOnline(false));

  await pressControl(/Day reading/);

  expect(screen.getByText('Readings need a connection')).toBeOnTheScreen();
});
