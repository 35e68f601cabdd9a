import { createElement } from 'react';
import { flushSync } from 'react-dom';
import type { Root } from 'react-dom/client';
import { App } from '../App';
import { listenForPushes } from '../src/push/listenForPushes';
import type { RestoredState } from '../src/restoreState';

export function renderApp(root: Root, initialState: RestoredState) {
  listenForPushes();
  // A browser's insets are measured after mounting. Without these, the first render would be empty.
  const initialMetrics = {
    insets: { top: 0, right: 0, bottom: 0, left: 0 },
    frame: { x: 0, y: 0, width: innerWidth, height: innerHeight },
  };
  // A scheduled render would wait while the browser writes its code cache.
  flushSync(() => root.render(createElement(App, { initialState, initialMetrics })));
}
