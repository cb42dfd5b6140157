import { alertDocument } from '../../dev/environment/alerts';
import { version } from '../../package.json';
import { expect, test } from '../support/browser';
import { doubleTap } from '../support/taps';

test.use({
  environment: {
    agents: [{ name: 'web-1' }],
    alerts: [alertDocument({ level: 13 })],
    findings: 10,
  },
});

const button = (page, name) => page.getByRole('button', { name, exact: true });
const radio = (page, name) => page.getByRole('radio', { name });
const heading = (page, name) => page.getByRole('heading', { name });

async function reset(page) {
  for (const step of ['Reset Defaults', 'Continue', 'Erase']) {
    await button(page, step).click();
  }
}

async function filledTables(device) {
  const tables = await device.sql(
    "SELECT name FROM sqlite_schema WHERE type = 'table'",
  );
  const filled = await Promise.all(
    tables.map(([name]) => device.sql(`SELECT '${name}' FROM ${name} LIMIT 1`)),
  );
  return filled.flat(2);
}

async function expectFreshInstall(page, device) {
  await expect(page.getByRole('textbox', { name: 'Manager URL' })).toHaveValue(
    '',
  );
  await expect(page.getByRole('tab')).toHaveCount(0);
  expect(await device.keychainItems()).toEqual({});
  expect(await filledTables(device)).toEqual(['preferences']);
}

test('choices apply at once and outlast a relaunch, and one that cannot be saved says so', async ({
  page,
  connect,
  device,
  openTab,
  checkAccessibility,
}) => {
  const choices = ['7d', 'High and above', 'Dark'];
  await connect({ indexer: { insecure: true } });
  await openTab('Settings');
  await checkAccessibility();
  await page.getByRole('button', { name: 'Level 12 and above' }).click();
  await radio(page, '10').click();
  for (const choice of choices) {
    await radio(page, choice).click();
  }
  await expect(heading(page, 'Settings')).toHaveCSS(
    'color',
    'rgb(242, 244, 246)',
  );

  await device.set({ diskFull: true });
  await radio(page, '30d').click();
  await expect(page.getByRole('status')).toContainText('storage is full');
  await expect(radio(page, '7d')).toBeChecked();
  await device.set({ diskFull: false });

  await page.reload();
  await openTab('Settings');
  for (const choice of choices) {
    await expect(radio(page, choice)).toBeChecked();
  }
  await expect(page.getByText('Level 10 and above')).toBeVisible();
  await page
    .getByText(/not affiliated with or endorsed by Wazuh Inc/)
    .scrollIntoViewIfNeeded();
  await expect(page.getByText(`Version ${version}`)).toBeInViewport();
  await expect(page.getByTestId('insecure-banner')).toBeInViewport();
  await checkAccessibility();
});

test('check 10: Reset Defaults, confirmed twice and during a request, leaves a fresh install', async ({
  page,
  connect,
  device,
  openTab,
  standIns,
  checkAccessibility,
}) => {
  await connect({
    beforeLaunch: () =>
      device.sql(
        "UPDATE preferences SET biometric_lock = 1, appearance = 'dark'",
      ),
  });
  const stored = expect.arrayContaining([
    'endpoints',
    'inbox_items',
    'daily_snapshots',
    'group_history',
  ]);
  await expect.poll(() => filledTables(device)).toEqual(stored);

  const release = standIns.indexer.faults.hold();
  standIns.indexer.log.length = 0;
  await page.reload();
  await expect.poll(() => standIns.indexer.log.length).toBeGreaterThan(0);

  await openTab('Settings');
  await button(page, 'Reset Defaults').click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await checkAccessibility();
  await doubleTap(button(page, 'Continue'));
  await button(page, 'Cancel').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  expect(await filledTables(device)).toEqual(stored);

  await button(page, 'Reset Defaults').click();
  await button(page, 'Continue').click();
  // In one step, so that no request can slip in between the count and the tap.
  const requests = await button(page, 'Erase').evaluate(async erase => {
    const sent = [...(await window.preview).device.observed().requests];
    erase.click();
    return sent;
  });
  await expectFreshInstall(page, device);

  release();
  expect(await device.observed()).toMatchObject({
    requests,
    hiddenInSwitcher: false,
  });
  expect(
    await device.sql('SELECT biometric_lock, appearance FROM preferences'),
  ).toEqual([[0, 'system']]);
  await page.reload();
  await expectFreshInstall(page, device);
});

test('stored data that cannot be opened is kept until the user resets, and a failed reset says so', async ({
  page,
  connect,
  device,
  checkAccessibility,
}) => {
  await connect({ beforeLaunch: () => device.set({ keychainBroken: true }) });
  await expect(heading(page, 'The keychain cannot be read')).toBeVisible();
  await checkAccessibility();

  await device.set({ keychainBroken: false });
  await device.sql('DELETE FROM preferences');
  await button(page, 'Retry').click();
  await expect(heading(page, 'Stored data cannot be opened')).toBeVisible();

  await device.sql('INSERT INTO preferences DEFAULT VALUES');
  await device.set({ network: 'none' });
  await button(page, 'Retry').click();
  await expect(page.getByRole('tab', { name: 'Hosts' })).toBeVisible();

  await device.sql('PRAGMA user_version = 99');
  await page.reload();
  await expect(
    heading(page, 'Stored data is from a newer version'),
  ).toBeVisible();
  expect(await filledTables(device)).toContain('endpoints');

  await device.set({ keychainBroken: true });
  await reset(page);
  await expect(heading(page, 'The reset did not finish')).toBeVisible();
  await device.set({ keychainBroken: false });
  await button(page, 'Retry').click();
  await expectFreshInstall(page, device);
});

test('a screen that cannot be drawn offers a way back', async ({
  page,
  connect,
  device,
  openTab,
  pageConsole,
}) => {
  await connect({
    beforeLaunch: () => device.sql("UPDATE preferences SET host_sort = 'null'"),
  });
  await openTab('Hosts');
  await page.getByRole('button', { name: 'Start again' }).click();
  await expect(page.getByText('Manager healthy')).toBeVisible();
  expect(pageConsole.problems.splice(0).join()).toContain('TypeError');
});
