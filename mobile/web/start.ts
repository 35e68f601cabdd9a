import { formatMoney } from '@benchpot/domain/i18n/formats';
import { prefetchStartScreen } from '../src/api/prefetch';
import { getCurrentLanguage, translator } from '../src/i18n';
import { installPlatform, type AppAdapters } from '../src/platform';
import { browser } from '../src/platform/web';
import { watchStoredSession } from '../src/platform/web/secureStore';
import { restoreState } from '../src/restoreState';
import { restoreSession, useSession } from '../src/stores/session';
import './page.css';

/** Each step runs while the chunks of the later steps still download. */
async function loadApp(path: string) {
  const state = await restoreState();
  if (useSession.getState().session) prefetchStartScreen(state.cache.client, path);

  const { preloadScreenAt } = await import('../src/navigation/preloading');
  await preloadScreenAt(state.cache.client, path);
  // The browser loads its currency data at first use, which would otherwise delay the first render.
  formatMoney(0, 'EUR', getCurrentLanguage());

  const { renderApp } = await import('./renderApp');
  return { renderApp, state };
}

export async function startInBrowser(adapters: AppAdapters) {
  const container = document.getElementById('app');
  if (!container) throw new Error('index.html has no element with the id "app".');
  translator.on('languageChanged', language => (document.documentElement.lang = language));
  installPlatform({ ...browser, ...adapters });
  // A tab that kept an ended session would store its data again, or later clear the next session.
  watchStoredSession(() => {
    if (useSession.getState().session) void restoreSession();
  });

  // react-dom is requested last because it takes the least time to evaluate.
  const [{ createRoot }, { renderApp, state }] = await Promise.all([
    import('react-dom/client'),
    loadApp(location.pathname + location.search),
  ]);
  renderApp(createRoot(container), state);
}
