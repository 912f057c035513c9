import { CodeScreen } from '../screens/auth/CodeScreen';
import { EmailScreen } from '../screens/auth/EmailScreen';
import type { Screens } from './declare';

declare module '../utils/routes' {
  interface SignedOutScreens {
    Email: undefined;
    Code: undefined;
  }
}

export const auth = {
  signedOut: { Email: { component: EmailScreen }, Code: { component: CodeScreen } },
} satisfies Screens;
