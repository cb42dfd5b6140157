import type { Agent, AgentCounts } from '../../types/agent';
import type { Fleet, Host, HostFacet, HostFilter } from '../../types/fleet';
import { naturalKey, orderBy } from '../../utils/naturalOrder';
import { searchTermOf, searchTextOf } from '../../utils/text';
import { fullSpelling, ipKeyOf, keyRangeOf, parseIp } from './ipKeys';
import { attentionGroupOf } from './status';
import { systemName } from './system';

type Test = (host: Host) => boolean;

export const HOST_FACETS: readonly HostFacet[] = ['group', 'system', 'node'];

const VALUES: Record<HostFacet, (host: Host) => (string | undefined)[]> = {
  group: host => host.agent.groups,
  system: host => [host.system],
  node: host => [host.agent.node],
};

function searchFor(needle: string): Test {
  const range = keyRangeOf(needle);
  return ({ searchText, ipKey = '' }) =>
    searchText.includes(needle) ||
    (range !== undefined && ipKey >= range[0] && ipKey <= range[1]);
}

/** Everything but the status, which the chips count across. */
function testsFor(filter: HostFilter): Test[] {
  const { outage, outdated } = filter;
  const needle = searchTermOf(filter.text);
  const tests = HOST_FACETS.filter(facet => filter[facet] !== undefined).map(
    (facet): Test =>
      host =>
        VALUES[facet](host).includes(filter[facet]),
  );
  if (outage) {
    tests.push(host => outage.ids.has(host.agent.id));
  }
  if (outdated) {
    tests.push(host => host.agent.outdated);
  }
  return needle ? [...tests, searchFor(needle)] : tests;
}

/** The hosts that pass the filter, and how many would under each status. */
export function filterHosts(hosts: readonly Host[], filter: HostFilter) {
  const candidates = testsFor(filter).reduce(
    (left, test) => left.filter(test),
    hosts,
  );
  const tally = {
    active: 0,
    disconnected: 0,
    pending: 0,
    never_connected: 0,
    unknown: 0,
    total: candidates.length,
  };
  const shown = candidates.filter(({ agent: { status } }) => {
    tally[status] += 1;
    return !filter.status || status === filter.status;
  });
  return { shown, tally };
}

/** A tally of part of the fleet is too low. The server's summary stands in where it can. */
export function trueCounts(
  fleet: Fleet,
  filter: HostFilter,
  tally: AgentCounts,
): AgentCounts | undefined {
  if (fleet.whole) {
    return tally;
  }
  return testsFor(filter).length === 0 ? fleet.counts : undefined;
}

/** The values that hosts have for a facet, in natural order, each with its number of hosts. */
export function facetChoices(
  hosts: readonly Host[],
  facet: HostFacet,
): [string, number][] {
  const counts = new Map<string, number>();
  hosts.forEach(host =>
    VALUES[facet](host).forEach(
      value => value && counts.set(value, (counts.get(value) ?? 0) + 1),
    ),
  );
  return orderBy([...counts], ([value]) => naturalKey(value));
}

export function prepareHost(agent: Agent): Host {
  const { id, name, osName, version } = agent;
  const ip = agent.ip ? parseIp(agent.ip) : undefined;

  return {
    agent,
    attention: attentionGroupOf(agent),
    serial: Number(id),
    system: osName && systemName(osName),
    searchText: searchTextOf(name, id, agent.ip, fullSpelling(ip)),
    nameKey: naturalKey(name),
    ipKey: ip && ipKeyOf(ip),
    versionKey: version && naturalKey(version),
  };
}
