import { MIGRATIONS } from '../../src/services/storage/migrations';
import {
  readPreferences,
  writePreferences,
} from '../../src/services/storage/preferences';
import { savedViews } from '../../src/services/storage/schema';
import { startRuntime } from '../support/harness';

const failing = kind => ({ failure: { kind } });
const LEFTOVERS = {
  'manager https://wazuh.example:55000': '{"password":"old"}',
};

const addView = (db, id, name = id) =>
  db.insert(savedViews).values({
    id,
    name,
    screen: 'alerts',
    filters: {},
    sort: { field: 'time', dir: 'desc' },
    createdAt: '2027-01-01T00:00:00Z',
  });

let app;
beforeEach(async () => {
  app = await startRuntime();
});

const viewIds = async () =>
  (await app.controls.sql('SELECT id FROM saved_views ORDER BY id')).flat();
const file = () => Buffer.from(app.controls.databaseBytes());
const write = (work, signal?) =>
  app.runtime.database.write(['savedViews'], work, signal);

describe('opening', () => {
  test('a new database wipes what an earlier install left in the keychain', async () => {
    await app.controls.replaceDatabase();
    await app.controls.replaceKeychain(LEFTOVERS);
    await app.relaunch();
    expect(app.controls.keychainItems()).toEqual({});
  });

  test('a wipe that fails is tried again at the next launch', async () => {
    await app.controls.replaceDatabase();
    await app.controls.replaceKeychain(LEFTOVERS);
    jest.spyOn(app.device.keychain, 'clear').mockRejectedValueOnce(new Error());
    await expect(app.relaunch()).rejects.toMatchObject(failing('keychain'));
    await app.relaunch();
    expect(app.controls.keychainItems()).toEqual({});
  });

  test('an unreadable keychain stops the launch and costs nothing', async () => {
    await write(db => addView(db, 'kept'));
    await app.controls.replaceKeychain(LEFTOVERS);
    app.controls.set({ keychainBroken: true });
    await expect(app.relaunch()).rejects.toMatchObject(failing('keychain'));

    app.controls.set({ keychainBroken: false });
    await app.relaunch();
    expect(await viewIds()).toEqual(['kept']);
    expect(app.controls.keychainItems()).toEqual(LEFTOVERS);
  });

  const withVersion = version => () =>
    app.controls.sql(`PRAGMA user_version = ${version}`);

  test.each([
    [
      'from a newer version',
      'storageTooNew',
      withVersion(MIGRATIONS.length + 1),
    ],
    ['that has lost its version', 'storage', withVersion(0)],
    ['with a negative version', 'storage', withVersion(-1)],
    [
      'that is not SQLite',
      'storage',
      () => app.controls.replaceDatabase(Buffer.alloc(8192, 'junk')),
    ],
    [
      'that is cut short',
      'storage',
      () => app.controls.replaceDatabase(file().subarray(0, 5000)),
    ],
    [
      'with a damaged schema',
      'storage',
      () => app.controls.replaceDatabase(file().fill(0xff, 100, 4096)),
    ],
  ])('a file %s is refused and left as it is', async (_, kind, spoil) => {
    await app.controls.replaceKeychain(LEFTOVERS);
    await spoil();
    const erase = jest.spyOn(app.device.databaseFile, 'erase');

    await expect(app.relaunch()).rejects.toMatchObject(failing(kind));
    await expect(app.relaunch()).rejects.toMatchObject(failing(kind));
    expect(erase).not.toHaveBeenCalled();
    expect(app.controls.keychainItems()).toEqual(LEFTOVERS);
  });
});

describe('writing', () => {
  test('a full database refuses the whole write, keeps what it had, and recovers', async () => {
    await write(db => addView(db, 'before'));
    const [[pages]] = await app.controls.sql('PRAGMA page_count');
    await app.controls.sql(`PRAGMA max_page_count = ${pages}`);
    const heard = jest.fn();
    app.runtime.database.onChange(heard);
    const tooMuch = async db => {
      await writePreferences(db, { appearance: 'dark' });
      await addView(db, 'large', 'x'.repeat(100_000));
    };

    await expect(write(tooMuch)).rejects.toMatchObject(failing('storageFull'));
    expect(await viewIds()).toEqual(['before']);
    expect(await app.runtime.database.read(readPreferences)).toMatchObject({
      appearance: 'system',
    });
    expect(await app.controls.sql('PRAGMA integrity_check')).toEqual([['ok']]);
    expect(heard).not.toHaveBeenCalled();

    await app.controls.sql('PRAGMA max_page_count = 100000');
    await write(tooMuch);
    expect(await viewIds()).toEqual(['before', 'large']);
    expect(heard.mock.calls).toEqual([[['savedViews']]]);
  });

  test('writes that overlap take turns, and one that fails spoils no other', async () => {
    const outcomes = await Promise.allSettled([
      write(db => addView(db, 'a')),
      write(async db => {
        await addView(db, 'b');
        await addView(db, 'a');
      }),
      write(db => addView(db, 'c')),
    ]);
    expect(outcomes[1]).toMatchObject({ reason: failing('unexpected') });
    expect(await viewIds()).toEqual(['a', 'c']);
  });

  test('a write that is cancelled before its commit leaves nothing', async () => {
    const job = new AbortController();
    const cancelled = write(async db => {
      await addView(db, 'late');
      job.abort();
    }, job.signal);
    await expect(cancelled).rejects.toMatchObject(failing('cancelled'));
    expect(await viewIds()).toEqual([]);
  });

  test('deleted rows do not linger in the file', async () => {
    await write(db => addView(db, 'short', 'payroll-db'));
    await write(db => addView(db, 'long', 'payroll-db '.repeat(2000)));
    expect(file().includes('payroll-db')).toBe(true);
    await write(db => db.delete(savedViews));
    expect(file().includes('payroll-db')).toBe(false);
  });
});

test('temporary tables are kept in memory, as Android 11 and 12 have no directory for them', async () => {
  const { controls: device } = await startRuntime();
  expect(await device.sql('PRAGMA temp_store')).toEqual([[2]]);
});
