import { spawn } from 'node:child_process';
import { randomInt } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { fileURLToPath } from 'node:url';
import rootPackage from '../../../package.json' with { type: 'json' };

export const ROOT_DIRECTORY = fileURLToPath(new URL('../../..', import.meta.url));

// Below the ephemeral range, where another socket could take the port before the server binds it.
const MIN_PORT = 11_000;
const MAX_PORT = 32_000;

export async function findFreePort(): Promise<number> {
  const port = randomInt(MIN_PORT, MAX_PORT);
  const server = createServer().listen(port, '127.0.0.1');
  try {
    await once(server, 'listening');
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code === 'EADDRINUSE') return findFreePort();
    throw error;
  }
  await once(server.close(), 'close');
  return port;
}

/** Runs the command of `npm start`. Rejects with its output when it exits before it serves. */
export async function startServerProcess(env: Record<string, string>) {
  const nodeArguments = rootPackage.scripts.start
    .split(' ')
    .slice(1)
    .filter(argument => !argument.startsWith('--env-file'));
  const child = spawn(process.execPath, nodeArguments, { cwd: ROOT_DIRECTORY, env });
  const exitCode = once(child, 'close').then(([code]) => code as number | null);
  const outputChunks: string[] = [];
  const getOutput = () => outputChunks.join('');

  await new Promise<void>((resolve, reject) => {
    for (const stream of [child.stdout, child.stderr]) {
      stream.setEncoding('utf8').on('data', (chunk: string) => {
        outputChunks.push(chunk);
        if (chunk.includes('"msg":"Serving ')) resolve();
      });
    }
    exitCode.then(code => reject(new Error(`Exit code ${code}: ${getOutput()}`)), reject);
  });

  return {
    url: `http://127.0.0.1:${env.PORT}`,
    pid: child.pid,
    exitCode,
    getOutput,
    stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      return exitCode;
    },
  };
}

export type ServerProcess = Awaited<ReturnType<typeof startServerProcess>>;
