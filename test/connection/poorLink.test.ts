import { INVENTORY } from '../../dev/environment/inventory';
import { watched } from '../../src/utils/watched';
import { startPoorLink, WEAK_SIGNAL } from '../../dev/transport/poorLink';
import { saveConnection } from '../../src/services/workflows/connection/save';
import { readFleet } from '../../src/services/workflows/fleet';
import { forThisTest } from '../support/cleanUp';
import { startConnected } from '../support/harness';

/** The link and the app's time limits run this many times faster. Set it to 1 to measure. */
const SPEED_UP = Number(process.env.LINK_SPEED_UP ?? 12);

async function startOnPoorLink(options) {
  const app = await startConnected({ alerts: 0, findings: 0, ...options });
  const link = await forThisTest(
    startPoorLink(app.manager.port, {
      roundTripMs: WEAK_SIGNAL.roundTripMs / SPEED_UP,
      kilobitsPerSecond: WEAK_SIGNAL.kilobitsPerSecond * SPEED_UP,
      stallMs: WEAK_SIGNAL.stallMs / SPEED_UP,
      stallEveryMs: WEAK_SIGNAL.stallEveryMs / SPEED_UP,
    }),
  );
  await saveConnection(app.runtime, app.setup({ manager: { url: link.url } }));

  const { request } = app.device.transport;
  app.device.transport.request = details =>
    request({
      ...details,
      timeoutMs: details.timeoutMs / SPEED_UP,
      ceilingMs: details.ceilingMs / SPEED_UP,
    });
  return { ...app, link };
}

test('10,000 hosts load unaided, with nothing fetched twice', async () => {
  const { runtime, link } = await startOnPoorLink({ fleetSize: 10_000 });

  const fleet = await runtime.clients.withManager((manager, signal) =>
    readFleet(manager, { held: watched(undefined) }, signal),
  );

  expect([fleet.whole, fleet.hosts.length]).toEqual([true, 10_000]);
  expect(link.bytesCarried()).toBeLessThan(3_500_000);
}, 300_000);

test('6,000 packages load unaided', async () => {
  const {
    runtime,
    manager: server,
    link,
  } = await startOnPoorLink({ agents: [{ name: 'build-1' }] });
  const [sample] = INVENTORY.packages(server.state.agents[0]);
  jest.spyOn(INVENTORY, 'packages').mockReturnValue(
    Array.from({ length: 6000 }, (_, place) => ({
      ...sample,
      name: `module-${place}`,
      format: 'npm',
      location: `/srv/builds/storefront/node_modules/module-${place}/package.json`,
    })),
  );

  const { items } = await runtime.clients.withManager((manager, signal) =>
    manager.inventory('001', 'packages', signal),
  );

  expect(items).toHaveLength(6000);
  // More than the link carries in 15 seconds, and none of it twice.
  expect(link.bytesCarried()).toBeGreaterThan(1_000_000);
  expect(link.bytesCarried()).toBeLessThan(1_500_000);
}, 300_000);
