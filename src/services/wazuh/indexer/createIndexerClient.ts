import * as v from 'valibot';
import type { IndexerClient } from '../../../types/indexerClient';
import { identify } from '../http/identify';
import { readJson } from '../http/replies';
import { readAlertPage } from './alerts/pages';
import { readAlertPairs, readUnseenAlerts } from './alerts/pairs';
import { readAlert } from './alerts/record';
import { readAlertCounts, readNewestTime, readTopHosts } from './alerts/totals';
import { createApi, type IndexerAccess } from './api';
import { findHits } from './query/hits';
import { readCve } from './vulnerabilities/cveGroups';
import {
  readAffectedHosts,
  readGroupCves,
  readPackageCves,
} from './vulnerabilities/groupMembers';
import {
  readGroupFingerprints,
  readHostNames,
  readPackageGroup,
  readSevereGroups,
} from './vulnerabilities/packageGroups';
import { readVulnPage } from './vulnerabilities/pages';
import {
  readNewestDetection,
  readVulnerabilityCounts,
} from './vulnerabilities/totals';

const Health = v.object({
  status: v.picklist(['green', 'yellow', 'red']),
  number_of_data_nodes: v.number(),
});

export function createIndexerClient(access: IndexerAccess): IndexerClient {
  const { ask, searcher } = createApi(access);
  const alerts = (signal?: AbortSignal) => searcher('alerts', signal);
  const findings = (signal?: AbortSignal) =>
    searcher('vulnerabilities', signal);

  return {
    identify: signal => identify(access.http, signal),
    async health(signal) {
      const reply = await ask(
        'health',
        { method: 'GET', path: '/_cluster/health' },
        signal,
      );
      const health = readJson(Health, reply, 'indexer');
      return { status: health.status, dataNodes: health.number_of_data_nodes };
    },
    async holds(subject, signal) {
      const search = searcher(subject, signal);
      return (await findHits(search, { size: 1, _source: false })).length > 0;
    },

    alertCounts: (period, signal) => readAlertCounts(alerts(signal), period),
    newestAlertAt: signal => readNewestTime(alerts(signal)),
    topHosts: (period, signal) => readTopHosts(alerts(signal), period),
    searchAlerts: (filter, sort, from, signal) =>
      readAlertPage(alerts(signal), filter, sort, from),
    alert: (ref, signal) => readAlert(alerts(signal), ref),
    alertPairs: (filter, signal) => readAlertPairs(alerts(signal), filter),
    unseenAlerts: (filter, wanted, signal) =>
      readUnseenAlerts(alerts(signal), filter, wanted),

    vulnerabilityCounts: signal => readVulnerabilityCounts(findings(signal)),
    newestDetectionAt: signal => readNewestDetection(findings(signal)),
    searchVulns: (filter, from, signal) =>
      readVulnPage(findings(signal), filter, from),
    packageGroup: (key, signal) => readPackageGroup(findings(signal), key),
    packageCves: (key, from, signal) =>
      readPackageCves(findings(signal), key, from),
    cve: (cveId, signal) => readCve(findings(signal), cveId),
    affectedHosts: (of, from, signal) =>
      readAffectedHosts(findings(signal), of, from),
    hostNames: (keys, limit, signal) =>
      readHostNames(findings(signal), keys, limit),
    severeGroups: (atLeast, signal) =>
      readSevereGroups(findings(signal), atLeast),
    groupFingerprints: (keys, signal) =>
      readGroupFingerprints(findings(signal), keys),
    groupCves: (key, signal) => readGroupCves(findings(signal), key),
  };
}
