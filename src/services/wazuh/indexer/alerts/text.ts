import { millisecondsInDay } from 'date-fns/constants';
import ipaddr from 'ipaddr.js';
import { bareAddress } from '../../../../rules/alerts';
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

/** Where patterns are turned off, this finds nothing and does not fail. */
const matching = (pattern: string, fields: string[]): Clause => ({
  query_string: { query: `/${pattern}/`, lenient: true, fields },
});

const optional = (text: string) => `(${literalPattern(text)})?`;
const BEFORE_ADDRESS = optional('[') + optional('::ffff:');

/** The alerts from or to this address, with any port. */
export function involves({ alert }: Schema, given: string): Clause {
  const fields = [...alert.evidence.source, ...alert.evidence.destination];
  const address = bareAddress(given);
  const port = address.includes(':') ? '' : '(\\:.*)?';
  return either([
    hasPhrase(fields, address),
    matching(
      `${BEFORE_ADDRESS}${literalPattern(address)}(\\].*)?${port}`,
      fields,
    ),
  ]);
}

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

  const isAddress =
    ipaddr.IPv6.isValid(text) || ipaddr.IPv4.isValidFourPartDecimal(text);
  // A number or an address must stand alone, so that 192.0.2.7 does not find 192.0.2.77.
  const [before, after] =
    /^[\d.]*\d$/.test(text) || (isAddress && !text.endsWith(':'))
      ? ['(.*[^0-9A-Za-z])?', '([^0-9A-Za-z].*)?']
      : ['.*', '.*'];
  const rest = literalPattern(text) + after;
  const start = (isAddress ? BEFORE_ADDRESS : '') + rest;
  const inside = (text.startsWith('.') ? '.*' : before) + rest;
  const asPattern = (pattern: string, fields: string[]) =>
    matching(pattern, usable(fields));

  return either([
    // Where patterns are turned off this clause fails, which is how the search knows.
    { regexp: { [alert.description]: inside } },
    asPattern(inside, anywhere),
    asPhrase(phrase),
    narrowed === 'longText' ? asPhrase(fromStart) : asPattern(start, fromStart),
  ]);
}
