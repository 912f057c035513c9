import { DeleteAccountScreen } from '../screens/account/DeleteAccountScreen';
import { MoreScreen } from '../screens/account/MoreScreen';
import { NameScreen } from '../screens/account/NameScreen';
import type { Screens } from './declare';

declare module '../utils/routes' {
  interface TabScreens {
    More: undefined;
  }
  interface StackScreens {
    Name: undefined;
    DeleteAccount: undefined;
  }
}

export const account = {
  tabs: { More: { component: MoreScreen, link: 'more', icon: 'more-horizontal' } },
  stack: {
    Name: { component: NameScreen, link: 'name' },
    DeleteAccount: { component: DeleteAccountScreen, link: 'delete-account' },
  },
} satisfies Screens;
