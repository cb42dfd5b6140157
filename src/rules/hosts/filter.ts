import type { Agent } from '../../types/agent';
import type {
  AttentionGroup,
  Fleet,
  Host,
  HostFacet,
  HostFilter,
  StatusChoice,
  StatusCounts,
} from '../../types/fleet';
import { naturalKey, orderBy } from '../../utils/naturalOrder';
import { searchTextOf } from '../../utils/text';
import {
  addressPatternOf,
  addressTermOf,
  fullSpelling,
  ipKeyOf,
  keyRangeOf,
  parseIp,
} from './ipKeys';
import { attentionGroupOf } from './status';
import { systemLabel } from './system';

type Test = (host: Host) => boolean;

/** A filter, and a further test that depends on more than the hosts themselves. */
export type HostCriteria = HostFilter & { among?: Test };

export const HOST_FACETS: readonly HostFacet[] = ['group', 'system', 'node'];

const VALUES: Record<HostFacet, (host: Host) => (string | undefined)[]> = {
  group: host => host.agent.groups,
  system: host => [host.system],
  node: host => [host.agent.node],
};

const STATUS_OF: Record<AttentionGroup, Agent['status']> = {
  dropped: 'disconnected',
  away: 'disconnected',
  quiet: 'active',
  active: 'active',
  pending: 'pending',
  never_connected: 'never_connected',
  unknown: 'unknown',
};

const hasStatus = ({ attention }: Host, status?: StatusChoice) =>
  !status || status === attention || status === STATUS_OF[attention];

function searchFor(term: string): Test {
  const pattern = addressPatternOf(term);
  if (pattern) {
    return ({ agent }) => pattern.test(agent.ip ?? '');
  }
  const range = keyRangeOf(term);
  return ({ searchText, ipKey = '' }) =>
    searchText.includes(term) ||
    (range !== undefined && ipKey >= range[0] && ipKey <= range[1]);
}

/** Everything but the status, which the chips count across. */
function testsFor(filter: HostCriteria): Test[] {
  const { outage, outdated, among } = filter;
  const term = addressTermOf(filter.text);
  const members = new Set(outage?.hosts.map(({ serial }) => serial));
  const tests: (Test | false | undefined)[] = [
    outage && (host => members.has(host.serial)),
    among,
    ...HOST_FACETS.map(
      facet =>
        filter[facet] !== undefined &&
        ((host: Host) => VALUES[facet](host).includes(filter[facet])),
    ),
    outdated && (host => host.agent.outdated),
    term !== '' && searchFor(term),
  ];
  return tests.filter(test => typeof test === 'function');
}

const allOf = ([first = () => true, ...others]: Test[]): Test =>
  others.reduce((earlier, test) => host => earlier(host) && test(host), first);

/** A test of whether one host passes the whole filter. */
export const passes = (filter: HostCriteria): Test =>
  allOf([host => hasStatus(host, filter.status), ...testsFor(filter)]);

/** A test of whether the term is a host's whole name, ID or address. `7` is the ID `007`. */
function isExactly(term: string): Test {
  const field = `\n${term}\n`;
  const serial = /^\d+$/.test(term) ? Number(term) : undefined;
  return host => host.serial === serial || host.searchText.includes(field);
}

/**
 * The hosts that pass the filter, of which the first `exact` are exactly what was typed, and how many would
 * under each status. It visits each host once, because a large fleet does not fit in the processor's cache.
 */
export function filterHosts(hosts: readonly Host[], filter: HostCriteria) {
  const isCandidate = allOf(testsFor(filter));
  const term = addressTermOf(filter.text);
  const isExact = term ? isExactly(term) : undefined;
  const under = {
    dropped: 0,
    quiet: 0,
    pending: 0,
    active: 0,
    away: 0,
    never_connected: 0,
    unknown: 0,
  };
  const exact: Host[] = [];
  const others: Host[] = [];
  hosts.forEach(host => {
    if (isCandidate(host)) {
      under[host.attention] += 1;
      if (hasStatus(host, filter.status)) {
        (isExact?.(host) ? exact : others).push(host);
      }
    }
  });
  const tally: StatusCounts = {
    total: Object.values(under).reduce((sum, count) => sum + count),
    active: under.active + under.quiet,
    disconnected: under.dropped + under.away,
    pending: under.pending,
    never_connected: under.never_connected,
    dropped: under.dropped,
    quiet: under.quiet,
  };
  return {
    shown: exact.length > 0 ? exact.concat(others) : others,
    exact: exact.length,
    tally,
  };
}

/** A tally of part of the fleet is too low. The server's summary stands in where it can. */
export function trueCounts(
  fleet: Fleet,
  filter: HostCriteria,
  tally: StatusCounts,
): StatusCounts | undefined {
  if (fleet.whole) {
    return tally;
  }
  if (testsFor(filter).length > 0 || !fleet.counts) {
    return undefined;
  }
  return fleet.silentKnown
    ? { ...fleet.counts, dropped: tally.dropped, quiet: tally.quiet }
    : fleet.counts;
}

/** The values that hosts have for a facet, in natural order, each with the number that choosing it would show. */
export function facetChoices(
  hosts: readonly Host[],
  facet: HostFacet,
  filter: HostCriteria = {},
): [string, number][] {
  const chosen = filter[facet];
  const counted = passes({ ...filter, [facet]: undefined });
  const choices = new Map<string, [string, number]>(
    chosen ? [[chosen, [chosen, 0]]] : [],
  );
  const valuesOf = VALUES[facet];
  hosts.forEach(host => {
    const more = counted(host) ? 1 : 0;
    valuesOf(host).forEach((value = '') => {
      const choice = choices.get(value);
      if (choice) {
        choice[1] += more;
      } else if (value) {
        choices.set(value, [value, more]);
      }
    });
  });
  return orderBy([...choices.values()], ([value]) => naturalKey(value));
}

export function prepareHost(agent: Agent): Host {
  const { id, name, version } = agent;
  const ip = agent.ip ? parseIp(agent.ip) : undefined;
  return {
    agent,
    attention: attentionGroupOf(agent),
    serial: Number(id),
    system: systemLabel(agent),
    // The empty ends put a separator on both sides of every field, which is how a whole one is found.
    searchText: searchTextOf('', name, id, agent.ip, fullSpelling(ip), ''),
    nameKey: naturalKey(name),
    ipKey: ip && ipKeyOf(ip),
    versionKey: version && naturalKey(version),
  };
}
