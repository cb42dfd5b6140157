import { expect } from '@playwright/test';
import { connectionForm } from './connectionForm';

/** Walks from a fresh install through every screen, and calls `stop` on each once it has loaded. */
export async function tour({ page, standIns, device, launch, openTab }, stop) {
  const { fill, field, press, button, says } = connectionForm(page);
  const shown = locator =>
    locator.and(page.locator(':not([aria-hidden="true"] *)')).first();
  const text = words => shown(page.getByText(words));
  const row = id => shown(page.getByTestId(id));
  const choice = name => page.getByRole('radio', { name, exact: true });
  const innerTab = name =>
    page
      .getByRole('tab', { name, exact: true })
      .and(page.locator(':not([data-testid])'));
  async function at(name, sign) {
    await expect(sign).toBeVisible();
    await stop(name);
  }

  standIns.manager.setCertificate('selfSigned');
  await launch();
  await fill('Manager', standIns.manager);
  await fill('Indexer', standIns.indexer);
  await press('Test');
  await at('connection', says('manager', 'Untrusted certificate'));
  await press('Review certificate');
  await at('certificate', page.getByRole('dialog'));
  await press('Trust this certificate');
  await press('Save');
  await at('dashboard', text(/^(Manager|This node is) healthy$/));

  await openTab('Hosts');
  await at('hosts', row('host-row'));
  await press('Filter hosts');
  await at('host filters', page.getByRole('dialog'));
  await press('Close');
  const { name: vulnerableHost } =
    standIns.indexer.state.findings[0]._source.agent;
  await field('Search hosts').fill(vulnerableHost);
  await shown(page.getByText(vulnerableHost, { exact: true })).click();
  for (const kind of ['OS', 'Hardware', 'Ports', 'Processes', 'Packages']) {
    await choice(kind).click();
    await expect(text(/^(Scanned|Last changed|Scan time) /)).toBeVisible();
  }
  await at('host', text(/^(Scanned|Last changed|Scan time) /));
  await innerTab('Alerts').click();
  await choice('30d').click();
  await at('host alerts', row('alert-row'));
  await innerTab('Vulnerabilities').click();
  await at('host vulnerabilities', row('vuln-row'));

  await openTab('Alerts');
  await at('alerts', row('alert-row'));
  await press('Saved views');
  await field('View name').fill('Everything');
  await at('saved views', page.getByRole('dialog'));
  await press('Save view');
  await row('alert-row').click();
  await at('alert', text(/^Full event/));

  await openTab('Vulnerabilities');
  await at('vulnerabilities', row('vuln-row'));
  await row('vuln-row').click();
  await at('package group', text(/^CVE-/));
  await press('Mark group reviewed');
  await text(/^CVE-/).click();
  await at('cve', innerTab(/ packages?$/));

  await openTab('Inbox');
  await at('inbox', row('inbox-row'));
  await innerTab(/^Reviewed/).click();
  await at('reviewed', row('inbox-row'));

  await openTab('Settings');
  await at('settings', text('Indexer · Connected'));
  await field('Biometric lock').click();
  await expect(field('Biometric lock')).toBeChecked();
  await device.set({ promptOutcome: 'failed' });
  await device.leaveFor(61_000);
  await at('lock', button('Unlock'));
}
