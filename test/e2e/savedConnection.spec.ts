import { LOGINS } from '../../dev/logins';
import { startManager } from '../../dev/servers/startManager';
import { expect, test } from '../support/browser';
import { connectionForm } from './connectionForm';

test.use({
  environment: {
    agents: [{ name: 'web-1' }, { name: 'web-2' }],
    alerts: 20,
    findings: 20,
  },
});

const setupTitle = page =>
  page.getByRole('heading', { name: 'Connection setup' });

test('check 11: an expired token is replaced silently', async ({
  page,
  connect,
  standIns,
  openTab,
}) => {
  await connect();
  await expect(page.getByText('Manager healthy')).toBeVisible();
  standIns.manager.expireTokens();
  await openTab('Hosts');
  await expect(page.getByTestId('host-row')).toHaveCount(2);
  await expect(setupTitle(page)).toHaveCount(0);
  expect(standIns.manager.requests('/authenticate')).toHaveLength(2);
});

test('a rejected login opens setup once, and is tried again only when the user asks', async ({
  page,
  connect,
  standIns,
  openTab,
  device,
}) => {
  const form = connectionForm(page);
  const logins = () => standIns.manager.requests('/authenticate').length;
  standIns.manager.state.reject = 'everything';
  await connect();
  await expect(setupTitle(page)).toBeVisible();
  await expect(page.getByText('refused the saved login')).toBeVisible();

  await form.press('Back');
  await openTab('Hosts');
  await device.set({ presence: 'background' });
  await device.set({ presence: 'active' });
  await expect(form.button('Open connection setup')).toBeVisible();
  expect(logins()).toBe(1);

  await form.press('Retry');
  await expect.poll(logins).toBe(2);
  await expect(form.button('Retry')).toBeVisible();
  await expect(setupTitle(page)).toHaveCount(0);

  await test.step('a sheet does not stay on top of setup', async () => {
    await openTab('Alerts');
    await form.press('Host');
    await form.press('Open connection setup');
    await expect(setupTitle(page)).toBeVisible();
    await expect(page.locator('[aria-modal]')).toHaveCount(0);
    await form.press('Back');
    await openTab('Hosts');
  });

  standIns.manager.state.reject = undefined;
  await form.press('Retry');
  await expect(page.getByTestId('host-row')).toHaveCount(2);
});

test('a changed certificate stops requests until the user keeps both or replaces it', async ({
  page,
  connect,
  standIns,
  openTab,
  device,
}) => {
  const form = connectionForm(page);
  const { manager, certificates } = standIns;
  const pins = async () =>
    JSON.parse(
      (
        await device.sql("SELECT pins FROM endpoints WHERE name = 'manager'")
      )[0][0],
    );
  manager.setCertificate('expired');
  await connect({ manager: { pins: [certificates.selfSigned.sha256] } });
  await openTab('Settings');
  await expect(page.getByText('Manager · Certificate changed')).toBeVisible();
  expect(manager.log).toEqual([]);

  async function review(choice) {
    await form.press('Edit connection');
    await form.press('Test');
    await expect(form.says('manager', 'Certificate changed')).toBeVisible();
    await form.press('Review certificate');
    await expect(page.getByRole('dialog')).toContainText(
      /New SHA-256 fingerprint.*Trusted until now/s,
    );
    await form.press(choice);
    await form.press('Save');
    await expect(page.getByText('Manager · Connected')).toBeVisible();
  }
  await review('Keep both');
  expect(await pins()).toEqual([
    certificates.selfSigned.sha256,
    certificates.expired.sha256,
  ]);
  manager.setCertificate('wrongName');
  await review('Replace the old one');
  expect(await pins()).toEqual([certificates.wrongName.sha256]);

  await form.press('Edit connection');
  await page.getByRole('button', { name: 'Forget certificate' }).click();
  await form.press('Save');
  await expect(page.getByText('Manager · Untrusted certificate')).toBeVisible();
});

test('the saved password, headers and trust do not follow an edited address', async ({
  page,
  connect,
  standIns,
  openTab,
}) => {
  const form = connectionForm(page);
  const other = await startManager({ fleetSize: 3, certificate: 'selfSigned' });
  await connect({
    manager: {
      insecure: true,
      pins: [standIns.certificates.selfSigned.sha256],
      headers: [{ name: 'X-Access', value: 'proxy-secret' }],
    },
  });
  await openTab('Settings');
  await form.press('Edit connection');

  await test.step('a slip of the finger loses nothing', async () => {
    await form.press('Advanced (manager)');
    await expect(form.field('Manager header 1 value')).toHaveValue('');
    await form.press('Add a header');
    await form.field('Manager header 2 name').fill('X-Team');
    await form.field('Manager header 2 value').fill('blue');
    await form.field('Manager URL').fill(other.url);
    await form.field('Manager URL').fill(standIns.manager.url);
    await expect(form.field('Allow insecure (manager)')).toBeChecked();
    await form.press('Test');
    await expect(form.says('manager', 'OK')).toBeVisible();
    expect(standIns.manager.log.at(-1).headers).toMatchObject({
      'x-access': 'proxy-secret',
      'x-team': 'blue',
    });
  });

  await form.field('Manager URL').fill(other.url);
  await form.press('Test');
  await expect(page.getByText('Enter the password.')).toBeVisible();
  await form.field('Manager password').fill(LOGINS.manager.readonly.password);
  await form.press('Test');
  await form.press('Review certificate');
  await form.press('Trust this certificate');
  await expect(form.says('manager', 'OK')).toBeVisible();
  expect(other.log.filter(({ headers }) => headers['x-access'])).toEqual([]);
  await other.stop();

  await form.press('Back');
  await form.press('Discard');
  await expect(page.getByText(standIns.manager.url)).toBeVisible();
});

test('a connection whose secrets are gone asks for them', async ({
  page,
  connect,
  standIns,
  device,
}) => {
  const form = connectionForm(page);
  await connect({
    indexer: false,
    beforeLaunch: () => device.replaceKeychain({}),
  });
  await expect(page.getByText('Enter your login again')).toBeVisible();
  await expect(form.field('Manager URL')).toHaveValue(standIns.manager.url);
  await form.fill('Manager', standIns.manager);
  await form.press('Test');
  await form.press('Save');
  await expect(page.getByRole('tab', { name: 'Hosts' })).toBeVisible();
});
