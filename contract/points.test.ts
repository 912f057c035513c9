import fc from 'fast-check';
import { expect, test } from 'vitest';
import { cashbackPoints } from './points';

test('₹1,500 at 2.3% is 345 points', () => {
  expect(cashbackPoints(150_000, 230)).toBe(345);
});

test('points equal exact integer arithmetic, up to ₹10 crore at 100%', () => {
  const paise = fc.integer({ min: 0, max: 10_000_000_000 });
  fc.assert(
    fc.property(paise, fc.integer({ min: 1, max: 10_000 }), (amount, rate) => {
      expect(cashbackPoints(amount, rate)).toBe(Number((BigInt(amount) * BigInt(rate)) / 100_000n));
    }),
    { seed: 1, numRuns: 2000 },
  );
});
