import type {
  Alert,
  AlertCounts,
  AlertDetail,
  AlertFilter,
  AlertPage,
  AlertPair,
  AlertPairTally,
  AlertRef,
  AlertSort,
  TimeWindow,
} from './alert';
import type { Subject } from './failure';
import type { IndexerHealth } from './health';
import type { Inventory, InventoryKind } from './inventory';
import type { Cursor, Page } from './paging';
import type {
  AffectedHost,
  Cve,
  CveDetail,
  DetectedCve,
  GroupFingerprint,
  PackageGroup,
  PackageKey,
  RatedPackage,
  VulnerabilityCounts,
  VulnFilter,
  VulnGroup,
} from './vulnerability';

export type IndexedSubject = Exclude<Subject, 'agents' | 'health'>;

export interface AlertReads {
  alertCounts(window: TimeWindow, signal?: AbortSignal): Promise<AlertCounts>;
  /** The time of the newest alert of any age; undefined when there is none. */
  newestAlertAt(signal?: AbortSignal): Promise<number | undefined>;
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
  /** Every rule and host pair that matches, with its newest alert and its exact count. */
  alertPairs(
    filter: AlertFilter,
    signal?: AbortSignal,
  ): Promise<AlertPairTally[]>;
  /** Up to `limit` alerts of these pairs whose ids are not in `knownIds`, newer ones first. */
  unseenAlerts(
    filter: AlertFilter,
    wanted: { pairs: AlertPair[]; knownIds: string[]; limit: number },
    signal?: AbortSignal,
  ): Promise<Alert[]>;
}

export interface VulnerabilityReads {
  /** Findings: one CVE in one installed package on one host. */
  vulnerabilityCounts(signal?: AbortSignal): Promise<VulnerabilityCounts>;
  /** The latest detection of any finding, on the manager's clock; undefined when there is none. */
  newestDetectionAt(signal?: AbortSignal): Promise<number | undefined>;
  /** Up to 50 groups at a time, with exact counts. Only the last page can be empty. */
  searchVulns(
    filter: VulnFilter,
    from?: Cursor,
    signal?: AbortSignal,
  ): Promise<Page<VulnGroup>>;
  /** The whole group; undefined when it is no longer reported. */
  packageGroup(
    key: PackageKey,
    signal?: AbortSignal,
  ): Promise<PackageGroup | undefined>;
  /** Highest score first, 50 at a time. */
  packageCves(
    key: PackageKey,
    from?: Cursor,
    signal?: AbortSignal,
  ): Promise<Page<Cve>>;
  /** Undefined when it is no longer reported. */
  cve(cveId: string, signal?: AbortSignal): Promise<CveDetail | undefined>;
  affectedHosts(
    of: { key: PackageKey } | { cveId: string },
    from?: Cursor,
    signal?: AbortSignal,
  ): Promise<Page<AffectedHost>>;
  /** Up to `limit` host names for each key, in the keys' order. */
  hostNames(
    keys: PackageKey[],
    limit: number,
    signal?: AbortSignal,
  ): Promise<string[][]>;
  /** Every group whose highest severity is at least this. */
  severeGroups(
    atLeast: 'Critical' | 'High',
    signal?: AbortSignal,
  ): Promise<RatedPackage[]>;
  /** A stamp for each of any number of keys; groups that are no longer reported are left out. */
  groupFingerprints(
    keys: PackageKey[],
    signal?: AbortSignal,
  ): Promise<GroupFingerprint[]>;
  /** Every CVE of the unfiltered group. */
  groupCves(key: PackageKey, signal?: AbortSignal): Promise<DetectedCve[]>;
}

/** Reads the indexer. A result that may be incomplete has `warnings`. A method whose result cannot have them rejects instead. */
export interface IndexerClient extends AlertReads, VulnerabilityReads {
  /** Checks, without sending the login, that an indexer answers at the address. */
  identify(signal?: AbortSignal): Promise<void>;
  health(signal?: AbortSignal): Promise<IndexerHealth>;
  /** Only Wazuh 5 has this. */
  inventory<Kind extends InventoryKind>(
    id: string,
    kind: Kind,
    signal?: AbortSignal,
  ): Promise<Inventory<Kind>>;
  /** Whether there is any data. Rejects when its index is missing, broken, not searchable or in another format. */
  holds(
    subject: 'alerts' | 'vulnerabilities',
    signal?: AbortSignal,
  ): Promise<boolean>;
}
