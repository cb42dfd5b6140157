/**
 * Real parts for jest: sockets, TLS and SQL. Call these inside a test or `beforeEach`; whatever
 * they start is stopped when the test ends.
 *
 *   const { clients, manager, indexer } = await startClients({ fleetSize: 600 });
 *   manager.faults.once('drop', '/agents');           // the servers: dev/servers/startStandIns.ts
 *   await clients.manager.agentCounts();
 *
 *   const { runtime, controls, relaunch } = await startConnected({ setup: { indexer: false } });
 *   controls.set({ diskFull: true });                 // the device: dev/device/standInDevice.ts
 *   await controls.sql('SELECT count(*) FROM endpoints');
 *   const next = await relaunch();                    // a new runtime on the same device
 */
import { bareClients } from '../../dev/bareClients';
import { createNodeDevice } from '../../dev/device/nodeDevice';
import {
  type SetupChanges,
  type StandInOptions,
  startStandIns,
} from '../../dev/servers/startStandIns';
import { createClientFactory } from '../../src/services/wazuh/clientFactory';
import { saveConnection } from '../../src/services/workflows/connection/save';
import { createRuntime } from '../../src/services/workflows/runtime';
import { startUp } from '../../src/services/workflows/startUp';
import type { ClientFactory } from '../../src/types/connection';
import { cleanUp, forThisTest } from './cleanUp';

type Options = StandInOptions & { setup?: SetupChanges };

/** A fresh install: `device` is what the app gets, and `controls` drive it. */
export async function testDevice() {
  const { device, controls } = await createNodeDevice();
  cleanUp(controls.kill);
  return { device, controls };
}

/** The real clients, with no database or request scope, against fresh stand-ins. */
export async function startClients(options: Options = {}) {
  const standIns = await forThisTest(startStandIns(options));
  const { device, controls } = await testDevice();
  const setup = standIns.setup(options.setup);
  return { ...standIns, device, controls, ...bareClients(device, setup) };
}

/** A started runtime on a fresh install, with no servers and no connection. */
export async function startRuntime(createClients?: ClientFactory) {
  const { device, controls } = await testDevice();

  async function launch() {
    controls.kill();
    const runtime = createRuntime(
      device,
      createClients ?? createClientFactory(device),
    );
    cleanUp(runtime.requestScope.close);
    await startUp(runtime);
    return runtime;
  }

  return { device, controls, runtime: await launch(), relaunch: launch };
}

/** A started runtime with a saved connection to fresh stand-ins. It has sent nothing yet. */
export async function startConnected(options: Options = {}) {
  const standIns = await forThisTest(startStandIns(options));
  const app = await startRuntime();
  await saveConnection(app.runtime, standIns.setup(options.setup));
  return { ...standIns, ...app };
}
