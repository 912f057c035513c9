import { readHundredths, withoutMark, type NumberFault } from '../../contract/amounts';
import { asMeant } from '../../contract/typed';

/** Rupees as someone types them, in any of the app's languages, or why they cannot be read. */
export function readRupees(typed: string): number | NumberFault {
  const paise = readHundredths(
    withoutMark(asMeant(typed).replace(/\s+/g, ' ')).replace(/[.,]$/, ''),
  );
  return typeof paise === 'number' ? paise / 100 : paise;
}
