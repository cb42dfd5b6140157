import { alertDocument } from '../../dev/environment/alerts';
import { inboxOf } from '../inbox/inboxPage';
import { burst, cves, host, HOUR, newCve } from '../inbox/support';
import { expect, test } from '../support/browser';
import { doubleTap } from '../support/taps';
import { inFront, listsOn } from '../support/lists';

test.use({
  environment: {
    fleetSize: 3,
    alerts: [alertDocument({ level: 3 })],
    findings: [],
  },
});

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
  expect(
    await device.sql(
      `SELECT json_array_length(review, '$.cveIds') FROM inbox_items`,
    ),
  ).toEqual([[4]]);

  standIns.indexer.state.findings.push(newCve(5));
  await tap('Refresh');
  await expect(page.getByText('No reviews yet')).toBeVisible();
  await show('Open');
  await expect(rows).toContainText([/openssl.*New CVE, reopened/]);
  await checkAccessibility();
  await rows.click();
  await expect(
    page.getByTestId('vuln-row').filter({ hasText: 'New since your review' }),
  ).toHaveText([/900005/]);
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
  await rows
    .getByRole('button', { name: 'Mark reviewed' })
    .press('Enter', { delay: 400 });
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
  openTab,
  checkAccessibility,
}) => {
  const { rows, clear, tap, says } = inboxOf(page);
  const alertRows = page.getByTestId('alert-row');
  const { state } = standIns.indexer;
  state.missingIndex.vulnerabilities = true;
  state.alerts = burst(1200, { description: 'Storm', newestAt: Date.now() });
  await connect();
  await expect(page.getByTestId('tab-Inbox')).toContainText('99+');
  await openTab('Inbox');
  await tap(/^Mark reviewed: Storm/);
  await expect(says('No open items so far')).toBeVisible();
  await expect(says('Vulnerabilities were not checked')).toBeVisible();
  await checkAccessibility();

  await expect(says('200 more alerts are not in the Inbox yet')).toBeVisible();
  await tap('See alerts');
  await expect(alertRows.first()).toContainText('Storm');

  await openTab('Inbox');
  state.missingIndex.vulnerabilities = false;
  await tap('Refresh');
  await expect(rows).toContainText('200 alerts');
  await tap(/^Mark reviewed: Storm/);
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

test('a double tap makes one change, in a row and in a detail', async ({
  page,
  standIns,
  connect,
  openTab,
}) => {
  const { rows, says } = inboxOf(page);
  standIns.indexer.state.alerts = [1, 2, 3].flatMap(number =>
    burst(1, { host: host(number), newestAt: Date.now() - number * 1000 }),
  );
  await connect();
  await openTab('Inbox');
  await expect(rows).toHaveCount(3);

  await doubleTap(page.getByRole('button', { name: /^Mark reviewed.*host-1/ }));
  await expect(says(/host-1: marked reviewed/)).toBeVisible();
  await expect(rows).toHaveCount(2);

  await rows.filter({ hasText: 'host-2' }).click();
  await expect(says(/^Full event/)).toBeVisible();
  await doubleTap(
    page.getByRole('button', { name: 'Mark reviewed', exact: true }),
  );
  await expect(says(/host-2: marked reviewed/)).toBeVisible();
  await expect(page.getByTestId('tab-Inbox')).toContainText('1');
});

test('a row of several opens them, and a rule or everything is reviewed with one Undo', async ({
  page,
  standIns,
  connect,
  openTab,
  checkAccessibility,
}) => {
  const { rows, tap, says } = inboxOf(page);
  const { state } = standIns.indexer;
  state.alerts = [
    ...burst(3),
    ...burst(2, { host: host(2) }),
    ...burst(1, { ruleId: '7' }),
  ];
  state.findings = cves([1]);
  await connect();
  await openTab('Inbox');
  await page.getByRole('radio', { name: 'Packages 1' }).click();
  await expect(rows).toHaveText([/openssl/]);
  await page.getByRole('radio', { name: 'All', exact: true }).click();

  await rows.filter({ hasText: '3 alerts' }).click();
  await expect(rows.and(inFront(page))).toHaveCount(3);
  await checkAccessibility();
  await tap('Review this rule on all hosts (5)');
  await expect(
    says('Rule 100101 on all hosts: 5 alerts marked reviewed'),
  ).toBeVisible();
  await expect(rows).toHaveCount(2);
  await tap('Undo');
  await expect(rows).toHaveCount(4);

  await tap('Review many alerts');
  await tap(/^All open alerts.*6 alerts/);
  await expect(rows).toHaveText([/openssl/]);
});

test('the all-clear follows the thresholds and the flow of alerts', async ({
  page,
  standIns,
  connect,
  openTab,
}) => {
  const { rows, clear, tap, says } = inboxOf(page);
  const newest = hours =>
    (standIns.indexer.state.alerts = burst(1, {
      level: 10,
      newestAt: Date.now() - hours * HOUR,
    }));
  newest(25);
  await connect();
  await openTab('Inbox');
  await expect(says('No alerts are arriving')).toBeVisible();

  newest(3.5);
  await tap('Refresh');
  await expect(clear).toBeVisible();
  await expect(says(/newest alert on the indexer is 3 h old/)).toBeVisible();

  await openTab('Settings');
  await listsOn(page).choose('Alerts to add: Level 12 and above', '10');
  await openTab('Inbox');
  await expect(rows).toHaveCount(1);
});

test('an alert added offline has its title, and Settings clears only old reviewed alerts', async ({
  page,
  connect,
  openTab,
  device,
}) => {
  const { rows, tap, says } = inboxOf(page);
  const stored = (id, state, daysAgo) =>
    `('${id}', 'alert', '${id}', '${id}', 'High', '{"alert":{}}', '${id}', ${
      Date.now() - daysAgo * 24 * HOUR
    }, 'auto', '', '${state}')`;
  await connect({
    beforeLaunch: () =>
      device.sql(`INSERT INTO inbox_items (id, kind, ref_key, title, severity, subject, row_key, happened_at, source, created_at, state)
        VALUES ${[
          stored('old', 'reviewed', 31),
          stored('recent', 'reviewed', 29),
          stored('unread', 'open', 90),
        ]}`),
  });
  await openTab('Alerts');
  await expect(page.getByTestId('alert-row')).toBeVisible();
  await device.set({ network: 'none' });
  await page.getByTestId('alert-row').click();
  await tap('Add to Inbox');
  await openTab('Inbox');
  await expect(rows).toContainText(['unread', /Login refused.*web-1.*Low/]);

  await openTab('Settings');
  await tap('Clear old reviewed alerts');
  await tap('Clear');
  await expect(says('One reviewed alert cleared')).toBeVisible();
  expect(
    await device.sql(
      `SELECT id FROM inbox_items WHERE source = 'auto' ORDER BY id`,
    ),
  ).toEqual([['recent'], ['unread']]);
});
