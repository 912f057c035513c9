import { BlockedScreen } from '../screens/moderation/BlockedScreen';
import type { Screens } from './declare';

declare module '../utils/routes' {
  interface StackScreens {
    Blocked: undefined;
  }
}

export const moderation = {
  stack: { Blocked: { component: BlockedScreen, link: 'blocked' } },
} satisfies Screens;
