import { AdScreen } from '../screens/ads/AdScreen';
import { AdsScreen, MyAdsScreen } from '../screens/ads/AdsScreen';
import { MakeOfferScreen } from '../screens/ads/MakeOfferScreen';
import { EditAdScreen, PostAdScreen } from '../screens/ads/PostAdScreen';
import { ThreadScreen } from '../screens/chat/ThreadScreen';
import { ThreadsScreen } from '../screens/chat/ThreadsScreen';
import type { Screens } from './declare';

declare module '../utils/routes' {
  interface StackScreens {
    Ads: undefined;
    MyAds: undefined;
    Ad: { id: string };
    PostAd: undefined;
    EditAd: { id: string };
    MakeOffer: { id: string };
    Threads: undefined;
    Thread: { id: string };
  }
}

export const ads = {
  stack: {
    Ads: { component: AdsScreen, link: 'ads' },
    MyAds: { component: MyAdsScreen, link: 'my-ads' },
    Ad: { component: AdScreen, link: 'ads/:id' },
    PostAd: { component: PostAdScreen, link: 'new-ad' },
    EditAd: { component: EditAdScreen, link: 'ads/:id/edit' },
    MakeOffer: { component: MakeOfferScreen, link: 'ads/:id/offer' },
    Threads: { component: ThreadsScreen, link: 'threads' },
    Thread: { component: ThreadScreen, link: 'threads/:id' },
  },
} satisfies Screens;
