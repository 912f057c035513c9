/** One item of a feed or a file, and the quote that it makes, if any. */
import { nameKey } from '../../contract/names';
import { gtinOf, readBarcode } from '../../contract/prices.rules';
import { link, picture } from '../imports/cells/links';
import { foreignCurrency, money, type Money } from '../imports/cells/numbers';
import { code, oneOf, text } from '../imports/cells/text';
import { mayBeEmpty, optional, required, type Row } from '../imports/columns';
import { BadCell, IgnoredCell } from '../imports/refusal';
import { quote } from '../records/change';
import { brandKey, codeKey, idOfText } from '../text';
import type { quotes } from './tables';
import { categoryOf, keyOf, wordsIn } from './words';

/** Google's form ends in any currency's code. */
function price(cell: string): Money {
  const [, amount = cell, currency] = /^(.*\d) ?([A-Z]{3})$/.exec(text(40)(cell)) ?? [];
  const read = money(amount);
  return { ...read, foreign: read.foreign ?? (currency && foreignCurrency(currency)) };
}

/** A number that is no barcode is left out, and the item is matched by its other fields. */
function gtin(cell: string): string | null {
  const [listed = ''] = cell.replace(/^="(.+)"$|^'/, '$1').split(/[,;](?!\d+E)/i);
  // Taking it for a number, a spreadsheet drops leading zeros and may add decimals.
  const first = listed.replace(/\.0+$/, '');
  const barcode = readBarcode(/^\d{9,11}$/.test(first) ? gtinOf(first) : first);
  if (barcode) return gtinOf(barcode);
  if (/^[0\s]*$/.test(first)) return null;
  throw new IgnoredCell(`${quote(cell)} is not a barcode with a right check digit`);
}

const isInStock = oneOf({
  instock: true,
  limitedavailability: true,
  outofstock: false,
  preorder: false,
  backorder: false,
  discontinued: false,
});

/** From and to, with a slash between. A time with no zone is Indian. */
function period(cell: string): number[] {
  const ends = cell.split('/').map((end, at) => {
    const time = end.includes('T')
      ? end.trim()
      : `${end.trim()}T${at === 0 ? '00:00' : '23:59:59'}`;
    return /^\d{4}-/.test(time)
      ? Date.parse(/(Z|[+-]\d\d:?\d\d)$/.test(time) ? time : `${time}+05:30`)
      : NaN;
  });
  if (ends.length !== 2 || ends.some(Number.isNaN))
    throw new BadCell(`${quote(cell)} is not two ISO dates with a slash between`);
  return ends;
}

export const itemColumns = {
  id: required(code(100)),
  title: required(text(500)),
  link: required(link),
  price: mayBeEmpty(price),
  salePrice: optional(price),
  salePriceEffectiveDate: optional(period),
  gtin: optional(gtin),
  brand: optional(text(200)),
  mpn: optional(text(100)),
  availability: optional(cell => isInStock(cell.replace(/[_-]/g, ''))),
  condition: optional(text(40)),
  productType: optional(text(1000)),
  googleProductCategory: optional(text(1000)),
  imageLink: optional(picture),
};

export type Item = Omit<Row<typeof itemColumns>, 'line'>;
export type NewQuote = Omit<typeof quotes.$inferSelect, 'productKey' | 'importedAt'>;

export const quoteIdOf = (merchantId: string, itemId: string) =>
  idOfText(merchantId + codeKey(itemId));

/** What shops write where they have no brand or part number, and a number that a spreadsheet has rounded. */
const NOTHING =
  /^([-0.]*|n\/?a|nil|none|null|unknown|generic|unbranded|(doesnot|not)appl(y|icable)|\d([.,]\d+)?e\+\d+)$/;
const meant = (value: string | null | undefined) =>
  value && !NOTHING.test(nameKey(value)) ? value : null;

function paiseOf({
  price: usual,
  salePrice: sale,
  salePriceEffectiveDate: dates,
}: Item): number | string {
  if (usual?.foreign) return 'its price is not in rupees';
  if (!usual || usual.paise <= 0) return 'it has no price above 0';
  const [from = 0, to = Infinity] = dates ?? [];
  const isOnSale =
    sale && !sale.foreign && sale.paise > 0 && from <= Date.now() && Date.now() <= to;
  return isOnSale ? Math.min(sale.paise, usual.paise) : usual.paise;
}

/** The quote, or why there is none. */
export function quoteOf(merchantId: string, item: Item): NewQuote | string {
  const pricePaise = paiseOf(item);
  if (item.availability === false) return 'it is not in stock';
  if (nameKey(item.condition ?? 'new') !== 'new') return 'it is not new';
  if (typeof pricePaise === 'string') return pricePaise;
  const { title } = item;
  const [brand, mpn] = [meant(item.brand), meant(item.mpn)];
  return {
    ...{ merchantId, title, brand, pricePaise, link: item.link },
    id: quoteIdOf(merchantId, item.id),
    gtin: item.gtin ?? null,
    mpnKey: brand && mpn && keyOf('m', brandKey(brand), nameKey(mpn).replaceAll('-', '')),
    titleKey: keyOf('t', wordsIn(title).join(' ') || title),
    category: categoryOf(`${item.googleProductCategory ?? ''}>${item.productType ?? ''}`, title),
    imageUrl: item.imageLink ?? null,
  };
}
