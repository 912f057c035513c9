/** One person as an operator sees them. No card's code or PIN is selected. */
import { and, eq, gt, isNull, ne, or, sql, type SQL } from 'drizzle-orm';
import { lookUpRoutes } from '../../contract/account.admin';
import { emailDomain } from '../../contract/auth.rules';
import { readForm, saveForm } from '../admin/form';
import { iso, readTable } from '../admin/table';
import { logDeeds } from '../audit/log';
import { CONSOLE_SESSION_MS } from '../auth/consoleSessions';
import { SESSION_MS } from '../auth/sessions';
import { sessions } from '../auth/tables';
import { clicks } from '../cashback/tables';
import { companies, companyDomains } from '../companies/tables';
import type { App, Context } from '../context';
import { only } from '../db/helpers';
import type { Db } from '../db/types';
import { invalidField, notFound } from '../errors';
import { giftCardOrders as orders } from '../giftcards/tables';
import { addRoutes } from '../http/routes';
import { email as readEmail } from '../imports/cells/text';
import { optional, required } from '../imports/columns';
import { selectTotals } from '../ledger/entries';
import { ledgerEntries as entries, wallets } from '../ledger/tables';
import { PERSON } from '../people/routes';
import { users } from '../people/tables';
import { endSessionsOf, erasureDate } from '../people/users';

async function findAccount(db: Db, id: string) {
  const [user] = await db.select().from(users).where(eq(users.id, id));
  if (!user) throw notFound('person');
  return user;
}

const ofMerchant = <Value = string>(column: string, table: string) =>
  sql.raw(`(select ${column} from merchants where id = ${table}.merchant_id)`) as SQL<Value>;
const ofProduct = (column: string, table = 'ledger_entries') =>
  sql.raw(
    `(select ${column} from gift_card_products where id = ${table}.product_id)`,
  ) as SQL<string>;

const LEDGER = {
  table: entries,
  id: entries.id,
  sorts: { createdAt: { by: entries.id, order: 'desc' } },
  searchIn: sql`concat_ws(' ', ${ofMerchant('search_text', 'ledger_entries')}, ${ofProduct('search_text')}, replace(order_key, '-', ''), lower(reason))`,
  columns: {
    id: sql<string>`ledger_entries.id::text`,
    type: entries.type,
    status: entries.status,
    points: entries.points,
    orderAmount: sql<number | null>`amount_paise::float8 / 100`,
    reason: entries.reason,
    orderId: sql<string | null>`coalesce(order_id, order_key)`,
    brand: sql<
      string | null
    >`coalesce(${ofMerchant('name', 'ledger_entries')}, ${ofProduct('brand')})`,
    createdAt: iso(entries.createdAt),
  },
} as const;

const CLICKS = {
  table: clicks,
  id: clicks.ref,
  sorts: { createdAt: { by: clicks.createdAt, order: 'desc' } },
  searchIn: sql`concat_ws(' ', ${ofMerchant('search_text', 'clicks')}, ref)`,
  columns: {
    id: clicks.ref,
    merchant: ofMerchant('name', 'clicks'),
    cashbackRatePct: sql<number>`clicks.rate_basis_points::float8 / 100`,
    createdAt: iso(clicks.createdAt),
  },
} as const;

const ORDERS = {
  table: orders,
  id: orders.seq,
  sorts: { createdAt: { by: orders.seq, order: 'desc' } },
  searchIn: ofProduct('search_text', 'gift_card_orders'),
  columns: {
    id: orders.id,
    brand: ofProduct('brand', 'gift_card_orders'),
    denomination: orders.denomination,
    status: orders.status,
    expiresOn: sql<
      string | null
    >`(select expires_on::text from gift_cards where id = card_id and status = 'issued')`,
    createdAt: iso(orders.createdAt),
  },
} as const;

