import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import React, { useMemo } from 'react';
import RequestWaitNotice from '../components/query/RequestWaitNotice';
import { AppNoticeContext } from '../contexts/AppNoticeContext';
import { usePalette } from '../contexts/PaletteContext';
import { useStoreState } from '../hooks/query/useApp';
import ConnectionScreen from '../screens/connection/ConnectionScreen';
import type { RootParams } from '../types/routes';
import Tabs from './Tabs';

const Stack = createNativeStackNavigator<RootParams>();

const APP_NOTICE = <RequestWaitNotice />;

/** Until a connection is saved there is only Onboarding: the tabs do not exist. */
const RootStack: React.FC = () => {
  const connected = useStoreState(({ status }) => status.connected);
  const { dark, page } = usePalette();
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark,
      colors: { ...DefaultTheme.colors, background: page, card: page },
    }),
    [dark, page],
  );

  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      <AppNoticeContext value={APP_NOTICE}>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          {connected ? (
            <>
              <Stack.Screen name="Tabs" component={Tabs} />
              <Stack.Screen name="Connection" component={ConnectionScreen} />
            </>
          ) : (
            <Stack.Screen name="Onboarding" component={ConnectionScreen} />
          )}
        </Stack.Navigator>
      </AppNoticeContext>
    </NavigationContainer>
  );
};

export default RootStack;
