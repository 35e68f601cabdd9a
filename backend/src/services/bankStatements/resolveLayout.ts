import type { StatementLayout, StatementTable } from '@benchpot/domain/contract/imports';
import type { Problem } from '@benchpot/domain/i18n/problems';
import { AMOUNT_ROLES, validateColumnRoles, type ColumnRole } from '@benchpot/domain/rules/imports';
import { invalid } from '../../refusals';
import { isDateCell } from '../files/dateCells';
import { listColumns, toKeyword } from '../files/tableRows';
import { detectColumnRoles } from './detectColumnRoles';
import { hashValues } from './fingerprints';
import { guessAmountUnit, inferAmountSpelling, inferDateSpelling } from './inferSpellings';
import { isTransactionRow, type LocatedTable } from './locateTable';
import { findDirectionQuestion } from './resolveDirections';
import type { StatementContext } from './types';

const SAMPLE_ROW_COUNT = 300;
const SHOWN_SAMPLE_COUNT = 3;
const SHOWN_SAMPLE_LENGTH = 60;

/** Takes evenly spaced rows, because a file may list all incoming money before the outgoing. */
function sampleRows({ rows }: LocatedTable) {
  const step = Math.ceil(rows.length / SAMPLE_ROW_COUNT);
  const sample = rows.filter((_, index) => index % step === 0);
  const transactionRows = sample.filter(isTransactionRow);
  return transactionRows.length > 0 ? transactionRows : sample;
}

/** Identifies a bank's layout by its headings, or else by its width and date positions. */
export function getTableSignature({ headings, rows }: LocatedTable) {
  if (headings.length > 0) return hashValues(headings.map(toKeyword));
  return hashValues(rows[0]?.cells.map(isDateCell) ?? []);
}

/**
 * Decides how to read a table. The cells have the last word on spellings; `chosenLayout` settles
 * the rest. `warning` names the first thing that had to be guessed.
 */
export function resolveLayout(
  located: LocatedTable,
  chosenLayout: StatementLayout | undefined,
  context: StatementContext,
): { table: StatementTable; warning?: Problem } {
  const columns = listColumns(located.headings, sampleRows(located));
  const { roles, isCertain } = chosenLayout
    ? { roles: chosenLayout.roles, isCertain: true }
    : detectColumnRoles(columns, context.currency);
  const rolesError = validateColumnRoles(roles);
  if (rolesError) throw invalid(rolesError);

  const listCells = (role: ColumnRole) => {
    const index = roles.indexOf(role);
    return located.rows.flatMap(row => row.cells[index] || []);
  };
  const { dateOrder, ambiguousDate } = inferDateSpelling(listCells('date'), context);
  const amountCells = AMOUNT_ROLES.flatMap(listCells);
  const { decimalMark, ambiguousAmount } = inferAmountSpelling(amountCells, context.currency);
  const amountHeadings = AMOUNT_ROLES.flatMap(role => located.headings[roles.indexOf(role)] ?? []);
  const unitGuess = guessAmountUnit(amountCells, amountHeadings, context.currency);

  const warnings: Problem[] = [];
  if (!isCertain) warnings.push({ code: 'statementColumnsUncertain' });
  if (ambiguousDate && !chosenLayout?.dateOrder) {
    warnings.push({ code: 'statementDatesUncertain', params: { value: ambiguousDate.cell } });
  }
  if (ambiguousAmount && !chosenLayout?.decimalMark) {
    warnings.push({ code: 'statementAmountsUncertain', params: { value: ambiguousAmount } });
  }
  if (unitGuess?.isUncertain && !chosenLayout?.amountUnit) {
    warnings.push({ code: 'statementUnitUncertain', params: { value: unitGuess.integerAmount } });
  }
  const table: StatementTable = {
    signature: getTableSignature(located),
    layout: {
      roles,
      dateOrder: (ambiguousDate && chosenLayout?.dateOrder) || dateOrder,
      decimalMark: (ambiguousAmount && chosenLayout?.decimalMark) || decimalMark,
      amountUnit: unitGuess && (chosenLayout?.amountUnit ?? unitGuess.amountUnit),
      directionAnswer: chosenLayout?.directionAnswer,
    },
    columns: columns.map(({ heading, values }) => ({
      heading,
      samples: [...new Set(values)]
        .slice(0, SHOWN_SAMPLE_COUNT)
        .map(value => value.slice(0, SHOWN_SAMPLE_LENGTH)),
    })),
    ambiguousDate,
    ambiguousAmount,
    integerAmount: unitGuess?.integerAmount ?? null,
    directionQuestion: findDirectionQuestion(located, roles),
  };
  return { table, warning: warnings[0] };
}
