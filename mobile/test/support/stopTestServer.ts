import { once } from 'node:events';

export default async function stopTestServer() {
  globalThis.testServerProcess.disconnect();
  await once(globalThis.testServerProcess, 'exit');
}
