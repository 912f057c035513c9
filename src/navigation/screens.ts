import type { LinkingOptions } from '@react-navigation/native';
import { incomingLink, LINK_BASE_PATH, LINK_PREFIXES } from '../services/links';
import type { StackParams } from '../utils/routes';
import { account } from './account';
import { ads } from './ads';
import { auth } from './auth';
import { cashback } from './cashback';
import type { SignedOutStack, Stack, Tabs } from './declare';
import { dining } from './dining';
import { feed } from './feed';
import { giftcards } from './giftcards';
import { insights } from './insights';
import { moderation } from './moderation';
import { notifications } from './notifications';
import { offers } from './offers';
import { prices } from './prices';
import { rewards, visits } from './rewards';
import { work } from './work';

export const SIGNED_OUT: SignedOutStack = auth.signedOut;

/** In the order of the tab bar. */
export const TABS: Tabs = {
  ...offers.tabs,
  ...cashback.tabs,
  ...rewards.tabs,
  ...feed.tabs,
  ...account.tabs,
};

const STACK: Stack = {
  ...offers.stack,
  ...cashback.stack,
  ...rewards.stack,
  ...visits.stack,
  ...giftcards.stack,
  ...feed.stack,
  ...work.stack,
  ...ads.stack,
  ...dining.stack,
  ...prices.stack,
  ...insights.stack,
  ...moderation.stack,
  ...notifications.stack,
  ...account.stack,
};

const linksOf = <Link>(screens: Record<string, { link?: Link }>) =>
  Object.fromEntries(
    Object.entries(screens).flatMap(([name, { link }]) =>
      link === undefined ? [] : [[name, link]],
    ),
  );

/** The tabs always lie under a linked screen. */
function mapOf(tabs: Partial<Tabs>, stack: Partial<Stack>) {
  const linking: LinkingOptions<StackParams> = {
    prefixes: LINK_PREFIXES,
    getInitialURL: async () => incomingLink(),
    config: {
      path: LINK_BASE_PATH,
      initialRouteName: 'Tabs',
      screens: { Tabs: { screens: linksOf(tabs) }, ...linksOf(stack) },
    },
  };
  return { tabs, stack, linking };
}

/** Someone who has left their company keeps their points, their gift cards and their account. */
export const MAPS = {
  active: mapOf(TABS, STACK),
  left: mapOf(
    { ...rewards.tabs, ...account.tabs },
    { ...rewards.stack, ...giftcards.stack, ...notifications.stack, ...account.stack },
  ),
};
