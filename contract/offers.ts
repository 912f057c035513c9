import { z } from 'zod';
import { distanceM, position } from './places';
import { MAX_CATEGORY_LENGTH, MAX_SEARCH_LENGTH } from './rules';
import { byId, id, instant, pageOf, pageQuery, typedText, type RouteTable } from './shared';

export const merchant = z.object({
  id,
  name: z.string(),
  category: z.string(),
  logoUrl: z.string().nullable().describe('A link, or a path on this server'),
  cashbackRatePct: z.number().nullable(),
});
export type Merchant = z.infer<typeof merchant>;

const merchantWithTerms = merchant.extend({
  returnWindowDays: z.int().nullable(),
  cashbackTerms: z.string().nullable(),
});

const rankedMerchant = merchant.extend({ liveOffers: z.int() });
export type RankedMerchant = z.infer<typeof rankedMerchant>;

const category = z.object({ name: z.string(), liveOffers: z.int() });
export type Category = z.infer<typeof category>;

export const offerSummary = z.object({
  id,
  kind: z.enum(['corporate', 'coupon']),
  title: z.string(),
  discountText: z.string(),
  expiresAt: instant,
  verifiedAt: instant,
  featured: z.boolean(),
  exclusive: z.boolean().describe('No other company has it'),
  imageUrl: z.string().nullable(),
  earnsCashback: z.boolean(),
  merchant,
});
export type OfferSummary = z.infer<typeof offerSummary>;

const nearbyOffer = offerSummary.extend({ distanceM });
export type NearbyOffer = z.infer<typeof nearbyOffer>;

const offer = offerSummary.extend({
  terms: z.string().nullable(),
  code: z.string().nullable().describe('Null once the offer has expired'),
  url: z.string(),
  expired: z.boolean(),
});
export type Offer = z.infer<typeof offer>;

const searchQuery = pageQuery.extend({
  q: typedText(MAX_SEARCH_LENGTH).optional(),
  category: typedText(MAX_CATEGORY_LENGTH).optional(),
});

const merchantsQuery = searchQuery.extend({ cashback: z.enum(['true', 'false']).optional() });
export type MerchantsQuery = z.infer<typeof merchantsQuery>;

const offersQuery = searchQuery.extend({
  merchantId: id.or(z.literal('')).optional(),
  featured: z.enum(['true', 'false']).optional(),
});
export type OffersQuery = z.infer<typeof offersQuery>;

export const offerRoutes = {
  'GET /offers': {
    access: 'employee',
    summary: "The company's live offers, newest first",
    query: offersQuery,
    reply: pageOf(offerSummary),
  },
  'GET /offers/nearby': {
    access: 'employee',
    summary:
      'Live offers within 10 km, nearest first. Its area is kept for nearby alerts, unless they are off',
    query: pageQuery.extend(position.shape),
    reply: pageOf(nearbyOffer),
  },
  'GET /offers/:id': {
    access: 'employee',
    summary: 'One offer, live or expired',
    params: byId,
    reply: offer,
  },
  'GET /merchants': {
    access: 'employee',
    summary: 'Merchants, most live offers first',
    query: merchantsQuery,
    reply: pageOf(rankedMerchant),
  },
  'GET /merchants/:id': {
    access: 'employee',
    summary: 'One merchant',
    params: byId,
    reply: merchantWithTerms,
  },
  'GET /categories': {
    access: 'employee',
    summary: 'Categories that have live offers, most first',
    query: pageQuery,
    reply: pageOf(category),
  },
} satisfies RouteTable;
