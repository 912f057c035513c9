/** Google Merchant's two formats, read as they arrive. Each item is its fields by their names' keys. */
import { Readable } from 'node:stream';
import Papa from 'papaparse';
import { SaxesParser } from 'saxes';
import { headerKey } from '../imports/csv';
import { FeedFault, peek } from './download';

export type Item = Map<string, string>;

const MAX_ITEM_CHARS = 1_000_000;
const MAX_DEPTH = 20;
const NEEDED = ['id', 'title', 'link', 'price'];

const tooLong = () => new FeedFault('an item is longer than 1,000,000 characters');

/** RSS or Atom. Only an item's own children count: its shipping has a price too. */
async function readXml(text: AsyncIterable<string>, take: (item: Item) => void): Promise<void> {
  const parser = new SaxesParser();
  let [depth, itemDepth, lastItemAt, value] = [0, 0, 0, ''];
  let item: Item | undefined;
  parser.on('error', ({ message }) => {
    throw new FeedFault(`its XML is damaged or cut off (${message.slice(0, 100)})`);
  });
  parser.on('doctype', doctype => {
    if (doctype.includes('<!ENTITY')) throw new FeedFault('its XML declares entities');
  });
  parser.on('opentag', ({ name }) => {
    if (++depth > MAX_DEPTH) throw new FeedFault('its XML is nested too deeply');
    if (!item && (name === 'item' || name === 'entry')) [item, itemDepth] = [new Map(), depth];
    value = '';
  });
  for (const event of ['text', 'cdata'] as const) parser.on(event, part => (value += part));
  parser.on('closetag', ({ name, attributes: { href, rel = 'alternate' } }) => {
    const key = headerKey(name.replace(/^.*:/, ''));
    // Google's own field goes before the format's, and the first of several before the rest.
    if (
      item &&
      depth === itemDepth + 1 &&
      rel === 'alternate' &&
      (!item.has(key) || (name.includes(':') && NEEDED.includes(key)))
    )
      item.set(key, href ?? value);
    if (item && depth === itemDepth) {
      take(item);
      [item, lastItemAt] = [undefined, parser.position];
    }
    depth--;
  });

  let fed = 0;
  for await (const part of text) {
    // A blank line before the declaration is not XML, and is common.
    const xml = fed === 0 ? part.trimStart() : part;
    parser.write(xml);
    if ((fed += xml.length) - lastItemAt > MAX_ITEM_CHARS) throw tooLong();
  }
  parser.close();
}

async function readDelimited(
  text: AsyncIterable<string>,
  head: string,
  take: (item: Item) => void,
): Promise<void> {
  const [firstLine = ''] = head.split(/[\r\n]/, 1);
  const { data, meta } = Papa.parse<string[]>(firstLine, {
    delimitersToGuess: ['\t', '|', '~', ',', ';'],
  });
  const header = (data[0] ?? []).map(name => headerKey(name.replace(/^g:/, '')));
  const missing = NEEDED.find(name => !header.includes(name));
  if (missing) throw new FeedFault(`its first line names no ${missing} column`);

  // With tabs, quotes are rare and inch marks are not. So they count only if the header has them too.
  const isQuoted = meta.delimiter !== '\t' || firstLine.includes('"');
  const unquoted = (cell: string) =>
    isQuoted ? cell : (/^"((?:[^"]|"")*)"$/.exec(cell)?.[1]?.replaceAll('""', '"') ?? cell);
  let [fed, parsed, isEnded] = [0, 0, false];
  let [rows, narrowest] = [0, Infinity];
  let last: string[] = [];
  let before: string[] = [];

  async function* parts() {
    for await (const part of text) {
      if (fed - parsed > MAX_ITEM_CHARS) throw tooLong();
      if (part === '') continue;
      [fed, isEnded] = [fed + part.length, /[\r\n]$/.test(part)];
      yield part.replaceAll('\r', '\n');
    }
  }
  function step({ data: cells, errors, meta: { cursor } }: Papa.ParseStepResult<string[]>) {
    if (errors.length > 0) throw new FeedFault(`a quoted value in item ${rows} is not closed`);
    parsed = cursor;
    if (cells.every(cell => cell.trim() === '') || rows++ === 0) return;
    narrowest = Math.min(narrowest, last.length || header.length);
    [before, last] = [last, cells];
    take(new Map(header.map((name, at) => [name, unquoted(cells[at] ?? '')])));
  }
  const input = Readable.from(parts(), { highWaterMark: 1 });
  await new Promise((complete, error) => {
    Papa.parse<string[]>(input, {
      delimiter: meta.delimiter,
      newline: '\n',
      fastMode: !isQuoted,
      step,
      complete,
      error,
    });
  }).finally(() => input.destroy());

  // "1499.00 INR" cut after "14" would be a bargain.
  const endsInCurrency = (cells: string[]) => /\d ?[A-Z]{3}$/.test(cells[header.length - 1] ?? '');
  if (
    !isEnded &&
    rows > 1 &&
    (last.length < narrowest ||
      (header.at(-1) === 'price' && endsInCurrency(before) && !endsInCurrency(last)))
  )
    throw new FeedFault('it was cut off');
}

export async function readItems(
  source: AsyncIterable<string>,
  take: (item: Item) => void,
): Promise<void> {
  const [parts, text] = await peek(source, 16_384);
  const head = parts.join('').trimStart();
  if (head === '') throw new FeedFault('it is empty');
  if (/^(<\?xml[^>]*>\s*)?<(!doctype html|html)/i.test(head))
    throw new FeedFault('it is a web page, not a feed');
  await (head.startsWith('<') ? readXml(text, take) : readDelimited(text, head, take));
}
