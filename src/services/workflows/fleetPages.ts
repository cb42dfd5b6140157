import { prepareHost } from '../../rules/hosts/filter';
import { countUpTo } from '../../rules/hosts/merge';
import type { AgentPage } from '../../types/agent';
import type { Fleet, FleetCursor } from '../../types/fleet';
import { mapInSlices } from '../../utils/async';
import { msSince } from '../../utils/clock';
import { failureOf } from '../../utils/failure';
import type { FleetJob } from './fleetChanges';

export const startOfRead = (pageSize: number): FleetCursor => ({
  read: 0,
  unreadable: 0,
  pageSize,
  startedAt: Date.now(),
});

const placeAfter = (page: AgentPage, place: FleetCursor): FleetCursor => ({
  ...place,
  from: page.next,
  read: place.read + page.items.length + (page.unreadable ?? 0),
  unreadable: place.unreadable + (page.unreadable ?? 0),
});

/** A page replaces the hosts in its range of ids, and leaves those before and after it. */
export async function addPage(
  { current, update, signal }: FleetJob,
  page: AgentPage,
  place: FleetCursor,
  change: Partial<Fleet>,
) {
  const added = await mapInSlices(page.items, prepareHost, signal);
  const fleet = current();
  const { from, read, unreadable, startedAt } = placeAfter(page, place);
  const hosts = fleet.hosts
    .slice(0, countUpTo(fleet.hosts, Number(place.from ?? 0)))
    .concat(
      added,
      from ? fleet.hosts.slice(countUpTo(fleet.hosts, Number(from))) : [],
    );
  const whole = !from || (fleet.whole && !change.capped);
  update({
    ...change,
    hosts,
    whole,
    total: whole ? hosts.length : read + page.remaining,
    ...(!from && { capped: false, silentKnown: true, next: undefined }),
    ...((!from || change.capped) && {
      unreadable,
      describedAt: startedAt,
      // A read in the background can have begun before the last refresh of the statuses.
      fetchedAt:
        msSince(startedAt) < msSince(fleet.fetchedAt)
          ? startedAt
          : fleet.fetchedAt,
    }),
  });
}

/** Reads to the end, from wherever the last read stopped. */
export async function readPages(
  job: FleetJob,
  sizes: Record<'page' | 'smallestPage' | 'most', number>,
) {
  function ask(place: FleetCursor) {
    const { from, read, pageSize } = place;
    const limit = Math.min(pageSize, sizes.most - read);
    return {
      place,
      answer: Promise.allSettled([
        job.manager.listAgents({ from, limit }, job.signal),
      ]),
    };
  }

  const { next } = job.current();
  let asked: ReturnType<typeof ask> | undefined = ask(
    next?.from ? next : startOfRead(next?.pageSize ?? sizes.page),
  );
  while (asked) {
    const { place, answer: pending }: ReturnType<typeof ask> = asked;
    const [answer] = await pending;
    if (answer.status === 'rejected') {
      // On a slow link or a busy manager, the same page would only time out again.
      if (
        ['timeout', 'serverTimeout'].includes(failureOf(answer.reason).kind)
      ) {
        job.update({
          next: {
            ...place,
            pageSize: Math.max(sizes.smallestPage, place.pageSize / 4),
          },
        });
      }
      throw answer.reason;
    }
    // Each page is asked for before the last one is prepared and drawn, so the two overlap.
    const reached = placeAfter(answer.value, place);
    asked =
      reached.from && reached.read < sizes.most ? ask(reached) : undefined;
    await addPage(
      job,
      answer.value,
      place,
      asked
        ? { next: reached }
        : { next: undefined, capped: reached.from !== undefined },
    );
  }
}
