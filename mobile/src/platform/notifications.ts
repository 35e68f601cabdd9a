export interface Notifications {
  permission(): Promise<'granted' | 'denied' | 'undecided'>;
}
