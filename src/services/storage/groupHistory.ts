import { and, desc, eq, gte, lt } from 'drizzle-orm';
import { dayKeyOf } from '../../rules/days';
import type {
  DayKey,
  GroupHistoryRow,
  GroupSummary,
} from '../../types/history';
import type { PackageKey } from '../../types/vulnerability';
import type { Db } from './database';
import { groupHistory } from './schema';

/** Today's row is usually minutes old and would hide what came overnight, so it is the last resort. */
export async function readLastGroupHistory(
  db: Db,
  { name, version = '' }: PackageKey,
): Promise<GroupHistoryRow | null> {
  const { date, cveCount, hostNames, packageName, packageVersion } =
    groupHistory;
  const [row] = await db
    .select({ date, cveCount, hostNames })
    .from(groupHistory)
    .where(and(eq(packageName, name), eq(packageVersion, version)))
    .orderBy(gte(date, dayKeyOf(Date.now())), desc(date))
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
    groups.map(({ key, cveCount, hostNames }) => ({
      date,
      packageName: key.name,
      packageVersion: key.version ?? '',
      cveCount,
      hostNames,
    })),
  );
}

export async function removeGroupHistoryBefore(
  db: Db,
  date: DayKey,
): Promise<void> {
  await db.delete(groupHistory).where(lt(groupHistory.date, date));
}
