import { typeset } from '../../contract/typeset';
import { cashback } from './cashback';
import { common } from './common';
import { dining } from './dining';
import { giftcards } from './giftcards';
import { imports } from './imports';
import { moderation } from './moderation';
import { offers } from './offers';
import { operations } from './operations';
import { people } from './people';
import { prices } from './prices';
import { work } from './work';

const ALL = {
  ...common,
  ...offers,
  ...people,
  ...operations,
  ...imports,
  ...giftcards,
  ...work,
  ...moderation,
  ...dining,
  ...prices,
  ...cashback,
};

export type English = { [Key in keyof typeof ALL]: (typeof ALL)[Key]['en'] };

export const MESSAGES = typeset(ALL);
