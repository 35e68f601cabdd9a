import { startInBrowser } from './start';

// Installing downloads every screen, which must not compete with the first one for bandwidth.
const SERVICE_WORKER_DELAY_MS = 3000;

function registerServiceWorker() {
  navigator.serviceWorker.register('/sw.js').catch((error: unknown) => {
    console.warn('Service worker registration failed; the app will not start offline.', error);
  });
}

void startInBrowser({}).then(() => {
  if ('serviceWorker' in navigator) setTimeout(registerServiceWorker, SERVICE_WORKER_DELAY_MS);
});
