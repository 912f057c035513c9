/** The user's gift cards on the device: each sealed in an entry of its own, under a key in the keychain. */
import type { GiftCardOrder } from '../../contract/payments';
import { newKey, seal, unseal } from './cipher';
import { load, remove, save, sealedCards } from './storage';

/** What a card that 0.1.0 saved does not say. */
const REDEEMED = {
  ...{ revision: 0, payMethod: 'points', amountPaid: 0, isWithBank: false, usedAt: null },
  ...{ logoUrl: null, use: null, howToUse: null, terms: null },
  ...{ holdsUntil: null, razorpay: null, cause: null, reason: null, refund: null },
} satisfies Partial<GiftCardOrder>;

async function openCard(key: string, id: string): Promise<GiftCardOrder[]> {
  try {
    return [JSON.parse(unseal(key, (await sealedCards.load(id)) ?? '')) as GiftCardOrder];
  } catch {
    return []; // It is written again when the server next lists it.
  }
}

export type CardVault = ReturnType<typeof createCardVault>;

/** It serves one session, and must be closed before the user is forgotten. */
export function createCardVault() {
  const written = new Map<string, string>();
  let key: string | undefined;
  let isClosed = false;

  /** A key that cannot be read is not replaced. */
  async function findOrMakeKey(): Promise<string | undefined> {
    const stored = await load('cardKey');
    if (stored !== null || isClosed) return stored ?? undefined;
    const made = newKey();
    return (await save('cardKey', made)) ? made : undefined;
  }

  /** Writes the cards that are new or changed, and resolves to whether all are on the device. */
  async function write(cards: GiftCardOrder[]): Promise<boolean> {
    let isWhole = true;
    for (const card of cards) {
      const text = JSON.stringify(card);
      if (written.get(card.id) === text) continue;
      key ??= await findOrMakeKey();
      if (key === undefined || isClosed) return false;
      if (await sealedCards.save(card.id, seal(key, text))) written.set(card.id, text);
      else isWhole = false;
    }
    return isWhole;
  }

  let writing = Promise.resolve(true);
  const keep = (cards: GiftCardOrder[]) =>
    (writing = writing.then(() => write(cards)).catch(() => false));

  return {
    keep,

    /** Undefined when the device may hold cards and gives none of them. */
    async open(): Promise<GiftCardOrder[] | undefined> {
      const [ids, storedKey, earlier] = await Promise.all([
        sealedCards.names(),
        load('cardKey'),
        load('cardsV1'),
      ]);
      const opened =
        storedKey && ids ? await Promise.all(ids.map(id => openCard(storedKey, id))) : [];
      for (const card of opened.flat()) written.set(card.id, JSON.stringify(card));

      // 0.1.0 kept them all in one keychain entry, which goes only once each has its own.
      if (earlier && (await keep(earlier))) void remove('cardsV1');
      const cards = [...(earlier ?? []), ...opened.flat()].map(card => ({ ...REDEEMED, ...card }));
      return cards.length > 0 || (ids?.length === 0 && earlier !== undefined) ? cards : undefined;
    },

    close(): void {
      isClosed = true;
    },
  };
}
