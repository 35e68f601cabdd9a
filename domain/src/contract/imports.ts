import * as z from 'zod';
import { SUM_LIMIT } from '../rules/currencies';
import {
  AMOUNT_UNITS,
  COLUMN_ROLES,
  DATE_ORDERS,
  DECIMAL_MARKS,
  DUPLICATE_REASONS,
  EXCLUSION_REASONS,
  MATCH_BASES,
  MAX_DIRECTION_VALUES,
  MAX_IMPORT_COLUMNS,
  MAX_IMPORT_MEGABYTES,
  MAX_IMPORT_ROWS,
  MAX_LINE_TITLE_LENGTH,
} from '../rules/imports';
import { teamEndpoint } from './endpoint';
import { amountCents, day, email, id, MAX_MEMBERS, personName, text } from './fields';

const upload = { maxBytes: MAX_IMPORT_MEGABYTES * 1e6 };

const TABLE_ERRORS = [
  'tableEmpty',
  'tableFormatUnsupported',
  'tableDamaged',
  'tableQuoteUnclosed',
  'tableTooManyRows',
  'tableTooWide',
  'tableUnpacksTooLarge',
  'tableTooComplex',
] as const;

const hash = z.string().regex(/^[\w-]{22}$/);

/** How to read a bank's table: one role per column, and the spellings that can be ambiguous. */
const layout = z.object({
  roles: z.array(z.enum(COLUMN_ROLES)).max(MAX_IMPORT_COLUMNS),
  dateOrder: z.enum(DATE_ORDERS).nullable(),
  decimalMark: z.enum(DECIMAL_MARKS).nullable(),
  amountUnit: z.enum(AMOUNT_UNITS).nullish(),
  /** The answer to `directionQuestion`. It holds for one file and is never stored. */
  directionAnswer: z
    .object({ columnIndex: z.int(), outgoingValues: z.array(z.string()).max(MAX_DIRECTION_VALUES) })
    .optional(),
});
export type StatementLayout = z.infer<typeof layout>;

/** A multipart request carries an object as JSON text. */
function parseJsonField(value: unknown, context: z.RefinementCtx): unknown {
  try {
    return typeof value === 'string' ? JSON.parse(value) : value;
  } catch {
    context.addIssue({ code: 'custom', input: value });
    return z.NEVER;
  }
}

const statementTable = z.object({
  /** Equal for files with the same columns. */
  signature: hash,
  layout,
  columns: z.array(z.object({ heading: z.string(), samples: z.array(z.string()) })),
  /** A date that is valid in several orders, with the result of each. */
  ambiguousDate: z
    .object({
      cell: z.string(),
      readings: z.array(z.object({ dateOrder: z.enum(DATE_ORDERS), date: day })),
    })
    .nullable(),
  /** An amount whose separator can mark thousands or decimals. */
  ambiguousAmount: z.string().nullable(),
  /** One of the amounts, when all are integers and so can be in minor units. */
  integerAmount: z.int().nullable(),
  /** Column values that may mean outgoing money. No line is read until this is answered. */
  directionQuestion: z.object({ columnIndex: z.int(), values: z.array(z.string()) }).nullable(),
});
export type StatementTable = z.infer<typeof statementTable>;
export type DirectionQuestion = NonNullable<StatementTable['directionQuestion']>;

const transaction = z.object({
  /** A fingerprint: equal for the same transaction in an overlapping statement. */
  id: hash,
  date: day,
  /** Positive for incoming money. */
  amountCents: z.int(),
  name: z.string(),
  text: z.string(),
  accountHash: hash.nullable(),
  match: z
    .object({
      memberId: id,
      basis: z.enum(MATCH_BASES),
      isCertain: z.boolean(),
      /** The amount of the member's claimed transfer that this transaction confirms. */
      claimedCents: z.int().nullable(),
    })
    .nullable(),
  duplicate: z
    .object({
      reason: z.enum(DUPLICATE_REASONS),
      /** The date of the existing entry. */
      date: day.nullable(),
      /** The same member's manually recorded transfer, to send back in `links`. */
      paymentId: id.nullable(),
    })
    .nullable(),
});
export type StatementTransaction = z.infer<typeof transaction>;

const excludedLine = z.object({
  reason: z.enum(EXCLUSION_REASONS),
  date: day.nullable(),
  name: z.string(),
  text: z.string(),
  /** As the file writes it. */
  amount: z.string(),
});
export type ExcludedLine = z.infer<typeof excludedLine>;

/** Assumptions about the file, for the admin to read before confirming. */
const notes = z.array(z.string());

const statementPreview = z.object({
  /** Set when `transactions` rests on a guessed layout, which the admin must confirm first. */
  warning: z.string().nullable(),
  notes,
  transactions: z.array(transaction),
  excludedLines: z.array(excludedLine),
  /** Null for a CAMT file. */
  table: statementTable.nullable(),
  cashBookVersion: z.int(),
});
export type StatementPreview = z.infer<typeof statementPreview>;

