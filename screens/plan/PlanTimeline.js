import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText';
import Card from '../../components/Card';
import HintText from '../../components/HintText';
import Icon from '../../components/Icon';
import ModeSymbol from '../../components/ModeSymbol';
import { colors, MODE_COLORS } from '../../styles/colors';
import { layout, radii } from '../../styles/layout';
import { formatTime, formatWeekday } from '../../utils/format';
import { getLocalDate } from '../../utils/timeZone';
import { describeStep } from './planText';

export default function PlanTimeline({ plan: { steps, arriveAt }, now, timeZone }) {
  function renderTime(instant, previousInstant) {
    const date = getLocalDate(instant, timeZone);
    return (
      <View style={styles.time}>
        <AppText variant="strong">{formatTime(instant, timeZone)}</AppText>
        {date !== getLocalDate(previousInstant, timeZone) && (
          <AppText variant="tag" color={colors.accent}>
            {formatWeekday(date)}
          </AppText>
        )}
      </View>
    );
  }

  return (
    <Card style={styles.card}>
      {steps.map((step, index) => {
        const { title, detail } = describeStep(step);
        return (
          <View key={step.start} accessible style={layout.columns}>
            {renderTime(step.start, steps[index - 1]?.start ?? now)}
            <View style={[styles.rail, { backgroundColor: MODE_COLORS[step.mode] }]} />
            <View style={styles.text}>
              <AppText variant="strong">{title}</AppText>
              <HintText>{detail}</HintText>
            </View>
            <ModeSymbol mode={step.mode} />
          </View>
        );
      })}
      <View accessible style={layout.columns}>
        {renderTime(arriveAt, steps.at(-1).start)}
        <Icon name="home" size={17} />
        <AppText variant="strong">Home</AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 3 },
  time: { minWidth: 42 },
  rail: { width: 5, marginHorizontal: 6, borderRadius: radii.pill },
  text: { flex: 1, paddingBottom: 10 },
});
