import { LOGINS } from '../../dev/logins';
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
  await expect(page.getByTestId('host-row')).toHaveCount(2);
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
