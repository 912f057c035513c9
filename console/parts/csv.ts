import Papa from 'papaparse';

export type Cell = string | number | null | undefined;

/** Text that a spreadsheet would turn into a number or a date. Whole days are meant as dates. */
const NUMBER_LIKE = /^(?!\d{4}-\d\d-\d\d$)\d[\d ,./:eE-]*$/;
/** What starts a formula, apart from the wrapping that keeps the above as text. */
const FORMULA = /^(?!="\d[\d ,./:eE-]*"$)\s*[=+\-@]|^[\t\r]/;

/** The byte order mark tells Excel that it is UTF-8. */
export function toCsv(rows: Cell[][]): string {
  const asText = (cell: Cell) =>
    typeof cell === 'string' && NUMBER_LIKE.test(cell) ? `="${cell}"` : cell;
  return `\ufeff${Papa.unparse(
    rows.map(row => row.map(asText)),
    { escapeFormulae: FORMULA },
  )}\r\n`;
}

export function download(name: string, csv: string): void {
  const href = URL.createObjectURL(new Blob([csv], { type: 'text/csv' }));
  Object.assign(document.createElement('a'), { href, download: `${name}.csv` }).click();
  URL.revokeObjectURL(href);
}
