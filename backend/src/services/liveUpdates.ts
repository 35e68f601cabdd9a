import { EventEmitter } from 'node:events';
import pg from 'pg';
import { buildClientConfig } from '../db/connect';
import type { World } from '../runtime';

const RECONNECT_MS = 1000;

export interface Watcher {
  teamChanged: (teamId: string) => void;
  /** What they may see has changed, or changes may have been missed. */
  end: () => void;
}

/** Relays PostgreSQL's notifications, so a write on any server reaches the streams on this one. */
export async function listenForChanges({ settings, logger }: World) {
  const changes = new EventEmitter().setMaxListeners(0);
  let client: pg.Client;
  let retry: NodeJS.Timeout | undefined;
  const report = (error: Error) =>
    logger.warn({ reason: error.message }, 'live updates interrupted');

  async function listen() {
    client = new pg.Client({
      ...buildClientConfig(settings),
      connectionTimeoutMillis: settings.DATABASE_TIMEOUT_MS,
      keepAlive: true,
      // The system's default is two hours.
      keepAliveInitialDelayMillis: settings.DATABASE_TIMEOUT_MS,
    });
    client.on('error', report);
    client.on('notification', ({ channel, payload }) =>
      changes.emit(`${channel} ${payload}`, payload),
    );
    client.once('end', () => {
      retry = setTimeout(() => void listen().catch(report), RECONNECT_MS);
    });
    await client.connect();
    await client.query('listen team_changed; listen access_changed');
    changes.emit('restart');
  }
  await listen();

  function on(signal: AbortSignal, event: string, listener: (id: string) => void) {
    if (signal.aborted) return;
    changes.on(event, listener);
    signal.addEventListener('abort', () => changes.off(event, listener));
  }

  return {
    watch(userId: string, teamIds: string[], watcher: Watcher, until: AbortSignal) {
      on(until, 'restart', watcher.end);
      on(until, `access_changed ${userId}`, watcher.end);
      for (const teamId of teamIds) on(until, `team_changed ${teamId}`, watcher.teamChanged);
    },
    async stop() {
      changes.emit('restart');
      await client.end();
      clearTimeout(retry);
    },
  };
}

export type LiveUpdates = Awaited<ReturnType<typeof listenForChanges>>;
