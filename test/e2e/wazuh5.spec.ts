import { alertDocument } from '../../dev/environment/alerts';
import { vulnerabilityDocument } from '../../dev/environment/findings';
import { expect, test } from '../support/browser';
import { listsOn } from '../support/lists';

const alert = (level, description) =>
  alertDocument({ level, description, ruleId: String(100 + level) });

test.use({
  environment: {
    version: '5.0.0',
    agents: [{ name: 'web-1' }, { name: 'legacy-1', version: '4.14.7' }],
    alerts: [
      alert(15, 'Trail erased'),
      alert(10, 'Many refusals'),
      alert(3, 'Job ran'),
    ],
    findings: [vulnerabilityDocument()],
  },
});

test('levels are words, and informational alerts are counted and listed', async ({
  page,
  connect,
  openTab,
}) => {
  const { button, rows, text, choose } = listsOn(page);
  await connect();
  await button('1 Informational alerts').click();
  await expect(rows('alert')).toHaveText([/Job ran.*Informational/]);

  await button('Remove Up to Informational').click();
  await choose('Level', 'Medium');
  await expect(button('Medium and above')).toBeVisible();
  await expect(rows('alert')).toHaveCount(2);
  await expect(page.getByLabel(/^Level \d/)).toHaveCount(0);
  await page.getByLabel('Search alerts').fill('trail');
  await expect(rows('alert')).toHaveCount(1);
  await expect(text(/does not index the raw log/)).toBeVisible();

  await openTab('Settings');
  await expect(button('Alerts to add: High and above')).toBeVisible();
  await openTab('Inbox');
  await expect(page.getByTestId('inbox-row')).toHaveText([
    /Trail erased/,
    /openssl/,
  ]);
  await expect(text(/Level \d/)).toHaveCount(0);
});

test('a 4.x agent’s inventory and vulnerabilities are unknown, never none', async ({
  page,
  device,
  connect,
  openTab,
}) => {
  const { button, radio, text, tab } = listsOn(page);
  await connect();
  await expect(text('One agent is not scanned')).toBeVisible();
  await openTab('Hosts');
  await page.getByTestId('host-row').filter({ hasText: 'web-1' }).click();
  await radio('Packages').click();
  await expect(page.getByTestId('inventory-row').first()).toBeVisible();

  await button('Back').click();
  await page.getByTestId('host-row').filter({ hasText: 'legacy-1' }).click();
  await expect(text('One agent is not scanned')).toBeVisible();
  await tab('Vulnerabilities').first().click();
  await expect(text('None in what could be read')).toBeVisible();
  await expect(text('One agent is not scanned')).toBeVisible();

  await openTab('Inbox');
  await expect(text('One agent is not scanned')).toBeVisible();
  await page.getByTestId('inbox-row').filter({ hasText: 'openssl' }).click();
  await expect(text('Highest severity')).toBeVisible();
  await expect(text('One agent is not scanned')).toBeVisible();
  expect(await device.sql('SELECT vuln_critical FROM daily_snapshots')).toEqual(
    [[null]],
  );
});

test('without an indexer, inventory says that it needs one', async ({
  page,
  connect,
  openTab,
}) => {
  await connect({ indexer: false });
  await openTab('Hosts');
  await page.getByTestId('host-row').first().click();
  await expect(page.getByText('Inventory needs the indexer')).toBeVisible();
});

test('an upgrade behind the same addresses needs no reset, and a view that cannot apply says so', async ({
  page,
  standIns: { manager, indexer },
  connect,
  openTab,
  device,
}) => {
  const { button, rows, text, choose } = listsOn(page);
  manager.state.version = '4.14.7';
  indexer.state.generation = 4;
  await connect({
    beforeLaunch: () =>
      device.sql(`INSERT INTO saved_views VALUES ('v', 'alerts', 'Refusals',
        '{"range":"24h","ruleId":"110","minLevel":10}', '{"field":"time","dir":"desc"}', '2027-01-01')`),
  });
  await expect(button('1 Low alerts')).toBeVisible();

  manager.state.version = '5.0.0';
  indexer.state.generation = 5;
  await page.reload();
  await expect(button('1 Informational alerts')).toBeVisible();
  await openTab('Alerts');
  await expect(rows('alert')).toHaveCount(3);
  await choose('Saved views', 'Refusals');
  await expect(text('This rule filter cannot apply')).toBeVisible();
  await expect(text('This level filter cannot apply exactly')).toBeVisible();
});
