import { MAX_CATEGORY_LENGTH } from '../../contract/rules';
import { readDate } from '../imports/cells/dates';
import { wholeRupees } from '../imports/cells/numbers';
import { code, status, text } from '../imports/cells/text';
import { optional, required } from '../imports/columns';
import { defineKind } from '../imports/kind';
import { RecordFault, type Change } from '../records/change';
import { brandKey } from '../text';
import { saveCards, type CardInput } from './saveCards';
import { giftCards } from './tables';

/** A spreadsheet keeps 15 digits of a number and zeroes the rest. Ten such codes are no accident. */
function refuseRoundedCodes({ fault }: Change, rows: CardInput[]): void {
  const long = rows.filter(row => /^\d{16,}$/.test(row.code));
  const byBrand = new Map<string, CardInput[]>();
  for (const row of long) {
    const key = brandKey(row.brand);
    if (!byBrand.has(key)) byBrand.set(key, []);
    byBrand.get(key)?.push(row);
  }
  for (const group of [long, ...byBrand.values()]) {
    const [first] = group;
    if (first && group.length >= 10 && group.every(row => /^\d{15}0+$/.test(row.code))) {
      const cause = `a spreadsheet has damaged these codes: all ${group.length} long ones end in 0, as it keeps only 15 digits. Use the original file`;
      return fault(new RecordFault(first.line, 'code', cause));
    }
  }
}

export const cardsFile = defineKind(
  [giftCards],
  {
    brand: required(text(120)),
    category: required(text(MAX_CATEGORY_LENGTH)),
    denomination: required(wholeRupees),
    code: required(code(200)),
    pin: optional(code(40)),
    expiresOn: required(readDate),
    status: optional(status),
  },
  async (change, rows) => {
    refuseRoundedCodes(change, rows);
    await saveCards(change, rows);
  },
);
