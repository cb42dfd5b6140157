import { execFileSync } from 'node:child_process';
import fc from 'fast-check';
import {
  alertFlow,
  clusterVerdict,
  managerHealth,
} from '../../src/rules/dashboard/health';
import { axisTop, runsOf, trendDays } from '../../src/rules/dashboard/trend';
import { sameCause } from '../../src/rules/failures';
import { daysBefore } from '../../src/rules/time';
import { toDaemon } from '../../src/services/wazuh/manager/daemonRecord';
import { shortCount } from '../../src/utils/format';

const SEEDED = { seed: 5 };

test.each([
  [{ maild: 'stopped' }, 'healthy', []],
  [{ maild: 'failed' }, 'faulty', ['wazuh-maild']],
  [{ monitord: 'stopped' }, 'faulty', ['wazuh-monitord']],
  [{ monitord: 'sleeping' }, 'faulty', ['wazuh-monitord']],
  [{ monitord: 'restarting' }, 'starting', ['wazuh-monitord']],
  [{ db: 'starting', authd: 'failed' }, 'faulty', ['wazuh-db', 'wazuh-authd']],
])('a manager with %j is %s', (states, verdict, named) => {
  const health = managerHealth(
    Object.entries({ apid: 'running', ...states }).map(([name, state]) =>
      toDaemon(`wazuh-${name}`, state),
    ),
  );
  expect(health).toMatchObject({ verdict, running: 1 });
  expect(health.unhealthy.map(({ name }) => name)).toEqual(named);
});

test('only yellow is excused, and only on one node', () => {
  expect(clusterVerdict({ status: 'yellow', dataNodes: 1 })).toBe(
    'yellowAlone',
  );
  expect(clusterVerdict({ status: 'yellow', dataNodes: 2 })).toBe('yellow');
  expect(clusterVerdict({ status: 'red', dataNodes: 1 })).toBe('red');
});

test('an hour without alerts is worth a word, and so is one from the future', () => {
  expect([-10, -1, 59, 60].map(minutes => alertFlow(minutes * 60_000))).toEqual(
    ['ahead', 'flowing', 'flowing', 'silent'],
  );
});

test('failures of different servers or subjects have different causes', () => {
  const refused = { kind: 'refused', endpoint: 'manager' };
  const missing = { kind: 'missingIndex', subject: 'alerts' };
  const tooNew = { kind: 'unsupportedVersion', subject: 'alerts' };
  const subject = 'vulnerabilities';
  expect(sameCause(refused, { ...refused })).toBe(true);
  expect(sameCause(refused, { ...refused, endpoint: 'indexer' })).toBe(false);
  expect(sameCause(missing, { ...missing, subject })).toBe(false);
  expect(sameCause(tooNew, { ...tooNew, subject })).toBe(true);
});

test('lines hold every known day, zeros too, and never cross a missing one', () => {
  const day = fc.oneof(fc.constantFrom(undefined, null, 0), fc.nat());
  fc.assert(
    fc.property(fc.array(day, { minLength: 30, maxLength: 30 }), values => {
      const snapshots = values.flatMap((alertsTotal, place) =>
        alertsTotal === undefined
          ? []
          : [{ date: daysBefore('2027-01-07', 29 - place), alertsTotal }],
      );
      const runs = runsOf(
        trendDays('2027-01-07', snapshots.reverse()),
        'alertsTotal',
      );
      const stretches =
        values
          .map(value => (typeof value === 'number' ? 'x' : ' '))
          .join('')
          .match(/x+/g) ?? [];

      expect(runs.map(run => run.length)).toEqual(
        stretches.map(stretch => stretch.length),
      );
      runs.flat().forEach(point => expect(point.value).toBe(values[point.day]));
    }),
    SEEDED,
  );
});

test('the axis holds the highest value closely, with whole-number ticks', () => {
  fc.assert(
    fc.property(fc.oneof(fc.nat(30), fc.nat()), highest => {
      const top = axisTop(highest);
      expect(top).toBeGreaterThanOrEqual(Math.max(highest, 2));
      expect(top).toBeLessThanOrEqual(Math.max(highest * 1.5, 2));
      expect(top % 2).toBe(0);
    }),
    SEEDED,
  );
});

test.each([
  [0, '0'],
  [9999, '9,999'],
  [10_000, '10k'],
  [31_449, '31.4k'],
  [999_500, '1M'],
  [1_234_567_890, '1.23B'],
])('%d is shown as %s', (count, text) => {
  expect(shortCount(count)).toBe(text);
});

test('days follow the local calendar in every zone, through clock changes', () => {
  const zones = [
    'America/New_York',
    'America/Santiago',
    'Australia/Lord_Howe',
    'Pacific/Kiritimati',
    'Pacific/Pago_Pago',
  ];
  // Jest cannot change its own time zone.
  const script = `
    const { dayKeyOf, daysBefore } = require('./src/rules/time');
    console.log(JSON.stringify(${JSON.stringify(zones)}.map(zone => {
      process.env.TZ = zone;
      return {
        day: dayKeyOf(Date.parse('2026-06-15T10:30:00Z')),
        year: Array.from({ length: 365 }, (_, n) => daysBefore('2026-12-31', n)),
      };
    })));`;
  const results = JSON.parse(
    execFileSync(process.execPath, ['--require', 'tsx/cjs', '--eval', script]),
  );

  const year = Array.from({ length: 365 }, (_, n) =>
    new Date(Date.UTC(2026, 11, 31 - n)).toISOString().slice(0, 10),
  );
  expect(results).toEqual(
    [15, 15, 15, 16, 14].map(day => ({ day: `2026-06-${day}`, year })),
  );
});
