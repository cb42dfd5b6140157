import { and, between, desc, eq, gt, gte, notInArray } from 'drizzle-orm';
import { daysBefore } from '../../rules/time';
import type {
  DailySnapshot,
  DayKey,
  GroupHistoryRow,
  GroupSummary,
  SnapshotValues,
} from '../../types/history';
import type { PackageKey } from '../../types/vulnerability';
import type { Db } from './database';
import { dailySnapshots, groupHistory } from './schema';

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

/** Today's row is usually minutes old and would hide what came overnight, so it is the last resort. */
export async function readLastGroupHistory(
  db: Db,
  { name, version = '' }: PackageKey,
  today: DayKey,
): Promise<GroupHistoryRow | null> {
  const { date, cveCount, hostCount, hostNames, packageName, packageVersion } =
    groupHistory;
  const [row] = await db
    .select({ date, cveCount, hostCount, hostNames })
    .from(groupHistory)
    .where(and(eq(packageName, name), eq(packageVersion, version)))
    .orderBy(gte(date, today), desc(date))
    .limit(1);
  return row ?? null;
}

export const hasGroupHistory = async (db: Db, date: DayKey): Promise<boolean> =>
  (await db.$count(groupHistory, eq(groupHistory.date, date))) > 0;

/** A day that already has its groups keeps them. */
export async function addGroupHistory(
  db: Db,
  date: DayKey,
  groups: GroupSummary[],
): Promise<void> {
  if (groups.length === 0 || (await hasGroupHistory(db, date))) {
    return;
  }
  await db.insert(groupHistory).values(
    groups.map(({ key, ...counts }) => ({
      date,
      packageName: key.name,
      packageVersion: key.version ?? '',
      ...counts,
    })),
  );
}

const KEPT_DAYS = 365;

/**
 * Keeps at most 365 days of each kind of history. Rows are removed for their age only when `today`
 * is given, so that a wrong clock cannot erase them.
 */
export async function pruneHistory(db: Db, today?: DayKey): Promise<void> {
  for (const table of [dailySnapshots, groupHistory]) {
    const kept = db
      .selectDistinct({ date: table.date })
      .from(table)
      .where(today ? gt(table.date, daysBefore(today, KEPT_DAYS)) : undefined)
      .orderBy(desc(table.date))
      .limit(KEPT_DAYS);
    await db.delete(table).where(notInArray(table.date, kept));
  }
}
