/** Which quotes are one product. When in doubt, they stay apart. */
import { isAnyOf, updateMany } from '../db/helpers';
import type { Db } from '../db/types';
import { brandKey } from '../text';
import { quotes } from './tables';
import { keyOf } from './words';

const { id, productKey, gtin, mpnKey, titleKey, brand } = quotes;
const IDENTITY = { id, productKey, gtin, mpnKey, titleKey, brand };

export type Identity = Pick<typeof quotes.$inferSelect, keyof typeof IDENTITY>;

export function groupedBy<Row>(rows: Row[], keyOfRow: (row: Row) => string | null) {
  const groups = new Map<string | null, Row[]>();
  for (const row of rows) {
    const key = keyOfRow(row);
    if (!groups.get(key)?.push(row)) groups.set(key, [row]);
  }
  return groups;
}

const theOnly = (values: string[]) => (new Set(values).size === 1 ? values[0] : undefined);

type Rule = (group: Identity[]) => (quote: Identity) => string | null | undefined;

/** Without a barcode, a quote joins the one barcode that others give for its part number. */
const byPartNumber: Rule = group => {
  const barcode = theOnly(group.flatMap(quote => quote.gtin ?? []));
  return quote => quote.gtin ?? barcode ?? quote.mpnKey;
};

/** With neither, it joins the one product that has its title, unless several brands use that title. */
const byTitle: Rule = group => {
  const isKnown = (quote: Identity) => (quote.gtin ?? quote.mpnKey) !== null;
  const isShared =
    new Set(group.flatMap(quote => (quote.brand ? brandKey(quote.brand) : []))).size > 1;
  const known = theOnly(group.filter(isKnown).map(quote => quote.productKey));
  return quote =>
    isKnown(quote)
      ? quote.productKey
      : isShared
        ? keyOf('t', quote.titleKey, brandKey(quote.brand ?? ''))
        : (known ?? quote.titleKey);
};

/** Resolves to the quotes that moved, as they were and as they are. */
async function apply(tx: Db, field: 'mpnKey' | 'titleKey', changed: Identity[], rule: Rule) {
  const keys = [...new Set(changed.flatMap(quote => quote[field] ?? []))];
  const rows = await tx.select(IDENTITY).from(quotes).where(isAnyOf(quotes[field], keys));
  const moves = [...groupedBy(rows, quote => quote[field]).values()].flatMap(group => {
    const keyFor = rule(group);
    return group
      .map(was => [was, { ...was, productKey: keyFor(was) ?? was.productKey }] as const)
      .filter(([was, now]) => was.productKey !== now.productKey);
  });
  await updateMany(tx, quotes, moves, ([, now]) => ({ id: now.id, productKey: now.productKey }));
  return moves.flat();
}

/** After these quotes came, went or changed. Resolves to the keys of the products that may differ. */
export async function regroup(tx: Db, changed: Identity[]): Promise<string[]> {
  const touched = changed.concat(await apply(tx, 'mpnKey', changed, byPartNumber));
  const all = touched.concat(await apply(tx, 'titleKey', touched, byTitle));
  return [...new Set(all.map(quote => quote.productKey))];
}
