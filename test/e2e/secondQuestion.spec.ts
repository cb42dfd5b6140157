import { alertDocument } from '../../dev/environment/alerts';
import { vulnerabilityDocument } from '../../dev/environment/findings';
import { expect, test } from '../support/browser';
import { listsOn } from '../support/lists';

const MINUTE = 60_000;
const alert = (description, minutesAgo, data, facts) =>
  alertDocument({
    description,
    timestamp: Date.now() - minutesAgo * MINUTE,
    fields: { data, full_log: `${description} in the log` },
    ...facts,
  });

test.use({
  environment: {
    agents: [{ name: 'web-1' }, { name: 'web-2' }],
    alerts: [],
    findings: [],
  },
});

test('an alert shows its evidence first, and leads to related alerts and back', async ({
  page,
  standIns,
  connect,
  openTab,
  device,
  checkAccessibility,
}) => {
  const { button, rows, text, saveView, choose } = listsOn(page);
  standIns.indexer.state.alerts = [
    alert(
      'Break-in',
      1,
      { srcip: '203.0.113.7', dstuser: 'Deploy' },
      { ruleId: '1' },
    ),
    alert('Scan', 40, { src_ip: '203.0.113.7' }, { ruleId: '2' }),
    alert('Sudo', 5, { srcuser: 'deploy' }, { ruleId: '1' }),
    alert(
      'Denied',
      6,
      {},
      {
        ruleId: '3',
        host: { id: '000', name: 'manager' },
        fields: { predecoder: { hostname: 'fw-1' } },
      },
    ),
  ];
  await connect();
  await openTab('Alerts');
  await expect(text('fw-1 via manager')).toBeVisible();
  await rows('alert').first().click();
  await expect(page.getByTestId('alert-log')).toBeInViewport({ ratio: 1 });
  await expect(text('T1078 Valid Accounts')).toBeInViewport();
  await checkAccessibility();

  for (const [name, other] of [
    ['Source 203.0.113.7', /Scan/],
    ['User Deploy', /Sudo/],
    ['This rule', /Sudo/],
    ['This host, around this time', /Sudo/],
  ]) {
    await button(name).click();
    await expect(rows('alert')).toHaveText([/Break-in/, other]);
    await button('Back').click();
  }
  await button('Copy summary').click();
  expect((await device.observed()).clipboard).toMatch(
    /^Break-in\n.*Agent: web-1 · 001.*Source: 203.0.113.7.*Log: Break-in in the log$/s,
  );

  await button('Hide this rule').click();
  await expect(rows('alert')).toHaveCount(2);
  await button('Saved views').click();
  await saveView('Calm');
  await button('Remove Not rule 1').click();
  await expect(rows('alert')).toHaveCount(4);
  await choose('Saved views', 'Calm');
  await expect(rows('alert')).toHaveCount(2);
});

test('a CVE from the news is found, with its fix and its hosts to hand over', async ({
  page,
  standIns,
  connect,
  device,
}) => {
  const { button, rows, text } = listsOn(page);
  const copy = {
    name: 'urllib3',
    version: '1.26',
    cveId: 'CVE-2026-44228',
    type: 'pypi',
    path: '/opt/app',
    condition: 'Package less than 2.6.0',
  };
  standIns.indexer.state.findings = [
    {},
    copy,
    { ...copy, host: { id: '002', name: 'web-2' } },
  ].map(vulnerabilityDocument);
  await connect();
  await button('3 Critical findings').click();
  await expect(text(/^2 packages · 3 findings/)).toBeVisible();

  await page.getByLabel('Search vulnerabilities').fill('log4j');
  await expect(text('Wazuh reports none under these filters.')).toBeVisible();
  await page
    .getByLabel('Search vulnerabilities')
    .fill(' cve\u20112026\u201144228 ');
  await expect(rows('vuln')).toHaveText([/urllib3/]);
  await rows('vuln').click();
  for (const fact of ['Fixed in: 2.6.0', 'Type: pypi', 'Path: /opt/app']) {
    await expect(button(`${fact}. Copy`)).toBeVisible();
  }
  await button('Copy affected hosts').click();
  await expect(text('Copied 2 hosts')).toBeVisible();
  expect((await device.observed()).clipboard).toBe(
    'Hosts affected by urllib3 1.26\nweb-1\t001\nweb-2\t002',
  );

  await rows('vuln').click();
  await expect(rows('vuln')).toHaveText([
    /urllib3.*pypi · \/opt\/app.*Fixed in 2\.6\.0/,
  ]);
  await expect(button('CVE ID: CVE-2026-44228. Copy')).toBeVisible();
});
