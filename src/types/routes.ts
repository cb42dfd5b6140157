import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { AgentStatus } from './agent';
import type { AlertCriteria, AlertRef, TimeRange, TimeWindow } from './alert';
import type { PackageKey, VulnCriteria } from './vulnerability';

/**
 * The first screen of each tab. A `preset` replaces the list's filters each time that one arrives.
 * `countedAt` is when the count that led there was read.
 */
export type TabRootParams = {
  Dashboard: undefined;
  Hosts: { preset: { status?: AgentStatus }; countedAt?: number } | undefined;
  /** With a `window`, the list shows exactly that period until it is refreshed. */
  Alerts:
    | { preset: AlertCriteria & { range: TimeRange; window?: TimeWindow } }
    | undefined;
  Vulnerabilities:
    | { preset: Partial<VulnCriteria>; countedAt?: number }
    | undefined;
  Inbox: undefined;
  Settings: undefined;
};

/** Details open on top of whichever tab is showing. */
export type DetailParams = {
  Host: { id: string; name?: string };
  Alert: AlertRef;
  PackageGroup: { group: PackageKey };
  Cve: { cveId: string };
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
  Connection: { addIndexer: true } | undefined;
};

export type ScreenProps<Name extends keyof StackParams> =
  NativeStackScreenProps<StackParams, Name>;
