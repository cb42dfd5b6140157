import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { LOGINS } from '../../dev/logins';
import { expect, test } from '../support/browser';

test.use({ viewport: { width: 1400, height: 900 } });

test('the dev command serves the app beside its panel, and stops on Ctrl-C', async ({
  page,
}) => {
  const dev = spawn(process.execPath, ['--import=tsx', 'dev/start.ts'], {
    env: { ...process.env, PORT: '0' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(dev, 'exit');
  let printed = '';
  dev.stdout.on('data', text => (printed += text));

  try {
    await expect
      .poll(() => printed, { timeout: 60_000 })
      .toContain(LOGINS.indexer.readonly.password);
    await page.goto(/Preview +(\S+)/.exec(printed)[1]);
    const app = page.frameLocator('iframe');
    await app.getByLabel('Manager URL').waitFor();

    await page.getByLabel('Scenario').selectOption('Nothing enrolled');
    await expect(page.getByLabel('Scenario')).toHaveValue('Nothing enrolled');
    await page.getByText('Connect to the stand-ins').click();
    await app.getByRole('tab', { name: 'Hosts' }).click();
    await expect(app.getByText('No hosts enrolled').last()).toBeVisible();

    await page.getByText('Add 30 days of history').click();
    await expect(
      app.getByTestId('trend').locator('polyline').first(),
    ).toBeAttached();

    await page.getByLabel('Size').selectOption('Tablet');
    await expect(app.locator('html')).toHaveJSProperty('clientWidth', 1024);
  } finally {
    await page.close();
    dev.kill('SIGINT');
    await exited;
  }
});
