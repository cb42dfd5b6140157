import type { PackageKey } from '../types/vulnerability';

/**
 * The `package@version` key of a group. Names can contain `@`, so the version is escaped:
 * no two groups share a key.
 */
export const packageRefKey = ({ name, version = '' }: PackageKey): string =>
  `${name}@${version.replace(/[%@]/g, encodeURIComponent)}`;
