import type { SystemBrowser } from '../browser';

// Navigating the current tab needs no user gesture, so pop-up blockers do not apply.
export const systemBrowser: SystemBrowser = {
  openUrl: url =>
    new Promise(resolve => {
      addEventListener('pageshow', () => resolve(), { once: true });
      location.assign(url);
    }),
};
