import { fileURLToPath } from 'node:url';

const here = (path: string) => fileURLToPath(new URL(path, import.meta.url));

export const DEV_WEB_BUILD = here('../dist');

/** The production web configuration, pointed at the entry that hands in the stand-ins. */
export const devWebConfig = {
  configFile: here('../../mobile/web/vite.config.mts'),
  root: here('../web'),
  logLevel: 'warn',
  build: { outDir: DEV_WEB_BUILD },
} as const;
