import assert from 'node:assert/strict';
import { createNodeDevice } from '../../dev/device/nodeDevice';
import { bareClients } from '../../dev/bareClients';
import { startStandIns } from '../../dev/servers/startStandIns';
import { failureOf } from '../../src/utils/failure';
import { type Reading, READINGS } from './readings';
import {
  type Check,
  recording,
  type Release,
  targetOf,
  VERSIONS,
} from './recordings';

/** Of `actual`, only what `expected` mentions. */
function partOf(actual: unknown, expected: unknown): unknown {
  if (!(expected instanceof Object && actual instanceof Object)) {
    return actual;
  }
  if (Array.isArray(expected) && Array.isArray(actual)) {
    return actual.map((item, index) => partOf(item, expected[index]));
  }
  return Object.fromEntries(
    Object.entries(expected).map(([key, part]) => [
      key,
      partOf(Reflect.get(actual, key), part),
    ]),
  );
}

/** The recordings answer for their own paths, and the stand-in for what leads up to them. */
async function compare(release: Release, [names, read, expected]: Reading) {
  const { manager, setup, stop } = await startStandIns({
    version: VERSIONS[release],
    agents: [],
    alerts: 0,
  });
  const { device, controls } = await createNodeDevice();
  try {
    // A recorded login holds a placeholder where its token was.
    const earlier = bareClients(device, setup());
    await earlier.clients.manager.login();
    const token = earlier.session.read().token!.value;
    manager.log.length = 0;

    const paths = [names].flat().map(name => {
      const recorded = recording(release, name);
      const { status, headers, body } = recorded.response;
      const { pathname } = targetOf(recorded);
      manager.faults.always(
        {
          status,
          headers: { 'content-type': headers?.['content-type'] ?? '' },
          body: JSON.stringify(body).replace('<TOKEN>', token),
        },
        ({ path }) => path === pathname,
      );
      return pathname;
    });

    const { clients } = bareClients(device, setup());
    const actual = await read(clients.manager).catch(failureOf);
    assert.deepEqual(partOf(actual, expected), expected);
    for (const wanted of paths) {
      assert(
        manager.log.some(({ path }) => path === wanted),
        `It never asked for ${wanted}`,
      );
    }
  } finally {
    controls.kill();
    await stop();
  }
}

export const clientChecks = (release: Release): Check[] =>
  READINGS[release].map(reading => ({
    name: `client ${release} ${reading[0]}`,
    run: () => compare(release, reading),
  }));
