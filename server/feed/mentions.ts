/** A comment is stored with a mark in place of each mention, so it holds no copy of a name to go stale or outlive its owner. */
import { sql } from 'drizzle-orm';
import type { Comment } from '../../contract/feed';
import { isWordCharacter } from '../../contract/feed.rules';

const MARK = '\ufffc';
const ERASED = '@…';

interface Person {
  id: string;
  name: string;
}

/** Finds each "@" that has one of these names after it. Namesakes take their turns in the order given. */
export function markMentions(typed: string, people: Person[]) {
  const text = typed.replaceAll(MARK, '');
  const markedIds: string[] = [];
  let [marked, from] = ['', 0];
  for (const { index: at } of text.matchAll(/@/g)) {
    if (at < from || isWordCharacter(text[at - 1])) continue;
    const fitting = people
      .filter(
        ({ name }) =>
          text.startsWith(name, at + 1) &&
          !/[\p{L}\p{M}\p{N}]/u.test(text[at + 1 + name.length] ?? ''),
      )
      .sort(
        (a, b) =>
          b.name.length - a.name.length ||
          Number(markedIds.includes(a.id)) - Number(markedIds.includes(b.id)),
      );
    const [person] = fitting;
    if (!person) continue;
    marked += text.slice(from, at) + MARK;
    markedIds.push(person.id);
    from = at + 1 + person.name.length;
  }
  return { text: marked + text.slice(from), markedIds };
}

/** Of a row of `comments`. One who was erased is null. */
export const markedPeople = sql<(Person | null)[]>`(select coalesce(json_agg(
    (select json_build_object('id', id, 'name', name) from users where users.id = marked) order by turn), '[]')
  from unnest(comments.marked_ids) with ordinality as marks(marked, turn))`;

export function withNames(
  stored: string,
  people: (Person | null)[],
): Pick<Comment, 'text' | 'mentions'> {
  const [first = '', ...rest] = stored.split(MARK);
  const mentions: Comment['mentions'] = [];
  let text = first;
  rest.forEach((after, turn) => {
    const [person, start] = [people[turn], text.length];
    text += person ? `@${person.name}` : ERASED;
    if (person) mentions.push({ userId: person.id, start, end: text.length });
    text += after;
  });
  return { text, mentions };
}
