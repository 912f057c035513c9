import { formatFor } from '../../../contract/format';
import type { Locale } from '../../../contract/rules';
import { ads } from './ads';
import { cashback } from './cashback';
import type { Text, Wording } from './define';
import { dining } from './dining';
import { feed } from './feed';
import { giftcards } from './giftcards';
import { offers } from './offers';

const WORDINGS = { ...cashback, ...offers, ...giftcards, ...feed, ...ads, ...dining };

export type WordingName = keyof typeof WORDINGS;
export type FactsOf<Name extends WordingName> = Parameters<(typeof WORDINGS)[Name]['en']>[0];

export const wordingOf = (name: string) => WORDINGS[name as WordingName] as Wording<unknown>;

export interface Worded {
  wording: string;
  facts: unknown;
  actor: string | null;
}

function say(text: Text<unknown>, { facts, actor }: Worded, locale: Locale): string {
  const inLocale = locale === 'fr-CA' ? (text.frCA ?? text.fr) : text[locale];
  return inLocale(facts, formatFor(locale), actor ?? '');
}

export const titleOf = (row: Worded, locale: Locale) => say(wordingOf(row.wording), row, locale);

export function detailOf(row: Worded, locale: Locale): string | undefined {
  const { detail } = wordingOf(row.wording);
  return detail && say(detail, row, locale);
}
