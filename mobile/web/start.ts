import './withoutEval';
import { createElement } from 'react';
import { createRoot } from 'react-dom/client';
import { createApp } from '../App';
import type { AppAdapters } from '../src/platform';
import { browser } from '../src/platform/web';
import './page.css';

// Installing downloads every screen, which must not compete with the first one for bandwidth.
const SERVICE_WORKER_DELAY_MS = 3000;

function registerServiceWorker() {
  navigator.serviceWorker.register('/sw.js').catch((error: unknown) => {
    console.warn('Service worker registration failed; the app will not start offline.', error);
  });
}

export function startInBrowser(adapters: AppAdapters) {
  const root = document.body.appendChild(document.createElement('div'));
  root.id = 'app';
  createRoot(root).render(createElement(createApp({ ...browser, ...adapters })));
  if (import.meta.env.PROD && 'serviceWorker' in navigator) {
    setTimeout(registerServiceWorker, SERVICE_WORKER_DELAY_MS);
  }
}
