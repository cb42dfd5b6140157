import { between, eq, lt } from 'drizzle-orm';
import type {
  DailySnapshot,
  DayKey,
  SnapshotValues,
} from '../../types/history';
import type { Db } from './database';
import { dailySnapshots } from './schema';

export async function readSnapshot(
  db: Db,
  date: DayKey,
): Promise<DailySnapshot | undefined> {
  const [row] = await db
    .select()
    .from(dailySnapshots)
    .where(eq(dailySnapshots.date, date));
  return row;
}

/** Both ends are included. */
export const readSnapshots = (
  db: Db,
  first: DayKey,
  last: DayKey,
): Promise<DailySnapshot[]> =>
  db
    .select()
    .from(dailySnapshots)
    .where(between(dailySnapshots.date, first, last));

/** Makes the day's row if there is none. A value that it already holds stays. */
export async function fillSnapshot(
  db: Db,
  date: DayKey,
  values: SnapshotValues,
): Promise<void> {
  const known = Object.entries((await readSnapshot(db, date)) ?? {}).filter(
    ([, value]) => value !== null,
  );
  const row = { ...values, ...Object.fromEntries(known), date };
  await db
    .insert(dailySnapshots)
    .values(row)
    .onConflictDoUpdate({ target: dailySnapshots.date, set: row });
}

export async function removeSnapshotsBefore(
  db: Db,
  date: DayKey,
): Promise<void> {
  await db.delete(dailySnapshots).where(lt(dailySnapshots.date, date));
}
