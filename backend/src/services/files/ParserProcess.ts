import { fork, type ChildProcess } from 'node:child_process';
import { isDeepStrictEqual } from 'node:util';

const IDLE_TIMEOUT_MS = 30_000;

export interface ParserOptions {
  /** A module that answers each message with one message. */
  entryPoint: URL;
  timeoutMs: number;
  heapLimitMegabytes: number;
  execArgv?: string[];
  env?: Record<string, string>;
  /** Keeps the process from serving any other team. */
  teamId?: string;
}

/** A child process that parses one file at a time under time and heap limits, and ends when idle. */
export class ParserProcess {
  private readonly child: ChildProcess;
  private killTimer: NodeJS.Timeout | undefined;
  private pending?: { resolve: (result: object) => void; reject: (error: Error) => void };

  constructor(private readonly options: ParserOptions) {
    const { entryPoint, heapLimitMegabytes, execArgv = [], env = {} } = options;
    this.child = fork(entryPoint, {
      env,
      execArgv: [...execArgv, `--max-old-space-size=${heapLimitMegabytes}`],
      serialization: 'advanced',
      stdio: 'ignore',
    });
    this.child.on('message', (result: object) => this.pending?.resolve(result));
    this.child.on('error', error => this.pending?.reject(error));
    this.child.on('close', (exitCode, signal) => {
      // The timeout and the heap limit both end the process with a signal.
      if (signal) this.pending?.resolve({ failure: 'killed' });
      else this.pending?.reject(new Error(`${entryPoint.href} exited with code ${exitCode}.`));
    });
    // An idle parser must not keep the server alive. It exits when its channel closes.
    this.child.unref();
    this.child.channel?.unref();
  }

  canServe(options: ParserOptions) {
    const isRunning = this.child.connected && !this.child.killed;
    return isRunning && isDeepStrictEqual(options, this.options);
  }

  async parseFile(request: object) {
    this.scheduleKill(this.options.timeoutMs);
    try {
      return await new Promise<object>((resolve, reject) => {
        this.pending = { resolve, reject };
        this.child.send(request);
      });
    } finally {
      this.pending = undefined;
      this.scheduleKill(IDLE_TIMEOUT_MS).unref();
    }
  }

  killProcess() {
    clearTimeout(this.killTimer);
    this.child.kill();
  }

  private scheduleKill(delayMs: number) {
    clearTimeout(this.killTimer);
    this.killTimer = setTimeout(() => this.killProcess(), delayMs);
    return this.killTimer;
  }
}
