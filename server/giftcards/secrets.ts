import { asMeant } from '../../contract/typed';
import type { Keys } from '../keys';
import { codeKey } from '../text';

export interface CardSecrets {
  code: string;
  pin: string | null;
}

/** What tells cards apart: a code's letters and digits, however it is punctuated. */
export function hashCode(keys: Keys, code: string): string {
  return keys.hashCardCode(codeKey(asMeant(code).replace(/[^\p{L}\p{N}]/gu, '') || code));
}

export function sealCard(keys: Keys, { code, pin }: CardSecrets): string {
  return keys.seal(JSON.stringify({ code, pin }));
}

export function unsealCard(keys: Keys, sealed: string): CardSecrets {
  return JSON.parse(keys.unseal(sealed)) as CardSecrets;
}
