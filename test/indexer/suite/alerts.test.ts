import { alertDocument, seedAlerts } from '../../../dev/environment/alerts';
import { TIME_RANGES, windowEndingAt } from '../../../src/rules/time';
import { rule } from '../generation';
import { everyRow, HOSTS, indexerUnderTest, NOW } from '../indexerUnderTest';
import {
  alertRow,
  alertRows,
  BAND_LEVELS,
  countBy,
  groupBy,
  perBand,
  sortBy,
} from '../tallies';

const alerts = seedAlerts({ seed: 5, count: 12_000, now: NOW, hosts: HOSTS });
const indexer = indexerUnderTest();
beforeAll(async () => {
  await indexer.load({ alerts });
});

const day = windowEndingAt(NOW, '24h');
const month = windowEndingAt(NOW, '30d');
const NEWEST = { field: 'time', dir: 'desc' };
const SORTS = ['time', 'level'].flatMap(field =>
  ['desc', 'asc'].map(dir => ({ field, dir })),
);

const list = (filter, sort, betweenPages) =>
  everyRow(
    from => indexer.client.searchAlerts(filter, sort, from),
    betweenPages,
  );

/** Rows with equal sort values may come in any order. */
function expectListed(rows, expected, { field, dir }) {
  const sign = dir === 'asc' ? 1 : -1;
  const valuesOf = ({ band, level = BAND_LEVELS[band].minLevel, timestamp }) =>
    field === 'time' ? [sign * timestamp] : [sign * level, -timestamp];
  const ids = some => some.map(row => row.docId).sort();
  expect(ids(rows)).toEqual(ids(expected));
  expect(rows.map(valuesOf).join(' ')).toBe(
    sortBy(expected, valuesOf).map(valuesOf).join(' '),
  );
}

describe('totals', () => {
  test('the data has level 16, missing levels, and ties longer than two pages', () => {
    const levels = alerts.map(alert => alert._source.rule.level);
    const ties = countBy(alerts, alert => alert._source.timestamp);
    expect(levels).toContain(16);
    expect(levels).toContain(undefined);
    expect(Math.max(...Object.values(ties))).toBeGreaterThan(100);
  });

  test.each(TIME_RANGES)(
    'the bands of %s are exact, and equal their lists',
    async range => {
      const window = windowEndingAt(NOW, range);
      const expected = countBy(alertRows(alerts, { window }), row => row.band);
      const counts = perBand(await indexer.client.alertCounts(window));

      expect(counts).toEqual({
        Critical: 0,
        High: 0,
        Medium: 0,
        Low: 0,
        ...expected,
      });
      for (const [band, levels] of Object.entries(BAND_LEVELS)) {
        const page = await indexer.client.searchAlerts(
          { window, ...levels },
          NEWEST,
        );
        expect(page.total).toBe(counts[band]);
      }
    },
  );

  test('the five busiest hosts', async () => {
    const hosts = groupBy(alerts.map(alertRow), row => row.agentName);
    const expected = sortBy(hosts, rows => [-rows.length, rows[0].agentName]);
    expect(await indexer.client.topHosts(month)).toEqual(
      expected.slice(0, 5).map(([row]) => row.agentName),
    );
  });

  test('the time of the newest alert', async () => {
    expect(await indexer.client.newestAlertAt()).toBe(
      Math.max(...alerts.map(alert => alertRow(alert).timestamp)),
    );
  });
});

