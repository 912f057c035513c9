import type { Visit } from '../../../contract/cashback';
import type { LedgerEntry } from '../../../contract/rewards';
import { defineList, defineRead } from '../reads/define';
import { useListed } from '../reads/useListed';

export const { useRead: usePoints } = defineRead('GET /points');
export const { useRead: useSavings } = defineRead('GET /savings');
export const { useList: useLedger } = defineList('GET /points/ledger');
export const { useList: useVisits } = defineList('GET /cashback-clicks');
const { useRead: useEntryRecord } = defineRead('GET /points/ledger/:entryId');
const { useRead: useVisitRecord } = defineRead('GET /cashback-clicks/:id');

export function useEntry(entryId: string) {
  const record = useEntryRecord({ params: { entryId } });
  return {
    query: useListed<LedgerEntry>('GET /points/ledger', entryId, record),
    corrections: record.data?.corrections ?? [],
  };
}

export const useVisit = (id: string) =>
  useListed<Visit>('GET /cashback-clicks', id, useVisitRecord({ params: { id } }));
