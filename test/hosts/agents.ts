import { prepareHost } from '../../src/rules/hosts/filter';

export const NOW = Date.UTC(2027, 0, 7, 12);
export const MINUTE = 60_000;
export const DAY = 1440 * MINUTE;

/** Prepared hosts, numbered from 001 where they name no id. `ago` is the age of the last keep-alive. */
export const hostsOf = sketches =>
  sketches.map(({ ago, ...sketch }, index) =>
    prepareHost({
      id: String(index + 1).padStart(3, '0'),
      name: 'host',
      status: 'active',
      outdated: false,
      groups: [],
      readAt: NOW,
      lastKeepAlive: ago === undefined ? undefined : NOW - ago,
      ...sketch,
    }),
  );

export const valuesOf = (hosts, field = 'id') =>
  hosts.map(host => host.agent[field]);
