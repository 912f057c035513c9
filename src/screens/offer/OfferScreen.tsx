import { StyleSheet, View } from 'react-native';
import { BrandMark } from '../../components/BrandMark';
import { CopyRow } from '../../components/CopyRow';
import { Group } from '../../components/Group';
import { Notice } from '../../components/Notice';
import { Page } from '../../components/Page';
import { useFresh } from '../../components/query';
import { TextRow } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { Freshness, isGone, MissingScreen, Placeholder } from '../../components/states';
import { Text } from '../../components/Text';
import { space } from '../../components/theme';
import { useWords } from '../../components/useWords';
import { useOfferQuery } from '../../redux/api';
import { useListed, useNow } from '../../redux/hooks';
import { offerHasExpired } from '../../utils/expiry';
import type { ScreenProps } from '../../utils/routes';
import { OfferActions } from './OfferActions';

export function OfferScreen({ route }: ScreenProps<'Offer'>) {
  const { id } = route.params;
  const { t, day, percent } = useWords();
  const now = useNow();
  const query = useFresh('catalog', useOfferQuery(id));
  const listed = useListed('offers', id);
  const offer = query.currentData;
  const summary = offer ?? listed;
  if (!summary || isGone(query)) return <MissingScreen query={query} />;

  const { merchant } = summary;
  const hasExpired = offer?.expired === true || offerHasExpired(summary, now);
  const cashback = summary.earnsCashback ? (
    <Notice
      tone="good"
      icon="trending-up"
      text={t('offer.earns', { rate: percent(merchant.cashbackRatePct ?? 0) })}
      hint={t('offer.earnsHint')}
    />
  ) : (
    <Notice tone="muted" icon="info" text={t('offer.earnsNothing')} />
  );

  return (
    <Screen>
      <Page actions={<OfferActions id={id} offer={offer} hasExpired={hasExpired} />}>
        <View style={styles.hero}>
          <BrandMark brand={merchant} large />
          <Text variant="strong" color="muted" centered style={styles.brand}>
            {merchant.name}
          </Text>
          <Text variant="title" heading={1} centered>
            {summary.discountText}
          </Text>
          <Text centered>{summary.title}</Text>
        </View>
        <Freshness queries={[query]} />
        {offer?.code && !hasExpired && (
          <Group>
            <CopyRow name={t('offer.code')} text={offer.code} toast="toast.codeCopied" />
          </Group>
        )}
        {!hasExpired && cashback}
        <Group>
          <TextRow icon="shield" title={t('offer.verified')} value={day(summary.verifiedAt)} />
          <TextRow
            icon="calendar"
            title={t(hasExpired ? 'offer.expiredOn' : 'offer.expires')}
            value={day(summary.expiresAt)}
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
      </Page>
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', gap: space.xs },
  brand: { marginTop: space.xs },
  terms: { padding: space.l },
});
