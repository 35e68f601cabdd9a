import { formatDay, formatMoney } from '@benchpot/domain/i18n/formats';
import type { DayRange } from '@benchpot/domain/rules/days';
import type { MemberScope } from '../../db/scope';
import { getTranslator, type Translate } from '../../i18n/translate';
import type {
  ReportContent,
  ReportRow,
  ReportTable,
  TextConverter,
} from '../../services/reports/types';
import { loadMemberLabels } from './memberLabels';
import { loadReportFigures, type ReportFigures } from './reportFigures';

export const ALL_SEASONS: DayRange = { from: '1970-01-01', to: '2199-12-31' };

interface Sources {
  figures: ReportFigures;
  translate: Translate;
  getMemberLabel: (memberId: string) => string;
  /** Today's date, formatted. */
  date: string;
}

function buildKindTable({ figures, translate }: Sources, side: 'income' | 'spending'): ReportTable {
  return {
    title: translate(`documents.report.${side}`),
    colour: side === 'income' ? 'green' : 'orange',
    rows: figures[side].map(({ kind, cents }) => ({
      label: translate(`documents.report.kinds.${kind}`),
      cents,
    })),
    emptyText: translate(
      side === 'income' ? 'documents.report.noIncome' : 'documents.report.noSpending',
    ),
    totalLabel: translate('documents.report.total'),
    hasBars: true,
  };
}

function buildLargestTable(
  { figures, translate }: Sources,
  side: 'largestIncome' | 'largestSpending',
): ReportTable {
  return {
    title: translate(`documents.report.${side}`),
    colour: 'tint',
    rows: figures[side].map(({ title, cents }) => ({ label: title ?? '', cents })),
  };
}

function listBalanceRows(
  { figures, translate, getMemberLabel }: Sources,
  field: 'balanceCents' | 'creditCents',
) {
  return figures.balances
    .filter(member => member[field] > 0)
    .sort((a, b) => b[field] - a[field] || getMemberLabel(a.id).localeCompare(getMemberLabel(b.id)))
    .map((member): ReportRow => ({
      label: getMemberLabel(member.id),
      note: member.status === 'removed' ? translate('documents.report.leftTeam') : undefined,
      cents: member[field],
    }));
}

function listRankingRows({ figures, translate, getMemberLabel }: Sources): ReportRow[] {
  const { ranking, formerMembers } = figures.fines;
  return [
    ...ranking.map(entry => ({ ...entry, label: getMemberLabel(entry.memberId) })),
    { ...formerMembers, rank: undefined, label: translate('documents.report.formerMembers') },
  ]
    .filter(entry => entry.fineCount > 0)
    .map(({ label, rank, fineCount, totalCents }) => ({
      label,
      rank,
      note: translate('documents.report.fineCount', { count: fineCount }),
      cents: totalCents,
    }));
}

function buildSections(sources: Sources): ReportTable[][] {
  const { translate, date } = sources;
  const totalLabel = translate('documents.report.total');
  const debts: ReportTable = {
    title: translate('documents.report.debts', { date }),
    colour: 'yellow',
    rows: listBalanceRows(sources, 'balanceCents'),
    emptyText: translate('documents.report.noDebts'),
    totalLabel,
  };
  const ranking: ReportTable = {
    title: translate('documents.report.ranking'),
    colour: 'purple',
    rows: listRankingRows(sources),
    emptyText: translate('documents.report.noFines'),
    hasBars: true,
    totalLabel,
  };
  const credits: ReportTable = {
    title: translate('documents.report.credits', { date }),
    colour: 'lime',
    rows: listBalanceRows(sources, 'creditCents'),
    totalLabel,
  };
  return [
    [buildKindTable(sources, 'income'), buildKindTable(sources, 'spending')],
    [buildLargestTable(sources, 'largestIncome'), buildLargestTable(sources, 'largestSpending')],
    [debts, credits],
    [ranking],
  ];
}

export async function buildReportContent(
  scope: MemberScope,
  range: DayRange,
  getPrintedText: TextConverter,
): Promise<ReportContent> {
  const { team, today, language } = scope;
  const translate = getTranslator(language);
  const figures = await loadReportFigures(scope, range);
  const getMemberLabel = await loadMemberLabels(scope, getPrintedText);
  const date = formatDay(today, language, 'withYear');
  const period = {
    from: formatDay(range.from, language, 'withYear'),
    to: range.from <= today && today < range.to ? date : formatDay(range.to, language, 'withYear'),
  };
  const { openingCents, incomeCents, spendingCents, closingCents } = figures;
  return {
    language,
    documentTitle: translate('documents.report.documentTitle', { team: team.name }),
    title: translate('documents.report.title'),
    teamName: team.name,
    period: translate(
      range === ALL_SEASONS ? 'documents.report.allSeasons' : 'documents.report.period',
      period,
    ),
    headline: { label: translate('documents.report.closing'), cents: closingCents },
    tiles: [
      { label: translate('documents.report.opening'), cents: openingCents, colour: 'paper' },
      { label: translate('documents.report.income'), cents: incomeCents, colour: 'green' },
      { label: translate('documents.report.spending'), cents: spendingCents, colour: 'orange' },
      {
        label: translate('documents.report.result'),
        cents: incomeCents - spendingCents,
        colour: 'tint',
      },
    ],
    sections: buildSections({ figures, translate, getMemberLabel, date }),
    footer: translate('documents.report.footer', { team: team.name, date }),
    formatAmount: cents => formatMoney(cents, team.currency, language),
    formatPageNumber: (page, pageCount) => translate('documents.report.page', { page, pageCount }),
  };
}
