import { hidesData } from '../../../rules/failures';
import { groupFacts } from '../../../rules/inbox/facts';
import type { PackageDetail, PackageKey } from '../../../types/vulnerability';
import { readItem } from '../../storage/inbox/items';
import { updatePackages } from '../../storage/inbox/packages';
import type { Runtime } from '../runtime';
import { inSteps } from './steps';

/** Brings one package and its review up to date, if the Inbox has it. */
export const refreshPackage = (
  runtime: Runtime,
  key: PackageKey,
  signal?: AbortSignal,
): Promise<void> =>
  inSteps(runtime, signal, async ({ ask, store }) => {
    const found = await ask((indexer, inner) =>
      indexer.packageContents([key], [key], inner),
    );
    await store(db => updatePackages(db, found, runtime.clock.now()));
  });

/** Reads a package's detail, and lets its Inbox item follow so that the two never disagree. */
export async function readPackageAndFollow(
  runtime: Runtime,
  key: PackageKey,
  signal?: AbortSignal,
): Promise<PackageDetail | null> {
  const { clients, database, clock } = runtime;
  return clients.withIndexer(async (indexer, inner) => {
    const detail = await indexer.packageGroup(key, inner);
    const item = await database.read(db =>
      readItem(db, groupFacts(key, undefined, 0)),
    );
    const cveIds = detail?.cves.map(({ cveId }) => cveId).sort();
    const unchanged =
      item?.severity === detail?.severity &&
      String(item?.contents?.cveIds?.slice().sort()) === String(cveIds);
    if (detail && item && !unchanged && !detail.warnings?.some(hidesData)) {
      // A review without ids can be compared only by token, which the detail lacks.
      const found =
        item.review && !item.review.cveIds
          ? await indexer.packageContents([key], [key], inner)
          : [{ key, severity: detail.severity, contents: { cveIds } }];
      await database.write(
        ['inbox'],
        db => updatePackages(db, found, clock.now()),
        inner,
      );
    }
    return detail ?? null;
  }, signal);
}
