import {
  seedVulnerabilities,
  vulnerabilityDocument,
} from '../../dev/environment/findings';
import { HOSTS, NOW } from './indexerUnderTest';

export const finding = facts =>
  vulnerabilityDocument({ detectedAt: NOW - 5000, ...facts });

function withoutRating(document) {
  delete document._source.vulnerability.severity;
  delete document._source.vulnerability.score;
  return document;
}

export const WIDESPREAD = { name: 'widespread', version: '1.0' };
export const RESCORED = { name: 'rescored', version: '2' };

/** A seeded fleet, and the odd cases that a seed may not hold. */
export const FINDINGS = [
  ...seedVulnerabilities({ seed: 8, count: 2400, now: NOW, hosts: HOSTS }),

  ...HOSTS.map(host => finding({ ...WIDESPREAD, cveId: 'CVE-2020-1', host })),
  finding({
    ...WIDESPREAD,
    cveId: 'CVE-2020-2',
    host: { ...HOSTS[1], name: 'renamed' },
  }),

  // These two would be one group if a key were ever joined and split at `@`.
  finding({ name: 'a@b', version: 'c', cveId: 'CVE-2020-3' }),
  finding({ name: 'a', version: 'b@c', cveId: 'CVE-2020-3' }),
  // Their names and versions also occur crossed over, and with no version.
  finding({ name: 'a', version: 'c', cveId: 'CVE-2020-4', severity: 'Low' }),
  finding({ name: 'a', version: '', cveId: 'CVE-2020-5', severity: '' }),
  withoutRating(finding({ name: 'a@b', version: '', cveId: 'CVE-2020-6' })),

  // Each of these CVEs has been rated anew on one host only.
  ...Array.from({ length: 60 }, (_, index) => `CVE-2019-${index}`).flatMap(
    cveId => [
      finding({
        ...RESCORED,
        cveId,
        severity: 'High',
        score: 8.9,
        host: HOSTS[2],
      }),
      finding({
        ...RESCORED,
        cveId,
        severity: '-',
        host: HOSTS[3],
        detectedAt: NOW - 9000,
      }),
    ],
  ),

  ...Array.from({ length: 70 }, (_, index) =>
    finding({ name: `tool-${index}`, cveId: `CVE-2018-${index}` }),
  ),
];
