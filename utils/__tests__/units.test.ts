import * as fc from 'fast-check';

import { convertFromMetric, convertToMetric, formatMeasure } from '@/utils/units';

test('any weight typed in pounds reads back as the same pounds', () => {
  const pounds = fc.integer({ min: 0, max: 200_000 }).map((hundredths) => hundredths / 100);
  fc.assert(
    fc.property(pounds, (weightLb) => {
      expect(
        convertFromMetric(convertToMetric(weightLb, 'weight', 'imperial'), 'weight', 'imperial'),
      ).toBe(weightLb);
    }),
    { seed: 1, examples: [[135], [45]] },
  );
});

test.each([
  [5, 'distance', 'imperial', '3.11 mi'],
  [1250, 'volume', 'metric', '1,250 ml'],
  [250, 'volume', 'imperial', '8.5 fl oz'],
] as const)(
  'a metric value of %d as %s in %s units reads as %s',
  (value, measure, units, expected) => {
    expect(formatMeasure(value, measure, units)).toBe(expected);
  },
);
