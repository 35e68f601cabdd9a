import type { Player } from '../apiClient';
import type { Stack } from '../stack';

export interface Demo {
  stack: Stack;
  /** Daan, the treasurer. */
  admin: Player;
  /** Every member with an account, the admin first. */
  players: Player[];
  getPlayer: (firstName: string) => Player;
  /** The team's date at `dayOffset` days from the real current date. */
  getDate: (dayOffset: number) => string;
  /** Uses a fixed seed, so every run creates the same data. */
  pickRandom: <Item>(items: readonly Item[]) => Item;
}

/** Steps run in descending order of `daysAgo`, with the server clock set back by that many days. */
export interface SeedStep {
  daysAgo: number;
  run: (demo: Demo) => Promise<unknown>;
}

export const FOUNDED_DAYS_AGO = 150;
