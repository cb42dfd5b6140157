/** Fields joined so that no typed text can span two of them. */
export const searchTextOf = (...fields: (string | undefined)[]): string =>
  fields.join('\n').toLowerCase();

/** What to look for in a search text: only case and outer spaces are ignored. */
export const needleOf = (typed = ''): string => typed.trim().toLowerCase();
