import { makeAgent } from '../../dev/environment/agent';
import { alertDocument } from '../../dev/environment/alerts';
import { INVENTORY } from '../../dev/environment/inventory';
import { LOGINS } from '../../dev/logins';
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
  await expect(text(/^Last changed/)).toBeVisible();
  await checkAccessibility();
  await choice('Processes').click();
  await entries.filter({ hasText: '/sshd' }).click();
  await button('Copy command').click();
  expect((await device.observed()).clipboard).toMatch(/^\/.*sshd$/);
  await button('Close').click();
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

test('rotating keeps the selected host, its tab and its search', async ({
  page,
  connect,
  openTab,
  checkAccessibility,
}) => {
  const { row, search, choice, button } = hostsList(page);
  const title = name => page.getByRole('heading', { name });
  await connect();
  await openTab('Hosts');
  await search.fill('till');
  await row('till-2').click();
  await choice('Processes').click();
  await page.getByLabel(/^Search \d+ processes/).fill('sshd');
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
  await expect(page.getByTestId('inventory-row')).toHaveText([/sshd/]);
  await button('Back').click();
  await expect(search).toHaveValue('till');
});

test('looking up one package on host after host costs two requests each', async ({
  page,
  standIns: { manager, indexer },
  connect,
  openTab,
}) => {
  const { row, choice, button } = hostsList(page);
  await connect();
  await openTab('Hosts');
  await row('till-1').click();
  await choice('Packages').click();
  await page.getByLabel(/^Search \d+ packages/).fill('openssl');
  for (const name of ['Alerts', 'Inventory']) {
    await page
      .getByRole('tablist')
      .filter({ hasText: 'Inventory' })
      .getByRole('tab', { name })
      .click();
  }

  for (const name of ['till-2', 'till-3']) {
    await button('Back').click();
    manager.log.length = indexer.log.length = 0;
    await row(name).click();
    await expect(page.getByTestId('inventory-row')).toHaveText([/openssl/]);
    expect(manager.log).toHaveLength(2);
    expect(indexer.requests(({ body }) => body.includes(name))).toEqual([]);
  }
});

test('on the smallest phone a host opens before any reply, and each tab brings its content or error into view', async ({
  page,
  standIns: { manager, indexer },
  connect,
  openTab,
}) => {
  const { row, choice, text } = hostsList(page);
  const tabs = page.getByRole('tablist').filter({ hasText: 'Inventory' });
  await page.setViewportSize({ width: 320, height: 568 });
  await indexer.stop();
  await connect();
  await openTab('Hosts');
  const release = manager.faults.hold(/agents_list|syscollector/);
  await row('till-1').click();
  await expect(text(/^Went silent 4\d min ago/)).toBeVisible();
  release();

  await choice('Ports').click();
  await expect(page.getByTestId('inventory-row').first()).toBeInViewport({
    ratio: 1,
  });
  for (const name of ['Alerts', 'Vulnerabilities']) {
    await tabs.getByRole('tab', { name }).click();
    await expect(text('Connection refused')).toBeInViewport({ ratio: 1 });
  }
});

test('on a tablet a row and its detail agree, through a return, a deletion and a reused ID', async ({
  page,
  standIns: { manager, indexer },
  connect,
  openTab,
}) => {
  const { row, button, text } = hostsList(page);
  const { agents } = manager.state;
  indexer.state.alerts.push(
    alertDocument({
      host: { id: '011', name: 'till-3' },
      description: 'Of the old host',
    }),
    alertDocument({
      host: { id: '002', name: 'laptop' },
      description: 'Before enrolling again',
    }),
  );
  await page.setViewportSize({ width: 1024, height: 768 });
  await connect();
  await openTab('Hosts');
  await expect(text(/^48 hosts/)).toBeVisible();
  await expect(button('Refresh')).not.toHaveAttribute('aria-busy', 'true');
  agents.splice(
    8,
    3,
    makeAgent({ id: '009', name: 'till-1', status: 'pending' }),
    makeAgent({ id: '011', name: 'laptop', status: 'disconnected' }),
  );

  await row('till-1').click();
  await expect(row('till-1')).toContainText('Pending');
  await row('till-2').click();
  await expect(text('No longer enrolled')).toBeVisible();
  await expect(row('till-2')).toHaveCount(0);
  await row('till-3').click();
  await expect(
    text(/^ID 011 now belongs to another host, laptop/),
  ).toBeVisible();
  await expect(text(/^No inventory$/)).toBeVisible();

  await row('laptop').click();
  await page
    .getByRole('tablist')
    .filter({ hasText: 'Inventory' })
    .getByRole('tab', { name: 'Alerts' })
    .click();
  await expect(text(/^0 alerts/)).toBeVisible();
  await button(/Alerts under its earlier ID 002/).click();
  await expect(text('Before enrolling again')).toBeVisible();
});

