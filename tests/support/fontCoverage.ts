import { openSync } from 'fontkit';

const font = openSync(`${__dirname}/../../assets/fonts/Inter_400Regular.ttf`);

export function findMissingGlyphs(text: string) {
  return [...new Set(text)].filter((glyph) => glyph !== '\n' && !font.hasGlyphForCodePoint(glyph.codePointAt(0)));
}
