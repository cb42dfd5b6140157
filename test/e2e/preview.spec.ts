import { LOGINS } from '../../dev/logins';
import { servePreview } from '../../dev/preview/built';
import { createStage } from '../../dev/scenarios';
import { expect, test } from '../support/browser';

test.use({
  environment: {
    agents: [{ name: 'web-1' }, { name: 'db-1', status: 'disconnected' }],
  },
});

test('the stand-in device keeps a connection across a reload', async ({
  page,
  context,
  standIns,
  connect,
  device,
  openTab,
  checkAccessibility,
}) => {
  await connect({ indexer: false });
  await device.set({ biometrics: 'notEnrolled' });
  await page.reload();
  await openTab('Hosts');
  await expect(
    page.getByRole('tab', { name: 'Hosts', selected: true }),
  ).toBeVisible();
  await checkAccessibility();

  const { password } = LOGINS.manager.readonly;
  expect(await device.sql('SELECT url FROM endpoints')).toEqual([
    [standIns.manager.url],
  ]);
  expect(JSON.stringify(await device.keychainItems())).toContain(password);
  expect(
    await page.evaluate(() => JSON.stringify([localStorage, sessionStorage])),
  ).not.toContain(password);

  await context.setOffline(true);
  await expect
    .poll(() => device.conditions())
    .toMatchObject({ biometrics: 'notEnrolled', network: 'none' });
});

test('the dev panel connects, resizes and changes the scenario', async ({
  page,
  standIns,
}) => {
  const preview = await servePreview('development', createStage(standIns));
  await page.setViewportSize({ width: 1400, height: 900 });
  await page.goto(preview.url);
  await page.getByRole('button', { name: 'Connect to the stand-ins' }).click();
  const app = page.frameLocator('iframe');
  await expect(app.getByRole('tab', { name: 'Hosts' })).toBeVisible();

  await page.getByLabel('Size').selectOption('Tablet');
  await expect(app.locator('html')).toHaveJSProperty('clientWidth', 1024);

  await page.getByLabel('Scenario').selectOption('Wazuh 5.0');
  await expect.poll(() => standIns.manager.state.version).toBe('5.0.0');
  await page.close();
  await preview.stop();
});
