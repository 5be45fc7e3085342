import { screen } from '@testing-library/react-native';

import { buildHabit, YESTERDAY } from '@/test/factories';
import { createSignedInPhone } from '@/test/fake-phone';
import { performAction, pressControl, renderApp, setAppState, typeText } from '@/test/render-app';
import type { Habit } from '@/types/api';

async function renderWithHabit(fields: Partial<Habit> = {}) {
  const phone = await createSignedInPhone();
  phone.user.habits.push(buildHabit(fields));
  phone.services.notifier.permission.current = 'granted';
  await renderApp(phone);
  return { ...phone, notifier: phone.services.notifier };
}

async function openNewHabit() {
  const phone = await createSignedInPhone();
  await renderApp(phone);
  await pressControl('Add a habit');
  await typeText('Name', 'Journal');
  return phone;
}

async function openHabitSheet() {
  await pressControl('Manage habits');
  await pressControl(/^Stretch/);
}

test('a new habit appears as a chip, without a permission prompt', async () => {
  const { services } = await openNewHabit();

  await pressControl('Save');

  expect(screen.getByRole('checkbox', { name: 'Journal' })).not.toBeChecked();
  expect(services.notifier.permission.current).toBe('undetermined');
});

test('the first reminder asks for permission and is scheduled', async () => {
  const { services } = await openNewHabit();

  await pressControl(/^Time/);
  await pressControl('Done');
  await pressControl('Remind me', 'switch');
  await pressControl('Save');

  expect(services.notifier.schedules.at(-1)).toEqual([
    { title: 'Journal', hour: 8, minute: 0, weekday: null },
  ]);
});

test('a habit with no weekday gets a message', async () => {
  await renderWithHabit({ days: [2] });
  await openHabitSheet();

  await pressControl('Tuesday', 'checkbox');
  await pressControl('Save');

  expect(screen.getByText('Choose at least one day.')).toBeOnTheScreen();
});

test('a habit has no chip on other weekdays', async () => {
  await renderWithHabit({ days: [1] });

  expect(screen.queryByRole('checkbox')).toBeNull();
});

test("ticking a timed habit's chip also ticks it on the timeline", async () => {
  await renderWithHabit({ time: '07:15' });

  await pressControl('Stretch, 07:15', 'checkbox');

  expect(screen.getByLabelText('07:15 Stretch')).toBeChecked();
});

test('a past day can be ticked', async () => {
  const { user } = await renderWithHabit();
  await pressControl('Previous day');

  await pressControl('Stretch', 'checkbox');

  expect(user.habitChecks).toEqual([{ habitId: 'habit-1', date: YESTERDAY, done: true }]);
});

test('a past day keeps its tick after the habit is archived', async () => {
  await renderWithHabit();
  await pressControl('Previous day');
  await pressControl('Stretch', 'checkbox');

  await openHabitSheet();
  await pressControl('Archive');
  await pressControl('Back');

  expect(screen.getByRole('checkbox', { name: 'Stretch' })).toBeChecked();
});

test('an archived habit can be restored', async () => {
  const { user } = await renderWithHabit({ archived: true });
  await pressControl('Manage habits');

  await pressControl(/^Archived/);
  await pressControl('Restore Stretch');

  expect(user.habits).toMatchObject([{ archived: false }]);
});

test.each([[['Archive']], [['Delete', 'Delete habit']]])(
  '%j removes the reminder',
  async (controls) => {
    const { notifier } = await renderWithHabit({ time: '18:00', reminder: true });
    await openHabitSheet();

    for (const control of controls) await pressControl(control);

    expect(notifier.schedules.at(-1)).toEqual([]);
  },
);

test('opening the app after travel schedules 08:00 again', async () => {
  const { notifier, services } = await renderWithHabit({ time: '08:00', reminder: true });
  notifier.schedules.length = 0;

  services.clock.setTimeZone('America/New_York');
  await setAppState('active');

  expect(notifier.schedules).toMatchObject([[{ hour: 8, minute: 0 }]]);
});

test('tapping a reminder opens Today', async () => {
  const { notifier } = await renderWithHabit();
  await pressControl('Previous day');
  await pressControl('Manage habits');

  await performAction(notifier.tapReminder);

  expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen();
});

test("renaming a habit keeps another phone's change to its time", async () => {
  const { user } = await renderWithHabit();
  await openHabitSheet();
  user.habits[0]!.time = '21:00';

  await typeText('Name', 'Yoga');
  await pressControl('Save');

  expect(user.habits).toMatchObject([{ name: 'Yoga', time: '21:00' }]);
});
