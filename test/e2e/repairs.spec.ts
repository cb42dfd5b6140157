import { alertDocument } from '../../dev/environment/alerts';
import { startStandIns } from '../../dev/servers/startStandIns';
import { expect, test, untilQuiet } from '../support/browser';
import { connectionForm } from './connectionForm';

test.use({
  environment: {
    agents: [{ name: 'web-1' }, { name: 'web-2' }],
    alerts: [alertDocument({ level: 15 })],
    findings: [],
  },
});

const setupTitle = page =>
  page.getByRole('heading', { name: 'Connection setup' });

test('a new manager password can be saved while the indexer is down', async ({
  page,
  connect,
  standIns,
}) => {
  const form = connectionForm(page);
  const { accounts } = standIns.manager.state;
  accounts.readonly = { ...accounts.readonly, password: 'Changed-4-good' };
  await standIns.indexer.stop();
  await connect();

  await form.field('Manager password').fill('Changed-4-good');
  await expect(
    page.getByText('To save, test the connection first.'),
  ).toBeVisible();
  await form.press('Test');
  await expect(
    form.says('indexer', /^Check that wazuh-indexer is running/),
  ).toBeInViewport();
  await form.press('Save');
  await expect(page.getByText('Manager healthy')).toBeVisible();
});

test('"Certificate changed" opens setup at that endpoint, ready to review, with the manager down', async ({
  page,
  connect,
  standIns,
  openTab,
  checkAccessibility,
}) => {
  const form = connectionForm(page);
  await page.setViewportSize({ width: 320, height: 568 });
  await standIns.manager.stop();
  await connect({
    indexer: { pins: [standIns.certificates.selfSigned.sha256] },
  });
  await openTab('Alerts');
  await form.press('Open connection setup');

  await expect(form.button('Review certificate')).toBeInViewport();
  await expect(
    page.getByText('Trusted certificate', { exact: true }),
  ).toHaveCount(0);
  await checkAccessibility();
  await form.press('Review certificate');
  await form.press('Replace the old one');
  await form.press('Save');
  await expect(page.getByTestId('alert-row')).toHaveCount(1);
});

test('a rejection that has passed is cleared by Test, and the next one opens setup after one failed login', async ({
  page,
  device,
  connect,
  standIns: { indexer },
  passTime,
}) => {
  const form = connectionForm(page);
  await page.clock.install();
  indexer.state.rejectLogins = true;
  await connect();
  await expect(
    page.getByText('The indexer refused the saved login'),
  ).toBeInViewport();
  expect(indexer.log).toHaveLength(1);

  indexer.state.rejectLogins = false;
  await form.press('Test');
  await expect(form.says('indexer', 'OK')).toBeVisible();
  await form.press('Back');
  await expect(page.getByText('Indexer green')).toBeVisible();
  await expect(page.getByText('Credentials rejected')).toHaveCount(0);
  await expect(page.getByTestId('tab-Inbox')).toContainText('1');

  await untilQuiet(device);
  indexer.state.rejectLogins = true;
  indexer.log.length = 0;
  await passTime(600_000);
  await expect(setupTitle(page)).toBeVisible();
  expect(indexer.log).toHaveLength(1);
});

for (const [answer, rows] of [
  ['Same Wazuh: keep data', 1],
  ['Different Wazuh: erase data', 0],
] as const) {
  test(`at another address, "${answer}" leaves ${rows} in the Inbox and no screen open`, async ({
    page,
    connect,
    openTab,
    device,
    checkAccessibility,
  }) => {
    const form = connectionForm(page);
    const other = await startStandIns({
      agents: [{ name: 'other-1' }],
      alerts: [],
      findings: [],
    });
    await connect();
    await expect(page.getByTestId('tab-Inbox')).toContainText('1');
    await openTab('Hosts');
    await page.getByTestId('host-row').first().click();
    await openTab('Settings');
    await form.press('Edit connection');
    await form.fill('Manager', other.manager);
    await form.fill('Indexer', other.indexer);
    await form.press('Test');
    await form.press('Save');

    await expect(page.getByRole('dialog')).toContainText('erases the Inbox');
    await checkAccessibility();
    await form.press(answer);
    await expect(
      page.getByRole('tab', { name: 'Dashboard', selected: true }),
    ).toBeVisible();
    await openTab('Hosts');
    await expect(page.getByTestId('host-row')).toContainText(['other-1']);
    await expect(form.button('Back')).toHaveCount(0);
    expect(await device.sql('SELECT count(*) FROM inbox_items')).toEqual([
      [rows],
    ]);
    await other.stop();
  });
}

test('Retry gets through when the system wrongly reports no network', async ({
  page,
  connect,
  device,
  openTab,
}) => {
  await connect({ beforeLaunch: () => device.set({ network: 'none' }) });
  await openTab('Hosts');
  const retry = connectionForm(page).button('Retry');
  await expect(retry).toBeVisible();

  await device.set({ networkMisreported: true });
  await retry.click();
  await expect(page.getByTestId('host-row')).toHaveCount(2);
  await expect(page.getByText('You are offline')).toHaveCount(0);
});

test('a wait for our own request limit is named, with the seconds left', async ({
  page,
  launch,
  standIns,
}) => {
  const form = connectionForm(page);
  const notice = page.getByText(/^Waiting \d+ s to ask the manager$/);
  await page.clock.install();
  await launch();
  await form.fill('Manager', standIns.manager);
  await form.press('Skip the indexer for now');
  while (!(await notice.isVisible())) {
    await form.press('Test');
    await expect(form.says('manager', 'OK').or(notice)).toBeVisible();
  }

  await expect(notice).not.toHaveText(await notice.innerText());
  await page.clock.fastForward(60_000);
  await expect(form.says('manager', 'OK')).toBeVisible();
  await expect(notice).toHaveCount(0);
});

test('a reply that arrives in the background does not vouch for the login on return', async ({
  page,
  connect,
  device,
  standIns: { indexer },
}) => {
  await page.clock.install();
  await connect();
  await expect(page.getByText('Indexer green')).toBeVisible();
  const refresh = page.getByRole('button', { name: 'Refresh' });
  await expect(refresh).toHaveAttribute('aria-busy', 'false');
  const answer = indexer.faults.hold();
  await refresh.click();
  await device.set({ presence: 'background' });
  answer();
  await expect(refresh).toHaveAttribute('aria-busy', 'false');
  await untilQuiet(device);
  indexer.log.length = 0;

  indexer.state.rejectLogins = true;
  await page.clock.fastForward(600_000);
  await device.set({ presence: 'active' });
  await expect(setupTitle(page)).toBeVisible();
  expect(indexer.log).toHaveLength(1);
});
