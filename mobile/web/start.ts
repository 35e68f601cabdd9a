import { formatMoney } from '@benchpot/domain/i18n/formats';
import { prefetchStartScreen } from '../src/api/prefetch';
import { getCurrentLanguage, translator } from '../src/i18n';
import { installPlatform, type AppAdapters } from '../src/platform';
import { browser } from '../src/platform/web';
import { restoreState } from '../src/restoreState';
import { useSession } from '../src/stores/session';
import './page.css';

/** Starts in three chunks, so that the first two do their work while the largest still downloads. */
export async function startInBrowser(adapters: AppAdapters) {
  const path = location.pathname + location.search;
  translator.on('languageChanged', language => (document.documentElement.lang = language));
  installPlatform({ ...browser, ...adapters });
  const state = await restoreState();
  if (useSession.getState().session) prefetchStartScreen(state.cache.client, path);

  const { preloadScreenAt } = await import('../src/navigation/preloading');
  await preloadScreenAt(path);
  // The browser loads its currency data at first use, which would otherwise delay the first render.
  formatMoney(0, 'EUR', getCurrentLanguage());

  const { renderApp } = await import('./renderApp');
  renderApp(state);
}
