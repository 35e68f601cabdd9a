import { zipSync } from 'fflate';

export const createCsv = (...lines: string[]) => Buffer.from(lines.join('\n'));

const XMLNS = 'http://schemas.openxmlformats.org';

/** An .xlsx file whose only sheet has `sheetData` as its XML content. Style 1 is a date. */
export function createWorkbook(sheetData: string) {
  const parts = {
    'xl/workbook.xml': `<workbook xmlns:r="${XMLNS}/officeDocument/2006/relationships">
      <sheets><sheet name="Sheet1" sheetId="1" r:id="rId1"/></sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships>
      <Relationship Id="rId1" Type="${XMLNS}/officeDocument/2006/relationships/worksheet" Target="worksheets/sheet1.xml"/>
      <Relationship Id="rId2" Type="${XMLNS}/officeDocument/2006/relationships/styles" Target="styles.xml"/>
      </Relationships>`,
    'xl/styles.xml':
      '<styleSheet><cellXfs><xf numFmtId="0"/><xf numFmtId="14"/></cellXfs></styleSheet>',
    'xl/worksheets/sheet1.xml': `<worksheet xmlns:r="${XMLNS}/officeDocument/2006/relationships">
      <sheetData>${sheetData}</sheetData></worksheet>`,
  };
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

export function createXlsx(rows: XlsxCell[][]) {
  const xmlRows = rows.map((row, rowIndex) => {
    const cells = row.map((value, index) => formatCell(value, `${'ABCDEF'[index]}${rowIndex + 1}`));
    return `<row r="${rowIndex + 1}">${cells.join('')}</row>`;
  });
  return createWorkbook(xmlRows.join(''));
}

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
