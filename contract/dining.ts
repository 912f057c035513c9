import { z } from 'zod';
import {
  BOOKING_STATUSES,
  isPhone,
  MAX_PARTY_SIZE,
  MAX_PHONE_LENGTH,
  MAX_REVIEW_LENGTH,
  MAX_STARS,
} from './dining.rules';
import { distanceM, position } from './places';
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

const venue = named.extend({
  address: z.string(),
  lat: z.number(),
  lng: z.number(),
  phone: z.string().nullable(),
});
export type Venue = z.infer<typeof venue>;

export const restaurant = venue.extend({
  cuisine: z.string(),
  hours: z
    .string()
    .nullable()
    .describe("In OpenStreetMap's notation and Indian time. Null for any time"),
  discountPct: z.number().nullable(),
  rating: z.number().nullable(),
  reviewCount: z.int().describe('Of all companies'),
  menuImageUrls: z.array(z.string()).describe('Links, or paths on this server'),
});
export type Restaurant = z.infer<typeof restaurant>;

const listedRestaurant = restaurant.extend({ distanceM: distanceM.nullable() });
export type ListedRestaurant = z.infer<typeof listedRestaurant>;

const whereabouts = z.object({ lat: filter(position.shape.lat), lng: filter(position.shape.lng) });

const restaurantsQuery = pageQuery.extend(whereabouts.shape).extend({
  q: typedText(MAX_SEARCH_LENGTH).optional(),
  cuisine: typedText(2000).optional().describe('One, or several with commas between them'),
  minDiscount: filter(z.coerce.number<number>().min(0).max(100)),
});
export type RestaurantsQuery = z.infer<typeof restaurantsQuery>;

const stars = z.int().min(1).max(MAX_STARS);

const review = z.object({ id, author: named, stars, text: z.string(), createdAt: instant });
export type Review = z.infer<typeof review>;

const newReview = z.object({
  stars,
  text: z.string().trim().max(0).or(writtenText(MAX_REVIEW_LENGTH)).default(''),
});
export type NewReview = z.infer<typeof newReview>;

export const booking = z.object({
  id,
  status: z.enum(BOOKING_STATUSES),
  slotAt: instant,
  partySize: z.int(),
  phone: z.string().nullable(),
  discountPct: z.number().nullable().describe("The restaurant's when it was booked"),
  restaurant: venue,
});
export type Booking = z.infer<typeof booking>;

const newBooking = z.object({
  restaurantId: id,
  slotAt: z.iso.datetime({ offset: true }),
  partySize: z.int().min(1).max(MAX_PARTY_SIZE),
  phone: z
    .string()
    .trim()
    .max(MAX_PHONE_LENGTH)
    .refine(typed => typed === '' || isPhone(typed), 'Not a phone number')
    .nullish()
    .describe('For the restaurant'),
  expectedDiscountPct: z.number().optional().describe('It is refused if the discount is now less'),
});
export type NewBooking = z.infer<typeof newBooking>;

const bookingsQuery = pageQuery.extend({
  when: filter(z.enum(['upcoming', 'past'])).describe('Upcoming ones are listed soonest first'),
});
export type BookingsQuery = z.infer<typeof bookingsQuery>;

export const diningRoutes = {
  'GET /restaurants': {
    access: 'employee',
    summary: 'Restaurants, nearest first, or by name without a position',
    query: restaurantsQuery,
    reply: pageOf(listedRestaurant),
  },
  'GET /restaurants/:id': {
    access: 'employee',
    summary: 'One restaurant',
    params: byId,
    query: whereabouts,
    reply: restaurant.extend({ distanceM: distanceM.optional() }),
  },
  'GET /cuisines': {
    access: 'employee',
    summary: 'The commonest cuisines, as many as `limit`',
    query: pageQuery,
    reply: pageOf(z.object({ name: z.string() })),
  },
  'GET /menus/:id': {
    access: 'open',
    summary: "A menu's page, as a JPEG",
    params: byId,
    reply: z.unknown().meta({ type: 'string', format: 'binary' }),
  },

  'GET /restaurants/:id/reviews': {
    access: 'employee',
    summary: "Colleagues' reviews, newest first",
    params: byId,
    query: pageQuery,
    reply: pageOf(review),
  },
  'GET /restaurants/:id/review': {
    access: 'employee',
    summary: "One's own review",
    params: byId,
    reply: z.object({ review: review.nullable() }),
  },
  'PUT /restaurants/:id/review': {
    access: 'participant',
    summary: "Write or replace one's review",
    params: byId,
    body: newReview,
    reply: review,
  },
  'DELETE /reviews/:id': {
    access: 'participant',
    summary: "Delete one's own review",
    params: byId,
    reply: ok,
  },

  'POST /bookings': {
    access: 'participant',
    summary: 'Ask for a table',
    body: newBooking,
    key: 'optional',
    status: 201,
    reply: booking,
  },
  'GET /bookings': {
    access: 'employee',
    summary: "One's bookings, the latest slot first",
    query: bookingsQuery,
    reply: pageOf(booking),
  },
  'GET /bookings/:id': { access: 'employee', summary: 'One booking', params: byId, reply: booking },
  'POST /bookings/:id/cancel': {
    access: 'participant',
    summary: 'Cancel, until the time of the slot. Safe to repeat',
    params: byId,
    reply: booking,
  },
} satisfies RouteTable;
