import { openDataset } from '../../dev/opensearch/dataset';
import { INDEX_PREFIXES } from '../../dev/opensearch/mapping';
import { createIndexerStandIn } from '../../dev/servers/indexer';
import { healthyIndexer } from '../../dev/servers/indexer/state';
import { startServer } from '../../dev/servers/server';

const STOCK_LIMITS = { maxBuckets: 65_535, expensiveQueries: true };

export async function standInTarget() {
  const { handle, state } = createIndexerStandIn();
  const { url, stop } = await startServer(handle);
  return {
    url,
    stop,
    load: contents => Object.assign(state, healthyIndexer(contents)),
    add({ alerts = [], findings = [] }) {
      state.alerts.push(...alerts);
      state.findings.push(...findings);
    },
    remove(documents) {
      state.alerts = state.alerts.filter(one => !documents.includes(one));
      state.findings = state.findings.filter(one => !documents.includes(one));
    },
    limit: limits => Object.assign(state, STOCK_LIMITS, limits),
    dropIndex: subject => (state.missingIndex[subject] = true),
    addWithoutTemplate: () => (state.failedShard = true),
    loseShard: () => Object.assign(state, { failedShard: true, status: 'red' }),
  };
}

export async function openSearchTarget(url) {
  const dataset = await openDataset(url, 'suite');
  const add = ({ alerts = [], findings = [] }) =>
    dataset.add([...alerts, ...findings]);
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
      await add(contents);
    },
    add,
    remove: dataset.remove,
    limit,
    dropIndex: subject => dataset.drop(INDEX_PREFIXES[subject]),
    async addWithoutTemplate(document) {
      const _index = `${document._index}-bare`;
      await dataset.create(_index, {});
      await dataset.add([{ ...document, _index }]);
    },
    loseShard: subject =>
      dataset.create(
        `${INDEX_PREFIXES[subject]}lost`,
        {
          settings: {
            'index.routing.allocation.require._name': 'a node that is gone',
          },
        },
        '?wait_for_active_shards=0',
      ),
  };
}
