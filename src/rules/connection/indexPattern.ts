import { tidyPasted } from '../../utils/text';

const LONGEST_INDEX_PATTERN = 500;

const NAME = String.raw`[a-z\d*][a-z\d*._+-]*`;
const ITEM = String.raw`(?:[A-Za-z\d*][\w*.-]*:)?-?\.?${NAME}`;

/**
 * Index names or wildcards between commas, each with an optional remote cluster or `-` to exclude it.
 * It is always one path segment, and never `..` or the name of an API.
 */
export const INDEX_PATTERN = `${ITEM}(?:,${ITEM})*`;

const WHOLE = new RegExp(`^(?!-)${INDEX_PATTERN}$`);

export const isIndexPattern = (text: string): boolean => WHOLE.test(text);

/** A pattern as the indexer wants it. Index names are lower case; a remote cluster's name need not be. */
export const tidyIndexPattern = (typed: string): string =>
  tidyPasted(typed)
    .split(',')
    .map(item =>
      item
        .trim()
        .replace(/ ?: ?/, ':')
        .replace(/[^:]*$/, name => name.toLowerCase()),
    )
    .filter(Boolean)
    .join();

/** An empty pattern has no problem: it stands for Wazuh's own. */
export function indexPatternProblem(
  typed: string,
): 'patternTooLong' | 'patternInvalid' | undefined {
  if (typed.length > LONGEST_INDEX_PATTERN) {
    return 'patternTooLong';
  }
  const pattern = tidyIndexPattern(typed);
  return pattern === '' || isIndexPattern(pattern)
    ? undefined
    : 'patternInvalid';
}
