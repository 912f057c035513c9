import { randomUUID } from 'node:crypto';
import type { CardUse } from '../../contract/giftcards.rules';
import { isAnyOf, lookUp, upsertMany } from '../db/helpers';
import { TOTAL } from '../imports/csv';
import { distinctInputs, orStored, tally, type Change, type Input } from '../records/change';
import { searchValues } from '../search/columns';
import { brandKey } from '../text';
import { giftCardProducts as products } from './tables';

export interface BrandInput extends Input {
  brand: string;
  discountBasisPoints?: number | null;
  logoUrl?: string | null;
  use?: CardUse | null;
  howToUse?: string | null;
  terms?: string | null;
}

/** A brand may come before its cards, which give it its category. */
export async function saveBrands(change: Change, inputs: BrandInput[]): Promise<void> {
  const given = await distinctInputs(change, inputs, input => brandKey(input.brand), {
    brand: brandKey,
  });
  const stored = await lookUp(
    given.keys(),
    keys => change.db.select().from(products).where(isAnyOf(products.brandKey, keys)),
    product => product.brandKey,
  );

  const rows = [...given].flatMap(([key, input]) => {
    const before = stored.get(key);
    // One cell makes a whole row here, so a row of totals or of marks would pass for a new brand.
    if (!before && (TOTAL.test(input.brand) || !/[\p{L}\p{N}]/u.test(input.brand))) {
      change.outcome.skipped.push({ line: input.line, reason: 'no card has this brand' });
      return [];
    }
    const facts = {
      discountBasisPoints: orStored(input.discountBasisPoints, before?.discountBasisPoints) ?? 0,
      logoUrl: orStored(input.logoUrl, before?.logoUrl),
      use: orStored(input.use, before?.use),
      howToUse: orStored(input.howToUse, before?.howToUse),
      terms: orStored(input.terms, before?.terms),
    };
    if (!tally(change, facts, before)) return [];
    const { line, brand } = input;
    if (!before?.denominations.length)
      change.outcome.notes.push({
        line,
        reason: 'no card has this brand yet, so it shows nowhere',
      });
    const blank = { brandKey: key, brand, category: '', denominations: [], ...searchValues(brand) };
    return { id: randomUUID(), ...blank, ...before, ...facts };
  });

  const { id, discountBasisPoints, logoUrl, use, howToUse, terms } = products;
  const overwrite = [discountBasisPoints, logoUrl, use, howToUse, terms];
  change.write(tx => upsertMany(tx, products, rows, { columns: [id], overwrite }));
}
