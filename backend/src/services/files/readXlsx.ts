import { sumOf } from '@benchpot/domain/rules/amounts';
import { MAX_IMPORT_COLUMNS, MAX_IMPORT_ROWS } from '@benchpot/domain/rules/imports';
import { Unzip, UnzipInflate, unzipSync, zipSync } from 'fflate';
import readXlsxFile from 'read-excel-file/node';
import { invalid, Refusal } from '../../refusals';
import {
  appendRow,
  createRowLimitError,
  createWidthLimitError,
  type TableRow,
  type Worksheet,
} from './tableRows';

const MAX_UNPACKED_MEGABYTES = 20;
const MAX_PART_COUNT = 1000;
const MAX_ROW_NUMBER = MAX_IMPORT_ROWS * 2;
const MAX_CELL_COUNT = MAX_ROW_NUMBER * MAX_IMPORT_COLUMNS;
const MAX_FORMAT_COUNT = 2000;
const MAX_FORMAT_LENGTH = 1000;
// Deflate expands by at most 1,032 times, so one chunk unpacks to about 4 MB at most.
const CHUNK_BYTES = 4096;

const createSizeLimitError = () =>
  invalid('tableUnpacksTooLarge', { megabytes: MAX_UNPACKED_MEGABYTES });

/** Counts the bytes as they unpack, because the sizes that an archive declares can be false. */
function unzipXmlParts(archive: Buffer) {
  const chunksByName = new Map<string, Uint8Array[]>();
  let unpackedBytes = 0;
  const unzip = new Unzip(part => {
    if (!/\.(xml|rels)$/.test(part.name)) return;
    const chunks: Uint8Array[] = [];
    chunksByName.set(part.name, chunks);
    part.ondata = (error, chunk) => {
      if (error) throw error;
      unpackedBytes += chunk.length;
      chunks.push(chunk);
    };
    part.start();
  });
  unzip.register(UnzipInflate);
  for (let start = 0; start < archive.length; start += CHUNK_BYTES) {
    const end = start + CHUNK_BYTES;
    unzip.push(archive.subarray(start, end), end >= archive.length);
    if (unpackedBytes > MAX_UNPACKED_MEGABYTES * 1e6 || chunksByName.size > MAX_PART_COUNT) {
      throw createSizeLimitError();
    }
  }
  return new Map([...chunksByName].map(([name, chunks]) => [name, Buffer.concat(chunks)]));
}

const getColumnNumber = (letters: string) =>
  [...letters].reduce((number, letter) => number * 26 + parseInt(letter, 36) - 9, 0);

/** Removes the cells and rows that only carry formatting. */
const removeEmptyCells = (sheetXml: string) =>
  sheetXml
    .replace(/\sxmlns:r="[^"]*"/g, '')
    .replace(/<c\s[^<>]*\/>/g, '')
    .replace(/<row\s[^<>]*(?:\/>|><\/row>)/g, '');

/** read-excel-file allocates every cell up to the farthest address. Throws beyond the limits. */
function countAllocatedCells(sheetXml: string) {
  // A row without an address is allocated too.
  let rowCount = sheetXml.split(/<(?:[^\s<>/:]+:)?row\b/, MAX_ROW_NUMBER + 2).length - 1;
  if (rowCount > MAX_ROW_NUMBER) throw createRowLimitError();
  let columnCount = 1;
  for (const [, address = ''] of sheetXml.matchAll(/\br\s*=\s*["']([^"']*)/g)) {
    const [, letters = '', digits] = /^([A-Z]{0,3})(\d+)$/.exec(address) ?? [];
    if (!digits) throw invalid('tableDamaged');
    rowCount = Math.max(rowCount, Number(digits));
    columnCount = Math.max(columnCount, getColumnNumber(letters));
    if (rowCount > MAX_ROW_NUMBER) throw createRowLimitError();
    if (columnCount > MAX_IMPORT_COLUMNS) throw createWidthLimitError(Number(digits));
  }
  return rowCount * columnCount;
}

/** read-excel-file returns an error such as #REF! as an empty cell, which would count as zero. */
const convertErrorsToText = (sheetXml: string) => sheetXml.replaceAll(' t="e"', ' t="str"');

/** read-excel-file's date detection takes quadratic time in the length of a number format. */
function requireShortNumberFormats(xml: string) {
  let formatCount = 0;
  for (const [attribute] of xml.matchAll(/formatCode\s*=\s*(?:"[^"]*|'[^']*)/g)) {
    formatCount++;
    if (formatCount > MAX_FORMAT_COUNT || attribute.length > MAX_FORMAT_LENGTH) {
      throw invalid('tableDamaged');
    }
  }
}

/** Returns an archive that read-excel-file can read within the limits. */
function sanitizeWorkbook(archive: Buffer) {
  // Unpacks nothing, and throws when the directory at the end of the archive is cut off.
  unzipSync(archive, { filter: () => false });
  const parts = unzipXmlParts(archive);
  const workbookXml = parts.get('xl/workbook.xml')?.toString();
  if (!workbookXml) throw invalid('tableFormatUnsupported');
  const sheetCount = workbookXml.match(/[<:]sheet\s/g)?.length ?? 0;
  if (sheetCount > parts.size) throw invalid('tableDamaged');

  let cellCount = 0;
  for (const [name, part] of parts) {
    if (part.includes('formatCode')) requireShortNumberFormats(part.toString());
    if (!part.includes('sheetData')) continue;
    const sheetXml = removeEmptyCells(part.toString());
    cellCount += countAllocatedCells(sheetXml);
    if (cellCount > MAX_CELL_COUNT) throw createRowLimitError();
    parts.set(name, Buffer.from(convertErrorsToText(sheetXml)));
  }
  return Buffer.from(zipSync(Object.fromEntries(parts), { level: 0 }));
}

function formatCell(value: unknown) {
  if (value instanceof Date) return value.toISOString().slice(0, 10);
  // A fourth decimal keeps the number 1.234 from being read as one thousand and more.
  if (typeof value === 'number') return String(value).replace(/\.\d{3}$/, '$&0');
  return typeof value === 'string' || typeof value === 'boolean' ? String(value) : '';
}

/** Any number of cells can refer to one shared string, so their text can exceed the file's size. */
function requireLimitedText(rows: readonly unknown[][]) {
  const textLength = sumOf(rows, values =>
    sumOf(values, value => (typeof value === 'string' ? value.length : 0)),
  );
  if (textLength > MAX_UNPACKED_MEGABYTES * 1e6) throw createSizeLimitError();
}

export async function readXlsx(archive: Buffer): Promise<Worksheet[]> {
  try {
    const sheets = await readXlsxFile(sanitizeWorkbook(archive), { trim: false });
    // The map drops a sheet that is listed twice. `data` is undefined for a chart sheet.
    const dataByName = new Map(sheets.map(({ sheet, data }) => [sheet, data ?? []]));
    requireLimitedText([...dataByName.values()].flat());
    return [...dataByName].map(([name, data]) => {
      const rows: TableRow[] = [];
      data.forEach((values, index) => appendRow(rows, index + 1, values.map(formatCell)));
      return { name, rows };
    });
  } catch (error) {
    throw error instanceof Refusal ? error : invalid('tableDamaged');
  }
}
