import { createDice } from './dice';
import { cycle } from './skew';

const PACKAGES = [
  'openssl',
  'curl',
  '@angular/core',
  'openssh-server',
  'Contoso Viewer (x64)',
  'libxml2',
  'sudo',
  'Mozilla Firefox (x64 en-US)',
  'python3.10',
  'vim',
  'nginx',
  'libc6',
  'Microsoft Visual C++ 2015-2022 Redistributable (x64) Additional Runtime',
  'git',
  'postgresql-14',
  '文档阅读器',
  'systemd',
  'zlib1g',
  '@babel/traverse',
  'bind9-libs',
  'libexpat1',
  'urllib3',
  'log4j-core',
  'containerd',
  '7-Zip',
  'perl',
  'rsync',
  'libsqlite3-0',
  'tar',
  'gnupg',
];

const UNVERSIONED = 'Contoso Viewer (x64)';
const VERSIONS_PER_NAME = 3;
const PARTS = ['common', 'utils', 'dev', 'data', 'plugins', 'runtime', 'tools'];

const FLAWS = [
  'A heap buffer overflow',
  'A use after free',
  'An out-of-bounds read',
  'A race condition',
  'An integer overflow',
  'A missing permission check',
];
const PLACES = [
  'certificate parser',
  'archive reader',
  'session cache',
  'configuration loader',
  'network handshake',
];
const EFFECTS = [
  'run code with the rights of the service',
  'crash the process',
  'read memory that belongs to another session',
  'overwrite files outside the working directory',
];

/**
 * The package at a position of an endless catalogue, in which no name and version repeat.
 * Versions of one name share a `family`, and so most of their CVEs.
 */
export function cataloguePackage(position: number) {
  const shelf = position % PACKAGES.length;
  const round = Math.floor(position / PACKAGES.length);
  const release = round % VERSIONS_PER_NAME;
  const part = Math.floor(round / VERSIONS_PER_NAME);
  const base = cycle(PACKAGES, shelf);
  const suffix = `-${cycle(PARTS, part)}${Math.ceil(part / PARTS.length)}`;
  const version = `${1 + (shelf % 9)}.${shelf % 4}.${2 + release}`;
  const revision = /^[a-z]/.test(base) ? `-1ubuntu${1 + release}` : '';

  return {
    name: part === 0 ? base : base + suffix,
    version: base === UNVERSIONED && release === 0 ? '' : version + revision,
    family: part * PACKAGES.length + shelf,
  };
}

/** An invented CVE. A number always gives the same one. */
export function catalogueCve(number: number) {
  const dice = createDice(number);
  const rated = (severity: string, from: number, to: number) => ({
    severity,
    score: dice.between(from, to) / 10,
  });
  const rating =
    (dice.chance(6) && { severity: dice.pick(['-', '-', '']), score: -1 }) ||
    (dice.chance(7) && rated('Critical', 90, 100)) ||
    (dice.chance(35) && rated('High', 70, 89)) ||
    (dice.chance(85) && rated('Medium', 40, 69)) ||
    rated('Low', 10, 39);
  const [flaw, place, effect] = [FLAWS, PLACES, EFFECTS].map(dice.pick);

  return {
    cveId: `CVE-${dice.between(2021, 2026)}-${900000 + number}`,
    ...rating,
    description: `${flaw} was found in the ${place}. An attacker who can supply crafted input may be able to ${effect}. The default configuration is affected, and there is no workaround other than moving to a release that has the fix.`,
  };
}
