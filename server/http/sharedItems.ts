/**
 * For lists whose items many people read. Which items a page has is read each time. What an item says is
 * kept as JSON, under a key that holds all that it depends on, so nothing has to be invalidated.
 */
import type { FastifyReply } from 'fastify';
import { LRUCache } from 'lru-cache';
import type { z } from 'zod';
import type { Page } from '../../contract/shared';

/** Room for the first page of each of 2,000 companies. */
const MAX_CHARACTERS = 40_000_000;
/** What an entry costs besides its text. */
const ENTRY_CHARACTERS = 200;

/** The function that it returns gives each item's JSON, or nothing for one that went a moment ago. */
export function createSharedItems<Item extends { id: string }>(
  schema: z.ZodType<Item>,
  read: (ids: string[]) => Promise<Item[]>,
) {
  const kept = new LRUCache<string, string>({
    maxSize: MAX_CHARACTERS,
    sizeCalculation: json => json.length + ENTRY_CHARACTERS,
  });

  return async (wanted: { id: string; key: string }[]): Promise<(string | undefined)[]> => {
    // `peek` leaves the order of use alone, which costs more to keep up than an item does to read again.
    const known = wanted.map(({ key }) => kept.peek(key));
    if (!known.includes(undefined)) return known;
    const found = await read(wanted.flatMap(({ id }, at) => (known[at] ? [] : id)));
    const fresh = new Map(found.map(item => [item.id, JSON.stringify(schema.parse(item))]));
    return wanted.map(({ id, key }, at) => {
      if (fresh.has(id)) kept.set(key, fresh.get(id));
      return known[at] ?? fresh.get(id);
    });
  };
}

export const pageJson = ({ items, ...rest }: Page<string | undefined>) =>
  `{"items":[${items.filter(Boolean).join()}],${JSON.stringify(rest).slice(1)}`;

/** Fastify sends text or bytes of this type as they are, so to the client they are the route's reply. */
export function asReply(reply: FastifyReply, json: string | Buffer): never {
  reply.type('application/json; charset=utf-8');
  return json as never;
}
