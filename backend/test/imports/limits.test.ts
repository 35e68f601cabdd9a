import { MAX_IMPORT_ROWS } from '@benchpot/domain/rules/imports';
import { unzipSync, zipSync } from 'fflate';
import { expect, test } from 'vitest';
import { createCamt, createCamtEntry, createWorkbook, createXlsx } from './files';
import { parseStatement } from './support';

const CAMT = createCamt(createCamtEntry(), createCamtEntry());
const ENTITIES = '<!DOCTYPE d [<!ENTITY a "aaaaaaaaaa"><!ENTITY b "&a;&a;&a;&a;&a;&a;&a;&a;">]>';

const setPart = (workbook: Buffer, name: string, xml: string) =>
  Buffer.from(zipSync({ ...unzipSync(workbook), [name]: Buffer.from(xml) }));

function createWorkbookWithFormat(formatCode: string) {
  const formats = `<numFmts><numFmt numFmtId="200" formatCode="${formatCode}"/></numFmts>`;
  const styles = `<styleSheet>${formats}<cellXfs><xf numFmtId="200"/></cellXfs></styleSheet>`;
  const workbook = createWorkbook('<row r="1"><c r="A1" s="0"><v>1</v></c></row>');
  return setPart(workbook, 'xl/styles.xml', styles);
}

function createWorkbookWithSharedString(text: string, rowCount: number) {
  const rows = Array.from(
    { length: rowCount },
    (_, index) => `<row><c r="A${index + 1}" t="s"><v>0</v></c></row>`,
  );
  const strings = `<sst><si><t>${text}</t></si></sst>`;
  return setPart(createWorkbook(rows.join('')), 'xl/sharedStrings.xml', strings);
}

test.each<[string, string, () => Buffer | string]>([
  ['an empty file', 'tableEmpty', () => ''],
  ['a PDF', 'tableFormatUnsupported', () => '%PDF-1.7\n1 0 obj'],
  [
    'binary content',
    'tableFormatUnsupported',
    () => Buffer.from([0xd0, 0xcf, 0x11, 0xe0, 1, 2, 3]),
  ],
  ['text that is not a statement', 'statementNotRecognised', () => 'Dear team,\nsee you on Friday'],
  ['one huge line', 'tableTooWide', () => 'a,'.repeat(4e6)],
  ['too many columns', 'tableTooWide', () => 'a,'.repeat(101)],
  ['endless blank lines', 'tableTooManyRows', () => '\n'.repeat(8e6)],
  ['too many rows', 'tableTooManyRows', () => '2024-03-04,5.00\n'.repeat(MAX_IMPORT_ROWS * 2)],
  [
    'a ZIP file of other files',
    'tableFormatUnsupported',
    () => Buffer.from(zipSync({ 'a.csv': Buffer.from('a') })),
  ],
  ['a truncated .xlsx file', 'tableDamaged', () => createXlsx([['Date']]).subarray(0, 700)],
  ['a zip bomb', 'tableUnpacksTooLarge', () => createWorkbook(' '.repeat(25e6))],
  [
    'a cell in a very distant row',
    'tableTooManyRows',
    () => createWorkbook('<row r="900000000"><c r="A900000000"><v>1</v></c></row>'),
  ],
  [
    'a cell in a very distant column',
    'tableTooWide',
    () => createWorkbook('<row r="1"><c r="XFD1"><v>1</v></c></row>'),
  ],
  [
    'many sheets with a distant cell each',
    'tableTooManyRows',
    () =>
      createWorkbook(...Array<string>(50).fill('<row r="30000"><c r="CA30000"><v>1</v></c></row>')),
  ],
  ['rows without addresses', 'tableTooManyRows', () => createWorkbook('<row/>'.repeat(50_000))],
  ['a huge number format', 'tableDamaged', () => createWorkbookWithFormat('['.repeat(10_000))],
  [
    'a huge shared string in many cells',
    'tableUnpacksTooLarge',
    () => createWorkbookWithSharedString('a'.repeat(100_000), 300),
  ],
  ['XML with a huge tag', 'camtDamaged', () => createCamt(`<a ${'b="1" '.repeat(20_000)}/>`)],
  ['truncated XML', 'camtDamaged', () => CAMT.slice(0, CAMT.lastIndexOf('<Ntry>'))],
  ['XML with a missing start tag', 'camtDamaged', () => CAMT.replace('<Ntry>', '')],
  ['XML with entity definitions', 'camtDamaged', () => CAMT.replace('?>', `?>${ENTITIES}`)],
  ['endlessly nested XML', 'camtDamaged', () => createCamt('<a>'.repeat(1e6))],
  ['endlessly repeating XML', 'camtDamaged', () => createCamt('<a/>'.repeat(2e6))],
  [
    'too many entries',
    'tableTooManyRows',
    () => createCamt('<Ntry></Ntry>'.repeat(MAX_IMPORT_ROWS + 1)),
  ],
])('refuses %s with %s', async (_name, code, createContent) => {
  await expect(parseStatement(createContent())).rejects.toMatchObject({ problem: { code } });
});

test('refuses a CAMT amount of 90,000 digits quickly', { timeout: 2000 }, async () => {
  const xml = createCamt(createCamtEntry({ amount: `${'1'.repeat(90_000)}x` }));
  await expect(parseStatement(xml)).rejects.toThrow('camtEntryUnreadable');
});
