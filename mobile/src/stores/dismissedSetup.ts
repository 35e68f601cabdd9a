import AsyncStorage from '@react-native-async-storage/async-storage';
import { useSyncExternalStore } from 'react';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

interface DismissedSetup {
  teamIds: string[];
}

/** The teams whose skipped set-up steps were dismissed on this device. */
const useDismissedSetup = create<DismissedSetup>()(
  persist((): DismissedSetup => ({ teamIds: [] }), {
    name: 'benchpot.dismissedSetup',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

/** Also true until the storage has been read, so that dismissed steps do not flash at startup. */
export function useIsSetupDismissed(teamId: string) {
  const { onFinishHydration, hasHydrated } = useDismissedSetup.persist;
  const isHydrated = useSyncExternalStore(onFinishHydration, hasHydrated);
  const isDismissed = useDismissedSetup(state => state.teamIds.includes(teamId));
  return !isHydrated || isDismissed;
}

export function dismissSetup(teamId: string) {
  useDismissedSetup.setState(state => ({ teamIds: [...state.teamIds, teamId] }));
}
