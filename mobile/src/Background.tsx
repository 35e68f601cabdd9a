import { useLiveUpdates } from './api/live';

/** What runs beside the screens while someone is signed in. */
export function Background() {
  useLiveUpdates();
  return null;
}
