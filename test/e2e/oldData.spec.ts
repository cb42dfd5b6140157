import { alertDocument } from '../../dev/environment/alerts';
import { dayKeyOf, daysBefore } from '../../src/rules/time';
import { HOUR, newCve } from '../inbox/support';
import { expect, test, untilQuiet } from '../support/browser';
import { inFront, listsOn } from '../support/lists';

const MINUTE = 60_000;
const DAY = 24 * HOUR;
const DATED = String.raw`\d+ [A-Z][a-z]{2}( \d{4})? \d\d:\d\d`;

const critical = (minutesAgo, description) =>
  alertDocument({
    level: 15,
    description,
    timestamp: Date.now() - minutesAgo * MINUTE,
  });

test.use({ environment: { fleetSize: 60, alerts: [], findings: 2000 } });

test.beforeEach(async ({ page, standIns }) => {
  standIns.indexer.state.alerts = [critical(8.1), critical(20)];
  await page.clock.install();
});

const oldData = page => page.getByTestId('old-data').and(inFront(page));

test('two days offline show as dates and true ages, with no tap and no request', async ({
  page,
  connect,
  openTab,
  device,
  passTime,
}) => {
  const { text } = listsOn(page);
  const yesterday = daysBefore(dayKeyOf(Date.now()), 1);
  await connect({
    beforeLaunch: () =>
      device.sql(
        `INSERT INTO daily_snapshots (date, alerts_total) VALUES ('${yesterday}', 5)`,
      ),
  });
  const trend = page.getByTestId('trend').locator('polyline').first();
  await expect(trend).toBeAttached();
  const points = await trend.getAttribute('points');
  for (const [tab, row] of [
    ['Vulnerabilities', 'vuln'],
    ['Inbox', 'inbox'],
    ['Hosts', 'host'],
  ]) {
    await openTab(tab);
    await expect(page.getByTestId(`${row}-row`).first()).toBeVisible();
  }
  await page.getByRole('radio', { name: /^Active/ }).click();
  await expect(text('Last seen just now').first()).toBeVisible();

  await untilQuiet(device);
  await device.set({ network: 'none' });
  const { requests } = await device.observed();
  await passTime(2 * DAY + HOUR);

  await expect(text('Last seen 2 days ago').first()).toBeVisible();
  await expect(text('Last seen just now')).toHaveCount(0);
  for (const tab of ['Hosts', 'Vulnerabilities', 'Inbox', 'Dashboard']) {
    await openTab(tab);
    await expect(oldData(page).last()).toHaveText(new RegExp(DATED));
    await expect(
      text(/Not refreshed since .* 2 days ago/).first(),
    ).toBeVisible();
  }
  await expect(trend).not.toHaveAttribute('points', points);
  expect((await device.observed()).requests).toEqual(requests);
});

test('a screen left open turns old by itself', async ({
  passTime,
  page,
  connect,
  device,
}) => {
  await connect();
  await expect(page.getByText('Newest alert 8 min ago')).toBeVisible();
  await passTime(2 * MINUTE, { inFront: true });
  await expect(page.getByText('Newest alert 10 min ago')).toBeVisible();
  await expect(oldData(page)).toHaveCount(0);

  await passTime(4 * MINUTE, { inFront: true });
  await expect(page.getByText('Manager status unknown')).toBeVisible();
  const { requests } = await device.observed();
  expect(
    requests.filter(line => line.endsWith('/manager/status')),
  ).toHaveLength(1);
});

test('after ten hours the Dashboard looks old at once, while the servers hang', async ({
  page,
  standIns,
  connect,
  passTime,
}) => {
  await connect();
  await expect(page.getByText('Manager healthy')).toBeVisible();
  await expect(page.getByText('Newest alert 8 min ago')).toBeVisible();
  standIns.manager.faults.always('stall');
  standIns.indexer.faults.always('stall');
  await passTime(10 * HOUR);

  await expect(page.getByText('Manager healthy')).toBeHidden({ timeout: 5000 });
  await expect(page.getByText('Checking the manager…')).toBeVisible();
  await expect(page.getByText(/^The newest alert was 8 min old/)).toBeVisible();
});

test('the warning on Hosts stays in view, scrolled or retrying, until data arrives', async ({
  page,
  standIns,
  connect,
  openTab,
}) => {
  const { button, scrollBy, text } = listsOn(page);
  const { faults } = standIns.manager;
  await connect();
  await openTab('Hosts');
  await expect(text(/^60 hosts/)).toBeVisible();
  const heal = faults.always('drop', '/agents');
  await scrollBy(2000);
  await button('Refresh').click();
  await expect(oldData(page)).toBeInViewport();

  heal();
  const release = faults.hold('/agents');
  await button('Retry').click();
  await expect(button('Refresh')).toHaveAttribute('aria-busy', 'true');
  await expect(oldData(page)).toBeInViewport();
  await expect(text('Connection lost')).toBeVisible();
  release();
  await expect(oldData(page)).toHaveCount(0);
});

test('a list is as old as its oldest page', async ({
  page,
  connect,
  openTab,
  passTime,
}) => {
  const { text, scrollBy } = listsOn(page);
  await connect();
  await openTab('Vulnerabilities');
  const asOf = async pattern => (await text(pattern).textContent()).slice(-5);
  const first = await asOf(/^50\+ packages/);
  await passTime(20 * MINUTE, { inFront: true });
  await scrollBy(6000);
  expect(await asOf(/^100\+ packages/)).toBe(first);
});

