import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Post } from '../../../contract/feed';
import { Button } from '../../components/Button';
import { Group } from '../../components/Group';
import { PagedList, type ListHandle } from '../../components/List';
import { ReadOnlyNotice } from '../../components/Notice';
import { TextRow } from '../../components/Row';
import { Screen, Title } from '../../components/Screen';
import { Freshness } from '../../components/states';
import { space } from '../../components/theme';
import { useWords } from '../../components/useWords';
import { usePosts } from '../../redux/feed/endpoints';
import { usePostDraft } from '../../redux/feed/postDraft';
import { useAppSelector, useIsReadOnly } from '../../redux/hooks';
import { PostCard } from './PostCard';

const renderPost = (post: Post) => <PostCard post={post} />;

function ComposeRow() {
  const navigation = useNavigation();
  const { t } = useWords();
  const { text } = usePostDraft().draft;
  if (useIsReadOnly()) return <ReadOnlyNotice />;
  return (
    <Group>
      <TextRow
        icon="edit-3"
        color="tint"
        title={t(text ? 'compose.resume' : 'compose.title')}
        onPress={() => navigation.navigate('Compose')}
      />
    </Group>
  );
}

export function FeedScreen() {
  const { t } = useWords();
  const userId = useAppSelector(state => state.session.user?.id);
  const posts = usePosts({});
  const list = useRef<ListHandle<Post>>(null);
  const all = posts.data ?? [];

  // While the reader is down the feed, posts that are newer than any they had wait behind a button.
  const [had, setHad] = useState<Set<string>>();
  const waiting = all.slice(0, Math.max(0, had ? all.findIndex(({ id }) => had.has(id)) : 0));
  const toTop = () => list.current?.scrollToOffset({ offset: 0, animated: false });
  const hasJustPosted = waiting.some(({ author }) => author.id === userId);
  useEffect(() => {
    if (hasJustPosted) toTop();
  }, [hasJustPosted]);

  return (
    <Screen place="tab">
      <View style={styles.page}>
        <PagedList
          query={posts}
          listRef={list}
          apart
          keep={post => !waiting.includes(post)}
          onAwayFromTop={isAway =>
            setHad(before => (isAway ? (before ?? new Set(all.map(({ id }) => id))) : undefined))
          }
          header={
            <>
              <Title>{t('feed.title')}</Title>
              <Freshness queries={[posts]} />
              <ComposeRow />
            </>
          }
          renderItem={renderPost}
          empty={{ icon: 'users', title: t('feed.empty'), hint: t('feed.emptyHint') }}
        />
        {waiting.length > 0 && (
          <View style={styles.news}>
            <Button label={t('feed.new', { count: waiting.length })} onPress={toTop} />
          </View>
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  news: { position: 'absolute', top: space.s, alignSelf: 'center', maxWidth: '90%' },
});
