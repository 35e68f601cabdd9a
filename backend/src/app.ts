import compression from 'compression';
import express from 'express';
import helmet from 'helmet';
import { handlers } from './controllers';
import { errorReplies } from './middleware/errorReplies';
import { requestLog } from './middleware/requestLog';
import { notFound } from './refusals';
import { createAvatarRouter } from './routes/avatars';
import { createExportRouter } from './routes/exports';
import { createFeedRouter } from './routes/feeds';
import { healthRoutes } from './routes/health';
import { liveRoutes } from './routes/live';
import { mountEndpoints } from './routes/mountEndpoints';
import { createOpenApiRouter } from './routes/openApi';
import { createPhotoRouter } from './routes/photos';
import { createUnsubscribeRouter } from './routes/unsubscribe';
import { createWebhookRouter } from './routes/webhooks';
import type { Runtime } from './runtime';
import type { LiveUpdates } from './services/liveUpdates';

export function createApp(runtime: Runtime, live: LiveUpdates) {
  const app = express();
  app.set('trust proxy', runtime.settings.TRUSTED_PROXIES);
  app.set('etag', false);
  // Otherwise Express's own error page shows a stack trace unless NODE_ENV is set.
  app.set('env', 'production');
  app.use(requestLog(runtime.logger), compression());
  app.use('/api', helmet(), (_request, response, next) => {
    response.set('Cache-Control', 'no-store');
    next();
  });

  // Webhooks are verified on their raw bytes, so they come before the JSON parser.
  app.use(healthRoutes(runtime), createWebhookRouter(runtime));
  app.use('/api', express.json({ limit: '5mb' }));
  app.use(mountEndpoints(runtime, handlers), liveRoutes(runtime, live));
  app.use(
    createAvatarRouter(runtime),
    createPhotoRouter(runtime),
    createFeedRouter(runtime),
    createExportRouter(runtime),
    createUnsubscribeRouter(runtime),
    createOpenApiRouter(runtime.settings.PUBLIC_URL),
  );
  app.use('/api', () => {
    throw notFound();
  });
  app.use(errorReplies(runtime.logger));
  return app;
}
