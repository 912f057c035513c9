import { z } from 'zod';
import { id, type RouteTable } from './shared';

const clickRequest = z.object({
  merchantId: id,
  offerId: id.nullish(),
  quoteId: id.nullish().describe("Leads to that product's page"),
  expectedRatePct: z.number().optional().describe('The rate that the user was shown'),
});
export type ClickRequest = z.infer<typeof clickRequest>;

const click = z.object({ clickRef: z.string(), url: z.string() });
export type Click = z.infer<typeof click>;

export const cashbackRoutes = {
  'POST /cashback-clicks': {
    access: 'participant',
    summary: 'Record a visit to a merchant, and get its tracking link',
    key: 'optional',
    body: clickRequest,
    status: 201,
    reply: click,
  },
} satisfies RouteTable;
