import fc from 'fast-check';
import {
  facetChoices,
  filterHosts,
  HOST_FACETS,
  trueCounts,
} from '../../src/rules/hosts/filter';
import { addressPatternOf, addressTermOf } from '../../src/rules/hosts/ipKeys';
import { inventoryLines } from '../../src/screens/host/inventoryLines';
import { hostsOf, valuesOf } from './agents';

const names = (hosts, filter) =>
  valuesOf(filterHosts(hosts, filter).shown, 'name');

const FLEET = hostsOf([
  { name: 'web-1', ip: '10.1.0.4' },
  { name: 'web_1', ip: '10.10.0.4' },
  { name: 'eu-db', ip: '10.0.0.10' },
  { name: 'firewall', ip: '192.168.1.130' },
  { name: 'a;b', ip: '172.16.8.0/24' },
  { name: 'Büro-MÜNCHEN', ip: '2001:db8::17' },
  { name: '東京', id: '10234' },
]);

test.each([
  ['-db', ['eu-db']],
  ['web_1', ['web_1']],
  ['ＥＵ-db\u200b', ['eu-db']],
  ['  WEB ', ['web-1', 'web_1']],
  ['10.10', ['web_1']],
  ['all', ['firewall']],
  ['a;b', ['a;b']],
  ['w.b', []],
  ['%', []],
  ['münchen', ['Büro-MÜNCHEN']],
  ['10234', ['東京']],
  ['10.0.0.0/15', ['web-1', 'eu-db']],
  ['192.168.1.200/25', ['firewall']],
  ['172.16.0.0/12', ['a;b']],
  ['10.0.0.0/33', []],
  ['10.10/8', []],
  ['10.1.*', ['web-1']],
  ['10.*.0.4', ['web-1', 'web_1']],
  ['192.168.1.*', ['firewall']],
  ['*', []],
  ['::ffff:10.0.0.10', ['eu-db']],
  ['2001:DB8::', ['Büro-MÜNCHEN']],
  ['2001:0DB8:0000', ['Büro-MÜNCHEN']],
  ['2001:db8:0:0:0:0:0:17', ['Büro-MÜNCHEN']],
  ['[2001:db8::17]', ['Büro-MÜNCHEN']],
  ['10.0.0.0 /15', ['web-1', 'eu-db']],
  ['::/0', ['Büro-MÜNCHEN']],
])('searching for %j finds %j', (text, expected) => {
  expect(names(FLEET, { text })).toEqual(expected);
});

test.each([
  ['DB-1', ['db-1', 'db-10', 'mongodb-1']],
  ['10.0.0.5', ['mongodb-1', 'db-10']],
  ['2', ['mongodb-1', 'db-10']],
])('the host that is exactly %j comes first', (text, expected) => {
  const hosts = hostsOf([
    { name: 'db-10', ip: '10.0.0.52' },
    { name: 'mongodb-1', ip: '10.0.0.5' },
    { name: 'db-1' },
  ]);
  expect(names(hosts, { text })).toEqual(expected);
});

test('a port on an IPv4 address in IPv6 form is shown and found as IPv4', () => {
  const items = ['::ffff:10.0.0.5', '0:0:0:0:0:FFFF:0A00:0005'].map(ip => ({
    local: { ip, port: 80 },
  }));
  for (const line of inventoryLines(String, { kind: 'ports', items })) {
    expect(line.title).toBe('10.0.0.5:80');
    expect(line.searchText).toContain(addressTermOf('[::ffff:10.0.0.5]:80'));
  }
});

const word = fc.string({
  unit: fc.constantFrom(...'aB1 0._-%;*[\\'),
  maxLength: 6,
});
const maybe = (...values) => fc.constantFrom(undefined, ...values);
const dottedQuad = number =>
  [3, 2, 1, 0].map(place => Math.floor(number / 256 ** place) % 256).join('.');
const address = fc.integer({ min: 0, max: 2 ** 32 - 1 });

