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

interface Wanted {
  id: string;
  key: string;
}

/** The function that it returns gives each item's JSON, or nothing for one that went a moment ago. */
export function createSharedItems<Item extends { id: string }>(
  schema: z.ZodType<Item>,
  read: (ids: string[]) => Promise<Item[]>,
) {
  const kept = new LRUCache<string, string>({
    maxSize: MAX_CHARACTERS,
    sizeCalculation: json => json.length + ENTRY_CHARACTERS,
  });

  /** Colleagues who miss together share one query. */
  const awaited = new Map<string, Promise<string | undefined>>();

  function startReading(missing: Wanted[]): void {
    const found = read(missing.map(({ id }) => id)).then(
      items => new Map(items.map(item => [item.id, JSON.stringify(schema.parse(item))])),
    );
    for (const { id, key } of missing) {
      const json = found.then(fresh => {
        kept.set(key, fresh.get(id));
        return fresh.get(id);
      });
      awaited.set(
        key,
        json.finally(() => awaited.delete(key)),
      );
    }
  }

  return async (wanted: Wanted[]): Promise<(string | undefined)[]> => {
    // `peek` leaves the order of use alone, which costs more to keep up than an item does to read again.
    const known = wanted.map(({ key }) => kept.peek(key));
    if (!known.includes(undefined)) return known;
    const missing = wanted.filter(({ key }, at) => !known[at] && !awaited.has(key));
    if (missing.length > 0) startReading(missing);
    return Promise.all(wanted.map(async ({ key }, at) => known[at] ?? awaited.get(key)));
  };
}

export const pageJson = ({ items, ...rest }: Page<string | undefined>, more?: object) =>
  `{"items":[${items.filter(Boolean).join()}],${JSON.stringify({ ...rest, ...more }).slice(1)}`;

/** Fastify sends text or bytes of this type as they are, so to the client they are the route's reply. */
export function asReply(reply: FastifyReply, json: string | Buffer): never {
  reply.type('application/json; charset=utf-8');
  return json as never;
}
