import { registerServiceWorker, reloadIfReleaseIsReplaced } from './releases';
import { startInBrowser } from './start';

// Installing downloads every screen, which must not compete with the first one for bandwidth.
const SERVICE_WORKER_DELAY_MS = 3000;

function startServiceWorker() {
  registerServiceWorker().catch((error: unknown) => {
    console.warn('Service worker registration failed; the app will not start offline.', error);
  });
}

addEventListener('vite:preloadError', () => {
  reloadIfReleaseIsReplaced().catch((error: unknown) => {
    console.warn('A chunk failed to load, and so did the check for a new release.', error);
  });
});

void startInBrowser({}).then(() => {
  if ('serviceWorker' in navigator) setTimeout(startServiceWorker, SERVICE_WORKER_DELAY_MS);
});
