import { alertDocument } from '../../dev/environment/alerts';
import { expect, test } from '../support/browser';
import { listsOn } from '../support/lists';

const MINUTE = 60_000;
const HOUR = 60 * MINUTE;
const DB = { id: '002', name: 'db-1' };

const ago = (ms: number) => Date.now() - ms;

test.use({
  environment: {
    agents: [{ name: 'web-1' }, { name: DB.name }],
    alerts: [],
    findings: [],
  },
});

test('check 5: a minimum level of 12 leaves only such alerts, and one opens in full', async ({
  page,
  standIns,
  connect,
  device,
  openTab,
  checkAccessibility,
}) => {
  const { button, radio, rows, text, choose, scrollBy } = listsOn(page);
  const megabyte = 'x'.repeat(1_000_000);
  const manyKeys = Object.fromEntries(
    Array.from({ length: 5000 }, (_, n) => [`k${1000 + n}`, n]),
  );
  standIns.indexer.state.alerts = [
    ...[0, 5, 11, 12, 14, 16].map(level =>
      alertDocument({ level, timestamp: ago((2 + level) * HOUR) }),
    ),
    alertDocument({ level: 15, timestamp: ago(30 * HOUR) }),
    alertDocument({
      level: 13,
      ruleId: '5712',
      host: DB,
      fields: {
        data: { srcip: '203.0.113.9' },
        full_log: megabyte,
        wide: manyKeys,
      },
    }),
  ];
  await connect();
  await openTab('Alerts');

  await expect(radio('24h')).toBeChecked();
  await expect(text(/^7 alerts/)).toBeVisible();
  await expect(rows('alert').nth(1)).toHaveText(/^0sshd.*Low$/);
  await choose('Level', '12');
  await expect(rows('alert').getByRole('img')).toHaveText([
    '13',
    '12',
    '14',
    '16',
  ]);
  await expect(rows('alert').last()).toContainText('Critical');
  await checkAccessibility();

  await rows('alert').first().click();
  await expect(button('Rule ID: 5712. Copy')).toBeVisible();
  await expect(text(/^Full event · 5,0\d\d fields/)).toBeVisible();
  await checkAccessibility();
  await scrollBy(400);
  await button('data.srcip: 203.0.113.9. Copy').click();
  expect((await device.observed()).clipboard).toBe('203.0.113.9');
  await text('Tap to copy all 1,000,000 characters').click();
  expect((await device.observed()).clipboard).toHaveLength(megabyte.length);
  expect(await page.getByTestId('event-field').count()).toBeLessThan(100);

  await button('Back').click();
  standIns.indexer.state.alerts = [];
  await rows('alert').last().click();
  await expect(text('This alert is no longer in the indexer')).toBeVisible();
  await button('Mark reviewed').click();
  await expect(button('Unmark')).toBeVisible();

  await button('Back').click();
  await device.set({ network: 'none' });
  await rows('alert').nth(1).click();
  await expect(button('Mark reviewed')).toBeVisible();
  await expect(text('You are offline')).toBeVisible();
});

test('alerts are narrowed by text, rule and host, and bad input is explained', async ({
  page,
  standIns: { indexer },
  connect,
  openTab,
}) => {
  const { button, rows, text, pickHost } = listsOn(page);
  const search = page.getByLabel('Search alerts');
  const searches = () => indexer.requests(({ body }) => /"phrase"/.test(body));
  indexer.state.alerts = [
    alertDocument({ description: 'Disk *full* on /var', ruleId: '531' }),
    alertDocument({ description: 'Disk is fuller', ruleId: '532', host: DB }),
    alertDocument({ fields: { full_log: 'kernel: disk error' } }),
  ];
  await connect();
  await openTab('Alerts');
  await expect(rows('alert')).toHaveCount(3);

  await page.clock.install();
  await page.clock.pauseAt(Date.now() + MINUTE);
  await search.pressSequentially('  *FULL* ');
  await page.clock.resume();
  await expect(rows('alert')).toHaveText([/Disk \*full\*/]);
  await search.fill('a'.repeat(101));
  await search.press('Enter');
  await expect(text('can have up to 100 characters')).toBeVisible();
  await button('Clear search').click();
  await expect(rows('alert')).toHaveCount(3);
  expect(searches()).toHaveLength(1);

  await button('Rule').click();
  await page.getByLabel('Rule ID').fill('53x');
  await button('Apply').click();
  await expect(text('A rule ID is one number')).toBeVisible();
  await page.getByLabel('Rule ID').fill(' 531 ');
  await page.getByLabel('Rule ID').press('Enter');
  await expect(rows('alert')).toHaveText([/Rule 531/]);

  await pickHost(DB.name);
  await expect(text('No alerts match')).toBeVisible();
  await button('Clear filters').click();
  await expect(rows('alert')).toHaveCount(3);

  indexer.state.expensiveQueries = false;
  await search.fill('disk');
  await expect(text('A narrower search')).toBeVisible();
  await expect(rows('alert')).toHaveCount(1);
});

test('the period stays fixed while paging and after a failed refresh', async ({
  page,
  standIns: { indexer },
  connect,
  openTab,
}) => {
  const { button, radio, rows, text, scrollBy } = listsOn(page);
  const arrive = (description: string) =>
    indexer.state.alerts.push(
      alertDocument({ level: 12, description, timestamp: Date.now() }),
    );
  const openHighAlerts = async () => {
    await openTab('Dashboard');
    await page.getByRole('button', { name: /High alerts/i }).click();
  };
  indexer.state.alerts = [
    alertDocument({ level: 15 }),
    ...Array.from({ length: 70 }, (_, n) =>
      alertDocument({
        level: 12,
        description: `Event ${n + 1}.`,
        timestamp: ago(HOUR + n * MINUTE),
      }),
    ),
  ];
  await connect();
  await expect(text(/^70$/)).toBeVisible();
  await expect(text(/^Newest alert .* ago/)).toBeVisible();

  arrive('After the count');
  await openHighAlerts();
  await expect(text(/^70 alerts/)).toBeVisible();
  await expect(radio('24h')).toBeChecked();
  await button('Remove Up to level 14').click();
  await expect(text(/^72 alerts/)).toBeVisible();

  await page.getByLabel('Search alerts').fill('nothing like it');
  await expect(text('No alerts match')).toBeVisible();
  await openHighAlerts();
  await expect(page.getByLabel('Search alerts')).toHaveValue('');
  await expect(text(/^70 alerts/)).toBeVisible();

  await expect(async () => {
    await scrollBy(10_000);
    await expect(text('Event 70.')).toBeVisible({ timeout: 500 });
  }).toPass();
  await scrollBy(-20_000);

  indexer.state.failedShard = true;
  await button('Refresh').click();
  await expect(text('Not refreshed since')).toBeVisible();
  await expect(text('Event 1.')).toBeVisible();
  await expect(text(/^70 alerts/)).toBeVisible();

  indexer.state.failedShard = false;
  await button('Retry').first().click();
  await expect(text(/^71 alerts/)).toBeVisible();
  arrive('After the refresh');
  await button('Refresh').click();
  await expect(text('After the refresh')).toBeInViewport();

  indexer.state.missingIndex.alerts = true;
  await radio('7d').click();
  await expect(button('Retry')).toBeVisible();
  await expect(rows('alert')).toHaveCount(0);
  await expect(text(/^\d+ alerts/)).toHaveCount(0);
});
