import { Mutex } from 'async-mutex';
import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';
import type {
  DatabaseFile,
  DeviceServices,
  SqlConnection,
} from '../../types/device';
import { FailureError, reported, stopIfCancelled } from '../../utils/failure';
import { watched } from '../../utils/watched';
import { MIGRATIONS } from './migrations';

/** What repositories run their queries on. */
export type Db = SqliteRemoteDatabase;

/** What a write can change. Screens that show a topic reload when it does. */
export const TOPICS = [
  'connection',
  'preferences',
  'history',
  'savedViews',
  'inbox',
] as const;
export type Topic = (typeof TOPICS)[number];

type StorageDevice = Pick<DeviceServices, 'databaseFile' | 'logError'>;

export type Database = ReturnType<typeof createDatabase>;

const dbOver = (sql: SqlConnection): Db =>
  drizzle(
    async (statement, params, method) => {
      if (method === 'run') {
        await sql.execute(statement, params);
        return { rows: [] };
      }
      const rows = await sql.query(statement, params);
      return { rows: method === 'get' ? (rows[0] as unknown[]) : rows };
    },
    // Drizzle reads `casing` only from its third argument.
    undefined,
    { casing: 'snake_case' },
  );

async function inTransaction<T>(
  sql: SqlConnection,
  work: () => Promise<T>,
): Promise<T> {
  await sql.execute('BEGIN IMMEDIATE');
  try {
    const result = await work();
    await sql.execute('COMMIT');
    return result;
  } catch (error) {
    // On a full disk SQLite has already rolled back, and would report that instead of the cause.
    await sql.execute('ROLLBACK').catch(() => {});
    throw error;
  }
}

/** 0 is a new file. One with tables but no version is damaged, and must not pass for new. */
async function formatVersion(sql: SqlConnection): Promise<number> {
  const version = Number((await sql.query('PRAGMA user_version'))[0]?.[0]);
  if (version > MIGRATIONS.length) {
    throw new FailureError({ kind: 'storageTooNew' });
  }
  const tables = await sql.query('SELECT 1 FROM sqlite_schema LIMIT 1');
  if (tables.length > 0 ? version < 1 : version !== 0) {
    throw new FailureError({ kind: 'storage' });
  }
  return version;
}

/** SQLite's words for a statement that is wrong, whatever the state of the file. */
const OUR_MISTAKE = /constraint failed|syntax error/i;

/** Only errors that come from SQLite are storage faults. Any other is a bug, and must not suggest a reset. */
function withStorageFaults(device: StorageDevice): DatabaseFile {
  const fault = (error: unknown): never => {
    const kind = /disk is full/i.test(String(error))
      ? 'storageFull'
      : 'storage';
    throw reported(
      device,
      error,
      OUR_MISTAKE.test(String(error)) ? 'unexpected' : kind,
    );
  };
  return {
    erase: () => device.databaseFile.erase().catch(fault),
    async open() {
      const sql = await device.databaseFile.open().catch(fault);
      return {
        execute: (...given) => sql.execute(...given).catch(fault),
        query: (...given) => sql.query(...given).catch(fault),
        close: () => sql.close().catch(fault),
      };
    },
  };
}

/** The app's database. All work goes through one queue, because transactions cannot overlap. */
export function createDatabase(device: StorageDevice) {
  const file = withStorageFaults(device);
  const queue = new Mutex();
  const changes = watched<Topic[]>([]);
  let opened: { sql: SqlConnection; db: Db } | undefined;

  const enqueue = <T>(work: () => Promise<T>) =>
    queue.runExclusive(work).catch(error => {
      // Drizzle wraps the driver's errors. Its `SyntaxError` means that a JSON column is damaged.
      throw reported(
        device,
        error?.cause ?? error,
        error instanceof SyntaxError ? 'storage' : 'unexpected',
      );
    });

  function current() {
    if (!opened) {
      throw new FailureError({ kind: 'storage' });
    }
    return opened;
  }

  async function close() {
    const sql = opened?.sql;
    opened = undefined;
    await sql?.close();
  }

  return {
    onChange: changes.subscribe,

    /** Opens and migrates the file. A new one counts as made only once `whenNew` has succeeded. */
    open: (whenNew: () => Promise<void>) =>
      enqueue(async () => {
        await close();
        const sql = await file.open();
        try {
          // Android 11 and 12 give SQLite no temporary directory, so a large transaction would fail.
          await sql.execute('PRAGMA temp_store = MEMORY');
          const version = await formatVersion(sql);
          if (version === 0) {
            await whenNew();
          }
          await sql.query('PRAGMA secure_delete = ON');
          if (version < MIGRATIONS.length) {
            await inTransaction(sql, async () => {
              for (const statement of MIGRATIONS.slice(version).flat()) {
                await sql.execute(statement);
              }
              await sql.execute(`PRAGMA user_version = ${MIGRATIONS.length}`);
            });
          }
        } catch (error) {
          await sql.close();
          throw error;
        }
        opened = { sql, db: dbOver(sql) };
      }),

    read: <T>(work: (db: Db) => Promise<T>) =>
      enqueue(() => work(current().db)),

    /** Runs `work` in one transaction. Work whose `signal` fires before the commit writes nothing. */
    async write<T>(
      topics: Topic[],
      work: (db: Db) => Promise<T>,
      signal?: AbortSignal,
    ): Promise<T> {
      const result = await enqueue(async () => {
        stopIfCancelled(signal);
        const { sql, db } = current();
        return inTransaction(sql, async () => {
          const outcome = await work(db);
          stopIfCancelled(signal);
          return outcome;
        });
      });
      changes.set([...topics]);
      return result;
    },

    close: () => enqueue(close),

    /** Closes the database and deletes its file. */
    erase: () =>
      enqueue(async () => {
        // A file too damaged to close can still be deleted.
        await close().catch(() => {});
        await file.erase();
      }),
  };
}
