import type { Ad } from '../../../contract/ads';
import type { Thread } from '../../../contract/chat';
import { useNow } from '../hooks';
import { defineList, defineRead } from '../reads/define';
import { useListed } from '../reads/useListed';

export const { useList: useAds } = defineList('GET /ads');
const { useRead: useAdRecord } = defineRead('GET /ads/:id');

export const useAd = (id: string) => useListed<Ad>('GET /ads', id, useAdRecord({ params: { id } }));

export const { useList: useThreads } = defineList('GET /threads', { isUnsaved: true });
export const { useList: useMessages } = defineList('GET /threads/:id/messages', {
  isUnsaved: true,
});
const { useRead: useThreadRecord } = defineRead('GET /threads/:id', { isUnsaved: true });
const { useRead: useUnreadCount } = defineRead('GET /threads/unread');

export const useThread = (id: string) =>
  useListed<Thread>('GET /threads', id, useThreadRecord({ params: { id } }));

export const useUnreadThreads = () => useUnreadCount({}, { follows: { startedAt: useNow() } });
