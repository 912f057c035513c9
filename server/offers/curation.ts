/** Offers and merchants as a curator sees them. */
import { sql, type SQL } from 'drizzle-orm';
import { daysFromToday } from '../../contract/calendar';
import type { CuratedOffer } from '../../contract/offers.admin';
import { VERIFIED_FOR_DAYS } from '../../contract/offers.rules';
import { iso } from '../admin/table';
import { merchants, NO_END, NOT_VERIFIED, offers, OWN_END } from './tables';

type State = CuratedOffer['state'];

const verified = sql`coalesce(verified_on, ${NOT_VERIFIED})`;

/** Exactly one holds of any offer, but for `stale`, which is a kind of live or scheduled. */
export function offerStates(): Record<State | 'stale', SQL> {
  const today = daysFromToday(0);
  const isUp = sql`withdrawn_by is null and not merchant_retired`;
  const hasEnded = sql`(expires_on < ${today} or expires_at <= ${new Date()})`;
  const isOpen = sql`${isUp} and verified_on is not null and expires_on >= ${today} and ${hasEnded} is not true`;
  return {
    withdrawn: sql`(withdrawn_by is not null or merchant_retired)`,
    expired: sql`${isUp} and ${hasEnded}`,
    waiting: sql`${isUp} and verified_on is null and ${hasEnded} is not true`,
    scheduled: sql`${isOpen} and starts_on > ${today}`,
    live: sql`${isOpen} and (starts_on is null or starts_on <= ${today})`,
    // An open-ended offer ends just when it goes stale, and a new check brings it back.
    stale: sql`${isUp} and ${verified} > ${NOT_VERIFIED} and ${verified} < ${daysFromToday(-VERIFIED_FOR_DAYS)}
      and ${OWN_END} >= ${today} and (expires_at <= ${new Date()}) is not true`,
  };
}

export const revision = sql<string>`md5(row(merchant_id, title, discount_text, terms, code, offers.url, starts_on,
  case when not is_open_ended then expires_on end, expires_at, company_ids)::text)`;

export function offerTable() {
  const { id, kind, title, discountText, terms, code, url, imageUrl } = offers;
  const { startsOn, isOpenEnded, verifiedOn, featured, lat, lng } = offers;
  const { withdrawn, expired, waiting, scheduled } = offerStates();
  return {
    table: offers,
    id: offers.seq,
    sorts: {
      added: { by: offers.seq, order: 'desc' },
      title: { by: sql`lower(${title})` },
      verifiedOn: { by: verified },
      expiresAt: { by: sql`coalesce(${offers.expiresOn}, ${NO_END})` },
    },
    columns: {
      ...{ id, kind, title, discountText, terms, code, url, imageUrl },
      ...{ startsOn, isOpenEnded, verifiedOn, featured, lat, lng, revision },
      ref: offers.refKey,
      merchant: sql<
        CuratedOffer['merchant']
      >`(select json_build_object('name', name, 'logoUrl', logo_url) from merchants where id = offers.merchant_id)`,
      expiresAt: iso(
        sql`coalesce(expires_at, (expires_on + time '23:59:59.999') at time zone 'Asia/Kolkata')`,
      ) as SQL<string | null>,
      companies: sql<
        string[]
      >`array(select min(domain) from company_domains where company_id = any(offers.company_ids) group by company_id order by 1)`,
      state: sql<State>`case when ${withdrawn} then 'withdrawn' when ${expired} then 'expired'
        when ${waiting} then 'waiting' when ${scheduled} then 'scheduled' else 'live' end`,
    },
  } as const;
}

const {
  id,
  name,
  category,
  logoUrl,
  url,
  trackingUrlTemplate,
  returnWindowDays,
  cashbackTerms,
  priceFeedUrl,
  retired,
} = merchants;

export const MERCHANT_TABLE = {
  table: merchants,
  id,
  sorts: { name: { by: merchants.nameKey }, category: { by: merchants.categoryKey } },
  columns: {
    ...{
      id,
      name,
      category,
      logoUrl,
      url,
      trackingUrlTemplate,
      returnWindowDays,
      cashbackTerms,
      priceFeedUrl,
      retired,
    },
    cashbackRatePct: sql<number | null>`rate_basis_points::float8 / 100`,
  },
};
