/** Control characters other than line feed and tab, lone surrogates, zero-width spaces and bidirectional overrides. */
const UNPRINTABLE_CHARACTERS = /(?![\n\t])[\p{Cc}\p{Cs}\u200B\u2060\uFEFF\u202A-\u202E]/gu;

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

export function truncateCodePoints(text: string, maxLength: number): string {
  return Array.from(text).slice(0, maxLength).join('');
}

/** Trims `text` and collapses whitespace, keeping line breaks and at most one empty line between paragraphs. */
export function normalizeParagraphs(text: string): string {
  return text
    .replace(/\r\n?|[\v\f\u0085\u2028\u2029]/g, '\n')
    .replace(UNPRINTABLE_CHARACTERS, '')
    .replace(/[^\S\n]+/g, ' ')
    .replace(/ ?\n ?/g, '\n')
    .replace(/\n{3,}/g, '\n\n')
    .trim()
    .normalize('NFC');
}

/** Trims `text` and collapses all whitespace, line breaks included, to single spaces. */
export function normalizeLine(text: string): string {
  return normalizeParagraphs(text).replace(/\n+/g, ' ');
}
