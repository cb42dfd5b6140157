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

describe('buckets', () => {
  const HOUR = 3_600_000;
  const period = { from: day.from + 1234, to: NOW };
  const rows = alertRows(alerts, { window: period, minLevel: 7 });
  const stepOf = ({ band, level = BAND_LEVELS[band].minLevel }) =>
    Math.min(level, 15);
  const read = async () =>
    (
      await indexer.client.alertBuckets({
        minLevel: 7,
        periods: [period],
        intervalMs: HOUR,
        recent: day,
      })
    ).items;

  test('count each level’s alerts hour by hour, from the start of the period', async () => {
    const found = (await read()).map(({ minLevel, from, count }) => [
      `${minLevel} ${from}`,
      count,
    ]);
    expect(Object.fromEntries(found)).toEqual(
      countBy(
        rows,
        row =>
          `${stepOf(row)} ${
            row.timestamp - ((row.timestamp - period.from) % HOUR)
          }`,
      ),
    );
  });

  test('give their unknown alerts, the most severe first', async () => {
    const buckets = (await read()).slice(0, 50);
    const held = rows.filter(row =>
      buckets.some(
        ({ minLevel, from, to }) =>
          stepOf(row) === minLevel &&
          row.timestamp >= from &&
          row.timestamp <= to,
      ),
    );
    const known = held.filter((_, place) => place % 2).map(row => row.docId);

    const { items } = await indexer.client.unseenAlerts(buckets, known, 1000);
    expectListed(
      items,
      held.filter(row => !known.includes(row.docId)),
      { field: 'level', dir: 'desc' },
    );
  });

  test('give the newest alert of each rule and host', async () => {
    const brief = row => [row.ruleId, row.agentId, row.timestamp].join();
    const pairs = groupBy(rows, row => [row.ruleId, row.agentId]);

    const { items } = await indexer.client.newestOfEachPair(
      [{ ...period, minLevel: 7 }],
      500,
    );
    expect(items.map(brief).sort()).toEqual(
      pairs.map(some => brief(sortBy(some, row => [-row.timestamp])[0])).sort(),
    );
  });
});