test('a worker’s alert does not open the master, and one host’s saved view does not head another’s list', async ({
  page,
  standIns: { indexer },
  connect,
  device,
  openTab,
}) => {
  const { row, button, text } = hostsList(page);
  indexer.state.alerts.push(
    alertDocument({ host: { id: '000', name: 'worker-2' } }),
  );
  const filters = JSON.stringify({
    range: '24h',
    agentId: '003',
    agentName: 'db-1',
  });
  await connect({
    beforeLaunch: () =>
      device.sql(
        `INSERT INTO saved_views (id, screen, name, filters, sort, created_at) VALUES ('a', 'alerts', 'db-1 alerts', '${filters}', '{"field":"time","dir":"desc"}', '2027-01-01')`,
      ),
  });
  await openTab('Alerts');
  await page.getByTestId('alert-row').click();
  await button(/worker-2 · 000/).click();
  await expect(text('This is a manager node')).toBeVisible();
  await expect(text('Inventory not available')).toBeVisible();

  await openTab('Hosts');
  await row('db-1').click();
  await page
    .getByRole('tablist')
    .filter({ hasText: 'Inventory' })
    .getByRole('tab', { name: 'Alerts' })
    .click();
  await expect(text(/^db-1 alerts · 0 alerts/)).toBeVisible();
  await button('Back').click();
  await row('till-1').click();
  await expect(text(/^0 alerts/)).toBeVisible();
});

test.describe('in a large fleet', () => {
  test.use({ environment: { alerts: 0, findings: 0, fleetSize: 5000 } });

  test('a selected host that is deleted is not put back by its detail', async ({
    page,
    standIns: { manager },
    connect,
    openTab,
  }) => {
    const { row, search, button, text } = hostsList(page);
    await page.setViewportSize({ width: 1024, height: 768 });
    await connect();
    await openTab('Hosts');
    await expect(text(/^5,000 hosts/)).toBeVisible();
    await search.fill('DC01');
    await row('DC01').click();
    await expect(text(/^Scanned/)).toBeVisible();
    await expect(button('Refresh').first()).not.toHaveAttribute(
      'aria-busy',
      'true',
    );
    manager.state.agents.splice(3, 1);
    manager.log.length = 0;
    await button('Refresh').first().click();
    await expect(text('No longer enrolled')).toBeVisible();
    await expect(text(/^4,999 hosts/)).toBeVisible();
    await expect(button('Refresh').first()).not.toHaveAttribute(
      'aria-busy',
      'true',
    );
    await expect(row('DC01')).toHaveCount(0);
    expect(manager.requests('q=id!=000&sort=id')).toEqual([]);
  });
});

test('an account that is limited to groups is told that a host may be gone', async ({
  page,
  standIns: { manager },
  connect,
  openTab,
}) => {
  const { row, button, text } = hostsList(page);
  await connect({ manager: LOGINS.manager.oneGroup });
  await openTab('Hosts');
  await expect(text(/^It may read the hosts in group/)).toBeVisible();
  await expect(button('Refresh')).not.toHaveAttribute('aria-busy', 'true');
  manager.state.agents.shift();
  await row('web-1').click();
  await expect(
    text('No longer enrolled, or outside this account’s groups'),
  ).toBeVisible();
  await expect(text(/^No permission/)).toHaveCount(0);
});
