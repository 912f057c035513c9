import { picture } from '../imports/cells/links';
import { rate } from '../imports/cells/numbers';
import { oneOf, paragraphs, prose, text } from '../imports/cells/text';
import { optional, required } from '../imports/columns';
import { defineKind } from '../imports/kind';
import { BadCell } from '../imports/refusal';
import { saveBrands } from './saveBrands';
import { giftCardProducts } from './tables';

/** A card is as good as money, so a slip such as 70 for 7.0 would be bought up within the hour. */
const MAX_DISCOUNT_BASIS_POINTS = 5000;

function discount(cell: string): number | null {
  const basisPoints = rate(cell);
  if (basisPoints !== null && basisPoints > MAX_DISCOUNT_BASIS_POINTS)
    throw new BadCell('a discount is at most 50%');
  return basisPoints;
}

export const brandFileColumns = {
  brand: required(text(120)),
  discountBasisPoints: { ...optional(discount), header: 'discount_pct', formField: 'discountPct' },
  logoUrl: optional(picture),
  use: optional(
    oneOf({
      online: 'online',
      store: 'store',
      instore: 'store',
      'in-store': 'store',
      both: 'both',
    } as const),
  ),
  howToUse: optional(prose(paragraphs(1000))),
  terms: optional(prose(paragraphs(4000))),
};

export const brandsFile = defineKind([giftCardProducts], brandFileColumns, saveBrands);
