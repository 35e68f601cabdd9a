const UPDATE_CHECK_INTERVAL_MS = 60 * 60_000;
/** The team list and a team's tabs. */
const PATH_WITHOUT_FORM = /^\/(teams\/[\w-]{36}\/?(fines|costs|calendar|more)?)?$/;

function hasUserInput() {
  const fields = Array.from(document.querySelectorAll<HTMLInputElement>('input, textarea'));
  return fields.some(field => field.value !== '') || !!document.querySelector('[role="dialog"]');
}

/** A new service worker would otherwise wait until every tab has closed, also across reloads. */
function activateUpdates(registration: ServiceWorkerRegistration) {
  const activateWaitingWorker = () => registration.waiting?.postMessage({ type: 'SKIP_WAITING' });
  const watchInstallingWorker = () =>
    registration.installing?.addEventListener('statechange', activateWaitingWorker);
  activateWaitingWorker();
  watchInstallingWorker();
  registration.addEventListener('updatefound', watchInstallingWorker);
}

/** The browser itself checks only when a page loads. */
function scheduleUpdateChecks(registration: ServiceWorkerRegistration) {
  function checkForUpdate() {
    registration.update().catch((error: unknown) => {
      console.warn('The service worker update check failed; it will be repeated.', error);
    });
  }
  setInterval(checkForUpdate, UPDATE_CHECK_INTERVAL_MS);
  document.addEventListener('visibilitychange', checkForUpdate);
}

/** Once a new release is active, reloads when the user returns to a screen that has no input. */
function reloadAfterUpdate() {
  let hadController = !!navigator.serviceWorker.controller;
  let isOutdated = false;
  navigator.serviceWorker.addEventListener('controllerchange', () => {
    isOutdated = hadController;
    hadController = true;
  });
  document.addEventListener('visibilitychange', () => {
    if (!isOutdated || document.visibilityState !== 'visible') return;
    if (PATH_WITHOUT_FORM.test(location.pathname) && !hasUserInput()) location.reload();
  });
}

/** Call after the screens have been preloaded: activating an update deletes this release's chunks. */
export async function registerServiceWorker() {
  const registration = await navigator.serviceWorker.register('/sw.js');
  reloadAfterUpdate();
  activateUpdates(registration);
  scheduleUpdateChecks(registration);
}

/** A chunk of a replaced release can never load, so only a reload helps. */
export async function reloadIfReleaseIsReplaced() {
  const { status } = await fetch(import.meta.url, { cache: 'no-store' });
  if (status === 404 && !hasUserInput()) location.reload();
}
