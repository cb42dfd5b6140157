import fc from 'fast-check';
import {
  sameView,
  tidyViewName,
  viewNameProblem,
} from '../../src/rules/savedViews';
import { readSavedViews } from '../../src/services/storage/savedViews';
import {
  deleteView,
  renameView,
  saveView,
} from '../../src/services/workflows/savedViews';
import { startRuntime } from '../support/harness';

const ALERTS = {
  screen: 'alerts',
  filters: { range: '7d', minLevel: 12, agentId: '014', text: `it's "x"` },
  sort: { field: 'level', dir: 'asc' },
};
const VULNS = {
  screen: 'vulns',
  filters: { by: 'cve', review: 'unreviewed' },
  sort: { field: 'name', dir: 'desc' },
};

const stored = ({ database }) => database.read(readSavedViews);
const names = async runtime => (await stored(runtime)).map(({ name }) => name);

test('views survive a relaunch, without an exact period', async () => {
  const { runtime, relaunch } = await startRuntime();
  const filters = { ...ALERTS.filters, window: { from: 1, to: 2 } };
  await saveView(runtime, { ...ALERTS, filters }, '  Night ');
  await saveView(runtime, VULNS, 'Backlog');

  const made = { id: expect.any(String), createdAt: expect.any(String) };
  expect(await stored(await relaunch())).toEqual([
    { ...VULNS, ...made, name: 'Backlog' },
    { ...ALERTS, ...made, name: 'Night' },
  ]);
});

test('a name has 1 to 40 characters and is unique in its own list', async () => {
  const { runtime } = await startRuntime();
  const attempts = [
    [ALERTS, ' \t', 'empty'],
    [ALERTS, 'x'.repeat(41), 'tooLong'],
    [ALERTS, ` ${'🔥'.repeat(40)} `, undefined],
    [ALERTS, 'Straße É', undefined],
    [ALERTS, ' STRASSE e\u0301', 'taken'],
    [VULNS, 'Straße É', undefined],
  ];

  expect(
    await Promise.all(
      attempts.map(([view, name]) => saveView(runtime, view, name)),
    ),
  ).toEqual(attempts.map(([, , problem]) => problem));
  expect(await stored(runtime)).toHaveLength(3);
});

test('a view can take its own name in another case, but not another view’s', async () => {
  const { runtime } = await startRuntime();
  await saveView(runtime, ALERTS, 'day');
  await saveView(runtime, ALERTS, 'night');
  const [day, night] = await stored(runtime);

  expect(await renameView(runtime, day, 'Night')).toBe('taken');
  await renameView(runtime, day, 'Day');
  expect(await names(runtime)).toEqual(['Day', 'night']);

  await deleteView(runtime, night.id);
  await renameView(runtime, day, 'Night');
  expect(await names(runtime)).toEqual(['Night']);
});

test('a full disk is reported and loses no view', async () => {
  const { runtime, controls } = await startRuntime();
  await saveView(runtime, ALERTS, 'Kept');
  controls.set({ diskFull: true });

  await expect(saveView(runtime, ALERTS, 'Lost')).rejects.toMatchObject({
    failure: { kind: 'storageFull' },
  });
  expect(await names(runtime)).toEqual(['Kept']);
});

test('case and outer spaces never make a name new', () => {
  fc.assert(
    fc.property(
      fc.string({ unit: 'grapheme', minLength: 1, maxLength: 8 }),
      fc.constantFrom('toUpperCase', 'toLowerCase'),
      (typed, recase) => {
        const name = tidyViewName(typed);
        fc.pre(name !== '');
        const again = tidyViewName(` ${name[recase]()}\t`);
        expect(viewNameProblem(again, [name])).toBe('taken');
      },
    ),
    { seed: 6 },
  );
});

test('views are the same when they ask for the same rows in the same order', () => {
  const { range, ...rest } = ALERTS.filters;
  const having = filters => ({ ...ALERTS, filters: { ...rest, ...filters } });

  expect(sameView(ALERTS, having({ range, ruleId: undefined }))).toBe(true);
  expect(sameView(ALERTS, having({ range, maxLevel: 0 }))).toBe(false);
  expect(
    sameView(ALERTS, { ...ALERTS, sort: { field: 'level', dir: 'desc' } }),
  ).toBe(false);
});
