import fc from 'fast-check';
import { findOutages } from '../../src/rules/hosts/outages';
import { hostsOf, MINUTE, NOW } from './agents';

const drops = (minutes, common = {}) =>
  minutes.map(ago => ({
    status: 'disconnected',
    reason: 'silent',
    ago: ago * MINUTE,
    ...common,
  }));
const outagesOf = (sketches, dropsKnownAfter = 0) =>
  findOutages({ hosts: hostsOf(sketches), dropsKnownAfter });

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
  ['three, after four', drops([30, 31, 32, 90, 90, 91, 92]), [3, 4]],
  ['four, after three', drops([30, 31, 32, 33, 90, 91, 92]), [4, 3]],
])('drops: %s', (_, sketches, sizes) => {
  expect(outagesOf(sketches).map(({ ids }) => ids.size)).toEqual(sizes);
});

test('nothing is said while unread hosts could change the count', () => {
  expect(outagesOf(drops([30, 30, 30]), NOW - 35 * MINUTE)).toEqual([]);
  expect(outagesOf(drops([30, 30, 30]), NOW - 36 * MINUTE)).toHaveLength(1);
});

test('only what all of them share is stated', () => {
  const common = {
    ip: '10.4.2.9',
    groups: ['default', 'shops'],
    node: 'worker',
    reason: 'managerRestarted',
  };
  const together = [...drops([30, 31, 32], common), { node: 'master' }];

  expect(outagesOf(together)).toEqual([
    {
      ids: new Set(['001', '002', '003']),
      at: NOW - 32 * MINUTE,
      subnet: '10.4.2.0/24',
      groups: ['shops'],
      node: 'worker',
      managerRestarted: true,
    },
  ]);
  expect(outagesOf([...together, ...drops([31])])).toMatchObject([
    { subnet: undefined, groups: [], node: undefined, managerRestarted: false },
  ]);
  expect(
    outagesOf(drops([1, 1, 1], { ip: '2001:db8::17', node: 'only' })),
  ).toMatchObject([{ subnet: '2001:db8::/64', node: undefined }]);
});

test('the largest set agrees with trying every window, and no host is in two', () => {
  fc.assert(
    fc.property(
      fc.array(fc.nat(40), { maxLength: 25, size: 'max' }),
      minutes => {
        const most = Math.max(
          ...minutes.map(
            from =>
              minutes.filter(ago => ago >= from && ago <= from + 5).length,
          ),
        );
        const sets = outagesOf(drops(minutes)).map(({ ids }) => [...ids]);
        expect(Math.max(0, ...sets.map(ids => ids.length))).toBe(
          most >= 3 ? most : 0,
        );
        expect(new Set(sets.flat()).size).toBe(sets.flat().length);
      },
    ),
    { seed: 4 },
  );
});
