import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ICON_FONT } from './components/Icon';
import AppProvider from './context/AppProvider';
import ErrorBoundary from './screens/navigation/ErrorBoundary';
import LaunchGate from './screens/navigation/LaunchGate';
import { colors } from './styles/colors';
import { FONT_FILES } from './styles/typography';

export default function App({ services }) {
  const [areFontsLoaded, fontError] = useFonts({ ...FONT_FILES, ...ICON_FONT });

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <AppProvider services={services}>
          <StatusBar style="light" />
          <ErrorBoundary>{(areFontsLoaded || fontError) && <LaunchGate />}</ErrorBoundary>
        </AppProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.background },
});
