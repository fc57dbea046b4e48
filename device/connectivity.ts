import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

// The default reachability probe polls a third-party host.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Returns the unsubscribe function. An unknown connection state counts as online. */
export function subscribeToConnectivity(listener: (isOnline: boolean) => void): () => void {
  const removeNetInfoListener = NetInfo.addEventListener(({ isConnected }) =>
    listener(isConnected !== false),
  );
  // iOS sends no event for a connection change that happens while the app is in the background.
  const appStateSubscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') void NetInfo.refresh();
  });
  return () => {
    removeNetInfoListener();
    appStateSubscription.remove();
  };
}
