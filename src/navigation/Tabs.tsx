import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import React from 'react';
import { useWide } from '../hooks/useWide';
import type { TabParams } from '../types/routes';
import { HOME_NAMES } from './homes';
import TabBar from './TabBar';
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
      {HOME_NAMES.map(home => (
        <Tab.Screen key={home} name={`${home}Tab`}>
          {() => <TabStack home={home} />}
        </Tab.Screen>
      ))}
    </Tab.Navigator>
  );
};

export default Tabs;
