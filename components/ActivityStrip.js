import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { getStripFraction, listStripBars } from '../rules/log/stripGeometry';
import { GAP, SUMMARY } from '../rules/timeline/segment';
import { colors, MODE_COLORS } from '../styles/colors';
import HintText from './HintText';

const STRIP_HEIGHT = 34;
const LABEL_WIDTH = 44;

const OUTLINE_PROPS = { strokeWidth: 1, strokeDasharray: '3 3' };
const UNTIMED_BAR_PROPS = {
  [SUMMARY]: { ...OUTLINE_PROPS, fill: colors.accentTint, stroke: colors.accent },
  [GAP]: { ...OUTLINE_PROPS, fill: colors.raised, stroke: colors.outline },
};

function formatPercentage(fraction) {
  return `${(fraction * 100).toFixed(3)}%`;
}

function getLabelPosition(fraction) {
  if (fraction === 0) return { left: 0 };
  if (fraction === 1) return { right: 0, textAlign: 'right' };
  return { left: formatPercentage(fraction), marginLeft: -LABEL_WIDTH / 2, textAlign: 'center' };
}

/** Draws `items` across `interval`. `marks` is a list of `{ fraction, label }`. */
export default function ActivityStrip({ items, interval, marks, markerInstants = [] }) {
  const markerFractions = markerInstants
    .filter((instant) => instant >= interval.start && instant <= interval.end)
    .map((instant) => getStripFraction(instant, interval));

  return (
    <View aria-hidden>
      <View style={styles.track}>
        <Svg width="100%" height={STRIP_HEIGHT}>
          {marks.map(({ fraction }) => (
            <Rect
              key={fraction}
              x={formatPercentage(fraction)}
              width={1}
              height={STRIP_HEIGHT}
              fill={colors.card}
            />
          ))}
          {listStripBars(items, interval).map(({ mode, start, left, width, height }) => (
            <Rect
              key={`${mode}-${start}`}
              x={formatPercentage(left)}
              y={STRIP_HEIGHT * (1 - height)}
              width={formatPercentage(width)}
              height={STRIP_HEIGHT * height}
              rx={1}
              fill={MODE_COLORS[mode]}
              {...UNTIMED_BAR_PROPS[mode]}
            />
          ))}
        </Svg>
      </View>
      {markerFractions.map((fraction, index) => (
        <View key={index} style={[styles.marker, { left: formatPercentage(fraction) }]} />
      ))}
      <View style={styles.labels}>
        {marks.map(({ fraction, label }) => (
          <HintText
            key={fraction}
            allowFontScaling={false}
            style={[styles.label, getLabelPosition(fraction)]}
          >
            {label}
          </HintText>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: 3, overflow: 'hidden', backgroundColor: colors.stripTrack },
  marker: {
    position: 'absolute',
    top: -3,
    width: 2,
    height: STRIP_HEIGHT + 6,
    marginLeft: -1,
    borderRadius: 1,
    backgroundColor: colors.text,
  },
  labels: { minHeight: 20 },
  label: { position: 'absolute', top: 2, width: LABEL_WIDTH, fontSize: 12 },
});
