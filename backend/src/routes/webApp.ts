import { Router } from 'express';
import serveCompressed from 'express-static-gzip';
import helmet from 'helmet';
import { join } from 'node:path';
import { MAIL_LOGO_PATH } from '../services/mail/layout';

const securityHeaders = helmet({
  contentSecurityPolicy: {
    useDefaults: false,
    directives: {
      defaultSrc: ["'self'"],
      // react-native-web writes its style sheet at run time.
      styleSrc: ["'self'", "'unsafe-inline'"],
      imgSrc: ["'self'", 'blob:', 'data:'],
      objectSrc: ["'none'"],
      baseUri: ["'none'"],
      formAction: ["'self'"],
      frameAncestors: ["'none'"],
    },
  },
});

/** Serves the web build in `directory`. A path that is not a file gets the app's `index.html`. */
export function createWebAppRouter(directory: string) {
  const serveHashedAssets = serveCompressed(join(directory, 'assets'), {
    enableBrotli: true,
    orderPreference: ['br'],
    index: false,
    serveStatic: { immutable: true, maxAge: '1y' },
  });
  return Router()
    .use(securityHeaders)
    .use(MAIL_LOGO_PATH, helmet.crossOriginResourcePolicy({ policy: 'cross-origin' }))
    .use('/assets', serveHashedAssets, (_request, response) => {
      response.sendStatus(404);
    })
    .use(serveCompressed(directory, { index: false }))
    .get(/.*/, (_request, response) => response.sendFile('index.html', { root: directory }));
}
