import type { IndexerHealth } from '../../../src/types/health';
import type { AlertDocument } from '../../environment/alerts';
import type { VulnerabilityDocument } from '../../environment/findings';
import type { IndexedDocument } from '../../opensearch/mapping';

export type IndexFault = 'unassigned' | 'noTemplate' | 'closed' | 'blocked';

/** Every request reads this afresh, so a change shows in the next reply. */
export interface IndexerState {
  /** As Wazuh 5, the same alerts and vulnerabilities are served in its indices and fields. */
  generation: 4 | 5;
  alerts: AlertDocument[];
  findings: VulnerabilityDocument[];
  /** Any other documents, served as they are: inventory, snapshots, or another shipper's. */
  documents: IndexedDocument[];
  missingIndex: { alerts: boolean; vulnerabilities: boolean };
  /** What is wrong with single indices, by name. Naming one makes it exist. */
  broken: Record<string, IndexFault>;
  /** No account may search a target that this matches. */
  forbidden?: RegExp;
  status: IndexerHealth['status'];
  dataNodes: number;
  /** One shard fails in every search, for no lasting reason. */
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
  generation?: IndexerState['generation'];
  alerts?: Iterable<AlertDocument>;
  findings?: Iterable<VulnerabilityDocument>;
  documents?: Iterable<IndexedDocument>;
}

export const healthyIndexer = ({
  generation = 4,
  alerts = [],
  findings = [],
  documents = [],
}: IndexerContents): IndexerState => ({
  generation,
  alerts: Array.from(alerts),
  findings: Array.from(findings),
  documents: Array.from(documents),
  missingIndex: { alerts: false, vulnerabilities: false },
  broken: {},
  forbidden: undefined,
  status: 'green',
  dataNodes: 1,
  failedShard: false,
  timedOut: false,
  maxBuckets: 65_535,
  expensiveQueries: true,
  rejectLogins: false,
});
