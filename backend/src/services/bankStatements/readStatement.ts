import type {
  ExcludedLine,
  StatementLayout,
  StatementTable,
} from '@benchpot/domain/contract/imports';
import type { Problem } from '@benchpot/domain/i18n/problems';
import { MAX_IMPORT_ROWS } from '@benchpot/domain/rules/imports';
import { Refusal } from '../../refusals';
import { decodeText } from '../files/decodeText';
import { readTable } from '../files/readTable';
import { createRowLimitError } from '../files/tableRows';
import { extractParty } from './extractParty';
import { isHeaderRow, locateTable } from './locateTable';
import { readRows } from './readRows';
import { requireRisingBalance } from './requireRisingBalance';
import { hasUnsignedAmounts } from './resolveDirections';
import { getTableSignature, resolveLayout } from './resolveLayout';
import {
  isExcluded,
  type BankTransaction,
  type StatementContext,
  type StatementLine,
} from './types';

const XML_PROBE_BYTES = 512;

interface KnownLayouts {
  /** What the admin chose for this file. */
  chosenLayout?: StatementLayout;
  /** What admins chose for earlier files, by table signature. */
  savedLayouts?: Map<string, StatementLayout>;
}

interface ReadResult {
  lines: StatementLine[];
  table: StatementTable | null;
  warning?: Problem;
  notes: Problem[];
}

export interface Statement extends Omit<ReadResult, 'lines'> {
  transactions: BankTransaction[];
  excludedLines: ExcludedLine[];
}

const isXml = (bytes: Buffer) => /^\s*<[?!\w]/.test(decodeText(bytes.subarray(0, XML_PROBE_BYTES)));

async function readXmlStatement(
  bytes: Buffer,
  { currency }: StatementContext,
): Promise<ReadResult> {
  const { readCamt } = await import('./readCamt');
  return { lines: readCamt(decodeText(bytes), currency), table: null, notes: [] };
}

async function readTableStatement(
  bytes: Buffer,
  context: StatementContext,
  { chosenLayout, savedLayouts }: KnownLayouts,
): Promise<ReadResult> {
  const { rows, notes } = await readTable(bytes, isHeaderRow);
  const located = locateTable(rows);
  const knownLayout = chosenLayout ?? savedLayouts?.get(getTableSignature(located));
  const { table, warning } = resolveLayout(located, knownLayout, context);
  const { layout, directionQuestion } = table;
  if (directionQuestion && directionQuestion.columnIndex !== layout.directionAnswer?.columnIndex) {
    return { lines: [], table, warning: warning ?? { code: 'statementDirectionUncertain' }, notes };
  }
  const hasOutgoingValues = directionQuestion && layout.directionAnswer?.outgoingValues.length;
  try {
    if (!hasOutgoingValues && hasUnsignedAmounts(located, layout.roles)) {
      requireRisingBalance(located, layout, context.currency);
      notes.push({ code: 'statementAmountsUnsigned' });
    }
    return { lines: readRows(located, table, context), table, warning, notes };
  } catch (error) {
    // A row that fails under guessed columns must not keep the admin from choosing the right ones.
    const isGuess = warning?.code === 'statementColumnsUncertain';
    if (isGuess && error instanceof Refusal)
      return { lines: [], table, warning: error.problem, notes };
    throw error;
  }
}

/** Reads a CSV, .xlsx or CAMT statement. */
export async function readStatement(
  bytes: Buffer,
  context: StatementContext,
  knownLayouts: KnownLayouts,
): Promise<Statement> {
  const { lines, ...result } = isXml(bytes)
    ? await readXmlStatement(bytes, context)
    : await readTableStatement(bytes, context, knownLayouts);
  if (lines.length > MAX_IMPORT_ROWS) throw createRowLimitError();
  return {
    ...result,
    transactions: lines.flatMap(line => (isExcluded(line) ? [] : extractParty(line))),
    excludedLines: lines.filter(isExcluded),
  };
}
