import type { LinkingOptions } from '@react-navigation/native';
import { incomingLink, LINK_BASE_PATH, LINK_PREFIXES } from '../services/links';
import type { StackParams } from '../utils/routes';

/** perks://offers/{id} on a phone, /app/offers/{id} in a browser. The tabs always lie underneath. */
export const linking: LinkingOptions<StackParams> = {
  prefixes: LINK_PREFIXES,
  getInitialURL: async () => incomingLink(),
  config: {
    path: LINK_BASE_PATH,
    initialRouteName: 'Tabs',
    screens: {
      Tabs: { screens: { Home: '', Cashback: 'cashback', Rewards: 'rewards', More: 'more' } },
      Offer: 'offers/:id',
      Brand: 'brands/:id',
      GiftCards: 'gift-cards',
      GiftCard: 'gift-cards/:id',
      Checkout: {
        path: 'gift-cards/:id/checkout/:denomination(\\d+)',
        parse: { denomination: Number },
      },
      MyCards: 'my-gift-cards',
      DeleteAccount: 'delete-account',
    },
  },
};
