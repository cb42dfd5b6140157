import { LOGINS } from '../../dev/logins';
import { expect, test } from '../support/browser';
import { tour } from './tour';

/** The Redux state as text, found through React's own tree so that the app needs no hook for it. */
function storeText() {
  const root = document.getElementById('root');
  const container = Object.keys(root).find(key =>
    key.startsWith('__reactContainer'),
  );
  const find = fiber =>
    fiber &&
    (fiber.memoizedProps?.store ?? find(fiber.child) ?? find(fiber.sibling));
  return JSON.stringify(find(root[container].stateNode.current).getState());
}

async function tourAndInspect({
  page,
  standIns,
  device,
  launch,
  openTab,
  checkAccessibility,
  pageConsole,
}) {
  test.slow();
  const { manager, indexer } = standIns;
  const states = [];
  await tour({ page, standIns, device, launch, openTab }, name =>
    test.step(name, async () => {
      await checkAccessibility();
      states.push(await page.evaluate(storeText));
    }),
  );

  const beyondGets = ({ log }) => [
    ...new Set(
      log
        .filter(({ method }) => method !== 'GET')
        .map(({ method, path }) => `${method} ${path.split('/').pop()}`),
    ),
  ];
  expect(beyondGets(manager)).toEqual(['POST authenticate']);
  expect(beyondGets(indexer)).toEqual(['POST _search']);
  const { requests } = await device.observed();
  const origins = requests.map(
    request => new URL(request.split(' ')[1]).origin,
  );
  expect(new Set(origins)).toEqual(new Set([manager.url, indexer.url]));

  const secrets = new Set([
    ...Object.values(LOGINS.manager.readonly),
    ...Object.values(LOGINS.indexer.readonly),
    ...[...manager.log, ...indexer.log].flatMap(
      ({ headers }) => headers.authorization?.split(' ')[1] ?? [],
    ),
  ]);
  expect(secrets.size).toBe(7);
  const database = Buffer.from(await device.databaseBytes()).toString('latin1');
  const store = states.join();
  expect([database, store].map(place => place.includes(manager.url))).toEqual([
    true,
    true,
  ]);
  const leaked = [...secrets].filter(secret =>
    [database, store, ...pageConsole.all].some(place => place.includes(secret)),
  );
  expect(leaked).toEqual([]);
  expect((await device.observed()).errorLog).toEqual([]);
}

for (const version of ['4.14.7', '5.0.0']) {
  test.describe(`on Wazuh ${version}`, () => {
    test.use({ environment: { version, fleetSize: 30 } });
    test(
      'check 12: a tour of every screen only reads, only from the two servers, and leaks no secret',
      tourAndInspect,
    );
  });
}
