import { MAX_IMPORT_COLUMNS, MAX_IMPORT_ROWS } from '@benchpot/domain/rules/imports';
import { Unzip, UnzipInflate, unzipSync, zipSync } from 'fflate';
import { readSheet } from 'read-excel-file/node';
import { invalid, Refusal } from '../../refusals';
import { appendRow, createRowLimitError, createWidthLimitError, type TableRow } from './tableRows';

const MAX_UNPACKED_MEGABYTES = 20;
const MAX_PART_COUNT = 1000;
const MAX_ROW_NUMBER = MAX_IMPORT_ROWS * 2;
// Deflate expands by at most 1,032 times, so one chunk unpacks to about 4 MB at most.
const CHUNK_BYTES = 4096;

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
      throw invalid('tableUnpacksTooLarge', { megabytes: MAX_UNPACKED_MEGABYTES });
    }
  }
  return new Map([...chunksByName].map(([name, chunks]) => [name, Buffer.concat(chunks)]));
}

const getColumnNumber = (letters: string) =>
  [...letters].reduce((number, letter) => number * 26 + parseInt(letter, 36) - 9, 0);

/**
 * read-excel-file allocates every cell up to the farthest address. This drops the cells and rows
 * that only carry formatting, and refuses a sheet whose remaining addresses exceed the limits.
 */
function limitSheetSize(sheetXml: string) {
  const xml = sheetXml
    .replace(/\sxmlns:r="[^"]*"/g, '')
    .replace(/<c\s[^<>]*\/>/g, '')
    .replace(/<row\s[^<>]*(?:\/>|><\/row>)/g, '');
  for (const [, address = ''] of xml.matchAll(/\br\s*=\s*["']([^"']*)/g)) {
    const [, letters = '', digits] = /^([A-Z]{0,3})(\d+)$/.exec(address) ?? [];
    if (!digits) throw invalid('tableDamaged');
    if (Number(digits) > MAX_ROW_NUMBER) throw createRowLimitError();
    if (getColumnNumber(letters) > MAX_IMPORT_COLUMNS) throw createWidthLimitError(Number(digits));
  }
  return xml;
}

/** read-excel-file returns an error such as #REF! as an empty cell, which would count as zero. */
const convertErrorsToText = (sheetXml: string) => sheetXml.replaceAll(' t="e"', ' t="str"');

async function readFirstSheet(archive: Buffer) {
  // Unpacks nothing, and throws when the directory at the end of the archive is cut off.
  unzipSync(archive, { filter: () => false });
  const parts = unzipXmlParts(archive);
  if (!parts.has('xl/workbook.xml')) throw invalid('tableFormatUnsupported');
  for (const [name, part] of parts) {
    if (!part.includes('sheetData')) continue;
    parts.set(name, Buffer.from(convertErrorsToText(limitSheetSize(part.toString()))));
  }
  return readSheet(Buffer.from(zipSync(Object.fromEntries(parts), { level: 0 })));
}

function formatCell(value: unknown) {
  if (value instanceof Date) return value.toISOString().slice(0, 10);
  // A fourth decimal keeps the number 1.234 from being read as one thousand and more.
  if (typeof value === 'number') return String(value).replace(/\.\d{3}$/, '$&0');
  return typeof value === 'string' || typeof value === 'boolean' ? String(value) : '';
}

export async function readXlsx(archive: Buffer): Promise<TableRow[]> {
  try {
    const rows: TableRow[] = [];
    const sheet = await readFirstSheet(archive);
    sheet.forEach((values, index) => appendRow(rows, index + 1, values.map(formatCell)));
    return rows;
  } catch (error) {
    throw error instanceof Refusal ? error : invalid('tableDamaged');
  }
}
