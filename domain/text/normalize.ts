/** Control characters other than line feed and tab, lone surrogates, zero-width spaces and bidirectional overrides. */
const UNPRINTABLE_CHARACTERS = /(?![\n\t])[\p{Cc}\p{Cs}\u200B\u2060\uFEFF\u202A-\u202E]/gu;
/** Anything but whitespace, format characters, combining marks and the blank Hangul and Braille fillers. */
const VISIBLE_CHARACTER = /[^\s\p{Cf}\p{M}\u115F\u1160\u2800\u3164\uFFA0]/u;

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

export function truncateCodePoints(text: string, maxLength: number): string {
  return Array.from(text).slice(0, maxLength).join('');
}

/** Trims `text` and collapses whitespace, keeping line breaks and at most one empty line between paragraphs. */
export function normalizeParagraphs(text: string): string {
  const normalizedText = text
    .replace(/\r\n?|[\v\f\u0085\u2028\u2029]/g, '\n')
    .replace(UNPRINTABLE_CHARACTERS, '')
    .replace(/[^\S\n]+/g, ' ')
    .replace(/ ?\n ?/g, '\n')
    .replace(/\n{3,}/g, '\n\n')
    .trim()
    .normalize('NFC');
  return VISIBLE_CHARACTER.test(normalizedText) ? normalizedText : '';
}

/** Trims `text` and collapses all whitespace, line breaks included, to single spaces. */
export function normalizeLine(text: string): string {
  return normalizeParagraphs(text).replace(/\n+/g, ' ');
}

/** Trims and lowercases a handle or an email address, narrows full-width letters and removes invisible characters. */
export function normalizeIdentifier(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .trim()
    .toLowerCase();
}
