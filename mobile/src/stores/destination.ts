import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

/** Where someone was headed when they had to sign in first. It outlasts a restart. */
export const useDestination = create<{ path: string | null }>()(
  persist((): { path: string | null } => ({ path: null }), {
    name: 'benchpot.destination',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export function setDestination(path: string | null) {
  useDestination.setState({ path });
}