describe('pages', () => {
  test('12,000 alerts come once each, with small cursors', async () => {
    const rows = await list({ window: month }, NEWEST, ({ next }) =>
      expect(next.length).toBeLessThan(8000),
    );
    expect(rows).toHaveLength(12_000);
    expectListed(rows, alerts.map(alertRow), NEWEST);
  });

  test('only the first page has the total, which does not stop at 10,000', async () => {
    const first = await indexer.client.searchAlerts({ window: month }, NEWEST);
    const second = await indexer.client.searchAlerts(
      { window: month },
      NEWEST,
      first.next,
    );
    expect([first.total, second.total]).toEqual([12_000, undefined]);
  });

  test.each([
    { minLevel: 15 },
    { minLevel: 0, maxLevel: 0 },
    { minLevel: 4, maxLevel: 4, agentId: '000' },
    { agentId: '1008' },
    { ruleId: ` ${rule('100121')} ` },
    { agentId: 'removed' },
  ])('the filter %j', async criteria => {
    const filter = { window: month, ...criteria };
    const byId = rows => sortBy(rows, row => [row.docId]);
    expect(byId(await list(filter, NEWEST))).toEqual(
      byId(alertRows(alerts, filter)),
    );
  });

  test.each(SORTS)(
    'by $field $dir, nothing is lost or repeated while alerts arrive',
    async sort => {
      const added = Array.from({ length: 240 }, (_, index) =>
        alertDocument({ timestamp: day.from + 5, level: index % 2 ? 0 : 12 }),
      ).concat(
        [day.from - 1, day.from, day.from + 4, day.from + 6, NOW].map(
          timestamp => alertDocument({ timestamp, level: 12 }),
        ),
      );
      await indexer.add({ alerts: added });
      const filter = { window: { ...day, endsNow: true } };
      const expected = alertRows([...alerts, ...added], filter);

      const rows = await list(filter, sort, () => {
        const arrival = alertDocument({
          timestamp: NOW + added.length,
          level: added.length % 16,
        });
        added.push(arrival);
        return indexer.add({ alerts: [arrival] });
      }).finally(() => indexer.remove(added));

      expectListed(rows, expected, sort);
    },
  );
});

describe('rule and host pairs', () => {
  const filter = { window: month, minLevel: 5 };
  const pairOf = ({ ruleId, agentId }) => ({ ruleId, agentId });
  const pairs = groupBy(alertRows(alerts, filter), pairOf);

  test('each of more than a thousand has its count and its newest alert', async () => {
    const brief = (row, count) =>
      [row.ruleId, row.agentId, row.timestamp, row.level, count].join();
    const found = await indexer.client.alertPairs(filter);

    expect(pairs.length).toBeGreaterThan(1024);
    expect(
      found.map(({ newest, count }) => brief(newest, count)).sort(),
    ).toEqual(
      pairs
        .map(rows =>
          brief(sortBy(rows, row => [-row.timestamp])[0], rows.length),
        )
        .sort(),
    );
  });

  test('unseen alerts are the newest of the wanted pairs that are not known', async () => {
    const wanted = pairs.filter((_, index) => index % 5 > 0);
    const known = wanted.map(([row]) => row.docId);
    const unseen = sortBy(
      wanted.flatMap(rows => rows.slice(1)),
      row => [-row.timestamp],
    );
    const unseenIds = new Set(unseen.map(row => row.docId));

    const found = await indexer.client.unseenAlerts(filter, {
      pairs: wanted.map(([row]) => pairOf(row)),
      knownIds: known,
      limit: 1000,
    });

    expect(wanted.length).toBeGreaterThan(1024);
    expect(found.filter(row => unseenIds.delete(row.docId))).toHaveLength(1000);
    expect(found.map(row => row.timestamp)).toEqual(
      unseen.slice(0, 1000).map(row => row.timestamp),
    );
  });

  test('unseen alerts take more rules than a query may have clauses, and 70,000 known ids', async () => {
    const [rows] = sortBy(pairs, some => [-some.length]);
    const idle = Array.from({ length: 600 }, (_, index) => ({
      ruleId: String(index),
      agentId: '001',
    }));
    const ask = wanted =>
      indexer.client.unseenAlerts(filter, { limit: 1000, ...wanted });
    const knownIds = Array.from(
      { length: 70_000 },
      (_, index) => `gone-${index}`,
    );

    expectListed(
      await ask({ pairs: [...idle, pairOf(rows[0])], knownIds: [] }),
      rows,
      NEWEST,
    );
    expectListed(
      await ask({ pairs: [pairOf(rows[0])], knownIds }),
      rows,
      NEWEST,
    );
    expect(await ask({ pairs: [], knownIds: [] })).toEqual([]);
  });
});
