import { Platform, TurboModuleRegistry, type TurboModule } from 'react-native';
import { registerPhoneApp } from '../../mobile/registerPhoneApp';
import { appStandIns } from '../app';

const DEV_SERVER_PORT = 3000;

interface SourceCodeModule extends TurboModule {
  getConstants(): { scriptURL: string };
}

/** `npm run dev` runs on the host that served this bundle. */
function getDevServerUrl() {
  const { scriptURL } =
    TurboModuleRegistry.getEnforcing<SourceCodeModule>('SourceCode').getConstants();
  const host = /^https?:\/\/([^:/]+)/.exec(scriptURL)?.[1];
  if (!host) {
    throw new Error(
      `This ${Platform.OS} debug build needs Metro, but was loaded from ${scriptURL}.`,
    );
  }
  return `http://${host}:${DEV_SERVER_PORT}`;
}

registerPhoneApp(getDevServerUrl(), appStandIns);
