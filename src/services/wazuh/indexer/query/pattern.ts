/** One character in Lucene's regular expressions: a letter as its cases, anything else escaped. */
function inAnyCase(character: string): string {
  const cases = Array.from(
    new Set([character, character.toLowerCase(), character.toUpperCase()]),
  ).filter(form => form.length === character.length);
  return cases.length > 1 ? `[${cases.join('')}]` : `\\${character}`;
}

/** Messages break lines where people type a space, Windows events double their backslashes, and names use any dash. */
const LOOSE: Record<string, string> = {
  ' ': '[ \t\r\n\u00a0]+',
  '\\': '\\\\+',
  '-': '[-\u2010-\u2015\u2212]',
};

/**
 * A Lucene regular expression for this text in any case. Nothing in the text has a special meaning.
 * The indexer's own `case_insensitive` knows only ASCII.
 */
export const literalPattern = (text: string): string =>
  Array.from(
    text.replace(/([ \\])\1+/g, '$1'),
    character => LOOSE[character] ?? inAnyCase(character),
  ).join('');
