import assert from 'node:assert/strict';
import { bareClients } from '../../dev/bareClients';
import { createNodeDevice } from '../../dev/device/nodeDevice';
import type { StandInRequest } from '../../dev/servers/exchange';
import { startStandIns } from '../../dev/servers/startStandIns';
import { failureOf } from '../../src/utils/failure';
import { liveReadings } from './liveReadings';
import { type Reading, READINGS } from './readings';
import {
  type Check,
  recording,
  type Release,
  targetOf,
  versionOf,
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

/** Which agents a request asks for, whatever the times in it. */
const selectionOf = (query: URLSearchParams) =>
  ['q', 'status', 'agents_list']
    .map(name =>
      query
        .get(name)
        ?.replace(/(time|dateAdd)>[^,]+/g, time => time.replace(/\d/g, '0')),
    )
    .concat(String(query.get('select') === 'id'))
    .join();

/** The recordings answer for their own paths, and the stand-in for what leads up to them. */
async function compare(release: Release, [names, read, expected]: Reading) {
  const { manager, setup, stop } = await startStandIns({
    version: versionOf(release, String(names)),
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

    const replies = [names].flat().map(name => recording(release, name));
    const matchers = replies.map(recorded => {
      const { status, headers, body } = recorded.response;
      const { pathname, searchParams } = targetOf(recorded);
      const alone = replies.every(
        other => other === recorded || targetOf(other).pathname !== pathname,
      );
      const isFor = ({ path, query }: StandInRequest) =>
        path === pathname &&
        (alone || selectionOf(query) === selectionOf(searchParams));
      manager.faults.always(
        {
          status,
          headers: { 'content-type': headers?.['content-type'] ?? '' },
          body: JSON.stringify(body).replace('<TOKEN>', token),
        },
        isFor,
      );
      return isFor;
    });

    const { clients } = bareClients(device, setup());
    const actual = await read(clients.manager).catch(failureOf);
    assert.deepEqual(partOf(actual, expected), expected);
    const unasked = replies.filter(
      (_, place) => !manager.log.some(matchers[place]!),
    );
    assert.deepEqual(
      unasked.map(({ name }) => `It never asked for ${name}`),
      [],
    );
  } finally {
    controls.kill();
    await stop();
  }
}

export const clientChecks = (release: Release): Check[] =>
  (release === 'live' ? liveReadings() : READINGS[release]).map(reading => ({
    name: `client ${release} ${[reading[0]].flat().at(-1)}`,
    run: () => compare(release, reading),
  }));
