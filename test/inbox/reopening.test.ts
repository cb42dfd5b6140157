import fc from 'fast-check';
import { groupFacts } from '../../src/rules/inbox/facts';
import { checkReviews } from '../../src/services/workflows/inbox/checkReviews';
import { setReviewState } from '../../src/services/workflows/inbox/review';
import { asksForCveIds, holdNext, shiftClock, startInbox } from './startInbox';
import { cveId, cves, host, HOUR, newCve, OPENSSL } from './support';

const GROUP = groupFacts(OPENSSL, 'Critical', 0);
const REVIEWED = { reviewed: 1 };
const REOPENED = { open: 1 };

/** An Inbox that holds one open group of four CVEs. */
async function startWithGroup() {
  const app = await startInbox({ findings: cves([1, 2, 3, 4]) });
  await app.refresh();
  return {
    ...app,
    review: () => app.move(GROUP, 'reviewed'),
    stored: () =>
      app.controls.sql('SELECT cve_count, cve_ids FROM inbox_items'),
    async tallyAfter(findings = app.indexer.state.findings) {
      app.indexer.state.findings = findings;
      await app.refresh();
      return app.tally();
    },
  };
}

const FOUR_IDS = [[4, JSON.stringify([1, 2, 3, 4].map(cveId))]];

test('one CVE fixed and one new reopens the group, though its count is the same', async () => {
  const { review, stored, tallyAfter, rows } = await startWithGroup();
  await review();
  expect(await stored()).toEqual(FOUR_IDS);
  expect(await tallyAfter()).toEqual(REVIEWED);

  expect(await tallyAfter([...cves([1, 2, 3]), newCve(5)])).toEqual(REOPENED);
  expect(await rows()).toMatchObject([{ reopenedAt: expect.any(String) }]);
});

test('a group reopens exactly when it gains an id that was not reviewed', async () => {
  const { review, move, tallyAfter, indexer } = await startWithGroup();
  const ids = fc.subarray([1, 2, 3, 4]);
  let detectedAt = Date.now() - HOUR;
  const scan = numbers => cves(numbers, { detectedAt: ++detectedAt });

  await fc.assert(
    fc.asyncProperty(
      ids,
      fc.array(ids, { minLength: 1, maxLength: 3 }),
      async (reviewed, scans) => {
        await move(GROUP, 'open');
        indexer.state.findings = scan(reviewed);
        await review();
        let outgrown = false;
        for (const found of scans) {
          outgrown ||= found.some(number => !reviewed.includes(number));
          expect(await tallyAfter(scan(found))).toEqual(
            outgrown ? REOPENED : REVIEWED,
          );
        }
      },
    ),
    {
      seed: 7,
      numRuns: 20,
      examples: [
        [
          [1, 2, 3],
          [[1], [], [1, 2, 3]],
        ],
      ],
    },
  );
});

test('ids are fetched again only for a group that has changed, and only once', async () => {
  const { review, tallyAfter, indexer } = await startWithGroup();
  await review();
  indexer.log.length = 0;
  await tallyAfter();
  expect(indexer.requests(asksForCveIds)).toHaveLength(0);

  indexer.state.findings.push(newCve(1, { host: host(2) }));
  await tallyAfter();
  expect(await tallyAfter()).toEqual(REVIEWED);
  expect(indexer.requests(asksForCveIds)).toHaveLength(1);
});

test('a check that fails part-way changes nothing, and the next one catches up', async () => {
  const { review, tallyAfter, indexer } = await startWithGroup();
  await review();
  indexer.state.findings.push(newCve(5));
  const mend = indexer.faults.always({ status: 500, body: {} }, asksForCveIds);
  expect(await tallyAfter()).toEqual(REVIEWED);
  mend();
  expect(await tallyAfter()).toEqual(REOPENED);
});

test('the check alone reopens a group of any severity, and adds nothing', async () => {
  const low = { severity: 'Low' };
  const { move, runtime, indexer, tally } = await startInbox({
    findings: [...cves([1], low), ...cves([2], { name: 'curl' })],
  });
  await move(groupFacts(OPENSSL, 'Low', 0), 'reviewed');
  indexer.state.findings.push(newCve(5, low));
  await checkReviews(runtime);
  expect(await tally()).toEqual(REOPENED);
});

test('a check under way does not judge a review that was made again meanwhile', async () => {
  const { review, move, tallyAfter, indexer } = await startWithGroup();
  await review();
  indexer.state.findings.push(newCve(5));
  const { arrived, release } = holdNext(indexer, asksForCveIds);
  const checking = tallyAfter();
  await arrived;
  await move(GROUP, 'open');
  await review();
  release();
  expect(await checking).toEqual(REVIEWED);
});

describe('a review made offline', () => {
  async function reviewOffline({ controls, review }) {
    controls.set({ network: 'none' });
    await review();
    controls.set({ network: 'other' });
  }

  test('gets its ids from the next refresh', async () => {
    const app = await startWithGroup();
    await reviewOffline(app);
    expect(await app.stored()).toEqual([[null, null]]);
    app.indexer.state.findings.push(newCve(1, { host: host(2) }));
    expect(await app.tallyAfter()).toEqual(REVIEWED);
    expect(await app.stored()).toEqual(FOUR_IDS);
  });

  test.each([0, 3])(
    'does not cover a CVE detected after the last refresh, with the clock %d hours ahead',
    async hours => {
      const app = await startWithGroup();
      shiftClock(hours * HOUR);
      await app.refresh();
      const detectedAt = new Date().getTime() + 1;
      app.indexer.state.findings.push(newCve(5, { detectedAt }));
      await reviewOffline(app);
      expect(await app.tally()).toEqual(REVIEWED);
      expect(await app.tallyAfter()).toEqual(REOPENED);
    },
  );
});

test('a review is stored at once, and gives up on ids that are slow to come', async () => {
  const { runtime, indexer, tally, stored, tallyAfter } =
    await startWithGroup();
  const { arrived, release } = holdNext(indexer, asksForCveIds);
  jest.useFakeTimers({
    advanceTimers: true,
    doNotFake: ['nextTick', 'setImmediate'],
  });
  try {
    const { settled } = await setReviewState(runtime, GROUP, 'reviewed');
    expect(await tally()).toEqual(REVIEWED);
    await arrived;
    jest.advanceTimersByTime(5000);
    indexer.state.findings.push(newCve(5));
    release();
    await settled;
  } finally {
    jest.useRealTimers();
  }
  expect(await stored()).toEqual([[null, null]]);
  expect(await tallyAfter()).toEqual(REOPENED);
});
