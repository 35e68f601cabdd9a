import type { PushMessage } from '@benchpot/domain/contract/notices';

export type PermissionStatus = 'granted' | 'denied' | 'undecided' | 'unsupported';

/** The system's notifications on this device. */
export interface Notifications {
  getPermission(): Promise<PermissionStatus>;
  /** Shows the system's permission prompt. */
  requestPermission(): Promise<PermissionStatus>;
  /** Undefined in a browser, where a page cannot open the settings. */
  openSettings?: () => Promise<void>;
  show(message: PushMessage): Promise<void>;
  /** Removes every displayed notification. */
  clear(): Promise<void>;
  /** Sets the handler for presses, including the one that launched the app. Call once, at startup. */
  onPress(handler: (path: string) => void): Promise<void>;
}
