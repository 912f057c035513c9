import fc from 'fast-check';
import { expect, test } from 'vitest';
import { MIN_PAISE, mostPoints, pricePaise } from './giftcards.rules';

test.each([
  [1000, 700, 0, 93_000],
  [250, 333, 0, 24_168],
  [1000, 1000, 2500, 67_500],
  [1, 50, 0, 100],
])('₹%i at %i basis points with %i points costs %i paise', (value, discount, points, paise) => {
  expect(pricePaise(value, discount, points)).toBe(paise);
});

test('the most points leave at least ₹1, and ten more would not, or are not there', () => {
  const cases = [
    { min: 2, max: 50_000 },
    { min: 0, max: 5000 },
    { min: 0, max: 600_000 },
  ].map(fc.integer);
  fc.assert(
    fc.property(...cases, (value, discount, balance) => {
      const most = mostPoints(value, discount, balance);
      expect([most % 10, most <= balance]).toEqual([0, true]);
      expect(pricePaise(value, discount, most)).toBeGreaterThanOrEqual(MIN_PAISE);
      expect(most + 10 > balance || pricePaise(value, discount, most + 10) < MIN_PAISE).toBe(true);
    }),
    { seed: 11, numRuns: 2000 },
  );
});
