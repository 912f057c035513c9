import { defineRead } from '../reads/define';

export const { useRead: useInsights } = defineRead('GET /insights');
