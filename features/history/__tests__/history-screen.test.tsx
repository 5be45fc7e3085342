import { screen } from '@testing-library/react-native';

import { buildEntry, EGGS } from '@/test/factories';
import { createSignedInPhone } from '@/test/fake-phone';
import { performAction, pressControl, renderApp } from '@/test/render-app';

async function renderHistory(timeZone = 'Europe/Berlin') {
  const phone = await createSignedInPhone({ timeZone });
  phone.services.clock.setTimeZone(timeZone);
  phone.services.clock.setInstant('2027-01-14T12:00:00Z');
  phone.user.entries.push(
    buildEntry({ date: '2027-01-12' }),
    buildEntry({ id: 'sunday', date: '2027-01-10', items: [EGGS] }),
  );
  await renderApp(phone);
  await pressControl('History', 'tab');
  return phone;
}

test('a Sunday belongs to the week before the Monday after it', async () => {
  await renderHistory();

  await pressControl('Previous week');

  expect(screen.getByLabelText(/Sunday,? 10 January: 144 kcal/)).toBeOnTheScreen();
});

test('tapping the bar of 12 January in New York opens 12 January', async () => {
  await renderHistory('America/New_York');

  await pressControl(/12 January: 224 kcal/);

  expect(screen.getByText(/^Tuesday,? 12 January$/)).toBeOnTheScreen();
});

test("the month's calendar marks the logged days", async () => {
  await renderHistory();

  await pressControl('Month', 'radio');

  expect(screen.getAllByLabelText(/January, logged/)).toHaveLength(2);
});

test('a day has bars by time of day', async () => {
  await renderHistory();

  await pressControl('Day', 'radio');
  await pressControl('Previous day');
  await pressControl('Previous day');

  expect(screen.getByLabelText('3 hours from 06:00: 224 kcal')).toBeOnTheScreen();
});

test('a period seen before opens after an offline restart', async () => {
  const phone = await renderHistory();
  await performAction(() => phone.network.setOnline(false));
  await renderApp(phone);

  await pressControl('History', 'tab');

  expect(screen.getByLabelText(/12 January: 224 kcal/)).toBeOnTheScreen();
});
