import type { Problem } from '@benchpot/domain/i18n/problems';
import { invalid } from '../../refusals';
import { decodeText } from './decodeText';
import { readCsv } from './readCsv';
import { listLeadingRows, type TableRow, type Worksheet } from './tableRows';

const ZIP_SIGNATURE = 'PK\x03\x04';

async function readSheets(bytes: Buffer): Promise<Worksheet[]> {
  if (bytes.toString('latin1', 0, 4) !== ZIP_SIGNATURE) {
    return [{ name: '', rows: readCsv(decodeText(bytes)) }];
  }
  const { readXlsx } = await import('./readXlsx');
  return readXlsx(bytes);
}

/**
 * Reads a CSV or .xlsx file into its non-blank rows. Of several sheets it takes the first with a
 * leading row that satisfies `isExpectedRow`, or else the first; `notes` names the other sheets.
 */
export async function readTable(
  bytes: Buffer,
  isExpectedRow: (row: TableRow) => boolean,
): Promise<{ rows: TableRow[]; notes: Problem[] }> {
  const sheets = (await readSheets(bytes)).filter(({ rows }) => rows.length > 0);
  const sheet = sheets.find(({ rows }) => listLeadingRows(rows).some(isExpectedRow)) ?? sheets[0];
  if (!sheet) throw invalid('tableEmpty');
  if (sheets.length === 1) return { rows: sheet.rows, notes: [] };

  const otherNames = sheets.filter(other => other !== sheet).map(other => other.name);
  const params = { sheet: sheet.name, otherSheets: otherNames.join(', ') };
  return { rows: sheet.rows, notes: [{ code: 'tableSheetsIgnored', params }] };
}
