import { defineList, defineRead } from '../reads/define';

export const { useRead: usePoints } = defineRead('GET /points');
export const { useList: useLedger } = defineList('GET /points/ledger');
