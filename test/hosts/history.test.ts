import { connectionHistory } from '../../src/rules/hosts/history';
import { historyGist } from '../../src/screens/host/history/historyWords';
import { DAY, MINUTE, NOW } from './agents';

const at = minutesAgo => NOW - minutesAgo * MINUTE;
const alert = (ago, reason = 'silent') => ({
  noticedAt: at(ago),
  stillDownAt: at(ago),
  reason,
});
const snapshot = (ago, lastSeen) => ({ ...alert(ago), lastSeen: at(lastSeen) });
const historyOf = ({ starts = [], signs = [], absences }, agent) =>
  connectionHistory(
    {
      period: { from: NOW - 7 * DAY, to: NOW },
      absences,
      starts: starts.map(at),
      signsOfLife: signs.map(at),
    },
    agent,
  );

test('two drops with nothing between are two, and the time between them is unknown', () => {
  const { drops, absences, connected } = historyOf({
    absences: [alert(600), alert(100)],
  });
  expect([drops, connected]).toEqual([2, []]);
  expect(absences).toEqual([
    { ...alert(100), backBy: undefined, ongoing: false },
    { ...alert(600), backBy: at(100), ongoing: false },
  ]);
});

test('a restart is not a drop, and an alert that trails a stop is not a return', () => {
  const history = historyOf({
    absences: [alert(600, 'stopped'), alert(100, 'stopped')],
    starts: [599.9],
    signs: [99.9, 40],
  });
  expect(history.drops).toBe(0);
  expect(history.absences.map(({ backBy }) => backBy)).toEqual([
    at(40),
    at(599.9),
  ]);
});

test('an alert, snapshots and the present state of one absence make one, from the last keep-alive', () => {
  const agent = {
    status: 'disconnected',
    lastKeepAlive: at(120),
    disconnectedAt: at(101),
    readAt: NOW,
  };
  const history = historyOf(
    {
      absences: [alert(100), snapshot(90, 120), snapshot(75, 120)],
      signs: [150, 135, 105],
    },
    agent,
  );
  expect(history.absences).toMatchObject([
    { lastSeen: at(120), stillDownAt: NOW, ongoing: true },
  ]);
  expect(history.connected).toEqual([{ from: at(150), to: at(120) }]);
});

test('a gap in the snapshots is not counted as connected', () => {
  expect(
    historyOf({ absences: [], signs: [300, 285, 30, 15] }).connected,
  ).toEqual([
    { from: at(300), to: at(285) },
    { from: at(30), to: at(15) },
  ]);
});

test('a keep-alive that is stamped just after a stop is not a return', () => {
  const { absences } = historyOf({
    absences: [alert(100, 'stopped'), snapshot(90, 99.9)],
  });
  expect(absences).toMatchObject([{ reason: 'stopped', backBy: undefined }]);
});

test.each([
  ['noRecords', {}, { status: 'active', lastKeepAlive: NOW }],
  ['noDrops', { signsOfLife: [at(15)] }, undefined],
  ['incomplete', { signsOfLife: [at(15)], incomplete: true }, undefined],
  ['droppedAtLeast', { absences: [alert(15)], incomplete: true }, undefined],
  [
    'offlineThroughout',
    {},
    { status: 'disconnected', lastKeepAlive: NOW - 45 * DAY, readAt: NOW },
  ],
])('the line says %s', (key, facts, agent) => {
  const records = {
    period: { from: NOW - 7 * DAY, to: NOW },
    absences: [],
    starts: [],
    signsOfLife: [],
    ...facts,
  };
  const data = { ...records, ...connectionHistory(records, agent) };
  expect(historyGist(String, { data }, '7d').text).toBe(`host.history.${key}`);
});

test('a quiet host is connected until its last keep-alive, whatever later snapshots say', () => {
  const agent = { status: 'active', lastKeepAlive: at(26), readAt: NOW };
  expect(
    historyOf({ absences: [], signs: [35, 20, 5] }, agent).connected,
  ).toEqual([{ from: at(35), to: at(26) }]);
});
