import { LOGINS } from '../../dev/logins';
import { expect, test } from '../support/browser';
import { connectionForm } from './connectionForm';

test.use({ environment: { fleetSize: 20, alerts: 20, findings: 20 } });

const dashboard = page =>
  page.getByRole('tab', { name: 'Dashboard', selected: true });

test('check 1: a fresh install opens Onboarding, with no tabs', async ({
  page,
  launch,
  device,
  checkAccessibility,
}) => {
  const form = connectionForm(page);
  await launch();
  await expect(
    page.getByRole('heading', { name: 'Connect to your Wazuh' }),
  ).toBeVisible();
  await expect(page.getByRole('tab')).toHaveCount(0);
  await expect(form.button('Save')).toBeDisabled();
  await expect(page.getByText('To save, test the connection')).toBeVisible();

  await form.field('Manager URL').fill('http://10.0.0.1.example.com');
  await form.field('Manager password').fill('5 €');
  await form.press('Test');
  await expect(page.getByText('Plain http is allowed only for')).toBeVisible();
  await expect(
    page.getByText('The manager cannot take a character'),
  ).toBeVisible();
  await expect(form.field('Manager password')).toHaveValue('5 €');
  expect((await device.observed()).requests).toEqual([]);
  await checkAccessibility();
});

test('check 2: a wrong manager password is rejected, and Save stays disabled', async ({
  page,
  launch,
  standIns,
}) => {
  const form = connectionForm(page);
  await launch();
  await form.fill('Manager', { url: standIns.manager.url, password: 'wrong' });
  await form.fill('Indexer', standIns.indexer);
  await form.press('Test');
  await expect(form.says('manager', 'Credentials rejected')).toBeInViewport();
  await expect(form.says('indexer', 'OK')).toBeVisible();
  await expect(form.button('Save')).toBeDisabled();
  expect(standIns.manager.requests('/authenticate')).toHaveLength(1);

  await form.fill('Manager', standIns.manager);
  await form.press('Test');
  await expect(form.button('Save')).toBeEnabled();
  await form.field('Manager password').fill('changed since');
  await expect(form.button('Save')).toBeDisabled();
});

test('check 3: "Allow insecure" lets a self-signed indexer pass, and only the indexer', async ({
  page,
  launch,
  standIns,
  openTab,
}) => {
  const form = connectionForm(page);
  standIns.indexer.setCertificate('selfSigned');
  await launch();
  await form.fill('Manager', standIns.manager);
  await form.fill('Indexer', standIns.indexer);
  await form.press('Test');
  await expect(form.says('indexer', 'Untrusted certificate')).toBeInViewport();
  await expect(form.button('Save')).toBeDisabled();
  expect(standIns.indexer.log).toEqual([]);

  standIns.manager.setCertificate('selfSigned');
  await form.field('Allow insecure (indexer)').check();
  await form.press('Test');
  await expect(form.says('indexer', 'OK')).toBeVisible();
  await expect(form.says('manager', 'Untrusted certificate')).toBeVisible();

  standIns.manager.setCertificate('trusted');
  await form.press('Test');
  await form.press('Save');
  await expect(dashboard(page)).toBeVisible();

  await test.step('turning it off can be saved although the test fails', async () => {
    await openTab('Settings');
    await page.getByTestId('insecure-banner').click();
    await form.field('Allow insecure (indexer)').uncheck();
    await form.press('Test');
    await expect(form.says('indexer', 'Untrusted certificate')).toBeVisible();
    standIns.indexer.log.length = 0;
    await form.press('Save');
    await expect(
      page.getByText('Indexer · Untrusted certificate'),
    ).toBeVisible();
    await expect(page.getByTestId('insecure-banner')).toHaveCount(0);
    await expect(page.getByText('Manager · Connected')).toBeVisible();
    await expect(page.getByText('Certificate trusted by')).toHaveCount(1);
    expect(standIns.indexer.log).toEqual([]);
  });
});

