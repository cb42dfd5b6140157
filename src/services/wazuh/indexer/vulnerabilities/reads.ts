import type { Warned } from '../../../../types/dataWarning';
import type { VulnerabilityReads } from '../../../../types/indexerClient';
import type { IndexerApi } from '../api';
import type { Search } from '../search';
import { readCve } from './cveGroups';
import {
  readAffectedHosts,
  readGroupCves,
  readPackageCves,
} from './groupMembers';
import {
  readGroupFingerprints,
  readHostNames,
  readPackageGroup,
  readSevereGroups,
} from './packageGroups';
import { readVulnPage } from './pages';
import { readNewestDetection, readVulnerabilityCounts } from './totals';

export function vulnerabilityReads(api: IndexerApi): VulnerabilityReads {
  const warned = <T extends Warned | undefined>(
    read: (search: Search) => Promise<T>,
    signal?: AbortSignal,
  ) => api.readWarned('vulnerabilities', read, { signal });
  const whole = <T>(
    read: (search: Search) => Promise<T>,
    signal?: AbortSignal,
  ) => api.readWhole('vulnerabilities', read, { signal });

  return {
    vulnerabilityCounts: signal => warned(readVulnerabilityCounts, signal),
    newestDetectionAt: signal => whole(readNewestDetection, signal),
    searchVulns: (filter, from, signal) =>
      warned(search => readVulnPage(search, filter, from), signal),
    packageGroup: (key, signal) =>
      warned(search => readPackageGroup(search, key), signal),
    packageCves: (key, from, signal) =>
      warned(search => readPackageCves(search, key, from), signal),
    cve: (cveId, signal) => warned(search => readCve(search, cveId), signal),
    affectedHosts: (of, from, signal) =>
      warned(search => readAffectedHosts(search, of, from), signal),
    hostNames: (keys, limit, signal) =>
      whole(search => readHostNames(search, keys, limit), signal),
    severeGroups: (atLeast, signal) =>
      whole(search => readSevereGroups(search, atLeast), signal),
    groupFingerprints: (keys, signal) =>
      whole(search => readGroupFingerprints(search, keys), signal),
    groupCves: (key, signal) =>
      whole(search => readGroupCves(search, key), signal),
  };
}
