import { formatDate, formatDuration, formatRelativeDate, formatTime } from '@/utils/date-formats';
import { addDays, getPeriodStart, listPeriodDates } from '@/utils/dates';
import { convertToLocalDateTime, getDayInterval } from '@/utils/times';

test('the day before 29 March 2027, a 23-hour day in Berlin, is 28 March', () => {
  expect(addDays('2027-03-29', -1)).toBe('2027-03-28');
});

test.each([
  ['2027-01-10', '2027-01-04'],
  ['2027-01-11', '2027-01-11'],
  ['2027-01-01', '2026-12-28'],
])('the week of %s starts on Monday %s', (date, expected) => {
  expect(getPeriodStart('week', date)).toBe(expected);
});

test('a leap February has 29 dates', () => {
  expect(listPeriodDates('month', '2028-02-10')).toHaveLength(29);
});

test.each([
  ['2027-01-11T23:30:00Z', 'Europe/Berlin', '2027-01-12', '00:30'],
  ['2027-01-13T03:30:00Z', 'America/Los_Angeles', '2027-01-12', '19:30'],
  ['2027-03-28T22:30:00Z', 'Europe/Berlin', '2027-03-29', '00:30'],
  ['2027-01-12T12:05:00Z', 'UTC', '2027-01-12', '12:05'],
])('%s in %s is %s at %s', (instant, timeZone, date, time) => {
  expect(convertToLocalDateTime(new Date(instant), timeZone)).toEqual({ date, time });
});

test('a date is formatted in the device locale', () => {
  expect(formatDate('2027-01-12', 'dayMonthYear')).toBe('12 Jan 2027');
});

test('a time is formatted in the device locale', () => {
  expect(formatTime('08:10')).toBe('08:10');
});

test.each([
  ['2027-01-12', 'Today'],
  ['2027-01-11', 'Yesterday'],
  ['2027-01-06', 'Wednesday'],
  ['2027-01-05', '5 Jan'],
])('on 12 January, %s reads as %s', (date, expected) => {
  expect(formatRelativeDate(date, '2027-01-12')).toBe(expected);
});

test.each([
  [40, '40 min'],
  [120, '2 h'],
  [425, '7 h 05'],
  [59.7, '1 h'],
])('%d minutes read as %s', (durationMin, expected) => {
  expect(formatDuration(durationMin)).toBe(expected);
});

test.each([
  ['2027-03-28', 'Europe/Berlin', '2027-03-27T23:00Z', '2027-03-28T22:00Z'],
  ['2027-11-07', 'America/New_York', '2027-11-07T04:00Z', '2027-11-08T05:00Z'],
  ['2027-04-04', 'Australia/Sydney', '2027-04-03T13:00Z', '2027-04-04T14:00Z'],
])('%s, a daylight-saving change in %s, lasts from %s to %s', (date, timeZone, start, end) => {
  expect(getDayInterval(date, timeZone)).toEqual({ start: new Date(start), end: new Date(end) });
});
