import { invalid } from '../../refusals';
import { decodeText } from './decodeText';
import { readCsv } from './readCsv';
import type { TableRow } from './tableRows';

const ZIP_SIGNATURE = 'PK\x03\x04';

async function readRows(bytes: Buffer) {
  if (bytes.toString('latin1', 0, 4) !== ZIP_SIGNATURE) return readCsv(decodeText(bytes));
  const { readXlsx } = await import('./readXlsx');
  return readXlsx(bytes);
}

/** Reads a CSV file, or the first sheet of an .xlsx file, into its non-blank rows. */
export async function readTable(bytes: Buffer): Promise<TableRow[]> {
  const rows = await readRows(bytes);
  if (rows.length === 0) throw invalid('tableEmpty');
  return rows;
}
