/** A paged list as the app holds it: each item once, and as far down as the user has read. */
import { MAX_PAGE_SIZE, PAGE_SIZE } from '../../../contract/rules';
import type { Page } from '../../../contract/shared';
import type { Result } from '../../services/failure';

/** A list that keeps changing is not chased for ever. */
const MAX_PASSES = 3;

export type Listed = { id: string } | { name: string };

export interface List<Item> extends Page<Item> {
  /** How often the server's list was entered from its top. */
  passes: number;
  /** When the oldest of the items was read. */
  readAt: number;
}

export interface Source<Item> {
  readPage: (cursor: string, limit?: number) => Promise<Result<Page<Item>>>;
  /** What the cache holds now, which may change while a page is on its way. */
  held: () => List<Item> | undefined;
}

export const keyOf = (item: Listed) => ('id' in item ? item.id : item.name);

const blank = <Item>(): List<Item> => ({
  items: [],
  nextCursor: '',
  passes: 0,
  readAt: Date.now(),
});

/**
 * Adds a page's new items at the end. A page of another edition may have lost items to the part
 * already read, so when the list runs out it is read again from the top to find them.
 */
function withPage<Item extends Listed>(list: List<Item>, page: Page<Item>): List<Item> {
  const known = new Set(list.items.map(keyOf));
  const isFirst = list.nextCursor === '';
  const isTorn = !isFirst && page.edition !== list.edition;
  const passes = list.passes + Number(isFirst);
  return {
    items: [...list.items, ...page.items.filter(item => !known.has(keyOf(item)))],
    nextCursor: page.nextCursor ?? (isTorn && passes < MAX_PASSES ? '' : null),
    edition: isTorn ? undefined : page.edition,
    passes,
    readAt: list.readAt,
  };
}

/** Reads on while `wanted` gives a number of items above zero. */
async function readOn<Item extends Listed>(
  from: List<Item>,
  { readPage }: Source<Item>,
  wanted: (list: List<Item>) => number,
): Promise<Result<List<Item>>> {
  let list = from;
  while (list.nextCursor !== null && wanted(list) > 0) {
    // Whole pages, so that colleagues share the server's cached ones. A second pass is mostly repeats.
    const pages = list.passes > 1 ? Infinity : Math.ceil(wanted(list) / PAGE_SIZE);
    const limit = pages > 1 ? Math.min(pages * PAGE_SIZE, MAX_PAGE_SIZE) : undefined;
    const { data: page, error } = await readPage(list.nextCursor, limit);
    if (error) return { error };
    list = withPage(list, page);
  }
  return { data: list };
}

export const readWhole = <Item extends Listed>(source: Source<Item>) =>
  readOn(blank<Item>(), source, () => Infinity);

export async function readMore<Item extends Listed>(
  source: Source<Item>,
): Promise<Result<List<Item>>> {
  const before = source.held() ?? blank();
  const { data, error } = await readOn(
    before,
    source,
    list => before.items.length + 1 - list.items.length,
  );
  if (error) return { error };
  const { items } = source.held() ?? before;
  return { data: { ...data, items: [...items, ...data.items.slice(before.items.length)] } };
}

/** Reads again all that is held, so that the reader keeps their place. A failure keeps the old list. */
export async function readAgain<Item extends Listed>(
  source: Source<Item>,
): Promise<Result<List<Item>>> {
  const { data: top, error } = await readOn(blank<Item>(), source, list => 1 - list.passes);
  if (error) return { error };
  const held = source.held();
  const last = held?.items[held.items.length - 1];
  if (!held || !last) return { data: top };
  if (held.passes === 1 && top.edition !== undefined && top.edition === held.edition) {
    return { data: { ...held, readAt: top.readAt } };
  }

  // New items push the last one that was read further down. It may also be gone, so the search ends.
  const depth = held.items.length;
  return readOn(top, source, ({ items }) => {
    if (items.length < depth || depth <= PAGE_SIZE) return depth - items.length;
    const isFound = items.some(item => keyOf(item) === keyOf(last));
    return isFound || items.length >= 2 * depth ? 0 : Math.max(1, items.length - depth);
  });
}
