import { DeleteAccountScreen } from '../screens/account/DeleteAccountScreen';
import { MoreScreen } from '../screens/account/MoreScreen';
import type { Screens } from './declare';

declare module '../utils/routes' {
  interface TabScreens {
    More: undefined;
  }
  interface StackScreens {
    DeleteAccount: undefined;
  }
}

export const account = {
  tabs: { More: { component: MoreScreen, link: 'more', icon: 'more-horizontal' } },
  stack: { DeleteAccount: { component: DeleteAccountScreen, link: 'delete-account' } },
} satisfies Screens;
