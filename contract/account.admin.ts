import { z } from 'zod';
import { cell, tableQuery } from './admin';
import { ORDER_STATUSES } from './giftcards.rules';
import { person } from './people';
import { ledgerEntry, points } from './rewards';
import { byId, id, instant, ok, pageOf, typedText, type RouteTable } from './shared';

const account = person.extend({
  company: z.object({ id, name: z.string() }),
  personalEmail: z.string().nullable(),
  erasesAt: instant.nullable(),
  points,
});

const history = { access: 'operator', params: byId, query: tableQuery('createdAt') } as const;

export const lookUpRoutes = {
  'GET /admin/accounts': {
    access: 'operator',
    summary: 'A person, by their work or personal email',
    query: z.object({ email: typedText(300) }),
    reply: account,
  },
  'GET /admin/accounts/:id/ledger': {
    ...history,
    summary: "A person's points",
    reply: pageOf(
      ledgerEntry
        .pick({
          id: true,
          type: true,
          status: true,
          points: true,
          orderAmount: true,
          reason: true,
          createdAt: true,
        })
        .extend({ brand: z.string().nullable(), orderId: z.string().nullable() }),
    ),
  },
  'GET /admin/accounts/:id/clicks': {
    ...history,
    summary: "A person's clicks",
    reply: pageOf(
      z.object({
        id: z.string().describe('The click reference'),
        merchant: z.string(),
        cashbackRatePct: z.number(),
        createdAt: instant,
      }),
    ),
  },
  'GET /admin/accounts/:id/orders': {
    ...history,
    summary: "A person's gift cards, without their codes",
    reply: pageOf(
      z.object({
        id,
        brand: z.string(),
        denomination: z.int(),
        status: z.enum(ORDER_STATUSES),
        expiresOn: z.iso.date().nullable(),
        createdAt: instant,
      }),
    ),
  },
  'GET /admin/accounts/:id/sessions': {
    ...history,
    summary: "A person's open sessions",
    reply: pageOf(
      z.object({ id, place: z.enum(['app', 'console']), createdAt: instant, expiresAt: instant }),
    ),
  },
  'DELETE /admin/accounts/:id/sessions': {
    access: 'operator',
    summary: "End all of a person's sessions",
    params: byId,
    reply: ok,
  },
  'PUT /admin/accounts/:id/personal-email': {
    access: 'operator',
    summary:
      "Give a leaver's account a personal email to sign in with, or with an empty one, take it away",
    params: byId,
    body: z.object({ email: cell }),
    reply: ok,
  },
} satisfies RouteTable;
