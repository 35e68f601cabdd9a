import type pg from 'pg';
import { pino, type Logger } from 'pino';
import type { Settings } from './config/settings';
import { connect } from './db/connect';
import type { Db } from './db/tables';
import type { Adapters } from './ports/adapters';
import type { Clock } from './ports/clock';
import type { Mailer } from './ports/mailer';
import { createSmtpMailer } from './services/mail/smtpMailer';

/** Everything outside the database that a use case may reach. */
export interface World extends Adapters {
  settings: Settings;
  clock: Clock;
  logger: Logger;
  mailer: Mailer;
  /** Node options for the import parser's process. Unbundled, it needs a TypeScript loader. */
  parserExecArgv?: string[];
}

export interface Runtime extends World {
  pool: pg.Pool;
  /** Bypasses row-level security. Reach it through `asUser` or `asSystem`. */
  ownerDb: Db;
}

export function createRuntime(settings: Settings, clock: Clock, adapters: Adapters): Runtime {
  // PostgreSQL quotes the offending row in `detail` and `where`, and a row may hold a token.
  const logger = pino({ level: settings.LOG_LEVEL, redact: ['err.detail', 'err.where'] });
  const mailer = createSmtpMailer(settings, logger);
  return { ...adapters, ...connect(settings, logger), settings, clock, logger, mailer };
}
