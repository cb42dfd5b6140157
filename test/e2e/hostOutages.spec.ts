import { expect, test } from '../support/browser';
import { hostsList } from './hostsList';

const MINUTE = 60_000;
const FULL_READ = 'q=id!=000&sort=id&limit=4000';

test.describe('a cluster whose worker died eight minutes ago', () => {
  test.use({
    environment: {
      alerts: 0,
      findings: 0,
      fleetSize: 3000,
      deadNode: 'worker01',
    },
  });

  test('the Dashboard names the node, and its quiet count opens the hosts and their notice', async ({
    page,
    standIns: { manager },
    connect,
    checkAccessibility,
  }) => {
    const { rows, choice, button, text } = hostsList(page);
    Object.assign(manager.state, { cluster: true, missingNodes: ['worker01'] });
    await connect();
    await expect(text('Manager needs attention')).toBeVisible();
    await expect(
      text(/^Node worker01 has left the cluster\. \d+ hosts/),
    ).toBeVisible();
    await checkAccessibility();

    const mend = manager.faults.always(
      { status: 500, body: { title: 'Wazuh Internal Error' } },
      '/cluster/nodes',
    );
    await button('Refresh').click();
    await expect(text('Not every other node could be checked')).toBeVisible();
    await expect(text(/^At .+: Node worker01 has left/)).toBeVisible();
    await expect(text('Manager needs attention')).toBeVisible();
    mend();

    const quiet = button(/^\d+ quiet hosts$/);
    const count = parseInt(await quiet.getAttribute('aria-label'), 10);
    await quiet.click();
    await expect(choice(`Quiet ${count}`)).toBeChecked();
    await button(/hosts went quiet together.*on node.worker01/).click();
    await rows.nth(1).click();
    await page.getByRole('tab', { name: 'Inventory' }).click();
    await expect(text(/worker01/).first()).toBeInViewport();
  });
});

test.describe('a large fleet', () => {
  test.use({ environment: { alerts: 0, findings: 0, fleetSize: 2500 } });

  test('shows rows before any reply, refreshes by its changes, and is read in full once its details are old', async ({
    page,
    standIns: { manager },
    connect,
    openTab,
    passTime,
  }) => {
    const { rows, row, button, text } = hostsList(page);
    const { agents } = manager.state;
    await page.clock.install();
    await connect();
    await expect.poll(() => manager.requests('sort=id').length).toBe(1);
    const release = manager.faults.hold();
    await openTab('Hosts');
    await expect(row('till-1')).toBeVisible();
    release();
    await expect(text(/^2,500 hosts/)).toBeVisible();

    await button(/4 hosts dropped together/).click();
    await expect(rows).toHaveCount(4);
    agents[0] = { ...agents[8], id: '001', name: 'web-1' };
    agents[9].ip = '10.40.7.99';
    manager.log.length = 0;
    await passTime(3 * MINUTE);
    await expect(rows).toHaveCount(5);
    await expect(text(/^Addresses, groups and versions as of/)).toBeVisible();
    expect(manager.requests(FULL_READ)).toEqual([]);

    await passTime(13 * MINUTE);
    await expect(row('till-2')).toContainText('10.40.7.99');
    expect(manager.requests(FULL_READ)).toHaveLength(1);
  });
});

for (const version of ['4.14.7', '5.0.0']) {
  test.describe(`on ${version}`, () => {
    test.use({ environment: { version, findings: 0 } });

    test('a host that keeps dropping is found, and its history gives bounds', async ({
      page,
      connect,
      openTab,
      checkAccessibility,
    }) => {
      const { rows, choice, button, text } = hostsList(page);
      await connect();
      await openTab('Hosts');
      await button('Filter hosts').click();
      await page.getByRole('switch', { name: 'Keeps dropping' }).click();
      await button('Show 2 hosts').click();
      await expect(rows).toHaveText([
        /till-1.*Dropped 3 times/,
        /edge-v6.*Dropped 9 times/,
      ]);

      await rows.last().click();
      await expect(page.getByTestId('host-history')).toContainText(
        'Dropped 9 times in 7 days',
      );
      await page.getByTestId('host-history').click();
      await expect(page.getByTestId('history-disconnected')).toHaveCount(9);
      await expect(page.getByTestId('history-row').first()).toContainText(
        /From .+Back by .+went silent/,
      );
      await checkAccessibility();
      await choice('30 days').click();
      await expect(text('Dropped 9 times in 30 days')).toBeVisible();
    });

    test('without the right to snapshots, only what alerts tell is claimed', async ({
      page,
      standIns: { indexer },
      connect,
      openTab,
    }) => {
      indexer.state.forbidden = /monitoring|metrics/;
      await connect();
      await openTab('Hosts');
      await hostsList(page).row('till-1').click();
      await expect(page.getByTestId('host-history')).toContainText(
        version === '5.0.0'
          ? 'Connection history could not be read'
          : 'Dropped 3 times in 7 days',
      );
    });
  });
}

test('without an indexer, no history is offered', async ({
  page,
  connect,
  openTab,
}) => {
  const { row, button, text } = hostsList(page);
  await connect({ indexer: false });
  await openTab('Hosts');
  await button('Filter hosts').click();
  await expect(page.getByRole('switch')).toHaveText(['Outdated agents']);
  await button('Close').click();
  await row('till-1').click();
  await expect(text(/^Scanned/)).toBeVisible();
  await expect(page.getByTestId('host-history')).toHaveCount(0);
});
