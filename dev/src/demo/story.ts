import type { Player } from '../apiClient';
import type { Stack } from '../stack';

export interface Demo {
  stack: Stack;
  /** Daan, the treasurer. */
  admin: Player;
  /** Everyone with an account, the admin first. */
  players: Player[];
  /** By first name. */
  player: (name: string) => Player;
  /** The team's date, that many days from the real today. */
  day: (offset: number) => string;
  /** Seeded, so every demo is the same. */
  pick: <Item>(items: readonly Item[]) => Item;
}

/** Something that happened in the demo team. Scenes run oldest first, with the clock set back. */
export interface Scene {
  daysAgo: number;
  play: (demo: Demo) => Promise<unknown>;
}

export const FOUNDED_DAYS_AGO = 150;
