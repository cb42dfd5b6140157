import fc from 'fast-check';
import { groupFacts } from '../../src/rules/inbox/facts';
import { readRowAlerts } from '../../src/services/storage/inbox/rows';
import { readPackageAndFollow } from '../../src/services/workflows/inbox/onePackage';
import { startInbox } from './startInbox';
import { burst, host, HOUR, newCve, OPENSSL } from './support';

// The model knows nothing of tokens, ranges or buckets. It holds what the user has been shown and has done.

const NAMES = ['openssl', 'curl', 'sudo'];
const name = fc.constantFrom(...NAMES);
const number = fc.integer({ min: 1, max: 6 });
const severity = fc.constantFrom('Critical', 'Critical', 'High', 'Low');
const step = (weight, kind, fields = {}) => ({
  weight,
  arbitrary: fc.record({ kind: fc.constant(kind), ...fields }),
});

const STEPS = fc.oneof(
  step(4, 'report', { name, number, severity, hoursAgo: fc.nat(50) }),
  step(2, 'swap', { name, number }),
  step(1, 'patch', { name }),
  step(1, 'rescan'),
  step(3, 'alert', {
    level: fc.integer({ min: 9, max: 16 }),
    hoursAgo: fc.nat(100),
    number,
  }),
  step(6, 'refresh'),
  step(1, 'brokenRefresh', { after: fc.nat(8) }),
  step(1, 'network'),
  step(5, 'moveRow', {
    place: fc.nat(),
    from: fc.constantFrom('open', 'open', 'reviewed'),
  }),
  step(1, 'openDetail', { name }),
  step(2, 'reviewDetail'),
  step(2, 'undo'),
  step(1, 'restart'),
);

