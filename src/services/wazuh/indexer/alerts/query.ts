import { hoursToMilliseconds } from 'date-fns/hoursToMilliseconds';
import type {
  AlertFilter,
  AlertSort,
  TimeWindow,
} from '../../../../types/alert';
import { all, type Clause, either, is } from '../query/clauses';
import type { Schema } from '../schema';

/** Enough for a clock that was set by hand in the wrong time zone. */
const MOST_CLOCK_LEAD_MS = hoursToMilliseconds(24);

export const within = (
  { alert }: Schema,
  { from, to, endsNow }: TimeWindow,
): Clause => ({
  range: {
    [alert.time]: {
      gte: from,
      lte: endsNow ? to + MOST_CLOCK_LEAD_MS : to,
      format: 'epoch_millis',
    },
  },
});

/**
 * One character in Lucene's regular expressions: a letter as its cases, anything else escaped.
 * The indexer's own `case_insensitive` knows ASCII only.
 */
function literal(character: string): string {
  const cases = Array.from(
    new Set([character, character.toLowerCase(), character.toUpperCase()]),
  ).filter(form => form.length === character.length);
  return cases.length > 1 ? `[${cases.join('')}]` : `\\${character}`;
}

function mentions(
  { alert }: Schema,
  text: string,
  insideDescriptions: boolean,
): Clause {
  const whole = {
    multi_match: {
      query: text,
      type: 'phrase',
      lenient: true,
      fields: alert.text,
    },
  };
  // A description is indexed as one value, so only a pattern finds words inside it.
  const words = text
    .split(/ +/)
    .map(word => Array.from(word, literal).join(''));
  const pattern = `.*${words.join(' +')}.*`;
  return insideDescriptions
    ? either([whole, { regexp: { [alert.description]: pattern } }])
    : whole;
}

export function alertsMatching(
  schema: Schema,
  filter: AlertFilter,
  insideDescriptions = true,
): Clause {
  const { minLevel = 0, maxLevel, agentId } = filter;
  const ruleId = filter.ruleId?.trim();
  const text = filter.text?.trim();

  return all(
    within(schema, filter.window),
    schema.levels.between(minLevel, maxLevel),
    agentId && is(schema.agent.id, agentId),
    ruleId && is(schema.alert.ruleId, ruleId),
    text && mentions(schema, text, insideDescriptions),
  );
}

export const byTime = ({ alert }: Schema, order: AlertSort['dir'] = 'desc') => [
  { [alert.time]: { order, unmapped_type: 'date' } },
];

/** The time is always the last sort value. */
export const alertOrder = (
  schema: Schema,
  { field, dir }: AlertSort,
): object[] =>
  field === 'time'
    ? byTime(schema, dir)
    : [schema.levels.sort(dir), ...byTime(schema)];
