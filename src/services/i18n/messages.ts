import { typeset } from '../../../contract/typeset';
import { account } from './account';
import { ads } from './ads';
import { auth } from './auth';
import { cashback } from './cashback';
import { chat } from './chat';
import { claims } from './claims';
import { common } from './common';
import { dining } from './dining';
import { feed } from './feed';
import { giftcards } from './giftcards';
import { insights } from './insights';
import { moderation } from './moderation';
import { notifications } from './notifications';
import { offers } from './offers';
import { payments } from './payments';
import { photos } from './photos';
import { places } from './places';
import { prices } from './prices';
import { rewards } from './rewards';
import { settings } from './settings';
import { work } from './work';

const ALL = {
  ...common,
  ...auth,
  ...account,
  ...offers,
  ...cashback,
  ...rewards,
  ...claims,
  ...giftcards,
  ...payments,
  ...feed,
  ...photos,
  ...moderation,
  ...ads,
  ...chat,
  ...dining,
  ...places,
  ...prices,
  ...work,
  ...insights,
  ...notifications,
  ...settings,
};

export type English = { [Key in keyof typeof ALL]: (typeof ALL)[Key]['en'] };

export const MESSAGES = typeset(ALL);
