import { millisecondsInMinute } from 'date-fns/constants';
import { orderBy } from '../../rules/naturalOrder';
import { prepareHost } from '../../rules/prepareHost';
import type { AgentPage } from '../../types/agent';
import type { Fleet, Host } from '../../types/fleet';
import type { ManagerClient } from '../../types/managerClient';
import { failureOf, stopIfCancelled } from '../../utils/failure';
import { mapInSlices } from '../../utils/inSlices';

export const FLEET_SIZES = {
  /** These two fill a screen, and together take a sixth of a round trip to download. */
  latestDrops: 20,
  firstPage: 50,
  /** About 1.2 MB. The largest fleet then takes 25 requests, under half of a minute's budget. */
  page: 4000,
  smallestPage: 250,
  most: 100_000,
};

/** After this long, the rows of a stopped read are too old to be joined to new ones. */
const RESUME_WITHIN_MS = 5 * millisecondsInMinute;

interface FleetRead {
  /** A read that stopped part of the way. */
  resume?: Fleet;
  /** Called with the first screen, and again after each page. */
  onProgress(fleet: Fleet): void;
  sizes?: typeof FLEET_SIZES;
}

/** Hosts that the opening read ahead of the pages stay only until the pages reach their ids. */
function withPage(
  fleet: Fleet,
  page: AgentPage,
  added: Host[],
  sizes: typeof FLEET_SIZES,
): Fleet {
  const { read: before = 0, pageSize = sizes.page } = fleet.next ?? {};
  const read = before + added.length;
  const whole = page.next === undefined;
  const next =
    page.next && read < sizes.most
      ? { from: page.next, read, pageSize }
      : undefined;
  const reached = (next && added.at(-1)?.serial) ?? Infinity;
  const ahead = fleet.hosts
    .slice(before)
    .filter(({ serial }) => serial > reached);

  return {
    ...fleet,
    hosts: fleet.hosts.slice(0, before).concat(added, ahead),
    total: read + page.remaining,
    whole,
    next,
    dropsKnownAfter: next ? fleet.dropsKnownAfter : 0,
  };
}

/** Small requests side by side, so that the first screen takes one round trip. */
async function open(
  manager: ManagerClient,
  sizes: typeof FLEET_SIZES,
  signal?: AbortSignal,
) {
  const fetchedAt = Date.now();
  const [page, latest, counts, access] = await Promise.all([
    manager.listAgents({ limit: sizes.firstPage }, signal),
    manager.latestDisconnected(sizes.latestDrops, signal),
    manager.agentCounts(signal),
    manager.access(signal),
  ]);
  const ahead: Fleet = {
    hosts: orderBy(latest.map(prepareHost), host => host.serial),
    total: counts.total,
    whole: false,
    counts,
    access,
    dropsKnownAfter: latest[sizes.latestDrops - 1]?.lastKeepAlive ?? 0,
    fetchedAt,
  };
  return withPage(ahead, page, page.items.map(prepareHost), sizes);
}

/** Reads every host. If a page fails, the last fleet given to `onProgress` can be resumed. */
export async function readFleet(
  manager: ManagerClient,
  { resume, onProgress, sizes = FLEET_SIZES }: FleetRead,
  signal?: AbortSignal,
): Promise<Fleet> {
  const resumable =
    resume && Math.abs(Date.now() - resume.fetchedAt) < RESUME_WITHIN_MS;
  let fleet = resumable ? resume : await open(manager, sizes, signal);

  function report(grown: Fleet) {
    stopIfCancelled(signal);
    fleet = grown;
    onProgress(grown);
  }

  report(fleet);
  while (fleet.next) {
    const { from, read, pageSize } = fleet.next;
    try {
      const limit = Math.min(pageSize - (read % pageSize), sizes.most - read);
      const page = await manager.listAgents({ from, limit }, signal);
      report(
        withPage(
          fleet,
          page,
          await mapInSlices(page.items, prepareHost, signal),
          sizes,
        ),
      );
    } catch (error) {
      // On a slow link or a busy manager, the same page would only time out again.
      if (['timeout', 'serverTimeout'].includes(failureOf(error).kind)) {
        const smaller = Math.max(sizes.smallestPage, Math.ceil(pageSize / 4));
        report({ ...fleet, next: { from, read, pageSize: smaller } });
      }
      throw error;
    }
  }
  return fleet;
}
