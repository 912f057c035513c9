import { useDispatch } from 'react-redux';
import { useAppSelector } from '../redux/hooks';
import { offerDeclined, pushWanted } from '../redux/notifications/slice';
import { Notice } from './Notice';
import { useWords } from './useWords';

/**
 * The way to the system's question about push, which can be asked only once or twice. With a `reason`, it is
 * an offer at a fitting moment, made until it is declined. Without one, it says that push is off.
 */
export function PushOffer({ reason }: { reason?: string }) {
  const { t } = useWords();
  const dispatch = useDispatch();
  const { permission, isOfferDeclined } = useAppSelector(state => state.notifications);
  const isBlocked = permission === 'blocked';
  if (permission === 'granted' || permission === 'unavailable') return null;
  if (reason && (isOfferDeclined || isBlocked)) return null;

  return (
    <Notice
      tone="muted"
      icon={reason ? 'bell' : 'bell-off'}
      text={reason ?? t('push.off')}
      hint={reason ? undefined : t('push.offHint')}
      action={{
        label: t(isBlocked ? 'common.systemSettings' : 'push.turnOn'),
        onPress: () => dispatch(pushWanted()),
      }}
      otherAction={
        reason ? { label: t('push.notNow'), onPress: () => dispatch(offerDeclined()) } : undefined
      }
    />
  );
}
