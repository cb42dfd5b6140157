import { alertDocument } from '../../dev/environment/alerts';
import { expect, test } from '../support/browser';

test.use({
  environment: {
    agents: [{ name: 'web-1' }],
    alerts: [alertDocument({ description: 'A port was opened.' })],
    findings: 10,
  },
});

const button = (page, name) => page.getByRole('button', { name, exact: true });
const lockTitle = page =>
  page.getByRole('heading', { name: 'Bartizan is locked' });
const lockSwitch = page => page.getByRole('switch', { name: 'Biometric lock' });
const passcodeOffers = async device =>
  (await device.observed()).prompts.map(({ allowPasscode }) => allowPasscode);

const lockedAtLaunch = (device, conditions) => ({
  async beforeLaunch() {
    await device.sql('UPDATE preferences SET biometric_lock = 1');
    await device.set(conditions);
  },
});

/** The text that the page draws in the first frame after a change of presence. */
const firstFrameAt = (page, presence) =>
  page.evaluate(async next => {
    (await window.preview).device.set({ presence: next });
    await new Promise(requestAnimationFrame);
    return document.body.innerText;
  }, presence);

test('check 9: after a minute in the background, the content is hidden until a prompt passes', async ({
  page,
  connect,
  device,
  openTab,
  checkAccessibility,
}) => {
  await connect();
  await openTab('Settings');
  await device.set({ promptOutcome: 'failed' });
  await lockSwitch(page).click();
  await expect(page.getByText(/the lock stays off/)).toBeVisible();
  await expect(lockSwitch(page)).not.toBeChecked();

  await device.set({ promptOutcome: 'passed' });
  await lockSwitch(page).click();
  await expect(lockSwitch(page)).toBeChecked();
  expect(await device.observed()).toMatchObject({ hiddenInSwitcher: true });

  await device.set({ promptOutcome: 'failed' });
  await device.leaveFor(30_000);
  await lockSwitch(page).click();
  await expect(page.getByText(/the lock stays on/)).toBeVisible();
  await button(page, 'Reset Defaults').click();
  const dialog = page.getByRole('heading', { name: 'Reset Defaults?' });
  await expect(dialog).toBeVisible();
  const place = await page.getByText(/not affiliated/).boundingBox();

  await device.set({ promptOutcome: 'wait' });
  expect((await firstFrameAt(page, 'background')).trim()).toBe('');
  await device.advanceUptime(61_000);
  // The user sets the clock back. Playwright's own clock would move the uptime too.
  await page.evaluate(() => {
    const { now } = Date;
    Date.now = () => now() - 3_600_000;
  });
  expect(await firstFrameAt(page, 'active')).not.toMatch(
    /Settings|Reset|stays on/,
  );
  await expect(button(page, 'Unlock')).toBeVisible();
  await expect(page.locator('body')).toMatchAriaSnapshot(`
    - /children: deep-equal
    - heading "Bartizan is locked"
    - text: Unlock with your face or fingerprint.
    - button "Unlock"
  `);
  await checkAccessibility();

  await expect.poll(() => passcodeOffers(device)).toHaveLength(4);
  await device.answerPrompt('failed');
  await expect(page.getByText(/it is you\. Try again/)).toBeVisible();
  await expect(page.getByRole('tab')).toHaveCount(0);
  expect(await passcodeOffers(device)).toHaveLength(4);

  await button(page, 'Unlock').click();
  await device.answerPrompt('passed');
  await expect(dialog).toBeVisible();
  await expect(lockTitle(page)).toBeHidden();
  expect(await page.getByText(/not affiliated/).boundingBox()).toEqual(place);
});

test('it locks at launch, sends nothing while locked, and offers the passcode after three misses', async ({
  page,
  connect,
  device,
  openTab,
  standIns,
}) => {
  const requests = async () => (await device.observed()).requests.length;
  await connect(lockedAtLaunch(device, { promptOutcome: 'wait' }));
  for (const miss of [1, 2, 3]) {
    if (miss > 1) {
      await button(page, 'Unlock').click();
    }
    await expect.poll(() => passcodeOffers(device)).toHaveLength(miss);
    await expect(button(page, 'Use passcode')).toBeHidden();
    await device.answerPrompt('failed');
  }
  await button(page, 'Use passcode').click();
  expect(await passcodeOffers(device)).toEqual([false, false, false, true]);
  expect(await requests()).toBe(0);

  // A list that is still loading when the app locks waits for the unlock, then carries on.
  const release = standIns.indexer.faults.hold();
  await device.answerPrompt('passed');
  await openTab('Alerts');
  await device.leaveFor(61_000);
  const sent = await requests();
  release();
  await device.set({ network: 'none' });
  await device.set({ network: 'other' });
  await expect.poll(() => passcodeOffers(device)).toHaveLength(5);
  await expect(button(page, 'Use passcode')).toBeHidden();
  expect(await requests()).toBe(sent);

  await device.answerPrompt('passed');
  await expect(
    page.getByRole('button', { name: /A port was opened/ }),
  ).toBeVisible();
});

test('removing biometrics or the passcode shuts nobody out for good', async ({
  page,
  connect,
  device,
  openTab,
  checkAccessibility,
}) => {
  await connect(
    lockedAtLaunch(device, { biometrics: 'notEnrolled', hasPasscode: false }),
  );
  await expect(page.getByText(/no passcode any more\. Set one/)).toBeVisible();
  await checkAccessibility();
  await button(page, 'Reset Defaults').click();
  await button(page, 'Cancel').click();
  await button(page, 'Open system settings').click();
  expect(await device.observed()).toMatchObject({
    systemSettingsOpened: 1,
    prompts: [],
  });

  await device.set({ presence: 'background', hasPasscode: true });
  await device.set({ presence: 'active' });
  await openTab('Settings');
  await lockSwitch(page).click();
  await expect(lockSwitch(page)).not.toBeChecked();
  expect(await passcodeOffers(device)).toEqual([true, true]);
  expect(await device.observed()).toMatchObject({ hiddenInSwitcher: false });
  await expect(lockSwitch(page)).toBeDisabled();
  await expect(
    page.getByText(/No face or fingerprint is enrolled/),
  ).toBeVisible();

  await device.set({ presence: 'background', biometrics: 'unsupported' });
  await device.set({ presence: 'active' });
  await expect(lockSwitch(page)).toBeHidden();
  await expect(button(page, 'Reset Defaults')).toBeVisible();
});
