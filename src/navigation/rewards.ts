import { RewardsScreen } from '../screens/rewards/RewardsScreen';
import type { Screens } from './declare';

declare module '../utils/routes' {
  interface TabScreens {
    Rewards: undefined;
  }
}

export const rewards = {
  tabs: { Rewards: { component: RewardsScreen, link: 'rewards', icon: 'gift' } },
} satisfies Screens;
