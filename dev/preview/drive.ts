/** Drives the preview from Playwright. The page's `baseURL` must be the preview's address. */
import type { Page } from '@playwright/test';
import type { ConnectionWithSecrets } from '../../src/types/connection';
import type { TabName } from '../../src/types/routes';
import type { DeviceControls } from '../device/standInDevice';
import { PAUSED } from './handle';

export type RemoteDevice = {
  [Name in keyof DeviceControls]: (
    ...args: Parameters<DeviceControls[Name]>
  ) => Promise<Awaited<ReturnType<DeviceControls[Name]>>>;
};

/** The controls of the page's stand-in device. They work before the app is launched too. */
export function deviceOf(page: Page): RemoteDevice {
  async function call(control: keyof DeviceControls, values: unknown[]) {
    if (page.url() === 'about:blank') {
      await page.goto(PAUSED);
    }
    return page.evaluate(
      async ({ name, args }) =>
        Reflect.apply((await window.preview).device[name], undefined, args),
      { name: control, args: values },
    );
  }

  return new Proxy({} as RemoteDevice, {
    get: (_, name: keyof DeviceControls | 'then') =>
      name === 'then' ? undefined : (...args: unknown[]) => call(name, args),
  });
}

export interface LaunchOptions {
  /** Saved first, in place of filling in the form. */
  setup?: ConnectionWithSecrets;
  /** Runs when the connection is saved and the tables exist, but the app has not started. */
  beforeLaunch?(): Promise<unknown>;
}

/** Starts the app afresh on whatever the page's device has stored. */
export async function launchApp(
  page: Page,
  { setup, beforeLaunch }: LaunchOptions = {},
): Promise<void> {
  if (!page.url().endsWith(PAUSED)) {
    await page.goto(PAUSED);
  }
  if (setup) {
    await page.evaluate(
      async saved => (await window.preview).saveConnection(saved),
      setup,
    );
  }
  await beforeLaunch?.();
  await page.evaluate(async () => (await window.preview).launch());
}

/** Opens one of the app's six main tabs. */
export const openTab = (page: Page, tab: TabName) =>
  page.getByTestId(`tab-${tab}`).click();
