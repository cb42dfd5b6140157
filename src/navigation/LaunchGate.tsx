import React, { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import CrashBoundary from '../components/CrashBoundary';
import { SnackProvider } from '../components/ui/Snacks';
import { PaletteProvider, usePalette } from '../contexts/PaletteContext';
import {
  useRuntime,
  useStoreDispatch,
  useStoreState,
} from '../hooks/query/useApp';
import { isConcealed } from '../rules/lock';
import LaunchFailureScreen from '../screens/launch/LaunchFailureScreen';
import ResetScreen from '../screens/launch/ResetScreen';
import { queryFailure } from '../store/fromWorkflow';
import { launch } from '../store/launchSlice';
import { usePreferencesQuery } from '../store/preferencesApi';
import LockGate from './LockGate';

/** The empty page that shows while the app opens, and while the lock hides it. */
const Ground: React.FC<React.PropsWithChildren> = ({ children }) => {
  const { page } = usePalette();

  return (
    <View style={[styles.ground, { backgroundColor: page }]}>{children}</View>
  );
};

/** Opens what is stored. Its children are mounted only while the preferences are known, so never during a reset. */
const LaunchGate: React.FC<React.PropsWithChildren> = ({ children }) => {
  const dispatch = useStoreDispatch();
  const { device } = useRuntime();
  const concealed = useStoreState(({ lock }) => isConcealed(lock));
  const { stage, failure } = useStoreState(state => state.launch);
  const { currentData: preferences, error } = usePreferencesQuery(undefined, {
    skip: stage !== 'started',
  });

  useEffect(() => {
    dispatch(launch({ reset: false }));
  }, [dispatch]);

  const appearance = preferences?.appearance ?? 'system';
  useEffect(() => device.setAppearance(appearance), [device, appearance]);

  function content() {
    if (stage === 'resetting') {
      return <ResetScreen failure={failure} />;
    }
    if (preferences) {
      return <LockGate>{children}</LockGate>;
    }
    const obstacle = failure ?? (error && queryFailure(error));
    return obstacle && <LaunchFailureScreen failure={obstacle} />;
  }

  return (
    <PaletteProvider appearance={appearance}>
      <Ground>
        <SnackProvider hidden={concealed}>
          <CrashBoundary onCrash={device.logError}>{content()}</CrashBoundary>
        </SnackProvider>
      </Ground>
    </PaletteProvider>
  );
};

const styles = StyleSheet.create({ ground: { flex: 1 } });

export default LaunchGate;
