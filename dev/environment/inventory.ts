import { win32 } from 'node:path';
import type { FleetAgent } from './agent';
import { createDice } from './dice';
import { SOFTWARE } from './software';
import { familyOf, kernelName, SYSTEMS, versionParts } from './systems';

/** Keyed by the manager's own joinFacts field names. */
export type InventoryRow = Record<string, string | number | undefined>;

/** What agents send for a text that they do not know. */
const BLANK = ' ';

const LIBRARIES = ['audit', 'cap', 'event', 'icu', 'krb', 'pam', 'xml', 'zstd'];

const programsOf = (agent: FleetAgent) =>
  SOFTWARE[familyOf(agent.os)].programs.map(([cmd, user, port], index) => ({
    name: win32.basename(cmd),
    pid: 1 + index * 311,
    cmd,
    user,
    port,
  }));

function system({ name, os = SYSTEMS.ubuntu }: FleetAgent): InventoryRow[] {
  const { major, minor, build } = versionParts(os);
  const particular =
    familyOf(os) === 'windows'
      ? { 'os.build': build, 'os.display_version': '24H2', os_release: '2009' }
      : {
          'os.platform': os.platform,
          'os.codename': os.codename,
          sysname: kernelName(os),
          release: os.kernel,
          version: '#1 SMP',
        };
  return [
    {
      hostname: name,
      architecture: os.arch ?? 'x86_64',
      'os.name': os.name,
      'os.version': os.version,
      'os.major': major,
      'os.minor': minor,
      ...particular,
    },
  ];
}

function hardware({ id, os }: FleetAgent): InventoryRow[] {
  const dice = createDice(Number(id));
  const total = dice.pick([4, 8, 16, 64]) * 1_017_256;
  const usage = dice.between(15, 90);
  const arm = { linux: 'Neoverse-N1', macos: 'Apple M3', windows: 'Oryon' };
  const isArm = os?.arch?.startsWith('a');
  return [
    {
      board_serial: dice.chance(50) ? BLANK : `MB-${dice.between(1e6, 9e6)}`,
      'cpu.name': isArm ? arm[familyOf(os)] : 'AMD EPYC 7543',
      'cpu.cores': dice.pick([2, 4, 8, 16]),
      'cpu.mhz': 2794.748,
      'ram.total': total,
      'ram.free': Math.round(total * (1 - usage / 100)),
      'ram.usage': usage,
    },
  ];
}

function packages(agent: FleetAgent): InventoryRow[] {
  const dice = createDice(Number(agent.id));
  const software = SOFTWARE[familyOf(agent.os)];
  const libraries = Array.from(
    { length: agent.inventory === 'large' ? 1200 : 0 },
    (_, index) => [
      `lib${dice.pick(LIBRARIES)}${index}`,
      `${dice.between(1, 9)}.${dice.between(0, 30)}-1`,
      BLANK,
    ],
  );
  const format = agent.os?.platform === 'rocky' ? 'rpm' : software.format;
  return [...software.packages, ...libraries].map(
    ([name, version, vendor]) => ({
      name,
      version,
      vendor,
      format,
      architecture: format === 'deb' ? 'amd64' : 'x86_64',
      size: dice.between(20_000, 9_000_000),
      description: BLANK,
      install_time: BLANK,
      location: BLANK,
      source: BLANK,
      ...(format === 'deb' && { section: 'libs', priority: 'optional' }),
    }),
  );
}

function ports(agent: FleetAgent): InventoryRow[] {
  const listening = programsOf(agent)
    .filter(({ port }) => port)
    .map(({ name, pid, port }) => ({
      protocol: 'tcp',
      'local.ip': '0.0.0.0',
      'local.port': port,
      'remote.ip': '0.0.0.0',
      'remote.port': 0,
      state: 'listening',
      process: name,
      pid,
    }));
  const reporter = programsOf(agent).at(-1)!;
  const toManager = {
    protocol: 'tcp',
    'local.ip': agent.ip,
    'local.port': 48212,
    'remote.ip': '10.0.0.2',
    'remote.port': 1514,
    state: 'established',
    process: reporter.name,
    pid: reporter.pid,
  };
  const stateless = { protocol: 'udp6', 'local.ip': '::', 'local.port': 123 };
  return [...listening, toManager, stateless].map((row, index) => ({
    ...row,
    inode: 30_000 + index,
  }));
}

const processes = (agent: FleetAgent): InventoryRow[] =>
  programsOf(agent).map(({ name, pid, cmd, user }) => ({
    name,
    cmd,
    pid: String(pid),
    ppid: pid === 1 ? 0 : 1,
    start_time: Math.floor(agent.enrolledAt / 1000) + pid,
    vm_size: 18_000 + pid * 40,
    ...(user && { euser: user, state: 'S', resident: 4000 + pid * 9 }),
  }));

/** Makes a host's inventory on demand, the same every time. */
export const INVENTORY = { os: system, hardware, packages, ports, processes };

export type InventoryKind = keyof typeof INVENTORY;
