import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { useAppState } from '../../context/AppContext';
import { colors } from '../../styles/colors';
import DashboardScreen from '../dashboard/DashboardScreen';
import ExplanationScreen from '../explanation/ExplanationScreen';
import InfringementScreen from '../explanation/InfringementScreen';
import ExportScreen from '../export/ExportScreen';
import EntryEditorScreen from '../log/EntryEditorScreen';
import LogScreen from '../log/LogScreen';
import PermissionsScreen from '../onboarding/PermissionsScreen';
import SetupScreen from '../onboarding/SetupScreen';
import WelcomeScreen from '../onboarding/WelcomeScreen';
import PlanScreen from '../plan/PlanScreen';
import HelpScreen from '../settings/HelpScreen';
import LeaveScreen from '../settings/LeaveScreen';
import SettingsScreen from '../settings/SettingsScreen';
import WeekSoFarSheet from '../weekSoFar/WeekSoFarSheet';

const Stack = createNativeStackNavigator();

const THEME = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.background, primary: colors.accent },
};
const SHEET_OPTIONS = {
  presentation: 'transparentModal',
  animation: 'none',
  contentStyle: { backgroundColor: colors.transparent },
};

export default function AppNavigator() {
  const hasProfile = useAppState((state) => state.records !== null);

  return (
    <NavigationContainer theme={THEME}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {hasProfile ? (
          <>
            <Stack.Screen name="Dashboard" component={DashboardScreen} />
            <Stack.Screen name="Explanation" component={ExplanationScreen} />
            <Stack.Screen name="Infringement" component={InfringementScreen} />
            <Stack.Screen name="Log" component={LogScreen} />
            <Stack.Screen name="EntryEditor" component={EntryEditorScreen} />
            <Stack.Screen name="WeekSoFar" component={WeekSoFarSheet} options={SHEET_OPTIONS} />
            <Stack.Screen name="Plan" component={PlanScreen} />
            <Stack.Screen name="Export" component={ExportScreen} />
            <Stack.Screen name="Settings" component={SettingsScreen} />
            <Stack.Screen name="Leave" component={LeaveScreen} />
            <Stack.Screen name="Help" component={HelpScreen} />
            <Stack.Screen name="Permissions" component={PermissionsScreen} />
          </>
        ) : (
          <>
            <Stack.Screen name="Welcome" component={WelcomeScreen} />
            <Stack.Screen name="Setup" component={SetupScreen} />
          </>
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
