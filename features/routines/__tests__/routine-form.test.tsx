import { screen } from '@testing-library/react-native';

import { buildRoutine } from '@/test/factories';
import { createSignedInPhone } from '@/test/fake-phone';
import { pressControl, renderApp, typeText } from '@/test/render-app';

async function editRoutine() {
  const phone = await createSignedInPhone();
  phone.user.routines.push(buildRoutine());
  await renderApp(phone);
  await pressControl('All routines');
  await pressControl('Edit Upper body');
  return phone;
}

test('a reordered exercise keeps its id, and so its history', async () => {
  const { user } = await editRoutine();
  await pressControl('Add an exercise');
  await typeText('Exercise 2', 'Seated row');

  await pressControl('Move exercise 2 up');
  await pressControl('Save');

  expect(user.routines).toMatchObject([
    { exercises: [{ name: 'Seated row' }, { id: 'exercise-1' }] },
  ]);
});

test('a routine without exercises gets a message', async () => {
  await editRoutine();

  await pressControl('Remove exercise 1');
  await pressControl('Save');

  expect(screen.getByText('Add at least one exercise.')).toBeOnTheScreen();
});

test('a routine is deleted after a confirmation', async () => {
  const { user } = await editRoutine();

  await pressControl('Delete');
  await pressControl('Delete routine');

  expect(user.routines).toEqual([]);
});
