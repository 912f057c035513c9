import type { Locale } from './rules';

/** French is written with plain spaces before punctuation. `frCA` is given where Canada differs. */
interface Message {
  en: string;
  fr: string;
  frCA?: string;
}

/**
 * Makes the space before each of `spacedMarks` a no-break one, and drops it before other marks.
 * French also has a plural form for millions, which here reads the same as the usual plural.
 */
function typesetFrench(messages: Record<string, string>, spacedMarks: string) {
  const texts: Record<string, string> = {};
  for (const [key, message] of Object.entries(messages)) {
    const text = message.replace(/ ([:%;!?])/g, (_, mark: string) =>
      spacedMarks.includes(mark) ? `\u00a0${mark}` : mark,
    );
    texts[key] = text;
    if (key.endsWith('_other')) texts[key.replace(/other$/, 'many')] = text;
  }
  return texts;
}

/** Each language's text of the messages. */
export function typeset(messages: Record<string, Message>): Record<Locale, Record<string, string>> {
  const inLanguage = (pick: (message: Message) => string) =>
    Object.fromEntries(Object.entries(messages).map(([key, message]) => [key, pick(message)]));
  return {
    en: inLanguage(({ en }) => en),
    fr: typesetFrench(
      inLanguage(({ fr }) => fr),
      ':%;!?',
    ),
    'fr-CA': typesetFrench(
      inLanguage(({ fr, frCA }) => frCA ?? fr),
      ':%',
    ),
  };
}
