/** Requests and responses. The app imports only the types. */
import { z } from 'zod';
import { ERROR_STATUS, type ErrorCode } from './errors';
import {
  CODE_PATTERN,
  isEmail,
  LEDGER_STATUSES,
  LOCALES,
  MAX_CATEGORY_LENGTH,
  MAX_EMAIL_LENGTH,
  MAX_SEARCH_LENGTH,
  normalizeEmail,
} from './rules';

const id = z.guid().toLowerCase();
const instant = z.iso.datetime();
const locale = z.enum(LOCALES);
const email = z
  .string()
  .overwrite(normalizeEmail)
  .max(MAX_EMAIL_LENGTH)
  .refine(isEmail, 'Not an email address');
const typedText = (maxLength: number) =>
  z
    .string()
    .max(maxLength)
    .refine(text => !text.includes('\0'), 'Holds a NUL character');

export const byId = z.object({ id });
export const pageQuery = z.object({ cursor: z.string().max(1000).optional() });
export const pageOf = <Item extends z.ZodType>(item: Item) =>
  z.object({ items: z.array(item), nextCursor: z.string().nullable() });
export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export const ok = z.object({ ok: z.literal(true) });

export const errorBody = z.object({
  error: z.enum(Object.keys(ERROR_STATUS) as ErrorCode[]),
  message: z.string(),
  fields: z.record(z.string(), z.string()).optional(),
  line: z.int().optional(),
  column: z.string().optional(),
});
export type ErrorBody = z.infer<typeof errorBody>;

export const user = z.object({
  id,
  email: z.string(),
  role: z.literal('employee'),
  locale,
  company: z.object({ id, name: z.string() }),
});
export type User = z.infer<typeof user>;

export const startRequest = z.object({ email, locale: locale.optional() });
export type StartRequest = z.infer<typeof startRequest>;

export const verifyRequest = startRequest.extend({
  code: z.string().trim().regex(CODE_PATTERN, 'Not a six-digit code'),
});
export type VerifyRequest = z.infer<typeof verifyRequest>;

export const refreshRequest = z.object({ refreshToken: z.string().max(1000) });
export const tokens = z.object({ accessToken: z.string(), refreshToken: z.string() });
export type Tokens = z.infer<typeof tokens>;

export const credentials = tokens.extend({ user });
export type Credentials = z.infer<typeof credentials>;

export const userPatch = z.object({ locale });
export const deletionReceipt = z.object({ erasesAt: instant });

export const merchant = z.object({
  id,
  name: z.string(),
  category: z.string(),
  logoUrl: z.string().nullable(),
  cashbackRatePct: z.number().nullable(),
});
export type Merchant = z.infer<typeof merchant>;

export const rankedMerchant = merchant.extend({ liveOffers: z.int() });
export type RankedMerchant = z.infer<typeof rankedMerchant>;

const searchQuery = pageQuery.extend({
  q: typedText(MAX_SEARCH_LENGTH).optional(),
  category: typedText(MAX_CATEGORY_LENGTH).optional(),
});

export const merchantsQuery = searchQuery.extend({
  cashback: z.enum(['true', 'false']).optional(),
});
export type MerchantsQuery = z.infer<typeof merchantsQuery>;

export const category = z.object({ name: z.string(), liveOffers: z.int() });
export type Category = z.infer<typeof category>;

export const offersQuery = searchQuery.extend({ merchantId: id.or(z.literal('')).optional() });
export type OffersQuery = z.infer<typeof offersQuery>;

export const offerSummary = z.object({
  id,
  kind: z.enum(['corporate', 'coupon']),
  title: z.string(),
  discountText: z.string(),
  expiresAt: instant,
  verifiedAt: instant,
  earnsCashback: z.boolean(),
  merchant,
});
export type OfferSummary = z.infer<typeof offerSummary>;

export const offer = offerSummary.extend({
  terms: z.string().nullable(),
  code: z.string().nullable(),
  url: z.string(),
  expired: z.boolean(),
});
export type Offer = z.infer<typeof offer>;

export const clickRequest = z.object({ merchantId: id, offerId: id.nullish() });
export type ClickRequest = z.infer<typeof clickRequest>;

export const click = z.object({ clickRef: z.string(), url: z.string() });
export type Click = z.infer<typeof click>;

export const points = z.object({ balance: z.int(), pending: z.int() });
export type Points = z.infer<typeof points>;

export const ledgerQuery = pageQuery.extend({
  status: z.enum([...LEDGER_STATUSES, '']).optional(),
});
export type LedgerQuery = z.infer<typeof ledgerQuery>;

export const ledgerEntry = z.object({
  id: z.string(),
  type: z.enum(['earn', 'redeem']),
  status: z.enum(LEDGER_STATUSES),
  points: z.int().describe('Negative for a redemption'),
  orderAmount: z.number().nullable().describe('In rupees'),
  cashbackRatePct: z.number().nullable().describe('The rate stored on the click'),
  createdAt: instant,
  merchant: merchant.pick({ id: true, name: true, logoUrl: true }).nullable(),
  brand: z.string().nullable().describe('The brand of the gift card, for a redemption'),
});
export type LedgerEntry = z.infer<typeof ledgerEntry>;

export const giftCardProduct = z.object({
  id,
  brand: z.string(),
  category: z.string(),
  denominations: z.array(z.object({ value: z.int(), points: z.int(), inStock: z.boolean() })),
});
export type GiftCardProduct = z.infer<typeof giftCardProduct>;

export const redeemHeaders = z.looseObject({
  'idempotency-key': z.string().regex(/^[ -~]{1,255}$/, 'Use 1 to 255 ASCII characters'),
});
export const redeemRequest = z.object({
  productId: id,
  denomination: z.int32().positive(),
  payMethod: z.literal('points'),
});
export type RedeemRequest = z.infer<typeof redeemRequest>;

export const giftCardOrder = z.object({
  id,
  status: z.literal('issued'),
  productId: id,
  brand: z.string(),
  denomination: z.int(),
  pointsUsed: z.int(),
  code: z.string(),
  pin: z.string().nullable(),
  expiresOn: z.iso.date(),
  createdAt: instant,
});
export type GiftCardOrder = z.infer<typeof giftCardOrder>;

export const importKind = z.enum(['companies', 'merchants', 'offers', 'giftcards', 'orders']);
export type ImportKind = z.infer<typeof importKind>;

export const dateOrder = z.enum(['dmy', 'mdy']);
export type DateOrder = z.infer<typeof dateOrder>;

// Strict, so that a misspelt dryRun cannot apply a file.
export const importQuery = z.strictObject({
  dryRun: z.enum(['true', 'false']).optional(),
  dates: dateOrder.optional(),
});

export const importOutcome = z.object({
  added: z.int(),
  updated: z.int(),
  unchanged: z.int(),
  skipped: z.array(z.object({ line: z.int(), reason: z.string() })),
});
export type ImportOutcome = z.infer<typeof importOutcome>;
