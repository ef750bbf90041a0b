import AsyncStorage from '@react-native-async-storage/async-storage';
import type { UnitSystem } from '@shotline/core/units/units';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;

interface Preferences {
  theme: (typeof THEME_PREFERENCES)[number];
  unitSystem: UnitSystem;
}

/** Device-wide display preferences. RootProvider hydrates the store before the first screen renders. */
export const usePreferenceStore = create<Preferences>()(
  persist((): Preferences => ({ theme: 'system', unitSystem: 'metric' }), {
    name: 'preferences',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

export function useUnitSystem(): UnitSystem {
  return usePreferenceStore((state) => state.unitSystem);
}
