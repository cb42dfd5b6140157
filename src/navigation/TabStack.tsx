import { createNativeStackNavigator } from '@react-navigation/native-stack';
import React, { useMemo } from 'react';
import {
  SafeAreaInsetsContext,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import { useWide } from '../hooks/ui/useWide';
import AlertScreen from '../screens/alert/AlertScreen';
import AlertListScreen from '../screens/alerts/AlertListScreen';
import CveScreen from '../screens/cve/CveScreen';
import HostScreen from '../screens/host/HostScreen';
import InboxAlertsScreen from '../screens/inbox/InboxAlertsScreen';
import PackageGroupScreen from '../screens/packageGroup/PackageGroupScreen';
import type { ScreenProps, StackParams, TabName } from '../types/routes';
import { TAB_ROOTS } from './tabRoots';

const Stack = createNativeStackNavigator<StackParams>();

/** One tab: its first screen, and the details that can open on top of it. */
const TabStack: React.FC<{ tab: TabName }> = ({ tab }) => {
  const insets = useSafeAreaInsets();
  const wide = useWide();
  // The tab bar already keeps clear of its own edge.
  const remaining = useMemo(
    () => ({ ...insets, [wide ? 'left' : 'bottom']: 0 }),
    [insets, wide],
  );

  return (
    <SafeAreaInsetsContext value={remaining}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen
          name={tab}
          component={TAB_ROOTS[tab].screen as React.FC<ScreenProps<TabName>>}
        />
        <Stack.Screen name="Host" component={HostScreen} />
        <Stack.Screen name="Alert" component={AlertScreen} />
        <Stack.Screen name="PackageGroup" component={PackageGroupScreen} />
        <Stack.Screen name="AlertList" component={AlertListScreen} />
        <Stack.Screen name="InboxAlerts" component={InboxAlertsScreen} />
        <Stack.Screen name="Cve" component={CveScreen} />
      </Stack.Navigator>
    </SafeAreaInsetsContext>
  );
};

export default TabStack;
