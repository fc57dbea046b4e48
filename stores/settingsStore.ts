import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { getDeviceLanguage, getDeviceUnits } from '@/device/locale';
import { DEFAULT_RADIUS_KM, type SearchRadiusKm } from '@/domain/search/types';
import type { UnitSystem } from '@/domain/units/unitFormatter';

export interface UserSettings {
  /** ISO 8601 timestamp. */
  safetyAcceptedAt: string | null;
  units: UnitSystem;
  language: string;
  lastRadiusKm: SearchRadiusKm;
}

export const useSettingsStore = create<UserSettings>()(
  persist(
    (): UserSettings => ({
      safetyAcceptedAt: null,
      units: getDeviceUnits(),
      language: getDeviceLanguage(),
      lastRadiusKm: DEFAULT_RADIUS_KM,
    }),
    {
      name: 'settings',
      version: 1,
      storage: createJSONStorage(() => AsyncStorage),
      skipHydration: true,
    },
  ),
);

export async function loadSettings(): Promise<void> {
  await useSettingsStore.persist.rehydrate();
}

/** Applies `changes` at once. Resolves to false when they could not be stored for the next launch. */
export async function updateSettings(changes: Partial<UserSettings>): Promise<boolean> {
  try {
    await useSettingsStore.setState(changes);
    return true;
  } catch {
    return false;
  }
}
