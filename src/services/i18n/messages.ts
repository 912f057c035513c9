import type { Locale } from '../../../contract/rules';
import { account } from './account';
import { auth } from './auth';
import { cashback } from './cashback';
import { common } from './common';
import { giftcards } from './giftcards';
import { offers } from './offers';
import { rewards } from './rewards';
import { typesetFrench } from './typeset';

/** French is written with plain spaces before punctuation. `frCA` is given where Canada differs. */
interface Message {
  en: string;
  fr: string;
  frCA?: string;
}

const ALL = { ...common, ...auth, ...account, ...offers, ...cashback, ...rewards, ...giftcards };

export type English = { [Key in keyof typeof ALL]: (typeof ALL)[Key]['en'] };

const inLanguage = (pick: (message: Message) => string) =>
  Object.fromEntries(Object.entries<Message>(ALL).map(([key, message]) => [key, pick(message)]));

export const MESSAGES: Record<Locale, Record<string, string>> = {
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
