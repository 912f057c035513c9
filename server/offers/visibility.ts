import { sql, type SQL } from 'drizzle-orm';
import type { Day } from '../../contract/calendar';
import { offers } from './tables';

/** Everything that the catalog shown to a user depends on. */
export interface Viewpoint {
  companyId: string;
  today: Day;
  catalogVersion: number;
  /** The latest instant, up to now, at which an offer ended in the course of a day. It stands in for now. */
  lastExpiry: string;
}

export const isPublic = sql`${offers.companyIds} = '{}'`;

export const isPrivateTo = (companyId: string | SQL): SQL =>
  sql`(${offers.companyIds} <> '{}' and ${offers.companyIds} @> array[${companyId}::uuid])`;

export const isOpenTo = (companyId: string | SQL): SQL =>
  sql`(${isPublic} or ${isPrivateTo(companyId)})`;

type Moment = Record<'today' | 'lastExpiry', string | SQL>;

export const hasEnded = ({ today, lastExpiry }: Moment) =>
  sql<boolean>`(${offers.expiresOn} < ${today} or (${offers.expiresAt} <= ${lastExpiry}) is true)`;

const isPublished = sql`${offers.verifiedOn} is not null and not ${offers.merchantRetired}`;

export const isLive = ({ today, lastExpiry }: Moment): SQL =>
  sql`${isPublished} and ${offers.withdrawnBy} is null
    and (${offers.startsOn} is null or ${offers.startsOn} <= ${today})
    and ${offers.expiresOn} >= ${today} and (${offers.expiresAt} is null or ${offers.expiresAt} > ${lastExpiry})`;

/** A link to an expired offer says so. One to an offer that is yet to start, or is suspended, finds nothing. */
export const canBeOpened = (moment: Moment): SQL =>
  sql`(${isLive(moment)} or (${isPublished} and ${hasEnded(moment)}))`;

/** It changes whenever the set of live offers can have. */
export const editionOf = ({ today, catalogVersion, lastExpiry }: Viewpoint) =>
  `${today}.${catalogVersion}.${Date.parse(lastExpiry)}`;
