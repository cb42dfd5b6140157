import { alertDocument } from '../../dev/environment/alerts';
import { inboxOf } from '../inbox/inboxPage';
import { burst, cveId, cves, host, newCve } from '../inbox/support';
import { expect, test } from '../support/browser';
import { listsOn } from '../support/lists';

test.use({
  environment: {
    agents: [host(1), host(2)],
    alerts: [alertDocument({ level: 3 })],
    findings: [],
  },
});

test('a review made under a host filter covers the whole group, until a CVE is swapped', async ({
  page,
  standIns,
  connect,
  device,
  openTab,
}) => {
  const { rows, tap, show, says } = inboxOf(page);
  const group = page.getByRole('button', { name: /^openssl/ });
  const { state } = standIns.indexer;
  const on = number => ({ host: host(number), severity: 'Medium' });
  state.findings = [...cves([1, 2], on(1)), ...cves([3, 4], on(2))];
  await connect();
  await openTab('Vulnerabilities');
  await tap('Host');
  await page.getByRole('dialog').getByText('host-1').click();
  await expect(group).toContainText('2 CVEs');

  await group.click();
  await tap('Add to Inbox');
  await expect(page.getByTestId('tab-Inbox')).toContainText('1');
  await tap('Mark group reviewed');
  await expect
    .poll(() => device.sql(`SELECT review ->> 'cveIds' FROM inbox_items`))
    .toEqual([[JSON.stringify([1, 2, 3, 4].map(cveId))]]);
  await tap('Back');
  await expect(group).toContainText('Reviewed');

  await openTab('Inbox');
  await tap('Refresh');
  await expect(says('Nothing needs attention')).toBeVisible();
  await show('Reviewed');
  await expect(rows).toContainText(['openssl']);

  await openTab('Vulnerabilities');
  state.findings.splice(3, 1, newCve(5, on(2)));
  await tap('Refresh');
  await expect(group).toContainText('Not reviewed');
  await expect(page.getByTestId('tab-Inbox')).toContainText('1');
});

test('an alert and a group that the indexer has lost say so, and can be reviewed', async ({
  page,
  standIns,
  connect,
  openTab,
  checkAccessibility,
}) => {
  const { rows, clear, tap, show, says } = inboxOf(page);
  const { state } = standIns.indexer;
  state.alerts = burst(1, { level: 5, description: 'Odd login' });
  state.findings = cves([1]);
  await connect();
  await openTab('Alerts');
  await page.getByTestId('alert-row').click();
  await tap('Add to Inbox');
  await expect(page.getByTestId('tab-Inbox')).toContainText('2');
  await tap('Back');

  Object.assign(state, { alerts: [alertDocument()], findings: [] });
  await openTab('Inbox');
  await rows.filter({ hasText: 'Odd login' }).click();
  await expect(says('no longer in the indexer')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Odd login' })).toBeVisible();
  await tap('Mark reviewed');
  await expect(says('Unmark')).toBeVisible();
  await checkAccessibility();
  await tap('Back');

  await rows.filter({ hasText: 'openssl' }).click();
  await expect(says('no longer reported')).toBeVisible();
  await tap('Mark group reviewed');
  await tap('Unmark');
  await expect(page.getByTestId('tab-Inbox')).toContainText('1');
  await tap('Mark group reviewed');
  await tap('Back');
  await expect(clear).toBeVisible();
  await show('Reviewed');
  await expect(rows).toHaveCount(2);
});

test('a CVE that arrives after its package’s review is not shown as reviewed', async ({
  page,
  standIns,
  connect,
  openTab,
}) => {
  const { radio, rows } = listsOn(page);
  const { state } = standIns.indexer;
  state.findings = cves([1]);
  await connect();
  await openTab('Inbox');
  await inboxOf(page).tap(/^Mark reviewed: openssl/);
  await openTab('Vulnerabilities');
  await expect(rows('vuln')).toHaveText([/Reviewed/]);

  state.findings.push(...cves([2]));
  await radio('By CVE').click();
  await expect(
    rows('vuln').filter({ hasText: 'CVE-2026-900002' }),
  ).toContainText('Not reviewed');
});

test('a threshold that is raised and lowered again is checked again', async ({
  page,
  standIns,
  connect,
  openTab,
}) => {
  const { rows, clear } = inboxOf(page);
  async function changeThreshold(from, to) {
    await expect(clear).toBeVisible();
    await openTab('Settings');
    await listsOn(page).choose(`Alerts to add: Level ${from} and above`, to);
  }
  await connect();
  await openTab('Inbox');
  await changeThreshold('12', '15');
  await openTab('Inbox');
  await changeThreshold('15', '12');
  standIns.indexer.state.alerts.push(...burst(1));

  await openTab('Inbox');
  await expect(rows).toHaveCount(1);
});
