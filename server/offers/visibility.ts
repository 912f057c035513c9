import { sql, type Placeholder, type SQL } from 'drizzle-orm';
import type { Day } from '../../contract/calendar';
import { offers } from './tables';

/** Everything that the catalog shown to a user depends on. */
export interface Viewpoint {
  companyId: string;
  today: Day;
  catalogVersion: number;
}

export const isPublic = sql`${offers.companyIds} = '{}'`;

export const isPrivateTo = (companyId: string | Placeholder): SQL =>
  sql`(${offers.companyIds} <> '{}' and ${offers.companyIds} @> array[${companyId}::uuid])`;

export const isOpenTo = (companyId: string | Placeholder): SQL =>
  sql`(${isPublic} or ${isPrivateTo(companyId)})`;

const hasStarted = (today: Day | Placeholder): SQL =>
  sql`(${offers.startsOn} is null or ${offers.startsOn} <= ${today})`;

export const isLive = (today: Day | Placeholder): SQL =>
  sql`${hasStarted(today)} and ${offers.expiresOn} >= ${today} and ${offers.withdrawnBy} is null`;

/** A link to an expired offer says so. One to an offer that is yet to start, or is suspended, finds nothing. */
export const canBeOpened = (today: Day): SQL =>
  sql`(${isLive(today)} or ${offers.expiresOn} < ${today})`;
