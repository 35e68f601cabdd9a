import type { ErrorReply } from '@benchpot/domain/contract/endpoint';
import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
import * as z from 'zod';
import { createProblemTranslator } from '../i18n/translate';
import { Refusal } from '../refusals';
import { getCaller } from './caller';

const expressRefusal = z.object({ status: z.int().min(400).max(499) });

function toRefusal(error: unknown, logger: Logger): Refusal {
  if (error instanceof Refusal) return error;
  const status = expressRefusal.safeParse(error).data?.status;
  if (status)
    return new Refusal(status, { code: status === 413 ? 'requestTooLarge' : 'unreadableRequest' });
  logger.error({ err: error }, 'request failed');
  return new Refusal(500, { code: 'serverError' });
}

export const errorReplies =
  (logger: Logger): ErrorRequestHandler =>
  (error: unknown, request, response, next) => {
    if (response.headersSent) return next(error);
    const { status, problem, fields } = toRefusal(error, logger);
    const translateProblem = createProblemTranslator(getCaller(request).language);
    const reply: ErrorReply = {
      error: {
        code: problem.code,
        message: translateProblem(problem),
        fields:
          fields &&
          Object.fromEntries(
            Object.entries(fields).map(([name, cause]) => [name, translateProblem(cause)]),
          ),
      },
    };
    response.status(status).json(reply);
  };
