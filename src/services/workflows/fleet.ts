import { millisecondsInMinute } from 'date-fns/constants';
import { prepareHost } from '../../rules/hosts/filter';
import type { AgentPage } from '../../types/agent';
import type { Fleet } from '../../types/fleet';
import type { ManagerClient } from '../../types/managerClient';
import { mapInSlices } from '../../utils/async';
import { msSince } from '../../utils/clock';
import { failureOf, stopIfCancelled } from '../../utils/failure';
import { orderBy } from '../../utils/naturalOrder';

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

type CursorState = NonNullable<Fleet['next']>;

interface FleetRead {
  /** A read that stopped part of the way. */
  resume?: Fleet;
  /** Called with the first screen, and again after each page. */
  onProgress(fleet: Fleet): void;
  sizes?: typeof FLEET_SIZES;
}

function nextAfter(
  page: AgentPage,
  { read, pageSize }: Omit<CursorState, 'from'>,
  most: number,
): CursorState | undefined {
  const reached = read + page.items.length;
  return page.next && reached < most
    ? { from: page.next, read: reached, pageSize }
    : undefined;
}

/** The latest dropped hosts are fetched first. Each is replaced once the pages reach its id. */
async function withPage(
  fleet: Fleet,
  page: AgentPage,
  next?: CursorState,
  signal?: AbortSignal,
): Promise<Fleet> {
  const added = await mapInSlices(page.items, prepareHost, signal);
  const before = fleet.next?.read ?? 0;
  const whole = page.next === undefined;
  const reached = whole ? Infinity : added.at(-1)?.serial ?? 0;
  const ahead = fleet.hosts
    .slice(before)
    .filter(({ serial }) => serial > reached);

  return {
    ...fleet,
    hosts: fleet.hosts.slice(0, before).concat(added, ahead),
    total: before + added.length + page.remaining,
    whole,
    next,
    dropsKnownAfter: whole ? 0 : fleet.dropsKnownAfter,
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
  const next = nextAfter(page, { read: 0, pageSize: sizes.page }, sizes.most);
  return withPage(ahead, page, next, signal);
}

/** Reads every host. If a page fails, the last fleet given to `onProgress` can be resumed. */
export async function readFleet(
  manager: ManagerClient,
  { resume, onProgress, sizes = FLEET_SIZES }: FleetRead,
  signal?: AbortSignal,
): Promise<Fleet> {
  const resumable = resume && msSince(resume.fetchedAt) < RESUME_WITHIN_MS;
  let fleet = resumable ? resume : await open(manager, sizes, signal);

  function report(grown: Fleet) {
    stopIfCancelled(signal);
    fleet = grown;
    onProgress(grown);
  }

  function ask(place?: CursorState) {
    if (!place) {
      return undefined;
    }
    const { from, read, pageSize } = place;
    // Pages end on round numbers, which the screen shows as progress.
    const limit = Math.min(pageSize - (read % pageSize), sizes.most - read);
    return {
      place,
      answer: Promise.allSettled([manager.listAgents({ from, limit }, signal)]),
    };
  }

  // Each page is asked for before the last one is prepared and drawn, so the two overlap.
  let asked = ask(fleet.next);
  report(fleet);
  while (asked) {
    const { place } = asked;
    const [answer] = await asked.answer;
    if (answer.status === 'rejected') {
      // On a slow link or a busy manager, the same page would only time out again.
      if (
        ['timeout', 'serverTimeout'].includes(failureOf(answer.reason).kind)
      ) {
        const pageSize = Math.max(sizes.smallestPage, place.pageSize / 4);
        report({ ...fleet, next: { ...place, pageSize } });
      }
      throw answer.reason;
    }
    asked = ask(nextAfter(answer.value, place, sizes.most));
    report(await withPage(fleet, answer.value, asked?.place, signal));
  }
  return fleet;
}
