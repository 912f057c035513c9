import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useDispatch } from 'react-redux';
import type { Thread } from '../../../contract/chat';
import { isInForeground } from '../../services/foreground';
import { useMessages } from '../ads/endpoints';
import { useAppSelector, useIsOnline } from '../hooks';
import { threadSeen, unsentDropped, watched } from './slice';

/** Keeps the screen's reads up to date as things happen. */
export function useLive(): void {
  const dispatch = useDispatch();
  useEffect(() => {
    dispatch(watched(1));
    return () => void dispatch(watched(-1));
  }, [dispatch]);
}

/** A thread's messages, each once and the newest first, with those that are on their way. Seeing them marks them read. */
export function useConversation({ id, unread, ad }: Thread) {
  const dispatch = useDispatch();
  const query = useMessages({ params: { id } });
  const { arrived, outbox } = useAppSelector(state => state.chat);

  const held = query.data ?? [];
  const newer = arrived.flatMap(({ message, at }) =>
    message.threadId === id &&
    at >= (query.readAt ?? 0) &&
    !held.some(each => each.id === message.id)
      ? message
      : [],
  );
  const messages = [...newer, ...held].sort((a, b) => b.number - a.number);
  const isSent = ({ key }: { key: string }) => messages.some(message => message.key === key);

  // Its reply was lost, and it arrived all the same.
  const sentKey = outbox.find(isSent)?.key;
  useEffect(() => {
    if (sentKey) dispatch(unsentDropped(sentKey));
  }, [dispatch, sentKey]);

  const upTo = messages[0]?.number ?? 0;
  const news =
    query.data && [upTo, unread > 0, ad?.status, ...messages.map(each => each.offerStatus)].join();
  const [isFocused, isOnline] = [useIsFocused(), useIsOnline()];
  const staleAt = useAppSelector(state => state.sync.staleAt);
  const seen = useRef<string>(undefined);
  useEffect(() => {
    if (!news || news === seen.current || !isFocused || !isOnline || !isInForeground()) return;
    seen.current = news;
    dispatch(threadSeen({ id, upTo }));
  }, [dispatch, id, upTo, news, isFocused, isOnline, staleAt]);

  return {
    query,
    messages,
    unsent: outbox.filter(each => each.threadId === id && !isSent(each)).reverse(),
  };
}
