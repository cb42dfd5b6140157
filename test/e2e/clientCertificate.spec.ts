import { makeClientCertificates } from '../../dev/servers/clientCertificates';
import { expect, test } from '../support/browser';
import { connectionForm } from './connectionForm';

test.use({
  environment: {
    fleetSize: 3,
    alerts: 5,
    findings: 5,
    manager: { clientCertificate: 'required' },
  },
});

test('a client certificate is pasted, explained, saved, never shown again, and removed', async ({
  page,
  launch,
  standIns,
  openTab,
  device,
  checkAccessibility,
}) => {
  const form = connectionForm(page);
  const { phone, expired, pems } = await makeClientCertificates();
  const pasted = form.field('Client certificate (manager)');
  const password = form.field('Client certificate password (manager)');
  await launch();
  await form.fill('Manager', standIns.manager);
  await form.fill('Indexer', standIns.indexer);
  await form.press('Test');
  await expect(
    form.says('manager', 'Client certificate required'),
  ).toBeInViewport();

  await form.press('Advanced (manager)');
  await pasted.fill(pems.join('\n'));
  await form.press('Test');
  await expect(page.getByText('This is PEM')).toBeInViewport();

  await pasted.fill(expired.pkcs12);
  await password.fill('mistyped');
  await form.press('Test');
  await expect(
    page.getByText('Wrong password for this certificate'),
  ).toBeInViewport();

  await password.fill(phone.password);
  await expect(page.getByText(/^Expired on/)).toBeVisible();
  await form.press('Test');
  await expect(
    form.says('manager', 'Client certificate rejected'),
  ).toBeInViewport();

  await pasted.fill(phone.pkcs12.replace(/.{64}/g, '$&\n'));
  await expect(page.getByText('CN=on-call phone')).toBeVisible();
  await form.press('Test');
  await expect(form.says('manager', 'OK')).toBeVisible();
  await expect(form.says('indexer', 'OK')).toBeVisible();
  await checkAccessibility();

  await test.step('Copy diagnostics gives the steps and no secret', async () => {
    await form.press('Copy diagnostics');
    await expect(page.getByText('Diagnostics copied')).toBeVisible();
    const { clipboard } = await device.observed();
    expect(clipboard).toContain(`Indexer: ${standIns.indexer.url}`);
    expect(clipboard).toContain('passed: 3 hosts');
    expect(clipboard).not.toMatch(/Lookout|phone-read|MII/);
  });

  await form.press('Save');
  await expect(page.getByText('Manager healthy')).toBeVisible();
  await page.reload();
  await openTab('Settings');
  await expect(page.getByText('Manager · Connected')).toBeVisible();
  await form.press('Edit connection');
  await form.press('Advanced (manager)');
  await expect(page.getByText('CN=on-call phone')).toBeVisible();
  await expect(pasted).toHaveValue('');
  await expect(password).toHaveValue('');

  await form.field('Manager URL').fill(standIns.indexer.url);
  await expect(page.getByText('CN=on-call phone')).toHaveCount(0);
  await form.field('Manager URL').fill(standIns.manager.url);
  await form.press('Remove client certificate (manager)');
  await form.press('Test');
  await expect(
    form.says('manager', 'Client certificate required'),
  ).toBeVisible();
  await form.press('Save');
  await expect(
    page.getByText('Manager · Client certificate required'),
  ).toBeVisible();
  expect(JSON.stringify(await device.keychainItems())).not.toContain(
    phone.pkcs12,
  );
});
