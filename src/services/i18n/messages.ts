import { typeset } from '../../../contract/typeset';
import { account } from './account';
import { auth } from './auth';
import { cashback } from './cashback';
import { common } from './common';
import { giftcards } from './giftcards';
import { notifications } from './notifications';
import { offers } from './offers';
import { payments } from './payments';
import { rewards } from './rewards';
import { settings } from './settings';

const ALL = {
  ...common,
  ...auth,
  ...account,
  ...offers,
  ...cashback,
  ...rewards,
  ...giftcards,
  ...payments,
  ...notifications,
  ...settings,
};

export type English = { [Key in keyof typeof ALL]: (typeof ALL)[Key]['en'] };

export const MESSAGES = typeset(ALL);
