import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  doublePrecision,
  index,
  integer,
  pgTable,
  smallint,
  text,
  unique,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { BOOKING_STATUSES } from '../../contract/dining.rules';
import { bytes, createdAt, id, instant } from '../db/columns';
import { written } from '../people/written';
import { pointOf } from '../places/columns';
import { isWithdrawer, withdrawnBy } from '../records/withdrawal';
import { searchColumns, searchIndex } from '../search/columns';

export const hasNewDiscount = sql`withdrawn_by is null and discount_basis_points > announced_basis_points`;

export const restaurants = pgTable(
  'restaurants',
  {
    id: id(),
    refKey: text('ref_key').notNull().unique(),
    name: text('name').notNull(),
    cuisine: text('cuisine').notNull(),
    cuisineKeys: text('cuisine_keys').array().notNull(),
    address: text('address').notNull(),
    lat: doublePrecision('lat').notNull(),
    lng: doublePrecision('lng').notNull(),
    phone: text('phone'),
    bookingEmail: text('booking_email'),
    hours: text('hours'),
    discountBasisPoints: integer('discount_basis_points'),
    /** The best discount that people have been told of. */
    announcedBasisPoints: integer('announced_basis_points').notNull().default(0),
    givenRating: doublePrecision('given_rating'),
    menuImageUrls: text('menu_image_urls').array().notNull(),
    withdrawnBy: withdrawnBy(),
    ...searchColumns(),
  },
  t => [
    index('restaurants_nearest').using('gist', pointOf(t)),
    index('restaurants_by_name').on(sql`lower(${t.name})`, t.id),
    index('restaurants_by_cuisine').using('gin', t.cuisineKeys),
    index('restaurants_by_discount').on(t.discountBasisPoints),
    index('restaurants_news').on(t.id).where(hasNewDiscount),
    searchIndex('restaurants_search', t),
    isWithdrawer('restaurants_withdrawer', t.withdrawnBy),
  ],
);

const restaurantId = () =>
  uuid('restaurant_id')
    .notNull()
    .references(() => restaurants.id);

/** A trigger keeps these equal to the reviews. They lie apart, so that an import and a review lock no row in common. */
export const ratings = pgTable('ratings', {
  restaurantId: restaurantId().primaryKey(),
  stars: integer('stars').notNull(),
  reviews: integer('reviews').notNull(),
});

/** Uploaded pages. */
export const menus = pgTable('menus', {
  /** A digest of the picture. */
  id: uuid('id').primaryKey(),
  jpeg: bytes('jpeg').notNull(),
  createdAt: createdAt(),
});

export const reviews = pgTable(
  'reviews',
  {
    ...written(),
    restaurantId: restaurantId(),
    stars: smallint('stars').notNull(),
    text: text('text').notNull(),
    searchText: text('search_text').notNull(),
  },
  t => [
    unique('reviews_one_each').on(t.authorId, t.restaurantId),
    index('reviews_newest').on(t.restaurantId, t.companyId, t.createdAt, t.id),
    index('reviews_of_company').on(t.companyId, t.seq),
    check('reviews_stars', sql`${t.stars} between 1 and 5`),
  ],
);

export const holdsTable = sql`status in ('requested', 'confirmed')`;

export const bookings = pgTable(
  'bookings',
  {
    ...written(),
    restaurantId: restaurantId(),
    slotAt: instant('slot_at').notNull(),
    partySize: smallint('party_size').notNull(),
    phone: text('phone'),
    discountBasisPoints: integer('discount_basis_points'),
    status: text('status', { enum: BOOKING_STATUSES }).notNull().default('requested'),
    /** What a curator must tell the restaurant, since no mail can. */
    task: text('task', { enum: ['ask', 'cancel'] }),
    isReminded: boolean('is_reminded').notNull(),
  },
  t => [
    unique('bookings_key').on(t.authorId, t.idempotencyKey),
    uniqueIndex('bookings_one_table').on(t.authorId, t.restaurantId, t.slotAt).where(holdsTable),
    index('bookings_of_diner').on(t.authorId, t.slotAt, t.id),
    index('bookings_by_slot').on(t.slotAt, t.id),
    index('bookings_waiting')
      .on(t.slotAt, t.id)
      .where(sql`${t.task} is not null`),
    index('bookings_unanswered')
      .on(t.slotAt)
      .where(sql`${t.status} = 'requested'`),
    check('bookings_party', sql`${t.partySize} between 1 and 20`),
    check(
      'bookings_status',
      sql`${t.status} in ('requested', 'confirmed', 'declined', 'cancelled')`,
    ),
  ],
);
