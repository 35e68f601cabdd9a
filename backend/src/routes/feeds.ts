import { secretToken } from '@benchpot/domain/contract/fields';
import { Router } from 'express';
import { asSystem } from '../db/asSystem';
import { found } from '../refusals';
import type { Runtime } from '../runtime';

export const createFeedRouter = (runtime: Runtime) =>
  Router().get('/api/calendar-feeds/:token.ics', async (request, response) => {
    const token = found(secretToken.safeParse(request.params.token).data);
    const { renderFeed } = await import('../controllers/events/renderFeed');
    const calendar = await asSystem(runtime, scope => renderFeed(scope, token));
    response.type('text/calendar').set('X-Robots-Tag', 'noindex').send(calendar);
  });
