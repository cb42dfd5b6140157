import type {
  Alert,
  AlertFilter,
  AlertPair,
  AlertPairTally,
} from '../../../../types/alert';
import type { Search } from '../api';
import { aggregation, DOCUMENTS, together } from '../query/aggregations';
import { all, either, hasId, isOneOf, not } from '../query/clauses';
import { allGroups, type Dimension, textOf } from '../query/groups';
import { findHits, HITS } from '../query/hits';
import { inParts } from '../query/paging';
import { ALERT } from '../schema';
import { alertsMatching, NEWEST_FIRST } from './query';
import { ROW_FIELDS, toAlert } from './record';

const PAIRS_PER_REQUEST = 1000;

/** An older indexer counts up to 20 clauses for a rule and its hosts, and allows 1,024. */
const RULES_PER_REQUEST = 50;

const NEWEST_ROWS = { sort: NEWEST_FIRST, _source: ROW_FIELDS };

const BY_PAIR: Dimension<AlertPair> = {
  sources: {
    rule: { field: ALERT.ruleId, missing_bucket: true },
    agent: { field: ALERT.agentId, missing_bucket: true },
  },
  keyAt: ({ rule, agent }) => ({
    ruleId: textOf(rule),
    agentId: textOf(agent),
  }),
};

const TALLY = together({
  count: DOCUMENTS,
  hits: aggregation(
    'last',
    { top_hits: { size: 1, ...NEWEST_ROWS } },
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
    { query: alertsMatching(filter), by: BY_PAIR, measure: TALLY },
    PAIRS_PER_REQUEST,
  );
  return pairs.flatMap(({ value: { hits, count } }) =>
    hits.map(hit => ({ newest: toAlert(hit), count })),
  );
}

/** One clause for each rule, however many hosts it fired on. */
function ruleClauses(pairs: AlertPair[]) {
  const agents = new Map<AlertPair['ruleId'], Set<AlertPair['agentId']>>();
  for (const { ruleId, agentId } of pairs) {
    agents.set(
      ruleId,
      (agents.get(ruleId) ?? new Set<string | undefined>()).add(agentId),
    );
  }
  return Array.from(agents, ([ruleId, agentIds]) =>
    all(
      isOneOf(ALERT.ruleId, [ruleId]),
      isOneOf(ALERT.agentId, Array.from(agentIds)),
    ),
  );
}

export async function readUnseenAlerts(
  search: Search,
  filter: AlertFilter,
  wanted: { pairs: AlertPair[]; knownIds: string[]; limit: number },
): Promise<Alert[]> {
  const { pairs, knownIds, limit } = wanted;
  const hits = await inParts(ruleClauses(pairs), RULES_PER_REQUEST, rules =>
    findHits(search, {
      ...NEWEST_ROWS,
      size: limit,
      query: all(alertsMatching(filter), either(rules), not(hasId(knownIds))),
    }),
  );
  return hits
    .map(toAlert)
    .sort((a, b) => b.timestamp - a.timestamp)
    .slice(0, limit);
}
