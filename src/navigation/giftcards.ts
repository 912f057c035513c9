import { BuyScreen } from '../screens/giftcards/BuyScreen';
import { CatalogScreen } from '../screens/giftcards/CatalogScreen';
import { CheckoutScreen } from '../screens/giftcards/CheckoutScreen';
import { GiftCardScreen } from '../screens/giftcards/GiftCardScreen';
import { MyCardsScreen } from '../screens/giftcards/MyCardsScreen';
import { OrderScreen } from '../screens/giftcards/OrderScreen';
import type { Screens } from './declare';

declare module '../utils/routes' {
  interface StackScreens {
    GiftCards: undefined;
    GiftCard: { id: string };
    Checkout: { id: string; denomination: number };
    Buy: { id: string; denomination: number };
    MyCards: { issuedId?: string } | undefined;
    Order: { id: string };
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
    Buy: {
      component: BuyScreen,
      link: { path: 'gift-cards/:id/buy/:denomination(\\d+)', parse: { denomination: Number } },
    },
    Order: { component: OrderScreen, link: 'my-gift-cards/:id' },
    MyCards: { component: MyCardsScreen, link: 'my-gift-cards' },
  },
} satisfies Screens;
