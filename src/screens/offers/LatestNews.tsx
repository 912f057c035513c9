import type { Reply } from '../../../contract/routes';
import { AnnouncementRow } from '../../components/AnnouncementRow';
import { Group } from '../../components/Group';
import type { Query } from '../../redux/reads/define';

export function LatestNews({ query }: { query: Query<Reply<'GET /announcements/latest'>> }) {
  const latest = query.data?.latest;
  return (
    latest && (
      <Group>
        <AnnouncementRow announcement={latest} />
      </Group>
    )
  );
}
