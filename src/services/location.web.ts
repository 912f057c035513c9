import { blockOf } from '../../contract/places.rules';
import { FIX_OPTIONS, type Located, type LocationPermission } from './locationTypes';

/** A page cannot open its browser's settings, so it has no use for `blocked`. */
const PERMISSIONS = { granted: 'granted', prompt: 'askable', denied: 'refused' } as const;

export const locationPermission = async (): Promise<LocationPermission> =>
  PERMISSIONS[(await navigator.permissions.query({ name: 'geolocation' })).state];

export const locate = () =>
  new Promise<Located>(answer =>
    navigator.geolocation.getCurrentPosition(
      ({ coords }) => answer(blockOf({ lat: coords.latitude, lng: coords.longitude })),
      error => answer(error.code === error.PERMISSION_DENIED ? 'refused' : 'noFix'),
      FIX_OPTIONS,
    ),
  );
