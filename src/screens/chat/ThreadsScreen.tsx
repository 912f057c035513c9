import { useNavigation } from '@react-navigation/native';
import type { Thread } from '../../../contract/chat';
import { PagedList } from '../../components/List';
import { Row } from '../../components/Row';
import { Screen, Title } from '../../components/Screen';
import { Freshness } from '../../components/states';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { useAgo } from '../../components/useAgo';
import { useWords } from '../../components/useWords';
import { useThreads } from '../../redux/ads/endpoints';
import { useLive } from '../../redux/chat/hooks';
import { spoken } from '../../utils/format';
import { AdThumbnail, useThreadWords } from './ThreadAd';

function ThreadRow({ thread }: { thread: Thread }) {
  const navigation = useNavigation();
  const { t, rupees, number } = useWords();
  const { id, lastMessage: last, unread, role } = thread;
  const { name, subject } = useThreadWords(thread);
  const when = useAgo(thread.activeAt);
  const latest = last
    ? (last.body ?? t('chat.offerOf', { amount: rupees(last.offerAmount ?? 0) }))
    : t(`began.${role}`, { name });
  return (
    <Row
      label={spoken(name, subject, latest, when, unread > 0 && t('chat.unread', { count: unread }))}
      leading={<AdThumbnail ad={thread.ad} />}
      trailing={unread > 0 && <Tag tone="bad" icon="message-circle" text={number(unread)} />}
      onPress={() => navigation.navigate('Thread', { id })}
    >
      <Text variant="strong">{name}</Text>
      <Text variant="detail" color="muted" numberOfLines={2}>
        {subject}
      </Text>
      <Text variant={unread > 0 ? 'label' : 'detail'} numberOfLines={2}>
        {latest}
      </Text>
      <Text variant="tag" color="muted">
        {when}
      </Text>
    </Row>
  );
}

export function ThreadsScreen() {
  const { t } = useWords();
  const threads = useThreads({});
  useLive();
  return (
    <Screen>
      <PagedList
        query={threads}
        header={
          <>
            <Title>{t('chat.title')}</Title>
            <Freshness queries={[threads]} />
          </>
        }
        renderItem={thread => <ThreadRow thread={thread} />}
        empty={{ icon: 'message-circle', title: t('chat.empty'), hint: t('chat.emptyHint') }}
      />
    </Screen>
  );
}
