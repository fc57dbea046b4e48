import NetInfo from '@react-native-community/netinfo';

// The default reachability probe polls a third-party host.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Returns the unsubscribe function. An unknown connection state counts as online. */
export function subscribeToConnectivity(listener: (isOnline: boolean) => void): () => void {
  return NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
}
