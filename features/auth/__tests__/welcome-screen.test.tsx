import { screen } from '@testing-library/react-native';

import { createPhone } from '@/test/fake-phone';
import { PASSWORD } from '@/test/fake-server/fake-server';
import { pressControl, renderApp, typeText } from '@/test/render-app';

async function renderWelcome(email: string, password: string) {
  const phone = createPhone();
  phone.server.addUser({ email: 'maya@example.com' });
  await renderApp(phone);
  await typeText('E-mail', email);
  await typeText('Password', password);
  return phone;
}

async function submitSignUp() {
  await pressControl(/estimates are approximate/, 'checkbox');
  await pressControl('Create account');
}

async function submitSignIn() {
  await pressControl('Sign in', 'radio');
  await pressControl('Sign in');
}

test('a new account opens Onboarding', async () => {
  await renderWelcome('noor@example.com', PASSWORD);

  await submitSignUp();

  expect(screen.getByText('Make it yours')).toBeOnTheScreen();
});

test('a returning user opens Today', async () => {
  await renderWelcome(' maya@example.com ', PASSWORD);

  await submitSignIn();

  expect(screen.getByText('A fresh page, Maya')).toBeOnTheScreen();
});

test('signing up needs the disclaimer', async () => {
  await renderWelcome('noor@example.com', PASSWORD);

  await pressControl('Create account');

  expect(screen.getByText('Tick the box to continue.')).toBeOnTheScreen();
});

test.each([
  ['noor', PASSWORD, 'Enter an e-mail address, like you@example.com.'],
  ['noor@example.com', 'short', 'Use at least 8 characters.'],
  ['maya@example.com', PASSWORD, 'This e-mail already has an account. Sign in instead.'],
])('signing up as "%s" with "%s" says: %s', async (email, password, message) => {
  await renderWelcome(email, password);

  await submitSignUp();

  expect(screen.getByText(message)).toBeOnTheScreen();
});

test('a wrong password gets a message and keeps what was typed', async () => {
  await renderWelcome('maya@example.com', 'wrong password');

  await submitSignIn();

  expect(screen.getByText("That e-mail and password don't match.")).toBeOnTheScreen();
  expect(screen.getByLabelText('Password')).toHaveDisplayValue('wrong password');
});

test('an unreachable server gets a message', async () => {
  const { network } = await renderWelcome('maya@example.com', PASSWORD);
  network.setOnline(false);

  await submitSignIn();

  expect(screen.getByText(/Couldn't reach Dayleaf/)).toBeOnTheScreen();
});
