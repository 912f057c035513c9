/** A comment as it is typed, with the places where a colleague was picked. */
import { isWordCharacter } from '../../contract/feed.rules';

export interface Mention {
  userId: string;
  start: number;
  end: number;
}

export interface Typed {
  text: string;
  mentions: Mention[];
}

const MAX_QUERY_LENGTH = 30;

/** A mention moves with the text around it, and goes when its own is touched. `caret` is where it was before the edit. */
export function afterEdit(before: Typed, text: string, caret: number): Typed {
  const old = before.text;
  const growth = text.length - old.length;
  // In repeated text, only the caret tells which copy was changed.
  const limit = Math.min(old.length, text.length, Math.max(0, caret + Math.min(growth, 0)));
  let from = 0;
  while (from < limit && old[from] === text[from]) from++;
  let to = old.length;
  while (to > from && to + growth > from && old[to - 1] === text[to + growth - 1]) to--;

  const mentions = before.mentions.flatMap(mention => {
    const shift = mention.end <= from ? 0 : growth;
    const moved = { ...mention, start: mention.start + shift, end: mention.end + shift };
    const isTouched = mention.end > from && mention.start < to;
    const isJoined =
      isWordCharacter(text[moved.start - 1]) || /[\w\u00c0-\u1fff]/.test(text[moved.end] ?? '');
    return isTouched || isJoined ? [] : moved;
  });
  return { text, mentions };
}

/** What has been typed after an "@" that starts a word, up to the caret. A name may have one space in it. */
export function mentionAt({ text, mentions }: Typed, caret: number) {
  const start = caret > 0 ? text.lastIndexOf('@', caret - 1) : -1;
  const query = text.slice(start + 1, caret);
  const isOpen =
    start >= 0 &&
    !isWordCharacter(text[start - 1]) &&
    query.length <= MAX_QUERY_LENGTH &&
    /^(\S+( \S*)?)?$/.test(query) &&
    !mentions.some(mention => mention.start === start);
  return isOpen ? { start, query } : undefined;
}

/** Puts the colleague's name in place of what was typed from `start` to the caret. */
export function withMention(
  before: Typed,
  start: number,
  caret: number,
  person: { id: string; name: string },
) {
  const rest = before.text.slice(caret);
  const name = `@${person.name}`;
  const text = `${before.text.slice(0, start)}${name}${rest.startsWith(' ') ? '' : ' '}${rest}`;
  const growth = text.length - before.text.length;
  const end = start + name.length;
  const mentions = [
    ...before.mentions.filter(each => each.end <= start),
    { userId: person.id, start, end },
    ...before.mentions.flatMap(each =>
      each.start >= caret ? { ...each, start: each.start + growth, end: each.end + growth } : [],
    ),
  ];
  return { text, mentions, caret: end + 1 };
}

/** The text in order, in stretches that are a mention or are not. */
export function stretchesOf({ text, mentions }: Typed): { text: string; isMention: boolean }[] {
  const edges = [0, ...mentions.flatMap(({ start, end }) => [start, end]), text.length];
  return edges
    .slice(1)
    .map((end, at) => ({ text: text.slice(edges[at], end), isMention: at % 2 === 1 }));
}
