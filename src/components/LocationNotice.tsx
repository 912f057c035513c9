import { useDispatch } from 'react-redux';
import { locationWanted } from '../redux/location/slice';
import { useLocation } from '../redux/location/useAround';
import { Notice } from './Notice';
import { useWords } from './useWords';

/** Why there is no position, and the way to one. `hint` says what the screen does meanwhile. */
export function LocationNotice({ hint }: { hint: string }) {
  const { t } = useWords();
  const dispatch = useDispatch();
  const { status, position } = useLocation();
  if (position || status === 'unknown' || status === 'found') return null;

  const label = t(
    status === 'blocked'
      ? 'common.systemSettings'
      : status === 'noFix'
        ? 'common.retry'
        : 'location.use',
  );
  return (
    <Notice
      tone="muted"
      icon="map-pin"
      text={t(`location.${status}`)}
      hint={hint}
      action={
        status === 'locating' ? undefined : { label, onPress: () => dispatch(locationWanted()) }
      }
    />
  );
}
