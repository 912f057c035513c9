import { StyleSheet, View } from 'react-native';
import type { Merchant } from '../../../contract/offers';
import { cashbackPoints, pointsInRupees } from '../../../contract/points';
import { BrandMark } from '../../components/BrandMark';
import { Button } from '../../components/Button';
import { Group } from '../../components/Group';
import { MerchantTerms } from '../../components/MerchantTerms';
import { Notice, ReadOnlyNotice } from '../../components/Notice';
import { OfferList } from '../../components/OfferList';
import { Footnote } from '../../components/Page';
import { TextRow } from '../../components/Row';
import { Screen, Title } from '../../components/Screen';
import { Freshness, MissingScreen } from '../../components/states';
import { space } from '../../components/theme';
import { useCashbackClick } from '../../components/useCashbackClick';
import { useWords } from '../../components/useWords';
import { useIsReadOnly } from '../../redux/hooks';
import { useMerchant, useOffers } from '../../redux/offers/endpoints';
import type { ScreenProps } from '../../utils/routes';

const EXAMPLE_RUPEES = 2000;

function CashbackTerms({ id, ratePct }: { id: string; ratePct: number }) {
  const { t, percent, points, rupees } = useWords();
  const earned = cashbackPoints(EXAMPLE_RUPEES * 100, Math.round(ratePct * 100));
  const example = {
    amount: rupees(EXAMPLE_RUPEES),
    points: points(earned),
    worth: rupees(pointsInRupees(earned)),
  };
  return (
    <>
      <Notice
        tone="good"
        icon="trending-up"
        text={t('cashback.rate', { rate: percent(ratePct) })}
        hint={t('cashback.example', example)}
      />
      <MerchantTerms id={id} />
      <Group title={t('cashback.how')}>
        <TextRow
          icon="shopping-cart"
          title={t('cashback.stepCart')}
          detail={t('cashback.stepCartHint')}
        />
        <TextRow
          icon="clock"
          title={t('cashback.stepPending')}
          detail={t('cashback.stepPendingHint')}
        />
        <TextRow
          icon="gift"
          title={t('cashback.stepConfirmed')}
          detail={t('cashback.stepConfirmedHint')}
        />
      </Group>
    </>
  );
}

function ActivateDeal({ brand }: { brand: Merchant }) {
  const { t } = useWords();
  const click = useCashbackClick(brand);
  if (useIsReadOnly()) return <ReadOnlyNotice />;
  return (
    <>
      {click.notice}
      <Button
        label={t('cashback.activate')}
        isBusy={click.isBusy}
        onPress={() => void click.go()}
      />
      <Footnote>{t('offer.opens', { brand: brand.name })}</Footnote>
    </>
  );
}

export function BrandScreen({ route }: ScreenProps<'Brand'>) {
  const { id } = route.params;
  const { t, category } = useWords();
  const query = useMerchant(id);
  const offers = useOffers({ query: { merchantId: id } });
  const brand = query.data;
  if (!brand) return <MissingScreen query={query} />;

  const { cashbackRatePct: ratePct } = brand;
  return (
    <Screen>
      <OfferList
        query={offers}
        also={[query]}
        header={
          <>
            <View style={styles.hero}>
              <BrandMark brand={brand} large />
              <Title detail={category(brand.category)}>{brand.name}</Title>
            </View>
            <Freshness queries={[query, offers]} />
            {ratePct === null ? (
              <Notice tone="muted" icon="info" text={t('cashback.none')} />
            ) : (
              <CashbackTerms id={id} ratePct={ratePct} />
            )}
          </>
        }
        title={t('cashback.offers')}
        empty={{ icon: 'tag', title: t('cashback.noOffers') }}
        actions={ratePct !== null && <ActivateDeal brand={brand} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.l },
});
