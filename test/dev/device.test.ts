import initSqlJs from 'sql.js';
import { createDatabaseFile } from '../../dev/device/databaseFile';
import { createNodeDevice } from '../../dev/device/nodeDevice';

async function openOn(disk, isFull = () => false) {
  return createDatabaseFile(await initSqlJs(), isFull, disk).file.open();
}

test('only committed rows reach the disk, and saving keeps the pragmas', async () => {
  const disk = { keep: async bytes => (disk.bytes = bytes) };
  const sql = await openOn(disk);
  for (const statement of [
    'PRAGMA secure_delete = ON',
    'CREATE TABLE notes (text)',
    'BEGIN',
    "INSERT INTO notes VALUES ('kept')",
    'COMMIT',
    'BEGIN',
    "INSERT INTO notes VALUES ('lost')",
  ]) {
    await sql.execute(statement);
  }
  expect(await sql.query('PRAGMA secure_delete')).toEqual([[1]]);
  expect(await (await openOn(disk)).query('SELECT * FROM notes')).toEqual([
    ['kept'],
  ]);
});

test('a full disk fails the commit and rolls back', async () => {
  const sql = await openOn(undefined, () => true);
  await sql.execute('BEGIN');
  await sql.execute('CREATE TABLE notes (text)');
  await expect(sql.execute('COMMIT')).rejects.toThrow('disk is full');
  expect(await sql.query('SELECT * FROM sqlite_schema')).toEqual([]);
});

test('a damaged file cannot be read until it is erased', async () => {
  const { device, controls } = await createNodeDevice();
  await controls.replaceDatabase(Buffer.alloc(4096, 'x'));
  await expect(controls.sql('PRAGMA user_version')).rejects.toThrow(
    'not a database',
  );
  await device.databaseFile.erase();
  expect(await controls.sql('PRAGMA user_version')).toEqual([[0]]);
});

test('a prompt covers the app until it is answered', async () => {
  const { device, controls } = await createNodeDevice();
  controls.set({ promptOutcome: 'wait', biometrics: 'lockedOut' });
  expect(await device.biometrics.prompt({ allowPasscode: false })).toBe(
    'lockedOut',
  );

  const outcome = device.biometrics.prompt({ allowPasscode: true });
  expect(device.presence.current()).toBe('inactive');
  controls.answerPrompt('passed');
  expect([await outcome, device.presence.current()]).toEqual([
    'passed',
    'active',
  ]);
});
