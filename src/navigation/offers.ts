import { HomeScreen } from '../screens/offers/HomeScreen';
import { NearbyScreen } from '../screens/offers/NearbyScreen';
import { OfferScreen } from '../screens/offers/OfferScreen';
import type { Screens } from './declare';

declare module '../utils/routes' {
  interface TabScreens {
    Home: undefined;
  }
  interface StackScreens {
    Offer: { id: string };
    Nearby: undefined;
  }
}

export const offers = {
  tabs: { Home: { component: HomeScreen, link: { path: '', alias: ['offers'] }, icon: 'home' } },
  stack: {
    Offer: { component: OfferScreen, link: 'offers/:id' },
    Nearby: { component: NearbyScreen, link: 'nearby' },
  },
} satisfies Screens;
