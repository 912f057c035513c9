import { useEffect } from 'react';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';
import type { GiftCardOrder } from '../../../contract/payments';
import { pointsInRupees } from '../../../contract/points';
import { Icon } from '../../components/Icon';
import { PopIn } from '../../components/PopIn';
import { Text } from '../../components/Text';
import { radius, size, space } from '../../components/theme';
import { useAnnouncement } from '../../components/useAnnouncement';
import { themed } from '../../components/useTheme';
import { useWords } from '../../components/useWords';
import { toastHidden } from '../../redux/toast/slice';

/** For the card that has just been issued. */
export function Greeting({ card }: { card: GiftCardOrder }) {
  const styles = useStyles();
  const { t, rupees } = useWords();
  const dispatch = useDispatch();
  const title = t('checkout.ready', { brand: card.brand });
  const saved = card.denomination - pointsInRupees(card.pointsUsed) - card.amountPaid;
  useAnnouncement(title);
  useEffect(() => {
    dispatch(toastHidden());
  }, [dispatch]);

  return (
    <View style={styles.greeting}>
      <PopIn style={styles.seal}>
        <Icon name="check" color="inverse" size={space.xxl} />
      </PopIn>
      <Text variant="section" color="good" centered>
        {title}
      </Text>
      {card.payMethod === 'points' && <Text centered>{t('cards.paidInPoints')}</Text>}
      {saved >= 0.01 && (
        <Text centered>{t('cards.saved', { amount: rupees(Math.round(saved * 100) / 100) })}</Text>
      )}
    </View>
  );
}

const useStyles = themed(colors => ({
  greeting: {
    alignItems: 'center',
    gap: space.s,
    padding: space.l,
    borderRadius: radius.card,
    backgroundColor: colors.goodWash,
  },
  seal: {
    width: size.markLarge,
    height: size.markLarge,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.goodSolid,
  },
}));
