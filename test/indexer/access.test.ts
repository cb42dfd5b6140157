import { alertDocument } from '../../dev/environment/alerts';
import { vulnerabilityDocument } from '../../dev/environment/findings';
import { LOGINS } from '../../dev/logins';
import { windowEndingAt } from '../../src/rules/time';
import { startClients } from '../support/harness';
import { failureOf } from './indexerUnderTest';
import { perBand } from './tallies';

async function start({ login, ...options } = {}) {
  const started = await startClients({
    agents: [],
    alerts: [alertDocument()],
    findings: [vulnerabilityDocument()],
    setup: { indexer: login },
    ...options,
  });
  return { ...started, client: started.clients.indexer };
}

const endpoint = 'indexer';

test('identifying sends no login', async () => {
  const { client, indexer } = await start();
  await client.identify();
  expect(indexer.log.map(({ headers }) => headers.authorization)).toEqual([
    undefined,
  ]);
});

test('a password goes out as UTF-8', async () => {
  const { client } = await start({ login: LOGINS.indexer.accented });
  expect(await client.holds('alerts')).toBe(true);
});

test('a rejected login is not tried again', async () => {
  const { client, indexer } = await start({ login: { password: 'wrong' } });
  const rejected = { kind: 'credentialsRejected', endpoint };

  expect(await failureOf(client.vulnerabilityCounts())).toEqual(rejected);
  expect(await failureOf(client.health())).toEqual(rejected);
  expect(indexer.log).toHaveLength(1);
});

test('a refusal names what may not be read', async () => {
  const { client } = await start({ login: LOGINS.indexer.searchOnly });
  const roleless = (await start({ login: LOGINS.indexer.noRole })).client;
  const forbidden = subject => ({ kind: 'forbidden', endpoint, subject });

  expect(await client.holds('alerts')).toBe(true);
  expect(await failureOf(client.health())).toEqual(forbidden('health'));
  expect(await failureOf(roleless.holds('alerts'))).toEqual(
    forbidden('alerts'),
  );
  expect(await failureOf(roleless.vulnerabilityCounts())).toEqual(
    forbidden('vulnerabilities'),
  );
});

test('health has the colour and the number of data nodes', async () => {
  const { client, indexer } = await start();
  Object.assign(indexer.state, { status: 'yellow', dataNodes: 3 });
  expect(await client.health()).toEqual({ status: 'yellow', dataNodes: 3 });
});

test('a search that ran out of time is a failure', async () => {
  const { client, indexer } = await start();
  indexer.state.timedOut = true;
  expect(await failureOf(client.vulnerabilityCounts())).toEqual({
    kind: 'partialResult',
    endpoint,
  });
});

test('no odd reply passes for a result', async () => {
  const { client, indexer } = await start();
  await client.holds('alerts');
  const whole = {
    timed_out: false,
    _shards: { total: 3, successful: 3 },
    hits: { total: { value: 0 } },
  };
  const overloaded = {
    type: 'circuit_breaking_exception',
    reason: 'Data too large',
  };

  for (const [status, body, expected] of [
    [200, { ...whole, timed_out: true }, { kind: 'partialResult' }],
    [
      200,
      { ...whole, _shards: { total: 3, successful: 2 } },
      { kind: 'partialResult' },
    ],
    [200, { ...whole, hits: {} }, { kind: 'malformed' }],
    [200, {}, { kind: 'malformed' }],
    [200, '{"timed_out":fal', { kind: 'malformed' }],
    [403, '', { kind: 'forbidden' }],
    [
      404,
      { error: { type: 'index_not_found_exception' } },
      { kind: 'missingIndex' },
    ],
    [429, { error: overloaded }, { kind: 'outOfMemory' }],
    [
      429,
      { error: { type: 'rejected_execution_exception' } },
      { kind: 'serverTimeout' },
    ],
    [200, { ...whole, _clusters: { skipped: 1 } }, { kind: 'partialResult' }],
    [
      503,
      'OpenSearch Security not initialized.',
      {
        kind: 'serverError',
        detail: expect.stringContaining('not initialized'),
      },
    ],
  ]) {
    indexer.faults.once({ status, body }, request =>
      request.body.includes('"severities"'),
    );
    expect(await failureOf(client.vulnerabilityCounts())).toMatchObject({
      ...expected,
      endpoint,
    });
  }
});

test('cancelling between the steps of a read sends no more of them', async () => {
  const { client, indexer } = await start();
  const leaving = new AbortController();
  indexer.faults.once({ delayMs: 1 }, () => leaving.abort());
  const filter = { by: 'package', sort: { field: 'severity', dir: 'desc' } };

  expect(
    await failureOf(client.searchVulns(filter, undefined, leaving.signal)),
  ).toEqual({ kind: 'cancelled' });
  expect(indexer.log).toHaveLength(1);
});

test("the app's time ranges allow for a manager whose clock is ahead", async () => {
  const now = Date.now();
  const { client } = await start({
    alerts: [alertDocument({ timestamp: now + 600_000 })],
  });
  expect(perBand(await client.alertCounts(windowEndingAt(now, '1h'))).Low).toBe(
    1,
  );
});

describe('the version of Wazuh', () => {
  const unsupported = (subject, version) => ({
    kind: 'unsupportedVersion',
    subject,
    version,
  });

  test('4.7 has alerts, and is the reason given for having no vulnerability index', async () => {
    const { client, indexer } = await start({ version: '4.7.5' });
    indexer.state.missingIndex.vulnerabilities = true;

    expect(await client.holds('alerts')).toBe(true);
    expect(await failureOf(client.vulnerabilityCounts())).toEqual(
      unsupported('vulnerabilities', '4.7.5'),
    );
  });

  test('5.0 shows nothing from indices that 4.x left behind', async () => {
    const { client, indexer } = await start({ version: '5.0.0', alerts: [] });
    indexer.state.documents.push(alertDocument());

    expect(await client.newestAlertAt()).toBeUndefined();
  });

  test('is asked for beside the search, not before it', async () => {
    const { client, indexer, manager } = await start({ version: '5.0.0' });
    const releaseManager = manager.faults.hold();
    indexer.faults.once({ delayMs: 1 }, releaseManager);

    expect(await client.holds('alerts')).toBe(true);
  });
});

test('alerts on a remote cluster are read through the user’s pattern', async () => {
  const { client, indexer } = await start({
    alerts: [],
    login: { indices: { alerts: 'site-b:wazuh-alerts-*' } },
  });
  const remote = alertDocument({ id: 'remote' });
  indexer.state.documents.push({
    ...remote,
    _index: `site-b:${remote._index}`,
  });

  const window = windowEndingAt(Date.now(), '1h');
  const { items } = await client.searchAlerts(
    { window },
    { field: 'time', dir: 'desc' },
  );
  expect(await client.alert(items[0])).toMatchObject({ docId: 'remote' });
});

test('a search over more fields than the indexer allows is narrowed, and says so', async () => {
  const { client, indexer } = await start();
  const reason =
    'field expansion for [data.*] matches too many fields, limit: 1024, got: 1300';
  indexer.faults.always(
    { status: 400, body: { error: { type: 'query_shard_exception', reason } } },
    ({ body }) => /"fields":\[[^\]]*\*/.test(body),
  );

  expect(
    await client.searchAlerts(
      { window: windowEndingAt(Date.now(), '24h'), text: 'login' },
      { field: 'time', dir: 'desc' },
    ),
  ).toMatchObject({ total: 1, narrowed: 'tooManyFields' });
});
