import { fireEvent, screen } from '@testing-library/react-native';

import { TODAY, YESTERDAY } from '@/test/factories';
import { createSignedInPhone } from '@/test/fake-phone';
import { performAction, pressControl, renderApp, typeText } from '@/test/render-app';

const FIELD_LABEL = 'What did you eat or do?';

async function renderToday() {
  const phone = await createSignedInPhone();
  await renderApp(phone);
  return phone;
}

async function sendText(text: string) {
  await typeText(FIELD_LABEL, text);
  await pressControl('Send');
}

test('sent text becomes a pending card and then an estimate', async () => {
  const { server } = await renderToday();

  await sendText('two eggs and toast');
  expect(screen.getByTestId('entry-card')).toHaveTextContent(/Pending/);

  await performAction(() => server.finishEstimates());
  expect(screen.getByTestId('entry-card')).toHaveTextContent(/224 kcal/);
});

test('an entry carries trimmed text and the local date and time', async () => {
  const { user } = await renderToday();

  await sendText('  soup ');

  expect(user.entries).toMatchObject([{ rawText: 'soup', date: TODAY, time: '08:10' }]);
});

test('text sent on a past day belongs to that day', async () => {
  const { user } = await renderToday();
  await pressControl('Previous day');

  await sendText('soup');

  expect(user.entries).toMatchObject([{ date: YESTERDAY }]);
});

test('the type toggle sets the kind', async () => {
  const { user } = await renderToday();
  fireEvent(screen.getByLabelText(FIELD_LABEL), 'focus');
  await pressControl('Leisure', 'radio');

  await sendText('pottery');

  expect(user.entries).toMatchObject([{ kind: 'leisure' }]);
});

test('empty text gets a message', async () => {
  await renderToday();

  await sendText('   ');

  expect(screen.getByText('Write what you ate or did first.')).toBeOnTheScreen();
});

test('over-long text gets a message and stays in the field', async () => {
  await renderToday();
  const text = 'a'.repeat(1001);

  await sendText(text);

  expect(screen.getByText("That's 1,001 characters. Keep it to 1,000 or fewer.")).toBeOnTheScreen();
  expect(screen.getByLabelText(FIELD_LABEL)).toHaveDisplayValue(text);
});

test('unsent text survives a restart', async () => {
  const phone = await renderToday();
  await typeText(FIELD_LABEL, 'half a sandw');

  await renderApp(phone);

  expect(screen.getByLabelText(FIELD_LABEL)).toHaveDisplayValue('half a sandw');
});