test('a refresh while a further page loads reloads the list', async ({
  page,
  standIns: { indexer },
  connect,
  openTab,
}) => {
  const { text, scrollBy, button, rows } = listsOn(page);
  await connect();
  await openTab('Vulnerabilities');
  await expect(text(/^50\+ packages/)).toBeVisible();
  const isFurtherPage = ({ body }) => body.includes('"after"');
  indexer.faults.always('stall', isFurtherPage);
  indexer.log.length = 0;
  await scrollBy(6000);
  await expect.poll(() => indexer.requests(isFurtherPage)).not.toHaveLength(0);

  indexer.faults.clear();
  indexer.state.findings.push(newCve(1, { name: '0-new' }));
  await button('Refresh').click();
  await expect(rows('vuln').filter({ hasText: '0-new' })).toBeVisible({
    timeout: 10_000,
  });
});

test('each trend has the time of its own source', async ({
  page,
  standIns,
  connect,
  device,
  passTime,
}) => {
  const yesterday = daysBefore(dayKeyOf(Date.now()), 1);
  await connect({
    beforeLaunch: () =>
      device.sql(
        `INSERT INTO daily_snapshots (date, alerts_total, agents_active) VALUES ('${yesterday}', 5, 5)`,
      ),
  });
  await expect
    .poll(async () =>
      String(await device.sql('SELECT counts_read_at FROM preferences')),
    )
    .toContain('alerts');
  await standIns.indexer.stop();
  await passTime(4 * DAY);
  await page.reload();

  const trend = page.getByTestId('trend');
  await expect(trend).toContainText(new RegExp(`Last updated ${DATED}`));
  await trend.getByRole('radio', { name: 'Agents' }).click();
  await expect(trend).not.toContainText('Last updated');
});

test('a count opens its own period, and any new query runs to now', async ({
  page,
  standIns: { indexer },
  connect,
  passTime,
}) => {
  const { button, rows } = listsOn(page);
  await connect();
  await expect(button('2 Critical alerts')).toBeVisible();
  await passTime(2 * MINUTE, { inFront: true });
  indexer.state.alerts.push(...[1, 2, 3, 4].map(() => critical(-0.8, 'Later')));
  const heal = indexer.faults.always({ status: 500, body: {} }, ({ body }) =>
    body.includes('"filters"'),
  );
  await button('Refresh').click();
  await expect(page.getByText('Newest alert 1 min ago')).toBeVisible();
  await expect(oldData(page).first()).toBeVisible();
  heal();

  await button('2 Critical alerts').click();
  await expect(rows('alert')).toHaveCount(2);
  await page.getByLabel('Search alerts').fill('later');
  await expect(rows('alert')).toHaveCount(4);
});

test('a list that failed on mobile data tries again on Wi-Fi', async ({
  page,
  connect,
  openTab,
  device,
}) => {
  await device.set({ network: 'cellular', transportFailure: 'unreachable' });
  await connect();
  await openTab('Hosts');
  await expect(listsOn(page).text(/Is your VPN on/)).toBeVisible();
  await device.set({ network: 'other', transportFailure: undefined });
  await expect(page.getByTestId('host-row').first()).toBeVisible();
});

test('a server has one state on every screen', async ({
  page,
  standIns: { manager, certificates },
  connect,
  openTab,
}) => {
  const { text, button } = listsOn(page);
  await connect({ manager: { pins: [certificates.trusted.sha256] } });
  await expect(text('Manager healthy')).toBeVisible();
  await openTab('Settings');
  await expect(text('Manager · Connected')).toBeVisible();
  await openTab('Hosts');
  await expect(text(/^60 hosts/)).toBeVisible();

  manager.setCertificate('selfSigned');
  await button('Refresh').click();
  await expect(text('Certificate changed')).toBeVisible();
  await openTab('Settings');
  await expect(text('Manager · Certificate changed')).toBeVisible();
  await openTab('Dashboard');
  await expect(text('Manager: Certificate changed')).toBeVisible();

  manager.setCertificate('trusted');
  await openTab('Settings');
  await expect(text('Manager · Connected')).toBeVisible();
});

for (const days of [1, -3, 365]) {
  test(`a device clock ${days} days off gets the right period and day`, async ({
    page,
    connect,
    openTab,
    device,
  }) => {
    const { button, rows } = listsOn(page);
    const today = dayKeyOf(Date.now());
    const longAgo = daysBefore(today, 300);
    await page.clock.setSystemTime(Date.now() + days * DAY);
    await connect({
      beforeLaunch: () =>
        device.sql(
          `INSERT INTO daily_snapshots (date, alerts_total) VALUES ('${longAgo}', 5)`,
        ),
    });

    await expect(button('2 Critical alerts')).toBeVisible();
    await expect(page.getByText(/^Newest alert [78] min ago$/)).toBeVisible();
    await expect(oldData(page)).toHaveCount(0);
    await expect
      .poll(() =>
        device.sql(
          'SELECT date, alerts_total FROM daily_snapshots ORDER BY date',
        ),
      )
      .toEqual([
        [longAgo, 5],
        [today, 2],
      ]);
    await openTab('Alerts');
    await expect(rows('alert')).toHaveCount(2);
  });
}

test('a save that fails is reported above its sheet', async ({
  page,
  connect,
  openTab,
  device,
}) => {
  const { button, saveView } = listsOn(page);
  await connect();
  await openTab('Alerts');
  await button('Saved views').click();
  await device.set({ diskFull: true });
  await saveView('Mine');
  await expect(page.getByRole('dialog').getByRole('status')).toContainText(
    'storage is full',
  );
});
