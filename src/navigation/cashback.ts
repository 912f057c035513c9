import { BrandScreen } from '../screens/cashback/BrandScreen';
import { CashbackScreen } from '../screens/cashback/CashbackScreen';
import type { Screens } from './declare';

declare module '../utils/routes' {
  interface TabScreens {
    Cashback: undefined;
  }
  interface StackScreens {
    Brand: { id: string };
  }
}

export const cashback = {
  tabs: { Cashback: { component: CashbackScreen, link: 'cashback', icon: 'percent' } },
  stack: { Brand: { component: BrandScreen, link: 'brands/:id' } },
} satisfies Screens;
