import { z } from 'zod';
import { cell, creation, tableQuery } from './admin';
import { booking, restaurant } from './dining';
import { MAX_UPLOAD_BYTES } from './photos.rules';
import { byId, ok, pageOf, type RouteTable } from './shared';

const curatedRestaurant = restaurant.extend({
  ref: z.string(),
  bookingEmail: z.string().nullable(),
  givenRating: z.number().nullable().describe('It is shown until there is a review'),
  isWithdrawn: z.boolean(),
});

const restaurantForm = z
  .object({
    name: cell,
    cuisine: cell,
    address: cell,
    lat: cell,
    lng: cell,
    phone: cell,
    bookingEmail: cell,
    hours: cell,
    discountPct: cell,
    rating: cell,
    menuImageUrls: cell,
    status: z.enum(['active', 'withdrawn']),
  })
  .partial();

const curatedBooking = booking.extend({
  diner: z.string().describe('Their name'),
  task: z.enum(['ask', 'cancel']).nullable().describe('What a curator must tell the restaurant'),
});

export const diningAdminRoutes = {
  'GET /admin/restaurants': {
    access: 'curator',
    summary: 'All restaurants',
    query: tableQuery('name'),
    reply: pageOf(curatedRestaurant),
  },
  'POST /admin/restaurants': {
    access: 'curator',
    summary: 'Add a restaurant',
    body: restaurantForm.required({
      name: true,
      cuisine: true,
      address: true,
      lat: true,
      lng: true,
    }),
    ...creation,
  },
  'PATCH /admin/restaurants/:id': {
    access: 'curator',
    summary: 'Edit, withdraw or restore a restaurant',
    params: byId,
    body: restaurantForm,
    reply: ok,
  },
  'POST /admin/menus': {
    access: 'curator',
    summary: "Store a JPEG, PNG or WebP picture, for a restaurant's `menuImageUrls`",
    upload: { types: ['image/jpeg', 'image/png', 'image/webp'], maxBytes: MAX_UPLOAD_BYTES },
    status: 201,
    reply: z.object({ url: z.string() }),
  },
  'GET /admin/bookings': {
    access: 'curator',
    summary: 'Bookings that are still ahead: those that wait for a curator, or all',
    query: tableQuery('slotAt').extend({ show: z.enum(['waiting', 'all']).default('waiting') }),
    reply: pageOf(curatedBooking),
  },
  'POST /admin/bookings/:id/answer': {
    access: 'curator',
    summary: "Give the restaurant's answer. `was` is the status that the curator saw",
    params: byId,
    body: z.object({
      status: z.enum(['confirmed', 'declined']),
      was: z.enum(['requested', 'confirmed']).default('requested'),
    }),
    reply: ok,
  },
  'POST /admin/bookings/:id/told': {
    access: 'curator',
    summary: 'Say that the restaurant knows of a cancellation',
    params: byId,
    reply: ok,
  },
} satisfies RouteTable;
