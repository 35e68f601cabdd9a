import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Session } from '@benchpot/domain/contract/auth';
import { create } from 'zustand';
import { platform } from '../platform';

export const CACHE_KEY = 'benchpot.cache';

/** `undefined` until the secure store has been read. */
export const useSession = create<{ session: Session | null | undefined }>(() => ({
  session: undefined,
}));

export async function restoreSession() {
  let session: Session | null = null;
  try {
    session = JSON.parse((await platform().secureStore.read()) ?? 'null') as Session | null;
  } finally {
    useSession.setState({ session });
  }
}

export async function beginSession({ token, userId }: Session) {
  await platform().secureStore.write(JSON.stringify({ token, userId }));
  useSession.setState({ session: { token, userId } });
}

/** Forgets the token and everything that was fetched with it. */
export async function endSession() {
  useSession.setState({ session: null });
  const { secureStore, files } = platform();
  await Promise.all([secureStore.clear(), files.forget(), AsyncStorage.removeItem(CACHE_KEY)]);
}
