import { parseNumber } from '@/utils/numbers';

test.each([
  ['62,5', 62.5],
  ['62.5', 62.5],
  [' 12 ', 12],
  [',5', 0.5],
  ['0,125', 0.125],
  ['1 250', 1250],
  ['21.097', 21.097],
])('"%s" in a decimal field is %d', (text, expected) => {
  expect(parseNumber(text, 'number')).toBe(expected);
});

test.each(['1,250', '1.250'])('"%s" in an integer field is 1250', (text) => {
  expect(parseNumber(text, 'integer')).toBe(1250);
});

test('"1,250" in a decimal field is ambiguous where the decimal separator is a point', () => {
  expect(parseNumber('1,250', 'number')).toBe('ambiguous');
});

test.each(['', 'ten', '1e3', '0x10', '1,2,3', '6 2'])('"%s" is not a number', (text) => {
  expect(parseNumber(text, 'number')).toBe('invalid');
});
