import type { StandInHandler, StandInReply, StandInRequest } from '../exchange';
import { filterPaths } from './filterPath';
import { resolve } from './indices';
import { Refusal, unknownForm } from './refusal';
import { search } from './search';
import { accountOf, CHALLENGE, requireRight } from './security';
import {
  healthyIndexer,
  type IndexerContents,
  type IndexerState,
} from './state';

export type { IndexerState } from './state';

const PARAMETERS = [
  'filter_path',
  'allow_partial_search_results',
  'pre_filter_shard_size',
  'expand_wildcards',
];

const health = ({ status, dataNodes }: IndexerState) => ({
  cluster_name: 'wazuh-cluster',
  status,
  timed_out: false,
  number_of_nodes: dataNodes,
  number_of_data_nodes: dataNodes,
});

function route(request: StandInRequest, state: IndexerState): StandInReply {
  const account = accountOf(request.headers.authorization);
  if (!account || state.rejectLogins) {
    return CHALLENGE;
  }
  for (const name of request.query.keys()) {
    if (!PARAMETERS.includes(name)) {
      throw unknownForm(`the parameter ${name}`);
    }
  }

  const line = `${request.method} ${decodeURIComponent(request.path)}`;
  if (line === 'GET /_cluster/health') {
    requireRight(account, 'health');
    return { status: 200, body: health(state) };
  }
  const target = /^POST \/([^/]+)\/_search$/.exec(line)?.[1];
  if (target) {
    // Wazuh 5 lets anyone search a pattern that matches nothing.
    if (
      state.generation === 4 ||
      resolve(target, ['open'], state).indices.length > 0
    ) {
      requireRight(
        state.forbidden?.test(target) ? 'noRole' : account,
        'search',
      );
    }
    return { status: 200, body: search(target, request, state) };
  }
  throw unknownForm(line);
}

function answer(request: StandInRequest, state: IndexerState): StandInReply {
  try {
    return route(request, state);
  } catch (error) {
    if (error instanceof Refusal) {
      return error.reply;
    }
    throw error;
  }
}

/** A Wazuh indexer behind its security plugin, which answers only what the app asks. */
export function createIndexerStandIn(contents: IndexerContents = {}): {
  handle: StandInHandler;
  state: IndexerState;
} {
  const state = healthyIndexer(contents);

  const handle: StandInHandler = request => {
    const reply = answer(request, state);
    const paths = request.query.get('filter_path')?.split(',');
    return paths && typeof reply.body !== 'string'
      ? { ...reply, body: filterPaths(reply.body, paths) }
      : reply;
  };

  return { handle, state };
}
