import NetInfo from '@react-native-community/netinfo';

// Its reachability probe calls a third party, and our own requests tell us more.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Reports the present state, then each change. */
export function watchConnection(onChange: (isOnline: boolean) => void): () => void {
  return NetInfo.addEventListener(({ isConnected }) => onChange(isConnected !== false));
}
