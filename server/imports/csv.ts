/** From a file's bytes to the cells of the columns that an import knows. */
import iconv from 'iconv-lite';
import { chardet } from 'jschardet';
import { Readable } from 'node:stream';
import { setImmediate as nextTurn } from 'node:timers/promises';
import Papa from 'papaparse';
import { ApiError } from '../errors';
import { MAX_FILE_ROWS } from '../limits';
import { refuse } from './refusal';
import { isWorkbook, workbookAsCsv } from './workbook';

const ENCODINGS = ['utf-8', 'utf-8-sig', 'utf-16', 'windows-1252'];
const HEADER_WITHIN_LINES = 50;
const HEADER_WITHIN_CHARS = 65_536;
const MAX_ROW_CHARS = 200_000;
const SLICE_CHARS = 65_536;
/** A spreadsheet may save every one of its empty rows. */
const MAX_EMPTY_ROWS = 1_048_576;

export interface WantedColumn {
  name: string;
  mustExist: boolean;
  mustBeFilled?: boolean;
}

export interface CsvRow {
  line: number;
  /** In the order of the wanted columns, trimmed. Undefined where the file lacks the column. */
  cells: (string | undefined)[];
}

export function encodingOf(bytes: Buffer): string | undefined {
  const { encoding } = chardet.detect(bytes, {
    includeEncodings: ENCODINGS,
    maxBytes: bytes.length || undefined,
  });
  return encoding?.replace(/-sig$/i, '');
}

function decode(bytes: Buffer): string {
  const encoding = encodingOf(bytes);
  if (!encoding) {
    throw new ApiError(
      'invalid_file',
      'This is neither a CSV file nor an .xlsx workbook. If it is an old or a protected Excel file, save it as CSV UTF-8 and import that.',
    );
  }
  return iconv.decode(bytes, encoding);
}

const withPlainBreaks = (text: string) => text.replace(/\r\n?/g, '\n');

export const headerKey = (text: string) => text.toLowerCase().replace(/[^\p{L}\p{N}]/gu, '');

/** The header is the first line that names the most wanted columns, or with none given the most of any. A title may stand above it. */
function findHeader(text: string, wanted: WantedColumn[] | undefined) {
  const keys = wanted?.map(({ name }) => headerKey(name));
  let best = { named: 0, line: 1, offset: 0, delimiter: ',', cells: [] as string[] };
  let offset = 0;
  const lines = text.slice(0, HEADER_WITHIN_CHARS).split(/(?<=\n|\r(?!\n))/, HEADER_WITHIN_LINES);
  for (const [index, line] of lines.entries()) {
    const { data, meta } = Papa.parse<string[]>(line.replace(/[\r\n]/g, ''), {
      skipEmptyLines: 'greedy',
    });
    const found = new Set(data[0]?.map(headerKey));
    const named = keys
      ? keys.filter(key => found.has(key)).length
      : [...found].filter(key => /\p{L}/u.test(key)).length;
    if (named > best.named)
      best = { named, line: index + 1, offset, delimiter: meta.delimiter, cells: data[0] ?? [] };
    offset += line.length;
  }
  return best;
}

const MAX_SAMPLE_COLUMNS = 200;

/** Of a file whose layout is not known yet, the columns that can be told apart by their names. */
function distinctColumns(header: string[]): WantedColumn[] {
  const names = header.slice(0, MAX_SAMPLE_COLUMNS);
  const keys = header.map(headerKey);
  return names
    .filter((_, at) => keys[at] && keys.indexOf(keys[at]) === keys.lastIndexOf(keys[at]))
    .map(name => ({ name: name.trim(), mustExist: false }));
}

function locateColumns(header: string[], line: number, wanted: WantedColumn[]): number[] {
  const keys = header.map(headerKey);
  return wanted.map(({ name, mustExist }) => {
    const position = keys.indexOf(headerKey(name));
    if (position < 0 && mustExist) {
      const needed = wanted.filter(column => column.mustExist).map(column => column.name);
      throw refuse(line, name, `the header lacks this column. It needs ${needed.join(', ')}`);
    }
    if (position !== keys.lastIndexOf(headerKey(name))) {
      throw refuse(line, name, 'the header has this column twice');
    }
    return position;
  });
}

