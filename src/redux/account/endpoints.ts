import { defineRead } from '../reads/define';

export const { useRead: useHelp } = defineRead('GET /help');
