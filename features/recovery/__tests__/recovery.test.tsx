import { screen } from '@testing-library/react-native';

import { buildEntry } from '@/test/factories';
import { createSignedInPhone } from '@/test/fake-phone';
import { pressControl, renderApp } from '@/test/render-app';

const QUEUE_KEY = 'dayleaf.user.user-maya.queue';

async function renderWithUnreadableQueue() {
  const phone = await createSignedInPhone();
  phone.services.storage.values.set(QUEUE_KEY, '{"version"');
  await renderApp(phone);
  return phone;
}

test('an unreadable queue shows a message and is left untouched', async () => {
  const { services } = await renderWithUnreadableQueue();

  expect(screen.getByText("Couldn't open your journal")).toBeOnTheScreen();
  expect(services.storage.values.get(QUEUE_KEY)).toBe('{"version"');
});

test('the user can choose to continue without an unreadable queue', async () => {
  await renderWithUnreadableQueue();

  await pressControl('Continue without it');
  await pressControl('Clear and continue');

  expect(screen.getByText('A fresh page, Maya')).toBeOnTheScreen();
});

test('a render error shows the recovery screen', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  const phone = await createSignedInPhone();
  phone.user.entries.push(buildEntry({ time: 'not a time' }));

  await renderApp(phone);

  expect(screen.getByText("That screen didn't open")).toBeOnTheScreen();
  consoleError.mockRestore();
});
