import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Ad } from '../../../contract/ads';
import { Button } from '../../components/Button';
import { Byline } from '../../components/Byline';
import { DeleteSheet } from '../../components/ContentMenu';
import { Group } from '../../components/Group';
import { FailureNotice, ReadOnlyNotice } from '../../components/Notice';
import { Page } from '../../components/Page';
import { ActionRow, TextRow } from '../../components/Row';
import { Screen, Title } from '../../components/Screen';
import { Freshness, MissingScreen } from '../../components/states';
import { Text } from '../../components/Text';
import { space } from '../../components/theme';
import { useWords } from '../../components/useWords';
import { useAd } from '../../redux/ads/endpoints';
import { useAppSelector, useIsReadOnly } from '../../redux/hooks';
import { useWrite } from '../../redux/writes/useWrite';
import type { ScreenProps } from '../../utils/routes';
import { StatusTag } from './AdTile';
import { Gallery } from './Gallery';

function OwnerActions({ ad: { id, status } }: { ad: Ad }) {
  const navigation = useNavigation();
  const { t } = useWords();
  const { send, failure } = useWrite('PATCH /ads/:id');
  const [isDeleting, setDeleting] = useState(false);
  const mark = (next: 'active' | 'sold') => () =>
    void send({ params: { id }, body: { status: next } });
  return (
    <>
      <FailureNotice failure={failure} />
      {/* Each status has rows of its own, so a double tap does not land on the one that took a row's place. */}
      <Group key={status}>
        <TextRow
          icon="edit-3"
          title={t('ad.edit')}
          onPress={() => navigation.navigate('EditAd', { id })}
        />
        {status !== 'sold' && (
          <ActionRow icon="check" title={t('ad.markSold')} onPress={mark('sold')} />
        )}
        {status !== 'active' && (
          <ActionRow icon="rotate-ccw" title={t('ad.relist')} onPress={mark('active')} />
        )}
        <ActionRow
          icon="trash-2"
          color="bad"
          title={t('delete.ad')}
          onPress={() => setDeleting(true)}
        />
      </Group>
      {isDeleting && (
        <DeleteSheet
          type="ad"
          content={{ id }}
          onClose={() => setDeleting(false)}
          onGone={() => navigation.goBack()}
        />
      )}
    </>
  );
}

function BuyerActions({ ad: { id, status } }: { ad: Ad }) {
  const navigation = useNavigation();
  const { t } = useWords();
  const { send, isBusy, failure } = useWrite('POST /ads/:id/threads');
  async function showInterest() {
    const answer = await send({ params: { id }, body: {} });
    if (answer?.data) navigation.navigate('Thread', answer.data, { pop: true });
  }
  if (useIsReadOnly()) return <ReadOnlyNotice />;
  return (
    <>
      <FailureNotice failure={failure} />
      <Button label={t('ad.interested')} isBusy={isBusy} onPress={() => void showInterest()} />
      {status === 'active' && (
        <Button
          look="secondary"
          label={t('ad.makeOffer')}
          onPress={() => navigation.navigate('MakeOffer', { id })}
        />
      )}
    </>
  );
}

export function AdScreen({ navigation, route: { params } }: ScreenProps<'Ad'>) {
  const { t, rupees } = useWords();
  const query = useAd(params.id);
  const userId = useAppSelector(state => state.session.user?.id);
  const ad = query.data;
  if (!ad) return <MissingScreen query={query} />;

  const isOwn = ad.seller.id === userId;
  return (
    <Screen>
      <Page actions={!isOwn && ad.status !== 'sold' && <BuyerActions ad={ad} />}>
        <Freshness queries={[query]} />
        <Gallery urls={ad.photoUrls} />
        <View style={styles.facts}>
          <Title detail={t(`adCategory.${ad.category}`)}>{ad.title}</Title>
          <Text variant="section">{rupees(ad.price)}</Text>
          <StatusTag status={ad.status} />
        </View>
        {ad.description !== '' && <Text selectable>{ad.description}</Text>}
        {isOwn ? (
          <OwnerActions ad={ad} />
        ) : (
          <Group>
            <View style={styles.seller}>
              <Byline
                type="ad"
                content={{ ...ad, author: ad.seller }}
                onGone={() => navigation.goBack()}
              />
            </View>
          </Group>
        )}
      </Page>
    </Screen>
  );
}

const styles = StyleSheet.create({
  facts: { alignItems: 'flex-start', gap: space.s },
  seller: { paddingVertical: space.m },
});
