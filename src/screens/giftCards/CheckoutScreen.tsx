import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { giftCardPoints } from '../../../contract/points';
import { Button } from '../../components/Button';
import { Group } from '../../components/Group';
import { FailureNotice } from '../../components/Notice';
import { Footnote, Page } from '../../components/Page';
import { PendingOrderNotice } from '../../components/PendingOrderNotice';
import { TextRow } from '../../components/Row';
import { Screen, Title } from '../../components/Screen';
import { Freshness, MissingScreen } from '../../components/states';
import { size } from '../../components/theme';
import { useWords } from '../../components/useWords';
import { useAppSelector, useWrite } from '../../redux/hooks';
import { redemptionRequested } from '../../redux/intents';
import type { ScreenProps } from '../../utils/routes';
import { CardFace } from './CardFace';
import { useProduct } from './useProduct';

export function CheckoutScreen({ navigation, route }: ScreenProps<'Checkout'>) {
  const { id, denomination } = route.params;
  const { t, points } = useWords();
  const dispatch = useDispatch();
  const { query, wallet, product, balance, obstacleTo } = useProduct(id);
  const { isBusy, failure } = useWrite('redeem');
  const { pendingOrder, cardsIssued } = useAppSelector(state => state.wallet);
  const [issuedBefore] = useState(cardsIssued);

  useEffect(() => {
    if (cardsIssued === issuedBefore) return;
    navigation.popTo('Tabs', { screen: 'Rewards' });
    navigation.navigate('MyCards');
  }, [navigation, cardsIssued, issuedBefore]);

  if (!product) return <MissingScreen query={query} />;

  const cost = giftCardPoints(denomination);
  const obstacle = obstacleTo(product.denominations.find(({ value }) => value === denomination));
  const card = { productId: id, brand: product.brand, denomination };
  // The footnote lies where the previous screen's button was, so a double tap there spends nothing.
  const actions =
    pendingOrder && !isBusy ? (
      <PendingOrderNotice />
    ) : (
      <>
        <FailureNotice failure={failure} />
        <Button
          label={
            obstacle && !isBusy ? t(obstacle) : t('checkout.confirm', { points: points(cost) })
          }
          disabled={obstacle !== undefined}
          isBusy={isBusy}
          onPress={() => dispatch(redemptionRequested({ card, cardsIssued: issuedBefore }))}
        />
        <View style={styles.footnote}>
          <Footnote>{t('checkout.final')}</Footnote>
        </View>
      </>
    );

  return (
    <Screen>
      <Page actions={actions}>
        <Title>{t('checkout.title')}</Title>
        <Freshness queries={[query, wallet]} />
        <CardFace brand={product.brand} denomination={denomination} />
        <Group>
          {balance !== undefined && (
            <TextRow title={t('checkout.balance')} value={points(balance)} />
          )}
          <TextRow title={t('checkout.cost')} value={points(cost)} />
          {balance !== undefined && balance >= cost && (
            <TextRow title={t('checkout.after')} value={points(balance - cost)} />
          )}
        </Group>
      </Page>
    </Screen>
  );
}

const styles = StyleSheet.create({
  footnote: { minHeight: size.control, justifyContent: 'center' },
});
