import { makeAgent } from '../../dev/environment/agent';
import { LOGINS } from '../../dev/logins';
import { expect, test } from '../support/browser';
import { hostsList } from './hostsList';

const NO_DOCUMENTS = { alerts: 0, findings: 0 };
const BROKEN = { status: 500, body: { title: 'Wazuh Internal Error' } };

test.use({ environment: NO_DOCUMENTS });

test.describe('three agents, beside agent 000', () => {
  const agents = [
    { name: 'web-1' },
    { name: 'web-2' },
    { name: 'db-1', status: 'disconnected' },
  ];
  test.use({ environment: { ...NO_DOCUMENTS, agents } });

  test('check 4: three rows, one red badge, and one row under Disconnected', async ({
    page,
    connect,
    openTab,
  }) => {
    const { rows, choice, search, button } = hostsList(page);
    await connect();
    await openTab('Hosts');

    await expect(rows).toHaveText([/db-1/, /web-1/, /web-2/]);
    await expect(rows.getByText('Disconnected')).toHaveCSS(
      'color',
      'rgb(190, 35, 35)',
    );
    await expect(rows.getByText('Active')).toHaveCount(2);

    await choice('Disconnected 1').click();
    await expect(rows).toHaveText([
      /db-1.*003.*10\.0\.0\.7 · Ubuntu 24\.04 · v4\.14\.7.*Last seen [12] h ago · went silent/,
    ]);

    await test.step('the Dashboard opens it filtered, every time', async () => {
      for (const text of ['web', '002']) {
        await choice('All 3').click();
        await search.fill(text);
        await openTab('Dashboard');
        await button(/Disconnected/).click();
        await expect(rows).toHaveText([/db-1/]);
      }
      await openTab('Dashboard');
      await button(/Never/).click();
      await expect(choice('Never connected 0')).toBeInViewport();
    });
  });

  test('each state without rows says what it is', async ({
    page,
    standIns: { manager },
    connect,
    device,
    openTab,
  }) => {
    const { rows, text, button } = hostsList(page);
    await device.set({ network: 'none' });
    await connect({ manager: LOGINS.manager.noRole });
    await openTab('Hosts');
    await expect(text('You are offline')).toBeVisible();

    await device.set({ network: 'other' });
    await expect(text(/^No permission to read/)).toBeVisible();

    const { policies } = manager.state.accounts.noRole;
    policies['agent:read'] = { 'agent:group:default': 'allow' };
    await button('Retry').click();
    await expect(text('It may read the hosts in group default.')).toBeVisible();
    await expect(rows).toHaveCount(3);

    policies['agent:read'] = { 'agent:id:*': 'allow' };
    manager.state.agents = [];
    await button('Refresh').click();
    await expect(text('No hosts enrolled')).toBeVisible();
  });
});

test('what dropped shows first, and hosts are found, copied and sorted with no request', async ({
  page,
  standIns: { manager },
  connect,
  device,
  openTab,
  checkAccessibility,
}) => {
  const { rows, row, search, choice, button, text } = hostsList(page);
  await connect();
  await openTab('Hosts');
  await expect(text(/All in 10\.40\.7\.0\/24, in group shops/)).toBeVisible();
  await checkAccessibility();
  manager.log.length = 0;

  await button(/4 hosts dropped together/).click();
  await expect(rows).toHaveText([/till-1/, /till-2/, /till-3/, /till-4/]);
  await button('Copy the hosts shown').click();
  const lines = (await device.observed()).clipboard.split('\n');
  expect(lines).toHaveLength(5);
  expect(lines[1]).toMatch(
    /^till-1\t009\t10.40.7.11\tDebian 12\t4.14.7\tDisconnected\t.+\twent silent$/,
  );
  await button('Clear all').click();

  await search.fill(' -DB ');
  await expect(rows).toHaveText([/eu-db.*Active.*Quiet for 1[12] min/]);
  await search.fill('a;b');
  await button('Show all hosts').click();

  await button('Filter hosts').click();
  await page.getByRole('dialog').getByRole('radio', { name: /^web/ }).click();
  await page.getByRole('switch', { name: 'Outdated agents' }).click();
  await checkAccessibility();
  await button(/^Show \d+ hosts?$/).click();
  await expect(row('web-2')).toContainText('outdated');
  await expect(rows.filter({ hasNotText: 'outdated' })).toHaveCount(0);
  await button('Clear all').click();

  await button('Sort').click();
  await choice('IP address').click();
  await choice('Highest first').click();
  await expect(choice('Highest first')).toBeChecked();
  expect(manager.requests('sort=id')).toEqual([]);
  const stored = Buffer.from(await device.databaseBytes()).toString();
  expect(stored).toContain('"ip"');
  expect(stored).not.toContain('till-1');

  await button('Close').click();
  await button('Filter hosts').click();
  await page.getByRole('radio', { name: /^Ubuntu 24\.04/ }).click();
  await expect
    .poll(async () => Buffer.from(await device.databaseBytes()).toString())
    .toContain('Ubuntu 24.04');
  await page.reload();
  await openTab('Hosts');
  await expect(button('Remove OS: Ubuntu 24.04')).toBeVisible();
  await search.fill('10.0.0.0/24');
  await expect(rows).toHaveText([/web-10/, /web-2/, /web-1/]);
});

