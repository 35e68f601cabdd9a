import { PDFDocument } from 'pdf-lib';
import { drawSection } from './drawSection';
import { embedFonts, toPrintableText } from './fonts';
import { CONTENT_BOTTOM, CONTENT_WIDTH, GAP, MARGIN, PdfCanvas, type TextStyle } from './PdfCanvas';
import type { ReportColour, ReportContent, TextConverter } from './types';

const RIGHT = MARGIN + CONTENT_WIDTH;
const HERO = { x: MARGIN, y: 82, width: CONTENT_WIDTH - 4, height: 88 };
const HERO_PADDING = 18;
const TILES = { y: HERO.y + HERO.height + 4 + GAP, height: 50 };
const LABEL_STYLE: TextStyle = { size: 7.5, weight: 'bold' };

// In a square of 100 units.
const LOGO_PATHS: [svgPath: string, fill: ReportColour][] = [
  ['M37 19a13 13 0 1 0 26 0a13 13 0 1 0 -26 0zM50 13v12', 'yellow'],
  ['M29 38h42l-5 32H34z', 'orange'],
  ['M24 29h52v10H24zM17 81h9v15h-9zM74 81h9v15h-9zM6 70h88v11H6z', 'paper'],
];

function drawMasthead(canvas: PdfCanvas, { title }: ReportContent) {
  for (const [path, fill] of LOGO_PATHS)
    canvas.drawPath(path, { x: MARGIN - 2, y: 34 }, { fill, scale: 0.34 });
  canvas.drawText('Benchpot', { x: MARGIN + 38, y: 60 }, { size: 17, weight: 'bold' });
  canvas.drawText(
    title,
    { x: RIGHT, y: 60 },
    { size: 17, weight: 'bold', align: 'right', colour: 'blue' },
  );
}

function drawHero(canvas: PdfCanvas, { teamName, period, headline, formatAmount }: ReportContent) {
  canvas.drawBox({ ...HERO, x: HERO.x + 4, y: HERO.y + 4 }, { fill: 'ink', isOutlined: true });
  canvas.drawBox(HERO, { fill: 'blue', isOutlined: true });
  const left = HERO.x + HERO_PADDING;
  const right = HERO.x + HERO.width - HERO_PADDING;
  const largeStyle: TextStyle = { size: 28, weight: 'bold', colour: 'paper' };
  const labelStyle: TextStyle = { ...LABEL_STYLE, size: 8.5, colour: 'paper' };
  const amount = formatAmount(headline.cents);
  const [labelY, valueY] = [HERO.y + 30, HERO.y + 62];

  canvas.drawText(period.toUpperCase(), { x: left, y: labelY }, labelStyle);
  canvas.drawText(
    headline.label.toUpperCase(),
    { x: right, y: labelY },
    { ...labelStyle, align: 'right' },
  );
  const amountStyle = canvas.shrinkToFit(
    amount,
    { ...largeStyle, align: 'right' },
    HERO.width / 2.5,
  );
  const amountWidth = canvas.drawText(amount, { x: right, y: valueY }, amountStyle);
  const nameWidth = right - left - amountWidth - HERO_PADDING;
  canvas.drawText(
    teamName,
    { x: left, y: valueY },
    canvas.shrinkToFit(teamName, largeStyle, nameWidth),
  );
}

function drawTiles(canvas: PdfCanvas, { tiles, formatAmount }: ReportContent) {
  const width = (CONTENT_WIDTH + GAP) / tiles.length - GAP;
  tiles.forEach(({ label, cents, colour }, index) => {
    const x = MARGIN + index * (width + GAP);
    const amount = formatAmount(cents);
    const amountStyle = canvas.shrinkToFit(amount, { size: 16, weight: 'bold' }, width - 18);
    canvas.drawBox({ ...TILES, x, width }, { fill: colour, isOutlined: true });
    canvas.drawText(label.toUpperCase(), { x: x + 9, y: TILES.y + 17 }, LABEL_STYLE);
    canvas.drawText(amount, { x: x + 9, y: TILES.y + 38 }, amountStyle);
  });
}

function drawFooters(canvas: PdfCanvas, document: PDFDocument, content: ReportContent) {
  const y = CONTENT_BOTTOM + 22;
  const style: TextStyle = { size: 8, colour: 'muted' };
  document.getPages().forEach((page, index, pages) => {
    canvas.page = page;
    canvas.drawText(content.footer, { x: MARGIN, y }, style);
    canvas.drawText(
      content.formatPageNumber(index + 1, pages.length),
      { x: RIGHT, y },
      { ...style, align: 'right' },
    );
  });
}

/** Renders the season report as an A4 PDF. `buildContent` learns how a text will be printed. */
export async function renderReport(
  buildContent: (getPrintedText: TextConverter) => Promise<ReportContent>,
): Promise<Buffer> {
  const document = await PDFDocument.create();
  const fonts = await embedFonts(document);
  const content = await buildContent(text => toPrintableText(text, fonts.regular));
  document.setTitle(content.documentTitle, { showInWindowTitleBar: true });
  document.setLanguage(content.language);
  document.setCreator('Benchpot');
  const canvas = new PdfCanvas(document, fonts);

  drawMasthead(canvas, content);
  drawHero(canvas, content);
  drawTiles(canvas, content);
  let y = TILES.y + TILES.height + GAP;
  for (const tables of content.sections) y = drawSection(canvas, tables, y, content.formatAmount);
  drawFooters(canvas, document, content);
  return Buffer.from(await document.save());
}
