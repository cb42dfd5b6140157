import { type IndexLayout, layoutOf } from './indexLayout';
import { type IndexedDocument, publicName } from './mapping';

const BULK_SIZE = 4000;

type Mappings = Record<
  string,
  { mappings: { _meta?: { bartizanDataset?: string } } }
>;

export type Dataset = Awaited<ReturnType<typeof openDataset>>;

const isBacking = (index: string) => publicName(index) !== index;

const callerOf =
  (url: string) =>
  async <Reply>(method: string, path: string, body?: object | string) => {
    const reply = await fetch(url.replace(/\/+$/, '') + path, {
      method,
      headers: { 'content-type': 'application/json' },
      body: typeof body === 'object' ? JSON.stringify(body) : body,
    });
    if (!reply.ok) {
      throw new Error(
        `${method} ${path}: ${reply.status} ${await reply.text()}`,
      );
    }
    return (await reply.json()) as Reply;
  };

/**
 * Makes one named set of seeded indices the only Wazuh data that a search of the cluster sees.
 * Other sets are closed, not deleted, so that a large one is seeded only once. Refuses, before it
 * changes anything, a cluster with a Wazuh index that was not made here.
 */
export async function openDataset(url: string, name: string) {
  const call = callerOf(url);
  const existing = Object.entries(
    await call<Mappings>('GET', '/*wazuh*/_mapping?expand_wildcards=all'),
  );
  const indicesOf = (isWanted: (dataset?: string) => boolean) =>
    existing
      .filter(([, { mappings }]) => isWanted(mappings._meta?.bartizanDataset))
      .map(([index]) => index);

  const foreign = indicesOf(dataset => !dataset);
  if (foreign.length > 0) {
    throw new Error(
      `Nothing was seeded: the cluster holds Wazuh indices that the seeder did not make, such as ${foreign[0]}. Use an empty OpenSearch.`,
    );
  }

  async function each(
    indices: string[],
    method: string,
    action = '',
    body?: object,
  ) {
    // A request line may hold 4 kB.
    for (let start = 0; start < indices.length; start += 40) {
      await call(
        method,
        `/${indices.slice(start, start + 40).join()}${action}`,
        body,
      );
    }
  }

  const own = new Set(indicesOf(dataset => dataset === name));
  // The write index of a data stream cannot be closed. Only the suite makes any, and it drops them.
  const others = indicesOf(dataset => dataset !== name).filter(
    index => !isBacking(index),
  );
  // The app would report closed indices as missing data, unless they are hidden too.
  await each(others, 'PUT', '/_settings', { 'index.hidden': true });
  await each(others, 'POST', '/_close');
  await each(
    [...own].filter(index => !isBacking(index)),
    'PUT',
    '/_settings',
    { 'index.hidden': false },
  );
  await each([...own], 'POST', '/_open');

  async function create(
    index: string,
    { settings, mappings }: IndexLayout,
    query = '',
  ) {
    const template = {
      settings,
      mappings: { ...mappings, _meta: { bartizanDataset: name } },
    };
    if (isBacking(index)) {
      const stream = publicName(index);
      await call('PUT', `/_index_template/${stream}`, {
        index_patterns: [stream],
        data_stream: {},
        template,
      });
      await call('PUT', `/_data_stream/${stream}`);
    } else {
      await call('PUT', `/${index}${query}`, template);
    }
    own.add(index);
  }

  async function bulk(lines: object[]) {
    const body = lines.map(line => `${JSON.stringify(line)}\n`).join('');
    const { items } = body
      ? await call<{ items?: object[] }>(
          'POST',
          '/_bulk?filter_path=items.*.error',
          body,
        )
      : { items: undefined };
    if (items) {
      throw new Error(`A document was refused: ${JSON.stringify(items[0])}`);
    }
  }

  const refresh = (indices: Iterable<string>) =>
    each([...new Set(indices)], 'POST', '/_refresh');

  return {
    call,
    create,

    async add(documents: Iterable<IndexedDocument>) {
      const lines: object[] = [];
      const touched = new Set<string>();
      for (const { _index, _id, _source } of documents) {
        touched.add(_index);
        if (!own.has(_index)) {
          await create(_index, layoutOf(_index));
        }
        const action = isBacking(_index) ? 'create' : 'index';
        if (
          lines.push(
            { [action]: { _index: publicName(_index), _id } },
            _source,
          ) >=
          2 * BULK_SIZE
        ) {
          await bulk(lines.splice(0));
        }
      }
      await bulk(lines);
      await refresh(touched);
    },

    async remove(documents: IndexedDocument[]) {
      await bulk(
        documents.map(({ _index, _id }) => ({ delete: { _index, _id } })),
      );
      await refresh(documents.map(({ _index }) => _index));
    },

    /** Deletes this set's indices, or those of them whose names start with the prefix. */
    async drop(prefix = '') {
      const doomed = [...own].filter(index =>
        publicName(index).startsWith(prefix),
      );
      await each(
        doomed.filter(index => !isBacking(index)),
        'DELETE',
      );
      for (const stream of doomed.filter(isBacking).map(publicName)) {
        await call('DELETE', `/_data_stream/${stream}`);
      }
      doomed.forEach(index => own.delete(index));
    },

    async count() {
      // Until every shard is back, a count would come out too low.
      for (const index of own) {
        await call(
          'GET',
          `/_cluster/health/${index}?wait_for_status=green&timeout=4m`,
        );
      }
      return (await call<{ count: number }>('GET', '/wazuh-*/_count')).count;
    },
  };
}
