import type { Position } from '../../../contract/places.rules';
import { LocationNotice } from '../../components/LocationNotice';
import { OfferList } from '../../components/OfferList';
import { Page } from '../../components/Page';
import { Screen, Title } from '../../components/Screen';
import { Freshness } from '../../components/states';
import { useWords } from '../../components/useWords';
import { useLocation } from '../../redux/location/useAround';
import { useNearbyOffers } from '../../redux/offers/endpoints';

function Heading() {
  const { t } = useWords();
  return <Title detail={t('nearby.hint')}>{t('nearby.title')}</Title>;
}

function Offers({ position }: { position: Position }) {
  const { t } = useWords();
  const offers = useNearbyOffers(position);
  return (
    <OfferList
      query={offers}
      header={
        <>
          <Heading />
          <Freshness queries={[offers]} />
        </>
      }
      empty={{ icon: 'map-pin', title: t('nearby.empty'), hint: t('nearby.emptyHint') }}
    />
  );
}

export function NearbyScreen() {
  const { t } = useWords();
  const { position } = useLocation();
  return (
    <Screen>
      {position ? (
        <Offers position={position} />
      ) : (
        <Page>
          <Heading />
          <LocationNotice hint={t('nearby.privacy')} />
        </Page>
      )}
    </Screen>
  );
}
