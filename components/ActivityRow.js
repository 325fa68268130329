import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { useNow, useProfile } from '../context/AppContext';
import { getItemLabel } from '../rules/log/itemText';
import { GAP, SUMMARY } from '../rules/timeline/segment';
import { colors } from '../styles/colors';
import { layout, spacing } from '../styles/layout';
import { floorToMinutes, getDurationMs } from '../utils/duration';
import { formatDuration, formatRelativeTime, formatSpokenDuration } from '../utils/format';
import AppText from './AppText';
import HintText from './HintText';
import Icon from './Icon';
import ModeSymbol from './ModeSymbol';
import Touchable from './Touchable';

const UNTIMED_ICONS = { [SUMMARY]: 'calculator-outline', [GAP]: 'help-circle-outline' };

function formatTimes(item, day, timeZone, now) {
  const formatInstant = (instant) => formatRelativeTime(instant, day.start, timeZone);
  if (item.mode === SUMMARY) return `from ${formatInstant(item.start)}`;
  const isRunning = item.entry ? item.entry.end === null : item.end === now;
  return `${formatInstant(item.start)}–${isRunning ? 'now' : formatInstant(item.end)}`;
}

/** Shows an item of `describeLog` within `day`. Pressing it opens the place to change it. */
export default function ActivityRow({ item, day }) {
  const navigation = useNavigation();
  const { timeZone } = useProfile();
  const now = useNow();
  const label = getItemLabel(item);
  const times = formatTimes(item, day, timeZone, now);
  const durationMin = floorToMinutes(getDurationMs(item));

  function openItem() {
    const gap = { start: item.start, end: item.end === now ? null : item.end };
    if (item.mode === SUMMARY) navigation.navigate('WeekSoFar', { date: item.summary.date });
    else navigation.navigate('EntryEditor', item.entry ? { entry: item.entry } : { gap });
  }

  return (
    <Touchable
      aria-label={`${label}, ${times}, ${formatSpokenDuration(durationMin)}`}
      onPress={openItem}
      style={styles.row}
    >
      {item.entry ? (
        <ModeSymbol mode={item.mode} />
      ) : (
        <Icon name={UNTIMED_ICONS[item.mode]} color={colors.secondaryText} />
      )}
      <View style={layout.fill}>
        <View style={[layout.baselineRow, styles.heading]}>
          <AppText variant="label" color={item.mode === GAP ? colors.secondaryText : colors.text}>
            {label}
          </AppText>
          <HintText>{times}</HintText>
        </View>
        {item.compensationMin > 0 && (
          <HintText color={colors.success}>
            Pays {formatDuration(item.compensationMin)} of compensation
          </HintText>
        )}
      </View>
      <AppText variant="strong" style={styles.duration}>
        {formatDuration(durationMin)}
      </AppText>
      <Icon name="chevron-forward" size={16} color={colors.secondaryText} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 47,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: 6,
  },
  heading: { justifyContent: 'space-between' },
  duration: { minWidth: 38, textAlign: 'right' },
});
