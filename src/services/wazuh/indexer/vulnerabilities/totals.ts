import * as v from 'valibot';
import type {
  Severity,
  VulnerabilityCounts,
} from '../../../../types/vulnerability';
import {
  bucketsOf,
  namedAggregation,
  ofAllMatches,
  together,
} from '../query/aggregations';
import { TOTAL } from '../query/hits';
import { VULNERABILITY } from '../schema';
import type { Search } from '../search';
import { SEVERITY_WORDS } from './query';

const PER_SEVERITY = namedAggregation(
  'severities',
  { terms: { field: VULNERABILITY.severity, size: SEVERITY_WORDS } },
  ['buckets'],
  bucketsOf(v.object({ key: v.string(), doc_count: v.number() })),
);

export async function readVulnerabilityCounts(
  search: Search,
): Promise<VulnerabilityCounts> {
  const { total, buckets } = await search(
    { track_total_hits: true },
    together({ total: TOTAL, buckets: ofAllMatches(PER_SEVERITY) }),
  );
  const count = (severity: Severity) =>
    buckets.find(({ key }) => key === severity)?.doc_count ?? 0;
  const rated = {
    Critical: count('Critical'),
    High: count('High'),
    Medium: count('Medium'),
    Low: count('Low'),
  };
  return {
    ...rated,
    Unrated: Object.values(rated).reduce((rest, some) => rest - some, total),
  };
}
