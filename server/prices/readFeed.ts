/** A feed is read to its end before any of it is applied, into a temporary file so that memory stays small. */
import { randomUUID } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import { open, unlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { headerOf, readCell } from '../imports/columns';
import { headerKey } from '../imports/csv';
import { BadCell, IgnoredCell } from '../imports/refusal';
import { download, FeedFault, type FeedLimits } from './download';
import { readItems, type Item as Fields } from './feedFormats';
import { itemColumns, quoteOf, type Item, type NewQuote } from './items';

/** Small, since on the embedded database every request waits for the batch that is being written. */
const BATCH = 500;

const COLUMNS = Object.entries(itemColumns).map(([field, column]) => {
  const name = headerOf(itemColumns, field);
  return { field, column, name, key: headerKey(name) };
});

/** The item, or what is wrong with it. */
function readItem(fields: Fields, allowLoopbackLinks: boolean): Item | string {
  const item: Record<string, unknown> = {};
  for (const { field, column, name, key } of COLUMNS) {
    try {
      item[field] = readCell(column, fields.get(key)?.replace(/\s+/g, ' ').trim(), {
        allowLoopbackLinks,
        dateOrder: undefined,
      });
    } catch (error) {
      if (!(error instanceof BadCell)) throw error;
      if (!(error instanceof IgnoredCell) && field !== 'imageLink')
        return `${name}: ${error.message}`;
    }
  }
  return item as Item;
}

export interface Catalog {
  facts: { bytes: number; items: number; quotes: number; remark: string | null };
  ids: Set<string>;
  batches: () => AsyncIterable<NewQuote[]>;
}

export async function readFeed(
  { merchantId, url, allowLoopback }: { merchantId: string; url: string; allowLoopback: boolean },
  limits: FeedLimits,
  use: (catalog: Catalog) => Promise<void>,
): Promise<void> {
  const path = join(tmpdir(), `perks-feed-${randomUUID()}`);
  const spool = await open(path, 'wx+', 0o600);
  const facts: Catalog['facts'] = { bytes: 0, items: 0, quotes: 0, remark: null };
  const text = download(url, allowLoopback, limits, facts);
  try {
    // It lasts while it is open, so a killed server leaves nothing behind.
    await unlink(path);
    const [ids, batch] = [new Set<string>(), [] as NewQuote[]];
    const flush = () => writeFileSync(spool.fd, `${JSON.stringify(batch.splice(0))}\n`);
    let unread = 0;
    await readItems(text, fields => {
      if (++facts.items > limits.items)
        throw new FeedFault(`it has more than ${limits.items} items`);
      const item = readItem(fields, allowLoopback);
      if (typeof item === 'string') {
        if (unread++ === 0) facts.remark = `item ${facts.items}, ${item}`;
        return;
      }
      const quote = quoteOf(merchantId, item);
      if (typeof quote === 'string' || ids.has(quote.id)) return;
      ids.add(quote.id);
      if (batch.push(quote) === BATCH) flush();
    });
    flush();
    if (unread === facts.items)
      throw new FeedFault(
        facts.remark ? `no item could be read (${facts.remark})` : 'it has no items',
      );

    async function* batches() {
      for await (const line of spool.readLines({ start: 0, autoClose: false }))
        yield JSON.parse(line) as NewQuote[];
    }
    await use({ facts: { ...facts, quotes: ids.size }, ids, batches });
  } finally {
    await text.return();
    await spool.close();
  }
}
