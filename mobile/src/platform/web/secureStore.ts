import type { SecureStore } from '..';

const KEY = 'benchpot.session';

// A browser has no keychain. The content policy keeps foreign scripts away from this storage.
export const secureStore: SecureStore = {
  read: () => Promise.resolve(localStorage.getItem(KEY)),
  write: secret => Promise.resolve(localStorage.setItem(KEY, secret)),
  clear: () => Promise.resolve(localStorage.removeItem(KEY)),
};

/** Calls `onChange` when another tab writes or clears the stored session. */
export function watchStoredSession(onChange: () => void) {
  addEventListener('storage', ({ key }) => {
    if (key === KEY) onChange();
  });
}
