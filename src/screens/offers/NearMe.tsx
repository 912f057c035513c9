import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';
import { IconButton } from '../../components/Button';
import { useWords } from '../../components/useWords';
import { isDenied, locationWanted } from '../../redux/location/slice';
import { useLocation } from '../../redux/location/useAround';

export function NearMe() {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const { t } = useWords();
  function open() {
    dispatch(locationWanted());
    navigation.navigate('Nearby');
  }
  return (
    !isDenied(useLocation()) && (
      <IconButton icon="map-pin" label={t('nearby.open')} onPress={open} />
    )
  );
}
