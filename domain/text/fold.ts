import AsciiFolder from 'fold-to-ascii';

const COMBINING_MARKS = /\p{M}/gu;
/** Invisible format characters and the Arabic tatweel, which only stretches a word. */
const IGNORABLE_CHARACTERS = /[\p{Cf}\u0640]/gu;
/** Spacing modifier letters, such as the Hawaiian okina, are typed as apostrophes. */
const MODIFIER_LETTERS = /[\u02B9-\u02FF]/g;
const SEPARATORS = /[^\p{L}\p{N}]+/u;
const PRINTABLE_ASCII = /^[ -~]*$/;

/** Lowercases `text`, strips diacritics and maps Latin letters that have no decomposition (ł, ø, ß, đ, ı) to ASCII. */
function foldLetters(text: string): string {
  if (PRINTABLE_ASCII.test(text)) return text.toLowerCase();
  const baseLetters = text
    .normalize('NFKD')
    .toLowerCase()
    .replace(COMBINING_MARKS, '')
    .replace(IGNORABLE_CHARACTERS, '')
    .replace(MODIFIER_LETTERS, ' ')
    .replace(/ς/g, 'σ');
  // NFC recomposes the Hangul syllables that NFKD split.
  return AsciiFolder.foldMaintaining(baseLetters).toLowerCase().normalize('NFC');
}

export function splitFoldedWords(text: string): string[] {
  return foldLetters(text).split(SEPARATORS).filter(Boolean);
}

/** Returns the folded words of `text` joined by single spaces: "Łódź  Courtyard!" becomes "lodz courtyard". */
export function foldText(text: string): string {
  return splitFoldedWords(text).join(' ');
}
