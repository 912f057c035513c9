/** What a diner does. */
import { and, eq, gt, lte, sql, type SQL } from 'drizzle-orm';
import type { Booking, BookingsQuery, NewBooking } from '../../contract/dining';
import {
  isHeld,
  MAX_DAYS_AHEAD,
  MEAL_MS,
  MIN_NOTICE_MINUTES,
  slotFault,
  statusAt,
} from '../../contract/dining.rules';
import { weekOf } from '../../contract/hours.rules';
import { iso, readTable } from '../admin/table';
import type { Context } from '../context';
import type { Database, Db } from '../db/types';
import { ApiError, invalidField, notFound } from '../errors';
import { notifyInPlace } from '../notifications/notify';
import type { Identity } from '../people/users';
import { madeBefore } from '../people/written';
import { isSoon, lockBooking, noticeOf } from './answers';
import { mailRestaurant } from './restaurantMail';
import { findRestaurant, venueOfBooking } from './restaurants';
import { bookings, holdsTable } from './tables';

export const BOOKING_COLUMNS = {
  id: bookings.id,
  status: bookings.status,
  slotAt: iso(bookings.slotAt),
  partySize: bookings.partySize,
  phone: bookings.phone,
  discountPct: sql<number | null>`bookings.discount_basis_points::float8 / 100`,
  restaurant: venueOfBooking,
};

const SLOT_FAULTS = {
  tooSoon: `Choose a time at least ${MIN_NOTICE_MINUTES} minutes ahead`,
  tooFar: `Choose a time at most ${MAX_DAYS_AHEAD} days ahead`,
  closed: 'The restaurant is closed then',
};

const asOfNow = (booking: Booking): Booking => ({
  ...booking,
  status: statusAt(booking.status, Date.parse(booking.slotAt), Date.now()),
});

async function findWhere(db: Db, { userId }: Identity, which: SQL | undefined) {
  const [booking] = await db
    .select(BOOKING_COLUMNS)
    .from(bookings)
    .where(and(eq(bookings.authorId, userId), which));
  if (!booking) throw notFound('booking');
  return asOfNow(booking);
}

export const findBooking = (db: Db, diner: Identity, id: string) =>
  findWhere(db, diner, eq(bookings.id, id));

export async function listBookings(database: Database, { userId }: Identity, query: BookingsQuery) {
  const isUpcoming = query.when === 'upcoming';
  const page = await readTable(
    database,
    {
      table: bookings,
      id: bookings.id,
      searchIn: sql`''`,
      columns: BOOKING_COLUMNS,
      sorts: { slotAt: { by: bookings.slotAt, order: isUpcoming ? 'asc' : 'desc' } },
      scope: and(
        eq(bookings.authorId, userId),
        query.when && (isUpcoming ? gt : lte)(bookings.slotAt, new Date(Date.now() - MEAL_MS)),
      ),
    },
    { ...query, sort: 'slotAt' },
  );
  return { ...page, items: page.items.map(asOfNow) };
}

export const book = (
  { database, keys }: Context,
  diner: Identity,
  request: NewBooking,
  idempotencyKey?: string,
) =>
  database.transaction(async tx => {
    const { userId: authorId, companyId } = diner;
    const requestHash = keys.hashRequest(JSON.stringify(request));
    const earlier = await madeBefore(tx, bookings, authorId, idempotencyKey, requestHash);
    if (earlier) return findBooking(tx, diner, earlier);

    const { restaurantId, partySize, phone, expectedDiscountPct = 0 } = request;
    const slotAt = new Date(request.slotAt);
    const isSameTable = and(
      eq(bookings.restaurantId, restaurantId),
      eq(bookings.slotAt, slotAt),
      holdsTable,
    );
    // The same table, asked for again under another key, is the one booking.
    async function theOne() {
      const held = await findWhere(tx, diner, isSameTable);
      if (held.partySize === partySize) return held;
      throw new ApiError(
        'already_booked',
        'You have a booking there for that time. Cancel it first.',
      );
    }
    if (await tx.$count(bookings, and(eq(bookings.authorId, authorId), isSameTable)))
      return theOne();

    const { hours, bookingEmail, discountBasisPoints, discountPct } = await findRestaurant(
      tx,
      restaurantId,
    );
    const fault = slotFault(slotAt.getTime(), weekOf(hours), Date.now());
    if (fault) throw invalidField('slotAt', SLOT_FAULTS[fault]);
    if ((discountPct ?? 0) < expectedDiscountPct)
      throw new ApiError('discount_changed', "The restaurant's discount is now less.");

    const [made] = await tx
      .insert(bookings)
      .values({
        ...{ companyId, authorId, idempotencyKey, requestHash },
        ...{ restaurantId, slotAt, partySize, discountBasisPoints },
        phone: phone === '' ? null : phone,
        task: bookingEmail ? null : 'ask',
        isReminded: isSoon(slotAt),
        createdAt: new Date(),
      })
      .onConflictDoNothing()
      .returning({ id: bookings.id });
    if (made && bookingEmail) await mailRestaurant(tx, 'requested', eq(bookings.id, made.id));
    return theOne();
  });

export const cancelBooking = ({ database }: Context, diner: Identity, id: string) =>
  database.transaction(async tx => {
    const booking = await lockBooking(tx, id);
    if (booking?.authorId !== diner.userId) throw notFound('booking');
    if (booking.status === 'cancelled') return findBooking(tx, diner, id);
    if (booking.isOver || !isHeld(booking.status))
      throw new ApiError('booking_closed', 'This booking was declined, or its time has passed.');

    // A curator passes it on where no mail can, unless the restaurant was never asked.
    const task = booking.bookingEmail || booking.task === 'ask' ? null : 'cancel';
    await tx.update(bookings).set({ status: 'cancelled', task }).where(eq(bookings.id, id));
    if (booking.bookingEmail) await mailRestaurant(tx, 'cancelled', eq(bookings.id, id));
    await notifyInPlace(tx, 'bookingCancelled', [noticeOf(booking)]);
    return findBooking(tx, diner, id);
  });
