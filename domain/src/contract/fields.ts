import * as z from 'zod';
import type { ErrorCode } from '../i18n/en/errors';
import { SUM_LIMIT } from '../rules/currencies';

export const MAX_MEMBERS = 500;
export const PAGE_SIZE = 40;

/** Names the message that a failed check shows, in the form and from the server. */
export const problem = (code: ErrorCode) => ({ error: code });

export const nothing = z.object({});

export const id = z.guid().toLowerCase();

export const created = z.object({ id });

export const idList = (emptyProblem: ErrorCode, max: number) =>
  z
    .array(id)
    .min(1, problem(emptyProblem))
    .max(max)
    .overwrite(ids => [...new Set(ids)]);

export const memberIds = idList('pickSomeone', MAX_MEMBERS);
export const chargeIds = idList('pickACharge', 2000);

// PostgreSQL stores neither NUL nor half of a surrogate pair.
const isStorable = (value: string) =>
  !/[\0\ud800-\udfff]/.test(value.replace(/[\ud800-\udbff][\udc00-\udfff]/g, ''));

export const text = (max: number, min = 1) =>
  z.string().trim().min(min).max(max).refine(isStorable, problem('textUnreadable'));

/** Left out, null and empty all arrive as null. */
export const optionalText = (max: number) =>
  text(max, 0)
    .nullish()
    .transform(value => value || null);

export const personName = text(40);

export const email = z
  .string()
  .trim()
  .toLowerCase()
  .max(254)
  .pipe(z.email(problem('emailInvalid')));

export const secretToken = text(200);

/** In the currency's minor unit. The server also holds single amounts to the currency's limit. */
export const amountCents = z
  .int(problem('amountUnreadable'))
  .min(1, problem('amountNotPositive'))
  .max(SUM_LIMIT);

const isPlausible = (value: string) => value >= '1970' && value < '2200';

/** `YYYY-MM-DD` on the team's calendar. */
export const day = z.iso.date(problem('dateInvalid')).refine(isPlausible, problem('dateInvalid'));

/** A moment in a reply, in ISO 8601. */
export const timestamp = z.string();

/** Where the last page ended: a row's `seq`, after its day where the list is ordered by day. */
export const cursor = z
  .string()
  .regex(/^(?:\d{4}-\d\d-\d\d_)?\d{1,15}$/)
  .refine(value => !value.includes('_') || day.safeParse(value.slice(0, 10)).success)
  .optional();

export const listOf = <Item extends z.ZodType>(item: Item) => z.object({ items: z.array(item) });

export const pageOf = <Item extends z.ZodType>(item: Item) =>
  z.object({ items: z.array(item), nextCursor: z.string().nullable() });
