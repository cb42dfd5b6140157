import type { AlertCriteria, AlertSort, TimeRange, TimeWindow } from './alert';
import type { VulnCriteria, VulnSort } from './vulnerability';

/** A host is its id and its name, because Wazuh can give an id out again. */
export interface HostChoice {
  agentId?: string;
  agentName?: string;
}

export interface AlertFilters extends AlertCriteria {
  range: TimeRange;
  /** An exact period, shown in place of the range. It is never saved. */
  window?: TimeWindow;
}

interface FiltersOf {
  alerts: AlertFilters;
  vulns: VulnCriteria;
}

interface SortOf {
  alerts: AlertSort;
  vulns: VulnSort;
}

export type ViewScreen = keyof FiltersOf;

/** Everything that the user can set on a list. */
export interface ListView<Screen extends ViewScreen = ViewScreen> {
  screen: Screen;
  filters: FiltersOf[Screen];
  sort: SortOf[Screen];
}

export interface SavedView<Screen extends ViewScreen = ViewScreen>
  extends ListView<Screen> {
  id: string;
  name: string;
  createdAt: string;
}

export type ViewNameProblem = 'empty' | 'tooLong' | 'taken';
