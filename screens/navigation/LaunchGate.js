import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import { ActivityIndicator } from 'react-native';

import { useActions, useAppState } from '../../context/AppContext';
import { colors } from '../../styles/colors';
import { layout } from '../../styles/layout';
import RestoreDialog from '../export/RestoreDialog';
import AppNavigator from './AppNavigator';
import FailureScreen from './FailureScreen';
import StoreTimers from './StoreTimers';

SplashScreen.preventAutoHideAsync();

/** Keeps the splash screen up until the database has opened or has failed to. */
export default function LaunchGate() {
  const launchStatus = useAppState((state) => state.launchStatus);
  const { launchApp } = useActions();

  useEffect(() => {
    if (launchStatus !== 'loading') SplashScreen.hide();
  }, [launchStatus]);

  if (launchStatus === 'loading') {
    return (
      <ActivityIndicator
        aria-label="Opening your log"
        size="large"
        color={colors.accent}
        style={layout.fill}
      />
    );
  }
  if (launchStatus === 'failed') {
    return (
      <FailureScreen
        title="Your log could not be opened"
        body="Nothing has been deleted. Check that your phone has free storage and that Hourhaul is up to date."
        onRetry={launchApp}
      />
    );
  }
  return (
    <>
      <AppNavigator />
      <RestoreDialog />
      <StoreTimers />
    </>
  );
}
