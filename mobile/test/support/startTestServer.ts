import { fork } from 'node:child_process';
import { once } from 'node:events';

/** The real server runs in a child process, because Jest's React Native environment cannot load it. */
export default async function startTestServer() {
  globalThis.testServerProcess = fork(`${__dirname}/testServer.mts`, {
    execArgv: ['--import=tsx'],
  });
  const [testServer] = await once(globalThis.testServerProcess, 'message');
  process.env.TEST_SERVER = JSON.stringify(testServer);
}
