import type { ErrorCode } from '@benchpot/domain/i18n/en/errors';
import type { Problem } from '@benchpot/domain/i18n/problems';
import type { MessageParams } from '@benchpot/domain/i18n/translator';

/** A request that we decline on purpose. Throwing one rolls its transaction back. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly problem: Problem,
    readonly fields?: Record<string, Problem>,
  ) {
    super(problem.code);
  }
}

/** Shown under the named field of the form. */
export const invalidField = (field: string, code: ErrorCode, params?: MessageParams) =>
  new Refusal(400, { code, params }, { [field]: { code, params } });

export const invalid = (code: ErrorCode, params?: MessageParams) =>
  new Refusal(400, { code, params });

export const signedOut = () => new Refusal(401, { code: 'signedOut' });

export const forbidden = (code: ErrorCode = 'forbidden') => new Refusal(403, { code });

export const notFound = (code: ErrorCode = 'notFound') => new Refusal(404, { code });

/** The input is fine, but the state of things does not allow it. */
export const conflict = (code: ErrorCode, params?: MessageParams) =>
  new Refusal(409, { code, params });

export function found<Row>(row: Row | undefined): Row {
  if (row === undefined) throw notFound();
  return row;
}
