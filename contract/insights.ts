import { z } from 'zod';
import { colleague } from './feed';
import type { RouteTable } from './shared';

const activity = z.object({ posts: z.int(), comments: z.int(), likes: z.int() });

const insights = activity.extend({
  teamSize: z.int(),
  participants: z.int().describe('Those who posted, commented or liked'),
  awards: z.int().describe('How many they got, and never how much'),
  weeks: z.array(activity.extend({ from: z.iso.date(), to: z.iso.date() })),
  unrecognised: z.array(colleague).describe('Up to 100 who were neither credited nor rewarded'),
});
export type Insights = z.infer<typeof insights>;

export const insightRoutes = {
  'GET /insights': {
    access: 'employee',
    summary: "For a manager: their direct reports' last 30 days in the feed",
    reply: insights,
  },
} satisfies RouteTable;
