import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import Card from '../../components/Card';
import ModeButtons from '../../components/ModeButtons';
import Screen from '../../components/Screen';
import { useActions, useAppState, useProfile } from '../../context/AppContext';
import { isDomestic } from '../../rules/ruleSet';
import { spacing } from '../../styles/layout';
import AllowanceChips from './AllowanceChips';
import ClockNotices from './ClockNotices';
import CountdownRow from './CountdownRow';
import { formatCountdownDetail } from './countdownText';
import CurrentModeRow from './CurrentModeRow';
import LogPrompt from './LogPrompt';
import NavigationBar from './NavigationBar';
import NextLimitCard from './NextLimitCard';
import PermissionNotices from './PermissionNotices';
import TodayCard from './TodayCard';

export default function DashboardScreen({ navigation }) {
  const evaluation = useAppState((state) => state.evaluation);
  const profile = useProfile();
  const { selectMode, consumeRouteAfterSetup } = useActions();

  useEffect(() => {
    const route = consumeRouteAfterSetup();
    if (route) navigation.navigate(route);
  }, [consumeRouteAfterSetup, navigation]);

  const bottomBar = (
    <>
      <View style={styles.controls}>
        <CurrentModeRow evaluation={evaluation} timeZone={profile.timeZone} />
        <ModeButtons activeMode={evaluation.currentMode} onSelect={selectMode} />
      </View>
      <NavigationBar />
    </>
  );

  return (
    <Screen bottomBar={bottomBar} contentStyle={styles.content}>
      <PermissionNotices />
      <ClockNotices />
      <LogPrompt />
      <NextLimitCard evaluation={evaluation} profile={profile} />
      {!isDomestic(profile) && <AllowanceChips evaluation={evaluation} profile={profile} />}
      <Card style={styles.countdowns}>
        {evaluation.countdowns.map((countdown) => (
          <CountdownRow
            key={countdown.limitKey}
            limitKey={countdown.limitKey}
            remainingMin={countdown.remainingMin}
            limitMin={countdown.limitMin}
            detail={formatCountdownDetail(countdown, profile, evaluation.now)}
          />
        ))}
      </Card>
      {isDomestic(profile) && <TodayCard />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, paddingTop: spacing.xs, paddingBottom: 0 },
  countdowns: { gap: 0, paddingTop: 2, paddingBottom: spacing.sm },
  controls: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
