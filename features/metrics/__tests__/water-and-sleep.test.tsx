import { screen } from '@testing-library/react-native';

import { TODAY } from '@/test/factories';
import { createSignedInPhone } from '@/test/fake-phone';
import { getMetrics } from '@/test/fake-server/fake-user';
import { advanceTime, pressControl, renderApp, setAppState, typeText } from '@/test/render-app';
import type { Account } from '@/types/api';

async function renderToday(account: Partial<Account> = {}) {
  const phone = await createSignedInPhone(account);
  await renderApp(phone);
  return phone;
}

test('three taps on a slow network each show at once and all count', async () => {
  const { network, user } = await renderToday();
  network.faults.push('noResponse');

  for (const expected of ['250 ml', '500 ml', '750 ml']) {
    await pressControl('Add 250 ml of water');
    expect(screen.getByText(expected)).toBeOnTheScreen();
  }
  await advanceTime(20_000);

  expect(getMetrics(user, TODAY).waterMl).toBe(750);
});

test('water is clamped at 0', async () => {
  const phone = await createSignedInPhone();
  getMetrics(phone.user, TODAY).waterMl = 100;
  await renderApp(phone);
  phone.network.faults.push('noResponse');

  await pressControl('Remove 250 ml of water');

  expect(screen.getByText('0 ml')).toBeOnTheScreen();
});

test('water follows the imperial setting', async () => {
  await renderToday({ units: 'imperial' });

  await pressControl(/^Add .* of water/);

  expect(screen.getByText('8.5 fl oz')).toBeOnTheScreen();
});

test('water added after a night in the background is on the new day', async () => {
  const { services, user } = await renderToday();
  await setAppState('background');
  services.clock.setInstant('2027-01-13T07:00:00+01:00');
  await setAppState('active');

  await pressControl('Add 250 ml of water');

  expect(getMetrics(user, '2027-01-13').waterMl).toBe(250);
});

async function saveSleep(hours: string, minutes: string) {
  await pressControl('Sleep: Add');
  await typeText('Hours', hours);
  await typeText('Minutes', minutes);
  await pressControl('Save');
}

test.each([
  ['7', '20', 440],
  ['7,5', '', 450],
])('"%s" hours and "%s" minutes of sleep are %d minutes', async (hours, minutes, expected) => {
  const { user } = await renderToday();

  await saveSleep(hours, minutes);

  expect(getMetrics(user, TODAY).sleepMin).toBe(expected);
});

test.each([
  ['25', '', 'Enter a number from 0 to 24.'],
  ['24', '30', 'A day has only 24 hours.'],
  ['', '', 'Enter how long you slept.'],
])('"%s" hours and "%s" minutes of sleep say: %s', async (hours, minutes, message) => {
  await renderToday();

  await saveSleep(hours, minutes);

  expect(screen.getByText(message)).toBeOnTheScreen();
});
