import type { ComponentType } from 'react';
import { useConnection } from '../stores/connection';
import type { SystemBrowser } from './browser';
import type { DateInputProps } from './dateInput';
import type { Camera, Files } from './files';
import type { Notifications } from './notifications';
import type { PremiumBilling } from './premiumBilling';
import type { PushGateway } from './pushGateway';
import type { SheetDragHandleProps } from './sheetDragHandle';

export interface SecureStore {
  read(): Promise<string | null>;
  write(secret: string): Promise<void>;
  clear(): Promise<void>;
}

export interface Sharing {
  /** Where there is no share sheet, the text is copied. */
  share(text: string): Promise<'shared' | 'copied' | 'cancelled'>;
  copy(text: string): Promise<void>;
}

/** What a phone and a browser each do in their own way. */
export interface Device {
  /** The server's origin. */
  serverUrl: string;
  /** Most preferred first. */
  locales(): readonly string[];
  watchConnection(onChange: (connected: boolean) => void): void;
  secureStore: SecureStore;
  sharing: Sharing;
  systemBrowser: SystemBrowser;
  files: Files;
  camera: Camera;
  notifications: Notifications;
  DateInput: ComponentType<DateInputProps>;
  /** Absent in a browser, where dragging down reloads the page. */
  SheetDragHandle?: ComponentType<SheetDragHandleProps>;
}

/** What whoever publishes the app plugs in. It works without them. */
export interface AppAdapters {
  push?: PushGateway;
  billing?: PremiumBilling;
}

export type Platform = Device & AppAdapters;

let installed: Platform | undefined;

export function installPlatform(implementation: Platform) {
  installed = implementation;
  installed.watchConnection(hasNetwork => useConnection.setState({ hasNetwork }));
}

export function platform(): Platform {
  if (!installed) throw new Error('The entry point has not handed in a platform.');
  return installed;
}
