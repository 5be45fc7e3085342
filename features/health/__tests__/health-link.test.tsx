import { screen } from '@testing-library/react-native';

import type { Access } from '@/store/status-store';
import { TODAY } from '@/test/factories';
import { createSignedInPhone } from '@/test/fake-phone';
import { pressControl, renderApp } from '@/test/render-app';

async function connectHealth(answer: Access, steps = 0) {
  const phone = await createSignedInPhone();
  phone.services.healthStore.permission.answer = answer;
  phone.services.healthStore.countSteps.mockResolvedValue(steps);
  await renderApp(phone);
  await pressControl(/^Steps/);
  await pressControl('Connect Health', 'switch');
  return phone;
}

test('connecting Health imports at once', async () => {
  const { user } = await connectHealth('granted', 4500);

  expect(user.metrics[TODAY]).toMatchObject({ steps: 4500, stepsSource: 'health' });
});

test.each([
  ['denied', /Changed your mind\? Allow Dayleaf in Health/],
  ['unavailable', /Health isn't set up on this phone/],
  ['granted', /Nothing from Health yet\? Allow Dayleaf in Health/],
] as const)('access that is %s and gives no data shows a note', async (answer, note) => {
  await connectHealth(answer);

  expect(screen.getByText(note)).toBeOnTheScreen();
});
