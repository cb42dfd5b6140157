import { prepareHost } from '../../rules/hosts/filter';
import { unchangedAt, withHosts } from '../../rules/hosts/merge';
import { isAbsent, MANAGER_ID } from '../../rules/hosts/status';
import type { Agent, AgentChanges } from '../../types/agent';
import type { Fleet, Host } from '../../types/fleet';
import type { ManagerClient } from '../../types/managerClient';
import { mapInSlices } from '../../utils/async';

/** With more hosts to look up than this, as after a manager restart, a full read takes fewer requests. */
const MOST_IN_DOUBT = 2500;

/** A fleet that is being read. Each step starts from `current`, because opening a host changes it too. */
export interface FleetJob {
  manager: ManagerClient;
  signal?: AbortSignal;
  current(): Fleet;
  update(change: Partial<Fleet>): void;
}

/** The hosts whose rows the changes do not settle: they returned, went, or were between two states. */
function idsInDoubt(
  { hosts }: Fleet,
  { absentIds }: AgentChanges,
  reread: ReadonlySet<string>,
): Set<string> {
  const doubtful = new Set(absentIds);
  for (const {
    agent: { id, status },
  } of hosts) {
    const agrees = doubtful.delete(id) === isAbsent(status);
    if (
      !agrees ||
      !(status === 'active' || isAbsent(status) || reread.has(id))
    ) {
      doubtful.add(id);
    }
  }
  return doubtful;
}

function matchesCounts({ hosts }: Fleet, { counts }: AgentChanges): boolean {
  const left = { ...counts };
  for (const { agent } of hosts) {
    left[agent.status] = (left[agent.status] ?? 0) - 1;
  }
  return Object.values(left).every(count => count === 0);
}

async function applyChanges(
  { manager, signal, current, update }: FleetJob,
  limit: number,
) {
  const fetchedAt = Date.now();
  const { hosts } = current();
  const changes = await manager.agentChanges(
    {
      since: hosts.reduce(
        (oldest, { agent }) => Math.min(oldest, agent.readAt),
        Infinity,
      ),
      highestId: hosts.at(-1)?.agent.id ?? MANAGER_ID,
      limit,
    },
    signal,
  );

  const reread = new Set<string>();
  async function merge(agents: Agent[], gone?: (host: Host) => boolean) {
    agents.forEach(({ id }) => reread.add(id));
    const added = await mapInSlices(agents, prepareHost, signal);
    if (added.length > 0 || gone) {
      const { hosts: before, access } = current();
      // A host that vanishes may only have left the account's role, so its reach has to be asked for again.
      const lost =
        gone && before.some(host => gone(host) && !reread.has(host.agent.id));
      update({
        ...withHosts(current(), added, gone),
        access: lost ? undefined : access,
      });
    }
  }
  await merge(changes.changed.items);

  const doubtful = idsInDoubt(current(), changes, reread);
  if (changes.changed.remaining > 0 || doubtful.size > MOST_IN_DOUBT) {
    return 'tooMany';
  }
  if (doubtful.size > 0) {
    await merge(await manager.agentsById([...doubtful], signal), ({ agent }) =>
      doubtful.has(agent.id),
    );
  }
  // An active host that was deleted shows only in the total.
  const total = Object.values(changes.counts).reduce(
    (sum, count) => sum + count,
    0,
  );
  if (current().hosts.length > total) {
    const enrolled = new Set(await manager.agentIds(signal));
    await merge([], ({ agent }) => !enrolled.has(agent.id));
  }

  if (!matchesCounts(current(), changes)) {
    return 'inconsistent';
  }
  update({
    hosts: await mapInSlices(
      current().hosts,
      host =>
        reread.has(host.agent.id) ? host : unchangedAt(host, changes.readAt),
      signal,
    ),
    fetchedAt,
  });
  return 'current';
}

/** Brings every status of a whole fleet up to date by reading only what changed. False if that could not be done. */
export async function catchUp(job: FleetJob, limit: number): Promise<boolean> {
  const { whole, hosts, unreadable } = job.current();
  if (!whole || hosts.length === 0 || unreadable > 0) {
    return false;
  }
  const outcome = await applyChanges(job, limit);
  // The replies are not one snapshot, so a host that changed between two of them earns another try.
  return (
    (outcome === 'inconsistent' ? await applyChanges(job, limit) : outcome) ===
    'current'
  );
}
