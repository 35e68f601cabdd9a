import type { ComponentType } from 'react';

export interface Route {
  /** The address, for the browser's bar and for links that open the phone app. */
  path: string;
  /** The web build fetches a screen when it is first needed. */
  load: () => Promise<{ default: ComponentType }>;
}

/** Parameters travel in the address, so they are all text. */
export type RouteTable<Params> = Record<keyof Params, Route>;
