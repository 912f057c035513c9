import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { toCsv } from './csv';

test.each([
  ['=HYPERLINK("https://x.example")', '\'=HYPERLINK("https://x.example")'],
  [' +91 98', "' +91 98"],
  ['@SUM(A1)\n2', "'@SUM(A1)\n2"],
  ['="1"&A1', '\'="1"&A1'],
  ['00123', '="00123"'],
  ['6034567890123456', '="6034567890123456"'],
  ['2027-03-31', '2027-03-31'],
  [-5000, '-5000'],
  ['₹300, "off"', '₹300, "off"'],
])('%j is exported as %j', (cell, written) => {
  const csv = toCsv([[cell, null]]);
  expect(csv[0]).toBe('\ufeff');
  expect(Papa.parse(csv, { delimiter: ',', newline: '\r\n' }).data[0]).toEqual([written, '']);
});