test('search and filters agree with a plain reference', () => {
  const agent = fc.record({
    name: word,
    ip: fc.option(address.map(dottedQuad), { nil: undefined }),
    status: fc.constantFrom('active', 'disconnected', 'unknown'),
    groups: fc.subarray(['web', 'dmz']),
    osName: maybe('Ubuntu', 'macOS'),
    node: maybe('one', 'two'),
    outdated: fc.boolean(),
  });
  const filters = fc.record(
    {
      text: word.map(text => text.slice(0, 3)),
      status: fc.constantFrom('active', 'disconnected'),
      group: maybe('web'),
      system: maybe('Ubuntu'),
      node: maybe('one'),
      outdated: fc.boolean(),
    },
    { requiredKeys: ['text'] },
  );

  fc.assert(
    fc.property(
      fc.array(agent, { minLength: 20 }),
      filters,
      (sketches, filter) => {
        const hosts = hostsOf(sketches);
        const typed = filter.text.trim().toUpperCase();
        fc.pre(!addressPatternOf(typed));
        const anyStatus = hosts.filter(
          ({ agent: a }) =>
            [a.name, a.id, a.ip ?? ''].some(text =>
              text.toUpperCase().includes(typed),
            ) &&
            (!filter.group || a.groups.includes(filter.group)) &&
            (!filter.system || a.osName === filter.system) &&
            (!filter.node || a.node === filter.node) &&
            (!filter.outdated || a.outdated),
        );
        const having = status =>
          anyStatus.filter(host => !status || host.agent.status === status);

        const { shown, tally } = filterHosts(hosts, filter);
        expect(valuesOf(shown).sort()).toEqual(valuesOf(having(filter.status)));
        for (const facet of HOST_FACETS) {
          for (const [value, count] of facetChoices(hosts, facet, filter)) {
            expect(
              filterHosts(hosts, { ...filter, [facet]: value }).shown,
            ).toHaveLength(count);
          }
        }
        expect(tally).toMatchObject({
          total: anyStatus.length,
          disconnected: having('disconnected').length,
        });
      },
    ),
    { seed: 4, numRuns: 300 },
  );
});

test('a CIDR range finds the addresses that share its leading bits', () => {
  fc.assert(
    fc.property(
      fc.array(address, { minLength: 10 }),
      fc.nat(32),
      (numbers, bits) => {
        const hosts = hostsOf(
          numbers.map(number => ({ ip: dottedQuad(number) })),
        );
        const prefix = number => Math.floor(number / 2 ** (32 - bits));
        const { shown } = filterHosts(hosts, {
          text: `${dottedQuad(numbers[0])}/${bits}`,
        });
        expect(valuesOf(shown, 'ip')).toEqual(
          numbers
            .filter(number => prefix(number) === prefix(numbers[0]))
            .map(dottedQuad),
        );
      },
    ),
    { seed: 4 },
  );
});

test('no half-typed address makes the search fail', () => {
  const piece = fc.constantFrom(
    ':',
    '::',
    '/',
    '.',
    '%',
    'eth0',
    'ffff',
    '10.0.0.1',
    '010',
    '0x',
    '64',
    '999',
  );
  fc.assert(
    fc.property(fc.string({ unit: piece, maxLength: 6 }), text => {
      expect(() => filterHosts(FLEET, { text })).not.toThrow();
    }),
    { seed: 4, numRuns: 3000 },
  );
});

test('part of a fleet gives the server’s counts, or none', () => {
  const [summary, tally] = [{ total: 900 }, { total: 7 }];
  const partial = { whole: false, counts: summary };

  expect(trueCounts(partial, { status: 'active', text: ' ' }, tally)).toBe(
    summary,
  );
  expect(trueCounts(partial, { text: 'web' }, tally)).toBeUndefined();
  expect(trueCounts({ ...partial, whole: true }, { text: 'web' }, tally)).toBe(
    tally,
  );
});

test('the OS filter offers short names, each with its hosts', () => {
  const hosts = hostsOf(
    [
      'Microsoft Windows Server 2022 Standard',
      'Microsoft Windows Server 2022 Datacenter',
      'Microsoft Windows 11 Pro',
      'Red Hat Enterprise Linux Server',
      'Debian GNU/Linux',
      undefined,
    ]
      .map(osName => ({ osName }))
      .concat(
        ['22.04.5 LTS', '24.04.1 LTS'].map(osVersion => ({
          osName: 'Ubuntu',
          osVersion,
        })),
      ),
  );

  expect(facetChoices(hosts, 'system')).toEqual([
    ['Debian', 1],
    ['RHEL', 1],
    ['Ubuntu 22.04', 1],
    ['Ubuntu 24.04', 1],
    ['Windows 11', 1],
    ['Windows Server 2022', 2],
  ]);
});
