import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps, withTiming } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { colors } from '../styles/colors';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

const RADIUS = 46;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE_PROPS = { cx: 50, cy: 50, r: RADIUS, strokeWidth: 7.5, fill: 'none' };

export default function ProgressRing({ fraction, color, style, children }) {
  const dashOffset = CIRCUMFERENCE * (1 - Math.min(1, Math.max(0, fraction)));
  const animatedProps = useAnimatedProps(() => ({ strokeDashoffset: withTiming(dashOffset) }));

  return (
    <View style={[styles.ring, style]}>
      <View style={styles.canvas} aria-hidden>
        <Svg width="100%" height="100%" viewBox="0 0 100 100">
          <Circle {...CIRCLE_PROPS} stroke={colors.featureTrack} />
          <AnimatedCircle
            {...CIRCLE_PROPS}
            stroke={color}
            strokeLinecap="round"
            strokeDasharray={[CIRCUMFERENCE, CIRCUMFERENCE]}
            animatedProps={animatedProps}
          />
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { aspectRatio: 1, alignItems: 'center', justifyContent: 'center' },
  canvas: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    transform: [{ rotate: '-90deg' }],
  },
});