test.describe('a fleet of several pages', () => {
  test.use({ environment: { ...NO_DOCUMENTS, fleetSize: 5000 } });

  test('is never shown as whole until it is', async ({
    page,
    standIns: { manager },
    connect,
    device,
    openTab,
  }) => {
    const { rows, search, choice, button, text } = hostsList(page);
    Object.assign(manager.state.agents.at(-1), {
      name: 'last-one',
      status: 'active',
    });
    const release = manager.faults.hold('sort=id&limit=4000');
    await connect();
    await openTab('Hosts');

    await expect(choice('All 5,000')).toBeVisible();
    await expect(button(/4 hosts dropped together/)).toBeVisible();
    const [, loaded] = /(\d+) of/.exec(
      await text(/^Loading \d+ of 5,000/).innerText(),
    );
    await button('Copy the hosts shown').click();
    await expect(
      text(`Copied ${loaded} hosts · not the whole list`),
    ).toBeVisible();
    expect((await device.observed()).clipboard).toContain(
      `only ${loaded} of 5,000 hosts`,
    );

    await search.fill('last-one');
    await expect(text('Still looking through the rest…')).toBeVisible();
    await expect(choice('All')).toBeVisible();

    const mend = manager.faults.always(BROKEN, 'id>');
    await openTab('Settings');
    release();
    await expect.poll(() => manager.requests('id>').length).toBe(1);
    await openTab('Hosts');
    await expect.poll(() => manager.requests('id>').length).toBe(2);
    await expect(text(/^Only 4,0\d\d of 5,000 loaded/)).toBeVisible();
    await expect(text('Not among the hosts loaded')).toBeVisible();

    mend();
    manager.log.length = 0;
    await button('Retry').click();
    await expect(choice('All 1')).toBeVisible();
    expect(manager.requests('q=id!=000&sort=id')).toEqual([]);
    await expect(button('Refresh')).not.toHaveAttribute('aria-busy', 'true');

    manager.faults.always(BROKEN, 'id>');
    await button('Refresh').click();
    await expect(text(/Not refreshed since/)).toBeVisible();
    await expect(rows).toHaveText([/last-one/]);

    await button('Copy the hosts shown').click();
    expect((await device.observed()).clipboard).toMatch(
      /\nNot refreshed since .+$/,
    );
    await search.clear();
    await expect(choice('All 5,000')).toBeVisible();
    await rows.first().click();
    await expect(text(/^Scanned/)).toBeVisible();
    expect(await rows.count()).toBeLessThanOrEqual(60);
  });
});

test('a refresh waits for stale data and a lifted finger, and keeps the place in the list', async ({
  page,
  standIns: { manager },
  connect,
  device,
  openTab,
}) => {
  const { row, text, button } = hostsList(page);
  const list = page.getByTestId('host-list');
  async function leaveAndReturn() {
    await device.set({ presence: 'background' });
    await device.set({ presence: 'active' });
  }
  await connect();
  await openTab('Hosts');
  await row('till-1').hover();
  await page.mouse.wheel(0, 1000);
  await expect(row('web-10')).toBeInViewport();

  const place = await row('web-10').boundingBox();
  manager.log.length = 0;
  await row('web-10').click();
  await button('Back').click();
  await leaveAndReturn();
  await page.waitForTimeout(300);
  expect(manager.requests('sort=id')).toEqual([]);

  manager.state.agents.push(makeAgent({ id: '5000', status: 'disconnected' }));
  await page.clock.install({ time: Date.now() + 61_000 });
  await leaveAndReturn();
  await expect(text(/^49 hosts/)).toBeVisible();
  await expect.poll(() => row('web-10').boundingBox()).toEqual(place);

  manager.state.agents.pop();
  await page.clock.pauseAt(Date.now() + 90_000);
  const finger = { identifier: 0 };
  await list.dispatchEvent('touchstart', {
    touches: [finger],
    changedTouches: [finger],
  });
  const release = manager.faults.hold('sort=id');
  await button('Refresh').dispatchEvent('click');
  await expect.poll(() => manager.requests('sort=id').length).toBe(2);
  release();
  await page.waitForTimeout(500);
  await page.clock.runFor(500);
  await expect(text(/^49 hosts/)).toBeVisible();
  await list.dispatchEvent('touchend', { changedTouches: [finger] });
  await page.clock.runFor(500);
  await expect(text(/^48 hosts/)).toBeVisible();

  await device.set({ network: 'none' });
  await expect(text(/^Not refreshed since/)).toBeInViewport();
  await expect(row('web-10')).toBeVisible();
});
