import { useState } from 'react';
import { MIN_CARD_DAYS } from '../../../contract/giftcards.rules';
import { Button } from '../../components/Button';
import { Group } from '../../components/Group';
import { OrderNotice } from '../../components/OrderNotice';
import { Footnote, Page } from '../../components/Page';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { Freshness, MissingScreen } from '../../components/states';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { useWords } from '../../components/useWords';
import { spoken } from '../../utils/format';
import type { ScreenProps } from '../../utils/routes';
import { CardFace } from './CardFace';
import { useRedeemable } from './useRedeemable';

export function GiftCardScreen({ navigation, route }: ScreenProps<'GiftCard'>) {
  const { id } = route.params;
  const { t, points, rupees } = useWords();
  const { query, wallet, product, balance, obstacleTo } = useRedeemable(id);
  const [chosen, setChosen] = useState<number>();

  const cards = product?.denominations ?? [];
  const card =
    cards.find(({ value }) => value === chosen) ?? cards.find(each => each.inStock) ?? cards[0];
  if (!product || !card) return <MissingScreen query={query} />;

  const obstacle = obstacleTo(card);
  const actions = (
    <>
      {balance !== undefined && (
        <Footnote>
          {obstacle === 'cards.notEnough'
            ? t('cards.short', { points: points(card.points - balance) })
            : t('cards.youHave', { points: points(balance) })}
        </Footnote>
      )}
      <Button
        label={t(obstacle ?? 'cards.redeem')}
        disabled={obstacle !== undefined}
        onPress={() => navigation.navigate('Checkout', { id, denomination: card.value })}
      />
    </>
  );

  return (
    <Screen>
      <Page actions={actions}>
        <CardFace brand={product.brand} denomination={card.value} isTitle />
        <Freshness queries={[query, wallet]} />
        <OrderNotice />
        <Group title={t('cards.choose')} isChoice>
          {cards.map(each => {
            const why = obstacleTo(each);
            return (
              <Row
                key={each.value}
                label={spoken(rupees(each.value), points(each.points), why && t(why))}
                checked={each === card}
                onPress={() => setChosen(each.value)}
                trailing={why && <Tag tone="muted" text={t(why)} />}
              >
                <Text variant="strong">{rupees(each.value)}</Text>
                <Text variant="detail" color="muted">
                  {points(each.points)}
                </Text>
              </Row>
            );
          })}
        </Group>
        <Footnote>{t('cards.validity', { days: MIN_CARD_DAYS })}</Footnote>
      </Page>
    </Screen>
  );
}
