import type {
  PackageKey,
  VulnCriteria,
  VulnGroup,
} from '../types/vulnerability';

/**
 * The `package@version` key of a group. Names can contain `@`, so the version is escaped:
 * no two groups share a key.
 */
export const packageRefKey = ({ name, version = '' }: PackageKey): string =>
  `${name}@${version.replace(/[%@]/g, encodeURIComponent)}`;

/** The package groups that a row stands for. */
export const packagesIn = (row: VulnGroup): PackageKey[] =>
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
