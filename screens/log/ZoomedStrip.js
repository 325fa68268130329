import { StyleSheet } from 'react-native';
import Animated, { FadeIn, useAnimatedStyle, withTiming } from 'react-native-reanimated';

import ActivityStrip from '../../components/ActivityStrip';
import AppText from '../../components/AppText';
import { MINUTE_MS } from '../../constants/time';
import { useProfile } from '../../context/AppContext';
import { getStripFraction } from '../../rules/log/stripGeometry';
import { colors } from '../../styles/colors';
import { radii, spacing } from '../../styles/layout';
import { formatTime } from '../../utils/format';

const LABEL_WIDTH = 76;
const MARK_INTERVAL_MS = 15 * MINUTE_MS;
// Labels nearer to a side than this fraction would be clipped.
const MARK_MARGIN = 0.06;

function listQuarterHourMarks(interval, timeZone) {
  const marks = [];
  const firstMark = Math.ceil(interval.start / MARK_INTERVAL_MS) * MARK_INTERVAL_MS;
  for (let instant = firstMark; instant < interval.end; instant += MARK_INTERVAL_MS) {
    marks.push({
      fraction: getStripFraction(instant, interval),
      label: formatTime(instant, timeZone),
    });
  }
  return marks.filter(({ fraction }) => fraction > MARK_MARGIN && fraction < 1 - MARK_MARGIN);
}

/** Shows `interval` of a day with the edge at `edgeAt` moved to `instant`. */
export default function ZoomedStrip({ items, interval, edgeAt, instant, width }) {
  const { timeZone } = useProfile();
  const moveEdge = (edge) => (edge === edgeAt ? instant : edge);
  const movedItems = items.map((item) => ({
    ...item,
    start: moveEdge(item.start),
    end: moveEdge(item.end),
  }));
  const markerX = getStripFraction(instant, interval) * width;
  const labelX = Math.min(width - LABEL_WIDTH, Math.max(0, markerX - LABEL_WIDTH / 2));
  const labelStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(labelX, { duration: 60 }) }],
  }));

  return (
    <Animated.View
      entering={FadeIn.duration(120)}
      style={[StyleSheet.absoluteFill, styles.overlay]}
    >
      <ActivityStrip
        items={movedItems}
        interval={interval}
        marks={listQuarterHourMarks(interval, timeZone)}
        markerInstants={[instant]}
      />
      <Animated.View style={[styles.label, labelStyle]}>
        <AppText variant="figure" color={colors.onAccent} aria-live="polite" testID="drag-time">
          {formatTime(instant, timeZone)}
        </AppText>
      </Animated.View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  overlay: { backgroundColor: colors.card, pointerEvents: 'none' },
  // Above the strip, where the finger does not cover it.
  label: {
    position: 'absolute',
    bottom: '112%',
    minWidth: LABEL_WIDTH,
    alignItems: 'center',
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
    backgroundColor: colors.text,
  },
});
