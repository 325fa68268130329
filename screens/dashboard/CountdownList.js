import { StyleSheet } from 'react-native';

import Card from '../../components/Card';
import { useEvaluation, useProfile } from '../../context/AppContext';
import { spacing } from '../../styles/layout';
import CountdownRow from './CountdownRow';
import { formatCountdownDetail } from './countdownText';

export default function CountdownList() {
  const { countdowns, now } = useEvaluation();
  const profile = useProfile();
  return (
    <Card style={styles.card}>
      {countdowns.map((countdown) => (
        <CountdownRow
          key={countdown.limitKey}
          limitKey={countdown.limitKey}
          remainingMin={countdown.remainingMin}
          limitMin={countdown.limitMin}
          detail={formatCountdownDetail(countdown, profile, now)}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: 2, paddingBottom: spacing.sm },
});
