import { writePreferences } from '../../src/services/storage/preferences';
import {
  resetDefaults,
  startUp,
  UnfinishedReset,
} from '../../src/services/workflows/startUp';
import { startConnected, startRuntime } from '../support/harness';

let app;
beforeEach(async () => {
  app = await startConnected({ fleetSize: 3, alerts: 0, findings: 0 });
  await app.controls.sql("UPDATE preferences SET appearance = 'dark'");
});

/** Byte for byte, so that it covers every table and whatever a free page could hold. */
async function expectFreshInstall() {
  const fresh = await startRuntime();
  expect(app.controls.keychainItems()).toEqual({});
  expect(
    Buffer.compare(
      app.controls.databaseBytes(),
      fresh.controls.databaseBytes(),
    ),
  ).toBe(0);
}

test('a reset leaves a fresh install, drops the connections and sends nothing', async () => {
  await app.runtime.clients.withManager(manager => manager.version());
  const dropConnections = jest.spyOn(app.device.transport, 'reset');
  const request = jest.spyOn(app.device.transport, 'request');

  await resetDefaults(app.runtime);
  await startUp(app.runtime);

  await expectFreshInstall();
  await expect(
    app.runtime.clients.withManager(manager => manager.version()),
  ).rejects.toMatchObject({ failure: { kind: 'cancelled' } });
  expect(dropConnections).toHaveBeenCalled();
  expect(request).not.toHaveBeenCalled();
});

test.each([
  ['the login', 1],
  ['a read', 2],
])(
  'the reply to %s that arrives after a reset writes nothing',
  async (_, place) => {
    // The reply is already in, so that only the app can keep it from being used.
    const { request } = app.device.transport;
    let sent = 0;
    const withheld = new Promise(offer => {
      app.device.transport.request = async options => {
        const late = ++sent === place;
        const reply = await request(options);
        if (late) {
          await new Promise(offer);
        }
        return reply;
      };
    });
    const { clients, database } = app.runtime;
    let writing;
    const outcome = clients
      .withManager((manager, signal) => {
        writing = manager
          .version(signal)
          .catch(() => delivered)
          .then(() =>
            database.write(
              ['preferences'],
              db => writePreferences(db, { lastRefresh: 'late' }),
              signal,
            ),
          );
        return writing;
      })
      .catch(error => error.failure);

    const delivered = withheld.then(async deliver => {
      await resetDefaults(app.runtime);
      await startUp(app.runtime);
      deliver();
      await new Promise(setImmediate);
    });

    await expect(writing).rejects.toMatchObject({
      failure: { kind: 'cancelled' },
    });
    expect(await outcome).toEqual({ kind: 'cancelled' });
    expect(sent).toBe(place);
    await expectFreshInstall();
  },
);

describe.each([
  ['databaseFile', 'erase', 'storage'],
  ['keychain', 'clear', 'keychain'],
])('at %s.%s', (service, step, kind) => {
  test('a reset that is cut off finishes at the next launch', async () => {
    await new Promise(reached => {
      jest
        .spyOn(app.device[service], step)
        .mockImplementationOnce(() => new Promise(reached));
      resetDefaults(app.runtime);
    });
    expect(app.controls.keychainItems()).not.toEqual({});

    await app.relaunch();
    await expectFreshInstall();
  });

  test('a reset that fails says so at each try, until one succeeds', async () => {
    const broken = jest
      .spyOn(app.device[service], step)
      .mockRejectedValue(new Error());
    await expect(resetDefaults(app.runtime)).rejects.toMatchObject({
      failure: { kind },
    });
    await expect(app.relaunch()).rejects.toBeInstanceOf(UnfinishedReset);

    broken.mockRestore();
    await resetDefaults(app.runtime);
    await startUp(app.runtime);
    await expectFreshInstall();
  });
});

test('secrets that outlast the mark are wiped at the next launch', async () => {
  const secrets = app.controls.keychainItems();
  await resetDefaults(app.runtime);
  await app.controls.replaceKeychain(secrets);

  await app.relaunch();
  await expectFreshInstall();
});

test('a reset works on a database that cannot be opened, with no room for the mark', async () => {
  await app.controls.replaceDatabase(Buffer.alloc(8192, 'junk'));
  await expect(startUp(app.runtime)).rejects.toMatchObject({
    failure: { kind: 'storage' },
  });
  jest.spyOn(app.device.keychain, 'write').mockRejectedValue(new Error());

  await resetDefaults(app.runtime);
  await startUp(app.runtime);
  await expectFreshInstall();
});
