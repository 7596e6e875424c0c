const NARROW_CHARACTERS = new Set(" .,:;'|!()-Ifijlrt");
const WIDE_CHARACTERS = new Set('@%MWmw');

/** In em. An upper bound for the sans-serif fonts of iOS, Android and desktop systems. */
function getCharacterWidth(character: string): number {
  if (NARROW_CHARACTERS.has(character)) return 0.4;
  if (WIDE_CHARACTERS.has(character)) return 1;
  if (/[a-z0-9–]/.test(character)) return 0.62;
  // Latin, Greek, Cyrillic, Hebrew and Arabic end before U+0700; CJK and emoji come after.
  return character < '\u0700' ? 0.85 : 1.35;
}

/**
 * An upper bound on the lines that `text` wraps to within `widthEm`. Pages are
 * laid out before any web view exists, so the text cannot be measured.
 */
export function estimateLineCount(text: string, widthEm: number): number {
  let lineCount = 1;
  let lineWidth = 0;
  let wordWidth = 0;
  for (const character of text.replace(/\s+/g, ' ')) {
    const width = getCharacterWidth(character);
    if (character !== ' ' && lineWidth + width > widthEm) {
      // The word moves to the next line, unless it fills one by itself and has to break.
      if (wordWidth + width > widthEm) wordWidth = 0;
      lineWidth = wordWidth;
      lineCount++;
    }
    lineWidth += width;
    wordWidth = character === ' ' ? 0 : wordWidth + width;
  }
  return lineCount;
}
