import Geolocation from '@react-native-community/geolocation';
import { Platform } from 'react-native';
import {
  checkMultiple,
  PERMISSIONS,
  requestMultiple,
  type PermissionStatus,
} from 'react-native-permissions';
import { blockOf } from '../../contract/places.rules';
import { FIX_OPTIONS, type Located, type LocationPermission } from './locationTypes';

/** On Android the user may grant only the coarse one, which will do. */
const needed = () =>
  Platform.OS === 'ios'
    ? [PERMISSIONS.IOS.LOCATION_WHEN_IN_USE]
    : [PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION, PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION];

function permissionOf(answers: Record<string, PermissionStatus>): LocationPermission {
  const all = Object.values(answers);
  return all.includes('granted') ? 'granted' : all.includes('denied') ? 'askable' : 'blocked';
}

export const locationPermission = async () => permissionOf(await checkMultiple(needed()));

/** Asks for permission if it must. The position is rounded before anything else sees it. */
export async function locate(): Promise<Located> {
  const known = await locationPermission();
  const permission = known === 'askable' ? permissionOf(await requestMultiple(needed())) : known;
  if (permission !== 'granted') return permission === 'askable' ? 'refused' : 'blocked';
  Geolocation.setRNConfiguration({ skipPermissionRequests: true, locationProvider: 'auto' });
  return new Promise(answer =>
    Geolocation.getCurrentPosition(
      ({ coords }) => answer(blockOf({ lat: coords.latitude, lng: coords.longitude })),
      () => answer('noFix'),
      FIX_OPTIONS,
    ),
  );
}
