import { createDice } from '../../dev/environment/dice';
import { findOutages, followOutage } from '../../src/rules/hosts/outages';
import { DAY, hostsOf, MINUTE, NOW, valuesOf } from './agents';

const drops = (minutes, common = {}) =>
  minutes.map(ago => ({
    status: 'disconnected',
    reason: 'silent',
    ago: ago * MINUTE,
    ...common,
  }));
const quiet = (minutes, common) =>
  drops(minutes, { status: 'active', reason: undefined, ...common });
const outagesOf = sketches =>
  findOutages({ hosts: hostsOf(sketches), silentKnown: true });
const SEEDS = Array.from({ length: 100 }, (_, seed) => seed + 1);

/** The fifth of a fleet that went silent at random, each `ago` before now. */
function laptops(size, seed, ago = dice => dice.between(5 * MINUTE + 1, DAY)) {
  const dice = createDice(seed);
  return Array.from({ length: size / 5 }, () => {
    const silence = ago(dice);
    return {
      ...(silence < 15 * MINUTE ? quiet : drops)([silence / MINUTE])[0],
      ip: `10.0.${dice.between(0, Math.ceil(size / 200) - 1)}.9`,
      groups: ['default', dice.pick(['web', 'laptops', 'shops'])],
      node: dice.pick(['master', 'worker']),
    };
  });
}

test.each([
  ['three within five minutes', drops([30, 33, 35]), [3]],
  ['three within six minutes', drops([30, 33, 36]), []],
  ['two', drops([30, 30]), []],
  [
    'two and a clean shutdown',
    [...drops([30, 30]), ...drops([30], { reason: 'stopped' })],
    [],
  ],
  [
    'three on a manager that gives no reasons',
    drops([30, 30, 30], { reason: undefined }),
    [3],
  ],
  ['three over a day ago', drops([1441, 1442, 1443]), []],
  [
    'three, on a day with five strays',
    drops([30, 31, 32, 50, 200, 500, 800, 1100]),
    [3],
  ],
  ['three, after four', drops([30, 31, 32, 90, 90, 91, 92]), [3, 4]],
  [
    'three, ten minutes after five hundred',
    drops([30, 30, 31, ...Array(500).fill(41)]),
    [3, 500],
  ],
  ['three that are only quiet so far', quiet([8, 8, 9]), [3]],
  ['two marked and two not yet', [...drops([16, 16]), ...quiet([15, 15])], [4]],
])('%s', (_, sketches, sizes) => {
  expect(outagesOf(sketches).map(({ hosts }) => hosts.length)).toEqual(sizes);
});

test('nothing is said while unread hosts could change the count', () => {
  expect(
    findOutages({ hosts: hostsOf(drops([30, 30, 30])), silentKnown: false }),
  ).toEqual([]);
});

test('what they share is named, and a bystander does not erase it', () => {
  const common = {
    ip: '10.4.2.9',
    groups: ['default', 'shops'],
    node: 'worker',
  };
  const together = [...drops([30, 31, 32], common), { node: 'master' }];
  const shared = [
    { kind: 'subnet', value: '10.4.2.0/24', count: 3 },
    { kind: 'group', value: 'shops', count: 3 },
    { kind: 'node', value: 'worker', count: 3 },
  ];
  expect(outagesOf(together)).toMatchObject([
    { at: NOW - 32 * MINUTE, shared },
  ]);
  expect(
    outagesOf([...together, ...drops([31], { ip: '192.168.1.4' })]),
  ).toMatchObject([{ shared }]);
  expect(
    outagesOf(drops([9, 9, 9], { ip: '2001:db8::17', node: 'node01' })),
  ).toMatchObject([{ shared: [{ value: '2001:db8::/64' }] }]);
});

test.each([50, 500, 10_000])(
  'of 100 days on which a fifth of %i hosts go silent at random, 95 have no notice',
  size => {
    expect(
      SEEDS.filter(seed => outagesOf(laptops(size, seed)).length > 0).length,
    ).toBeLessThanOrEqual(5);
  },
);

test('an office that closes its laptops over two hours is no outage either', () => {
  const evening = dice => dice.between(300 * MINUTE, 420 * MINUTE);
  expect(
    SEEDS.filter(seed => outagesOf(laptops(2000, seed, evening)).length > 0)
      .length,
  ).toBeLessThanOrEqual(10);
});

test.each([500, 10_000])(
  'eight hosts of one subnet are found in the noise of %i',
  size => {
    for (const seed of SEEDS.slice(0, 20)) {
      const minutes = Array.from(
        { length: 8 },
        (_, place) => 60 * seed + place / 4,
      );
      const found = outagesOf([
        ...drops(minutes, { ip: '10.0.1.7' }),
        ...laptops(size, seed),
      ]).find(({ hosts }) => valuesOf(hosts).includes('001'));
      expect(found.hosts.filter(({ serial }) => serial <= 8)).toHaveLength(8);
      expect(found.shared).toContainEqual(
        expect.objectContaining({ value: '10.0.1.0/24' }),
      );
    }
  },
);

test('a dead worker is one outage that names it', () => {
  const stranded = laptops(
    4670,
    2,
    dice => 8 * MINUTE + dice.between(0, 20_000),
  ).map(host => ({ ...host, node: 'worker' }));
  const [outage, ...others] = outagesOf([...stranded, ...laptops(10_000, 1)]);
  expect(others).toEqual([]);
  expect(outage.quiet).toBeGreaterThanOrEqual(934);
  expect(outage.shared).toMatchObject([{ kind: 'node', value: 'worker' }]);
});

test('an outage that is open follows its hosts as more join it and as they return', () => {
  const [opened] = outagesOf(drops([30, 30, 30]));
  function after(sketches) {
    const hosts = hostsOf(sketches);
    return followOutage(
      opened,
      findOutages({ hosts, silentKnown: true }),
      hosts,
    ).hosts;
  }
  expect(after(drops(Array(8).fill(30)))).toHaveLength(8);
  expect(valuesOf(after([{}, {}, ...drops([30])]))).toEqual(['003']);
  expect(after([{}, {}, {}])).toEqual([]);
});

test('two subnets that drop minutes apart are both named', () => {
  const branch = (ago, ip) => drops(Array(8).fill(ago), { ip });
  expect(
    outagesOf([...branch(33, '10.1.0.9'), ...branch(30, '10.2.0.9')]),
  ).toMatchObject([
    {
      shared: [
        { value: '10.1.0.0/24', count: 8 },
        { value: '10.2.0.0/24', count: 8 },
      ],
    },
  ]);
});

test('a worker is named when the master has no hosts', () => {
  expect(
    outagesOf(quiet(Array(50).fill(8), { node: 'worker01' })),
  ).toMatchObject([{ shared: [{ value: 'worker01' }] }]);
});
