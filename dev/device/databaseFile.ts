import type { SqlJsStatic } from 'sql.js';
import type {
  DatabaseFile,
  SqlConnection,
  SqlValue,
} from '../../src/types/device';

/** Where the file outlives the page. */
export interface Disk {
  bytes?: Uint8Array;
  keep(bytes: Uint8Array): Promise<void>;
}

/** sql.js reopens a database to export it, which would lose these. */
const CONNECTION_PRAGMAS = ['secure_delete', 'foreign_keys'];

/** A SQLite file held in memory by sql.js. */
export function createDatabaseFile(
  { Database }: SqlJsStatic,
  isFull: () => boolean,
  disk?: Disk,
) {
  let db = new Database(disk?.bytes);
  let inTransaction = false;
  const connections = new Set<SqlConnection>();

  const rowsOf = (sql: string, params?: SqlValue[]) =>
    (db.exec(sql, params)[0]?.values ?? []) as SqlValue[][];

  function bytes(): Uint8Array {
    const pragmas = CONNECTION_PRAGMAS.map(
      name => `PRAGMA ${name} = ${rowsOf(`PRAGMA ${name}`)}`,
    );
    const exported = db.export();
    pragmas.forEach(pragma => db.run(pragma));
    return exported;
  }

  function rollBack() {
    if (inTransaction) {
      inTransaction = false;
      db.run('ROLLBACK');
    }
  }

  async function run(sql: string, params?: SqlValue[]) {
    const verb = /\w+/.exec(sql)?.[0].toUpperCase();
    if (verb === 'COMMIT' && isFull()) {
      rollBack();
      throw new Error('database or disk is full');
    }
    inTransaction &&= verb !== 'ROLLBACK';
    const rows = rowsOf(sql, params);
    inTransaction = verb === 'BEGIN' || (inTransaction && verb !== 'COMMIT');
    if (disk && !inTransaction && verb !== 'SELECT') {
      await disk.keep(bytes());
    }
    return rows;
  }

  async function replace(contents: ArrayLike<number> = []) {
    connections.clear();
    inTransaction = false;
    db.close();
    db = new Database(Uint8Array.from(contents));
    await disk?.keep(Uint8Array.from(contents));
  }

  async function open(): Promise<SqlConnection> {
    const connection: SqlConnection = {
      async query(sql, params) {
        if (!connections.has(connection)) {
          throw new Error('The database is closed.');
        }
        return run(sql, params);
      },
      async execute(sql, params) {
        await connection.query(sql, params);
      },
      async close() {
        if (connections.delete(connection)) {
          rollBack();
        }
      },
    };
    connections.add(connection);
    return connection;
  }

  function closeAll() {
    connections.clear();
    rollBack();
  }

  const file: DatabaseFile = { open, erase: () => replace() };
  return {
    file,
    run,
    bytes,
    replace,
    closeAll,
    openConnections: () => connections.size,
  };
}
