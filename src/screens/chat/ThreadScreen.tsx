import { useNavigation } from '@react-navigation/native';
import { nanoid } from '@reduxjs/toolkit';
import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useStore } from 'react-redux';
import { MAX_MESSAGE_LENGTH } from '../../../contract/ads.rules';
import type { Message, Thread } from '../../../contract/chat';
import { BottomUpList } from '../../components/BottomUpList';
import { IconButton } from '../../components/Button';
import { AboveKeyboard, Dock, DockField } from '../../components/Dock';
import type { ListHandle } from '../../components/List';
import { Notice, ReadOnlyNotice } from '../../components/Notice';
import { Footnote } from '../../components/Page';
import { PillButton } from '../../components/PillButton';
import { Screen } from '../../components/Screen';
import { Freshness, MissingScreen } from '../../components/states';
import { useWords } from '../../components/useWords';
import { useThread } from '../../redux/ads/endpoints';
import { useConversation, useLive } from '../../redux/chat/hooks';
import { sendRequested, typedIn, type Outgoing } from '../../redux/chat/slice';
import { useAppSelector, useIsReadOnly } from '../../redux/hooks';
import type { Query } from '../../redux/reads/define';
import type { State } from '../../redux/state';
import type { ScreenProps } from '../../utils/routes';
import { MessageBubble, UnsentBubble } from './Bubbles';
import { ThreadAd, useThreadWords } from './ThreadAd';

function MessageBox({ threadId, onSend }: { threadId: string; onSend: () => void }) {
  const { t } = useWords();
  const [dispatch, store] = [useDispatch(), useStore<State>()];
  const text = useAppSelector(state => state.chat.typed[threadId] ?? '');

  function submit() {
    // From the store, where a second tap finds it gone.
    const body = store.getState().chat.typed[threadId]?.trim();
    if (!body) return;
    dispatch(typedIn({ threadId, text: '' }));
    dispatch(sendRequested({ key: nanoid(32), threadId, body }));
    onSend();
  }
  return (
    <DockField
      label={t('chat.label')}
      placeholder={t('chat.label')}
      error={undefined}
      value={text}
      onChangeText={typed => dispatch(typedIn({ threadId, text: typed }))}
      maxLength={MAX_MESSAGE_LENGTH}
      autoCorrect
    >
      <IconButton
        label={t('chat.send')}
        icon="send"
        disabled={text.trim() === ''}
        onPress={submit}
      />
    </DockField>
  );
}

/** What has become of the ad and the other person, or else the way to an offer. */
function Standing({ thread }: { thread: Thread }) {
  const navigation = useNavigation();
  const { t } = useWords();
  const { ad, other, role, canWrite } = thread;
  const { name } = useThreadWords(thread);
  const isReadOnly = useIsReadOnly();
  if (!canWrite)
    return (
      <Notice
        tone="muted"
        icon="user-x"
        text={t(other ? (other.hasLeft ? 'chat.left' : 'chat.away') : 'chat.erased', { name })}
      />
    );
  if (ad?.status !== 'active') return <Footnote>{t(`bid.${ad?.status ?? 'deleted'}`)}</Footnote>;
  return (
    role === 'buyer' &&
    !isReadOnly && (
      <View style={styles.centred}>
        <PillButton
          icon="tag"
          text={t('ad.makeOffer')}
          onPress={() => navigation.navigate('MakeOffer', { id: ad.id })}
        />
      </View>
    )
  );
}

function Conversation({ thread, record }: { thread: Thread; record: Query }) {
  const { t } = useWords();
  const { name } = useThreadWords(thread);
  const { query, messages, unsent } = useConversation(thread);
  const list = useRef<ListHandle<Message | Outgoing>>(null);
  const isReadOnly = useIsReadOnly();
  return (
    <>
      <ThreadAd thread={thread} />
      <BottomUpList
        query={query}
        listRef={list}
        items={[...unsent, ...messages]}
        keyOf={item => ('id' in item ? (item.key ?? item.id) : item.key)}
        renderItem={item =>
          'id' in item ? (
            <MessageBubble message={item} thread={thread} />
          ) : (
            <UnsentBubble unsent={item} />
          )
        }
        start={<Footnote>{t(`began.${thread.role}`, { name })}</Footnote>}
        end={
          <>
            <Freshness queries={[record, query]} />
            <Standing thread={thread} />
          </>
        }
      />
      {thread.canWrite && (
        <Dock>
          {isReadOnly ? (
            <ReadOnlyNotice />
          ) : (
            <MessageBox
              threadId={thread.id}
              onSend={() => list.current?.scrollToOffset({ offset: 0, animated: false })}
            />
          )}
        </Dock>
      )}
    </>
  );
}

export function ThreadScreen({ route: { params } }: ScreenProps<'Thread'>) {
  const query = useThread(params.id);
  useLive();
  if (!query.data) return <MissingScreen query={query} />;
  return (
    <AboveKeyboard>
      <Screen>
        <Conversation key={params.id} thread={query.data} record={query} />
      </Screen>
    </AboveKeyboard>
  );
}

const styles = StyleSheet.create({ centred: { alignItems: 'center' } });
