import { DeleteAccountScreen } from '../screens/account/DeleteAccountScreen';
import { HelpScreen } from '../screens/account/HelpScreen';
import { MoreScreen } from '../screens/account/MoreScreen';
import { NameScreen } from '../screens/account/NameScreen';
import { SettingsScreen } from '../screens/account/SettingsScreen';
import type { Screens } from './declare';

declare module '../utils/routes' {
  interface TabScreens {
    More: undefined;
  }
  interface StackScreens {
    Settings: undefined;
    Help: undefined;
    Name: undefined;
    DeleteAccount: undefined;
  }
}

export const account = {
  tabs: { More: { component: MoreScreen, link: 'more', icon: 'more-horizontal' } },
  stack: {
    Settings: { component: SettingsScreen, link: 'settings' },
    Help: { component: HelpScreen, link: 'help' },
    Name: { component: NameScreen, link: 'name' },
    DeleteAccount: { component: DeleteAccountScreen, link: 'delete-account' },
  },
} satisfies Screens;
