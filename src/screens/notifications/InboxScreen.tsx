import { useDispatch } from 'react-redux';
import { Button } from '../../components/Button';
import { PagedList } from '../../components/List';
import { FailureNotice } from '../../components/Notice';
import { PushOffer } from '../../components/PushOffer';
import { Screen, Title } from '../../components/Screen';
import { Freshness } from '../../components/states';
import { useWords } from '../../components/useWords';
import { useNotifications, useUnread } from '../../redux/notifications/endpoints';
import { notificationTapped } from '../../redux/notifications/slice';
import { useWrite } from '../../redux/writes/useWrite';
import { NotificationRow } from './NotificationRow';

export function InboxScreen() {
  const { t } = useWords();
  const dispatch = useDispatch();
  const inbox = useNotifications({});
  const unread = useUnread();
  const { send, isBusy, failure } = useWrite('POST /notifications/read');
  const [newest] = inbox.data ?? [];
  const hasUnread = Boolean(unread.data?.unread) || inbox.data?.some(({ readAt }) => !readAt);

  return (
    <Screen>
      <PagedList
        query={inbox}
        also={[unread]}
        header={
          <>
            <Title>{t('inbox.title')}</Title>
            <Freshness queries={[inbox]} />
            <PushOffer />
          </>
        }
        renderItem={item => (
          <NotificationRow notification={item} onPress={() => dispatch(notificationTapped(item))} />
        )}
        empty={{ icon: 'bell', title: t('inbox.empty'), hint: t('inbox.emptyHint') }}
        actions={
          newest &&
          hasUnread && (
            <>
              <FailureNotice failure={failure} />
              <Button
                look="secondary"
                label={t('inbox.readAll')}
                isBusy={isBusy}
                // What has arrived since the list was read has not been seen.
                onPress={() => void send({ body: { upTo: newest.id } })}
              />
            </>
          )
        }
      />
    </Screen>
  );
}
