import { INVENTORY } from '../../dev/environment/inventory';
import { expect, test } from '../support/browser';
import { hostsList } from './hostsList';

test.use({ environment: { alerts: 0, findings: 0 } });

test('a host shows its summary and inventory, or why it has none', async ({
  page,
  standIns: { manager },
  connect,
  device,
  openTab,
  checkAccessibility,
}) => {
  const { row, search, choice, button, text } = hostsList(page);
  const entries = page.getByTestId('inventory-row');
  async function open(name) {
    await search.fill(name);
    await row(name).click();
  }
  await connect();
  await openTab('Hosts');

  await open('db-1');
  await expect(text(/^Went silent [23] h ago/)).toBeVisible();
  await expect(
    text(/^Last keep-alive .+\. Marked disconnected .+\.$/),
  ).toBeVisible();
  await button('IP: 10.0.1.2. Copy').click();
  expect((await device.observed()).clipboard).toBe('10.0.1.2');
  await button('More details').click();
  await expect(button('Configuration: In sync. Copy')).toBeVisible();
  await button('Back').click();

  await open('web-1');
  const packages = INVENTORY.packages(manager.state.agents[0]);
  expect(packages.length).toBeGreaterThan(500);
  await choice('Packages').click();
  await page
    .getByLabel(`Search ${packages.length.toLocaleString('en')} packages`)
    .fill(packages.at(-1).name.toUpperCase());
  await expect(entries.first()).toContainText(packages.at(-1).name);
  await choice('Ports').click();
  await expect(entries.first()).toHaveText(/:22.*sshd.*listening/);
  await checkAccessibility();
  await button('Back').click();

  await open('spare-laptop');
  await expect(text('No inventory yet')).toBeVisible();
  const { policies } = manager.state.accounts.readonly;
  delete policies['syscollector:read'];
  await choice('Hardware').click();
  await expect(text('No permission to read inventory')).toBeVisible();
  await button('Back').click();

  manager.state.agents = [];
  await open('DC01');
  await expect(text('No longer enrolled')).toBeVisible();
});

test('rotating keeps the selected host', async ({
  page,
  connect,
  openTab,
  checkAccessibility,
}) => {
  const { row, search, button } = hostsList(page);
  const title = name => page.getByRole('heading', { name });
  await connect();
  await openTab('Hosts');
  await search.fill('till');
  await row('till-2').click();
  await expect(button('Back')).toBeVisible();

  await page.setViewportSize({ width: 1024, height: 700 });
  await expect(button('Back')).toBeHidden();
  await expect(title('till-2')).toBeVisible();
  await row('till-3').click();
  await expect(title('till-3')).toBeVisible();
  await checkAccessibility();

  await page.setViewportSize({ width: 700, height: 1024 });
  await expect(button('Back')).toBeVisible();
  await expect(title('till-3')).toBeVisible();
  await button('Back').click();
  await expect(search).toHaveValue('till');
});
