import fontkit from '@pdf-lib/fontkit';
import anyAscii from 'any-ascii';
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

const NON_LATIN_LETTER = /(?!\p{Script=Latin})[\p{L}\p{M}]/u;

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

const findFont = (character: string, fonts: readonly EmbeddedFont[]) =>
  fonts.find(({ codePoints }) => codePoints.has(character.codePointAt(0) ?? 0))?.font;

/**
 * Drops the symbols that `fonts` lack, or spells them out if nothing else remains. If `fonts` lack
 * any letter, every non-Latin letter is transliterated, so that no word mixes two scripts.
 */
export function toPrintableText(text: string, fonts: readonly EmbeddedFont[]) {
  const characters = [...text.normalize('NFC')];
  const hasMissingLetter = characters.some(
    character => /\p{L}/u.test(character) && !findFont(character, fonts),
  );
  const printedCharacters = characters.map(character => {
    if (hasMissingLetter && NON_LATIN_LETTER.test(character)) return anyAscii(character);
    if (findFont(character, fonts)) return character;
    return /\p{S}/u.test(character) ? '' : anyAscii(character);
  });
  return printedCharacters.join('').replace(/\s+/g, ' ').trim() || anyAscii(text).trim();
}

/** Splits the printable form of `text` by the first font that has each character. */
export function splitIntoRuns(text: string, fonts: readonly EmbeddedFont[]): TextRun[] {
  const characters = [...toPrintableText(text, fonts)];
  const runs: TextRun[] = [];
  for (const [index, character] of characters.entries()) {
    const run = runs.at(-1);
    const font = findFont(character, fonts);
    // A space between two words of one font stays in their run, which keeps right-to-left order.
    const isInnerSpace =
      character === ' ' && run?.font === findFont(characters[index + 1] ?? '', fonts);
    if (run && (run.font === font || isInnerSpace)) run.text += character;
    else if (font) runs.push({ font, text: character });
  }
  return runs;
}
