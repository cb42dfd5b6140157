import {
  type BottomTabBarProps,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import React from 'react';
import { useWide } from '../hooks/ui/useWide';
import type { TabParams } from '../types/routes';
import TabBar from './TabBar';
import { TAB_NAMES } from './tabRoots';
import TabStack from './TabStack';
import { useSetupOnRejection } from './useSetupOnRejection';

const Tab = createBottomTabNavigator<TabParams>();

const tabBar = (props: BottomTabBarProps) => <TabBar {...props} />;

const Tabs: React.FC = () => {
  useSetupOnRejection();

  return (
    <Tab.Navigator
      tabBar={tabBar}
      backBehavior="history"
      screenOptions={{
        headerShown: false,
        tabBarPosition: useWide() ? 'left' : 'bottom',
      }}
    >
      {TAB_NAMES.map(tab => (
        <Tab.Screen key={tab} name={`${tab}Tab`}>
          {() => <TabStack tab={tab} />}
        </Tab.Screen>
      ))}
    </Tab.Navigator>
  );
};

export default Tabs;
