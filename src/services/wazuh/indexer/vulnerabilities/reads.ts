import type { Warned } from '../../../../types/dataWarning';
import type { VulnerabilityReads } from '../../../../types/indexerClient';
import { type IndexerApi, requireWhole } from '../api';
import type { Search } from '../search';
import {
  readPackageContents,
  readPackageTokens,
  readRangeTokens,
  readWholeToken,
} from './changes';
import { readCveDetail, readPackageDetail } from './details';
import {
  readAffectedHosts,
  readEveryAffectedHost,
  readHostNames,
} from './hosts';
import { readVulnPage } from './pages';
import { readVulnerabilityCounts } from './totals';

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
    searchVulns: (filter, from, signal, onNames) =>
      warned(search => readVulnPage(search, filter, from, onNames), signal),
    packageGroup: (key, signal) =>
      warned(search => readPackageDetail(search, key), signal),
    cve: (cveId, signal) =>
      warned(search => readCveDetail(search, cveId), signal),
    affectedHosts: (of, from, signal) =>
      warned(search => readAffectedHosts(search, of, from), signal),
    everyAffectedHost: (of, signal) =>
      whole(search => readEveryAffectedHost(search, of), signal),
    hostNames: (keys, limit, signal) =>
      whole(search => readHostNames(search, keys, limit), signal),
    async wholeToken(signal) {
      const token = await warned(readWholeToken, signal);
      requireWhole(token.warnings ?? []);
      return token;
    },
    rangeTokens: (ranges, signal) =>
      whole(search => readRangeTokens(search, ranges), signal),
    packageTokens: (wanted, from, signal) =>
      whole(search => readPackageTokens(search, wanted, from), signal),
    packageContents: (keys, inFull, signal) =>
      whole(search => readPackageContents(search, keys, inFull), signal),
  };
}
