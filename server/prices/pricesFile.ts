import { nameKey } from '../../contract/names';
import { inBatches } from '../db/helpers';
import { prose, text } from '../imports/cells/text';
import { required, type Row } from '../imports/columns';
import { defineKind } from '../imports/kind';
import { merchantsByKey } from '../offers/saveMerchants';
import {
  distinctInputs,
  quote as quoted,
  RecordFault,
  tally,
  type Change,
} from '../records/change';
import { codeKey } from '../text';
import { itemColumns, quoteIdOf, quoteOf, type NewQuote } from './items';
import { dropQuotes, putQuotes, storedQuotes } from './saveQuotes';
import { quotes } from './tables';

const columns = {
  merchant: required(text(120)),
  ...itemColumns,
  title: required(prose(text(500))),
};

/** Unlike a feed, a file may be a part of a catalog: what it leaves out stays. */
async function savePrices(change: Change, inputs: Row<typeof columns>[]): Promise<void> {
  const merchants = await merchantsByKey(
    change.db,
    inputs.map(({ merchant }) => nameKey(merchant)),
  );
  const merchantIdOf = (name: string) => merchants.get(nameKey(name))?.id ?? '';
  for (const { line, merchant } of inputs) {
    if (!merchantIdOf(merchant))
      change.fault(
        new RecordFault(line, 'merchant', `${quoted(merchant)} is not an imported merchant`),
      );
  }
  const given = await distinctInputs(
    change,
    inputs,
    row => quoteIdOf(merchantIdOf(row.merchant), row.id),
    { merchant: merchantIdOf, id: codeKey },
  );

  const importedAt = new Date();
  for await (const batch of inBatches([...given])) {
    const stored = await storedQuotes(
      change.db,
      batch.map(([id]) => id),
    );
    const [kept, gone]: [NewQuote[], string[]] = [[], []];
    for (const [id, row] of batch) {
      const quote = quoteOf(merchantIdOf(row.merchant), row);
      if (typeof quote !== 'string') {
        tally<NewQuote>(change, quote, stored.get(id));
        kept.push(quote);
      } else if (stored.has(id)) {
        change.outcome.updated++;
        change.outcome.notes.push({
          line: row.line,
          reason: `its quote is removed, since ${quote}`,
        });
        gone.push(id);
      } else change.outcome.skipped.push({ line: row.line, reason: quote });
    }
    change.write(tx => putQuotes(tx, kept, importedAt));
    change.write(tx => dropQuotes(tx, gone));
  }
}

export const pricesFile = defineKind([quotes], columns, savePrices);
