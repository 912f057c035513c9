import { and, eq, gt, isNotNull, sql } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { diningAdminRoutes } from '../../contract/dining.admin';
import { referenceOf } from '../../contract/dining.rules';
import { readForm, renamed, saveForm } from '../admin/form';
import { readTable } from '../admin/table';
import { logDeeds } from '../audit/log';
import type { App, Context } from '../context';
import { ApiError, notFound } from '../errors';
import { addRoutes } from '../http/routes';
import { answerBooking } from './answers';
import { BOOKING_COLUMNS } from './bookings';
import { storeMenu } from './menus';
import { RESTAURANT_TABLE } from './restaurants';
import { restaurantColumns } from './restaurantsFile';
import { saveRestaurants, type RestaurantInput } from './saveRestaurants';
import { bookings, restaurants } from './tables';

const diner = sql<string>`(select name from users where id = bookings.author_id)`;
const venueText = sql`(select search_text from restaurants where id = bookings.restaurant_id)`;

export function serveDiningAdmin(app: App, context: Context): void {
  const { database } = context;
  const {
    id,
    refKey: ref,
    name,
    cuisine,
    address,
    lat,
    lng,
    bookingEmail,
    givenRating,
  } = restaurants;
  const isWithdrawn = sql<boolean>`withdrawn_by is not null`;

  addRoutes(app, diningAdminRoutes, {
    'GET /admin/restaurants': ({ query }) =>
      readTable(
        database,
        {
          ...RESTAURANT_TABLE,
          columns: { ...RESTAURANT_TABLE.columns, ref, bookingEmail, givenRating, isWithdrawn },
        },
        query,
      ),

    'POST /admin/restaurants': request =>
      saveForm(context, request, async change => {
        const subjectId = randomUUID();
        const form = readForm(context, restaurantColumns, request.body) as RestaurantInput;
        await saveRestaurants(change, [
          { ...form, line: 0, id: subjectId, ref: `console-${subjectId}` },
        ]);
        return { action: 'restaurant.add', subject: form.name, subjectId };
      }),

    'PATCH /admin/restaurants/:id': request =>
      saveForm(context, request, async change => {
        const { params, body } = request;
        const [stored] = await change.db
          .select({ ref, name, cuisine, address, lat, lng })
          .from(restaurants)
          .where(eq(id, params.id));
        if (!stored) throw notFound('restaurant');
        const input = { ...stored, ...readForm(context, restaurantColumns, body), line: 0 };
        await saveRestaurants(change, [input]);
        const verb = body.status
          ? ({ active: 'restore', withdrawn: 'withdraw' } as const)[body.status]
          : 'edit';
        return {
          action: `restaurant.${verb}`,
          subject: renamed(stored.name, input.name),
          subjectId: params.id,
        };
      }),

    'POST /admin/menus': async ({ body }) => ({ url: await storeMenu(database.db, body) }),

    'GET /admin/bookings': ({ query }) =>
      readTable(
        database,
        {
          table: bookings,
          id: bookings.id,
          columns: { ...BOOKING_COLUMNS, diner, task: bookings.task },
          sorts: { slotAt: { by: bookings.slotAt } },
          scope: and(
            gt(bookings.slotAt, new Date()),
            query.show === 'waiting' ? isNotNull(bookings.task) : undefined,
          ),
          searchIn: sql`concat_ws(' ', left(bookings.id::text, 6), lower(${diner}), ${venueText})`,
        },
        query,
      ),

    'POST /admin/bookings/:id/answer': ({ actor, params, body }) =>
      database.transaction(async tx => {
        const booking = await answerBooking(tx, params.id, body);
        if (!booking) throw notFound('booking');
        if (booking.status !== body.status)
          throw new ApiError(
            'booking_closed',
            `This booking is now ${booking.isOver ? 'over' : booking.status}.`,
          );
        const action = body.status === 'confirmed' ? 'booking.confirm' : 'booking.decline';
        if (booking.isChanged)
          await logDeeds(tx, actor, [
            { action, subject: referenceOf(params.id), subjectId: params.id },
          ]);
        return { ok: true };
      }),

    'POST /admin/bookings/:id/told': ({ actor, params }) =>
      database.transaction(async tx => {
        const isIt = eq(bookings.id, params.id);
        const told = await tx
          .update(bookings)
          .set({ task: null })
          .where(and(isIt, eq(bookings.task, 'cancel')))
          .returning({ subjectId: bookings.id });
        if (told.length === 0 && (await tx.$count(bookings, isIt)) === 0) throw notFound('booking');
        await logDeeds(
          tx,
          actor,
          told.map(deed => ({ ...deed, action: 'booking.told', subject: referenceOf(params.id) })),
        );
        return { ok: true };
      }),
  });
}
