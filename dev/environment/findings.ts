import { createHash } from 'node:crypto';
import { hoursToMilliseconds } from 'date-fns/hoursToMilliseconds';
import { MANAGER_NAME } from './agent';
import { DEFAULT_HOST, type SeedHost, type SeedOptions } from './alerts';
import { createDice, type Dice } from './dice';
import { catalogueCve, cataloguePackage } from './findingsCatalogue';
import { cycle, skewed } from './skew';

export interface FindingFacts {
  cveId?: string;
  /** As the indexer has it: `-` or an empty one means unrated. */
  severity?: string;
  /** -1 means none. One that suits the severity unless given. */
  score?: number;
  description?: string;
  /** The package's name. */
  name?: string;
  /** Like Wazuh, the document leaves an empty version out. */
  version?: string;
  architecture?: string;
  host?: SeedHost;
  /** The manager's cluster, or without one its host name. */
  cluster?: string;
  /** Like `Package less than 3.0.8`. */
  condition?: string;
  type?: string;
  path?: string;
  /** Epoch milliseconds. The present unless given. */
  detectedAt?: number;
}

export type VulnerabilityDocument = ReturnType<typeof vulnerabilityDocument>;

const USUAL_SCORES: Record<string, number> = {
  Critical: 9.8,
  High: 7.5,
  Medium: 5.3,
  Low: 3.1,
};

/** One CVE in one installed package on one host, as the indexer holds it. */
export function vulnerabilityDocument({
  cveId = 'CVE-2026-900001',
  severity = 'Critical',
  score = USUAL_SCORES[severity] ?? -1,
  description = 'A length check can be skipped with crafted input.',
  name = 'openssl',
  version = '3.0.2-0ubuntu1.10',
  architecture = 'amd64',
  host = DEFAULT_HOST,
  cluster = MANAGER_NAME,
  condition = 'Package default status',
  type = 'deb',
  path,
  detectedAt = Date.now(),
}: FindingFacts = {}) {
  const copy = createHash('sha1')
    .update(JSON.stringify([name, version, architecture, path, cluster]))
    .digest('hex');

  return {
    _index: `wazuh-states-vulnerabilities-${cluster.toLowerCase()}`,
    _id: `${host.id}_${copy}_${cveId}`,
    _source: {
      agent: {
        id: host.id,
        name: host.name,
        type: 'Wazuh',
        version: 'v4.14.7',
      },
      host: {
        os: {
          full: 'Ubuntu 22.04.4 LTS (Jammy Jellyfish)',
          kernel: '5.15.0-100-generic',
          name: 'Ubuntu',
          platform: 'ubuntu',
          type: 'ubuntu',
          version: '22.04.4',
        },
      },
      package: {
        name,
        ...(version && { version }),
        architecture,
        description: `Programs and shared files of ${name}`,
        type,
        ...(path && { path }),
        size: 1843200,
      },
      vulnerability: {
        id: cveId,
        severity,
        score: { base: score, version: '3.1' },
        category: 'Packages',
        classification: 'CVSS',
        description,
        detected_at: new Date(detectedAt).toISOString(),
        published_at: '2026-01-15T12:00:00Z',
        enumeration: 'CVE',
        reference: `https://tracker.example.org/${cveId}, https://advisories.example.org/${cveId}`,
        scanner: {
          vendor: 'Wazuh',
          source: 'Example Tracker',
          condition,
          reference: `https://cti.example.org/cves/${cveId}`,
        },
        under_evaluation: severity === '-',
      },
      wazuh: { cluster: { name: cluster }, schema: { version: '1.0.0' } },
    },
  };
}

const MOST_KERNEL_CVES = 5200;

/** As in a real fleet, a few kernels with a great many CVEs come before a long tail of small groups. */
function* planGroups(count: number, dice: Dice) {
  const kernels = Math.min(10, Math.ceil(count / 20_000));
  const kernelShare = (count * 0.35) / kernels;
  const mostCves = Math.min(MOST_KERNEL_CVES, kernelShare / 3);
  for (let release = 0; release < kernels; release++) {
    yield {
      name: `linux-image-5.15.0-${100 + release}-generic`,
      version: `5.15.0-${100 + release}.${110 + release}`,
      firstCve: 0,
      cveCount: Math.ceil(mostCves * (1 - release / 25)),
      hostCount: Math.round(kernelShare / mostCves),
    };
  }

  const widest = Math.ceil(count ** 0.25 * 1.1);
  for (let position = 0; ; position++) {
    const { family, ...key } = cataloguePackage(position);
    yield {
      ...key,
      firstCve: MOST_KERNEL_CVES + Math.floor((family * widest) / 2),
      cveCount: 1 + skewed(dice, widest),
      hostCount: 1 + skewed(dice, widest),
    };
  }
}

function* endlessFindings({ seed, count, now, hosts }: SeedOptions) {
  const dice = createDice(seed);
  for (const group of planGroups(count, dice)) {
    const { firstCve, cveCount, hostCount, ...key } = group;
    const firstHost = skewed(dice, hosts.length);
    const architectures = dice.chance(5) ? ['amd64', 'i386'] : ['amd64'];
    const copies = Array.from(
      { length: Math.min(hostCount, hosts.length) },
      (_, offset) => cycle(hosts, firstHost + offset),
    ).flatMap(host =>
      architectures.map(architecture => ({ host, architecture })),
    );

    for (let offset = 0; offset < cveCount; offset++) {
      const cve = {
        ...catalogueCve(firstCve + offset),
        ...(key.version &&
          offset % 4 < 3 && {
            condition: `Package less than ${key.version}.${1 + (offset % 9)}`,
          }),
      };
      // A host that has not been scanned since the CVE came out lacks it.
      for (const copy of copies.slice(0, dice.chance(5) ? 1 : undefined)) {
        const detectedAt = now - hoursToMilliseconds(dice.between(1, 60 * 24));
        yield vulnerabilityDocument({ ...key, ...cve, ...copy, detectedAt });
      }
    }
  }
}

/** Findings detected in the 60 days before `now`, group by group. */
export function* streamFindings(
  options: SeedOptions,
): Generator<VulnerabilityDocument> {
  if (options.count === 0 || options.hosts.length === 0) {
    return;
  }
  let made = 0;
  for (const finding of endlessFindings(options)) {
    yield finding;
    if (++made >= options.count) {
      return;
    }
  }
}

export const seedVulnerabilities = (
  options: SeedOptions,
): VulnerabilityDocument[] => Array.from(streamFindings(options));
