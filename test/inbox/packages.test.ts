import { reopenReason, unreviewedCves } from '../../src/rules/inbox/reopening';
import { refreshPackage } from '../../src/services/workflows/inbox/onePackage';
import { asksForCveIds, startInbox } from './startInbox';
import { cveId, cves, HOUR, newCve, OPENSSL } from './support';

const upTo = length => Array.from({ length }, (_, place) => place + 1);

async function reviewed(findings) {
  const inbox = await startInbox({ findings });
  await inbox.refreshPackages();
  await inbox.move((await inbox.rows())[0], 'reviewed');
  return inbox;
}

async function reasons(inbox) {
  await inbox.refreshPackages();
  return (await inbox.rows()).map(reopenReason);
}

test('a CVE that arrived after the row was drawn is not covered by its review', async () => {
  const inbox = await startInbox({ findings: cves([1, 2, 3, 4]) });
  await inbox.refreshPackages();
  inbox.state.findings.push(newCve(5));
  await inbox.move((await inbox.rows())[0], 'reviewed');

  expect(await reasons(inbox)).toEqual(['newCve']);
  const [{ review, contents }] = await inbox.rows();
  expect(unreviewedCves(review, contents.cveIds)).toEqual([cveId(5)]);
});

describe('a package too large for its ids to be kept', () => {
  const rescan = inbox =>
    (inbox.state.findings = cves(upTo(150), { detectedAt: Date.now() }));

  test('gets them once it is reviewed, and then outlasts a rescan but not a swap', async () => {
    const inbox = await reviewed(cves(upTo(150)));
    await refreshPackage(inbox.runtime, OPENSSL);
    rescan(inbox);
    expect(await reasons(inbox)).toEqual([]);

    inbox.state.findings[7] = newCve(999, {
      detectedAt: Date.now() - 99 * HOUR,
    });
    expect(await reasons(inbox)).toEqual(['newCve']);
  });

  test('reopens as changed if a rescan came before they could be fetched', async () => {
    const inbox = await reviewed(cves(upTo(150)));
    rescan(inbox);
    expect(await reasons(inbox)).toEqual(['changed']);
  });
});

test('a row follows its package’s severity, below the threshold too', async () => {
  const inbox = await startInbox({ findings: cves([1]) });
  for (const severity of ['Critical', 'Low', 'High']) {
    inbox.state.findings[0]._source.vulnerability.severity = severity;
    inbox.state.findings[0]._source.vulnerability.score.base = severity.length;
    await inbox.refreshPackages();
    expect(await inbox.rows()).toMatchObject([{ severity }]);
  }
});

test('a rescan that deletes and rewrites documents loses no row and no review', async () => {
  const documents = () => [...cves([1], { name: 'curl' }), newCve(2)];
  const inbox = await reviewed(documents());
  inbox.state.findings = [];

  await inbox.refreshPackages();
  expect(await inbox.rows()).toMatchObject([{ title: 'openssl', misses: 1 }]);
  await inbox.refreshPackages();
  expect(await inbox.tally()).toEqual({ gone: 1, reviewed: 1 });

  inbox.state.findings = documents();
  await inbox.refreshPackages();
  expect(await inbox.rows()).toMatchObject([{ title: 'openssl', misses: 0 }]);
  expect(await inbox.rows('reviewed')).toMatchObject([
    { title: 'curl', misses: 0 },
  ]);
});

test('names and versions stay text, and apart', async () => {
  const keys = [
    { name: 'a@b', version: 'c' },
    { name: 'a', version: 'b@c' },
    { name: `x'); --"\\😀`, version: '' },
  ];
  const inbox = await startInbox({
    findings: keys.flatMap(key => cves([1], key)),
  });
  await inbox.refreshPackages();
  expect((await inbox.rows()).map(({ title }) => title).sort()).toEqual(
    keys.map(({ name }) => name).sort(),
  );
});

describe('with 1,000 packages', () => {
  const fleet = () =>
    upTo(1000).flatMap(n => cves([n], { name: `package-${n}` }));

  test.each([true, false])(
    'a refresh costs what changed, with expensive queries %s',
    async expensiveQueries => {
      const inbox = await startInbox({ findings: fleet() });
      const { indexer, state, controls } = inbox;
      state.expensiveQueries = expensiveQueries;
      await inbox.refreshPackages();
      await controls.sql(
        `UPDATE inbox_items SET state = 'reviewed', reviewed_at = created_at, review = contents`,
      );

      indexer.log.length = 0;
      await inbox.refreshPackages();
      expect(indexer.log).toHaveLength(2);

      state.findings.push(
        newCve(1, { name: 'package-500' }),
        newCve(1, { name: '東京' }),
      );
      state.findings.shift();
      await inbox.refreshPackages();
      expect((await inbox.rows()).map(({ title }) => title).sort()).toEqual([
        'package-500',
        '東京',
      ]);
      expect(
        await controls.sql('SELECT title FROM inbox_items WHERE misses'),
      ).toEqual([['package-1']]);
      expect(indexer.requests(asksForCveIds).length).toBeLessThanOrEqual(2);
    },
  );

  test('a mild version of a stored package is not fetched along with it', async () => {
    const inbox = await startInbox({
      findings: [
        newCve(1, { name: 'curl', version: '1' }),
        newCve(1, { name: 'zlib', version: '2' }),
        newCve(2, { name: 'curl', version: '2', severity: 'Low' }),
      ],
    });
    await inbox.refreshPackages();
    inbox.indexer.log.length = 0;
    inbox.state.findings.push(newCve(3, { name: 'zlib', version: '2' }));
    await inbox.refreshPackages();

    const [{ body }] = inbox.indexer.requests(asksForCveIds);
    expect(body).not.toContain('curl');
  });

  test('a refresh that is cut off keeps what it has stored', async () => {
    const inbox = await startInbox({ findings: fleet() });
    const { indexer } = inbox;
    const heal = indexer.faults.always(
      'drop',
      () => indexer.requests(asksForCveIds).length > 4,
    );
    await expect(inbox.refreshPackages()).rejects.toThrow('dropped');
    expect(await inbox.tally()).toEqual({ open: 400 });

    heal();
    indexer.log.length = 0;
    await inbox.refreshPackages();
    expect([
      await inbox.tally(),
      indexer.requests(asksForCveIds).length,
    ]).toEqual([{ open: 1000 }, 6]);
  });
});
