import NetInfo from '@react-native-community/netinfo';

/** True on mobile data, on Wi-Fi that Android reports as metered, and on an unknown connection. */
export async function isConnectionMetered(): Promise<boolean> {
  const { details } = await NetInfo.fetch();
  return details?.isConnectionExpensive ?? true;
}
