import { deviceOf, launchApp } from '../../dev/preview/drive';
import { expect, test } from '../support/browser';

test.use({ environment: { fleetSize: 3, alerts: 5, findings: 5 } });

const button = (page, name) => page.getByRole('button', { name, exact: true });

/** Finishes one transaction, and goes on with more until the page ends. */
const keepWriting = page =>
  page.evaluate(async () => {
    const { sql } = (await window.preview).device;
    const write = async () => {
      await sql('BEGIN');
      await sql('UPDATE counters SET first = first + 1');
      await sql('UPDATE counters SET second = second + 1');
      await sql('COMMIT');
    };
    const forever = () => write().then(forever);
    await write();
    forever().catch(() => {});
  });

test('a preview that is killed in mid-write comes back with whole transactions, and its connection', async ({
  context,
  standIns,
}) => {
  let page = await context.newPage();
  await launchApp(page, { setup: standIns.setup() });
  await page.close();
  page = await context.newPage();
  await deviceOf(page).sql(
    'CREATE TABLE counters AS SELECT 0 AS first, 0 AS second',
  );
  // A large file takes long enough to store for the end to fall in the middle of it.
  await deviceOf(page).sql(
    'CREATE TABLE ballast AS SELECT randomblob(10000000)',
  );

  for (let round = 1; round <= 8; round++) {
    await keepWriting(page);
    await page.close();
    page = await context.newPage();
    expect(
      await deviceOf(page).sql(
        'SELECT first = second, first >= ? FROM counters',
        [round],
      ),
    ).toEqual([[1, 1]]);
  }

  await launchApp(page);
  await expect(page.getByText('Manager healthy')).toBeVisible();
});

test('refused Face ID keeps the lock’s card, with a way to the system settings', async ({
  page,
  connect,
  device,
  openTab,
}) => {
  await connect({ beforeLaunch: () => device.set({ biometrics: 'refused' }) });
  await openTab('Settings');
  await expect(
    page.getByRole('switch', { name: 'Biometric lock' }),
  ).toBeDisabled();
  await button(page, 'Open system settings').click();
  expect((await device.observed()).systemSettingsOpened).toBe(1);
});

test('the system’s bars are told the app’s appearance', async ({
  connect,
  device,
}) => {
  await connect({
    beforeLaunch: () =>
      device.sql("UPDATE preferences SET appearance = 'dark'"),
  });
  await expect.poll(device.observed).toMatchObject({ appearance: 'dark' });
});

test('a dialog’s field takes the focus', async ({ page, connect, openTab }) => {
  await connect();
  await openTab('Alerts');
  await page.getByRole('button', { name: /^Rule/ }).first().click();
  await expect(page.getByRole('dialog').getByRole('textbox')).toBeFocused();
});
