import { hoursToMilliseconds } from 'date-fns/hoursToMilliseconds';
import type {
  AlertFilter,
  AlertSort,
  NarrowSearch,
  TimeWindow,
} from '../../../../types/alert';
import { DOCUMENTS, filtered, mapped } from '../query/aggregations';
import {
  all,
  type Clause,
  either,
  has,
  hasPhrase,
  is,
  isInAnyCase,
  isOneOf,
  not,
  ofHost,
} from '../query/clauses';
import { type Schema, SHIPPER_TIME } from '../schema';
import type { Search } from '../search';
import { involves, mentions } from './text';

/** Enough for a node whose clock was set by hand in the wrong time zone. */
const MOST_CLOCK_LEAD_MS = hoursToMilliseconds(24);

export const during = (
  field: string,
  { from, to, endsNow }: TimeWindow,
): Clause => ({
  range: {
    [field]: {
      gte: from,
      lte: endsNow ? to + MOST_CLOCK_LEAD_MS : to,
      format: 'epoch_millis',
    },
  },
});

/** Wazuh gives every alert a time and a rule. */
export const isAlert = ({ alert }: Schema): Clause =>
  all(has(alert.time), has(alert.ruleId));

export const within = (schema: Schema, period: TimeWindow): Clause =>
  all(during(schema.alert.time, period), has(schema.alert.ruleId));

export function alertsMatching(
  schema: Schema,
  filter: AlertFilter,
  narrowed?: NarrowSearch,
): Clause {
  const { minLevel = 0, maxLevel, device, hiddenRules, address, user } = filter;
  const { evidence } = schema.alert;
  const ruleId = filter.ruleId?.trim();
  const text = filter.text?.trim();
  return all(
    within(schema, filter.window),
    schema.levels.between(minLevel, maxLevel),
    ofHost(schema, filter),
    device && hasPhrase(schema.alert.device, device),
    address && involves(schema, address),
    user && either(evidence.user.flatMap(field => isInAnyCase(field, user))),
    hiddenRules && not(isOneOf(schema.alert.ruleId, hiddenRules)),
    ruleId && is(schema.alert.ruleId, ruleId),
    text && mentions(schema, text, narrowed),
  );
}

/**
 * Widens a query to the period's documents that are not alerts, so that the same request can count
 * them. Reading that count adds a warning if there are any.
 */
export function withForeignCount(
  { schema, warn }: Search,
  query: Clause,
  period: TimeWindow,
) {
  const isForeign = not(isAlert(schema));
  const inPeriod = either(
    [schema.alert.time, SHIPPER_TIME].map(field => during(field, period)),
  );
  return {
    query: either([query, all(inPeriod, isForeign)]),
    foreign: mapped(filtered('foreign', isForeign, DOCUMENTS), count => {
      if (count > 0) {
        warn({ kind: 'foreignFormat', count });
      }
    }),
  };
}

/** `numeric_type` gives milliseconds where times are nanoseconds, which JavaScript would round. */
export const byTime = ({ alert }: Schema, order: AlertSort['dir'] = 'desc') => [
  { [alert.time]: { order, numeric_type: 'date', unmapped_type: 'date' } },
];
