import { useNow } from '../hooks';
import { defineList, defineRead } from '../reads/define';

export const { useList: useNotifications } = defineList('GET /notifications');
const { useRead: useUnreadCount } = defineRead('GET /notifications/unread');

/** It is asked for each minute too, since a browser and a phone that refused push get no other word. */
export const useUnread = () => useUnreadCount({}, { follows: { startedAt: useNow() } });
