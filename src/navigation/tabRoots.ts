import type React from 'react';
import type { GlyphName } from '../components/ui/Glyph';
import AlertsScreen from '../screens/alerts/AlertsScreen';
import DashboardScreen from '../screens/dashboard/DashboardScreen';
import HostsScreen from '../screens/hosts/HostsScreen';
import InboxScreen from '../screens/inbox/InboxScreen';
import SettingsScreen from '../screens/settings/SettingsScreen';
import VulnerabilitiesScreen from '../screens/vulnerabilities/VulnerabilitiesScreen';
import type { ScreenProps, TabName } from '../types/routes';

type TabRoots = {
  [Name in TabName]: {
    screen: React.FC<ScreenProps<Name>>;
    glyph: GlyphName;
    selectedGlyph: GlyphName;
  };
};

/** Each tab's first screen and icons, in the tab bar's order. */
export const TAB_ROOTS: TabRoots = {
  Dashboard: {
    screen: DashboardScreen,
    glyph: 'view-dashboard-outline',
    selectedGlyph: 'view-dashboard',
  },
  Hosts: {
    screen: HostsScreen,
    glyph: 'server-outline',
    selectedGlyph: 'server',
  },
  Alerts: {
    screen: AlertsScreen,
    glyph: 'bell-outline',
    selectedGlyph: 'bell',
  },
  Vulnerabilities: {
    screen: VulnerabilitiesScreen,
    glyph: 'shield-bug-outline',
    selectedGlyph: 'shield-bug',
  },
  Inbox: {
    screen: InboxScreen,
    glyph: 'inbox-outline',
    selectedGlyph: 'inbox',
  },
  Settings: {
    screen: SettingsScreen,
    glyph: 'cog-outline',
    selectedGlyph: 'cog',
  },
};

export const TAB_NAMES = Object.keys(TAB_ROOTS) as TabName[];
