import { HomeScreen } from '../screens/offers/HomeScreen';
import { OfferScreen } from '../screens/offers/OfferScreen';
import type { Screens } from './declare';

declare module '../utils/routes' {
  interface TabScreens {
    Home: undefined;
  }
  interface StackScreens {
    Offer: { id: string };
  }
}

export const offers = {
  tabs: { Home: { component: HomeScreen, link: { path: '', alias: ['offers'] }, icon: 'home' } },
  stack: { Offer: { component: OfferScreen, link: 'offers/:id' } },
} satisfies Screens;
