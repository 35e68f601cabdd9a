import { Router } from 'express';
import { asUser } from '../db/asUser';
import { getCaller } from '../middleware/caller';
import type { Runtime } from '../runtime';
import type { LiveUpdates } from '../services/liveUpdates';

const HEARTBEAT_MS = 25_000;

/** Server-sent events that name which of my teams changed. The app then fetches what it shows. */
export const liveRoutes = (runtime: Runtime, live: LiveUpdates) =>
  Router().get('/api/live', async (request, response) => {
    const open = new AbortController();
    response.on('close', () => open.abort());
    const { userId, teams } = await asUser(
      runtime,
      getCaller(request),
      {},
      async ({ db, user }) => ({
        userId: user.id,
        teams: await db.selectFrom('teams').select('id').execute(),
      }),
    );
    if (open.signal.aborted) return;

    response.writeHead(200, {
      'Content-Type': 'text/event-stream',
      'Cache-Control': 'no-store, no-transform',
      'X-Accel-Buffering': 'no',
    });
    response.write('event: ready\ndata: ready\n\n');
    const heartbeat = setInterval(() => response.write(':\n\n'), HEARTBEAT_MS);
    open.signal.addEventListener('abort', () => {
      clearInterval(heartbeat);
      response.end();
    });
    live.watch(
      userId,
      teams.map(team => team.id),
      { teamChanged: teamId => response.write(`data: ${teamId}\n\n`), end: () => open.abort() },
      open.signal,
    );
  });
