import { expect, test } from 'vitest';
import { readBarcode } from './prices.rules';

test.each([
  ['0 36000 29145 2', '036000291452'],
  ['０８８５９０９９５０８０５', '0885909950805'],
  ['96385074', '96385074'],
  // UPC-E, in each of its four forms.
  ['04252614', '042100005264'],
  ['01234531', '012300000451'],
  ['01234543', '012340000053'],
  ['01234565', '012345000065'],
  ['036000291453', undefined],
  ['36000291452', undefined],
  ['0000000000000', undefined],
  ['03600029145X', undefined],
])('%s is %s', (typed, barcode) => expect(readBarcode(typed)).toBe(barcode));
