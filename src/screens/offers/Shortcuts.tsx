import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';
import { PillButton } from '../../components/PillButton';
import { Strip } from '../../components/Strip';
import { useWords } from '../../components/useWords';
import { isDenied, locationWanted } from '../../redux/location/slice';
import { useLocation } from '../../redux/location/useAround';

/** The parts of the app that have no tab. */
export function Shortcuts() {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const { t } = useWords();
  const location = useLocation();
  function openNearby() {
    dispatch(locationWanted());
    navigation.navigate('Nearby');
  }
  return (
    <Strip>
      <PillButton
        icon="bar-chart"
        text={t('prices.title')}
        onPress={() => navigation.navigate('Prices')}
      />
      <PillButton
        icon="coffee"
        text={t('dining.title')}
        onPress={() => navigation.navigate('Dining')}
      />
      <PillButton icon="package" text={t('ads.title')} onPress={() => navigation.navigate('Ads')} />
      {!isDenied(location) && (
        <PillButton icon="map-pin" text={t('nearby.open')} onPress={openNearby} />
      )}
    </Strip>
  );
}
