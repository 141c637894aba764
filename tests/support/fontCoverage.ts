import { loadSync } from 'opentype.js';

const font = loadSync(`${__dirname}/../../assets/fonts/Inter_400Regular.ttf`);

export function findMissingGlyphs(text: string) {
  return [...new Set(text)].filter((glyph) => glyph !== '\n' && font.charToGlyphIndex(glyph) <= 0);
}
