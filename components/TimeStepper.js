import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE } from '../styles/layout';
import { formatCount } from '../utils/format';
import KeyButton from './KeyButton';
import TimeField from './TimeField';

/** A TimeField between buttons that subtract and add each of `stepsMin`, given smallest first. */
export default function TimeStepper({ label, stepsMin, onStep, ...fieldProps }) {
  const renderButton = (stepMin) => (
    <KeyButton
      key={stepMin}
      text={stepMin < 0 ? `−${-stepMin}` : `+${stepMin}`}
      label={`${label}, ${stepMin < 0 ? 'minus' : 'plus'} ${formatCount(Math.abs(stepMin), 'minute')}`}
      onPress={() => onStep(stepMin)}
      style={styles.button}
    />
  );

  return (
    <View style={styles.row}>
      {[...stepsMin].reverse().map((stepMin) => renderButton(-stepMin))}
      <TimeField label={label} style={styles.field} maxFontSizeMultiplier={1} {...fieldProps} />
      {stepsMin.map(renderButton)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', columnGap: '1.5%' },
  button: { flexGrow: 1, flexBasis: MIN_TOUCH_SIZE },
  field: { flexGrow: 6, flexShrink: 1, width: 66, fontSize: 24 },
});
