import { screen } from '@testing-library/react-native';

import { createSignedInPhone } from '@/test/fake-phone';
import { entryRoutes } from '@/test/fake-server/entry-routes';
import { FakeHttpError } from '@/test/fake-server/fake-user';
import { advanceTime, pressControl, renderApp, setAppState, typeText } from '@/test/render-app';

const FIELD_LABEL = 'What did you eat or do?';

async function sendToFailingServer(error: FakeHttpError) {
  const phone = await createSignedInPhone();
  phone.server.routes['POST /entries'] = () => {
    throw error;
  };
  await renderApp(phone);
  await typeText(FIELD_LABEL, 'one banana');
  await pressControl('Send');
  await advanceTime(5000);
  return phone;
}

test('Edit returns the text of a refused entry to the log bar', async () => {
  await sendToFailingServer(new FakeHttpError(422, 'validation'));

  await pressControl('Review');
  await pressControl('Edit');

  expect(screen.getByLabelText(FIELD_LABEL)).toHaveDisplayValue('one banana');
});

test('Discard removes a refused entry and its banner', async () => {
  await sendToFailingServer(new FakeHttpError(422, 'validation'));

  await pressControl('Review');
  await pressControl('Discard');

  expect(screen.queryByText(/couldn't be saved|one banana/)).toBeNull();
});

test('a change that was set aside can be sent later', async () => {
  const { server, user } = await sendToFailingServer(new FakeHttpError(500, 'internal'));
  await pressControl('Details');
  await pressControl('Set this change aside');
  Object.assign(server.routes, entryRoutes);

  await pressControl('Review');
  await pressControl('Try again');

  expect(user.entries).toMatchObject([{ rawText: 'one banana' }]);
});

test('a full phone shows a message', async () => {
  const phone = await createSignedInPhone();
  await renderApp(phone);
  phone.services.storage.isFull = true;

  await typeText(FIELD_LABEL, 'one banana');
  await pressControl('Send');

  expect(screen.getByText(/This phone has no room to save/)).toBeOnTheScreen();
});

test('a second failing change can be set aside while the first still waits', async () => {
  await sendToFailingServer(new FakeHttpError(500, 'internal'));
  await pressControl('Details');
  await pressControl('Set this change aside');

  await typeText(FIELD_LABEL, 'an apple');
  await pressControl('Send');
  await advanceTime(5000);

  expect(screen.getByRole('button', { name: 'Details' })).toBeOnTheScreen();
});

test('a reconnection that the phone did not report is noticed on foreground', async () => {
  const phone = await createSignedInPhone();
  phone.network.setOnline(false);
  await renderApp(phone);
  phone.network.listeners.clear();
  phone.network.setOnline(true);

  await setAppState('active');

  expect(screen.queryByText(/You're offline/)).toBeNull();
});
