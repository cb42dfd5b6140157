import { millisecondsInDay } from 'date-fns/constants';
import type { AlertFilter, NarrowSearch } from '../../../../types/alert';
import { type Clause, either, hasPhrase } from '../query/clauses';
import { literalPattern } from '../query/pattern';
import type { Schema } from '../schema';

/** A pattern is compiled for each field on each shard, so a long one over many days takes the indexer seconds. */
const LONG_TEXT = 16;
const LONG_PERIOD_MS = 2 * millisecondsInDay;

/** How far a search must be narrowed before it is first tried. */
export const narrowingFor = ({
  text = '',
  window,
}: AlertFilter): NarrowSearch | undefined =>
  text.length > LONG_TEXT && window.to - window.from > LONG_PERIOD_MS
    ? 'longText'
    : undefined;

/** The alerts that have this text in an address, a user, a host, a program or a message. */
export function mentions(
  { alert }: Schema,
  text: string,
  narrowed?: NarrowSearch,
): Clause {
  const { anywhere, phrase, unspaced } = alert.text;
  const fromStart = alert.text.fromStart.concat(
    text.includes(' ') ? [] : unspaced,
  );
  const usable = (fields: string[]) =>
    narrowed === 'tooManyFields'
      ? fields.filter(field => !field.includes('*'))
      : fields;
  const asPhrase = (fields: string[]) => hasPhrase(usable(fields), text);
  if (narrowed === 'noPatterns') {
    return asPhrase([alert.description, ...anywhere, ...phrase, ...fromStart]);
  }

  // A number or an address must stand alone, so that 192.0.2.7 does not find 192.0.2.77.
  const [before, after] = /^[\d.]*\d$/.test(text)
    ? ['(.*[^0-9A-Za-z])?', '([^0-9A-Za-z].*)?']
    : ['.*', '.*'];
  const start = literalPattern(text) + after;
  const inside = (text.startsWith('.') ? '.*' : before) + start;
  const asPattern = (pattern: string, fields: string[]) => ({
    query_string: {
      query: `/${pattern}/`,
      lenient: true,
      fields: usable(fields),
    },
  });

  return either([
    // Where patterns are turned off this clause fails. A lenient `query_string` would just find nothing.
    { regexp: { [alert.description]: inside } },
    asPattern(inside, anywhere),
    asPhrase(phrase),
    narrowed === 'longText' ? asPhrase(fromStart) : asPattern(start, fromStart),
  ]);
}