export const TOTAL = /^(grand |sub|sub-|sous-)?totals?( général)? ?:?$/i;

function rowReader(header: string[], headerLine: number, wanted: WantedColumn[]) {
  const positions = locateColumns(header, headerLine, wanted);
  const width = header.findLastIndex(name => name.trim() !== '') + 1;
  // A brand may be called Total, but its row is then whole.
  const isTotal = (cells: string[]) =>
    TOTAL.test(cells.find(cell => cell.trim() !== '')?.trim() ?? '') &&
    wanted.some(
      ({ mustBeFilled }, index) => mustBeFilled && !cells[positions[index] ?? -1]?.trim(),
    );

  return (cells: string[], line: number): CsvRow | 'total' => {
    if (isTotal(cells)) return 'total';
    if (cells.length > width && cells.slice(width).some(cell => cell.trim() !== '')) {
      throw refuse(
        line,
        header[width - 1]?.trim(),
        'the row has more cells than the header. Put quotes around a value that holds the separator',
      );
    }
    return {
      line,
      cells: wanted.map(({ name, mustExist }, index) => {
        const position = positions[index] ?? -1;
        if (position < 0) return undefined;
        if (mustExist && position >= cells.length) {
          throw refuse(line, name, 'the row ends before this column');
        }
        return cells[position]?.trim() ?? '';
      }),
    };
  };
}

const UNCLOSED = 'a quoted value is not closed. Write a quote inside one as ""';
const TOO_LONG = 'the line is longer than 200,000 characters, or a quoted value is not closed';

/** Reads a slice at a time, so that requests are answered meanwhile and a bad file is refused early. */
export async function readCsv(bytes: Buffer, known?: WantedColumn[]) {
  const isSheet = isWorkbook(bytes);
  const text = isSheet ? await workbookAsCsv(bytes) : decode(bytes);
  const { line: headerLine, offset, delimiter, cells: names } = findHeader(text, known);
  const wanted = known ?? distinctColumns(names);

  const rows: CsvRow[] = [];
  const totals: number[] = [];
  let header: string[] = [];
  let readRow: ReturnType<typeof rowReader> | undefined;
  let emptyRows = 0;
  let line = headerLine;
  let parsedChars = 0;

  async function* slices() {
    for (let from = offset, fedChars = 0; from < text.length;) {
      // The parser builds a whole row before it reports on it, so an endless one is caught here.
      if (fedChars - parsedChars > MAX_ROW_CHARS + SLICE_CHARS)
        throw refuse(line, undefined, TOO_LONG);
      const to = from + SLICE_CHARS + Number(text.startsWith('\r\n', from + SLICE_CHARS - 1));
      const slice = withPlainBreaks(text.slice(from, to));
      [from, fedChars] = [to, fedChars + slice.length];
      yield slice;
      await nextTurn();
    }
  }

  function step({ data: cells, errors, meta }: Papa.ParseStepResult<string[]>): void {
    if (meta.cursor - parsedChars > MAX_ROW_CHARS + 1) throw refuse(line, undefined, TOO_LONG);
    if (errors.length > 0) throw refuse(line, header[cells.length - 1]?.trim(), UNCLOSED);

    if (cells.every(cell => cell.trim() === '')) emptyRows++;
    else if (!readRow) readRow = rowReader((header = cells), line, wanted);
    else {
      const row = readRow(cells, line);
      if (row === 'total') totals.push(line);
      else rows.push(row);
    }

    if (rows.length + totals.length > MAX_FILE_ROWS || emptyRows > MAX_EMPTY_ROWS) {
      throw refuse(line, undefined, 'the file has more than 200,000 rows. Split it');
    }
    parsedChars = meta.cursor;
    // A sheet's rows are numbered whatever their cells hold.
    for (const cell of isSheet ? [] : cells)
      if (cell.includes('\n')) line += cell.split('\n').length - 1;
    line++;
  }

  const input = Readable.from(slices(), { highWaterMark: 1 });
  await new Promise((complete, error) => {
    Papa.parse<string[]>(input, {
      delimiter,
      newline: '\n',
      fastMode: false,
      step,
      complete,
      error,
    });
  }).finally(() => input.destroy());
  if (!readRow) throw refuse(1, undefined, 'the file is empty, with no header row');
  return { rows, totals, names: wanted.map(({ name }) => name) };
}
