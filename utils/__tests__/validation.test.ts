import { validateLength, validateNumber } from '@/utils/validation';

test.each([
  ['-1', 'Enter a number from 0 to 5,000.'],
  ['5001', 'Enter a number from 0 to 5,000.'],
  ['1,5', 'Enter a whole number.'],
  ['lots', 'Enter a number.'],
  ['5000', undefined],
  ['', undefined],
])('"%s" in an integer field from 0 to 5000 gives %s', (text, expected) => {
  expect(validateNumber(text, { type: 'integer', minimum: 0, maximum: 5000 })).toBe(expected);
});

test('an emoji counts as one character, as on the server', () => {
  expect(validateLength('🍳🍞', { maxLength: 2 })).toBeUndefined();
});
