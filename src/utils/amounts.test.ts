import { readRupees } from './amounts';

test.each([
  ['1,00,000', 100_000],
  ['₹ 2 500', 2500],
  ['2500,50', 2500.5],
  ['2\u202f500,50\u00a0₹', 2500.5],
  ['Rs. 2,500/-', 2500],
  ['२५००', 2500],
  ['2500.', 2500],
  ['0', 0],
  ['2.500', 'ambiguous'],
  ['12.3456', 'decimals'],
  ['-5', 'notANumber'],
  ['2k', 'notANumber'],
  ['$20', 'notANumber'],
  ['', 'notANumber'],
])('%j is %j', (typed, meant) => expect(readRupees(typed)).toBe(meant));
