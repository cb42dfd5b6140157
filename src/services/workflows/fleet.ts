import { freshnessOf, isOlderThan } from '../../rules/freshness';
import { prepareHost } from '../../rules/hosts/filter';
import { withHosts } from '../../rules/hosts/merge';
import { isSilent } from '../../rules/hosts/status';
import type { Fleet, Host } from '../../types/fleet';
import type { ManagerClient } from '../../types/managerClient';
import { mapInSlices } from '../../utils/async';
import { stopIfCancelled } from '../../utils/failure';
import { watched } from '../../utils/watched';
import { catchUp, type FleetJob } from './fleetChanges';
import { addPage, readPages, startOfRead } from './fleetPages';

export const FLEET_SIZES = {
  /** These two fill a screen, and together stay under 25 kB. */
  latestDrops: 12,
  firstPage: 50,
  /** About 1.2 MB. The largest fleet then takes 25 requests, under half of a minute's budget. */
  page: 4000,
  smallestPage: 250,
  /** Above this, a refresh reads only what changed. */
  large: 2000,
  most: 100_000,
};

type Sizes = typeof FLEET_SIZES;

export interface FleetRead {
  /** Where the fleet is kept. It is set again as each reply arrives, so a read that fails loses nothing. */
  held: { current(): Fleet | undefined; set(fleet: Fleet): void };
  sizes?: Sizes;
}

const emptyFleet = (): Fleet => ({
  hosts: [],
  whole: false,
  capped: false,
  silentKnown: false,
  unreadable: 0,
  fetchedAt: Date.now(),
  describedAt: Date.now(),
});

function jobFor(
  manager: ManagerClient,
  held: FleetRead['held'],
  signal?: AbortSignal,
): FleetJob {
  const empty = emptyFleet();
  const current = () => held.current() ?? empty;
  return {
    manager,
    signal,
    current,
    update(change) {
      stopIfCancelled(signal);
      held.set({ ...current(), ...change });
    },
  };
}

/** The manager answers one request at a time, so the top of the list goes first and is shown by itself. */
async function addFirstScreen(job: FleetJob, sizes: Sizes) {
  const { manager, signal, current, update } = job;
  const place = startOfRead(sizes.firstPage);
  const [, page] = await Promise.all([
    manager
      .latestDisconnected(sizes.latestDrops, signal)
      .catch(() => [])
      .then(latest => {
        const drops = latest.map(prepareHost).filter(isSilent);
        if (drops.length > 0) {
          update(withHosts(current(), drops));
        }
      }),
    manager.listAgents({ limit: sizes.firstPage }, signal),
  ]);
  await addPage(job, page, place, {});
}

/** Lets outages be told long before the pages reach their hosts, and keeps those beyond the cap current. */
async function addSilentHosts(
  { manager, signal, current, update }: FleetJob,
  sizes: Sizes,
) {
  const page = await manager
    .silentAgents(sizes.page, signal)
    .catch(() => undefined);
  const added = await mapInSlices(page?.items ?? [], prepareHost, signal);
  const silentKnown = page?.remaining === 0;
  const { whole, capped, next, hosts } = current();
  const isPaged = ({ serial }: Host) =>
    capped || serial <= Number(next?.from ?? 0);
  const cap = hosts[sizes.most - 1]?.serial ?? Infinity;
  if (!whole) {
    update({
      ...withHosts(
        current(),
        added,
        host =>
          host.serial > cap ||
          (silentKnown && isSilent(host) && !isPaged(host)),
      ),
      silentKnown,
    });
  }
}

const addCounts = async ({ manager, signal, update }: FleetJob) =>
  update({ counts: await manager.agentCounts(signal).catch(() => undefined) });

const addAccess = async ({ manager, signal, current, update }: FleetJob) =>
  update({
    access: await manager.access(signal).catch(() => current().access ?? null),
  });

const isPastFirstScreen = (fleet?: Fleet) =>
  fleet !== undefined &&
  (fleet.whole || fleet.capped || fleet.next !== undefined);

/** Whether there is no fleet yet, or its statuses are due to be read again. */
export const isStaleFleet = (fleet?: Fleet): boolean =>
  isOlderThan(
    freshnessOf('hosts').reloadAfter,
    fleet?.fetchedAt ?? 0,
    Date.now(),
  );

/** Reads only what the top of the list shows. */
export async function readFirstScreen(
  manager: ManagerClient,
  { held, sizes = FLEET_SIZES }: FleetRead,
  signal?: AbortSignal,
): Promise<void> {
  if (isPastFirstScreen(held.current())) {
    return addFirstScreen(jobFor(manager, held, signal), sizes);
  }
  // An earlier first screen is replaced, so that the new one does not take on its age.
  const fresh = watched<Fleet | undefined>(undefined);
  fresh.subscribe(fleet => fleet && held.set(fleet));
  return addFirstScreen(jobFor(manager, fresh, signal), sizes);
}

/** Reads every host that is not held yet, and ends with every status current. */
export async function readFleet(
  manager: ManagerClient,
  { held, sizes = FLEET_SIZES }: FleetRead,
  signal?: AbortSignal,
): Promise<Fleet> {
  const job = jobFor(manager, held, signal);
  const isLarge = () => job.current().hosts.length > sizes.large;

  if (!isPastFirstScreen(held.current()) && isStaleFleet(held.current())) {
    await readFirstScreen(manager, { held, sizes }, signal);
    if (job.current().whole) {
      await addAccess(job);
      return job.current();
    }
  } else if (
    isLarge() &&
    (await catchUp(job, sizes.page)) &&
    job.current().hosts.length > 0
  ) {
    if (!job.current().access) {
      await addAccess(job);
    }
    return job.current();
  }

  const { next, whole, total = 0 } = job.current();
  const resumed = next?.from !== undefined;
  const takesLong = !whole && total > sizes.large;
  // In the order that the manager should answer them. Only the pages can fail the read.
  await Promise.all([
    takesLong && addSilentHosts(job, sizes),
    readPages(job, sizes),
    takesLong && addCounts(job),
    addAccess(job),
  ]);

  // The first pages of a resumed or slow read have aged meanwhile.
  const slow = isLarge() && isStaleFleet(job.current());
  if ((resumed || slow) && !(await catchUp(job, sizes.page)) && resumed) {
    await readPages(job, sizes);
  }
  return job.current();
}

/** Whether what a refresh by changes cannot see is old enough to be read again. */
export const needsFullRead = ({ whole, describedAt }: Fleet): boolean =>
  whole &&
  isOlderThan(freshnessOf('hostDetails').reloadAfter, describedAt, Date.now());

/** Reads every host of a whole fleet again. */
export async function rereadFleet(
  manager: ManagerClient,
  { held, sizes = FLEET_SIZES }: FleetRead,
  signal?: AbortSignal,
): Promise<void> {
  const job = jobFor(manager, held, signal);
  await Promise.all([readPages(job, sizes), addAccess(job)]);
}
