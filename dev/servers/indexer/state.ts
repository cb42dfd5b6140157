import type { IndexerHealth } from '../../../src/types/health';
import type { AlertDocument } from '../../environment/alerts';
import type { VulnerabilityDocument } from '../../environment/findings';
import type { IndexSubject } from '../../opensearch/mapping';

/** Every request reads this afresh, so a change shows in the next reply. */
export interface IndexerState {
  alerts: AlertDocument[];
  findings: VulnerabilityDocument[];
  missingIndex: Record<IndexSubject, boolean>;
  status: IndexerHealth['status'];
  dataNodes: number;
  /** One shard fails in every search. */
  failedShard: boolean;
  /** Every search runs out of time. */
  timedOut: boolean;
  /** The cluster's `search.max_buckets`. */
  maxBuckets: number;
  /** The cluster's `search.allow_expensive_queries`. */
  expensiveQueries: boolean;
  rejectLogins: boolean;
}

export interface IndexerContents {
  alerts?: Iterable<AlertDocument>;
  findings?: Iterable<VulnerabilityDocument>;
}

export const healthyIndexer = ({
  alerts = [],
  findings = [],
}: IndexerContents): IndexerState => ({
  alerts: Array.from(alerts),
  findings: Array.from(findings),
  missingIndex: { alerts: false, vulnerabilities: false },
  status: 'green',
  dataNodes: 1,
  failedShard: false,
  timedOut: false,
  maxBuckets: 65_535,
  expensiveQueries: true,
  rejectLogins: false,
});
