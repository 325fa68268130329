import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText';
import HintText from '../../components/HintText';
import Icon from '../../components/Icon';
import Touchable from '../../components/Touchable';
import { MODE_LABELS, REST } from '../../constants/modes';
import { useEvaluation, useProfile } from '../../context/AppContext';
import { colors, MODE_COLORS } from '../../styles/colors';
import { layout, MIN_TOUCH_SIZE, spacing } from '../../styles/layout';
import { floorToMinutes } from '../../utils/duration';
import { formatDuration, formatRelativeTime } from '../../utils/format';
import { isOnBreak } from './restCardContent';
import StartedEarlierDialog from './StartedEarlierDialog';

export default function CurrentModeRow() {
  const evaluation = useEvaluation();
  const { timeZone } = useProfile();
  const [isAdjusting, setIsAdjusting] = useState(false);
  const { currentMode, currentModeStart, now } = evaluation;
  if (currentMode === null) {
    return (
      <View style={[layout.row, styles.row]}>
        <HintText variant="label">No mode running</HintText>
      </View>
    );
  }

  const restLabel = isOnBreak(evaluation) ? 'Break' : 'Rest';
  const label = currentMode === REST ? restLabel : MODE_LABELS[currentMode];
  return (
    <View style={[layout.row, styles.row]}>
      <View accessible style={[layout.baselineRow, styles.status]}>
        <AppText variant="section" color={MODE_COLORS[currentMode]} testID="current-mode">
          {label} {formatDuration(floorToMinutes(now - currentModeStart))}
        </AppText>
        <HintText>since {formatRelativeTime(currentModeStart, now, timeZone)}</HintText>
      </View>
      <Touchable onPress={() => setIsAdjusting(true)} style={styles.button}>
        <Icon name="time-outline" size={18} color={colors.text} />
        <AppText variant="label">Started earlier?</AppText>
      </Touchable>
      {isAdjusting && <StartedEarlierDialog onClose={() => setIsAdjusting(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: MIN_TOUCH_SIZE },
  status: { flex: 1, paddingVertical: spacing.xs },
  button: { flexDirection: 'row', alignItems: 'center', gap: 5 },
});
