/** What the app keeps on the device. The keys and the shapes are a stored format. */
import type { Locale } from '../../contract/rules';
import type { GiftCardOrder, Tokens, User } from '../../contract/schemas';
import type { Shelves } from './shelf';
import { shelves } from './shelves';

/** A redemption that was sent, or is about to be, and whose outcome is not known yet. */
export interface PendingOrder {
  idempotencyKey: string;
  productId: string;
  brand: string;
  denomination: number;
}

export interface Stored {
  tokens: Tokens;
  user: User;
  cards: GiftCardOrder[];
  pendingOrder: PendingOrder;
  queries: Record<string, unknown>;
  language: Locale;
}

// The tokens come first, so that a sign-out that is cut short is finished by the next launch.
const SHELF_OF: Record<keyof Stored, keyof Shelves> = {
  tokens: 'secret',
  user: 'secret',
  cards: 'secret',
  pendingOrder: 'secret',
  queries: 'cache',
  language: 'settings',
};

const keyOf = (name: keyof Stored) => `perks.v1.${name}`;

let queue = Promise.resolve(true);

/** Changes run in order, so a slow write cannot land after the sign-out that followed it. */
function change(step: () => unknown): Promise<boolean> {
  queue = queue.then(step).then(
    () => true,
    () => false,
  );
  return queue;
}

/** Null when nothing is stored, and undefined when the device would not say. */
export async function load<Name extends keyof Stored>(
  name: Name,
): Promise<Stored[Name] | null | undefined> {
  await queue;
  try {
    const text = await shelves[SHELF_OF[name]].getItem(keyOf(name));
    return text === null ? null : (JSON.parse(text) as Stored[Name]);
  } catch {
    return undefined;
  }
}

/** Resolves to whether it was saved. */
export function save<Name extends keyof Stored>(name: Name, value: Stored[Name]): Promise<boolean> {
  return change(() => shelves[SHELF_OF[name]].setItem(keyOf(name), JSON.stringify(value)));
}

export function remove(name: keyof Stored): Promise<boolean> {
  return change(() => shelves[SHELF_OF[name]].removeItem(keyOf(name)));
}

/** Removes all but the device's settings. */
export async function forgetUser(): Promise<void> {
  const names = Object.keys(SHELF_OF) as (keyof Stored)[];
  await Promise.all(names.filter(name => SHELF_OF[name] !== 'settings').map(remove));
}
