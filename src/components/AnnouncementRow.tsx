import { useNavigation } from '@react-navigation/native';
import type { Announcement } from '../../contract/work';
import { spoken } from '../utils/format';
import { Icon } from './Icon';
import { Row } from './Row';
import { Text } from './Text';
import { useAgo } from './useAgo';
import { useWords } from './useWords';

type Summary = Pick<Announcement, 'id' | 'kind' | 'title' | 'createdAt'> & Partial<Announcement>;

export function AnnouncementRow({ announcement }: { announcement: Summary }) {
  const navigation = useNavigation();
  const { t } = useWords();
  const { id, kind, title, body, pinned, createdAt } = announcement;
  const line = `${t(`work.${kind}`)} · ${useAgo(createdAt)}`;
  const isMine = typeof announcement.myPoints === 'number';
  return (
    <Row
      label={spoken(title, line, pinned && t('work.pinned'), isMine && t('work.forYou'))}
      leading={
        <Icon
          name={kind === 'reward' ? 'award' : 'volume-2'}
          color={kind === 'reward' ? 'good' : 'ink'}
        />
      }
      onPress={() => navigation.navigate('Announcement', { id })}
    >
      <Text variant="detail" color="muted">
        {pinned ? `${t('work.pinned')} · ${line}` : line}
      </Text>
      <Text variant="strong">{title}</Text>
      {body && <Text variant="detail">{excerpt(body)}</Text>}
      {isMine && (
        <Text variant="label" color="good">
          {t('work.forYou')}
        </Text>
      )}
    </Row>
  );
}

function excerpt(body: string): string {
  const line = body.replace(/\s+/g, ' ');
  const start = Array.from(line).slice(0, 100).join('');
  return start === line ? line : `${start.replace(/ \S{0,20}$/, '')}…`;
}
