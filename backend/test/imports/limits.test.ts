import { MAX_IMPORT_ROWS } from '@benchpot/domain/rules/imports';
import { zipSync } from 'fflate';
import { expect, test } from 'vitest';
import { createCamt, createCamtEntry, createWorkbook, createXlsx } from './files';
import { parseStatement } from './support';

const CAMT = createCamt(createCamtEntry(), createCamtEntry());
const ENTITIES = '<!DOCTYPE d [<!ENTITY a "aaaaaaaaaa"><!ENTITY b "&a;&a;&a;&a;&a;&a;&a;&a;">]>';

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
