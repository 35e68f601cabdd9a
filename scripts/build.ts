import { build as buildWithEsbuild } from 'esbuild';
import { rm } from 'node:fs/promises';
import { build as buildWithVite, type Plugin } from 'vite';
import backendPackage from '../backend/package.json' with { type: 'json' };
import { productionPlugins } from './productionPlugins';
import { assertNoDevModules } from './assertNoDevModules';

async function buildServer() {
  const { metafile } = await buildWithEsbuild({
    entryPoints: {
      server: 'backend/server.ts',
      grantPremium: 'backend/grantPremium.ts',
      icsProcess: 'backend/src/services/calendar/icsProcess.js',
    },
    outdir: 'dist',
    bundle: true,
    splitting: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    // The domain workspace is TypeScript source, so it is the only package that is bundled.
    external: Object.keys(backendPackage.dependencies).filter(name => name !== '@benchpot/domain'),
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
