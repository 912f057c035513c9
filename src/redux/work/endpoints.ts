import type { Announcement } from '../../../contract/work';
import { defineList, defineRead } from '../reads/define';
import { useListed } from '../reads/useListed';

export const { useList: useAnnouncements } = defineList('GET /announcements');
export const { useRead: useLatestAnnouncement } = defineRead('GET /announcements/latest');
const { useRead: useRecord } = defineRead('GET /announcements/:id');

export const useAnnouncementRecord = (id: string) =>
  useListed<Announcement>('GET /announcements', id, useRecord({ params: { id } }));
