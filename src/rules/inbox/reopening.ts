import type { InboxItem, PackageContents } from '../../types/inbox';

/** The CVEs that a review does not cover. Undefined if it holds no ids to tell by. */
export function unreviewedCves(
  { cveIds: covered }: PackageContents,
  cveIds: string[],
): string[] | undefined {
  const reviewed = new Set(covered);
  return covered && cveIds.filter(id => !reviewed.has(id));
}

/** The review as it stands against a package's present contents; undefined if the package must reopen. */
export function reviewAfter(
  review: PackageContents,
  contents: PackageContents,
): PackageContents | undefined {
  if (review.cveIds) {
    return unreviewedCves(review, contents.cveIds ?? [])?.length
      ? undefined
      : review;
  }
  // A review from format 1 may have only the time up to which it covered detections.
  const unchanged = review.changeToken
    ? review.changeToken === contents.changeToken
    : (contents.detectedUntil ?? Infinity) <=
      (review.detectedUntil ?? -Infinity);
  return unchanged ? contents : undefined;
}

/** Only a review that held CVE ids can show that a CVE is new. Format 1 kept nothing of a review that ended. */
export const reopenReason = ({ review }: Pick<InboxItem, 'review'>) =>
  review && !review.cveIds ? 'changed' : 'newCve';
