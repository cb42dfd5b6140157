/** Drops the zero-width and direction marks that come along with pasted text. */
export const withoutInvisibleMarks = (text: string): string =>
  text.replace(/[\u200b-\u200f\u2060]/g, '');
