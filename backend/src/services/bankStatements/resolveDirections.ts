import type { DirectionQuestion, StatementLayout } from '@benchpot/domain/contract/imports';
import { MAX_DIRECTION_VALUES, type ColumnRole } from '@benchpot/domain/rules/imports';
import { invalid } from '../../refusals';
import { isSignedCell } from '../files/amountCells';
import { toKeyword, type TableRow } from '../files/tableRows';
import { parseDirection } from './detectColumnRoles';
import type { LocatedTable } from './locateTable';
import { TEXT_HEADING } from './vocabulary';

// Dates, amounts, references and account numbers all contain one of these digit patterns.
const NUMBER_PATTERN = /\d{4}|\d[.,/:-]\d/;

/** The rows with a date and a non-zero amount. Empty when the table has no single amount column. */
export function listAmountRows({ rows }: LocatedTable, roles: readonly ColumnRole[]) {
  const [dateIndex, amountIndex] = [roles.indexOf('date'), roles.indexOf('amount')];
  return rows.filter(
    ({ cells }) => /\d/.test(cells[dateIndex] ?? '') && /[1-9]/.test(cells[amountIndex] ?? ''),
  );
}

/** True when neither a sign nor a `direction` column tells incoming from outgoing money. */
export function hasUnsignedAmounts(located: LocatedTable, roles: readonly ColumnRole[]) {
  if (roles.includes('direction')) return false;
  const rows = listAmountRows(located, roles);
  const amountIndex = roles.indexOf('amount');
  return rows.length > 0 && !rows.some(({ cells }) => isSignedCell(cells[amountIndex] ?? ''));
}

const listDistinctCells = (rows: readonly TableRow[], columnIndex: number) => [
  ...new Set(rows.map(({ cells }) => cells[columnIndex] ?? '')),
];

const isDirectionWord = (cell: string) => cell.length > 1 && parseDirection(cell) !== undefined;

/** True when the distinct `values` of a column could tell incoming from outgoing money. */
function canHoldDirection(values: readonly string[], role: ColumnRole, heading: string) {
  // The recipient of incoming money is always the team.
  if (role === 'payee') return values.length > 1;
  if (role === 'status') return values.some(isDirectionWord);
  if (values.length > MAX_DIRECTION_VALUES) return false;
  if (values.every(value => isDirectionWord(value) && parseDirection(value) === 1)) return false;
  if (role === 'text' && TEXT_HEADING.test(toKeyword(heading))) return values.some(isDirectionWord);
  const isUnidentified = role === 'ignored' || role === 'text';
  return isUnidentified && values.some(value => value && !NUMBER_PATTERN.test(value));
}

/** Lower is more likely: direction words, then few different values, then a constant value. */
function rankCandidate({ values }: DirectionQuestion) {
  if (values.some(isDirectionWord)) return 0;
  return values.length > 1 ? values.length : Number.MAX_SAFE_INTEGER;
}

function findQuestion(located: LocatedTable, roles: readonly ColumnRole[]) {
  const rows = listAmountRows(located, roles);
  if (roles.includes('direction')) {
    const columnIndex = roles.indexOf('direction');
    const values = listDistinctCells(rows, columnIndex).filter(cell => !parseDirection(cell));
    return values.length > 0 ? { columnIndex, values } : undefined;
  }
  if (!hasUnsignedAmounts(located, roles)) return undefined;
  // A cell beyond the last heading is a misalignment, which `readRows` reports.
  return roles
    .slice(0, located.headings.length || undefined)
    .flatMap((role, columnIndex) => {
      const values = listDistinctCells(rows, columnIndex);
      const heading = located.headings[columnIndex] ?? '';
      return canHoldDirection(values, role, heading) ? { columnIndex, values } : [];
    })
    .sort((a, b) => rankCandidate(a) - rankCandidate(b))
    .at(0);
}

/** Returns the column values whose direction only the admin can give, or null when there are none. */
export function findDirectionQuestion(
  located: LocatedTable,
  roles: readonly ColumnRole[],
): DirectionQuestion | null {
  const question = findQuestion(located, roles);
  if (question && question.values.length > MAX_DIRECTION_VALUES) {
    throw invalid('statementDirectionUnreadable', { column: question.columnIndex + 1 });
  }
  return question ?? null;
}

/** Returns a function that gives the sign of a row, or undefined when its amount carries the sign. */
export function createDirectionReader(
  { roles, directionAnswer }: StatementLayout,
  question: DirectionQuestion | null,
) {
  const columnIndex = question?.columnIndex ?? roles.indexOf('direction');
  return ({ cells }: TableRow) => {
    if (columnIndex < 0) return undefined;
    const cell = cells[columnIndex] ?? '';
    if (!question?.values.includes(cell)) return parseDirection(cell);
    return directionAnswer?.outgoingValues.includes(cell) ? -1 : 1;
  };
}
