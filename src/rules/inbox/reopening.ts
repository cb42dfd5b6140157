import type { Coverage } from '../../types/inbox';
import type { DetectedCve, GroupFingerprint } from '../../types/vulnerability';

export const changeTokenOf = ({
  findings,
  lastDetectedAt,
}: GroupFingerprint): string => JSON.stringify([findings, lastDetectedAt]);

/**
 * Whether a group has a CVE that its review does not cover. A higher count needs no test of its
 * own, since it always brings an id that was not stored. Without ids, a review covers only what is
 * known to have been detected in time.
 */
export function hasUnreviewedCve(
  cves: DetectedCve[],
  { cveIds, coversUntil }: Omit<Coverage, 'stamp'>,
): boolean {
  if (cveIds) {
    const reviewed = new Set(cveIds);
    return cves.some(({ cveId }) => !reviewed.has(cveId));
  }
  return cves.some(
    ({ firstDetectedAt = Infinity }) =>
      firstDetectedAt > (coversUntil ?? -Infinity),
  );
}
