import { sumOf } from '@benchpot/domain/rules/amounts';
import { CONTENT_BOTTOM, CONTENT_WIDTH, GAP, MARGIN, type Box, type PdfCanvas } from './PdfCanvas';
import type { ReportColour, ReportContent, ReportTable } from './types';

const HEADER_HEIGHT = 22;
const ROW_HEIGHT = 19;
const PADDING = 9;
const BASELINE = 12.8;
const BAR_WIDTH_RATIO = 0.16;
const RANK_SIZE = 13;
const MIN_ROWS_BEFORE_BREAK = 12;
const PODIUM_COLOURS: ReportColour[] = ['yellow', 'tint', 'orange'];

interface TableLine {
  label: string;
  amount?: string;
  note?: string;
  rank?: number;
  /** From 0 to 1. */
  share?: number;
  isTotal?: boolean;
}

function listLines(table: ReportTable, formatAmount: ReportContent['formatAmount']): TableLine[] {
  const { rows, emptyText, totalLabel, hasBars } = table;
  if (rows.length === 0) return emptyText ? [{ label: emptyText }] : [];
  const maxCents = Math.max(...rows.map(row => row.cents));
  const lines = rows.map(({ cents, ...row }) => ({
    ...row,
    amount: formatAmount(cents),
    share: hasBars && cents > 0 ? cents / maxCents : undefined,
  }));
  const amount = formatAmount(sumOf(rows, row => row.cents));
  return totalLabel ? [...lines, { label: totalLabel, amount, isTotal: true }] : lines;
}

function drawRank(canvas: PdfCanvas, rank: number, row: Box) {
  const x = row.x + PADDING;
  const fill = PODIUM_COLOURS[rank - 1];
  if (fill)
    canvas.drawBox(
      { x, y: row.y + 3, width: RANK_SIZE, height: RANK_SIZE },
      { fill, isOutlined: true },
    );
  canvas.drawText(
    String(rank),
    { x: x + RANK_SIZE / 2, y: row.y + 12.3 },
    { size: 8, weight: 'bold', align: 'centre' },
  );
}

function drawLine(
  canvas: PdfCanvas,
  line: TableLine,
  row: Box,
  column: { colour: ReportColour; amountWidth: number },
) {
  const y = row.y + BASELINE;
  const left = row.x + PADDING + (line.rank ? RANK_SIZE + 6 : 0);
  let right = row.x + row.width - PADDING;
  if (line.isTotal) canvas.drawBox(row, { fill: 'tint' });
  canvas.drawBox({ ...row, height: 0.6 }, { fill: line.isTotal ? 'ink' : 'line' });
  if (line.rank) drawRank(canvas, line.rank, row);

  canvas.drawText(
    line.amount ?? '',
    { x: right, y },
    { size: 9.5, weight: 'bold', align: 'right' },
  );
  right -= column.amountWidth + PADDING;
  if (line.share) {
    const barWidth = row.width * BAR_WIDTH_RATIO;
    const bar = { x: right - barWidth, y: row.y + 7, width: barWidth, height: 5 };
    canvas.drawBox(bar, { fill: 'line' });
    canvas.drawBox({ ...bar, width: Math.max(1, barWidth * line.share) }, { fill: column.colour });
    right -= barWidth + 6;
  }
  if (line.note) {
    right -=
      canvas.drawText(line.note, { x: right, y }, { size: 8, colour: 'muted', align: 'right' }) + 4;
  }
  canvas.drawText(
    line.label,
    { x: left, y },
    {
      size: 9.5,
      weight: line.isTotal ? 'bold' : 'regular',
      colour: line.amount ? 'ink' : 'muted',
      maxWidth: right - left,
    },
  );
}

function drawTable(
  canvas: PdfCanvas,
  { title, colour }: ReportTable,
  lines: readonly TableLine[],
  area: Omit<Box, 'height'>,
) {
  const amountWidth = Math.max(
    ...lines.map(line => canvas.measureText(line.amount ?? '', { size: 9.5, weight: 'bold' })),
  );
  lines.forEach((line, index) => {
    const row = { ...area, y: area.y + HEADER_HEIGHT + index * ROW_HEIGHT, height: ROW_HEIGHT };
    drawLine(canvas, line, row, { colour, amountWidth });
  });
  canvas.drawBox({ ...area, height: HEADER_HEIGHT }, { fill: colour, isOutlined: true });
  canvas.drawBox(
    { ...area, height: HEADER_HEIGHT + lines.length * ROW_HEIGHT },
    { isOutlined: true },
  );
  canvas.drawText(
    title,
    { x: area.x + PADDING, y: area.y + 14.6 },
    { size: 10, weight: 'bold', maxWidth: area.width - 2 * PADDING },
  );
}

/** Draws tables side by side from `top`, continuing on new pages. Returns the next free position. */
export function drawSection(
  canvas: PdfCanvas,
  tables: readonly ReportTable[],
  top: number,
  formatAmount: ReportContent['formatAmount'],
) {
  const columns = tables
    .map(table => ({ table, remainingLines: listLines(table, formatAmount) }))
    .filter(column => column.remainingLines.length > 0);
  const width = (CONTENT_WIDTH + GAP) / columns.length - GAP;
  const countRemaining = () => Math.max(0, ...columns.map(column => column.remainingLines.length));
  const getCapacity = (y: number) => Math.floor((CONTENT_BOTTOM - y - HEADER_HEIGHT) / ROW_HEIGHT);

  let y = top;
  while (countRemaining() > 0) {
    if (getCapacity(y) < Math.min(countRemaining(), MIN_ROWS_BEFORE_BREAK)) {
      canvas.addPage();
      y = MARGIN;
    }
    const rowCount = Math.min(countRemaining(), getCapacity(y));
    for (const [index, { table, remainingLines }] of columns.entries()) {
      const lines = remainingLines.splice(0, rowCount);
      if (lines.length > 0)
        drawTable(canvas, table, lines, { x: MARGIN + index * (width + GAP), y, width });
    }
    y += HEADER_HEIGHT + rowCount * ROW_HEIGHT + GAP;
  }
  return y;
}
