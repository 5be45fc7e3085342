import { screen } from '@testing-library/react-native';

import { createSignedInPhone } from '@/test/fake-phone';
import type { FakeUser } from '@/test/fake-server/fake-user';
import { performAction, pressControl, renderApp, typeText } from '@/test/render-app';

async function renderChat(prepareUser?: (user: FakeUser) => unknown) {
  const phone = await createSignedInPhone();
  prepareUser?.(phone.user);
  await renderApp(phone);
  await pressControl('Chat', 'tab');
  return phone;
}

async function sendMessage(text: string) {
  await typeText('Message', text);
  await pressControl('Send message');
}

test('a starter chip gets a reply without raw markup', async () => {
  await renderChat();

  await pressControl('What could I cook tonight?');

  expect(screen.getByTestId('chat-reply')).toHaveTextContent('How about soup?');
});

test('the header counts the credits left', async () => {
  await renderChat();

  await sendMessage('dinner?');

  expect(screen.getByText('9 left today')).toBeOnTheScreen();
});

test('a typing indicator shows until the reply arrives', async () => {
  const { network } = await renderChat();
  network.faults.push('noResponse');

  await sendMessage('dinner?');

  expect(screen.getByLabelText('Dayleaf is writing')).toBeOnTheScreen();
});

test('a failed message survives a restart and can be sent again', async () => {
  const phone = await renderChat();
  phone.network.faults.push('lostRequest');
  await sendMessage('dinner?');
  await renderApp(phone);
  await pressControl('Chat', 'tab');

  await pressControl('Send again');

  expect(phone.user.chatMessages).toMatchObject([{ text: 'dinner?' }, { role: 'assistant' }]);
});

test('a reply that was lost on the way arrives with the history', async () => {
  const { network } = await renderChat();
  network.faults.push('lostResponse');

  await sendMessage('dinner?');

  expect(screen.getByTestId('chat-reply')).toBeOnTheScreen();
  expect(screen.queryByText('Not sent')).toBeNull();
});

test('offline, chat is disabled with a notice', async () => {
  const { network } = await renderChat();

  await performAction(() => network.setOnline(false));

  expect(screen.getByText("You're offline. Chat needs a connection.")).toBeOnTheScreen();
  expect(screen.getByLabelText('Send message')).toBeDisabled();
});

test('at the limit chat says when messages are back', async () => {
  await renderChat((user) => (user.account.usage.chats = 10));

  expect(screen.getByText(/today's 10 chat messages. More at midnight/)).toBeOnTheScreen();
});

test('a reply can be reported', async () => {
  await renderChat();
  await sendMessage('dinner?');

  await pressControl('Report this reply');
  await pressControl('Report');

  expect(screen.getByText(/^Reported/)).toBeOnTheScreen();
});
