/**
 * The start of a text that may be huge. Limiting its lines is not enough, because a phone still
 * measures all of it. A cut never leaves half of a surrogate pair.
 */
export const excerpt = (text: string, length: number): string =>
  text.length > length
    ? `${text.slice(0, length).replace(/[\uD800-\uDBFF]$/, '')}…`
    : text;
