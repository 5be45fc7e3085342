import { screen } from '@testing-library/react-native';

import { createSignedInPhone } from '@/test/fake-phone';
import { pressControl, renderApp } from '@/test/render-app';

async function renderPaywall(outcome: string | null = null) {
  const phone = await createSignedInPhone();
  phone.services.billing.outcome = outcome;
  phone.server.routes['POST /billing/purchases'] = ({ user }) =>
    Object.assign(user.account, { tier: 'premium', premiumUntil: '2028-01-12T07:10:00Z' });
  await renderApp(phone);
  await pressControl('Settings');
  await pressControl(/Dayleaf Premium/);
  return phone;
}

test("the button states the chosen plan's store price", async () => {
  await renderPaywall();

  await pressControl(/Monthly/, 'radio');

  expect(screen.getByText('Subscribe for $4.99 a month')).toBeOnTheScreen();
});

test.each([
  [null, /It runs until 12 Jan 2028/],
  ['cancelled', /Purchase cancelled/],
  ['failed', /The store couldn't complete that/],
])('a purchase with outcome %s says %s', async (outcome, message) => {
  await renderPaywall(outcome);

  await pressControl(/^Subscribe/);

  expect(screen.getByText(message)).toBeOnTheScreen();
});

test('an unavailable store is explained', async () => {
  await renderPaywall('unavailable');

  expect(screen.getByText("The store isn't available right now.")).toBeOnTheScreen();
});

test('Restore delivers a purchase that did not reach the server', async () => {
  const { network } = await renderPaywall();
  network.faults.push('lostRequest');
  await pressControl(/^Subscribe/);

  await pressControl('Restore purchase');

  expect(screen.getByText('You have Premium')).toBeOnTheScreen();
});

test('Restore says when there is nothing to restore', async () => {
  await renderPaywall();

  await pressControl('Restore purchase');

  expect(screen.getByText('No active subscription was found.')).toBeOnTheScreen();
});
