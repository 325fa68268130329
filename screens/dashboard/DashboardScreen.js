import { useEffect } from 'react';
import { StyleSheet } from 'react-native';

import Screen from '../../components/Screen';
import { useActions, useProfile } from '../../context/AppContext';
import { isDomestic } from '../../rules/ruleSet';
import { spacing } from '../../styles/layout';
import AllowanceChips from './AllowanceChips';
import ClockNotices from './ClockNotices';
import CountdownList from './CountdownList';
import LogPrompt from './LogPrompt';
import ModeControls from './ModeControls';
import NavigationBar from './NavigationBar';
import NextLimitCard from './NextLimitCard';
import PermissionNotices from './PermissionNotices';
import TodayCard from './TodayCard';

export default function DashboardScreen({ navigation }) {
  const profile = useProfile();
  const { consumeRouteAfterSetup } = useActions();

  useEffect(() => {
    const route = consumeRouteAfterSetup();
    if (route) navigation.navigate(route);
  }, [consumeRouteAfterSetup, navigation]);

  const bottomBar = (
    <>
      <ModeControls />
      <NavigationBar />
    </>
  );

  return (
    <Screen bottomBar={bottomBar} contentStyle={styles.content}>
      <PermissionNotices />
      <ClockNotices />
      <LogPrompt />
      <NextLimitCard />
      {!isDomestic(profile) && <AllowanceChips />}
      <CountdownList />
      {isDomestic(profile) && <TodayCard />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, paddingTop: spacing.xs, paddingBottom: 0 },
});
