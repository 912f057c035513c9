import NetInfo from '@react-native-community/netinfo';
import { watchForeground } from './foreground';

// Its reachability probe calls a third party, and our own requests tell us more.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Reports the present state, then each change. */
export function watchConnection(onChange: (isOnline: boolean) => void): () => void {
  const stops = [
    NetInfo.addEventListener(({ isConnected }) => onChange(isConnected !== false)),
    // iOS tells an app in the background of no change. A refresh reaches the listener above.
    watchForeground(() => void NetInfo.refresh().catch(() => onChange(true))),
  ];
  return () => stops.forEach(stop => stop());
}
