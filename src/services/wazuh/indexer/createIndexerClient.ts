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
  const { ask, reading } = createApi(access);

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
      const hits = await reading(
        subject,
        search => findHits(search, { size: 1, _source: false }),
        signal,
      );
      return hits.length > 0;
    },

    alertCounts: (period, signal) =>
      reading('alerts', search => readAlertCounts(search, period), signal),
    newestAlertAt: signal => reading('alerts', readNewestTime, signal),
    topHosts: (period, signal) =>
      reading('alerts', search => readTopHosts(search, period), signal),
    searchAlerts: (filter, sort, from, signal) =>
      reading(
        'alerts',
        search => readAlertPage(search, filter, sort, from),
        signal,
      ),
    alert: (ref, signal) =>
      reading('alerts', search => readAlert(search, ref), signal),
    alertPairs: (filter, signal) =>
      reading('alerts', search => readAlertPairs(search, filter), signal),
    unseenAlerts: (filter, wanted, signal) =>
      reading(
        'alerts',
        search => readUnseenAlerts(search, filter, wanted),
        signal,
      ),

    vulnerabilityCounts: signal =>
      reading('vulnerabilities', readVulnerabilityCounts, signal),
    newestDetectionAt: signal =>
      reading('vulnerabilities', readNewestDetection, signal),
    searchVulns: (filter, from, signal) =>
      reading(
        'vulnerabilities',
        search => readVulnPage(search, filter, from),
        signal,
      ),
    packageGroup: (key, signal) =>
      reading(
        'vulnerabilities',
        search => readPackageGroup(search, key),
        signal,
      ),
    packageCves: (key, from, signal) =>
      reading(
        'vulnerabilities',
        search => readPackageCves(search, key, from),
        signal,
      ),
    cve: (cveId, signal) =>
      reading('vulnerabilities', search => readCve(search, cveId), signal),
    affectedHosts: (of, from, signal) =>
      reading(
        'vulnerabilities',
        search => readAffectedHosts(search, of, from),
        signal,
      ),
    hostNames: (keys, limit, signal) =>
      reading(
        'vulnerabilities',
        search => readHostNames(search, keys, limit),
        signal,
      ),
    severeGroups: (atLeast, signal) =>
      reading(
        'vulnerabilities',
        search => readSevereGroups(search, atLeast),
        signal,
      ),
    groupFingerprints: (keys, signal) =>
      reading(
        'vulnerabilities',
        search => readGroupFingerprints(search, keys),
        signal,
      ),
    groupCves: (key, signal) =>
      reading('vulnerabilities', search => readGroupCves(search, key), signal),
  };
}