test('a stock manager is reached by trusting its certificate, with the indexer skipped', async ({
  page,
  launch,
  standIns,
  device,
  checkAccessibility,
}) => {
  const form = connectionForm(page);
  const { manager, certificates } = standIns;
  manager.setCertificate('selfSigned');
  await launch();

  await form.field('Manager URL').fill('127.0.0.1');
  await form.press('Use port 55000');
  await expect(form.field('Manager URL')).toHaveValue(
    'https://127.0.0.1:55000',
  );
  await form.press('Use the manager’s host');
  await expect(form.field('Indexer URL')).toHaveValue('https://127.0.0.1:9200');
  await form.press('Skip the indexer for now');

  const { username, password } = LOGINS.manager.accented;
  await form.fill('Manager', {
    url: ` ${manager.url.toUpperCase()}/ `,
    username: `${username} `,
    password,
  });
  await expect(page.getByText(`Will use ${manager.url}`)).toBeVisible();
  await form.press('Advanced (manager)');
  await form.press('Add a header');
  await form.field('Manager header 1 name').fill('Authorization');
  await form.field('Manager header 1 value').fill('proxy-secret');
  await form.press('Test');
  await expect(
    page.getByText('Bartizan sets this header itself'),
  ).toBeVisible();
  await form.field('Manager header 1 name').fill('X-Access');
  await form.press('Test');

  await form.press('Review certificate');
  const sheet = page.getByRole('dialog');
  await expect(sheet).toContainText('CN=wazuh.com');
  expect(
    (await sheet.innerText()).replace(/[:\n]/g, '').toLowerCase(),
  ).toContain(certificates.selfSigned.sha256);
  await form.press('Copy command');
  expect((await device.observed()).clipboard).toContain(
    `openssl s_client -connect 'localhost:${manager.port}'`,
  );
  await checkAccessibility();
  expect(manager.log).toEqual([]);

  await form.press('Trust this certificate');
  await expect(form.says('manager', 'OK')).toBeVisible();
  expect(manager.log[0].headers['x-access']).toBe('proxy-secret');
  await form.press('Save');
  await expect(dashboard(page)).toBeVisible();
  await page.reload();
  await expect(dashboard(page)).toBeVisible();
  expect(manager.requests('/authenticate')).toHaveLength(1);
});

test('refused local network access links to system settings, and is tried again on return', async ({
  page,
  launch,
  standIns,
  device,
}) => {
  const form = connectionForm(page);
  await launch();
  await device.set({ transportFailure: 'local_network_denied' });
  await form.fill('Manager', standIns.manager);
  await form.press('Test');
  await form.press('Open system settings');
  expect((await device.observed()).systemSettingsOpened).toBe(1);

  await device.set({ presence: 'background', transportFailure: undefined });
  await device.set({ presence: 'active' });
  await expect(form.says('manager', 'OK')).toBeVisible();
});

test('turning "Allow insecure" off during a test stops it before the login', async ({
  page,
  launch,
  standIns,
}) => {
  const form = connectionForm(page);
  const { manager, indexer } = standIns;
  const release = manager.faults.hold();
  const releaseIndexer = indexer.faults.hold();
  await launch();
  await form.fill('Manager', manager);
  await form.fill('Indexer', indexer);
  await form.field('Allow insecure (manager)').check();
  await form.press('Test');
  await expect.poll(() => manager.log.length).toBe(1);

  await form.field('Allow insecure (manager)').uncheck();
  release();
  releaseIndexer();
  await expect(form.says('indexer', 'OK')).toBeVisible();
  expect(manager.log).toHaveLength(1);
});

test.describe('over plain http', () => {
  test.use({
    environment: {
      fleetSize: 3,
      alerts: 0,
      findings: 0,
      manager: { plainHttp: true },
    },
  });

  test('nothing is sent before the warning is accepted', async ({
    page,
    launch,
    standIns,
  }) => {
    const form = connectionForm(page);
    await launch();
    await form.fill('Manager', standIns.manager);
    await form.press('Test');
    await expect(page.getByText('Connect without encryption?')).toBeVisible();
    await form.press('Cancel');
    expect(standIns.manager.log).toEqual([]);

    await form.press('Test');
    await form.press('Use http');
    await expect(form.says('manager', 'OK')).toBeVisible();
    await expect(form.says('manager', 'Not encrypted')).toBeVisible();
  });
});
