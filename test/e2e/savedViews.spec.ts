import { alertDocument } from '../../dev/environment/alerts';
import { vulnerabilityDocument } from '../../dev/environment/findings';
import { expect, test } from '../support/browser';
import { listsOn } from '../support/lists';

const DB = { id: '002', name: 'db-1' };

test.use({
  environment: {
    agents: [{ name: 'web-1' }, { name: DB.name }],
    alerts: [],
    findings: [],
  },
});

test('check 6: a saved view brings back its filters and sort', async ({
  page,
  standIns: { manager, indexer },
  connect,
  openTab,
  checkAccessibility,
}) => {
  const { button, radio, rows, text, choose, pickHost, saveView } =
    listsOn(page);
  const levels = rows('alert').getByRole('img');
  const search = page.getByLabel('Search alerts');
  async function sortBy(field: string) {
    await choose('Sort', field);
    await button('Close').click();
  }
  indexer.state.alerts = [
    ...[3, 12, 15].map(level =>
      alertDocument({ level, timestamp: Date.now() - level * 1000 }),
    ),
    alertDocument({ level: 14, description: 'Disk full' }),
  ];
  indexer.state.findings = [
    vulnerabilityDocument(),
    vulnerabilityDocument({ host: DB }),
  ];
  await connect();

  await openTab('Alerts');
  await choose('Level', '12');
  await sortBy('Level');
  await search.fill('login');
  await expect(levels).toHaveText(['15', '12']);
  await button('Saved views').click();
  await saveView('Crit 24h');

  await radio('7d').click();
  await choose('Level 12+', '0');
  await sortBy('Time');
  await button('Clear search').click();
  await expect(levels).toHaveText(['3', '12', '15', '14']);
  await button('Saved views').click();
  await saveView(' crit 24H ');
  await expect(text('already has a view with that name')).toBeVisible();
  await checkAccessibility();

  await radio('Crit 24h').click();
  await expect(levels).toHaveText(['15', '12']);
  await expect(radio('24h')).toBeChecked();
  await expect(button('Level 12+')).toBeVisible();
  await expect(search).toHaveValue('login');
  await expect(text(/^Crit 24h · 2 alerts/)).toBeVisible();

  await test.step('a view outlives its host and a relaunch', async () => {
    await openTab('Vulnerabilities');
    await radio('By CVE').click();
    await pickHost(DB.name);
    await expect(rows('vuln')).toHaveCount(1);
    await button('Saved views').click();
    await expect(radio('Crit 24h')).toHaveCount(0);
    await saveView('Database');
    await expect(text(/^Database · 1 CVE/)).toBeVisible();

    manager.state.agents.pop();
    indexer.state.findings.pop();
    await page.reload();
    await openTab('Vulnerabilities');
    await choose('Saved views', 'Database');
    await expect(radio('By CVE')).toBeChecked();
    await expect(button('db-1')).toBeVisible();
    await expect(text('No vulnerabilities match')).toBeVisible();
  });

  await test.step('Settings renames and deletes views', async () => {
    await openTab('Settings');
    await button('Rename Crit 24h').click();
    await page.getByLabel('View name').fill('Night shift');
    await button('Rename').click();
    await button('Delete Database').click();
    await button('Delete').click();
    await expect(page.getByTestId('saved-view')).toHaveText([
      /^Night shiftAlerts, last 24 hours · Level 12\+ · “login” · Highest/,
    ]);
  });
});
