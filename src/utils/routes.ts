import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabParams = {
  Home: undefined;
  Cashback: undefined;
  Rewards: undefined;
  More: undefined;
};

export type StackParams = {
  Email: undefined;
  Code: undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Offer: { id: string };
  Brand: { id: string };
  GiftCards: undefined;
  GiftCard: { id: string };
  Checkout: { id: string; denomination: number };
  MyCards: undefined;
  DeleteAccount: undefined;
};

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- how React Navigation is given its types
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackParams {}
  }
}
