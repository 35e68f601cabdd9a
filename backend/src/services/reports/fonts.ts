import fontkit from '@pdf-lib/fontkit';
import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import type { PDFDocument, PDFFont } from 'pdf-lib';

export type FontWeight = 'regular' | 'bold';

// In order of preference. DM Sans has Latin letters only; DejaVu adds Cyrillic, Greek and symbols.
const FONT_FILES: Record<FontWeight, string[]> = {
  regular: [
    '@fontsource/dm-sans/files/dm-sans-latin-400-normal.woff',
    '@fontsource/dm-sans/files/dm-sans-latin-ext-400-normal.woff',
    'dejavu-fonts-ttf/ttf/DejaVuSans.ttf',
  ],
  bold: [
    '@fontsource/dm-sans/files/dm-sans-latin-700-normal.woff',
    '@fontsource/dm-sans/files/dm-sans-latin-ext-700-normal.woff',
    'dejavu-fonts-ttf/ttf/DejaVuSans-Bold.ttf',
  ],
};

export interface EmbeddedFont {
  font: PDFFont;
  codePoints: ReadonlySet<number>;
}

export interface TextRun {
  font: PDFFont;
  text: string;
}

async function embedFont(document: PDFDocument, specifier: string): Promise<EmbeddedFont> {
  const bytes = await readFile(createRequire(import.meta.url).resolve(specifier));
  const font = await document.embedFont(bytes, { subset: true, features: { liga: false } });
  return { font, codePoints: new Set(font.getCharacterSet()) };
}

export async function embedFonts(
  document: PDFDocument,
): Promise<Record<FontWeight, EmbeddedFont[]>> {
  document.registerFontkit(fontkit);
  const embedWeight = (weight: FontWeight) =>
    Promise.all(FONT_FILES[weight].map(specifier => embedFont(document, specifier)));
  return { regular: await embedWeight('regular'), bold: await embedWeight('bold') };
}

/** Splits text by the first font that has each character. A letter that none has becomes "?". */
export function splitIntoRuns(text: string, fonts: readonly EmbeddedFont[]): TextRun[] {
  const findFont = (character: string) =>
    fonts.find(({ codePoints }) => codePoints.has(character.codePointAt(0) ?? 0))?.font;
  const printableText = text
    .normalize('NFC')
    .replace(/\s/g, ' ')
    .replace(/\p{L}/gu, letter => (findFont(letter) ? letter : '?'))
    .replace(/\P{L}/gu, symbol => (findFont(symbol) ? symbol : ''))
    .trim();
  const runs: TextRun[] = [];
  for (const character of printableText) {
    const run = runs.at(-1);
    // A space stays in its run, which keeps the words of a right-to-left name in order.
    const font = run && character === ' ' ? run.font : findFont(character);
    if (run && run.font === font) run.text += character;
    else if (font) runs.push({ font, text: character });
  }
  return runs;
}
