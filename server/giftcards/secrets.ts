import type { Keys } from '../keys';

export interface CardSecrets {
  code: string;
  pin: string | null;
}

export function sealCard(keys: Keys, { code, pin }: CardSecrets): string {
  return keys.seal(JSON.stringify({ code, pin }));
}

export function unsealCard(keys: Keys, sealed: string): CardSecrets {
  return JSON.parse(keys.unseal(sealed)) as CardSecrets;
}
