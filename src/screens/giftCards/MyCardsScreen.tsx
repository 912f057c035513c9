import { StyleSheet, View } from 'react-native';
import type { GiftCardOrder } from '../../../contract/schemas';
import { CopyRow } from '../../components/CopyRow';
import { Group } from '../../components/Group';
import { List } from '../../components/List';
import { PendingOrderNotice } from '../../components/PendingOrderNotice';
import { useFresh } from '../../components/query';
import { Screen, Title } from '../../components/Screen';
import { Freshness } from '../../components/states';
import { colors, radius } from '../../components/theme';
import { useWords } from '../../components/useWords';
import { useMyCardsQuery } from '../../redux/api';
import { useAppSelector, useNow } from '../../redux/hooks';
import { cardHasExpired } from '../../utils/expiry';
import type { ScreenProps } from '../../utils/routes';
import { CardFace } from './CardFace';

function OwnCard({ card }: { card: GiftCardOrder }) {
  const { t, day } = useWords();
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
        <CopyRow name={t('cards.code')} text={card.code} toast="toast.codeCopied" />
        {card.pin !== null && (
          <CopyRow name={t('cards.pin')} text={card.pin} toast="toast.pinCopied" />
        )}
      </Group>
    </View>
  );
}

export function MyCardsScreen({ navigation }: ScreenProps<'MyCards'>) {
  const { t } = useWords();
  const query = useFresh('money', useMyCardsQuery(undefined));
  const cards = useAppSelector(state => state.wallet.cards);
  return (
    <Screen>
      <List
        query={query}
        items={cards}
        apart
        header={
          <>
            <Title detail={cards?.length ? t('cards.mineHint') : undefined}>
              {t('cards.mine')}
            </Title>
            <Freshness queries={[query]} />
            <PendingOrderNotice />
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

const styles = StyleSheet.create({
  card: { borderRadius: radius.card, overflow: 'hidden', backgroundColor: colors.surface },
  face: { borderRadius: 0 },
});
