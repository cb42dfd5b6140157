import * as v from 'valibot';
import { windowEndingAt } from '../../../rules/time';
import type { TimeWindow } from '../../../types/alert';
import type { IndexerClient } from '../../../types/indexerClient';
import { identify } from '../http/identify';
import { readJson } from '../http/replies';
import { isAlert } from './alerts/query';
import { alertReads } from './alerts/reads';
import { readAlertCounts } from './alerts/totals';
import { createApi, type IndexerAccess } from './api';
import { hostHistoryReads } from './hostHistory/reads';
import { inventoryIndexOf, readIndexedInventory } from './inventory';
import type { Clause } from './query/clauses';
import { findHits } from './query/hits';
import { refusalOf } from './refusals';
import type { Search } from './search';
import { vulnerabilityReads } from './vulnerabilities/reads';

const Health = v.object({
  status: v.picklist(['green', 'yellow', 'red']),
  number_of_data_nodes: v.number(),
});

const hasAny = async (search: Search, query?: Clause) =>
  (await findHits(search, { size: 1, _source: false, query })).length > 0;

export function createIndexerClient(access: IndexerAccess): IndexerClient {
  const api = createApi(access);

  async function holdsAlerts(search: Search, lastDay: TimeWindow) {
    // Counting the last day's alerts also warns of its documents in another format.
    const [found] = await Promise.all([
      hasAny(search, isAlert(search.schema)),
      readAlertCounts(search, lastDay),
    ]);
    if (!found && (await hasAny(search))) {
      search.warn({ kind: 'foreignFormat' });
    }
    return found;
  }

  return {
    ...alertReads(api, access.clock),
    ...vulnerabilityReads(api),
    ...hostHistoryReads(api),
    identify: signal => identify(access.http, signal),
    async health(signal) {
      const reply = await api.send(
        { method: 'GET', path: '/_cluster/health' },
        signal,
      );
      if (reply.status !== 200) {
        throw refusalOf(reply, 'health');
      }
      const health = readJson(Health, reply, 'indexer');
      return { status: health.status, dataNodes: health.number_of_data_nodes };
    },
    holds(subject, signal) {
      const period = windowEndingAt(access.clock.now(), '24h');
      return subject === 'alerts'
        ? api.readWhole(subject, search => holdsAlerts(search, period), {
            period,
            signal,
          })
        : api.readWhole(subject, hasAny, { signal });
    },
    inventory: (host, kind, signal) =>
      api.readWhole(
        'inventory',
        search => readIndexedInventory(search, host, kind),
        { suffix: inventoryIndexOf(kind), signal },
      ),
  };
}
