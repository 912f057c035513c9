import { eq } from 'drizzle-orm';
import { diningRoutes } from '../../contract/dining';
import { useAllowance } from '../auth/counters';
import type { App, Context } from '../context';
import { notFound } from '../errors';
import { addRoutes } from '../http/routes';
import { createPageCache } from '../offers/pageCache';
import { book, cancelBooking, findBooking, listBookings } from './bookings';
import { serveRequestPage } from './requestPage';
import { commonestCuisines, findRestaurant, listRestaurants } from './restaurants';
import { deleteReview, findOwnReview, listReviews, saveReview } from './reviews';
import { menus } from './tables';

export function serveDining(app: App, context: Context): void {
  const { database } = context;
  const { db } = database;
  const { cached } = createPageCache();
  serveRequestPage(app, context);

  addRoutes(app, diningRoutes, {
    'GET /restaurants': ({ query }) => listRestaurants(database, query),
    'GET /restaurants/:id': ({ params, query }) => findRestaurant(db, params.id, query),
    'GET /cuisines': (request, reply) =>
      cached(request, reply, () => commonestCuisines(database.searches, request.query.limit)),

    async 'GET /menus/:id'({ params }, reply) {
      const [menu] = await database.searches.select().from(menus).where(eq(menus.id, params.id));
      if (!menu) throw notFound('menu');
      reply.type('image/jpeg').header('cache-control', 'public, max-age=31536000, immutable');
      return Buffer.from(menu.jpeg);
    },

    'GET /restaurants/:id/reviews': ({ caller, params, query }) =>
      listReviews(database, caller, params.id, query),
    'GET /restaurants/:id/review': async ({ caller, params }) => ({
      review: await findOwnReview(db, caller, params.id),
    }),

    async 'PUT /restaurants/:id/review'({ caller, params, body }) {
      await useAllowance(context, 'reviews', caller.userId);
      return saveReview(database, caller, params.id, body);
    },

    async 'DELETE /reviews/:id'({ caller, params }) {
      await deleteReview(db, caller, params.id);
      return { ok: true };
    },

    async 'POST /bookings'({ caller, headers, body }) {
      await useAllowance(context, 'bookings', caller.userId);
      return book(context, caller, body, headers['idempotency-key']);
    },

    'GET /bookings': ({ caller, query }) => listBookings(database, caller, query),
    'GET /bookings/:id': ({ caller, params }) => findBooking(db, caller, params.id),
    'POST /bookings/:id/cancel': ({ caller, params }) => cancelBooking(context, caller, params.id),
  });
}