const place = sql<'app' | 'console'>`case when is_console then 'console' else 'app' end`;
const began = sql.raw(
  `(expires_at - case when is_console then ${CONSOLE_SESSION_MS} else ${SESSION_MS} end * interval '1 ms')`,
);

const SESSIONS = {
  table: sessions,
  id: sessions.id,
  sorts: { createdAt: { by: began, order: 'desc' } },
  searchIn: place,
  columns: { id: sessions.id, place, createdAt: iso(began), expiresAt: iso(sessions.expiresAt) },
} as const;

export function serveLookUp(app: App, context: Context): void {
  const { database } = context;
  const { db } = database;
  const walletOf = async (id: string) => (await findAccount(db, id)).walletId;

  addRoutes(app, lookUpRoutes, {
    async 'GET /admin/accounts'({ query }) {
      const { email = '' } = readForm(context, { email: required(readEmail) }, query);
      const [found] = await db
        .select({
          ...PERSON,
          personalEmail: users.personalEmail,
          company: { id: companies.id, name: companies.name },
          walletId: users.walletId,
          askedAt: users.deletionRequestedAt,
        })
        .from(users)
        .innerJoin(companies, eq(companies.id, users.companyId))
        .where(or(eq(users.email, email), eq(users.personalEmail, email)));
      if (!found) throw notFound('person');
      const points = only(await selectTotals(db).where(eq(wallets.id, found.walletId)));
      return {
        ...found,
        points,
        erasesAt: found.askedAt && erasureDate(found.askedAt).toISOString(),
      };
    },

    'GET /admin/accounts/:id/ledger': async ({ params, query }) =>
      readTable(
        database,
        { ...LEDGER, scope: eq(entries.walletId, await walletOf(params.id)) },
        query,
      ),
    'GET /admin/accounts/:id/clicks': async ({ params, query }) =>
      readTable(
        database,
        { ...CLICKS, scope: eq(clicks.walletId, await walletOf(params.id)) },
        query,
      ),
    'GET /admin/accounts/:id/orders': async ({ params, query }) =>
      readTable(
        database,
        { ...ORDERS, scope: eq(orders.walletId, await walletOf(params.id)) },
        query,
      ),
    'GET /admin/accounts/:id/sessions': async ({ params, query }) =>
      readTable(
        database,
        {
          ...SESSIONS,
          scope: and(
            eq(sessions.userId, (await findAccount(db, params.id)).id),
            gt(sessions.expiresAt, new Date()),
            isNull(sessions.endedAt),
          ),
        },
        query,
      ),

    'DELETE /admin/accounts/:id/sessions': ({ actor, params }) =>
      database.transaction(async tx => {
        const { id } = await findAccount(tx, params.id);
        await endSessionsOf(tx, [id]);
        await logDeeds(tx, actor, [{ action: 'person.endSessions', personId: id }]);
        return { ok: true };
      }),

    'PUT /admin/accounts/:id/personal-email': request =>
      saveForm(context, request, async change => {
        const {
          id,
          status,
          personalEmail: before,
        } = await findAccount(change.db, request.params.id);
        const { email = null } = readForm(context, { email: optional(readEmail) }, request.body);
        if (status !== 'left')
          throw invalidField('email', 'only someone who has left can have a personal email');
        if (
          email &&
          (await change.db.$count(companyDomains, eq(companyDomains.domain, emailDomain(email))))
        ) {
          throw invalidField('email', 'this is a work address');
        }
        if (
          email &&
          (await change.db.$count(
            users,
            and(ne(users.id, id), or(eq(users.email, email), eq(users.personalEmail, email))),
          ))
        ) {
          throw invalidField('email', 'this email already belongs to another account');
        }
        change.write(async tx => {
          await tx.update(users).set({ personalEmail: email }).where(eq(users.id, id));
          // Whoever holds the earlier address may be why it is being changed.
          if (before && before !== email) await endSessionsOf(tx, [id]);
        });
        return { action: 'person.personalEmail', subjectId: id, personId: id };
      }),
  });
}
