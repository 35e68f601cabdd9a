import { compression } from 'vite-plugin-compression2';
import { VitePWA } from 'vite-plugin-pwa';
import { startupPlugins } from './startupPlugins';

const serviceWorkerPlugin = VitePWA({
  // mobile/web/main.ts registers the service worker, after the first screen has loaded.
  injectRegister: false,
  manifest: {
    name: 'Benchpot',
    short_name: 'Benchpot',
    description: 'The team kitty that keeps itself.',
    theme_color: '#024BAB',
    background_color: '#024BAB',
    icons: [
      { src: '/icon-192.png', sizes: '192x192', type: 'image/png' },
      { src: '/icon-512.png', sizes: '512x512', type: 'image/png', purpose: 'any maskable' },
    ],
  },
  workbox: {
    globPatterns: ['**/*.{html,js,css,svg,woff2}'],
    navigateFallbackDenylist: [/^\/(api|\.well-known)\//],
    inlineWorkboxRuntime: true,
    clientsClaim: true,
  },
});

const brotliPlugin = compression({
  algorithms: ['brotliCompress'],
  include: /^assets\/.*\.(js|css)$/,
});

export const productionPlugins = [startupPlugins, serviceWorkerPlugin, brotliPlugin];
