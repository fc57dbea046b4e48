import { useDrawerStatus } from 'expo-router/drawer';

/** A closed drawer stays mounted off screen, where its controls must not take keyboard focus. */
export function useDrawerTabIndex(): 0 | -1 {
  return useDrawerStatus() === 'open' ? 0 : -1;
}
