import { formatFor, initials } from '../../contract/format';
import { bestLocale } from '../../contract/locale';

test.each([
  ['en', '₹1,23,456.50', '₹500', '2.3%', '31 Mar 2027'],
  ['fr', '123 456,50 ₹', '500 ₹', '2,3 %', '31 mars 2027'],
  ['fr-CA', '123 456,50 ₹', '500 ₹', '2,3 %', '31 mars 2027'],
])(
  '%s writes amounts, rates and Indian days, with no space that can break',
  (locale, ...expected) => {
    const { rupees, percent, day } = formatFor(locale);
    const written = [rupees(123_456.5), rupees(500), percent(2.3), day('2027-03-30T18:30:00.000Z')];
    expect(written.join()).not.toContain(' ');
    expect(written.map(text => text.replace(/\s/g, ' '))).toEqual(expected);
    expect([day('2027-03-31'), day('2027-03-31T18:29:59.999Z')]).toEqual([written[3], written[3]]);
  },
);

test('monograms take whole characters from the first two words', () => {
  expect(['Basket', 'teak & cane', 'École du Pain', '🍕 Hut'].map(initials)).toEqual([
    'B',
    'TC',
    'ÉD',
    '🍕H',
  ]);
});

test("the device's first language that the app speaks wins", () => {
  const devices = [['fr-BE'], ['fr-Latn-CA'], ['de-DE', 'en-CA', 'fr-CA'], ['frr'], []];
  expect(devices.map(bestLocale)).toEqual(['fr', 'fr-CA', 'en', 'en', 'en']);
});
