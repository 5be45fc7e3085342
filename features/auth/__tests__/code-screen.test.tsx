import { screen } from '@testing-library/react-native';

import { createPhone } from '@/test/fake-phone';
import { SIGN_IN_CODE } from '@/test/fake-server/fake-server';
import { advanceTime, pressControl, renderApp, typeText } from '@/test/render-app';

async function requestCode(email = 'maya@example.com') {
  const phone = createPhone();
  phone.server.addUser();
  await renderApp(phone);
  await typeText('E-mail', email);
  await pressControl('E-mail me a code instead');
  return phone;
}

test('a code pasted with the words around it signs in', async () => {
  await requestCode();

  await typeText('Code', 'Your code is 123 456.');

  expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen();
});

test('a wrong code gets a message', async () => {
  await requestCode();

  await typeText('Code', '000000');

  expect(screen.getByText(/That code isn't right/)).toBeOnTheScreen();
});

test('an unknown address becomes an account once the disclaimer is ticked', async () => {
  const { server } = await requestCode('noor@example.com');
  await typeText('Code', SIGN_IN_CODE);

  await pressControl(/estimates are approximate/, 'checkbox');
  await pressControl('Create account');

  expect(server.users).toHaveLength(2);
});

test('a new code is offered when the countdown ends', async () => {
  const { services } = await requestCode();
  expect(screen.getByText('You can ask for a new code in 30 s')).toBeOnTheScreen();

  services.clock.setInstant('2027-01-12T08:10:30+01:00');
  await advanceTime(1000);

  expect(screen.getByRole('button', { name: 'Send a new code' })).toBeOnTheScreen();
});
