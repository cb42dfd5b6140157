import type { TimeRange } from './alert';
import type { HostFacets } from './fleet';
import type { TrendSubject } from './history';
import type { Sort } from './paging';

export type Appearance = 'system' | 'light' | 'dark';

export type HostSort = Sort<
  'attention' | 'name' | 'id' | 'ip' | 'version' | 'lastSeen'
>;

export interface Preferences {
  defaultRange: TimeRange;
  appearance: Appearance;
  biometricLock: boolean;
  inboxMinLevel: number;
  inboxMinSeverity: 'Critical' | 'High';
  hostSort: HostSort;
  hostFilter: HostFacets;
  /** ISO time of the Dashboard's last successful refresh. */
  lastRefresh: string | null;
  /** When each subject's counts were last read, on the server's clock. */
  countsReadAt: Partial<Record<TrendSubject, number>>;
}
