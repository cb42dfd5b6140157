import { alertDocument } from '../../dev/environment/alerts';
import { inboxOf } from '../inbox/inboxPage';
import { burst, cveId, cves, host, newCve } from '../inbox/support';
import { expect, test } from '../support/browser';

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
