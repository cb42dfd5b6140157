import { withoutInvisibleMarks } from '../utils/invisibleMarks';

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
export const needleOf = (typed = ''): string => folded(typed).trim();
