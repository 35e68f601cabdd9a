import react from '@vitejs/plugin-react';
import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vite';
import { VitePWA, type VitePWAOptions } from 'vite-plugin-pwa';

const extensions = [
  '.web.tsx',
  '.web.ts',
  '.web.mjs',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.json',
];

// React Native libraries ship JSX in .js files.
const moduleTypes = { '.js': 'jsx' } as const;

const pwaOptions: Partial<VitePWAOptions> = {
  // start.ts registers the service worker, after the first screen has loaded.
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
    navigateFallbackDenylist: [/^\/(api|dev|\.well-known)\//],
    inlineWorkboxRuntime: true,
    clientsClaim: true,
  },
};

const resolvePath = (path: string) => fileURLToPath(new URL(path, import.meta.url));

export default defineConfig(({ mode }) => ({
  root: resolvePath('.'),
  publicDir: resolvePath('public'),
  plugins: [react(), VitePWA(pwaOptions)],
  define: { __DEV__: mode === 'development', global: 'globalThis' },
  resolve: { alias: [{ find: /^react-native$/, replacement: 'react-native-web' }], extensions },
  optimizeDeps: { rolldownOptions: { resolve: { extensions }, moduleTypes } },
  build: {
    outDir: resolvePath('../../dist/web'),
    emptyOutDir: true,
    chunkSizeWarningLimit: 1000,
    rolldownOptions: { moduleTypes },
  },
}));
