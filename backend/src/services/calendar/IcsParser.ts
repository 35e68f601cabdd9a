import { fork, type ChildProcess } from 'node:child_process';

const ENTRY_POINT = new URL('./icsProcess.js', import.meta.url);
const PARSE_TIMEOUT_MS = 5000;
const IDLE_TIMEOUT_MS = 30_000;
const HEAP_LIMIT_MEGABYTES = 96;

/** A child process that parses one file at a time under time and heap limits, and ends when idle. */
export class IcsParser {
  private readonly child: ChildProcess;
  private killTimer: NodeJS.Timeout | undefined;
  private pending?: { resolve: (result: unknown) => void; reject: (error: Error) => void };

  constructor(
    private readonly teamId: string,
    private readonly timeZone: string,
  ) {
    this.child = fork(ENTRY_POINT, {
      env: { TZ: timeZone },
      execArgv: [`--max-old-space-size=${HEAP_LIMIT_MEGABYTES}`],
      stdio: 'ignore',
    });
    this.child.on('message', result => this.pending?.resolve(result));
    this.child.on('error', error => this.pending?.reject(error));
    this.child.on('close', (exitCode, signal) => {
      // The timeout and the heap limit both end the process with a signal.
      if (signal) this.pending?.resolve({ failure: 'killed' });
      else this.pending?.reject(new Error(`icsProcess.js exited with code ${exitCode}.`));
    });
    // An idle parser must not keep the server alive. It exits when its channel closes.
    this.child.unref();
    this.child.channel?.unref();
  }

  /** A file could corrupt the state of its process, so no process serves two teams. */
  canServe(teamId: string, timeZone: string) {
    const isRunning = this.child.connected && !this.child.killed;
    return isRunning && teamId === this.teamId && timeZone === this.timeZone;
  }

  async parseFile(request: object) {
    this.scheduleKill(PARSE_TIMEOUT_MS);
    try {
      return await new Promise<unknown>((resolve, reject) => {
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
