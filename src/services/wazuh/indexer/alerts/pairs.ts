import type {
  Alert,
  AlertFilter,
  AlertPair,
  AlertPairTally,
} from '../../../../types/alert';
import { DOCUMENTS, namedAggregation, together } from '../query/aggregations';
import { all, either, hasId, isOneOf, not } from '../query/clauses';
import { allGroups, type Dimension, textOf } from '../query/groups';
import { findHits, HITS } from '../query/hits';
import { inParts } from '../query/paging';
import type { Schema } from '../schema';
import type { Search } from '../search';
import { alertsMatching, byTime } from './query';
import { rowFields, toAlert } from './record';

const PAIRS_PER_REQUEST = 1000;

/** An older indexer counts up to 20 clauses for a rule and its hosts, and allows 1,024. */
const RULES_PER_REQUEST = 50;

const newestRows = (schema: Schema) => ({
  sort: byTime(schema),
  _source: rowFields(schema),
});

const byPair = (schema: Schema): Dimension<AlertPair> => ({
  sources: {
    rule: { field: schema.alert.ruleId, missing_bucket: true },
    agent: { field: schema.agent.id, missing_bucket: true },
  },
  keyAt: ({ rule, agent }) => ({
    ruleId: textOf(rule),
    agentId: textOf(agent),
  }),
});

const tally = (schema: Schema) =>
  together({
    count: DOCUMENTS,
    hits: namedAggregation(
      'last',
      { top_hits: { size: 1, ...newestRows(schema) } },
      HITS.keep,
      HITS.read,
    ),
  });

export async function readAlertPairs(
  search: Search,
  filter: AlertFilter,
): Promise<AlertPairTally[]> {
  const pairs = await allGroups(
    search,
    {
      query: alertsMatching(search.schema, filter),
      by: byPair(search.schema),
      aggregation: tally(search.schema),
    },
    PAIRS_PER_REQUEST,
  );
  return pairs.flatMap(({ value: { hits, count } }) =>
    hits.map(hit => ({ newest: toAlert(search.schema, hit), count })),
  );
}

/** One clause for each rule, however many hosts it fired on. */
function ruleClauses(schema: Schema, pairs: AlertPair[]) {
  const agents = new Map<AlertPair['ruleId'], Set<AlertPair['agentId']>>();
  for (const { ruleId, agentId } of pairs) {
    agents.set(
      ruleId,
      (agents.get(ruleId) ?? new Set<string | undefined>()).add(agentId),
    );
  }
  return Array.from(agents, ([ruleId, agentIds]) =>
    all(
      isOneOf(schema.alert.ruleId, [ruleId]),
      isOneOf(schema.agent.id, Array.from(agentIds)),
    ),
  );
}

export async function readUnseenAlerts(
  search: Search,
  filter: AlertFilter,
  wanted: { pairs: AlertPair[]; knownIds: string[]; limit: number },
): Promise<Alert[]> {
  const { pairs, knownIds, limit } = wanted;
  const hits = await inParts(
    ruleClauses(search.schema, pairs),
    RULES_PER_REQUEST,
    rules =>
      findHits(search, {
        ...newestRows(search.schema),
        size: limit,
        query: all(
          alertsMatching(search.schema, filter),
          either(rules),
          not(hasId(knownIds)),
        ),
      }),
  );
  return hits
    .map(hit => toAlert(search.schema, hit))
    .sort((a, b) => b.timestamp - a.timestamp)
    .slice(0, limit);
}
