import react from '@vitejs/plugin-react';
import { fileURLToPath } from 'node:url';
import { defineConfig, type Rolldown } from 'vite';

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

// A module goes to the first group that needs it. A few large chunks load faster than one per screen.
const chunkGroups: Rolldown.CodeSplittingGroup[] = [
  { name: 'startup', test: /web[\\/]main/ },
  // This also holds what `app` shares with `reactDom` and `reads`, so that none waits for another.
  {
    name: 'routes',
    test: /navigation[\\/]preloading|react-dom[\\/]index|rules[\\/](amounts|charges|goals|names|permissions)\./,
  },
  { name: 'reactDom', test: /react-dom[\\/](client|cjs[\\/]react-dom-client)/ },
  { name: 'app', test: /web[\\/]renderApp/ },
  { name: 'nl-start', test: /i18n[\\/]nl[\\/]start/ },
  { name: 'de-start', test: /i18n[\\/]de[\\/]start/ },
  // These two import no UI, so a linked screen's data is requested while `app` downloads.
  { name: 'schemas', test: /contract[\\/](auth|invites)/ },
  { name: 'reads', test: /api[\\/]fetchScreenReads/ },
  { name: 'signIn', test: /screens[\\/]auth|JoinScreen/ },
  { name: 'pay', test: /screens[\\/](payments|statement)/ },
  { name: 'tabs', test: /(Fines|Costs|Calendar|More)Screen|NextEventCard/ },
  { name: 'screens', test: /src[\\/]screens/ },
];

// These packages do not declare `sideEffects: false`, so their unused modules would be bundled.
const treeshake = {
  moduleSideEffects: [{ test: /node_modules[\\/](react-native-svg|idb)[\\/]/, sideEffects: false }],
};

const resolvePath = (path: string) => fileURLToPath(new URL(path, import.meta.url));

export default defineConfig(({ mode }) => ({
  root: resolvePath('.'),
  publicDir: resolvePath('public'),
  plugins: [react()],
  define: { __DEV__: mode === 'development', global: 'globalThis' },
  resolve: { alias: [{ find: /^react-native$/, replacement: 'react-native-web' }], extensions },
  optimizeDeps: { rolldownOptions: { resolve: { extensions }, moduleTypes } },
  build: {
    outDir: resolvePath('../../dist/web'),
    emptyOutDir: true,
    chunkSizeWarningLimit: 700,
    // React Navigation imports images for headers that the app does not show.
    assetsInlineLimit: 0,
    rolldownOptions: { moduleTypes, treeshake, output: { codeSplitting: { groups: chunkGroups } } },
  },
}));
