import { screen } from '@testing-library/react-native';

import { buildEntry, buildHabit } from '@/test/factories';
import { createSignedInPhone } from '@/test/fake-phone';
import { performAction, pressControl, renderApp, typeText } from '@/test/render-app';
import type { Account } from '@/types/api';

const CALORIE_FIGURES = /kcal|burned|protein|^P \d/i;

async function renderSettings(account: Partial<Account> = {}) {
  const phone = await createSignedInPhone(account);
  phone.user.entries.push(
    buildEntry(),
    buildEntry({ id: 'run', kind: 'activity', rawText: 'a run', items: [], kcalBurned: 340 }),
  );
  phone.user.habits.push(buildHabit({ time: '18:00', reminder: true }));
  phone.services.notifier.permission.current = 'granted';
  await renderApp(phone);
  await pressControl('Settings');
  return phone;
}

async function renderWithUnsentChange() {
  const phone = await renderSettings({ tier: 'premium' });
  await performAction(() => phone.network.setOnline(false));
  await pressControl('Hide calories', 'switch');
  return phone;
}

test.each([
  ['Today', 'tab'],
  ['History', 'tab'],
  [/two eggs and toast/, 'button'],
  [/a run/, 'button'],
])('with calories hidden, %s shows none', async (name, role) => {
  await renderSettings();
  await pressControl('Hide calories', 'switch');
  await pressControl('Back');

  await pressControl(name, role);

  expect(screen.queryAllByText(CALORIE_FIGURES)).toHaveLength(0);
  expect(screen.queryAllByLabelText(CALORIE_FIGURES)).toHaveLength(0);
});

test('switching reminders off clears the schedule', async () => {
  const { services } = await renderSettings();

  await pressControl('Reminders', 'switch');

  expect(services.notifier.schedules.at(-1)).toEqual([]);
});

test('signing out clears the schedule', async () => {
  const { services } = await renderSettings();

  await pressControl(/Sign out/);
  await pressControl('Yes, sign out');

  expect(services.notifier.schedules.at(-1)).toEqual([]);
});

test('signing out warns of unsent changes', async () => {
  await renderWithUnsentChange();

  await pressControl(/Sign out/);

  expect(screen.getByText(/You have 1 unsent change\./)).toBeOnTheScreen();
});

test('export does not start while changes are unsent', async () => {
  const { services } = await renderWithUnsentChange();

  await pressControl(/Export data/);

  expect(screen.getByText(/haven't been sent yet/)).toBeOnTheScreen();
  expect(services.fileSharer.shareCsv).not.toHaveBeenCalled();
});

test('the name can be changed', async () => {
  const { user } = await renderSettings();
  await pressControl(/maya@example.com/);

  await typeText('What should we call you?', 'May');
  await pressControl('Save');

  expect(user.account.displayName).toBe('May');
});

test('a wrong current password gets a message', async () => {
  await renderSettings();
  await pressControl(/maya@example.com/);
  await pressControl(/Change password/);

  await typeText('Current password', 'not the password');
  await typeText('New password', 'a new password');
  await pressControl('Save password');

  expect(screen.getByText(/isn't your current password/)).toBeOnTheScreen();
});

test('a deletion that does not reach the server says so', async () => {
  await renderWithUnsentChange();
  await pressControl('Delete account');
  await pressControl('Continue');

  await pressControl('Delete my account');

  expect(screen.getByText(/Couldn't reach Dayleaf/)).toBeOnTheScreen();
});
