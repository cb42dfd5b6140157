import { openDataset } from '../../dev/opensearch/dataset';
import { layoutOf } from '../../dev/opensearch/indexLayout';
import { createIndexerStandIn } from '../../dev/servers/indexer';
import { standingIndices } from '../../dev/servers/indexer/indices';
import { healthyIndexer } from '../../dev/servers/indexer/state';
import { startServer } from '../../dev/servers/server';
import { GENERATION, ON_5, stored } from './generation';

const STOCK_LIMITS = { maxBuckets: 65_535, expensiveQueries: true };

export async function standInTarget() {
  const { handle, state } = createIndexerStandIn();
  const { url, stop } = await startServer(handle);

  return {
    url,
    stop,
    load: contents =>
      Object.assign(
        state,
        healthyIndexer({ ...contents, generation: GENERATION }),
      ),
    add({ alerts = [], findings = [], documents = [] }) {
      state.alerts.push(...alerts);
      state.findings.push(...findings);
      state.documents.push(...documents);
    },
    remove(documents) {
      state.alerts = state.alerts.filter(one => !documents.includes(one));
      state.findings = state.findings.filter(one => !documents.includes(one));
    },
    limit: limits => Object.assign(state, STOCK_LIMITS, limits),
    dropIndex: subject => (state.missingIndex[subject] = true),
    addBroken(fault, document) {
      state.documents.push(document);
      state.broken[document._index] = fault;
    },
    deleteIndex(index) {
      state.documents = state.documents.filter(
        ({ _index }) => _index !== index,
      );
      delete state.broken[index];
    },
  };
}

const PREFIXES = {
  alerts: ON_5 ? 'wazuh-findings' : 'wazuh-alerts',
  vulnerabilities: 'wazuh-states-vulnerabilities',
};

export async function openSearchTarget(url) {
  const dataset = await openDataset(url, 'suite');
  const add = ({ alerts = [], findings = [], documents = [] }) =>
    dataset.add([...alerts, ...findings].map(stored).concat(documents));
  const limit = ({ maxBuckets = null, expensiveQueries = null } = {}) =>
    dataset.call('PUT', '/_cluster/settings', {
      transient: {
        'search.max_buckets': maxBuckets,
        'search.allow_expensive_queries': expensiveQueries,
      },
    });

  return {
    url,
    stop: () => dataset.drop(),
    async load(contents) {
      await dataset.drop();
      for (const index of standingIndices(GENERATION)) {
        await dataset.create(index, layoutOf(index));
      }
      await add(contents);
    },
    add,
    remove: documents => dataset.remove(documents.map(stored)),
    limit,
    dropIndex: subject => dataset.drop(PREFIXES[subject]),
    /** Adds a document in a new index that has this fault. */
    async addBroken(fault, document) {
      const { _index } = document;
      if (fault === 'unassigned') {
        const settings = {
          'index.routing.allocation.require._name': 'a node that is gone',
        };
        return dataset.create(
          _index,
          { settings },
          '?wait_for_active_shards=0',
        );
      }
      if (fault === 'noTemplate') {
        await dataset.create(_index, {});
      }
      await dataset.add([document]);
      if (fault === 'closed') {
        await dataset.call('POST', `/${_index}/_close`);
      } else if (fault === 'blocked') {
        await dataset.call('PUT', `/${_index}/_settings`, {
          'index.blocks.read': true,
        });
      }
    },
    deleteIndex: dataset.drop,
  };
}
