import { useNavigation } from '@react-navigation/native';
import { ScrollView, StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';
import { PillButton } from '../../components/PillButton';
import { space } from '../../components/theme';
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
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.pills}
    >
      <PillButton
        icon="coffee"
        text={t('dining.title')}
        onPress={() => navigation.navigate('Dining')}
      />
      <PillButton icon="package" text={t('ads.title')} onPress={() => navigation.navigate('Ads')} />
      {!isDenied(location) && (
        <PillButton icon="map-pin" text={t('nearby.open')} onPress={openNearby} />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { marginHorizontal: -space.l, flexGrow: 0 },
  pills: { gap: space.s, paddingHorizontal: space.l },
});
