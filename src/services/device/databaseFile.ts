import { open } from '@op-engineering/op-sqlite';
import type { DatabaseFile, SqlValue } from '../../types/device';
import NativePrivacy from './specs/NativePrivacy';

export const databaseFile: DatabaseFile = {
  async open() {
    const location = await NativePrivacy.makeDatabaseDirectory();
    const database = open({ name: 'bartizan.db', location });
    return {
      async execute(sql, params = []) {
        await database.execute(sql, params);
      },
      async query(sql, params = []) {
        const { rawRows } = await database.executeRaw(sql, params);
        // The schema has no blobs.
        return rawRows as SqlValue[][];
      },
      close: () => database.closeAsync(),
    };
  },

  // op-sqlite can delete only a file that it has opened.
  erase: () => NativePrivacy.eraseDatabaseDirectory(),
};
