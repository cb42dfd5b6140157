import type {
  CveGroup,
  PackageGroup,
  PackageKey,
  VulnCriteria,
} from '../types/vulnerability';
import { tidyPasted } from '../utils/text';

/**
 * The `package@version` key of a group. Names can contain `@`, so the version is escaped:
 * no two groups share a key.
 */
export const packageRefKey = ({ name, version = '' }: PackageKey): string =>
  `${name}@${version.replace(/[%@]/g, encodeURIComponent)}`;

type GroupName = CveGroup | Pick<PackageGroup, 'by' | 'key'>;

/** The package groups that a row stands for. */
export const packagesIn = (row: GroupName): PackageKey[] =>
  row.by === 'package' ? [row.key] : row.packages;

/** Makes a test of whether all of some groups are among these. */
export function allAmong(
  groups: PackageKey[],
): (some: PackageKey[]) => boolean {
  const refKeys = new Set(groups.map(packageRefKey));
  return some => some.every(group => refKeys.has(packageRefKey(group)));
}

/** Whether a change in the reviewed groups can bring rows into a list filtered by review. */
export const admitsRows = (
  review: NonNullable<VulnCriteria['review']>,
  before: PackageKey[],
  now: PackageKey[],
): boolean =>
  review === 'reviewed' ? !allAmong(before)(now) : !allAmong(now)(before);

export const vulnRowKey = (row: GroupName): string =>
  row.by === 'package' ? packageRefKey(row.key) : row.cveId;

export const isCveId = (text: string): boolean =>
  /^CVE-\d{4}-\d{4,}$/.test(text);

/** A package name or a CVE id as the indexer has it, from text that may have been pasted from a web page. */
export function tidyVulnText(typed: string): string {
  const text = tidyPasted(typed)
    .replace(/[\uff01-\uff5e]/g, fullWidth => fullWidth.normalize('NFKC'))
    .replace(/[\u2010-\u2015\u2212]/g, '-');
  const id = /^\W*CVE[\s_-]*(\d{4})[\s_-]*(\d*)\W*$/i.exec(text);
  return id ? `CVE-${id[1]}-${id[2]}` : text.replace(/^cve-(?=\d*$)/i, 'CVE-');
}
