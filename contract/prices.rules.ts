import { DAY_MS, HOUR_MS } from './calendar';
import { asMeant } from './typed';

/** These words are stored. */
export const PRODUCT_CATEGORIES = [
  'phones',
  'computers',
  'storage',
  'appliances',
  'other',
] as const;
export type ProductCategory = (typeof PRODUCT_CATEGORIES)[number];

/** A feed is fetched again at this age. */
export const FRESH_FOR_MS = 6 * HOUR_MS;
export const QUOTES_KEPT_MS = 7 * DAY_MS;

function checksOut(digits: string): boolean {
  const weighed = digits
    .padStart(14, '0')
    .split('')
    .map((digit, at) => Number(digit) * (at % 2 ? 1 : 3));
  return weighed.reduce((sum, value) => sum + value) % 10 === 0;
}

/** The twelve digits that a small package's UPC-E stands for. */
function expanded(short: string): string {
  const [system, six, check] = [short.slice(0, 1), short.slice(1, 7), short.slice(7)];
  const last = six.slice(5);
  const kept = last < '3' ? 2 : last > '4' ? 5 : Number(last);
  const [maker, item] = [
    six.slice(0, kept) + (last < '3' ? last : ''),
    six.slice(kept, 5) + (last > '4' ? last : ''),
  ];
  return system + maker.padEnd(5, '0') + item.padStart(5, '0') + check;
}

/**
 * The number under a product's barcode, or undefined where it cannot be one. Eight digits may be an EAN-8 or
 * a UPC-E, and GS1 gives no product an EAN-8 that starts with 0.
 */
export function readBarcode(typed: string): string | undefined {
  const digits = asMeant(typed).replace(/[\s-]/g, '');
  if (!/^(\d{8}|\d{12,14})$/.test(digits) || /^0+$/.test(digits)) return undefined;
  return (/^0\d{7}$/.test(digits) ? [expanded(digits), digits] : [digits]).find(checksOut);
}

/** The one form in which barcodes are compared. */
export const gtinOf = (barcode: string) => barcode.padStart(14, '0');