const lineFields = { id: hash, date: day, amountCents };
const importLine = z.discriminatedUnion('kind', [
  z.object({
    ...lineFields,
    kind: z.enum(['payment', 'payback']),
    memberId: id,
    accountHash: hash.nullish(),
  }),
  z.object({
    ...lineFields,
    kind: z.enum(['income', 'spending']),
    title: text(MAX_LINE_TITLE_LENGTH),
  }),
]);
export type ImportLine = z.infer<typeof importLine>;

const statementResult = z.object({
  paymentCount: z.int(),
  paymentCents: z.int(),
  confirmedClaimCount: z.int(),
  cashLineCount: z.int(),
  /** Lines that another import had recorded in the meantime. */
  skippedCount: z.int(),
});
export type StatementResult = z.infer<typeof statementResult>;

const rosterMember = z.object({
  rowNumber: z.int(),
  name: z.string(),
  email: z.string().nullable(),
  owesCents: z.int(),
  /** The member of that name who is in the team already. */
  memberId: id.nullable(),
  /** An earlier import brought their debt forward, so `owesCents` is not charged again. */
  isAlreadyCharged: z.boolean(),
});
export type RosterMember = z.infer<typeof rosterMember>;

const rosterPreview = z.object({
  members: z.array(rosterMember),
  invalidRows: z.array(z.object({ rowNumber: z.int(), name: z.string(), message: z.string() })),
  /** The heading of the column that `owesCents` comes from. */
  owesHeading: z.string().nullable(),
  ignoredHeadings: z.array(z.string()),
  notes,
  /** False until the admin has confirmed their own e-mail address. */
  canSendInvites: z.boolean(),
});
export type RosterPreview = z.infer<typeof rosterPreview>;

export const importsContract = {
  previewStatement: teamEndpoint({
    summary: 'Read a bank statement and match its transactions, storing nothing',
    method: 'POST',
    path: '/statement-imports/preview',
    permission: 'admin',
    readOnly: true,
    upload,
    input: z.object({ layout: z.preprocess(parseJsonField, layout).optional() }),
    output: statementPreview,
    errors: [
      ...TABLE_ERRORS,
      'statementNotRecognised',
      'statementAmountUnreadable',
      'statementAmountAmbiguous',
      'statementDateUnreadable',
      'statementDirectionUnreadable',
      'statementDirectionConflict',
      'statementSignMissing',
      'statementBalanceFalls',
      'statementRowMisaligned',
      'camtDamaged',
      'camtEntryUnreadable',
      'columnRoleRepeated',
      'columnDateMissing',
      'columnAmountMissing',
    ],
  }),
  confirmStatement: teamEndpoint({
    summary: 'Record the chosen transactions of a previewed bank statement',
    method: 'POST',
    path: '/statement-imports',
    permission: 'admin',
    input: z.object({
      lines: z.array(importLine).max(MAX_IMPORT_ROWS),
      /** Transactions that are manually recorded transfers. They move no money. */
      links: z
        .array(z.object({ id: hash, date: day, paymentId: id }))
        .max(MAX_IMPORT_ROWS)
        .default([]),
      cashBookVersion: z.int().min(0),
      /** The layout that the admin chose, to use for later files with the same columns. */
      table: statementTable.pick({ signature: true, layout: true }).optional(),
    }),
    output: statementResult,
    errors: [
      'statementPreviewStale',
      'statementPaybackTooLarge',
      'memberUnavailable',
      'statementLineTooLarge',
    ],
  }),
  previewRoster: teamEndpoint({
    summary: 'Read a roster from a CSV or .xlsx file, storing nothing',
    method: 'POST',
    path: '/roster-imports/preview',
    permission: 'admin',
    readOnly: true,
    upload,
    input: z.object({}),
    output: rosterPreview,
    errors: [...TABLE_ERRORS, 'rosterNamesMissing', 'rosterOwesAmbiguous', 'teamFull'],
  }),
  confirmRoster: teamEndpoint({
    summary: 'Add the members of a previewed roster, with what they already owe',
    method: 'POST',
    path: '/roster-imports',
    rateLimit: 'mail',
    permission: 'admin',
    input: z.object({
      members: z
        .array(
          z.object({
            name: personName,
            email: email.nullish(),
            owesCents: z.int().min(0).max(SUM_LIMIT).default(0),
          }),
        )
        .min(1)
        .max(MAX_MEMBERS),
      sendInvites: z.boolean().default(false),
    }),
    output: z.object({ addedCount: z.int(), invitedCount: z.int(), owedCents: z.int() }),
    errors: ['teamFull', 'amountTooLarge', 'rosterSenderUnconfirmed'],
  }),
};
