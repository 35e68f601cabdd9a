import type { Session } from '@benchpot/domain/contract/auth';

/** Playwright storage state in which the web app at `origin` starts signed in with `session`. */
export function createStorageState(origin: string, session: Session | null) {
  if (!session) return undefined;
  const value = JSON.stringify({ token: session.token, userId: session.userId });
  return {
    cookies: [],
    origins: [{ origin, localStorage: [{ name: 'benchpot.session', value }] }],
  };
}
