import { alertDocument } from '../../dev/environment/alerts';
import { LOGINS } from '../../dev/logins';
import { testConnection } from '../../src/services/workflows/connection/testConnection';
import { bench, inWords } from './bench';

const NO_ALERTS = 'Alerts could not be read · Has vulnerabilities';
const NOTHING = [
  'No search could run, so permissions are not confirmed',
  'Alerts and vulnerabilities could not be read',
];

const DATA_FAULTS = {
  'a lost shard': [
    ({ state }) => (state.failedShard = true),
    'Incomplete answer',
    NOTHING,
  ],
  'a broken index': [
    ({ state }) => (state.broken['wazuh-alerts-rolled-1'] = 'unassigned'),
    'Incomplete: an index cannot be read',
    [NO_ALERTS],
  ],
  'another format': [
    ({ state }) => {
      const { _index, _id } = alertDocument({});
      state.alerts = [];
      state.documents = [
        {
          _index,
          _id,
          _source: {
            '@timestamp': new Date(Date.now() - 60_000).toISOString(),
            message: 'reshaped',
          },
        },
      ];
    },
    'Not in Wazuh’s format',
    [NO_ALERTS],
  ],
  'a tripped circuit breaker': [
    ({ faults }) =>
      faults.always(
        {
          status: 429,
          body: { error: { type: 'circuit_breaking_exception' } },
        },
        '_search',
      ),
    'The indexer is short of memory',
    NOTHING,
  ],
};

test.each(Object.keys(DATA_FAULTS))(
  '%s gets no tick, and does not fail the connection',
  async name => {
    const [cause, note, doubts] = DATA_FAULTS[name];
    const { check, indexer } = await bench();
    cause(indexer);

    for (const known of [{}, { version: '4.14.7' }]) {
      expect(await check('indexer', {}, known)).toMatchObject({
        doubts,
        notes: expect.arrayContaining([note]),
        report: { failure: undefined },
      });
    }
  },
);

test.each(['4.7.5', '4.14.7', '5.0.0'])(
  'an indexer account without rights fails on %s',
  async version => {
    const { check } = await bench({ version });
    for (const known of [{}, { version }]) {
      expect(
        await check('indexer', LOGINS.indexer.noRole, known),
      ).toMatchObject({
        title: 'No permission to read alerts',
        passed: ['reach', 'certificate', 'service', 'signIn'],
      });
    }
  },
);

test('the result does not depend on which server answers first, and a slow manager holds nothing up', async () => {
  const servers = await bench({ version: '4.7.5' });
  servers.indexer.state.missingIndex.vulnerabilities = true;

  async function withSlow(slow) {
    const release = servers[slow].faults.hold();
    const { run } = testConnection(servers.runtime, servers.setup());
    const [, report] = await Promise.all(
      ['manager', 'indexer'].map(name =>
        run(name, ({ running }) => running || release()),
      ),
    );
    return [report.passedSteps.slice(1), inWords('indexer', report).notes];
  }

  const first = await withSlow('indexer');
  expect(first[1]).toEqual([]);
  expect(await withSlow('manager')).toEqual(first);
});

test('the daemons are read, and not guessed from the policies', async () => {
  const { check, manager } = await bench();
  manager.faults.always(
    { status: 403, body: { error: 4000 } },
    '/manager/status',
  );
  expect((await check('manager')).notes).toEqual([
    'No permission to read health',
  ]);
});

test('on Wazuh 5, error 6005 is a wrong password, and keeps no right one out', async () => {
  const { check } = await bench({ version: '5.0.0' });
  for (let attempt = 0; attempt < 5; attempt++) {
    await check('manager', { password: 'wrong' });
  }

  expect(await check('manager', { password: 'wrong' })).toMatchObject({
    title: 'Credentials rejected',
    body: expect.stringContaining('6005'),
  });
  expect((await check('manager')).passed).toContain('data');
});
