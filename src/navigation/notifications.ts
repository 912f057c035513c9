import { InboxScreen } from '../screens/notifications/InboxScreen';
import type { Screens } from './declare';

declare module '../utils/routes' {
  interface StackScreens {
    Notifications: undefined;
  }
}

export const notifications = {
  stack: { Notifications: { component: InboxScreen, link: 'notifications' } },
} satisfies Screens;
