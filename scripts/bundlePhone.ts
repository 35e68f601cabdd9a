import { execFile } from 'node:child_process';
import { mkdirSync, readdirSync, readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { promisify } from 'node:util';
import mobilePackage from '../mobile/package.json' with { type: 'json' };
import { assertNoDevModules } from './assertNoDevModules';

const PLATFORMS = ['android', 'ios'] as const;
type Platform = (typeof PLATFORMS)[number];

const OUTPUT_DIRECTORY = resolve('mobile/build');
const HERMES_COMPILERS: Partial<Record<NodeJS.Platform, string>> = {
  linux: 'linux64-bin/hermesc',
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

interface AutolinkingConfig {
  dependencies: Partial<Record<string, { platforms: Record<Platform, object | null> }>>;
}

const runProgram = promisify(execFile);

async function runReactNativeCli(...args: string[]) {
  const cliPath = resolve('node_modules/react-native/cli.js');
  return (await runProgram(process.execPath, [cliPath, ...args], { cwd: 'mobile' })).stdout;
}

const hasNativeCode = (packageName: string) =>
  readdirSync(`node_modules/${packageName}`).includes('android');

async function assertNativeModulesAreLinked() {
  const { dependencies } = JSON.parse(await runReactNativeCli('config')) as AutolinkingConfig;
  const nativeModules = Object.keys(mobilePackage.dependencies).filter(hasNativeCode);
  for (const platform of PLATFORMS) {
    const unlinked = nativeModules.filter(name => !dependencies[name]?.platforms[platform]);
    if (unlinked.length > 0) {
      throw new Error(`Autolinking for ${platform} misses ${unlinked.join(', ')}.`);
    }
  }
  console.log(`Autolinking finds all ${nativeModules.length} native modules.`);
}

async function createReleaseBundle(platform: Platform) {
  const bundlePath = `${OUTPUT_DIRECTORY}/${platform}.bundle.js`;
  await runReactNativeCli(
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    // As in Gradle and Xcode builds: Hermes compiles unminified source.
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${bundlePath}`,
    `--assets-dest=${OUTPUT_DIRECTORY}/${platform}`,
    `--sourcemap-output=${bundlePath}.map`,
  );
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')) as {
    sources: string[];
  };
  assertNoDevModules(platform, sources);
  return bundlePath;
}

async function compileWithHermes(bundlePath: string) {
  if (process.platform === 'linux' && process.arch !== 'x64') {
    console.warn(`Skipped Hermes: its Linux compiler is published for x64, not ${process.arch}.`);
    return;
  }
  const compilerPath = `node_modules/hermes-compiler/hermesc/${HERMES_COMPILERS[process.platform]}`;
  const bytecodePath = bundlePath.replace(/\.js$/, '.hbc');
  // Hermes rejects unsupported syntax before it optimises, which takes most of its time.
  await runProgram(compilerPath, ['-emit-binary', '-O0', '-w', '-out', bytecodePath, bundlePath]);
  console.log(`Hermes compiled ${bundlePath}.`);
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
await assertNativeModulesAreLinked();
await Promise.all(PLATFORMS.map(platform => createReleaseBundle(platform).then(compileWithHermes)));
