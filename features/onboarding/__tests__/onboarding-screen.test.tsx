import { screen } from '@testing-library/react-native';

import { createSignedInPhone } from '@/test/fake-phone';
import { pressControl, renderApp, typeText } from '@/test/render-app';

async function renderOnboarding() {
  const phone = await createSignedInPhone({ displayName: '', aiConsentAccepted: false });
  await renderApp(phone);
  return phone;
}

test('the choices and the consent are saved to the account', async () => {
  const { user } = await renderOnboarding();

  await typeText('What should we call you?', ' Maya ');
  await pressControl('Imperial', 'radio');
  await pressControl('Increase water per tap');
  await pressControl('Agree and start');

  expect(user.account).toMatchObject({
    displayName: 'Maya',
    units: 'imperial',
    waterTapMl: 300,
    aiConsentAccepted: true,
  });
});

test('an empty name gets a message', async () => {
  await renderOnboarding();

  await pressControl('Agree and start');

  expect(screen.getByText('Enter a name. Any name will do.')).toBeOnTheScreen();
});
