import type { ComponentLoader } from '../components/ui/useLazyComponent';

/** A screen that is loaded when it is first needed: any but the start screens, Teams and Kitty. */
export interface Route {
  /** The address, for the browser's bar and for links that open the phone app. */
  path: string;
  load: ComponentLoader;
}

/** Parameters travel in the address, so they are all text. */
export type RouteTable<Params> = Record<Exclude<keyof Params, 'Teams' | 'Kitty'>, Route>;
