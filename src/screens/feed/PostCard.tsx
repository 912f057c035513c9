import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';
import type { Post } from '../../../contract/feed';
import { Byline } from '../../components/Byline';
import { Icon, type IconName } from '../../components/Icon';
import { Photo } from '../../components/Photo';
import { Text } from '../../components/Text';
import { radius, space } from '../../components/theme';
import { Touchable } from '../../components/Touchable';
import { themed } from '../../components/useTheme';
import { useWords } from '../../components/useWords';
import { useLike } from '../../redux/feed/endpoints';
import { likeRequested } from '../../redux/feed/likes';
import { useIsReadOnly } from '../../redux/hooks';

/** In the feed, a longer text is cut here, and a taller or wider photo is cropped. */
const SHORT_LENGTH = 320;
const [TALLEST, WIDEST] = [0.8, 2];

interface ActionProps {
  icon: IconName;
  text: string;
  isOn?: boolean;
  onPress: (() => void) | undefined;
}

function Action({ icon, text, isOn, onPress }: ActionProps) {
  const styles = useStyles();
  const color = isOn ? 'tint' : 'muted';
  const face = (
    <View style={[styles.pill, isOn && styles.on]}>
      <Icon name={icon} color={color} />
      <Text variant="label" color={color}>
        {text}
      </Text>
    </View>
  );
  return onPress ? (
    <Touchable label={text} onPress={onPress} style={styles.action}>
      {face}
    </Touchable>
  ) : (
    face
  );
}

function LikeButton({ post }: { post: Post }) {
  const { t, number } = useWords();
  const dispatch = useDispatch();
  const { liked, count } = useLike(post);
  const isReadOnly = useIsReadOnly();
  const word = t(liked ? 'feed.liked' : 'feed.like');
  return (
    <Action
      icon="heart"
      text={isReadOnly ? number(count) : count > 0 ? `${word} · ${number(count)}` : word}
      isOn={liked}
      onPress={
        isReadOnly ? undefined : () => dispatch(likeRequested({ id: post.id, liked: !liked }))
      }
    />
  );
}

/** `isWhole` is for its own screen. */
export const PostCard = memo(function PostCard({
  post,
  isWhole,
}: {
  post: Post;
  isWhole?: boolean;
}) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { t } = useWords();
  const { id, text, photoUrl, recipients, commentCount: count } = post;
  const open = isWhole ? undefined : () => navigation.navigate('Post', { id });
  const ratio = post.photoRatio ?? 1;
  const short = Array.from(text).slice(0, SHORT_LENGTH).join('').split('\n').slice(0, 8).join('\n');
  const isCut = !isWhole && short !== text;

  return (
    <View style={styles.card}>
      <Byline type="post" content={post} onGone={isWhole ? () => navigation.goBack() : undefined} />
      <View style={styles.words}>
        <Text selectable={isWhole}>{isCut ? `${short}…` : text}</Text>
        {isCut && (
          <Touchable label={t('feed.readOn')} onPress={open}>
            <Text variant="label" color="tint">
              {t('feed.readOn')}
            </Text>
          </Touchable>
        )}
        {recipients.length > 0 && (
          <View style={styles.credit}>
            <Icon name="award" color="good" size={space.l} />
            <Text variant="label" color="good">
              {t('feed.credit', { names: recipients.map(({ name }) => name).join(', ') })}
            </Text>
          </View>
        )}
      </View>
      {photoUrl && (
        <Photo
          url={photoUrl}
          label={t('feed.photoBy', { name: post.author.name })}
          style={{
            aspectRatio: isWhole
              ? Math.max(ratio, TALLEST / 3)
              : Math.min(Math.max(ratio, TALLEST), WIDEST),
          }}
        />
      )}
      <View style={styles.actions}>
        <LikeButton post={post} />
        <Action
          icon="message-circle"
          text={count > 0 || isWhole ? t('feed.comments', { count }) : t('feed.comment')}
          onPress={open}
        />
      </View>
    </View>
  );
});

const useStyles = themed(colors => ({
  card: {
    gap: space.s,
    paddingTop: space.m,
    paddingBottom: space.xs,
    borderRadius: radius.group,
    backgroundColor: colors.surface,
  },
  words: { gap: space.s, paddingHorizontal: space.l },
  credit: { flexDirection: 'row', alignItems: 'center', gap: space.s },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    paddingHorizontal: space.s,
  },
  action: { maxWidth: '100%' },
  pill: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    padding: space.s,
    borderRadius: radius.round,
  },
  on: { backgroundColor: colors.tintWash },
}));
