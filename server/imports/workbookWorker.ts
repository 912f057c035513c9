/** Runs in a thread of its own, started by workbook.ts. */
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { parentPort, workerData } from 'node:worker_threads';
import Papa from 'papaparse';
import { readSheet } from 'read-excel-file/node';
import { TOO_LARGE, type WorkbookAnswer } from './workbook';

const MAX_UNPACKED_BYTES = 120 * 1024 * 1024;
const BUILT_IN_FORMATS: Partial<Record<string, string>> = { 9: '0%', 10: '0.00%' };

const attribute = (tag: string, name: string) => new RegExp(`\\s${name}="([^"]*)"`).exec(tag)?.[1];

/** Each cell style's number format, without the text that it quotes or escapes. */
function formatsIn(styles: string): string[] {
  const custom = new Map(
    [...styles.matchAll(/<(?:\w+:)?numFmt\s[^<>]*>/g)].map(([tag]) => [
      attribute(tag, 'numFmtId'),
      attribute(tag, 'formatCode'),
    ]),
  );
  const [, cellStyles = ''] = styles.split(/<\/?(?:\w+:)?cellXfs\b/);
  return [...cellStyles.matchAll(/<(?:\w+:)?xf\b[^<>]*>/g)].map(([tag]) => {
    const id = attribute(tag, 'numFmtId') ?? '';
    return (custom.get(id) ?? BUILT_IN_FORMATS[id] ?? '').replace(/&quot;.*?&quot;|\\./g, '');
  });
}

/** A spreadsheet keeps 15 digits. A longer number is written as it shows there, which no code column takes. */
function numberText(value: number): string {
  return Math.abs(value) >= 1e15
    ? value.toExponential(5).toUpperCase()
    : String(Number(value.toPrecision(15)));
}

/**
 * The reader gives a number without its format, and an error as an empty cell. So 5%, 004271 and #N/A are
 * first turned into the text that they show.
 */
function withShownText(sheet: string, formats: string[]): string {
  const cell =
    /(<(?:\w+:)?c)(\s[^<>/]*)(>(?:<(?:\w+:)?f\b[^<>]*(?:\/>|>[^<]*<[^<>]*>))?<(?:\w+:)?v>)([^<]+)/g;
  return sheet.replace(
    cell,
    (whole, open: string, attributes: string, between: string, value: string) => {
      const [type = 'n', format = ''] = [
        attribute(attributes, 't'),
        formats[Number(attribute(attributes, 's'))],
      ];
      const asText = (text: string) =>
        `${open}${attributes.replace(/\st="\w*"/, '')} t="str"${between}${text}`;
      if (type === 'e') return asText(value);
      if (type === 'n' && format.includes('%'))
        return asText(`${numberText(Number(value) * 100)}%`);
      if (type === 'n' && /^00+$/.test(format))
        return asText(numberText(Number(value)).padStart(format.length, '0'));
      return whole;
    },
  );
}

function cellText(value: unknown): unknown {
  if (typeof value === 'number') return numberText(value);
  if (!(value instanceof Date)) return value;
  // The reader puts the sheet's own clock time into UTC, to the millisecond below.
  return new Date(Math.round(value.getTime() / 1000) * 1000)
    .toISOString()
    .replace(/(T00:00:00)?\.000Z$/, '');
}

async function convert(bytes: Uint8Array): Promise<WorkbookAnswer> {
  // A part is never unpacked past its stated size, so their sum bounds what the reader is given.
  let unpacked = 0;
  const parts = unzipSync(bytes, {
    filter: ({ name, originalSize }) =>
      /\.(xml|rels)$/.test(name) && (unpacked += originalSize) <= MAX_UNPACKED_BYTES,
  });
  if (unpacked > MAX_UNPACKED_BYTES) return { refusal: TOO_LARGE };

  const formats = formatsIn(strFromU8(parts['xl/styles.xml'] ?? new Uint8Array()));
  for (const [name, part] of Object.entries(parts)) {
    if (/^xl\/worksheets\/[^/]+$/.test(name))
      parts[name] = strToU8(withShownText(strFromU8(part), formats));
  }
  const rows = await readSheet(Buffer.from(zipSync(parts, { level: 0 })));
  return {
    csv: Papa.unparse(
      rows.map(row => row.map(cellText)),
      { newline: '\n' },
    ),
  };
}

const refusal =
  'This is not an Excel workbook that can be read. Save it again as .xlsx, or as CSV UTF-8.';
parentPort?.postMessage(await convert(workerData as Uint8Array).catch(() => ({ refusal })));
