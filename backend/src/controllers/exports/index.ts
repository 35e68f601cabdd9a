import type { ExportFile, ExportQuery } from '@benchpot/domain/contract/exports';
import { getDecimalSeparator } from '@benchpot/domain/i18n/formats';
import { seasonOf } from '@benchpot/domain/rules/days';
import type { MemberScope } from '../../db/scope';
import { writeCsv } from '../../services/files/writeCsv';
import { buildCashBookTable, buildChargeTable, buildPaymentTable } from './csvTables';
import { ALL_SEASONS, buildReportContent } from './reportContent';

const TABLE_BUILDERS = {
  'charges.csv': buildChargeTable,
  'payments.csv': buildPaymentTable,
  'cash-book.csv': buildCashBookTable,
};

export async function createExport(scope: MemberScope, file: ExportFile, query: ExportQuery) {
  const { team, language } = scope;
  const range = query.season ? seasonOf(query.season, team.seasonStart) : ALL_SEASONS;
  if (file === 'season-report.pdf') {
    const { renderReport } = await import('../../services/reports/renderReport');
    return renderReport(getPrintedText => buildReportContent(scope, range, getPrintedText));
  }
  const decimalMark = query.decimalMark ?? getDecimalSeparator(language);
  return writeCsv(await TABLE_BUILDERS[file](scope, range), {
    currency: team.currency,
    decimalMark,
  });
}
