import { email as emailSchema, MAX_MEMBERS, personName } from '@benchpot/domain/contract/fields';
import type { RosterMember } from '@benchpot/domain/contract/imports';
import type { Problem } from '@benchpot/domain/i18n/problems';
import { amountLimit } from '@benchpot/domain/rules/currencies';
import type { DecimalMark } from '@benchpot/domain/rules/imports';
import { conflict, invalid } from '../../refusals';
import {
  createCurrencyMatcher,
  inferDecimalMark,
  isNegativeCell,
  parseAmountCell,
  splitAmount,
} from '../files/amountCells';
import { readTable } from '../files/readTable';
import { isTotalLabel, toKeyword, type TableColumn, type TableRow } from '../files/tableRows';
import {
  detectRosterColumns,
  isHeaderRow,
  isNameCell,
  type RosterTable,
} from './detectRosterColumns';

type ValidRow = Pick<RosterMember, 'rowNumber' | 'name' | 'email' | 'owesCents'>;
type InvalidRow = Pick<RosterMember, 'rowNumber' | 'name'> & { problem: Problem };

interface RosterFormat extends RosterTable {
  currency: string;
  decimalMark: DecimalMark | null;
  isTeamCurrency: (mark: string) => boolean;
}

const getCell = ({ cells }: TableRow, column: TableColumn | undefined) =>
  cells[column?.index ?? -1] ?? '';

const getName = (row: TableRow, { nameColumns }: RosterTable) =>
  nameColumns
    .map(column => getCell(row, column))
    .filter(Boolean)
    .join(' ');

/** False for a totals row, a repeated header row, and a row of units such as "EUR". */
function isMemberRow(row: TableRow, table: RosterTable) {
  const name = getName(row, table);
  const label = name || (row.cells.find(Boolean) ?? '');
  if (isTotalLabel(label) || row.cells.join() === table.headings.join()) return false;
  return (
    name !== '' || /[@1-9]/.test(getCell(row, table.emailColumn) + getCell(row, table.owesColumn))
  );
}

function validateName(value: string): Problem | undefined {
  if (!value) return { code: 'rosterNameMissing' };
  if (!isNameCell(value)) return { code: 'rosterNameInvalid', params: { value } };
  if (personName.safeParse(value).success) return undefined;
  return { code: 'rosterNameTooLong', params: { max: personName.maxLength ?? 0 } };
}

function parseOwes(
  value: string,
  { currency, decimalMark, isTeamCurrency }: RosterFormat,
): number | Problem {
  const limit = amountLimit(currency);
  const params = { value, currency, limit };
  const parsed = parseAmountCell(value, currency, decimalMark);
  if ('error' in parsed) {
    return {
      code: parsed.error === 'ambiguous' ? 'rosterAmountAmbiguous' : 'rosterAmountUnreadable',
      params,
    };
  }
  if (!isTeamCurrency(splitAmount(value)?.currencyMark ?? ''))
    return { code: 'rosterAmountUnreadable', params };
  if (parsed.cents < 0) return { code: 'rosterAmountNegative', params };
  return parsed.cents > limit ? { code: 'rosterAmountTooLarge', params } : parsed.cents;
}

function readRow(row: TableRow, format: RosterFormat): ValidRow | InvalidRow {
  const identity = { rowNumber: row.rowNumber, name: getName(row, format) };
  if (format.headings.length > 0 && row.cells.slice(format.headings.length).some(Boolean)) {
    return { ...identity, problem: { code: 'rosterRowMisaligned' } };
  }
  const nameProblem = validateName(identity.name);
  if (nameProblem) return { ...identity, problem: nameProblem };

  const emailCell = getCell(row, format.emailColumn);
  const email = emailSchema.safeParse(emailCell).data ?? null;
  if (!email && !/^[-–]?$/.test(emailCell)) {
    return { ...identity, problem: { code: 'rosterEmailInvalid', params: { value: emailCell } } };
  }
  const owes = parseOwes(getCell(row, format.owesColumn), format);
  return typeof owes === 'number'
    ? { ...identity, email, owesCents: owes }
    : { ...identity, problem: owes };
}

/** Two members can share a name, or a parent's address, but not both. */
function rejectRepeatedRow(row: ValidRow | InvalidRow, earlierRows: readonly ValidRow[]) {
  if ('problem' in row || !row.email) return row;
  const original = earlierRows.find(
    ({ name, email }) => email === row.email && toKeyword(name) === toKeyword(row.name),
  );
  if (!original) return row;
  const problem: Problem = { code: 'rosterRowRepeated', params: { row: original.rowNumber } };
  return { rowNumber: row.rowNumber, name: row.name, problem };
}

/** Reads the names, e-mail addresses and debts in a CSV or .xlsx file. */
export async function readRoster(bytes: Buffer, currency: string) {
  const { rows: allRows, notes } = await readTable(bytes, isHeaderRow);
  const table = detectRosterColumns(allRows);
  const rows = table.rows.filter(row => isMemberRow(row, table));
  if (rows.length === 0) throw invalid('rosterNamesMissing');
  if (rows.length > MAX_MEMBERS) throw conflict('teamFull', { max: MAX_MEMBERS });

  const { headings, nameColumns, emailColumn, owesColumn } = table;
  const format = {
    ...table,
    currency,
    decimalMark: inferDecimalMark(owesColumn?.values ?? []),
    isTeamCurrency: createCurrencyMatcher(currency),
  };
  const validRows: ValidRow[] = [];
  const invalidRows: InvalidRow[] = [];
  for (const row of rows) {
    const result = rejectRepeatedRow(readRow(row, format), validRows);
    if ('problem' in result) invalidRows.push(result);
    else validRows.push(result);
  }
  // In a column of balances where debts are negative, a positive amount is credit.
  if (owesColumn?.values.some(isNegativeCell) && validRows.some(row => row.owesCents > 0)) {
    notes.push({ code: 'rosterSignsMixed' });
  }
  const usedIndexes = [...nameColumns, emailColumn, owesColumn].map(column => column?.index);
  return {
    validRows,
    invalidRows,
    notes,
    owesHeading: owesColumn?.heading || null,
    ignoredHeadings: headings.filter((heading, index) => heading && !usedIndexes.includes(index)),
  };
}

export type Roster = Awaited<ReturnType<typeof readRoster>>;
