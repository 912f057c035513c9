import { memo, useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import type { Comment, Post } from '../../../contract/feed';
import { Byline } from '../../components/Byline';
import { AboveKeyboard } from '../../components/Dock';
import { PagedList, type ListHandle } from '../../components/List';
import { Notice } from '../../components/Notice';
import { Page } from '../../components/Page';
import { Screen, Title } from '../../components/Screen';
import { Freshness, Placeholder } from '../../components/states';
import { Text } from '../../components/Text';
import { radius, space } from '../../components/theme';
import { themed } from '../../components/useTheme';
import { useWords } from '../../components/useWords';
import { useComment, useComments, usePost } from '../../redux/feed/endpoints';
import type { Query } from '../../redux/reads/define';
import { isGone } from '../../services/failure';
import { stretchesOf } from '../../utils/mentions';
import type { ScreenProps } from '../../utils/routes';
import { CommentBox, UnsentComment } from './CommentBox';
import { PostCard } from './PostCard';

const CommentRow = memo(function CommentRow({
  comment,
  isMarked,
}: {
  comment: Comment;
  isMarked?: boolean;
}) {
  const styles = useStyles();
  return (
    <View style={[styles.comment, isMarked && styles.marked]}>
      <Byline type="comment" content={comment} />
      <Text selectable style={styles.text}>
        {stretchesOf(comment).map(({ text, isMention }, at) =>
          isMention ? (
            <Text key={at} color="tint" style={styles.mention}>
              {text}
            </Text>
          ) : (
            text
          ),
        )}
      </Text>
    </View>
  );
});

/** The comment that a notification is about comes first, however many have been written since. */
function LinkedComment({ id }: { id: string }) {
  const { t } = useWords();
  const { data, failure } = useComment({ params: { id } });
  if (isGone(failure)) return <Notice tone="muted" icon="slash" text={t('comment.gone')} />;
  return data && <CommentRow comment={data} isMarked />;
}

function Thread({
  post,
  query,
  linkedId,
}: {
  post: Post;
  query: Query;
  linkedId: string | undefined;
}) {
  const { t } = useWords();
  const comments = useComments({ params: { id: post.id }, query: { order: 'newest' } });
  const list = useRef<ListHandle<Comment>>(null);
  const [postEnd, setPostEnd] = useState(0);
  const [sentId, setSentId] = useState<string>();

  // Once what is to be seen has been drawn, since a list scrolls no further than it is long.
  const wanted = sentId
    ? comments.data?.find(({ id }) => id === sentId)?.id
    : comments.data && linkedId;
  useEffect(() => {
    if (wanted && postEnd > 0)
      list.current?.scrollToOffset({ offset: postEnd - 2 * space.xxl, animated: false });
  }, [wanted, postEnd]);

  return (
    <>
      <PagedList
        query={comments}
        listRef={list}
        also={[query]}
        keep={({ id }) => id !== linkedId}
        header={
          <>
            <Title>{t('feed.post')}</Title>
            <Freshness queries={[query, comments]} />
            <View onLayout={({ nativeEvent: { layout } }) => setPostEnd(layout.y + layout.height)}>
              <PostCard post={post} isWhole />
            </View>
            {linkedId && <LinkedComment id={linkedId} />}
          </>
        }
        renderItem={comment => <CommentRow comment={comment} />}
        empty={linkedId ? undefined : { icon: 'message-circle', title: t('comment.none') }}
      />
      <CommentBox postId={post.id} onSent={({ id }) => setSentId(id)} />
    </>
  );
}

export function PostScreen({ route: { params } }: ScreenProps<'Post'>) {
  const query = usePost(params.id);
  return (
    <AboveKeyboard>
      <Screen>
        {query.data ? (
          <Thread key={params.id} post={query.data} query={query} linkedId={params.comment} />
        ) : (
          <Page>
            <Placeholder query={query} isAlone />
            {isGone(query.failure) && <UnsentComment postId={params.id} />}
          </Page>
        )}
      </Screen>
    </AboveKeyboard>
  );
}

const useStyles = themed(colors => ({
  comment: { gap: space.xs, paddingVertical: space.m },
  marked: { borderRadius: radius.group, backgroundColor: colors.tintWash },
  text: { paddingHorizontal: space.l },
  mention: { fontWeight: '700' },
}));
