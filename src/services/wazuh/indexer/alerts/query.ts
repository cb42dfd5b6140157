import { hoursToMilliseconds } from 'date-fns/hoursToMilliseconds';
import type {
  AlertFilter,
  AlertSort,
  TimeWindow,
} from '../../../../types/alert';
import { all, type Clause, either, is, not } from '../query/clauses';
import { ALERT, ALERT_TEXT_FIELDS } from '../schema';

/** Enough for a clock that was set by hand in the wrong time zone. */
const MOST_CLOCK_LEAD_MS = hoursToMilliseconds(24);

export const within = ({ from, to, endsNow }: TimeWindow): Clause => ({
  range: {
    [ALERT.time]: {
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

function mentions(text: string, insideDescriptions: boolean): Clause {
  const whole = {
    multi_match: {
      query: text,
      type: 'phrase',
      lenient: true,
      fields: ALERT_TEXT_FIELDS,
    },
  };
  // A description is indexed as one value, so only a pattern finds words inside it.
  const words = text
    .split(/ +/)
    .map(word => Array.from(word, literal).join(''));
  const pattern = `.*${words.join(' +')}.*`;
  return insideDescriptions
    ? either([whole, { regexp: { [ALERT.description]: pattern } }])
    : whole;
}

export function alertsMatching(
  filter: AlertFilter,
  insideDescriptions = true,
): Clause {
  const { minLevel = 0, maxLevel, agentId } = filter;
  const ruleId = filter.ruleId?.trim();
  const text = filter.text?.trim();

  // An alert of level 0 has no level, which both bounds must let through.
  return all(
    within(filter.window),
    minLevel > 0 && { range: { [ALERT.level]: { gte: minLevel } } },
    maxLevel !== undefined &&
      not({ range: { [ALERT.level]: { gt: maxLevel } } }),
    agentId && is(ALERT.agentId, agentId),
    ruleId && is(ALERT.ruleId, ruleId),
    text && mentions(text, insideDescriptions),
  );
}

const byTime = (order: AlertSort['dir']) => ({
  [ALERT.time]: { order, unmapped_type: 'date' },
});

export const NEWEST_FIRST = [byTime('desc')];

/** The time is always the last sort value. */
export const alertOrder = ({ field, dir }: AlertSort): object[] =>
  field === 'time'
    ? [byTime(dir)]
    : [
        { [ALERT.level]: { order: dir, missing: 0, unmapped_type: 'long' } },
        ...NEWEST_FIRST,
      ];
