import { relative, sep } from 'node:path';

/** Throws when a production bundle includes a module from `dev/`. */
export function assertNoDevModules(bundleName: string, modulePaths: readonly string[]) {
  if (modulePaths.length === 0) throw new Error(`The ${bundleName} bundle lists no modules.`);
  const devModules = modulePaths.filter(path => relative('.', path).startsWith(`dev${sep}`));
  if (devModules.length > 0) {
    throw new Error(`The ${bundleName} bundle includes dev modules: ${devModules.join(', ')}`);
  }
}
