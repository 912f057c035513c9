/** What the app keeps on the device. The keys and the shapes are a stored format. */
import type { User } from '../../contract/account';
import type { Tokens } from '../../contract/auth';
import type { GiftCardOrder } from '../../contract/payments';
import type { Locale } from '../../contract/rules';
import type { Refusal } from './failure';
import { shelves } from './shelves';

/** A session that began under 0.1.0 has no revoke token until its first refresh. */
export type StoredTokens = Omit<Tokens, 'revokeToken'> & Partial<Tokens>;

/** 0.1.0 kept no name, role or status. */
type StoredUser = Partial<User> & Pick<User, 'id' | 'email' | 'locale' | 'company'>;

/** A redemption that was sent, or is about to be. It is kept until its card is, or its refusal is read. */
export interface PendingOrder {
  idempotencyKey: string;
  productId: string;
  brand: string;
  denomination: number;
  /** The balance that Checkout showed. A later one may or may not have this order taken off. */
  balanceBefore?: number;
  refusal?: Refusal;
}

/** A sign-in code that is waiting in a mailbox. Both times are epoch milliseconds. */
export interface SentCode {
  email: string;
  length: number;
  resendAt: number;
  expiresAt: number;
}

export interface KeptSession {
  tokens: StoredTokens;
  user: StoredUser;
}

/** What was being written, by its name, and the photos in it that the server has, by their place on the device. */
export interface Drafts {
  texts: Record<string, object>;
  uploaded: Record<string, { id: string; url: string; at: number }>;
}

/** A chat message that the server may not have. */
export interface Unsent {
  key: string;
  threadId: string;
  body: string;
}

interface Stored {
  tokens: StoredTokens;
  user: StoredUser;
  pendingOrder: PendingOrder;
  cardKey: string;
  /** Marks the keychain's session as this installation's. */
  ownsSession: true;
  cardsV1: GiftCardOrder[];
  queriesV1: unknown;
  sentCode: SentCode;
  /** Tokens of sessions that were left before the server could be told. */
  toRevoke: string[];
  language: Locale;
  pushDeclined: true;
  drafts: Drafts;
  outbox: Unsent[];
  /** In a browser only. See keptSession.ts. */
  keptSession: KeptSession;
  sharesSession: true;
}

// The tokens come first, so that a sign-out that is cut short is finished by the next launch.
const PLACES: Record<keyof Stored, ['secret' | 'plain' | 'settings', string, 'outlivesUser'?]> = {
  tokens: ['secret', 'perks.v1.tokens'],
  user: ['secret', 'perks.v1.user'],
  pendingOrder: ['secret', 'perks.v1.pendingOrder'],
  cardKey: ['secret', 'perks.v2.cardKey'],
  ownsSession: ['plain', 'perks.v2.ownsSession'],
  cardsV1: ['secret', 'perks.v1.cards'],
  queriesV1: ['plain', 'perks.v1.queries'],
  sentCode: ['secret', 'perks.v2.sentCode', 'outlivesUser'],
  toRevoke: ['secret', 'perks.v2.toRevoke', 'outlivesUser'],
  language: ['settings', 'perks.v1.language', 'outlivesUser'],
  pushDeclined: ['plain', 'perks.v2.pushDeclined'],
  drafts: ['plain', 'perks.v2.drafts'],
  outbox: ['secret', 'perks.v2.outbox'],
  keptSession: ['settings', 'perks.v2.keptSession', 'outlivesUser'],
  sharesSession: ['plain', 'perks.v2.sharesSession'],
};

let queue = Promise.resolve(true);

/** Changes run in order, so a slow write cannot land after the sign-out that followed it. */
function change(step: () => unknown): Promise<boolean> {
  queue = queue.then(step).then(
    () => true,
    () => false,
  );
  return queue;
}

/** Undefined when the device would not say. */
const look = <Value>(step: () => Value | Promise<Value>) => queue.then(step).catch(() => undefined);

/** Null when nothing is stored, and undefined when the device would not say. */
export function load<Name extends keyof Stored>(
  name: Name,
): Promise<Stored[Name] | null | undefined> {
  const [shelf, key] = PLACES[name];
  return look(
    async () => JSON.parse((await shelves[shelf].getItem(key)) ?? 'null') as Stored[Name] | null,
  );
}

/** Resolves to whether it was saved. */
export function save<Name extends keyof Stored>(name: Name, value: Stored[Name]): Promise<boolean> {
  const [shelf, key] = PLACES[name];
  return change(() => shelves[shelf].setItem(key, JSON.stringify(value)));
}

export function remove(name: keyof Stored): Promise<boolean> {
  const [shelf, key] = PLACES[name];
  return change(() => shelves[shelf].removeItem(key));
}

/** Any number of texts on the plain shelf, each an entry of its own. */
function folder(prefix: string) {
  const { plain } = shelves;
  const names = async () =>
    (await plain.getAllKeys())
      .filter(key => key.startsWith(prefix))
      .map(key => key.slice(prefix.length));
  return {
    names: () => look(names),
    load: (name: string) => look(() => plain.getItem(prefix + name)),
    save: (name: string, text: string) => change(() => plain.setItem(prefix + name, text)),
    remove: (name: string) => change(() => plain.removeItem(prefix + name)),
    clear: () =>
      change(async () => {
        await Promise.allSettled((await names()).map(name => plain.removeItem(prefix + name)));
      }),
  };
}

export const sealedCards = folder('perks.v2.card.');
export const savedAnswers = folder('perks.cache.');

/** Removes all that is the user's. */
export async function forgetUser(): Promise<void> {
  const names = Object.keys(PLACES) as (keyof Stored)[];
  await Promise.all([
    ...names.filter(name => !PLACES[name][2]).map(remove),
    sealedCards.clear(),
    savedAnswers.clear(),
  ]);
}
