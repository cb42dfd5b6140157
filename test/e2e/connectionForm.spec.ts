import { alertDocument } from '../../dev/environment/alerts';
import { startManager } from '../../dev/servers/startManager';
import { expect, test } from '../support/browser';
import { connectionForm } from './connectionForm';

test.use({ environment: { fleetSize: 3, alerts: 5, findings: 5 } });

const WHOLLY = { ratio: 0.99 };

test('in landscape, the first error is in view after Test, and typing keeps its field in view', async ({
  page,
  launch,
  standIns: { manager, indexer },
}) => {
  const form = connectionForm(page);
  await page.setViewportSize({ width: 667, height: 375 });
  await launch();
  await form.fill('Manager', { ...manager, username: '' });
  await form.fill('Indexer', { url: 'https//10.0.0.5' });
  await form.press('Test');
  await expect(page.getByText('Enter the username.')).toBeInViewport(WHOLLY);

  await form.fill('Manager', { ...manager, password: 'wrong' });
  await form.press('Test');
  await expect(form.says('manager', 'Credentials rejected')).toBeInViewport(
    WHOLLY,
  );

  await form.fill('Manager', manager);
  await form.press('Test');
  await expect(
    page.getByText('Write it like https://10.0.0.5:9200'),
  ).toBeInViewport(WHOLLY);

  await form.fill('Indexer', { ...indexer, password: 'wrong' });
  const release = manager.faults.hold();
  await form.press('Test');
  await expect(form.says('indexer', 'Credentials rejected')).toBeInViewport(
    WHOLLY,
  );

  await test.step('neither a late result nor one that returns moves the form', async () => {
    const field = form.field('Indexer password');
    await field.press('End');
    await field.press('x');
    release();
    await expect(form.says('manager', 'OK')).toBeAttached();
    await field.press('Backspace');
    await expect(form.says('indexer', 'Credentials rejected')).toBeAttached();
    await page.waitForTimeout(600);
    await expect(field).toBeInViewport(WHOLLY);
  });
});

test('Test can be pressed again while one server stalls', async ({
  page,
  launch,
  standIns,
}) => {
  const form = connectionForm(page);
  standIns.indexer.faults.once('stall');
  await launch();
  await form.fill('Manager', standIns.manager);
  await form.fill('Indexer', standIns.indexer);
  await form.press('Test');
  await expect(form.says('manager', 'OK')).toBeVisible();
  await expect(
    page.getByText('You can save when the test has passed.'),
  ).toBeVisible();

  await form.press('Test');
  await expect(form.says('indexer', 'OK')).toBeVisible({ timeout: 8000 });
  await expect(form.button('Skip the indexer for now')).toHaveCount(0);
});

test('in Onboarding, "Allow insecure" and headers stay with the address that was tested', async ({
  page,
  launch,
  standIns,
}) => {
  const form = connectionForm(page);
  const other = await startManager({ fleetSize: 3 });
  await launch();
  await form.fill('Manager', standIns.manager);
  await form.field('Allow insecure (manager)').check();
  await form.press('Advanced (manager)');
  await form.press('Add a header');
  await form.field('Manager header 1 name').fill('X-Access');
  await form.field('Manager header 1 value').fill('proxy-secret');
  await form.press('Test');
  await expect(form.says('manager', 'OK')).toBeVisible();

  await form.field('Manager URL').fill(other.url);
  await expect(page.getByText('stay with the earlier address')).toBeVisible();
  await form.press('Test');
  await expect(
    form.says('manager', 'Certificate trusted by this device'),
  ).toBeVisible();
  expect(other.log.filter(({ headers }) => headers['x-access'])).toEqual([]);
  await other.stop();

  await form.field('Manager URL').fill(standIns.manager.url);
  await expect(form.field('Allow insecure (manager)')).toBeChecked();
  await expect(form.field('Manager header 1 value')).toHaveValue(
    'proxy-secret',
  );
});

test('alerts under another prefix are found by their pattern, and a broken index does not block Save', async ({
  page,
  connect,
  standIns: { indexer },
  openTab,
  checkAccessibility,
}) => {
  const form = connectionForm(page);
  indexer.state.alerts = [
    { ...alertDocument({ level: 7 }), _index: 'soc-alerts-1' },
  ];
  indexer.state.broken['soc-alerts-2'] = 'unassigned';
  await connect();
  await openTab('Settings');
  await form.press('Edit connection');
  await form.press('Advanced (indexer)');
  await form
    .field('Alerts index pattern')
    .fill('soc-alerts-*/_delete_by_query');
  await form.press('Test');
  await expect(
    page.getByText('They have no spaces or slashes'),
  ).toBeInViewport();
  await expect(form.button('Save')).toBeDisabled();

  await form.field('Alerts index pattern').fill(' SOC-alerts-* ');
  await expect(page.getByText('Will use soc-alerts-*')).toBeVisible();
  await form.press('Test');
  await expect(
    form.says('indexer', /soc-alerts-2: a shard is unassigned/),
  ).toBeInViewport();
  await expect(form.says('indexer', 'OK')).toHaveCount(0);
  await checkAccessibility();
  await form.press('Save');
  await openTab('Alerts');
  await expect(page.getByTestId('alert-row')).toHaveCount(1);
});
