import { fireEvent, screen } from '@testing-library/react-native';

import { buildEntry, YESTERDAY } from '@/test/factories';
import { createSignedInPhone } from '@/test/fake-phone';
import { advanceTime, performAction, pressControl, renderApp, typeText } from '@/test/render-app';

const FIELD_LABEL = 'What did you eat or do?';

async function focusLogBar() {
  const phone = await createSignedInPhone();
  for (const rawText of ['porridge with banana', 'Crème brûlée'])
    phone.user.entries.push(buildEntry({ id: rawText, rawText, date: YESTERDAY }));
  await renderApp(phone);
  await performAction(() => fireEvent(screen.getByLabelText(FIELD_LABEL), 'focus'));
  return phone;
}

test('typing filters the suggestions, whatever the case or accents', async () => {
  await focusLogBar();

  await typeText(FIELD_LABEL, ' CREME');
  await advanceTime(200);

  expect(screen.getByRole('button', { name: /^Log again/ })).toHaveTextContent(/Crème brûlée/);
});

test('a suggestion copies the meal at once, offline too', async () => {
  const { network } = await focusLogBar();
  await performAction(() => network.setOnline(false));

  await pressControl('Log again: porridge with banana');

  expect(screen.getByTestId('entry-card')).toHaveTextContent(/224 kcal.*porridge with banana/);
});

test('a suggestion costs no credit', async () => {
  const { user } = await focusLogBar();

  await pressControl('Log again: porridge with banana');

  expect(user).toMatchObject({ entries: { length: 3 }, account: { usage: { parses: 0 } } });
});
