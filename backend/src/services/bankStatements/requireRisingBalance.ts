import type { StatementLayout } from '@benchpot/domain/contract/imports';
import { invalid } from '../../refusals';
import { isMoneyCell, parseAmountCell } from '../files/amountCells';
import { parseDateCell } from '../files/dateCells';
import { toKeyword, type TableRow } from '../files/tableRows';
import type { LocatedTable } from './locateTable';
import { listAmountRows } from './resolveDirections';
import { SUMMARY_WORD } from './vocabulary';

/** The orders of `rows` that can be oldest first: both, when the first and last share a date. */
function listChronologicalOrders(rows: readonly TableRow[], { roles, dateOrder }: StatementLayout) {
  const [firstDate = '', lastDate = ''] = [rows.at(0), rows.at(-1)].map(row =>
    parseDateCell(row?.cells[roles.indexOf('date')] ?? '', dateOrder ?? 'dmy'),
  );
  const reversedRows = [...rows].reverse();
  if (firstDate === lastDate) return [rows, reversedRows];
  return [firstDate < lastDate ? rows : reversedRows];
}

/** Refuses a table of incoming money in which a running balance falls by the amount of a row. */
export function requireRisingBalance(
  located: LocatedTable,
  layout: StatementLayout,
  currency: string,
) {
  const { roles, decimalMark } = layout;
  const rows = listAmountRows(located, roles);
  function readCents({ cells }: TableRow, columnIndex: number) {
    const cell = cells[columnIndex] ?? '';
    const parsed = parseAmountCell(cell, currency, decimalMark);
    return cell && 'cents' in parsed ? parsed.cents : NaN;
  }
  const findOutgoingRow = (orderedRows: readonly TableRow[], balanceIndex: number) =>
    orderedRows.find((row, index) => {
      const previousRow = orderedRows[index - 1];
      if (!previousRow) return false;
      const decrease = readCents(previousRow, balanceIndex) - readCents(row, balanceIndex);
      return decrease === readCents(row, roles.indexOf('amount'));
    });

  for (const [index, role] of roles.entries()) {
    const canBeBalance =
      SUMMARY_WORD.test(toKeyword(located.headings[index] ?? '')) ||
      isMoneyCell(rows[0]?.cells[index] ?? '');
    if (role !== 'ignored' || !canBeBalance) continue;
    const outgoingRows = listChronologicalOrders(rows, layout).map(orderedRows =>
      findOutgoingRow(orderedRows, index),
    );
    if (outgoingRows[0] && outgoingRows.every(Boolean)) {
      throw invalid('statementBalanceFalls', { row: outgoingRows[0].rowNumber });
    }
  }
}
