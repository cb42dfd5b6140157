import React, { useEffect } from 'react';
import { StatusBar } from 'react-native';
import CrashBoundary from '../components/CrashBoundary';
import SnackHost from '../components/ui/SnackHost';
import { PaletteProvider, usePalette } from '../contexts/PaletteContext';
import { useStoreDispatch, useStoreState } from '../hooks/useStoreState';
import { launch } from '../store/launchSlice';
import { usePreferencesQuery } from '../store/preferencesApi';

const PaletteStatusBar: React.FC = () => (
  <StatusBar barStyle={usePalette().dark ? 'light-content' : 'dark-content'} />
);

/** Opens what is stored, and mounts its children only once the preferences are known. */
const LaunchGate: React.FC<React.PropsWithChildren> = ({ children }) => {
  const dispatch = useStoreDispatch();
  const started = useStoreState(state => state.launch.started);
  const { currentData: preferences } = usePreferencesQuery(undefined, {
    skip: !started,
  });

  useEffect(() => {
    dispatch(launch());
  }, [dispatch]);

  return (
    <PaletteProvider appearance={preferences?.appearance ?? 'system'}>
      <PaletteStatusBar />
      <CrashBoundary>
        {preferences && <SnackHost>{children}</SnackHost>}
      </CrashBoundary>
    </PaletteProvider>
  );
};

export default LaunchGate;
