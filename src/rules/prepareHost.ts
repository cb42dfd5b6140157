import type { Agent } from '../types/agent';
import type { Host } from '../types/fleet';
import { standingOf } from './hostStanding';
import { systemName } from './hostSystem';
import { fullSpelling, ipKeyOf, parseIp } from './ipKeys';
import { searchTextOf } from './literalSearch';
import { naturalKey } from './naturalOrder';

export function prepareHost(agent: Agent): Host {
  const { id, name, osName, version } = agent;
  const ip = agent.ip ? parseIp(agent.ip) : undefined;

  return {
    agent,
    standing: standingOf(agent),
    serial: Number(id),
    system: osName && systemName(osName),
    searchText: searchTextOf(name, id, agent.ip, fullSpelling(ip)),
    nameKey: naturalKey(name),
    ipKey: ip && ipKeyOf(ip),
    versionKey: version && naturalKey(version),
  };
}
