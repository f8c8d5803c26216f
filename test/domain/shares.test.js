import fc from 'fast-check';
import { getPercentages } from '../../src/domain/shares';

test('gives the remainder of three equal values to the first', () => {
  expect(getPercentages([1, 1, 1])).toEqual([34, 33, 33]);
});

test('passes to the next value what would take the first below 0', () => {
  const percentages = getPercentages(Array(40).fill(1));

  expect(percentages.slice(0, 8)).toEqual([0, 0, 0, 0, 0, 0, 1, 3]);
});

test('returns non-negative percentages that sum to 100', () => {
  const valuesArbitrary = fc.array(fc.integer({ min: 1, max: 1000 }), {
    minLength: 1,
    maxLength: 100,
    size: 'max',
  });
  fc.assert(
    fc.property(valuesArbitrary, values => {
      const percentages = getPercentages(
        values.sort((first, second) => second - first),
      );

      expect(Math.min(...percentages)).toBeGreaterThanOrEqual(0);
      expect(percentages.reduce((sum, percent) => sum + percent)).toBe(100);
    }),
  );
});
