import { expect, test } from '../support/browser';
import { listsOn } from '../support/lists';

test.use({ environment: { fleetSize: 60, alerts: 600, findings: 400 } });

/** Waits until the app has sent nothing for a second. */
async function settled(device) {
  let before;
  await expect
    .poll(
      async () =>
        before === (before = (await device.observed()).requests.length),
      { intervals: [1000] },
    )
    .toBe(true);
}

test('the three lists, and a detail, show rows before any reply', async ({
  page,
  standIns: { manager, indexer },
  connect,
  openTab,
  device,
}) => {
  const { rows, text } = listsOn(page);
  await connect();
  await expect
    .poll(
      () => indexer.requests(({ body }) => body.includes('"size":51')).length,
    )
    .toBe(1);
  await settled(device);
  manager.faults.always('stall');
  indexer.faults.always('stall');

  await openTab('Hosts');
  await expect(page.getByTestId('host-row').first()).toBeVisible();
  await openTab('Vulnerabilities');
  await expect(rows('vuln').first()).toContainText(/\d CVE/);
  await openTab('Alerts');
  await expect(text(/as\sof\s\d\d:\d\d/)).toBeVisible();
  await rows('alert').first().click();
  await expect(text('Rule ID')).toBeVisible();
});

test('packages are named before they are counted, and leaving a list cancels its request', async ({
  page,
  standIns: { indexer },
  connect,
  openTab,
}) => {
  const { rows, choose } = listsOn(page);
  await connect();
  await openTab('Vulnerabilities');
  await expect(rows('vuln').first()).toContainText(/\d CVE/);

  const isCounting = ({ body }) =>
    body.includes('stats_bucket') && body.includes('"High"');
  indexer.faults.once('stall', isCounting);
  await choose('Severity', 'High');
  await expect(rows('vuln').first()).toContainText(/High.*Counting…/);

  // Had the stalled request been left running, the list would wait for it and not ask again.
  await openTab('Settings');
  await openTab('Vulnerabilities');
  await expect(rows('vuln').first()).toContainText(/High.*\d CVE/, {
    timeout: 10_000,
  });
  expect(indexer.requests(isCounting)).toHaveLength(2);
});
