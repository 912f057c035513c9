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
  sql`${offers.companyIds} @> array[${companyId}::uuid]`;

export const isOpenTo = (companyId: string | Placeholder): SQL =>
  sql`(${isPublic} or ${isPrivateTo(companyId)})`;

export const hasStarted = (today: Day | Placeholder): SQL =>
  sql`(${offers.startsOn} is null or ${offers.startsOn} <= ${today})`;

export const isLive = (today: Day | Placeholder): SQL =>
  sql`${hasStarted(today)} and ${offers.expiresOn} >= ${today}`;
