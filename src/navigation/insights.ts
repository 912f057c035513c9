import { InsightsScreen } from '../screens/insights/InsightsScreen';
import type { Screens } from './declare';

declare module '../utils/routes' {
  interface StackScreens {
    Insights: undefined;
  }
}

export const insights = {
  stack: { Insights: { component: InsightsScreen, link: 'insights' } },
} satisfies Screens;
