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
import { useMayBuy } from '../../redux/hooks';
import { spoken } from '../../utils/format';
import type { ScreenProps } from '../../utils/routes';
import { BrandTerms } from './BrandTerms';
import { CardFace } from './CardFace';
import { useRedeemable } from './useRedeemable';

export function GiftCardScreen({ navigation, route }: ScreenProps<'GiftCard'>) {
  const { id } = route.params;
  const { t, percent, points, rupees } = useWords();
  const { query, wallet, product, balance, obstacleTo } = useRedeemable(id);
  const mayBuy = useMayBuy();
  const [chosen, setChosen] = useState<number>();

  const cards = product?.denominations ?? [];
  const card =
    cards.find(({ value }) => value === chosen) ?? cards.find(each => each.inStock) ?? cards[0];
  if (!product || !card) return <MissingScreen query={query} />;

  const obstacle = obstacleTo(card);
  const isDiscounted = mayBuy && card.price !== null && product.discountPct > 0;
  const choice = { id, denomination: card.value };
  const price = mayBuy && card.inStock ? card.price : null;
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
        onPress={() => navigation.navigate('Checkout', choice)}
      />
      {price !== null && (
        <Button
          look={obstacle ? 'primary' : 'secondary'}
          label={t('cards.buy', { price: rupees(price) })}
          onPress={() => navigation.navigate('Buy', choice)}
        />
      )}
    </>
  );

  return (
    <Screen>
      <Page actions={actions}>
        <CardFace
          brand={product}
          denomination={card.value}
          detail={
            isDiscounted ? t('cards.discount', { rate: percent(product.discountPct) }) : undefined
          }
          isTitle
        />
        <Freshness queries={[query, wallet]} />
        <OrderNotice />
        <Group title={t('cards.choose')} isChoice>
          {cards.map(each => {
            const isForSale = mayBuy && each.price !== null;
            const cost = isForSale
              ? t('cards.either', { points: points(each.points), price: rupees(each.price ?? 0) })
              : points(each.points);
            const why = isForSale && each.inStock ? undefined : obstacleTo(each);
            return (
              <Row
                key={each.value}
                label={spoken(rupees(each.value), cost, why && t(why))}
                checked={each === card}
                onPress={() => setChosen(each.value)}
                trailing={why && <Tag tone="muted" text={t(why)} />}
              >
                <Text variant="strong">{rupees(each.value)}</Text>
                <Text variant="detail" color="muted">
                  {cost}
                </Text>
              </Row>
            );
          })}
        </Group>
        <BrandTerms brand={product} />
        <Footnote>{t('cards.validity', { days: MIN_CARD_DAYS })}</Footnote>
      </Page>
    </Screen>
  );
}
