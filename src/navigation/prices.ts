import { PricesScreen } from '../screens/prices/PricesScreen';
import { ProductScreen } from '../screens/prices/ProductScreen';
import { ScanScreen } from '../screens/prices/ScanScreen';
import type { Unnamed } from '../services/upcItemDb';
import type { Screens } from './declare';

declare module '../utils/routes' {
  interface StackScreens {
    Prices: { q?: string; unnamed?: Unnamed; scan?: string } | undefined;
    Product: { id: string };
    Scan: undefined;
  }
}

export const prices = {
  stack: {
    Prices: { component: PricesScreen, link: 'prices' },
    Product: { component: ProductScreen, link: 'prices/:id' },
    Scan: { component: ScanScreen, link: 'scan' },
  },
} satisfies Screens;
