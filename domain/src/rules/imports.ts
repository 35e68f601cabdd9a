export const MAX_IMPORT_MEGABYTES = 10;
export const MAX_IMPORT_ROWS = 20_000;
export const MAX_IMPORT_COLUMNS = 100;
export const MAX_DIRECTION_VALUES = 50;
export const MAX_LINE_TITLE_LENGTH = 80;

/** `name` is the other party in both directions; `payer` and `payee` are for one direction each. */
export const COLUMN_ROLES = [
  'ignored',
  'date',
  'amount',
  'credit',
  'debit',
  'direction',
  'name',
  'text',
  'account',
  'payer',
  'payee',
  'currency',
  'status',
  'fee',
] as const;
export type ColumnRole = (typeof COLUMN_ROLES)[number];

export const DATE_ORDERS = ['dmy', 'mdy', 'ymd'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

export const DECIMAL_MARKS = ['.', ','] as const;
export type DecimalMark = (typeof DECIMAL_MARKS)[number];

/** Whether `250` in a statement means 250.00 (`major`) or 2.50 (`minor`). */
export const AMOUNT_UNITS = ['major', 'minor'] as const;
export type AmountUnit = (typeof AMOUNT_UNITS)[number];

export const AMOUNT_ROLES = ['amount', 'credit', 'debit'] as const;

export const MATCH_BASES = ['reference', 'account', 'claim', 'name'] as const;

/** Why the money of a bank transaction may be in the pot already. Only `imported` is final. */
export const DUPLICATE_REASONS = [
  'imported',
  'similarImported',
  'enteredByHand',
  'reversed',
  'payout',
  'cashDeposit',
  'cashWithdrawal',
  'beforeOpening',
] as const;
export type DuplicateReason = (typeof DUPLICATE_REASONS)[number];

/** Why a statement line is not a booked transaction in the team's currency. */
export const EXCLUSION_REASONS = [
  'pending',
  'cancelled',
  'otherCurrency',
  'balance',
  'noAmount',
  'noDate',
  'otherTable',
] as const;
export type ExclusionReason = (typeof EXCLUSION_REASONS)[number];

/** Returns the error code that makes `roles` unusable, if any. */
export function validateColumnRoles(roles: readonly ColumnRole[]) {
  const singleRoles = roles.filter(role => role !== 'ignored' && role !== 'text');
  const hasSplitAmounts = roles.includes('credit') || roles.includes('debit');
  if (new Set(singleRoles).size < singleRoles.length) return 'columnRoleRepeated';
  if (!roles.includes('date')) return 'columnDateMissing';
  if (roles.includes('amount') === hasSplitAmounts) return 'columnAmountMissing';
  return undefined;
}
