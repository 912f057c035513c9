import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { BrandMark } from '../../components/BrandMark';
import { CopyRow } from '../../components/CopyRow';
import { Group } from '../../components/Group';
import { MerchantTerms } from '../../components/MerchantTerms';
import { Notice, ReadOnlyNotice } from '../../components/Notice';
import { Page } from '../../components/Page';
import { Photo } from '../../components/Photo';
import { TextRow } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { Freshness, MissingScreen, Placeholder } from '../../components/states';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { radius, space } from '../../components/theme';
import { useExclusiveMark } from '../../components/useExclusiveMark';
import { useWords } from '../../components/useWords';
import { copyRequested } from '../../redux/device/saga';
import { useIsReadOnly, useNow } from '../../redux/hooks';
import { useOffer } from '../../redux/offers/endpoints';
import { offerHasExpired } from '../../utils/expiry';
import type { ScreenProps } from '../../utils/routes';
import { OfferActions } from './OfferActions';
import { useLiveOffer } from './useLiveOffer';

export function OfferScreen({ navigation, route }: ScreenProps<'Offer'>) {
  const { id } = route.params;
  const { t, day, deadline, percent } = useWords();
  const now = useNow();
  const isReadOnly = useIsReadOnly();
  const dispatch = useDispatch();
  const { offer: query, summary: shown } = useOffer(id);
  const live = useLiveOffer(query);
  const [offer, summary] = [query.data, shown.data];
  const exclusive = useExclusiveMark(summary);
  if (!summary) return <MissingScreen query={query} />;

  const { merchant } = summary;
  const hasExpired = offer?.expired === true || offerHasExpired(summary, now);
  const cashback =
    summary.earnsCashback && merchant.cashbackRatePct !== null ? (
      <Notice
        tone="good"
        icon="trending-up"
        text={t('offer.earns', { rate: percent(merchant.cashbackRatePct) })}
        hint={t('offer.earnsHint')}
      />
    ) : (
      <Notice tone="muted" icon="info" text={t('offer.earnsNothing')} />
    );

  return (
    <Screen>
      <Page
        actions={
          <OfferActions summary={summary} offer={offer} live={live} hasExpired={hasExpired} />
        }
      >
        {summary.imageUrl && <Photo url={summary.imageUrl} style={styles.picture} />}
        <View style={styles.hero}>
          <BrandMark brand={merchant} large={!summary.imageUrl} />
          <Text variant="strong" color="muted" centered style={styles.brand}>
            {merchant.name}
          </Text>
          <Text variant="title" heading={1} centered>
            {summary.discountText}
          </Text>
          <Text centered>{summary.title}</Text>
          {exclusive && <Tag tone="tint" text={exclusive} />}
        </View>
        <Freshness queries={[shown]} />
        {offer?.code && !hasExpired && (
          <Group>
            <CopyRow
              name={t('offer.code')}
              text={offer.code}
              onCopy={() =>
                live.ifLive(
                  ({ code }) =>
                    code && dispatch(copyRequested({ text: code, toast: 'toast.codeCopied' })),
                )
              }
            />
          </Group>
        )}
        {!hasExpired && (isReadOnly && summary.earnsCashback ? <ReadOnlyNotice /> : cashback)}
        <Group>
          <TextRow icon="shield" title={t('offer.verified')} value={day(summary.verifiedAt)} />
          <TextRow
            icon="calendar"
            title={t(hasExpired ? 'offer.expiredOn' : 'offer.expires')}
            value={deadline(summary.expiresAt)}
          />
          <TextRow
            icon="shopping-bag"
            title={t('offer.moreFrom', { brand: merchant.name })}
            onPress={() => navigation.navigate('Brand', { id: merchant.id }, { pop: true })}
          />
        </Group>
        {!offer && <Placeholder query={query} />}
        {offer?.terms && (
          <Group title={t('offer.terms')}>
            <Text variant="detail" style={styles.terms}>
              {offer.terms}
            </Text>
          </Group>
        )}
        {summary.earnsCashback && !hasExpired && <MerchantTerms id={merchant.id} />}
      </Page>
    </Screen>
  );
}

const styles = StyleSheet.create({
  picture: { aspectRatio: 2, borderRadius: radius.card },
  hero: { alignItems: 'center', gap: space.xs },
  brand: { marginTop: space.xs },
  terms: { padding: space.l },
});
