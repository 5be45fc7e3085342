import { EGGS } from '@/test/factories';
import { getQuantityFactor, scaleItem, scaleQuantity } from '@/utils/item-scaling';

test('halving an item halves every number', () => {
  expect(scaleItem(EGGS, 0.5)).toMatchObject({
    grams: 50,
    kcal: 72,
    proteinG: 6.5,
    carbsG: 0.5,
    fatG: 5,
  });
});

test.each([
  ['2 large', '4 large'],
  ['1,5 cups', '3 cups'],
  ['150g', '300g'],
  ['a handful', '2 × a handful'],
  ['2 × a handful', '4 × a handful'],
  ['1 1/2 cups', '2 × 1 1/2 cups'],
  ['2 to 3', '2 × 2 to 3'],
  ['', ''],
])('"%s" doubles to "%s"', (quantity, expected) => {
  expect(scaleQuantity(quantity, 2)).toBe(expected);
});

test.each([
  ['1 wrap', '2 Wraps ', 2],
  ['2 slices', '1 slice', 0.5],
  ['1 glass', '1/2 glass', 0.5],
  ['1 cup', '2 bowls', null],
  ['1 cup', '200', null],
  ['a handful', '2 handfuls', null],
])('from "%s" to "%s" is a factor of %s', (previousQuantity, quantity, expected) => {
  expect(getQuantityFactor(previousQuantity, quantity)).toBe(expected);
});
