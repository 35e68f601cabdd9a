import type { Clock } from '@benchpot/backend/ports/clock';

export interface StandInContext {
  /** Where this stand-in's own pages are served. */
  ownUrl: string;
  /** Where Benchpot is served. */
  benchpotUrl: string;
  clock: Clock;
}
