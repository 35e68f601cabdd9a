import { isCurrency } from '@benchpot/domain/rules/currencies';
import { COLUMN_ROLES, type ColumnRole } from '@benchpot/domain/rules/imports';
import { invalid } from '../../refusals';
import { isAmountCell, isMoneyCell, isNegativeCell } from '../files/amountCells';
import { isDateCell, isSerialDate } from '../files/dateCells';
import { findColumnByHeading, isMajority, toKeyword, type TableColumn } from '../files/tableRows';
import { findAmountsByHeading, guessAmountsByContent } from './detectAmountColumns';
import * as vocabulary from './vocabulary';

type ColumnsByRole = Partial<Record<ColumnRole, TableColumn>>;

const IBAN_SHAPE = /^(?!RF)[A-Z]{2}\d\d[A-Z\d ]{11,38}$/;
const CREDITOR_REFERENCE = /\bRF ?\d\d/i;

const countDistinct = (values: readonly string[]) => new Set(values).size;

const isAccountNumber = (cell: string) =>
  IBAN_SHAPE.test(cell) ||
  (/^'?[\d ./-]{6,40}$/.test(cell) && !isDateCell(cell) && !isMoneyCell(cell));

const isFreeText = (cell: string) =>
  /\p{L}{2}/u.test(cell) &&
  !isAccountNumber(cell) &&
  !isDateCell(cell) &&
  !isAmountCell(cell) &&
  !isCurrency(cell);

/** Returns 1 for a word that means incoming, -1 for outgoing, and undefined for any other. */
export function parseDirection(cell: string) {
  const keyword = toKeyword(cell);
  if (cell === '+' || vocabulary.CREDIT_WORD.test(keyword)) return 1;
  return cell === '-' || vocabulary.DEBIT_WORD.test(keyword) ? -1 : undefined;
}

function findDateColumn(columns: readonly TableColumn[]) {
  const candidates = columns.filter(({ keyword, values }) =>
    vocabulary.DATE_HEADING.test(keyword)
      ? values.some(isDateCell) || isMajority(values, isSerialDate)
      : isMajority(values, isDateCell),
  );
  return findColumnByHeading(candidates, vocabulary.BOOKING_DATE_HEADINGS);
}

/** True when most rows that `column` marks as outgoing have an amount without a minus sign. */
function hasUnsignedDebits(column: TableColumn, amount: TableColumn) {
  const debitCells = amount.cells.filter(
    (_, row) => parseDirection(column.cells[row] ?? '') === -1,
  );
  return debitCells.length > 0 && !isMajority(debitCells, isNegativeCell);
}

function findDirectionColumn(columns: readonly TableColumn[], amount: TableColumn) {
  const candidates = columns.filter(({ cells }) =>
    isMajority(cells, cell => !!parseDirection(cell)),
  );
  const hasSignedAmounts = amount.values.some(isNegativeCell);
  return (
    findColumnByHeading(candidates, [vocabulary.DIRECTION_HEADING]) ??
    candidates.find(
      column =>
        !vocabulary.TEXT_HEADING.test(column.keyword) &&
        column.values.every(parseDirection) &&
        (!hasSignedAmounts || hasUnsignedDebits(column, amount)),
    )
  );
}

/** Of several currency columns, the one right after the amount belongs to it. */
function findCurrencyColumn(columns: readonly TableColumn[], amountIndex: number) {
  const getDistance = ({ index }: TableColumn) => Math.abs(index - amountIndex - 0.5);
  return columns
    .filter(({ keyword }) => !vocabulary.FOREIGN_CURRENCY_HEADING.test(keyword))
    .filter(({ cells }) => isMajority(cells, cell => isCurrency(cell) || /^\p{Sc}$/u.test(cell)))
    .sort((a, b) => getDistance(a) - getDistance(b))[0];
}

function findNameColumns(columns: readonly TableColumn[]): ColumnsByRole {
  const candidates = columns.filter(
    ({ keyword, values }) =>
      !vocabulary.METADATA_HEADING.test(keyword) && !isMajority(values, isAccountNumber),
  );
  const parties = candidates.filter(({ keyword }) => !vocabulary.TEXT_HEADING.test(keyword));
  // A bank may head both parties alike. The account holder's name is the one that never varies.
  const [counterparty] = parties
    .filter(({ keyword }) => vocabulary.COUNTERPARTY_HEADING.test(keyword))
    .sort((a, b) => countDistinct(b.values) - countDistinct(a.values));
  if (counterparty?.values.length) return { name: counterparty };

  const payer = findColumnByHeading(parties, vocabulary.PAYER_HEADINGS);
  const payee = findColumnByHeading(parties, vocabulary.PAYEE_HEADINGS);
  const name = findColumnByHeading(candidates, vocabulary.NAME_HEADINGS);
  if (payer && payee && payer !== payee) return { payer, payee, name };
  const isOwnName = name && counterparty?.keyword.includes(name.keyword);
  return { name: isOwnName ? counterparty : (name ?? payer ?? payee) };
}

function findAccountColumn(columns: readonly TableColumn[], nameColumn: TableColumn | undefined) {
  const candidates = columns.filter(({ keyword, values }) =>
    vocabulary.ACCOUNT_HEADING.test(keyword)
      ? values.length === 0 || isMajority(values, isAccountNumber)
      : isMajority(values, cell => IBAN_SHAPE.test(cell)),
  );
  candidates.sort(
    (a, b) => Number(b.keyword.includes('iban')) - Number(a.keyword.includes('iban')),
  );
  const namedColumn = findColumnByHeading(candidates, [
    vocabulary.COUNTERPARTY_HEADING,
    ...vocabulary.PAYER_ACCOUNT_HEADINGS,
  ]);
  if (namedColumn) return namedColumn;

  // The team's own account is the same on every row, whoever the other party is. Under a heading,
  // an account without a name beside it is one of the team's own too.
  const hasOneParty = nameColumn && countDistinct(nameColumn.values) === 1;
  return candidates
    .filter(({ heading }) => nameColumn || !heading)
    .find(({ keyword, cells }) => countDistinct(cells) > 1 || (hasOneParty && keyword === 'iban'));
}

function findTextColumns(columns: readonly TableColumn[]) {
  const namedColumns = columns.filter(
    ({ keyword, values }) =>
      (vocabulary.TEXT_HEADING.test(keyword) && !vocabulary.METADATA_HEADING.test(keyword)) ||
      values.some(cell => CREDITOR_REFERENCE.test(cell)),
  );
  if (namedColumns.length > 0) return namedColumns;
  return columns.filter(({ values }) => isMajority(values, isFreeText));
}

/** Assigns a role to each column, by its heading where that is known and else by its contents. */
export function detectColumnRoles(columns: readonly TableColumn[], currency: string) {
  const roles = columns.map((): ColumnRole => 'ignored');
  const listUnassigned = () => columns.filter(({ index }) => roles[index] === 'ignored');
  function assignRoles(columnsByRole: ColumnsByRole) {
    for (const role of COLUMN_ROLES) {
      const column = columnsByRole[role];
      if (column) roles[column.index] = role;
    }
  }

  assignRoles({ date: findDateColumn(columns) });
  const namedAmounts = findAmountsByHeading(listUnassigned(), currency);
  const amounts = namedAmounts ?? guessAmountsByContent(listUnassigned(), currency);
  const amountColumn = amounts?.amount ?? amounts?.credit ?? amounts?.debit;
  if (!amounts || !amountColumn || !roles.includes('date')) throw invalid('statementNotRecognised');
  assignRoles(amounts);

  if (amounts.amount)
    assignRoles({ direction: findDirectionColumn(listUnassigned(), amounts.amount) });
  assignRoles({ status: findColumnByHeading(listUnassigned(), vocabulary.STATUS_HEADINGS) });
  assignRoles({ fee: findColumnByHeading(listUnassigned(), vocabulary.FEE_HEADINGS) });
  const names = findNameColumns(listUnassigned());
  assignRoles(names);
  assignRoles({ currency: findCurrencyColumn(listUnassigned(), amountColumn.index) });
  assignRoles({ account: findAccountColumn(listUnassigned(), names.name ?? names.payer) });
  for (const text of findTextColumns(listUnassigned())) assignRoles({ text });
  return { roles, isCertain: namedAmounts !== undefined };
}
