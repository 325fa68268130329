import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText';
import KeyButton from '../../components/KeyButton';
import ModeSymbol from '../../components/ModeSymbol';
import Notice from '../../components/Notice';
import { MODE_LABELS, MODES, REST } from '../../constants/modes';
import { useActions, useNow, useProfile } from '../../context/AppContext';
import { spacing } from '../../styles/layout';
import { formatRelativeTime } from '../../utils/format';

export default function GapPrompt({ prompt: { start, end }, onDismiss }) {
  const { timeZone } = useProfile();
  const now = useNow();
  const { saveEntry } = useActions();
  const endText = end === null ? 'now' : formatRelativeTime(end, now, timeZone);

  return (
    <Notice
      icon="help-circle"
      text={`Nothing is recorded from ${formatRelativeTime(start, now, timeZone)} to ${endText}. What was it?`}
      onDismiss={onDismiss}
    >
      <View style={styles.modes}>
        {MODES.map((mode) => (
          <KeyButton
            key={mode}
            label={`Fill with ${MODE_LABELS[mode]}`}
            onPress={() => saveEntry({ mode, start, end })}
            style={styles.mode}
          >
            <ModeSymbol mode={mode} size={18} />
            <AppText variant="tag" maxFontSizeMultiplier={1.1} style={styles.label}>
              {mode === REST ? 'Rest' : MODE_LABELS[mode]}
            </AppText>
          </KeyButton>
        ))}
      </View>
    </Notice>
  );
}

const styles = StyleSheet.create({
  modes: { flexDirection: 'row', gap: spacing.xs, paddingBottom: spacing.md },
  mode: { flexGrow: 1 },
  label: { fontSize: 12 },
});
