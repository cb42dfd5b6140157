/**
 * Playwright's `test`, with a fresh install and its own stand-in servers for each test. A console
 * warning or error fails the test. test/e2e/preview.spec.ts is an example.
 *
 *   test.use({ environment: { fleetSize: 600 } });        // options of dev/servers/startStandIns.ts
 *
 *   test('…', async ({ page, standIns, connect, device, openTab, checkAccessibility }) => {
 *     standIns.manager.faults.once('drop', '/agents');    // in this process: change state directly
 *     await connect();                                    // or `launch()`, to start at Onboarding
 *     await openTab('Hosts');
 *     await device.set({ network: 'none' });              // dev/device/standInDevice.ts
 *     await checkAccessibility();
 *     await page.reload();                                // a relaunch: storage and conditions stay
 *   });
 *
 *   connect({ manager: LOGINS.manager.oneGroup, indexer: false })
 *   connect({ beforeLaunch: () => device.sql('INSERT INTO …') })
 */
import { setTimeout as sleep } from 'node:timers/promises';
import { expect, test as base } from '@playwright/test';
import { servePreview } from '../../dev/preview/built';
import {
  deviceOf,
  launchApp,
  type LaunchOptions,
  openTab,
  type RemoteDevice,
} from '../../dev/preview/drive';
import {
  type SetupChanges,
  type StandInOptions,
  type StandIns,
  startStandIns,
} from '../../dev/servers/startStandIns';
import type { TabName } from '../../src/types/routes';
import { checkAccessibility } from './accessibility';
import { paceTaps } from './taps';

interface Fixtures {
  environment: StandInOptions;
  standIns: StandIns;
  device: RemoteDevice;
  launch(): Promise<void>;
  connect(changes?: SetupChanges & LaunchOptions): Promise<void>;
  openTab(tab: TabName): Promise<void>;
  /** Moves the device's and the manager's clocks on, with the app in the background. Needs `page.clock.install()`. */
  passTime(ms: number, options?: { inFront: boolean }): Promise<void>;
  checkAccessibility(): Promise<void>;
  /** `all` is everything printed. A test that expects a problem takes it out of `problems`. */
  pageConsole: { all: string[]; problems: string[] };
}

/** Waits until the app has sent nothing for half a second. */
export async function untilQuiet(device: RemoteDevice) {
  const sent = async () => (await device.observed()).requests.length;
  let before;
  do {
    before = await sent();
    await sleep(500);
  } while ((await sent()) > before);
}

export const test = base.extend<Fixtures, { previewUrl: string }>({
  previewUrl: [
    async ({}, provide) => {
      const { url, stop } = await servePreview('development');
      await provide(url);
      await stop();
    },
    { scope: 'worker' },
  ],
  baseURL: ({ previewUrl }, provide) => provide(previewUrl),

  async page({ page }, provide) {
    await paceTaps(page);
    await provide(page);
  },

  environment: [{}, { option: true }],
  async standIns({ environment }, provide) {
    const standIns = await startStandIns(environment);
    await provide(standIns);
    await standIns.stop();
  },

  device: ({ page }, provide) => provide(deviceOf(page)),
  launch: ({ page }, provide) => provide(() => launchApp(page)),
  connect: ({ page, standIns }, provide) =>
    provide(changes =>
      launchApp(page, { setup: standIns.setup(changes), ...changes }),
    ),
  openTab: ({ page }, provide) => provide(tab => openTab(page, tab)),
  passTime: ({ page, device, standIns }, provide) =>
    provide(async (ms, options) => {
      // A reply that was dated before the jump would set the app's clock back.
      await untilQuiet(device);
      await device.set({
        presence: options?.inFront ? 'active' : 'background',
      });
      standIns.manager.state.clockOffsetMs += ms;
      await page.clock.fastForward(ms);
      await device.set({ presence: 'active' });
    }),
  checkAccessibility: ({ page }, provide) =>
    provide(() => checkAccessibility(page)),

  pageConsole: [
    async ({ page, previewUrl }, provide) => {
      const all: string[] = [];
      const problems: string[] = [];
      page.on('console', message => {
        all.push(message.text());
        if (['warning', 'error'].includes(message.type())) {
          problems.push(message.text());
        }
      });
      page.on('pageerror', error =>
        problems.push(error.stack ?? error.message),
      );
      page.on('request', request => {
        const { hostname } = new URL(request.url());
        if (hostname && hostname !== new URL(previewUrl).hostname) {
          problems.push(`The page asked for ${request.url()}`);
        }
      });
      await provide({ all, problems });
      expect(problems, 'console warnings and errors').toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
