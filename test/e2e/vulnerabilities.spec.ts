import { alertDocument } from '../../dev/environment/alerts';
import { vulnerabilityDocument } from '../../dev/environment/findings';
import { expect, test } from '../support/browser';
import { listsOn } from '../support/lists';

const DB = { id: '002', name: 'db-1' };

test.use({
  environment: {
    agents: [{ name: 'web-1' }, { name: DB.name }],
    alerts: [],
    findings: [],
  },
});

test('a filtered list leads to the whole group, its CVEs and its hosts', async ({
  page,
  standIns: { indexer },
  connect,
  device,
  openTab,
  checkAccessibility,
}) => {
  const { button, radio, rows, tab, text, choose, pickHost } = listsOn(page);
  const ssl = { name: 'openssl', version: '3.0.2' };
  indexer.state.findings = [
    vulnerabilityDocument({ ...ssl, cveId: 'CVE-1' }),
    vulnerabilityDocument({ ...ssl, cveId: 'CVE-2', severity: 'High' }),
    vulnerabilityDocument({
      ...ssl,
      cveId: 'CVE-2',
      severity: 'High',
      host: DB,
    }),
    vulnerabilityDocument({ ...ssl, cveId: 'CVE-3', severity: '-' }),
    vulnerabilityDocument({
      name: '@scope/kit',
      version: '',
      cveId: 'CVE-3',
      severity: '-',
    }),
  ];
  indexer.state.alerts = [alertDocument(), alertDocument({ host: DB })];
  await connect({
    beforeLaunch: () =>
      device.sql(
        `INSERT INTO group_history VALUES (date('now', '-3 days'), 'openssl', '3.0.2', 1, '["web-1"]', 1)`,
      ),
  });
  await openTab('Vulnerabilities');

  await expect(rows('vuln')).toHaveText([
    /openssl.*Critical3\.0\.23 CVEs · 2 hostsNot reviewed/,
    /@scope\/kit.*UnratedNo version1 CVE · 1 host/,
  ]);
  await checkAccessibility();
  await pickHost(DB.name);
  await expect(rows('vuln')).toHaveText([/High3\.0\.21 CVE · 1 host/]);

  await rows('vuln').click();
  await expect(rows('vuln')).toHaveText([
    /CVE-1.*CriticalCVSS 9\.8/,
    /CVE-2.*HighCVSS 7\.5/,
    /CVE-3.*UnratedNo score/,
  ]);
  await expect(text(/^2 more CVEs and 1 more host than on /)).toBeVisible();
  await button('Mark group reviewed').click();
  await expect(button('Unmark')).toBeVisible();
  await checkAccessibility();

  await rows('vuln').last().click();
  await expect(rows('vuln')).toHaveText([
    /@scope\/kit.*Not reviewed/,
    /openssl.*Reviewed/,
  ]);
  await tab('1 affected host').click();
  await expect(rows('affected-host')).toHaveText([/web-1/]);
  await button('Back').click();

  await tab('2 affected hosts').click();
  await rows('affected-host').filter({ hasText: DB.name }).click();
  const hostTab = (name: string) =>
    tab(name).and(page.locator(':not([data-testid^="tab-"])'));
  await hostTab('Alerts').click();
  await expect(rows('alert')).toHaveCount(1);
  await expect(button('Host')).toHaveCount(0);
  await hostTab('Vulnerabilities').click();
  await expect(rows('vuln')).toHaveText([/1 CVE · 1 hostReviewed/]);

  await openTab('Vulnerabilities');
  await choose('Severity', 'Unrated');
  await button('Clear filters').click();
  await radio('By CVE').click();
  await choose('Review', 'Reviewed');
  await expect(rows('vuln')).toHaveText([/CVE-1/, /CVE-2.*2 hosts/]);
  await choose('Reviewed', 'Not reviewed');
  await expect(rows('vuln')).toHaveText([/CVE-3.*2 packages · 1 host/]);

  indexer.state.findings.push(
    vulnerabilityDocument({ ...ssl, cveId: 'CVE-4' }),
  );
  await button('Refresh').click();
  await expect(rows('vuln')).toHaveCount(4);
});

test('reviewing keeps the place in a long list, even for a group that is gone', async ({
  page,
  standIns: { indexer },
  connect,
  openTab,
}) => {
  const { button, tab, text, choose, scrollBy } = listsOn(page);
  const row = (name: string) => page.getByRole('button', { name });
  const scrollDownTo = (name: string) =>
    expect(async () => {
      await scrollBy(10_000);
      await expect(row(name)).toBeInViewport({ timeout: 500 });
    }).toPass();
  async function markAndReturn() {
    await button('Mark group reviewed').click();
    await expect(button('Unmark')).toBeVisible();
    await button('Back').click();
  }
  const seventy = facts =>
    Array.from({ length: 70 }, (_, n) =>
      vulnerabilityDocument({ severity: 'Medium', ...facts(100 + n) }),
    );
  indexer.state.findings = [
    ...seventy(n => ({ name: `lib${n}` })),
    ...seventy(n => ({
      name: 'lib168',
      cveId: `CVE-2027-${n}`,
      host: { id: String(n), name: `node-${n}` },
    })),
  ];
  await connect();
  await openTab('Vulnerabilities');

  await expect(text(/^50\+ packages/)).toBeVisible();
  await scrollDownTo('lib169');
  await row('lib168').click();
  await expect(tab('71 CVEs')).toBeVisible();
  await scrollDownTo('CVE-2027-169');
  await tab('71 affected hosts').click();
  await scrollDownTo('node-169');
  await markAndReturn();
  await expect(row('lib168')).toContainText('Reviewed');
  await expect(row('lib169')).toBeInViewport();
  await expect(text(/^70 packages/)).toBeVisible();

  await choose('Review', 'Not reviewed');
  await expect(text(/^\d+\+ packages/)).toBeVisible();
  await scrollDownTo('lib169');
  indexer.state.findings.splice(67, 1);
  await row('lib167').click();
  await expect(text('This package is no longer reported')).toBeVisible();
  await markAndReturn();
  await expect(text(/^68 packages/)).toBeVisible();
  await expect(row('lib167')).toHaveCount(0);
  await expect(row('lib169')).toBeInViewport();
});
