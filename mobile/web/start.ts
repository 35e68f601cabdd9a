import './withoutEval';
import { createElement } from 'react';
import { createRoot } from 'react-dom/client';
import { createApp } from '../App';
import { translator } from '../src/i18n';
import type { AppAdapters } from '../src/platform';
import { browser } from '../src/platform/web';
import './page.css';

export function startInBrowser(adapters: AppAdapters) {
  translator.on('languageChanged', language => (document.documentElement.lang = language));
  const root = document.body.appendChild(document.createElement('div'));
  root.id = 'app';
  createRoot(root).render(createElement(createApp({ ...browser, ...adapters })));
}
