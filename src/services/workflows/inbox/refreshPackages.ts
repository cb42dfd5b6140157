import { groupFacts } from '../../../rules/inbox/facts';
import { rangeStarts } from '../../../rules/inbox/intake';
import { reaches } from '../../../rules/severity';
import { allAmong, packageRefKey } from '../../../rules/vulnerabilities';
import type { Warned } from '../../../types/dataWarning';
import type { PackageProgress } from '../../../types/inbox';
import type { Cursor } from '../../../types/paging';
import type { NameRange, PackageKey } from '../../../types/vulnerability';
import { batchesOf } from '../../../utils/batches';
import { addItems } from '../../storage/inbox/items';
import {
  MISSES_UNTIL_GONE,
  notePackagesMissed,
  readTrackedPackages,
  type TrackedPackage,
  updatePackages,
} from '../../storage/inbox/packages';
import { readProgress, writeProgress } from '../../storage/inbox/progress';
import type { Runtime } from '../runtime';
import { inSteps, type Steps } from './steps';

const PACKAGES_PER_REQUEST = 100;
const LARGE_PACKAGES_PER_STEP = 5;
const PACKAGES_PER_LISTING = 500;

const rangesFrom = (starts: string[]): NameRange[] =>
  starts.map((from, place) => ({ from, to: starts[place + 1] }));

const isIn = ({ from, to }: NameRange, { key: { name } }: TrackedPackage) =>
  name >= from && (to === undefined || name < to);

/** A large package gets its CVE ids only once it is reviewed. */
const awaitsIds = ({ state, changeToken, hasIds }: TrackedPackage) =>
  state === 'reviewed' && changeToken !== null && !hasIds;

/** Whether the Inbox knows too little of a package to go by change tokens. */
const needsAsking = (one: TrackedPackage) =>
  one.misses > 0
    ? one.misses < MISSES_UNTIL_GONE || one.state === 'open'
    : !one.changeToken || awaitsIds(one);

async function refresh(
  { database, clock }: Runtime,
  { ask, store }: Steps,
  minSeverity: PackageProgress['minSeverity'],
) {
  const tracked = await database.read(readTrackedPackages);
  const byKey = new Map(tracked.map(one => [packageRefKey(one.key), one]));
  const trackedAmong = (keys: PackageKey[]) =>
    keys.flatMap(key => byKey.get(packageRefKey(key)) ?? []);
  const unasked = new Set(tracked.filter(needsAsking));
  const wholeToken = () => ask((indexer, signal) => indexer.wholeToken(signal));
  const rangeTokens = (cuts: string[]) =>
    ask((indexer, signal) => indexer.rangeTokens(rangesFrom(cuts), signal));

  async function fetchContents(keys: PackageKey[]) {
    const weightOf = (key: PackageKey) =>
      trackedAmong([key]).some(awaitsIds)
        ? PACKAGES_PER_REQUEST / LARGE_PACKAGES_PER_STEP
        : 1;
    for (const batch of batchesOf(keys, PACKAGES_PER_REQUEST, weightOf)) {
      const known = trackedAmong(batch);
      const reviewed = known
        .filter(({ state }) => state === 'reviewed')
        .map(({ key }) => key);
      const found = await ask((indexer, signal) =>
        indexer.packageContents(batch, reviewed, signal),
      );
      const isFound = allAmong(found.map(({ key }) => key));
      const now = clock.now();
      const severe = found.filter(({ severity }) =>
        reaches(severity, minSeverity),
      );
      await store(async db => {
        await addItems(
          db,
          severe.map(({ key, severity }) =>
            groupFacts(key, severity, startedAt),
          ),
          'auto',
          now,
        );
        await updatePackages(db, found, now);
        await notePackagesMissed(
          db,
          known.filter(({ key }) => !isFound([key])),
        );
      });
      known.forEach(one => unasked.delete(one));
    }
  }

  async function compare(ranges: NameRange[]) {
    const unlisted = new Set(
      tracked.filter(one => ranges.some(range => isIn(range, one))),
    );
    const keys = Array.from(unlisted, ({ key }) => key);
    let from: Cursor | undefined;
    do {
      const page = await ask((indexer, signal) =>
        indexer.packageTokens({ ranges, minSeverity, keys }, from, signal),
      );
      const changed = page.items.filter(({ key, changeToken }) => {
        const [known] = trackedAmong([key]);
        return known?.changeToken !== changeToken || known.misses > 0;
      });
      trackedAmong(page.items.map(({ key }) => key)).forEach(one =>
        unlisted.delete(one),
      );
      await fetchContents(changed.map(({ key }) => key));
      from = page.next;
    } while (from);
    unlisted.forEach(one => unasked.delete(one));
    return Array.from(unlisted);
  }

  /** Lists only the ranges of names whose token has changed, and stores each token as its range is done. */
  async function followChanges(whole: string, before?: PackageProgress) {
    const cuts =
      before?.ranges.map(({ from }) => from) ??
      rangeStarts(tracked.map(({ key }) => key.name));
    const tokens = cuts.length > 1 ? await rangeTokens(cuts) : undefined;
    const ranges = rangesFrom(tokens ? cuts : ['']).map((range, place) => ({
      ...range,
      wanted: tokens?.[place] ?? whole,
      changeToken: tokens && before?.ranges[place]?.changeToken,
    }));

    const changed = ranges.filter(range => range.changeToken !== range.wanted);
    for (const batch of batchesOf(
      changed,
      PACKAGES_PER_LISTING,
      range => tracked.filter(one => isIn(range, one)).length,
    )) {
      const missed = await compare(batch.map(({ from, to }) => ({ from, to })));
      batch.forEach(range => (range.changeToken = range.wanted));
      await store(async db => {
        await notePackagesMissed(db, missed);
        await writeProgress(db, { packages: progressOf(ranges) });
      });
    }
    return progressOf((await recut(ranges.length, whole)) ?? ranges, whole);
  }

  /** More ranges, once the Inbox has outgrown the old ones. Their tokens count only if nothing changed meanwhile. */
  async function recut(count: number, whole: string) {
    const cuts = rangeStarts(
      (await database.read(readTrackedPackages)).map(({ key }) => key.name),
    );
    const tokens = cuts.length > 2 * count && (await rangeTokens(cuts));
    return tokens && (await wholeToken()).changeToken === whole
      ? tokens.map((changeToken, place) => ({
          from: cuts[place] ?? '',
          changeToken,
        }))
      : undefined;
  }

  const progressOf = (
    ranges: PackageProgress['ranges'],
    whole?: string,
  ): PackageProgress => ({
    minSeverity,
    changeToken: whole,
    ranges: ranges.map(({ from, changeToken }) => ({ from, changeToken })),
  });

  const { packages } = await database.read(readProgress);
  const before = packages?.minSeverity === minSeverity ? packages : undefined;
  const { changeToken: whole, warnings } = await wholeToken();
  const startedAt = clock.now();
  if (whole !== before?.changeToken) {
    const progress = await followChanges(whole, before);
    await store(db => writeProgress(db, { packages: progress }));
  }
  await fetchContents(Array.from(unasked, ({ key }) => key));
  return { warnings };
}

/** Adds the packages that reach `minSeverity`, and brings every stored one and its review up to date. */
export const refreshPackages = (
  runtime: Runtime,
  minSeverity: PackageProgress['minSeverity'],
  signal?: AbortSignal,
): Promise<Warned> =>
  inSteps(runtime, signal, steps => refresh(runtime, steps, minSeverity));
