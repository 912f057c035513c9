import { StyleSheet, View } from 'react-native';
import { MAX_STARS } from '../../../contract/dining.rules';
import { Text } from '../../components/Text';
import type { Variant } from '../../components/theme';
import { Touchable } from '../../components/Touchable';
import { useWords } from '../../components/useWords';

const ALL = Array.from({ length: MAX_STARS }, (_, at) => at + 1);

const Star = ({ isFull, variant }: { isFull: boolean; variant: Variant }) => (
  <Text aria-hidden centered variant={variant} color={isFull ? 'waiting' : 'muted'}>
    {isFull ? '★' : '☆'}
  </Text>
);

export function Stars({ count }: { count: number }) {
  const { t } = useWords();
  return (
    <View accessible role="img" aria-label={t('review.stars', { count })} style={styles.row}>
      {ALL.map(star => (
        <Star key={star} isFull={star <= count} variant="body" />
      ))}
    </View>
  );
}

export function StarChoice({
  count,
  onChoose,
}: {
  count: number;
  onChoose: (count: number) => void;
}) {
  const { t } = useWords();
  return (
    <View role="radiogroup" aria-label={t('review.yourRating')} style={styles.row}>
      {ALL.map(star => (
        <Touchable
          key={star}
          role="radio"
          aria-checked={star === count}
          label={t('review.stars', { count: star })}
          onPress={() => onChoose(star)}
        >
          <Star isFull={star <= count} variant="title" />
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row' } });
