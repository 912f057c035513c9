import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import type { Thread } from '../../../contract/chat';
import { thumbnailOf } from '../../../contract/photos.rules';
import { Icon } from '../../components/Icon';
import { Photo } from '../../components/Photo';
import { Text, useLargeText } from '../../components/Text';
import { radius, size, space } from '../../components/theme';
import { Touchable } from '../../components/Touchable';
import { useWords } from '../../components/useWords';
import { spoken } from '../../utils/format';

export function useThreadWords({ ad, other }: Thread) {
  const { t, rupees } = useWords();
  const state = ad?.status === 'active' ? rupees(ad.price) : t(`ad.${ad?.status ?? 'deleted'}`);
  return {
    name: other?.name ?? t('chat.nobody'),
    subject: [state, ad?.title].filter(Boolean).join(' · '),
  };
}

export function AdThumbnail({ ad }: Pick<Thread, 'ad'>) {
  if (ad?.photoUrl) return <Photo url={thumbnailOf(ad.photoUrl)} style={styles.thumbnail} />;
  return (
    <View style={styles.thumbnail}>
      <Icon name="package" color="outline" size={space.xl} />
    </View>
  );
}

/** Whom and what a thread is about. It stays in view, so it stays short. */
export function ThreadAd({ thread }: { thread: Thread }) {
  const navigation = useNavigation();
  const { ad } = thread;
  const { name, subject } = useThreadWords(thread);
  const isLarge = useLargeText();
  const line = (
    <Text
      variant="detail"
      color={ad && ad.status !== 'deleted' ? 'tint' : 'muted'}
      numberOfLines={2}
    >
      {subject}
    </Text>
  );
  return (
    <View style={styles.head}>
      {!isLarge && <AdThumbnail ad={ad} />}
      <View style={styles.words}>
        <Text variant="strong" heading={1} numberOfLines={2}>
          {name}
        </Text>
        {ad && ad.status !== 'deleted' ? (
          <Touchable
            label={spoken(subject)}
            onPress={() => navigation.navigate('Ad', { id: ad.id }, { pop: true })}
            style={styles.link}
          >
            {line}
          </Touchable>
        ) : (
          line
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    width: size.mark,
    height: size.mark,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.small,
  },
  head: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    paddingHorizontal: space.l,
    paddingBottom: space.s,
  },
  words: { flex: 1 },
  link: { marginVertical: -space.m, paddingVertical: space.m },
});
