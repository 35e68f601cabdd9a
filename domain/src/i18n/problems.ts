import type * as z from 'zod';
import { errors, type ErrorCode } from './en/errors';
import type { MessageParams } from './translator';

export interface Problem {
  code: ErrorCode;
  params?: MessageParams;
}

const isErrorCode = (message: string): message is ErrorCode => message in errors;

function describeIssue(issue: z.core.$ZodIssue): Problem {
  if (isErrorCode(issue.message)) return { code: issue.message };
  if (issue.code === 'too_small') {
    const params = { min: Number(issue.minimum) };
    if (issue.origin !== 'string' && issue.origin !== 'array') return { code: 'tooSmall', params };
    return params.min === 1 ? { code: 'required' } : { code: 'tooShort', params };
  }
  if (issue.code === 'too_big') {
    const code = issue.origin === 'string' ? 'tooLong' : 'tooBig';
    return { code, params: { max: Number(issue.maximum) } };
  }
  return { code: issue.input === undefined ? 'required' : 'valueInvalid' };
}

/** Checks an input the same way in a form and on the server: the first problem of each field. */
export function checkInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): { value: z.output<Schema> } | { problems: Record<string, Problem> } {
  const result = schema.safeParse(input, { reportInput: true });
  if (result.success) return { value: result.data };
  const lastFirst = result.error.issues.slice(0, 100).reverse();
  return {
    problems: Object.fromEntries(
      lastFirst.map(issue => [issue.path.join('.'), describeIssue(issue)]),
    ),
  };
}
