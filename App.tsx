import React, { useLayoutEffect, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { TapGuardProvider } from './src/contexts/TapGuardContext';
import { WindowInsetsProvider } from './src/contexts/WindowInsetsContext';
import { RuntimeContext } from './src/hooks/query/useApp';
import { createTranslator } from './src/localization/translator';
import LaunchGate from './src/navigation/LaunchGate';
import RootStack from './src/navigation/RootStack';
import { createRuntime } from './src/services/workflows/runtime';
import { shutDown } from './src/services/workflows/startUp';
import { createStore } from './src/store/createStore';
import { followDevice } from './src/store/followDevice';
import type { ClientFactory } from './src/types/connection';
import type { DeviceServices } from './src/types/device';

interface AppProps {
  device: DeviceServices;
  createClients: ClientFactory;
}

const App: React.FC<AppProps> = ({ device, createClients }) => {
  const [runtime] = useState(() => createRuntime(device, createClients));
  const [store] = useState(() => createStore(runtime));
  const [translator] = useState(createTranslator);
  // Android can mount the app anew in the same process. The device must not keep the old one alive.
  useLayoutEffect(() => followDevice(store, device), [store, device]);
  useLayoutEffect(
    () => () => {
      shutDown(runtime);
    },
    [runtime],
  );

  return (
    <RuntimeContext value={runtime}>
      <Provider store={store}>
        <I18nextProvider i18n={translator}>
          <GestureHandlerRootView>
            <SafeAreaProvider>
              <WindowInsetsProvider>
                <TapGuardProvider>
                  <LaunchGate>
                    <RootStack />
                  </LaunchGate>
                </TapGuardProvider>
              </WindowInsetsProvider>
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </I18nextProvider>
      </Provider>
    </RuntimeContext>
  );
};

export default App;
