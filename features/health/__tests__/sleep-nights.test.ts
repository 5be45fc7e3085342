import { sumSleepByDate } from '@/features/health/sleep-nights';

/** Each time is `DDTHH:MM` in January 2027, in Berlin. */
function sumSamples(...samples: [string, string][]) {
  const parseTime = (text: string) => new Date(`2027-01-${text}:00+01:00`);
  return sumSleepByDate(
    samples.map(([start, end]) => ({ start: parseTime(start), end: parseTime(end) })),
    'Europe/Berlin',
  );
}

test('stages inside a night count once, on the date of waking', () => {
  expect(
    sumSamples(['12T01:00', '12T02:00'], ['11T23:00', '12T07:00'], ['12T04:00', '12T05:00']),
  ).toEqual({ '2027-01-12': 480 });
});

test('a stage that ends before midnight belongs to the night that it starts', () => {
  expect(sumSamples(['11T22:30', '11T23:30'], ['12T00:10', '12T06:10'])).toEqual({
    '2027-01-12': 420,
  });
});

test('an afternoon nap stays on its own date', () => {
  expect(sumSamples(['11T14:00', '11T14:30'], ['11T23:00', '12T06:00'])).toEqual({
    '2027-01-11': 30,
    '2027-01-12': 420,
  });
});
