/** The cache's entries, as the code that bounds, mends and saves them sees them. */
import type { List, Listed } from './pages';

export interface Entry {
  endpointName?: string;
  originalArgs?: { params?: { id?: string }; query?: { q?: string } };
  data?: unknown;
  startedTimeStamp?: number;
  fulfilledTimeStamp?: number;
}

export type Entries = Record<string, Entry>;

export const isSearch = (entry: Entry) => Boolean(entry.originalArgs?.query?.q);

export const listIn = ({ data }: Entry) =>
  (data as Partial<List<Listed>> | undefined)?.passes === undefined
    ? undefined
    : (data as List<Listed>);

const usedAt = (entry: Entry) => entry.startedTimeStamp ?? entry.fulfilledTimeStamp ?? 0;

export const latestFirst = (entries: Entries) =>
  Object.entries(entries).sort(([, a], [, b]) => usedAt(b) - usedAt(a));
