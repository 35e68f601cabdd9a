import { useLiveUpdates } from './api/live';
import { useDeviceRegistration } from './push/deviceRegistration';

/** Runs the effects that last as long as a user is signed in. */
export function Background() {
  useLiveUpdates();
  useDeviceRegistration();
  return null;
}
