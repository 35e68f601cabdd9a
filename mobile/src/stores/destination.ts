import { isAppPath } from '@benchpot/domain/rules/signIn';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

/** The path to open after sign-in. It is persisted across restarts. */
export const useDestination = create<{ path: string | null }>()(
  persist((): { path: string | null } => ({ path: null }), {
    name: 'benchpot.destination',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

/** A `path` that is not inside the app clears the destination, like null. */
export function setDestination(path: string | null) {
  useDestination.setState({ path: path && isAppPath(path) ? path : null });
}
