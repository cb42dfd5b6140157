/**
 * The start of a text that may be huge. Limiting its lines is not enough, because a phone still
 * measures all of it. A cut never leaves half of a surrogate pair.
 */
export const excerpt = (text: string, length: number): string =>
  text.length > length
    ? `${text.slice(0, length).replace(/[\uD800-\uDBFF]$/, '')}…`
    : text;

/** Drops the zero-width and direction marks that come along with pasted text. */
export const withoutInvisibleMarks = (text: string): string =>
  text.replace(/[\u00ad\u200b-\u200f\u2060\ufeff]/g, '');

/** Pasted text without invisible marks, and with each run of any kind of space made one plain space. */
export const tidyPasted = (text: string): string =>
  withoutInvisibleMarks(text).replace(/\s+/g, ' ').trim();

/** Ignores case and the width of characters. Nearly every host is ASCII, which skips the slow part. */
const folded = (text: string): string =>
  (/[^\n -~]/.test(text)
    ? withoutInvisibleMarks(text.normalize('NFKC'))
    : text
  ).toLowerCase();

/** Fields joined so that no typed text can span two of them. */
export const searchTextOf = (...fields: (string | undefined)[]): string =>
  folded(fields.join('\n'));

/** What to look for in a search text. No character in it has a special meaning. */
export const searchTermOf = (typed = ''): string => folded(typed).trim();
