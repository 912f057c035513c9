import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { View } from 'react-native';
import type { Ad } from '../../../contract/ads';
import type { AdStatus } from '../../../contract/ads.rules';
import { thumbnailOf } from '../../../contract/photos.rules';
import { Photo } from '../../components/Photo';
import { Tag } from '../../components/Tag';
import { Text, useLargeText } from '../../components/Text';
import { radius, space } from '../../components/theme';
import { Touchable } from '../../components/Touchable';
import { themed } from '../../components/useTheme';
import { useWords } from '../../components/useWords';
import { spoken } from '../../utils/format';

export function StatusTag({ status }: { status: AdStatus }) {
  const { t } = useWords();
  if (status === 'active') return null;
  const [tone, icon] =
    status === 'reserved' ? (['waiting', 'clock'] as const) : (['muted', 'slash'] as const);
  return <Tag tone={tone} icon={icon} text={t(`ad.${status}`)} />;
}

const AdTile = memo(function AdTile({ ad }: { ad: Ad }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { t, rupees } = useWords();
  const { id, title, price, status, photoUrls } = ad;
  return (
    <Touchable
      label={spoken(rupees(price), title, status !== 'active' && t(`ad.${status}`))}
      isSummary
      onPress={() => navigation.navigate('Ad', { id })}
      style={styles.tile}
    >
      <Photo
        url={thumbnailOf(photoUrls[0] ?? '')}
        style={{ aspectRatio: useLargeText() ? 1.5 : 1 }}
      />
      <View style={styles.words}>
        <Text variant="strong">{rupees(price)}</Text>
        <Text variant="detail" numberOfLines={2}>
          {title}
        </Text>
        <StatusTag status={status} />
      </View>
    </Touchable>
  );
});

export const renderAd = (ad: Ad) => <AdTile ad={ad} />;

const useStyles = themed(colors => ({
  tile: {
    flexGrow: 1,
    justifyContent: 'flex-start',
    borderRadius: radius.group,
    overflow: 'hidden',
    backgroundColor: colors.surface,
  },
  words: { alignItems: 'flex-start', gap: space.xs, padding: space.m },
}));
