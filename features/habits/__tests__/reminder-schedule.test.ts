import { buildReminderSchedule } from '@/features/habits/reminder-schedule';
import { buildHabit, TODAY } from '@/test/factories';

const NOW = { date: TODAY, time: '08:10' };

function buildHourlyHabits(length: number, days?: number[]) {
  return Array.from({ length }, (_, index) =>
    buildHabit({ time: `${10 + index}:00`, reminder: true, ...(days && { days }) }),
  );
}

test('a habit reminds at its time on its weekdays', () => {
  expect(
    buildReminderSchedule([buildHabit({ time: '18:30', days: [0], reminder: true })], NOW),
  ).toEqual([{ title: 'Stretch', hour: 18, minute: 30, weekday: 0 }]);
});

test.each([{ time: null }, { reminder: false }, { archived: true }])(
  'a habit with %j has no reminder',
  (fields) => {
    expect(
      buildReminderSchedule([buildHabit({ time: '18:00', reminder: true, ...fields })], NOW),
    ).toEqual([]);
  },
);

test('twelve daily habits are twelve daily reminders', () => {
  expect(buildReminderSchedule(buildHourlyHabits(12), NOW).map(({ weekday }) => weekday)).toEqual(
    Array(12).fill(null),
  );
});

test('habits at the same time share a reminder', () => {
  const habits = ['Stretch', 'Vitamin D'].map((name) =>
    buildHabit({ name, time: '07:00', reminder: true }),
  );

  expect(buildReminderSchedule(habits, NOW)).toMatchObject([{ title: 'Stretch · Vitamin D' }]);
});

test("beyond iOS's cap, the reminder that is furthest away waits", () => {
  const schedule = buildReminderSchedule(buildHourlyHabits(13, [1, 2, 3, 4, 5]), NOW);

  expect(schedule).toHaveLength(64);
  expect(schedule).not.toContainEqual(expect.objectContaining({ weekday: 1, hour: 22 }));
});
