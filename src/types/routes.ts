import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { HostLink } from './agent';
import type { Alert, AlertRef } from './alert';
import type { StatusChoice } from './fleet';
import type { RowRef } from './inbox';
import type { AlertFilters } from './savedView';
import type { EndpointName } from './transport';
import type {
  Cve,
  PackageGroup,
  PackageKey,
  VulnCriteria,
} from './vulnerability';

/**
 * The first screen of each tab. A `preset` replaces the list's filters each time that one arrives.
 * `countedAt` is when the count that led there was read.
 */
export type TabRootParams = {
  Dashboard: undefined;
  Hosts: { preset: { status?: StatusChoice }; countedAt?: number } | undefined;
  Alerts: { preset: AlertFilters } | undefined;
  Vulnerabilities:
    | { preset: Partial<VulnCriteria>; countedAt?: number }
    | undefined;
  Inbox: undefined;
  Settings: undefined;
};

/** Details open on top of whichever tab is showing. */
export type DetailParams = {
  Host: HostLink;
  /** `row` is what the row that led here knew, which shows until the detail arrives. */
  Alert: AlertRef & {
    row?: Alert;
    /** The alert list underneath, in which the alert's rule can be hidden. */
    listId?: string;
  };
  AlertList: { preset: AlertFilters };
  InboxAlerts: RowRef;
  PackageGroup: { group: PackageKey; row?: Partial<PackageGroup> };
  Cve: { cveId: string; row?: Cve };
};

export type TabName = keyof TabRootParams;

export type StackParams = TabRootParams & DetailParams;

export type TabParams = {
  [Name in TabName as `${Name}Tab`]:
    | NavigatorScreenParams<StackParams>
    | undefined;
};

export type RootParams = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Connection: { addIndexer?: true; endpoint?: EndpointName } | undefined;
};

export type ScreenProps<Name extends keyof StackParams> =
  NativeStackScreenProps<StackParams, Name>;
