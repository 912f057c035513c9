import JsBarcode from 'jsbarcode';
import { encode } from 'uqr';

/** With more, a bar on a narrow phone is thinner than a till's scanner reads. */
const MAX_BAR_MODULES = 170;

/** A stretch of dark modules in a row. */
interface Run {
  row: number;
  from: number;
  length: number;
}

export interface Pattern {
  columns: number;
  /** One for a barcode. */
  rows: number;
  /** The white margin that a scanner needs, in modules. */
  quiet: number;
  runs: Run[];
}

const patternOf = (rows: string[], quiet: number): Pattern => ({
  columns: rows[0]?.length ?? 0,
  rows: rows.length,
  quiet,
  runs: rows.flatMap((bits, row) =>
    [...bits.matchAll(/1+/g)].map(run => ({ row, from: run.index, length: run[0].length })),
  ),
});

/** Code 128 where the code is short and plain enough, and otherwise QR. */
export function scannable(code: string): Pattern {
  const drawn: { encodings?: { data: string }[] } = {};
  if (/^[ -~]+$/.test(code)) JsBarcode(drawn, code, { format: 'CODE128' });
  const bars = drawn.encodings?.[0]?.data;
  if (bars && bars.length <= MAX_BAR_MODULES) return patternOf([bars], 10);
  const { data } = encode(code, { ecc: 'M', border: 0 });
  return patternOf(
    data.map(row => row.map(Number).join('')),
    4,
  );
}
