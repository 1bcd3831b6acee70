import type { FunctionComponent } from 'react';

/** `path` is the route's link: `haiho://<path>`, a notification's `link`, and the browser's URL. */
export type RouteTable<Params> = Record<
  keyof Params,
  { path: string; component: FunctionComponent<never> }
>;
