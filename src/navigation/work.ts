import { AnnouncementScreen } from '../screens/work/AnnouncementScreen';
import { WorkScreen } from '../screens/work/WorkScreen';
import type { Screens } from './declare';

declare module '../utils/routes' {
  interface StackScreens {
    Work: undefined;
    Announcement: { id: string };
  }
}

export const work = {
  stack: {
    Work: { component: WorkScreen, link: 'work' },
    Announcement: { component: AnnouncementScreen, link: 'work/:id' },
  },
} satisfies Screens;
