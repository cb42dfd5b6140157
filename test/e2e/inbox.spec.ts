import { inboxOf } from '../inbox/inboxPage';
import { burst, cves, host, HOUR, newCve } from '../inbox/support';
import { expect, test } from '../support/browser';

test.use({ environment: { fleetSize: 3, alerts: [], findings: [] } });

test('check 7: a reviewed package group reopens when a fifth CVE is reported', async ({
  page,
  standIns,
  connect,
  device,
  openTab,
  checkAccessibility,
}) => {
  const { rows, clear, tap, show, swipe } = inboxOf(page);
  standIns.indexer.state.findings = cves([1, 2, 3, 4]);
  await connect();
  await openTab('Inbox');
  await expect(rows).toContainText(['openssl']);
  await expect(page.getByTestId('tab-Inbox')).toContainText('1');

  await swipe(rows);
  await expect(clear).toBeVisible();
  await show('Reviewed');
  await expect(rows).toContainText(['openssl']);
  await expect
    .poll(() => device.sql('SELECT cve_count FROM inbox_items'))
    .toEqual([[4]]);

  standIns.indexer.state.findings.push(newCve(5));
  await tap('Refresh');
  await expect(page.getByText('No reviews yet')).toBeVisible();
  await show('Open');
  await expect(rows).toContainText([/openssl.*New CVE, reopened/]);
  await checkAccessibility();
});

test('rows are reviewed by swipe, button and keyboard while offline, with Undo', async ({
  page,
  standIns,
  connect,
  device,
  openTab,
}) => {
  const { rows, clear, tap, show, swipe, says } = inboxOf(page);
  standIns.indexer.state.alerts = [
    ...burst(3, { level: 15, description: 'Rootkit found' }),
    ...burst(1, { host: host(2) }),
  ];
  await connect();
  await expect(page.getByTestId('tab-Inbox')).toContainText('4');
  await device.set({ network: 'none' });
  await page.reload();
  await openTab('Inbox');
  await expect(rows).toContainText([/Rootkit found.*3 alerts/, /host-2/]);
  await expect(says('You are offline')).toBeVisible();

  await device.set({ diskFull: true });
  await swipe(rows.first());
  await expect(says('storage is full')).toBeVisible();
  await expect(rows.first()).toBeInViewport({ ratio: 1 });
  await device.set({ diskFull: false });

  await swipe(rows.first());
  await expect(says('3 alerts marked reviewed')).toBeVisible();
  await expect(rows).toHaveText([/host-2/]);
  await expect(rows).toBeInViewport({ ratio: 1 });
  await tap('Undo');
  await expect(rows).toHaveCount(2);

  await tap(/^Mark reviewed: Rootkit found/);
  await expect(rows).toHaveText([/host-2/]);
  await rows.getByRole('button', { name: 'Mark reviewed' }).press('Enter');
  await expect(rows).toHaveCount(0);
  await expect(says('You are offline')).toBeVisible();
  await expect(clear).toBeHidden();
  await device.set({ network: 'other' });
  await expect(clear).toBeVisible();

  await show('Reviewed');
  await tap(/^Unmark: Rootkit found/);
  await expect(page.getByTestId('tab-Inbox')).toContainText('3');
});

test('the Inbox says what it left out, leads to it, and is not clear until then', async ({
  page,
  standIns,
  connect,
  device,
  openTab,
  checkAccessibility,
}) => {
  const { rows, clear, tap, says } = inboxOf(page);
  const alertRows = page.getByTestId('alert-row');
  const { state } = standIns.indexer;
  const lastCheck = Date.now() - 72 * HOUR;
  state.missingIndex.vulnerabilities = true;
  state.alerts = [
    ...burst(1201, { description: 'Storm' }),
    ...burst(1, { description: 'Missed', newestAt: lastCheck + HOUR }),
  ];
  await connect({
    beforeLaunch: () =>
      device.sql(
        'INSERT INTO inbox_progress (alerts_checked_at, remaining) VALUES (?, 0)',
        [lastCheck],
      ),
  });
  await expect(page.getByTestId('tab-Inbox')).toContainText('99+');
  await openTab('Inbox');
  await tap(/^Mark reviewed: Storm/);
  await expect(says('No open items so far')).toBeVisible();
  await expect(says('Vulnerabilities were not checked')).toBeVisible();
  await checkAccessibility();

  await tap(/^200 more alerts/);
  await expect(alertRows.first()).toContainText('Storm');
  await openTab('Inbox');
  await tap('See alerts');
  await expect(alertRows).toHaveText([/Missed/]);

  await openTab('Inbox');
  state.missingIndex.vulnerabilities = false;
  await tap('Refresh');
  await expect(rows).toContainText('200 alerts');
  await tap(/^Mark reviewed: Storm/);
  await expect(says('No open items so far')).toBeVisible();
  await tap('Dismiss');
  await expect(clear).toBeVisible();

  state.failedShard = true;
  await tap('Refresh');
  await expect(says('Incomplete answer')).toBeVisible();
  await expect(clear).toBeHidden();
});

test('a long Inbox scrolls to its last row', async ({
  page,
  standIns,
  connect,
  openTab,
}) => {
  const { rows } = inboxOf(page);
  standIns.indexer.state.findings = Array.from({ length: 120 }, (_, number) =>
    cves([1], { name: `package-${100 + number}` }),
  ).flat();
  await connect();
  await openTab('Inbox');
  await rows.first().hover();
  await expect
    .poll(
      async () => {
        await page.mouse.wheel(0, 5000);
        return rows.filter({ hasText: 'package-219' }).count();
      },
      { intervals: [200] },
    )
    .toBe(1);
});
