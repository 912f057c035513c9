import {
  findFocusedRoute,
  getActionFromState,
  getStateFromPath,
  type LinkingOptions,
  type NavigationContainerRef,
} from '@react-navigation/native';
import { useEffect } from 'react';
import { useDispatch } from 'react-redux';
import { PushBanner } from '../components/PushBanner';
import { useAppSelector } from '../redux/hooks';
import { notificationOpened, pushArrived } from '../redux/notifications/slice';
import { toastShown } from '../redux/toast/slice';
import type { StackParams } from '../utils/routes';

interface Props {
  navigation: NavigationContainerRef<StackParams>;
  config: LinkingOptions<StackParams>['config'];
}

/** Undefined for a path that this version, or this user, has no screen for. */
const stateOf = (targetRoute: string, config: Props['config']) =>
  config && getStateFromPath(targetRoute, { ...config, path: undefined });

function isShowing({ navigation, config }: Props, targetRoute: string): boolean {
  const state = stateOf(targetRoute, config);
  const [wanted, current] = [state && findFocusedRoute(state), navigation.getCurrentRoute()];
  return (
    wanted?.name === current?.name &&
    JSON.stringify(wanted?.params) === JSON.stringify(current?.params)
  );
}

/** Opens the screen of a notification that was tapped: in the inbox, on the banner or in the system's tray. */
export function TappedRoute({ navigation, config }: Props) {
  const dispatch = useDispatch();
  const { tapped, arrived } = useAppSelector(state => state.notifications);

  useEffect(() => {
    if (!tapped) return;
    const state = stateOf(tapped.targetRoute, config);
    const action = state && getActionFromState(state, config);
    if (action) navigation.dispatch(action);
    else dispatch(toastShown('inbox.gone'));
    dispatch(notificationOpened(tapped));
  }, [config, dispatch, navigation, tapped]);

  // The screen in front shows this news itself.
  const isOld = arrived && isShowing({ navigation, config }, arrived.targetRoute);
  useEffect(() => {
    if (isOld) dispatch(pushArrived(undefined));
  }, [dispatch, isOld]);

  return arrived && !isOld && <PushBanner push={arrived} />;
}
