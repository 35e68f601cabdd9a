import { zipSync } from 'fflate';

export const createCsv = (...lines: string[]) => Buffer.from(lines.join('\n'));

const XMLNS = 'http://schemas.openxmlformats.org';
const RELATIONSHIPS = `${XMLNS}/officeDocument/2006/relationships`;

/** An .xlsx file with one sheet per XML string, named Sheet1, Sheet2 and so on. Style 1 is a date. */
export function createWorkbook(...sheets: string[]) {
  const names = sheets.map((_, index) => `Sheet${index + 1}`);
  const sheetElements = names.map(name => `<sheet name="${name}" r:id="${name}"/>`);
  const relationships = names.map(
    name => `<Relationship Id="${name}" Type="${RELATIONSHIPS}/worksheet" Target="${name}.xml"/>`,
  );
  const parts: Record<string, string> = {
    'xl/workbook.xml': `<workbook xmlns:r="${RELATIONSHIPS}">
      <sheets>${sheetElements.join('')}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships>${relationships.join('')}
      <Relationship Id="styles" Type="${RELATIONSHIPS}/styles" Target="styles.xml"/>
      </Relationships>`,
    'xl/styles.xml':
      '<styleSheet><cellXfs><xf numFmtId="0"/><xf numFmtId="14"/></cellXfs></styleSheet>',
  };
  for (const [index, sheetData] of sheets.entries()) {
    parts[`xl/${names[index]}.xml`] = `<worksheet xmlns:r="${RELATIONSHIPS}">
      <sheetData>${sheetData}</sheetData></worksheet>`;
  }
  const entries = Object.entries(parts).map(([name, xml]) => [name, Buffer.from(xml)]);
  return Buffer.from(zipSync(Object.fromEntries(entries), { level: 1 }));
}

type XlsxCell = string | number | { dateSerial: number } | { error: string };

function formatCell(value: XlsxCell, address: string) {
  if (typeof value === 'string')
    return `<c r="${address}" t="inlineStr"><is><t>${value}</t></is></c>`;
  if (typeof value === 'number') return `<c r="${address}"><v>${value}</v></c>`;
  if ('error' in value) return `<c r="${address}" t="e"><v>${value.error}</v></c>`;
  return `<c r="${address}" s="1"><v>${value.dateSerial}</v></c>`;
}

function formatRows(rows: XlsxCell[][]) {
  const xmlRows = rows.map((row, rowIndex) => {
    const cells = row.map((value, index) => formatCell(value, `${'ABCDEF'[index]}${rowIndex + 1}`));
    return `<row r="${rowIndex + 1}">${cells.join('')}</row>`;
  });
  return xmlRows.join('');
}

export const createXlsx = (...sheets: XlsxCell[][][]) => createWorkbook(...sheets.map(formatRows));

export const createCamt = (...entries: string[]) =>
  `<?xml version="1.0" encoding="UTF-8"?>
  <Document xmlns="urn:iso:std:iso:20022:tech:xsd:camt.053.001.02"><BkToCstmrStmt><Stmt>
  ${entries.join('\n')}
  </Stmt></BkToCstmrStmt></Document>`;

export const createCamtEntry = ({
  amount = '12.50',
  currency = 'EUR',
  direction = 'CRDT',
  status = 'BOOK',
  details = [''],
} = {}) =>
  `<Ntry><Amt Ccy="${currency}">${amount}</Amt><CdtDbtInd>${direction}</CdtDbtInd>
  <Sts>${status}</Sts><BookgDt><Dt>2024-03-15</Dt></BookgDt>
  <NtryDtls>${details.map(detail => `<TxDtls>${detail}</TxDtls>`).join('')}</NtryDtls></Ntry>`;
