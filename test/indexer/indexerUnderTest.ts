import { createNodeDevice } from '../../dev/device/nodeDevice';
import { MANAGER_NAME } from '../../dev/environment/agent';
import { setupFor } from '../../dev/servers/startStandIns';
import { createHttp } from '../../src/services/wazuh/http/createHttp';
import { createIndexerClient } from '../../src/services/wazuh/indexer/createIndexerClient';
import { createLoginGuards } from '../../src/services/wazuh/logins';
import { ON_5 } from './generation';
import { openSearchTarget, standInTarget } from './targets';

export const REAL_URL = process.env.INDEXER_SUITE_URL;

export const NOW = Date.parse('2026-08-30T23:00:00Z');

export const HOSTS = Array.from({ length: 130 }, (_, index) => ({
  id: String(index * 9).padStart(3, '0'),
  name: `host-${index}`,
}));

if (REAL_URL) {
  jest.setTimeout(300_000);
}

/** The real client for a whole test file: on OpenSearch under `npm run test:indexer`, else on the stand-in. */
export function indexerUnderTest() {
  const indexer = {};
  let closeSockets;

  beforeAll(async () => {
    const target = await (REAL_URL
      ? openSearchTarget(REAL_URL)
      : standInTarget());
    const { device, controls } = await createNodeDevice();
    const server = setupFor({ manager: '', indexer: target.url }).indexer;
    closeSockets = controls.kill;
    /** A new client. `cluster: null` is a manager that does not tell its name. */
    const connect = ({
      indices,
      version = ON_5 ? '5.0.0' : '4.14.7',
      cluster = ON_5 ? 'wazuh' : MANAGER_NAME,
    } = {}) =>
      createIndexerClient({
        http: createHttp({ endpoint: 'indexer', server, device }),
        login: server,
        guard: createLoginGuards().guardFor('indexer'),
        clock: { now: () => NOW },
        manager: {
          assumed: () => (version ? { version, cluster } : {}),
          version: async () => version ?? undefined,
          cluster: async () => cluster ?? undefined,
        },
        indices,
      });
    Object.assign(indexer, target, {
      connect,
      requests: controls.observed().requests,
      async load(contents) {
        await target.load(contents);
        indexer.client = connect();
      },
    });
  });
  afterEach(async () => {
    await indexer.limit?.();
  });
  afterAll(async () => {
    closeSockets?.();
    await indexer.stop?.();
  });

  return indexer;
}

/** Reads to the end, checking on the way what holds for every page. */
export async function everyRow(read, betweenPages = () => {}) {
  const rows = [];
  for (let page = await read(); ; page = await read(page.next)) {
    rows.push(...page.items);
    expect(page.items.length).toBeLessThanOrEqual(50);
    if (!page.next) {
      return rows;
    }
    expect(page.items.length).toBeGreaterThan(0);
    await betweenPages(page);
  }
}

export const failureOf = promise =>
  promise.then(
    result => ({ kind: 'none', result }),
    error => error.failure ?? error,
  );
