import { CatalogScreen } from '../screens/giftcards/CatalogScreen';
import { CheckoutScreen } from '../screens/giftcards/CheckoutScreen';
import { GiftCardScreen } from '../screens/giftcards/GiftCardScreen';
import { MyCardsScreen } from '../screens/giftcards/MyCardsScreen';
import type { Screens } from './declare';

declare module '../utils/routes' {
  interface StackScreens {
    GiftCards: undefined;
    GiftCard: { id: string };
    Checkout: { id: string; denomination: number };
    MyCards: undefined;
  }
}

export const giftcards = {
  stack: {
    GiftCards: { component: CatalogScreen, link: 'gift-cards' },
    GiftCard: { component: GiftCardScreen, link: 'gift-cards/:id' },
    Checkout: {
      component: CheckoutScreen,
      link: {
        path: 'gift-cards/:id/checkout/:denomination(\\d+)',
        parse: { denomination: Number },
      },
    },
    MyCards: { component: MyCardsScreen, link: 'my-gift-cards' },
  },
} satisfies Screens;
