import { StyleSheet, View } from 'react-native';

import { MODE_LABELS } from '../constants/modes';
import { spacing } from '../styles/layout';
import { formatDuration, formatSpokenDuration } from '../utils/format';
import AppText from './AppText';
import ModeSymbol from './ModeSymbol';

/** `totals` maps modes to minutes. */
export default function ModeTotals({ totals, style }) {
  return (
    <View style={[styles.totals, style]}>
      {Object.entries(totals).map(([mode, totalMin]) => (
        <View
          key={mode}
          accessible
          role="img"
          aria-label={`${MODE_LABELS[mode]} total ${formatSpokenDuration(totalMin)}`}
          style={styles.total}
        >
          <ModeSymbol mode={mode} size={17} />
          <AppText variant="strong">{formatDuration(totalMin)}</AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  totals: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  total: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
