import type { HostLink } from './agent';
import type {
  Alert,
  AlertBucket,
  AlertCounts,
  AlertDetail,
  AlertFilter,
  AlertPage,
  AlertRef,
  AlertSort,
  TimeWindow,
} from './alert';
import type { Warned } from './dataWarning';
import type { Subject } from './failure';
import type { IndexerHealth } from './health';
import type { HostHistoryReads } from './hostHistory';
import type { Inventory, InventoryKind } from './inventory';
import type { Cursor, Page } from './paging';
import type {
  AffectedHost,
  CveDetail,
  NameRange,
  PackageDetail,
  PackageKey,
  RatedPackage,
  ReportedPackage,
  Severity,
  VulnerabilityCounts,
  VulnFilter,
  VulnPage,
} from './vulnerability';

export type IndexedSubject = Exclude<Subject, 'agents' | 'health'>;

export interface AlertReads {
  alertCounts(window: TimeWindow, signal?: AbortSignal): Promise<AlertCounts>;
  /** The time of the newest alert of any age, leaving out any dated after `until`. */
  newestAlertAt(
    signal?: AbortSignal,
    until?: number,
  ): Promise<number | undefined>;
  /** The names of the five hosts with most alerts, busiest first. */
  topHosts(window: TimeWindow, signal?: AbortSignal): Promise<string[]>;
  /** 50 at a time. */
  searchAlerts(
    filter: AlertFilter,
    sort: AlertSort,
    from?: Cursor,
    signal?: AbortSignal,
  ): Promise<AlertPage>;
  /** Undefined when the indexer no longer has it. */
  alert(ref: AlertRef, signal?: AbortSignal): Promise<AlertDetail | undefined>;
  /**
   * The buckets that have alerts, by level and by intervals that start with the first period. Only
   * faults that touch `recent` give warnings.
   */
  alertBuckets(
    wanted: {
      minLevel: number;
      periods: TimeWindow[];
      intervalMs: number;
      recent: TimeWindow;
    },
    signal?: AbortSignal,
  ): Promise<Page<AlertBucket>>;
  /** Up to `limit` alerts of these buckets whose ids are not in `knownIds`, the most severe first. */
  unseenAlerts(
    buckets: AlertBucket[],
    knownIds: string[],
    limit: number,
    signal?: AbortSignal,
  ): Promise<Page<Alert>>;
  /** The newest alert of each of up to `limit` pairs of rule and host in these buckets. */
  newestOfEachPair(
    buckets: AlertBucket[],
    limit: number,
    signal?: AbortSignal,
  ): Promise<Page<Alert>>;
}

export interface VulnerabilityReads {
  /** Findings: one CVE in one installed package on one host. */
  vulnerabilityCounts(signal?: AbortSignal): Promise<VulnerabilityCounts>;
  /**
   * Up to 50 groups at a time, with exact counts. Only the last page can be empty. `onNames` gets a
   * page of packages a round trip before their counts are known.
   */
  searchVulns(
    filter: VulnFilter,
    from?: Cursor,
    signal?: AbortSignal,
    onNames?: (packages: RatedPackage[]) => void,
  ): Promise<VulnPage>;
  /** The whole group; undefined when it is no longer reported. */
  packageGroup(
    key: PackageKey,
    signal?: AbortSignal,
  ): Promise<PackageDetail | undefined>;
  /** Undefined when it is no longer reported. */
  cve(cveId: string, signal?: AbortSignal): Promise<CveDetail | undefined>;
  affectedHosts(
    of: { key: PackageKey } | { cveId: string },
    from?: Cursor,
    signal?: AbortSignal,
  ): Promise<Page<AffectedHost>>;
  everyAffectedHost(
    of: { key: PackageKey } | { cveId: string },
    signal?: AbortSignal,
  ): Promise<AffectedHost[]>;
  /** Up to `limit` host names for each key, in the keys' order. */
  hostNames(
    keys: PackageKey[],
    limit: number,
    signal?: AbortSignal,
  ): Promise<string[][]>;
  /** The change token of all vulnerabilities. */
  wholeToken(signal?: AbortSignal): Promise<Warned & { changeToken: string }>;
  /** A change token for each range, unless the indexer forbids ranges. Each must start where the last one ends. */
  rangeTokens(
    ranges: NameRange[],
    signal?: AbortSignal,
  ): Promise<string[] | undefined>;
  /** The packages in these ranges that reach a severity or are among `keys`, with their change tokens. */
  packageTokens(
    wanted: { ranges: NameRange[]; minSeverity: Severity; keys: PackageKey[] },
    from?: Cursor,
    signal?: AbortSignal,
  ): Promise<Page<{ key: PackageKey; changeToken: string }>>;
  /** Those of these packages that are still reported. Large ones lack their CVE ids, except those in `inFull`. */
  packageContents(
    keys: PackageKey[],
    inFull: PackageKey[],
    signal?: AbortSignal,
  ): Promise<ReportedPackage[]>;
}

/** Reads the indexer. A result that may be incomplete has `warnings`. A method whose result cannot have them rejects instead. */
export interface IndexerClient
  extends AlertReads,
    VulnerabilityReads,
    HostHistoryReads {
  /** Checks, without sending the login, that an indexer answers at the address. */
  identify(signal?: AbortSignal): Promise<void>;
  health(signal?: AbortSignal): Promise<IndexerHealth>;
  /** Only Wazuh 5 has this. */
  inventory<Kind extends InventoryKind>(
    host: HostLink,
    kind: Kind,
    signal?: AbortSignal,
  ): Promise<Inventory<Kind>>;
  /** Whether there is any data. Rejects when its index is missing, broken, not searchable or in another format. */
  holds(
    subject: 'alerts' | 'vulnerabilities',
    signal?: AbortSignal,
  ): Promise<boolean>;
}
