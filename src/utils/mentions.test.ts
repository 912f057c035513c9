import { afterEdit, mentionAt, stretchesOf, withMention } from './mentions';

const plain = text => ({ text, mentions: [] });
const pick = (typed, id, name) =>
  withMention(typed, mentionAt(typed, typed.text.length).start, typed.text.length, { id, name });
const type = (typed, more) => afterEdit(typed, typed.text + more, typed.text.length);
const marked = typed =>
  stretchesOf(typed).flatMap(({ text, isMention }) => (isMention ? text : []));

test.each([
  ['@', ''],
  ['Thanks @as', 'as'],
  ['(@Asha R', 'Asha R'],
  ['🎉@आशा', 'आशा'],
  ['asha@acme.example', undefined],
  ['आशा@acme', undefined],
  ['meet @ 5', undefined],
  ['@Asha Rao is', undefined],
  ['no one', undefined],
])('%s asks for %s', (text, query) => {
  expect(mentionAt(plain(text), text.length)?.query).toBe(query);
});

test('a mention keeps its place after an emoji, and through edits on either side', () => {
  let typed = pick(plain('👩‍💻@आ'), 'a', 'आशा राव');
  expect(mentionAt(typed, typed.text.length)).toBeUndefined();
  typed = afterEdit(type(typed, 'thanks'), `🎉 ${typed.text}thanks`, 0);
  expect([typed.text, marked(typed)]).toEqual(['🎉 👩‍💻@आशा राव thanks', ['@आशा राव']]);
});

test.each(['Hi ', 'Hi @Asha Ra ', 'Hi @Asha Raos ', 'Hix@Asha Rao '])(
  'edited to "%s", it is no mention',
  text => {
    const typed = pick(plain('Hi @'), 'a', 'Asha Rao');
    expect(afterEdit(typed, text, typed.text.length).mentions).toEqual([]);
  },
);

test('of two namesakes, the one that was deleted goes', () => {
  const both = pick(type(pick(plain('@'), 'first', 'Asha Rao'), '@'), 'second', 'Asha Rao');
  const left = caret => afterEdit(both, '@Asha Rao ', caret).mentions;
  expect([left(10), left(20)]).toEqual([
    [{ userId: 'second', start: 0, end: 9 }],
    [{ userId: 'first', start: 0, end: 9 }],
  ]);
});
