import fc from 'fast-check';
import { sortHosts, withHeadings } from '../../src/rules/hosts/order';
import { DAY, hostsOf, MINUTE, valuesOf } from './agents';

test('by attention, hosts stand under their headings', () => {
  const hosts = hostsOf([
    { name: 'odd', status: 'unknown' },
    { name: 'new', status: 'never_connected' },
    { name: 'undated', status: 'disconnected' },
    { name: 'over a day', status: 'disconnected', ago: DAY + 1 },
    { name: 'five minutes', ago: 5 * MINUTE },
    { name: 'clock ahead', ago: -10 * MINUTE },
    { name: 'starting', status: 'pending', ago: 9 * MINUTE },
    { name: 'just over', ago: 5 * MINUTE + 1 },
    { name: 'twelve minutes', ago: 12 * MINUTE },
    { name: 'a day', status: 'disconnected', ago: DAY },
    { name: 'an hour', status: 'disconnected', ago: 60 * MINUTE },
  ]);
  const rows = withHeadings(
    sortHosts(hosts, { field: 'attention', dir: 'asc' }),
  );

  expect(rows.map(row => row.agent?.name ?? `# ${row}`)).toEqual([
    ...['# dropped', 'an hour', 'a day'],
    ...['# quiet', 'twelve minutes', 'just over'],
    ...['# pending', 'starting'],
    ...['# active', 'five minutes', 'clock ahead'],
    ...['# away', 'over a day', 'undated'],
    ...['# never_connected', 'new'],
    ...['# unknown', 'odd'],
  ]);
});

test.each([
  ['name', ['db', 'web-2', 'WEB-9', 'web-10', 'Web-10a']],
  ['id', ['002', '999', '1000', '10234']],
  [
    'ip',
    [
      '9.0.0.1',
      '10.0.0.5',
      '10.0.0.100',
      '10.0.4.0/24',
      '::1',
      '2001:db8::2',
      '2001:db8::10',
    ],
  ],
  ['version', ['3.13.6', '4.9.2', '4.10.0', '4.10.1']],
])('%s sorts as people count', (field, ascending) => {
  const hosts = hostsOf(
    [...ascending].sort().map(value => ({ [field]: value })),
  );

  expect(valuesOf(sortHosts(hosts, { field, dir: 'asc' }), field)).toEqual(
    ascending,
  );
});

test('every sort agrees with a plain reference, with unknown values last and ties by id', () => {
  const numbers = (length, max) =>
    fc
      .array(fc.nat(max), { minLength: length, maxLength: length })
      .map(parts => parts.join('.'));
  const orUnknown = value => fc.option(value, { nil: undefined, freq: 4 });
  const agent = fc.record({
    name: fc.string({
      unit: fc.constantFrom(...'aAbB0129-'),
      minLength: 1,
      maxLength: 6,
    }),
    ip: orUnknown(numbers(4, 255)),
    version: orUnknown(numbers(3, 11)),
    ago: orUnknown(fc.nat(5)),
  });
  const { compare } = new Intl.Collator('en', {
    numeric: true,
    sensitivity: 'base',
  });

  fc.assert(
    fc.property(
      fc.array(agent, { minLength: 12 }),
      fc.constantFrom('name', 'id', 'ip', 'version', 'lastSeen'),
      fc.constantFrom('asc', 'desc'),
      (sketches, field, dir) => {
        const hosts = hostsOf(sketches);
        const value = host =>
          host.agent[field === 'lastSeen' ? 'lastKeepAlive' : field];
        const sign = dir === 'asc' ? 1 : -1;
        const expected = [
          ...hosts
            .filter(value)
            .sort(
              (a, b) =>
                sign * compare(value(a), value(b)) || a.agent.id - b.agent.id,
            ),
          ...hosts.filter(host => !value(host)),
        ];

        expect(valuesOf(sortHosts(hosts, { field, dir }))).toEqual(
          valuesOf(expected),
        );
      },
    ),
    { seed: 4, numRuns: 300 },
  );
});
