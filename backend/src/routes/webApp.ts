import express, { Router } from 'express';
import helmet from 'helmet';
import { join } from 'node:path';

const contentPolicy = helmet({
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

/** Serves a web build. Every address that is not a file is one of the app's screens. */
export const createWebAppRouter = (directory: string) =>
  Router()
    .use(contentPolicy)
    .use(
      '/assets',
      express.static(join(directory, 'assets'), { immutable: true, maxAge: '1y' }),
      (_request, response) => {
        response.sendStatus(404);
      },
    )
    .use(express.static(directory, { index: false }))
    .get('/{*screen}', (_request, response) =>
      response.sendFile('index.html', { root: directory }),
    );
