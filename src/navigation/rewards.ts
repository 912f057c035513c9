import { ClaimScreen } from '../screens/rewards/ClaimScreen';
import { EntryScreen } from '../screens/rewards/EntryScreen';
import { RewardsScreen } from '../screens/rewards/RewardsScreen';
import { VisitScreen } from '../screens/rewards/VisitScreen';
import { VisitsScreen } from '../screens/rewards/VisitsScreen';
import type { Screens } from './declare';

declare module '../utils/routes' {
  interface TabScreens {
    Rewards: undefined;
  }
  interface StackScreens {
    Entry: { entryId: string };
    Visits: undefined;
    Visit: { id: string };
    Claim: { id: string };
  }
}

export const rewards = {
  tabs: { Rewards: { component: RewardsScreen, link: 'rewards', icon: 'gift' } },
  stack: { Entry: { component: EntryScreen, link: 'entries/:entryId' } },
} satisfies Screens;

export const visits = {
  stack: {
    Visits: { component: VisitsScreen, link: 'clicks' },
    Visit: { component: VisitScreen, link: 'clicks/:id' },
    Claim: { component: ClaimScreen, link: 'clicks/:id/claim' },
  },
} satisfies Screens;