async function play(steps, version) {
  const inbox = await startInbox({ version, alerts: burst(1, { level: 3 }) });
  const { state, controls, indexer } = inbox;
  /** By name: the CVE ids last reported to the app, and those of the review while it stands. */
  const packages = {};
  const reviewedAlerts = new Set();
  let [online, serial] = [true, 0];
  let detail;
  let undo;

  const documentsOf = wanted =>
    state.findings.filter(({ _source }) => _source.package.name === wanted);
  const idsOf = wanted =>
    documentsOf(wanted)
      .map(({ _source }) => _source.vulnerability.id)
      .sort();
  const remove = doomed =>
    (state.findings = state.findings.filter(one => !doomed.includes(one)));
  const report = (facts, ago = 0) => {
    const document = newCve(facts.number, {
      ...facts,
      detectedAt: Date.now() - ago - 1000 * ++serial,
    });
    remove(state.findings.filter(({ _id }) => _id === document._id));
    state.findings.push(document);
  };

  function setReview(wanted, review) {
    const known = packages[wanted];
    known.review =
      review && known.ids.every(id => review.includes(id)) ? review : undefined;
  }
  function learn(wanted, ids) {
    packages[wanted] = { ...packages[wanted], ids };
    setReview(wanted, packages[wanted].review);
  }
  async function moveAndKeepUndo(target, to, apply, revert) {
    const change = await inbox.move(target, to);
    apply();
    undo = () => change.undo().then(revert);
  }
  const refreshBoth = () =>
    Promise.allSettled([inbox.refreshAlerts(), inbox.refreshPackages()]);

  const actions = {
    report: facts => report(facts, facts.hoursAgo * HOUR),
    swap(facts) {
      remove(documentsOf(facts.name).slice(0, 1));
      report(facts, 900 * HOUR);
    },
    patch: facts => remove(documentsOf(facts.name)),
    rescan: () =>
      [...state.findings].forEach(
        ({ _source: { package: key, vulnerability } }) =>
          report({
            name: key.name,
            number: vulnerability.id.slice(-2) * 1,
            severity: vulnerability.severity,
          }),
      ),
    alert: facts =>
      state.alerts.push(
        ...burst(1, {
          level: facts.level,
          host: host(facts.number % 2),
          newestAt: Date.now() - facts.hoursAgo * HOUR,
        }),
      ),
    network() {
      online = !online;
      controls.set({ network: online ? 'other' : 'none' });
    },
    async brokenRefresh({ after }) {
      const start = indexer.log.length;
      const heal = indexer.faults.always(
        { status: 500, body: {} },
        () => indexer.log.length > start + after,
      );
      await refreshBoth();
      heal();
      // What a broken refresh stored is unknown, but the next one must end where it would have anyway.
      await actions.refresh();
    },
    async refresh() {
      const outcomes = (await refreshBoth()).map(({ status }) => status);
      expect(outcomes).toEqual(
        Array(2).fill(online ? 'fulfilled' : 'rejected'),
      );
      if (!online) {
        return;
      }
      for (const each of NAMES.filter(one => idsOf(one).length > 0)) {
        if (
          packages[each] ||
          documentsOf(each).some(
            ({ _source }) => _source.vulnerability.severity === 'Critical',
          )
        ) {
          learn(each, idsOf(each));
        }
      }
      const due = state.alerts
        .filter(({ _source }) => _source.rule.level >= 12)
        .map(({ _id }) => _id);
      expect(
        (
          await controls.sql(
            `SELECT ref_key FROM inbox_items WHERE kind = 'alert'`,
          )
        )
          .flat()
          .sort(),
      ).toEqual(due.sort());
      const reported = (await inbox.rows('open', 'cveGroup')).filter(
        ({ misses }) => misses === 0,
      );
      expect(reported.map(({ title }) => title).sort()).toEqual(
        NAMES.filter(
          one =>
            packages[one] && !packages[one].review && idsOf(one).length > 0,
        ).sort(),
      );
    },
    async moveRow({ place, from }) {
      const rows = await inbox.rows(from);
      const row = rows[place % rows.length];
      const to = from === 'open' ? 'reviewed' : 'open';
      if (row?.kind === 'cveGroup') {
        const { ids, review } = packages[row.title];
        await moveAndKeepUndo(
          row,
          to,
          () => setReview(row.title, to === 'reviewed' && ids),
          () => setReview(row.title, review),
        );
      } else if (row) {
        const ids = (
          await inbox.read(readRowAlerts, { ...row, limit: 99 })
        ).rows.map(({ refKey }) => refKey);
        const mark = now =>
          ids.forEach(id =>
            reviewedAlerts[now === 'reviewed' ? 'add' : 'delete'](id),
          );
        await moveAndKeepUndo(
          row,
          to,
          () => mark(to),
          () => mark(from),
        );
      }
    },
    async openDetail(facts) {
      detail = await readPackageAndFollow(inbox.runtime, {
        ...OPENSSL,
        name: facts.name,
      }).catch(() => null);
      if (detail && packages[facts.name]) {
        learn(facts.name, idsOf(facts.name));
      }
    },
    async reviewDetail() {
      const title = detail?.key.name;
      if (packages[title] && !packages[title].review) {
        const cveIds = detail.cves.map(cve => cve.cveId);
        const facts = groupFacts(detail.key, detail.severity, Date.now(), {
          cveIds,
        });
        await moveAndKeepUndo(
          facts,
          'reviewed',
          () => setReview(title, cveIds),
          () => setReview(title),
        );
      }
    },
    async undo() {
      await undo?.();
      undo = undefined;
    },
    restart() {
      undo = detail = undefined;
      return inbox.restart();
    },
  };

  await actions.refresh();
  for (const { kind, ...facts } of steps) {
    await actions[kind](facts);
    const reviewed = await controls.sql(
      `SELECT kind, ref_key, title, review FROM inbox_items WHERE state = 'reviewed'`,
    );
    expect(
      reviewed
        .map(([type, id, title, review]) =>
          type === 'alert'
            ? id
            : `${title} ${JSON.parse(review).cveIds.sort()}`,
        )
        .sort(),
    ).toEqual(
      [
        ...reviewedAlerts,
        ...NAMES.filter(one => packages[one]?.review).map(
          one => `${one} ${[...packages[one].review].sort()}`,
        ),
      ].sort(),
    );
  }
  await inbox.stop();
}

test.each(['4.14.7', '5.0.0'])(
  'on %s, a review covers what was shown, only a CVE outside it reopens, and no alert is passed over',
  version =>
    fc.assert(
      fc.asyncProperty(
        fc.array(STEPS, { minLength: 40, maxLength: 60 }),
        steps => play(steps, version),
      ),
      {
        seed: version.length,
        numRuns: Number(process.env.MODEL_RUNS ?? 12),
        endOnFailure: true,
      },
    ),
  600_000,
);
