/** These values are in users' databases. If one of these tests fails, the change needs a migration. */
import { expect, test } from 'vitest';
import { nameKey } from '../contract/names';
import { SECRET } from '../testing/storage';
import { hashCode, unsealCard } from './giftcards/secrets';
import { deriveKeys } from './keys';
import { searchValues } from './search/columns';
import { brandKey, codeKey } from './text';

const keys = deriveKeys(SECRET);

test('a card that 0.1.0 stored can be found and opened', () => {
  expect(keys.fingerprint).toBe('lY7UPyVlPnuE-yxAIweLfbP22zN8EvexLCuMIASNIaE');
  expect(hashCode(keys, 'ABCD-1234')).toBe('p43D2c7UN27qwgvA78RPJAMSltA2Gg7JKui8jBVt-1g');
  const sealed =
    '3nFCinKN9shJd1Lc86O4YTaFIVr03ShCsTqh963Zra1amtDj/KYfFI6cIR4Xi4htQHsGdFRCh/Mr5t+UiZwn';
  expect(unsealCard(keys, sealed)).toEqual({ code: 'ABCD 1234', pin: '004271' });
  expect(() => unsealCard(deriveKeys('another secret'), sealed)).toThrow();
});

test('stored identities and search columns keep their form', () => {
  expect([nameKey(' Café  Kaapi'), brandKey('Domino’s Café.'), codeKey('00 417')]).toEqual([
    'cafékaapi',
    'dominoscafe',
    '417',
  ]);
  expect(searchValues('Éb')).toEqual({ searchText: 'eb', searchGrams: [-12_885, -32_676, 12_148] });
});
