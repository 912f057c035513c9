/** What becomes of a request: the restaurant's answer, the reminder, or no answer in time. */
import { and, eq, getTableColumns, gt, lte, not, sql, type SQL } from 'drizzle-orm';
import { HOUR_MS } from '../../contract/calendar';
import { statusAt } from '../../contract/dining.rules';
import type { Context } from '../context';
import { BATCH_SIZE, isAnyOf } from '../db/helpers';
import type { Database, Db } from '../db/types';
import { defineJob, type Worker } from '../jobs/queue';
import { dropUnread } from '../notifications/inbox';
import { notify } from '../notifications/notify';
import { users } from '../people/tables';
import { bookings, holdsTable, restaurants } from './tables';

const REMINDER_MS = 2 * HOUR_MS;

/** What is booked or answered this late needs no reminder. */
export const isSoon = (slotAt: Date) => slotAt.getTime() - Date.now() <= REMINDER_MS;

export const selectBookings = (db: Db, which: SQL | undefined) =>
  db
    .select({
      ...getTableColumns(bookings),
      diner: users.name,
      restaurant: restaurants.name,
      bookingEmail: restaurants.bookingEmail,
    })
    .from(bookings)
    .innerJoin(restaurants, eq(restaurants.id, bookings.restaurantId))
    .innerJoin(users, eq(users.id, bookings.authorId))
    .where(which);

export type FullBooking = Awaited<ReturnType<typeof selectBookings>>[number];

/** Every change of a booking takes this lock, so of two at once the second sees the first. */
export async function lockBooking(tx: Db, id: string) {
  const [booking] = await selectBookings(tx, eq(bookings.id, id)).for('no key update', {
    of: bookings,
  });
  if (!booking) return undefined;
  const [slotMs, now] = [booking.slotAt.getTime(), Date.now()];
  return { ...booking, status: statusAt(booking.status, slotMs, now), isOver: slotMs <= now };
}

export const noticeOf = ({
  id,
  authorId,
  restaurant,
  slotAt,
  partySize,
  discountBasisPoints,
}: FullBooking) => ({
  userId: authorId,
  targetRoute: `bookings/${id}`,
  facts: {
    restaurant,
    partySize,
    slotAt: slotAt.toISOString(),
    percent: (discountBasisPoints ?? 0) / 100,
  },
});

export interface Answer {
  status: 'confirmed' | 'declined';
  /** The status that whoever answers was looking at. The answer holds only if that still stands. */
  was: 'requested' | 'confirmed';
}

/** Resolves to the booking as it then is, and whether this changed it. */
export async function answerBooking(tx: Db, id: string, { status, was }: Answer) {
  const booking = await lockBooking(tx, id);
  if (!booking) return undefined;
  if (booking.isOver || booking.status !== was || status === was)
    return { ...booking, isChanged: false };
  await tx
    .update(bookings)
    .set({ status, task: null, isReminded: isSoon(booking.slotAt) })
    .where(eq(bookings.id, id));
  const notice = noticeOf(booking);
  await dropUnread(tx, [notice]);
  await notify(tx, status === 'confirmed' ? 'bookingConfirmed' : 'bookingDeclined', [notice], {
    byMail: true,
  });
  return { ...booking, status, isChanged: true };
}

/** Changes the bookings that are due, and tells of them in the same transaction. */
async function sweep(
  database: Database,
  isDue: SQL | undefined,
  change: Partial<typeof bookings.$inferInsert>,
  tell: (tx: Db, due: FullBooking[]) => Promise<void>,
): Promise<void> {
  for (let count = BATCH_SIZE; count === BATCH_SIZE;) {
    count = await database.transaction(async tx => {
      const due = await selectBookings(tx, isDue)
        .limit(BATCH_SIZE)
        .for('no key update', { of: bookings, skipLocked: true });
      if (due.length === 0) return 0;
      await tx
        .update(bookings)
        .set(change)
        .where(
          isAnyOf(
            bookings.id,
            due.map(({ id }) => id),
          ),
        );
      await tell(tx, due);
      return due.length;
    });
  }
}

export async function keepBookingTime(database: Database): Promise<void> {
  const now = new Date();
  await sweep(
    database,
    and(sql`${bookings.status} = 'requested'`, lte(bookings.slotAt, now)),
    { status: 'declined', task: null },
    async (tx, due) => {
      await dropUnread(tx, due.map(noticeOf));
      await notify(tx, 'bookingUnanswered', due.map(noticeOf), { byMail: true });
    },
  );
  const isAhead = and(
    gt(bookings.slotAt, now),
    lte(bookings.slotAt, new Date(now.getTime() + REMINDER_MS)),
  );
  await sweep(
    database,
    and(isAhead, sql`bookings.${holdsTable}`, not(bookings.isReminded)),
    { isReminded: true },
    async (tx, due) => {
      const those = (status: string) => due.filter(each => each.status === status).map(noticeOf);
      await notify(tx, 'bookingSoon', those('confirmed'));
      await notify(tx, 'bookingStillWaiting', those('requested'));
    },
  );
}

const bookingClock = defineJob('booking-clock', { cron: '* * * * *', deleteAfterSeconds: 3600 });

export const runBookingClock = ({ database }: Context): Worker =>
  bookingClock.worker(() => keepBookingTime(database));
