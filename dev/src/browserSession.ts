import type { Session } from '@benchpot/domain/contract/auth';

/**
 * An init script that signs a page in on its first visit to `origin` only, so that a sign-out lasts.
 * Playwright's `storageState` would load a second page in each context, which is slow.
 */
export function createSignInScript(origin: string, { token, userId }: Session) {
  const storedSession = JSON.stringify({ token, userId });
  return `if (location.origin === ${JSON.stringify(origin)} && !sessionStorage.hasSignedIn) {
    sessionStorage.hasSignedIn = true;
    localStorage.setItem('benchpot.session', ${JSON.stringify(storedSession)});
  }`;
}
