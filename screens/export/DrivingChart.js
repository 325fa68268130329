import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import AppText from '../../components/AppText';
import Card from '../../components/Card';
import HintText from '../../components/HintText';
import { EXTENDED_DAILY_DRIVING_LIMIT_MS } from '../../constants/limits';
import { DRIVE } from '../../constants/modes';
import { colors } from '../../styles/colors';
import { layout } from '../../styles/layout';
import { ceilToMinutes } from '../../utils/duration';
import { formatDateRange, formatDuration } from '../../utils/format';

const CHART_HEIGHT = 56;
const MIN_BAR_HEIGHT = 3;
const BAR_WIDTH_FRACTION = 0.78;

/** Shows a period's driving, one bar a day. */
export default function DrivingChart({ log: { days, totals } }) {
  const maxDriveMin = Math.max(
    ceilToMinutes(EXTENDED_DAILY_DRIVING_LIMIT_MS),
    ...days.map((day) => day.totals[DRIVE]),
  );
  const slotPercentage = 100 / days.length;

  return (
    <Card tone="feature">
      <View style={layout.baselineRow}>
        <AppText variant="section" style={styles.period}>
          {formatDateRange(days[0].date, days.at(-1).date)}
        </AppText>
        <HintText color={colors.featureText}>Driving</HintText>
        <AppText variant="figure">{formatDuration(totals[DRIVE])}</AppText>
      </View>
      <Svg width="100%" height={CHART_HEIGHT} aria-hidden>
        {days.map((day, index) => {
          const height = Math.max(MIN_BAR_HEIGHT, (CHART_HEIGHT * day.totals[DRIVE]) / maxDriveMin);
          return (
            <Rect
              key={day.date}
              x={`${(index + (1 - BAR_WIDTH_FRACTION) / 2) * slotPercentage}%`}
              y={CHART_HEIGHT - height}
              width={`${BAR_WIDTH_FRACTION * slotPercentage}%`}
              height={height}
              rx={2}
              fill={day.totals[DRIVE] > 0 ? colors.accent : colors.featureTrack}
            />
          );
        })}
      </Svg>
    </Card>
  );
}

const styles = StyleSheet.create({
  period: { flexGrow: 1 },
});
