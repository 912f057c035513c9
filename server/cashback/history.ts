/** A person's own clicks, and what came of each. */
import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { Claim, Visit } from '../../contract/cashback';
import type { Page, PageQuery } from '../../contract/shared';
import { iso, readTable } from '../admin/table';
import type { Database } from '../db/types';
import { CLAIM_COLUMNS } from './claims';
import { clicks } from './tables';

const claimFields = Object.entries(CLAIM_COLUMNS).map(
  ([name, value]) => sql`${sql.raw(`'${name}'`)}, ${value}`,
);

const COLUMNS = {
  id: clicks.ref,
  clickRef: sql<string>`clicks.ref`,
  createdAt: iso(sql`clicks.created_at`),
  cashbackRatePct: sql<number>`clicks.rate_basis_points::float8 / 100`,
  merchant: sql<
    Visit['merchant']
  >`(select json_build_object('id', id, 'name', name, 'logoUrl', logo_url) from merchants where id = clicks.merchant_id)`,
  tracked: sql<boolean>`(select true from ledger_entries where click_ref = clicks.ref limit 1) is not null`,
  claim: sql<Claim | null>`(select json_build_object(${sql.join(claimFields, sql`, `)}) from claims where click_ref = clicks.ref order by seq desc limit 1)`,
};

export const listClicks = (
  database: Database,
  walletId: string,
  query: PageQuery,
  which?: SQL,
): Promise<Page<Visit>> =>
  readTable(
    database,
    {
      table: clicks,
      id: clicks.ref,
      searchIn: sql`''`,
      columns: COLUMNS,
      sorts: { newest: { by: clicks.createdAt, order: 'desc' } },
      scope: and(eq(clicks.walletId, walletId), which),
    },
    { ...query, sort: 'newest' },
  );
