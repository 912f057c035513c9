import { z } from 'zod';
import { cell, creation, day, tableQuery } from './admin';
import { merchant } from './offers';
import { OFFER_STATES } from './offers.rules';
import { byId, id, instant, ok, pageOf, type RouteTable } from './shared';

const curatedOffer = z.object({
  id,
  ref: z.string(),
  merchant: merchant.pick({ name: true, logoUrl: true }),
  kind: z.enum(['corporate', 'coupon']),
  title: z.string(),
  discountText: z.string(),
  terms: z.string().nullable(),
  code: z.string().nullable(),
  url: z.string(),
  imageUrl: z.string().nullable(),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  startsOn: day.nullable(),
  expiresAt: instant.nullable(),
  isOpenEnded: z.boolean(),
  verifiedOn: day.nullable(),
  companies: z.array(z.string()).describe('A domain of each. Empty for all companies'),
  featured: z.boolean(),
  state: z.enum(OFFER_STATES),
  revision: z.string().describe('Changes with whatever a curator vouches for'),
});
export type CuratedOffer = z.infer<typeof curatedOffer>;

const offerForm = z
  .object({
    merchant: cell,
    kind: cell,
    title: cell,
    discountText: cell,
    terms: cell,
    code: cell,
    url: cell,
    imageUrl: cell,
    lat: cell,
    lng: cell,
    startsOn: cell,
    expiresOn: cell,
    companies: cell,
    featured: z.boolean(),
    status: z.enum(['active', 'withdrawn']),
  })
  .partial();

const curatedMerchant = merchant.extend({
  url: z.string().nullable(),
  trackingUrlTemplate: z.string().nullable(),
  returnWindowDays: z.int().nullable(),
  cashbackTerms: z.string().nullable(),
  priceFeedUrl: z.string().nullable(),
  retired: z.boolean(),
});

const merchantForm = z
  .object({
    name: cell,
    category: cell,
    url: cell,
    logoUrl: cell,
    cashbackRatePct: cell,
    trackingUrlTemplate: cell,
    returnWindowDays: cell,
    cashbackTerms: cell,
    priceFeedUrl: cell,
    retired: z.boolean(),
  })
  .partial();

export const curationRoutes = {
  'GET /admin/offers': {
    access: 'curator',
    summary: 'All offers, or those in one state. `stale` ones were last verified over 90 days ago',
    query: tableQuery('added', 'title', 'verifiedOn', 'expiresAt').extend({
      state: z.enum([...OFFER_STATES, 'stale']).optional(),
    }),
    reply: pageOf(curatedOffer),
  },
  'POST /admin/offers': {
    access: 'curator',
    summary: 'Make an offer, which waits to be verified',
    body: offerForm.required({
      merchant: true,
      kind: true,
      title: true,
      discountText: true,
      url: true,
      companies: true,
    }),
    ...creation,
  },
  'PATCH /admin/offers/:id': {
    access: 'curator',
    summary: 'Edit, feature, withdraw or restore an offer',
    params: byId,
    body: offerForm,
    reply: ok,
  },
  'POST /admin/offers/:id/verify': {
    access: 'curator',
    summary: 'Say that an offer worked today, as it was at this revision',
    params: byId,
    body: z.object({ revision: z.string() }),
    reply: ok,
  },
  'GET /admin/merchants': {
    access: 'curator',
    summary: 'All merchants',
    query: tableQuery('name', 'category'),
    reply: pageOf(curatedMerchant),
  },
  'POST /admin/merchants': {
    access: 'curator',
    summary: 'Add a merchant',
    body: merchantForm.required({ name: true, category: true }),
    ...creation,
  },
  'PATCH /admin/merchants/:id': {
    access: 'curator',
    summary: 'Change, rename or retire a merchant',
    params: byId,
    body: merchantForm,
    reply: ok,
  },
} satisfies RouteTable;
