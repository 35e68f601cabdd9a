import { invalid } from '../../refusals';
import { isAmountCell, isMoneyCell } from '../files/amountCells';
import { isDateCell } from '../files/dateCells';
import { compilePattern } from '../files/keywordPattern';
import {
  countValues,
  findColumnByHeading,
  isMajority,
  listColumns,
  listLeadingRows,
  toKeyword,
  type TableColumn,
  type TableRow,
} from '../files/tableRows';

const FIRST_NAME_HEADING = compilePattern(`
  ^(first|given|fore)name$ ^(first|voornaam|roepnaam|vorname|prenom|nombre|nome|forna[mv]n|imie)$`);
const INFIX_HEADING = /^(tussenvoegsels?|tv|infix)$/;
const LAST_NAME_HEADING = compilePattern(`
  ^(last|sur|family)name$
  ^(last|achternaam|nachname|familienname|apellidos?|cognome|e[ft]terna[mv]n|nazwisko)$`);
const NAME_HEADINGS = [
  compilePattern(`
    ^(full|players?|members?|spelers?|spieler|volledige)?(names?|naam|namen|nom|navn|namn|nimi)$`),
  compilePattern(`
    ^(player|member|athlete|speler|spielerin|joueur|jugador|membre|socio)s?$
    ^(spieler|mitglied|lid|person|teammate|who|wie|wer)$`),
];
const EMAIL_HEADING = compilePattern('mail correo courriel epost');
const OWES_HEADINGS = [
  compilePattern(`
    owe[sd] ^owe owing debt outstanding unpaid arrears topay forward ^open offen schuld tebetalen
    achterstand ruckstand ausstehend zuzahlen ^doit dette apayer impaye ^debe deuda skyld skuld`),
  compilePattern('balance saldo solde ^due due$ amount bedrag betrag montant import[eo] ^total'),
];
const OTHER_NUMBER_HEADING = compilePattern(`
  (?<!un)paid betaald bezahlt date datum num[bm]er ^(nr|no|id|age|alter)$ leeftijd shirt trikot
  phone tel mobi size maat year jaar jahr born height weight goals zip post plz cents?$ pence$`);

const ALL_NAME_HEADINGS = [FIRST_NAME_HEADING, LAST_NAME_HEADING, ...NAME_HEADINGS];

export interface RosterTable {
  headings: string[];
  rows: TableRow[];
  /** The parts of a name, in the order in which they are written. */
  nameColumns: TableColumn[];
  emailColumn?: TableColumn;
  owesColumn?: TableColumn;
}

const isEmailCell = (cell: string) => cell.includes('@');

const isValueCell = (cell: string) => isEmailCell(cell) || isAmountCell(cell);

export const isNameCell = (cell: string) =>
  /\p{L}/u.test(cell) && !isValueCell(cell) && !isDateCell(cell);

/** Counts the kinds of heading in a row: names, e-mail addresses and amounts. */
function scoreHeaderRow({ cells }: TableRow) {
  if (cells.some(isEmailCell)) return 0;
  const keywords = cells.map(toKeyword);
  const findIndex = (patterns: RegExp[]) =>
    keywords.findIndex(keyword => patterns.some(pattern => pattern.test(keyword)));
  const indexes = [ALL_NAME_HEADINGS, [EMAIL_HEADING], OWES_HEADINGS].map(findIndex);
  const score = new Set(indexes.filter(index => index >= 0)).size;
  // "Ismail" or a title such as "Outstanding fees" alone does not make a header row.
  return score === 1 && findIndex(ALL_NAME_HEADINGS) < 0 ? 0 : score;
}

export const isHeaderRow = (row: TableRow) => scoreHeaderRow(row) > 0;

function splitHeader(rows: readonly TableRow[]) {
  const scores = listLeadingRows(rows).map(scoreHeaderRow);
  const bestScore = Math.max(...scores);
  // Without known headings, the table starts after any title rows, which have a single cell.
  const hasSeveralColumns = isMajority(rows, row => countValues(row) > 1);
  const startIndex =
    bestScore > 0
      ? scores.indexOf(bestScore)
      : rows.findIndex(row => !hasSeveralColumns || row.cells.length > 1);
  const [firstRow, ...otherRows] = rows.slice(startIndex);
  const headings = firstRow?.cells ?? [];
  const hasUnknownHeadings =
    !headings.some(isValueCell) &&
    listColumns(headings, otherRows).some(
      ({ heading, values }) => heading && isMajority(values, isValueCell),
    );
  if (bestScore > 0 || hasUnknownHeadings) return { headings, rows: otherRows };
  return { headings: [], rows: rows.slice(startIndex) };
}

function findNameColumns(columns: readonly TableColumn[]) {
  const firstName = findColumnByHeading(columns, [FIRST_NAME_HEADING]);
  const lastName = findColumnByHeading(columns, [LAST_NAME_HEADING]);
  const name = findColumnByHeading(columns, NAME_HEADINGS);
  const infix = findColumnByHeading(columns, [INFIX_HEADING]);
  // Beside "Vorname", "Name" is the last name; beside "Surname", it is the first.
  const parts = new Set([firstName ?? name, infix, lastName ?? name]);
  const namedColumns = [...parts].filter(column => column !== undefined);
  if (namedColumns.length > 0) return namedColumns;
  const textColumn = columns.find(({ values }) => isMajority(values, isNameCell));
  if (!textColumn) throw invalid('rosterNamesMissing');
  return [textColumn];
}

function findOwesColumn(columns: readonly TableColumn[], hasHeadings: boolean) {
  const candidates = columns.filter(({ keyword }) => !OTHER_NUMBER_HEADING.test(keyword));
  const namedColumn = findColumnByHeading(candidates, OWES_HEADINGS);
  if (namedColumn) return namedColumn;
  const numericColumns = candidates.filter(({ values }) => isMajority(values, isAmountCell));
  const moneyColumns = numericColumns.filter(
    ({ heading, values }) => /\p{Sc}/u.test(heading) || values.some(isMoneyCell),
  );
  // Whole numbers without any heading can be debts or shirt numbers.
  const isUnclear = moneyColumns.length === 0 && numericColumns.length > 0 && !hasHeadings;
  if (moneyColumns.length > 1 || isUnclear) throw invalid('rosterOwesAmbiguous');
  return moneyColumns[0];
}

export function detectRosterColumns(allRows: readonly TableRow[]): RosterTable {
  const { headings, rows } = splitHeader(allRows);
  const columns = listColumns(headings, rows);
  const nameColumns = findNameColumns(columns);
  const otherColumns = columns.filter(column => !nameColumns.includes(column));
  const emailColumn =
    findColumnByHeading(otherColumns, [/^e?mail(address|adres|adresse)?$/]) ??
    otherColumns.find(({ values }) => isMajority(values, isEmailCell));
  const owesColumn = findOwesColumn(
    otherColumns.filter(column => column !== emailColumn),
    headings.length > 0,
  );
  return { headings, rows, nameColumns, emailColumn, owesColumn };
}
