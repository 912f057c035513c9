import { expect, test } from 'vitest';
import { readDate } from './dates';
import { link } from './links';
import { foreignCurrency, money, rate } from './numbers';
import { code } from './text';

test.each([
  ...[
    '2000',
    '₹2,000',
    'Rs. 2,000',
    'Rs 2000/-',
    'INR 2,000.00',
    '2 000',
    '2\u202f000,00 ₹',
    '+2000',
  ].map(cell => [cell, 200_000]),
  ...['2000,50', '2000.5', '2.000,50', '2,000.50', "2'000.50", '2000.500'].map(cell => [
    cell,
    200_050,
  ]),
  ...['-500', '−500', '(500)', '-₹500', '₹-500', '(₹500.00)', '500-'].map(cell => [cell, -50_000]),
  ['1,00,000.00', 10_000_000],
  ['0.07', 7],
])('the amount %s is %i paise', (cell, paise) => {
  expect(money(cell)).toEqual({ paise, foreign: undefined });
});

test.each([
  ['2.000', /ambiguous/],
  ['10.005', /ambiguous/],
  ['2000.505', /two decimals/],
  ['1,2,3', /not a number/],
  ['2E+3', /not a number/],
  ['?2,000', /not a number/],
  ['--5', /not a number/],
  ['99999999999', /limit/],
])('the amount %s is refused', (cell, cause) => {
  expect(() => money(cell)).toThrow(cause);
});

test('rates are percentages in basis points', () => {
  expect(['5', '5%', '2,3\u00a0%', '0.25', '100', '0'].map(rate)).toEqual([
    500,
    500,
    230,
    25,
    10_000,
    null,
  ]);
  for (const cell of ['101', '-5', '₹50', '2.345']) expect(() => rate(cell)).toThrow(cell);
});

test.each([
  '2027-03-31',
  '2027/3/31',
  '20270331',
  '31/03/2027',
  '31.03.27',
  '31-Mar-2027',
  '31-MAR-27',
  '31st March 2027',
  'Wednesday, March 31, 2027',
  '31 mars 2027',
  '31/03/2027 11:59 PM',
  '2027-03-31T00:00:00',
  '2027-03-30T18:30:00Z',
])('the date %s is 31 March', cell => {
  expect(readDate(cell, {})).toBe('2027-03-31');
});

test.each([
  '31/02/2027',
  '2027-02-30T00:00:00Z',
  '46477',
  'Mar 2027',
  '1 jui 2027',
  '31/03/0027',
  'soon',
])('%s is not a date', cell => {
  expect(() => readDate(cell, {})).toThrow('is not a date');
});

test('the rupee is known by all its names', () => {
  expect(
    ['INR', 'inr.', 'ＩＮＲ', '₹', 'Rs.', 'USD', 'RSD'].map(foreignCurrency).filter(Boolean),
  ).toEqual(['USD', 'RSD']);
});

test('codes keep their zeros', () => {
  expect(['004271', '="004271"', "'004271"].map(code(40))).toEqual(Array(3).fill('004271'));
});

test('only the demo takes http, and only on loopback', () => {
  const demo = { allowLoopbackLinks: true };
  expect(link('http://127.0.0.1:3000/shop', demo)).toBe('http://127.0.0.1:3000/shop');
  expect(() => link('http://127.0.0.1.shop.example/', demo)).toThrow('https');
  expect(() => link('http://127.0.0.1:3000/shop', {})).toThrow('https');
  expect(link('HTTPS://shop.example/a b', {})).toBe('https://shop.example/a%20b');
});

test('an id that was formatted as a number is refused, unless it is written as text', () => {
  const id = code(20);
  for (const cell of ['123.0', '123,00', '1,234', '12,34,567.00'])
    expect(() => id(cell), cell).toThrow('decimals or commas');
  expect(['="123.0"', '1.10', '12.5', 'A.0', '1.0.0'].map(id)).toEqual([
    '123.0',
    '1.10',
    '12.5',
    'A.0',
    '1.0.0',
  ]);
});
