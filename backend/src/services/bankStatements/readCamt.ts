import { sumOf } from '@benchpot/domain/rules/amounts';
import { MAX_IMPORT_ROWS } from '@benchpot/domain/rules/imports';
import { XMLParser } from 'fast-xml-parser';
import { invalid } from '../../refusals';
import { parseAmountCell } from '../files/amountCells';
import { cleanText, createRowLimitError } from '../files/tableRows';
import { camtDocument, camtEntry, type CamtDetail, type CamtEntry } from './camtSchema';
import type { StatementLine } from './types';

// Entries are parsed one at a time, so this bounds the memory that one tree takes.
const MAX_ELEMENTS_PER_TREE = 100_000;
// fast-xml-parser takes about 40 bytes of memory for each character of a tag or its text.
const OVERSIZED_ELEMENT = /<[^<]{100000}/;

function createXmlParser(stopNodes: string[] = []) {
  let elementCount = 0;
  const parser = new XMLParser({
    stopNodes,
    removeNSPrefix: true,
    parseTagValue: false,
    attributeNamePrefix: '',
    ignoreAttributes: name => name !== 'Ccy',
    // Also decodes numeric character references such as &#235;.
    htmlEntities: true,
    jPath: false,
    updateTag() {
      if (++elementCount <= MAX_ELEMENTS_PER_TREE) return true;
      throw new RangeError(`XML tree exceeds ${MAX_ELEMENTS_PER_TREE} elements.`);
    },
  });
  return function parseXml(xml: string): unknown {
    elementCount = 0;
    try {
      return parser.parse(xml);
    } catch {
      throw invalid('camtDamaged');
    }
  };
}

function splitEntries(xml: string) {
  const isComplete = /<\/(?:\w+:)?Document>/.test(xml);
  if (!isComplete || xml.includes('<!DOCTYPE')) throw invalid('camtDamaged');
  if (OVERSIZED_ELEMENT.test(xml)) throw invalid('camtDamaged');
  const entryCount = xml.split(/<\/(?:\w+:)?Ntry>/, MAX_IMPORT_ROWS + 2).length - 1;
  if (entryCount > MAX_IMPORT_ROWS) throw createRowLimitError();
  const entries = camtDocument.safeParse(createXmlParser(['..Ntry'])(xml)).data;
  // The parser accepts unbalanced tags, which move entries out of their statement.
  if (entries?.length !== entryCount) throw invalid('camtDamaged');
  return entries;
}

function describeDetail(entry: CamtEntry, detail: CamtDetail = {}) {
  const { RltdPties: parties, RmtInf: remittance } = detail;
  const isIncoming = (detail.CdtDbtInd ?? entry.CdtDbtInd) === 'CRDT';
  // A reversal keeps the parties of the transaction that it undoes.
  const isDebtor = isIncoming !== (entry.RvslInd === 'true');
  const party = isDebtor ? parties?.Dbtr : parties?.Cdtr;
  const accountId = (isDebtor ? parties?.DbtrAcct : parties?.CdtrAcct)?.Id;
  const endToEndId = detail.Refs?.EndToEndId;
  const messageParts = new Set([
    ...(remittance?.Ustrd ?? []),
    ...(remittance?.Strd ?? []).flatMap(part => [part.CdtrRefInf?.Ref, ...part.AddtlRmtInf]),
    endToEndId?.startsWith('RF') ? endToEndId : undefined,
  ]);
  const message = [...messageParts].join(' ').trim();
  return {
    name: cleanText(party?.Nm ?? party?.Pty?.Nm ?? ''),
    account: accountId?.IBAN ?? accountId?.Othr?.Id ?? '',
    text: cleanText(message || (detail.AddtlTxInf ?? entry.AddtlNtryInf ?? '')),
    bankReference: entry.AcctSvcrRef,
  };
}

/** Returns NaN for an amount that is missing, too precise, or not in `currency`. */
function getSignedCents(amount: CamtDetail['Amt'], direction: string, currency: string) {
  if (amount?.Ccy !== currency) return NaN;
  const parsed = parseAmountCell(amount['#text'].replace(/\.$/, ''), currency, '.');
  if ('error' in parsed) return NaN;
  return direction === 'CRDT' ? parsed.cents : -parsed.cents;
}

function readEntry(entry: CamtEntry, entryNumber: number, currency: string): StatementLine[] {
  const details = entry.NtryDtls.flatMap(group => group.TxDtls);
  const summary = describeDetail(entry, details.length === 1 ? details[0] : undefined);
  const dates = entry.BookgDt ?? entry.ValDt;
  const date = dates?.Dt ?? dates?.DtTm;
  const excluded = {
    ...summary,
    date: date ?? null,
    amount: `${entry.CdtDbtInd === 'DBIT' ? '-' : ''}${entry.Amt['#text']} ${entry.Amt.Ccy}`,
  };
  if (entry.Sts !== 'BOOK') return [{ ...excluded, reason: 'pending' }];
  if (entry.Amt.Ccy !== currency) return [{ ...excluded, reason: 'otherCurrency' }];

  const amountCents = getSignedCents(entry.Amt, entry.CdtDbtInd, currency);
  if (!date || Number.isNaN(amountCents)) {
    throw invalid('camtEntryUnreadable', { entry: entryNumber, element: date ? 'Amt' : 'BookgDt' });
  }
  if (amountCents === 0) return [{ ...excluded, reason: 'noAmount' }];
  if (details.length < 2) return [{ ...summary, date, amountCents }];

  const parts = details.map(detail => ({
    ...describeDetail(entry, detail),
    date,
    amountCents: getSignedCents(
      detail.Amt ?? detail.AmtDtls?.TxAmt?.Amt,
      detail.CdtDbtInd ?? entry.CdtDbtInd,
      currency,
    ),
  }));
  // A batch counts as its details only when they add up to what the bank booked.
  const isItemised = sumOf(parts, part => part.amountCents) === amountCents;
  return isItemised
    ? parts.filter(part => part.amountCents !== 0)
    : [{ ...summary, date, amountCents }];
}

export function readCamt(xml: string, currency: string): StatementLine[] {
  const parseXml = createXmlParser();
  return splitEntries(xml).flatMap((entryXml, index) => {
    const entry = camtEntry.safeParse(parseXml(entryXml));
    if (entry.success) return readEntry(entry.data, index + 1, currency);
    const element = String(entry.error.issues[0]?.path[0] ?? 'Ntry');
    throw invalid('camtEntryUnreadable', { entry: index + 1, element });
  });
}
