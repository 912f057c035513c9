/** What a restaurant is told by mail. It is plain text, and in English. */
import { and, eq, gt, sql, type SQL } from 'drizzle-orm';
import { referenceOf } from '../../contract/dining.rules';
import { formatFor } from '../../contract/format';
import type { Context } from '../context';
import type { Db } from '../db/types';
import { signedId } from '../http/pages';
import { defineJob, insertJobs, type Worker } from '../jobs/queue';
import { isNoSuchMailbox, type Wording } from '../mail/mail';
import { selectBookings, type FullBooking } from './answers';
import { bookings, holdsTable, restaurants } from './tables';

export const REQUEST_PATH = '/table-requests';

/** It holds enough to tell of a cancellation after the diner has been erased. */
interface Letter {
  event: 'requested' | 'cancelled';
  id: string;
  restaurantId: string;
  slotAt: string;
  partySize: number;
}

const restaurantMail = defineJob<Letter>('restaurant-mail', { atOnce: 2 });

export async function mailRestaurant(
  tx: Db,
  event: Letter['event'],
  which: SQL | undefined,
): Promise<void> {
  await tx.execute(
    insertJobs(
      restaurantMail,
      sql`select jsonb_build_object('event', ${event}::text, 'id', id, 'restaurantId', restaurant_id,
        'slotAt', slot_at, 'partySize', party_size) from ${bookings} where ${which}`,
    ),
  );
}

/** For people who are about to be erased, and whose bookings will go with them. */
export const releaseTables = (tx: Db, people: SQL) =>
  mailRestaurant(
    tx,
    'cancelled',
    and(sql`${bookings.authorId} in (${people})`, holdsTable, gt(bookings.slotAt, new Date())),
  );

const { slot, percent } = formatFor('en');

type Facts = Pick<FullBooking, 'id' | 'slotAt' | 'partySize'> & Partial<FullBooking>;

export function linesOf({
  id,
  slotAt,
  partySize,
  diner,
  phone,
  discountBasisPoints,
}: Facts): string[] {
  const lines = {
    When: slot(slotAt.toISOString()),
    Guests: partySize,
    Name: diner,
    Phone: phone,
    Discount: discountBasisPoints && `${percent(discountBasisPoints / 100)} off the bill`,
    Reference: referenceOf(id),
  };
  return Object.entries(lines).flatMap(([label, value]) => (value ? `${label}: ${value}` : []));
}

function wordingOf(
  event: Letter['event'],
  restaurant: string,
  booking: Facts,
  link: string,
): Wording {
  const table = `table for ${booking.partySize} at ${restaurant}, ${slot(booking.slotAt.toISOString())}`;
  const facts = linesOf(booking).join('\n');
  return event === 'requested'
    ? {
        subject: `Please confirm: ${table}`,
        text: `A guest asks for a table at ${restaurant} through Employee Perks.\n\n${facts}\n\nConfirm or decline here:\n${link}\n\nIf there is no answer by that time, the guest is told that it was declined.\n`,
      }
    : {
        subject: `Cancelled: ${table}`,
        text: `This booking at ${restaurant} is cancelled, and the table is free.\n\n${facts}\n`,
      };
}

export function mailRestaurants({ database: { db }, keys, mailer, publicUrl }: Context): Worker {
  return restaurantMail.worker(async ({ event, ...letter }) => {
    const isIt = eq(bookings.id, letter.id);
    const [booking] = await selectBookings(db, isIt);
    const slotAt = new Date(letter.slotAt);
    // A mail that was held up must not ask what has since been settled.
    if (
      slotAt.getTime() <= Date.now() ||
      (event === 'requested' && booking?.status !== 'requested')
    )
      return;

    const [restaurant] = await db
      .select()
      .from(restaurants)
      .where(eq(restaurants.id, letter.restaurantId));
    const link = `${publicUrl()}${REQUEST_PATH}/${signedId(keys, REQUEST_PATH, letter.id)}`;
    async function leaveToCurator(task: FullBooking['task']) {
      await db
        .update(bookings)
        .set({ task })
        .where(and(isIt, eq(bookings.status, event)));
    }
    const task = event === 'requested' ? 'ask' : 'cancel';
    if (!restaurant?.bookingEmail) return leaveToCurator(task);
    try {
      await mailer.send({
        to: restaurant.bookingEmail,
        ...wordingOf(event, restaurant.name, booking ?? { ...letter, slotAt }, link),
      });
      if (booking?.task) await leaveToCurator(null);
    } catch (error) {
      // A table cannot wait for the relay to come back, though the mail is still tried again.
      await leaveToCurator(task);
      if (!isNoSuchMailbox(error)) throw error;
    }
  });
}
