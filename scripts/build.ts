import { build as buildWithEsbuild } from 'esbuild';
import { rm } from 'node:fs/promises';
import { build as buildWithVite, type Plugin } from 'vite';
import backendPackage from '../backend/package.json' with { type: 'json' };
import { productionPlugins } from './productionPlugins';
import { assertNoDevModules } from './assertNoDevModules';

// The domain workspace is TypeScript source. The others are hundreds of small ES modules, which take
// less memory once they are joined and tree-shaken.
const BUNDLED_PACKAGES = ['@benchpot/domain', 'date-fns', 'kysely', 'zod'];

async function buildServer() {
  const { metafile } = await buildWithEsbuild({
    entryPoints: {
      server: 'backend/server.ts',
      grantPremium: 'backend/grantPremium.ts',
      icsProcess: 'backend/src/services/calendar/icsProcess.js',
      importProcess: 'backend/src/services/importProcess.ts',
    },
    outdir: 'dist',
    bundle: true,
    splitting: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    external: Object.keys(backendPackage.dependencies).filter(
      name => !BUNDLED_PACKAGES.includes(name),
    ),
    metafile: true,
  });
  assertNoDevModules('server', Object.keys(metafile.inputs));
}

const devModuleCheck: Plugin = {
  name: 'dev-module-check',
  generateBundle() {
    assertNoDevModules('web', [...this.getModuleIds()]);
  },
};

await rm('dist', { recursive: true, force: true });
await buildServer();
await buildWithVite({
  configFile: 'mobile/web/vite.config.mts',
  plugins: [devModuleCheck, productionPlugins],
  logLevel: 'warn',
});
console.log('Built the server and the web app in dist/.');
