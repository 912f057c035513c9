import { z } from 'zod';
import {
  AD_CATEGORIES,
  AD_STATUSES,
  MAX_AD_PHOTOS,
  MAX_AD_TEXT_LENGTH,
  MAX_AD_TITLE_LENGTH,
  MAX_PRICE,
  MIN_PRICE,
} from './ads.rules';
import { toPaise } from './amounts';
import { photoUrl } from './photos';
import { MAX_SEARCH_LENGTH } from './rules';
import {
  byId,
  filter,
  id,
  instant,
  named,
  ok,
  pageOf,
  pageQuery,
  typedText,
  writtenText,
  type RouteTable,
} from './shared';

export const rupees = z
  .number()
  .max(MAX_PRICE)
  .refine(amount => toPaise(amount) / 100 === amount, 'Has more than two decimals');

const category = z.enum(AD_CATEGORIES);

export const ad = z.object({
  id,
  title: z.string(),
  description: z.string(),
  price: z.number(),
  category,
  photoIds: z.array(id),
  photoUrls: z.array(photoUrl),
  status: z.enum(AD_STATUSES),
  seller: named,
  createdAt: instant,
});
export type Ad = z.infer<typeof ad>;

const fields = z.object({
  title: writtenText(MAX_AD_TITLE_LENGTH).overwrite(title => title.replace(/[\n\t]+/g, ' ')),
  description: z.literal('').or(writtenText(MAX_AD_TEXT_LENGTH)),
  price: rupees.min(MIN_PRICE),
  category,
  photoIds: z
    .array(id)
    .min(1)
    .max(MAX_AD_PHOTOS)
    .refine(ids => new Set(ids).size === ids.length, 'Holds a photo twice'),
});
const newAd = fields.extend({ description: fields.shape.description.default('') });
export type NewAd = z.infer<typeof newAd>;

const adChange = fields.extend({ status: z.enum(['active', 'sold']) }).partial();
export type AdChange = z.infer<typeof adChange>;

const bound = z.coerce
  .number<number>()
  .min(0)
  .max(1000 * MAX_PRICE);

const adsQuery = pageQuery.extend({
  q: typedText(MAX_SEARCH_LENGTH).optional(),
  category: filter(
    z
      .string()
      .max(200)
      .transform(list => list.split(','))
      .pipe(z.array(category)),
  ).describe('One, or several with commas between them'),
  minPrice: filter(bound),
  maxPrice: filter(bound),
  mine: z.enum(['true', 'false']).optional().describe("One's own, the sold ones too"),
});
export type AdsQuery = z.infer<typeof adsQuery>;

export const adRoutes = {
  'GET /ads': {
    access: 'employee',
    summary: 'What colleagues are selling, newest first',
    query: adsQuery,
    reply: pageOf(ad),
  },
  'GET /ads/:id': { access: 'employee', summary: 'One ad', params: byId, reply: ad },
  'POST /ads': {
    access: 'participant',
    summary: 'Post an ad',
    body: newAd,
    key: 'optional',
    status: 201,
    reply: ad,
  },
  'PATCH /ads/:id': {
    access: 'participant',
    summary: "Edit one's own ad, mark it as sold or put it back on sale",
    params: byId,
    body: adChange,
    reply: ad,
  },
  'DELETE /ads/:id': {
    access: 'participant',
    summary: "Delete one's own ad. Its threads stay",
    params: byId,
    reply: ok,
  },
} satisfies RouteTable;
