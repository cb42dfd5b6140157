import { alertDocument } from '../../../dev/environment/alerts';
import { connectionDocuments } from '../../../dev/environment/connections';
import { createDice } from '../../../dev/environment/dice';
import { connectionHistory, isDrop } from '../../../src/rules/hosts/history';
import { windowEndingAt } from '../../../src/rules/time';
import { GENERATION, testOn } from '../generation';
import { failureOf, indexerUnderTest, NOW } from '../indexerUnderTest';

const MINUTE = 60_000;
const WEEK = windowEndingAt(NOW, '7d');
const indexer = indexerUnderTest();

/** Seeded hosts, each with the absences that it really had. The last two share an id. */
const HOSTS = ['001', '002', '003', '004', '005', '005'].map((id, place) => {
  const dice = createDice(place);
  let time = WEEK.from;
  const absences = Array.from({ length: 2 * place }, () => {
    const from = time + dice.between(40, 600) * MINUTE;
    time = from + dice.between(40, 300) * MINUTE;
    return { from, to: time, clean: dice.chance(25) };
  });
  return { host: { id, name: `host-${place}` }, absences };
});
const RECORDS = HOSTS.map(({ host, absences }) =>
  connectionDocuments(GENERATION, host, absences, WEEK),
);
const alerts = RECORDS.flatMap(part => part.alerts);
const dropsIn = absences => absences.filter(({ clean }) => !clean).length;
const historyOf = async host =>
  connectionHistory(await indexer.client.connectionRecords(host, WEEK));

describe('with status snapshots', () => {
  beforeAll(() =>
    indexer.load({
      alerts: [...alerts, alertDocument({ timestamp: WEEK.from - MINUTE })],
      documents: RECORDS.flatMap(part => part.documents),
    }),
  );

  test('each absence is told once, with its true start and reason, and a close bound on its end', async () => {
    for (const { host, absences } of HOSTS) {
      const history = await historyOf(host);
      const told = history.absences.reverse();
      expect(told).toMatchObject(
        absences.map(({ from, clean }) => ({
          lastSeen: from,
          reason: clean ? 'stopped' : 'silent',
        })),
      );
      expect(history.connected.length).toBeGreaterThan(absences.length);
      absences.forEach(({ from, to }, place) => {
        expect(told[place].stillDownAt).toBeLessThan(to);
        expect(told[place].backBy).toBeGreaterThanOrEqual(to);
        expect(told[place].backBy).toBeLessThanOrEqual(to + 15 * MINUTE);
        expect(
          history.connected.filter(up => up.from < to && up.to > from),
        ).toEqual([]);
      });
    }
  });

  test('one search counts the drops of every host, as its own history does', async () => {
    // The first read of all also asks which clusters there are.
    await historyOf(HOSTS[0].host);
    const before = indexer.requests.length;
    const { hosts } = await indexer.client.dropCounts(WEEK);
    expect(indexer.requests.length - before).toBe(1);
    expect(hosts).toEqual(
      HOSTS.map(({ host, absences }) => ({
        ...host,
        drops: dropsIn(absences),
      })).filter(({ drops }) => drops > 0),
    );
    for (const { drops, ...host } of hosts) {
      expect((await historyOf(host)).drops).toBe(drops);
    }
  });
});

describe('without them', () => {
  const { host, absences } = HOSTS[3];
  const drop = absences.find(({ clean }) => !clean);
  const more = [
    alertDocument({
      host,
      timestamp: drop.to - MINUTE,
      groups: ['vulnerability-detector'],
    }),
    alertDocument({ host, timestamp: drop.to + 7 * MINUTE }),
    ...['000', '077', '077'].map(id =>
      alertDocument({ host: { ...host, id }, timestamp: NOW - MINUTE }),
    ),
  ];
  beforeAll(() => indexer.load({ alerts: [...alerts, ...more] }));

  testOn(4)(
    'alerts give the drops, and the next one that the host itself sent bounds a return',
    async () => {
      const records = await indexer.client.connectionRecords(host, WEEK);
      const history = connectionHistory(records);
      expect(records.withoutSnapshots.kind).toBe('missingIndex');
      expect([history.drops, history.absences.length]).toEqual([
        dropsIn(absences),
        absences.length,
      ]);
      expect(history.absences.findLast(isDrop)).toMatchObject({
        noticedAt: drop.from + 15 * MINUTE,
        backBy: drop.to + 7 * MINUTE,
      });
    },
  );

  testOn(5)(
    'there is no history, which is not the same as no drops',
    async () => {
      for (const read of [
        () => indexer.client.connectionRecords(host, WEEK),
        () => indexer.client.dropCounts(WEEK),
      ]) {
        expect(await failureOf(read())).toMatchObject({
          kind: 'missingIndex',
          subject: 'snapshots',
        });
      }
    },
  );

  test('alerts under another id of the same name are found', async () => {
    expect(await indexer.client.otherEnrolments(host, WEEK)).toEqual([
      { id: '077', alerts: 2 },
    ]);
  });
});
