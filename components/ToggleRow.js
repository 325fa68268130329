import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { colors } from '../styles/colors';
import { layout, radii } from '../styles/layout';
import AppText from './AppText';
import HintText from './HintText';
import Icon from './Icon';
import Touchable from './Touchable';

const THUMB_SIZE = 24;
const THUMB_TRAVEL = 20;

export default function ToggleRow({ icon, label, detail, isOn, onChange }) {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: 150 }) }],
  }));

  return (
    <Touchable
      role="switch"
      aria-checked={isOn}
      aria-label={label}
      accessibilityHint={detail}
      onPress={() => onChange(!isOn)}
      style={styles.row}
    >
      {icon && <Icon name={icon} />}
      <View style={layout.fill}>
        <AppText variant="label">{label}</AppText>
        {detail && <HintText>{detail}</HintText>}
      </View>
      <View style={[styles.track, isOn && styles.activeTrack]}>
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 48, flexDirection: 'row', alignItems: 'center', gap: 10, paddingVertical: 10 },
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 4,
    padding: 2,
    borderRadius: radii.pill,
    backgroundColor: colors.switchTrack,
  },
  activeTrack: { backgroundColor: colors.accent },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.text,
  },
});
