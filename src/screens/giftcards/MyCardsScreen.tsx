import { View } from 'react-native';
import { useDispatch } from 'react-redux';
import type { GiftCardOrder } from '../../../contract/giftcards';
import { CopyRow } from '../../components/CopyRow';
import { Group } from '../../components/Group';
import { List } from '../../components/List';
import { OrderNotice } from '../../components/OrderNotice';
import { Screen, Title } from '../../components/Screen';
import { Freshness } from '../../components/states';
import { radius } from '../../components/theme';
import { themed } from '../../components/useTheme';
import { useWords } from '../../components/useWords';
import { copyRequested } from '../../redux/device/saga';
import { useMyCards } from '../../redux/giftcards/endpoints';
import { useNow } from '../../redux/hooks';
import type { MessageKey } from '../../services/i18n';
import { cardHasExpired } from '../../utils/expiry';
import type { ScreenProps } from '../../utils/routes';
import { CardFace } from './CardFace';

function OwnCard({ card }: { card: GiftCardOrder }) {
  const styles = useStyles();
  const { t, day } = useWords();
  const dispatch = useDispatch();
  const copy = (text: string, toast: MessageKey) => () => dispatch(copyRequested({ text, toast }));
  const validity = cardHasExpired(card, useNow()) ? 'cards.expiredOn' : 'cards.validThrough';
  return (
    <View style={styles.card}>
      <CardFace
        brand={card.brand}
        denomination={card.denomination}
        detail={t(validity, { date: day(card.expiresOn) })}
        style={styles.face}
      />
      <Group>
        <CopyRow
          name={t('cards.code')}
          text={card.code}
          onCopy={copy(card.code, 'toast.codeCopied')}
        />
        {card.pin !== null && (
          <CopyRow
            name={t('cards.pin')}
            text={card.pin}
            onCopy={copy(card.pin, 'toast.pinCopied')}
          />
        )}
      </Group>
    </View>
  );
}

export function MyCardsScreen({ navigation }: ScreenProps<'MyCards'>) {
  const { t } = useWords();
  const query = useMyCards();
  return (
    <Screen>
      <List
        query={query}
        apart
        header={
          <>
            <Title detail={query.data?.length ? t('cards.mineHint') : undefined}>
              {t('cards.mine')}
            </Title>
            <Freshness queries={[query]} />
            <OrderNotice />
          </>
        }
        renderItem={card => <OwnCard card={card} />}
        empty={{
          icon: 'credit-card',
          title: t('cards.empty'),
          hint: t('cards.mineEmptyHint'),
          action: { label: t('cards.browse'), onPress: () => navigation.navigate('GiftCards') },
        }}
      />
    </Screen>
  );
}

const useStyles = themed(colors => ({
  card: { borderRadius: radius.card, overflow: 'hidden', backgroundColor: colors.surface },
  face: { borderRadius: 0 },
}));
