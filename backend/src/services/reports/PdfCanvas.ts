import { sumOf } from '@benchpot/domain/rules/amounts';
import { PageSizes, rgb, type PDFDocument, type PDFPage } from 'pdf-lib';
import { splitIntoRuns, type EmbeddedFont, type FontWeight } from './fonts';
import type { ReportColour } from './types';

export const [PAGE_WIDTH, PAGE_HEIGHT] = PageSizes.A4;
export const MARGIN = 42;
export const CONTENT_WIDTH = PAGE_WIDTH - 2 * MARGIN;
export const CONTENT_BOTTOM = PAGE_HEIGHT - 54;
export const GAP = 14;
const OUTLINE_WIDTH = 1.4;

const PALETTE: Record<ReportColour, number> = {
  ink: 0x0a0a0a,
  paper: 0xffffff,
  blue: 0x024bab,
  orange: 0xfa731c,
  green: 0x00c48c,
  yellow: 0xffd60a,
  lime: 0xa3e635,
  purple: 0xc89bfa,
  muted: 0x5b6270,
  tint: 0xf0f6ff,
  line: 0xe6e6e6,
};

function toPdfColour(colour: ReportColour) {
  const getChannel = (shift: number) => ((PALETTE[colour] >> shift) & 0xff) / 0xff;
  return rgb(getChannel(16), getChannel(8), getChannel(0));
}

export interface Point {
  x: number;
  y: number;
}

export interface Box extends Point {
  width: number;
  height: number;
}

export interface TextStyle {
  size: number;
  weight?: FontWeight;
  colour?: ReportColour;
  align?: 'left' | 'centre' | 'right';
  /** Longer text is cut off with an ellipsis. */
  maxWidth?: number;
}

/** Draws on the pages of a document, in points from the top left corner. */
export class PdfCanvas {
  page: PDFPage;

  constructor(
    private readonly document: PDFDocument,
    private readonly fonts: Record<FontWeight, EmbeddedFont[]>,
  ) {
    this.page = document.addPage(PageSizes.A4);
  }

  addPage() {
    this.page = this.document.addPage(PageSizes.A4);
  }

  drawBox({ x, y, width, height }: Box, style: { fill?: ReportColour; isOutlined?: boolean }) {
    this.page.drawRectangle({
      x,
      y: PAGE_HEIGHT - y - height,
      width,
      height,
      ...(style.fill && { color: toPdfColour(style.fill) }),
      ...(style.isOutlined && { borderColor: toPdfColour('ink'), borderWidth: OUTLINE_WIDTH }),
    });
  }

  drawPath(
    svgPath: string,
    { x, y }: Point,
    { fill, scale }: { fill: ReportColour; scale: number },
  ) {
    this.page.drawSvgPath(svgPath, {
      x,
      y: PAGE_HEIGHT - y,
      scale,
      color: toPdfColour(fill),
      borderColor: toPdfColour('ink'),
      borderWidth: OUTLINE_WIDTH / scale,
    });
  }

  measureText(text: string, { size, weight = 'regular' }: TextStyle) {
    return sumOf(splitIntoRuns(text, this.fonts[weight]), run =>
      run.font.widthOfTextAtSize(run.text, size),
    );
  }

  /** Returns `style` with its size reduced as far as `text` needs to fit `width`. */
  shrinkToFit(text: string, style: TextStyle, width: number): TextStyle {
    return { ...style, size: style.size * Math.min(1, width / this.measureText(text, style)) };
  }

  /** Draws one line with its baseline at `y`, and returns its width. */
  drawText(fullText: string, { x, y }: Point, style: TextStyle) {
    const { size, weight = 'regular', colour = 'ink', align = 'left' } = style;
    const text = this.truncateText(fullText, style);
    const width = this.measureText(text, style);
    let runX = x - { left: 0, centre: width / 2, right: width }[align];
    for (const { font, text: runText } of splitIntoRuns(text, this.fonts[weight])) {
      this.page.drawText(runText, {
        x: runX,
        y: PAGE_HEIGHT - y,
        font,
        size,
        color: toPdfColour(colour),
      });
      runX += font.widthOfTextAtSize(runText, size);
    }
    return width;
  }

  private truncateText(text: string, style: TextStyle) {
    const characters = [...text];
    let result = text;
    while (style.maxWidth && this.measureText(result, style) > style.maxWidth && characters.pop()) {
      result = `${characters.join('').trimEnd()}…`;
    }
    return result;
  }
}
