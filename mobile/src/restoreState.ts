import { createCache, type QueryCacheHandle } from './api/cache';
import { restoreLanguage } from './stores/language';
import { restoreSession, useSession } from './stores/session';

export interface RestoredState {
  cache: QueryCacheHandle;
  /** The app starts without whatever could not be restored, and shows these. */
  errors: unknown[];
}

/** Reads the session, the language and the cached responses from the device. Never rejects. */
export async function restoreState(): Promise<RestoredState> {
  const errors: unknown[] = [];
  const recordError = (error: unknown) => errors.push(error);

  const languageRestoration = restoreLanguage().catch(recordError);
  await restoreSession().catch(recordError);
  const cache = createCache(useSession.getState().session?.userId);
  // `App` reports a failed restoration, as it does for the cache of a later user.
  await Promise.allSettled([languageRestoration, cache.restoration]);
  return { cache, errors };
}
