import { ComposeScreen } from '../screens/feed/ComposeScreen';
import { FeedScreen } from '../screens/feed/FeedScreen';
import { PostScreen } from '../screens/feed/PostScreen';
import type { Screens } from './declare';

declare module '../utils/routes' {
  interface TabScreens {
    Feed: undefined;
  }
  interface StackScreens {
    Post: { id: string; comment?: string };
    Compose: undefined;
  }
}

export const feed = {
  tabs: { Feed: { component: FeedScreen, link: 'feed', icon: 'users' } },
  stack: {
    Post: { component: PostScreen, link: 'posts/:id' },
    Compose: { component: ComposeScreen, link: 'new-post' },
  },
} satisfies Screens;
