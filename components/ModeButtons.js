import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { MODE_LABELS, MODES } from '../constants/modes';
import { colors, MODE_COLORS } from '../styles/colors';
import { layout, spacing } from '../styles/layout';
import AppText from './AppText';
import Card from './Card';
import ModeSymbol from './ModeSymbol';

const MAX_LABEL_FONT_SIZE = 14;
const MIN_LABEL_FONT_SIZE = 12;
const WINDOW_WIDTH_PER_FONT_POINT = 29;

export default function ModeButtons({ activeMode, onSelect }) {
  const fittedFontSize = useWindowDimensions().width / WINDOW_WIDTH_PER_FONT_POINT;
  const fontSize = Math.min(MAX_LABEL_FONT_SIZE, Math.max(MIN_LABEL_FONT_SIZE, fittedFontSize));

  return (
    <View role="radiogroup" aria-label="Mode" style={styles.group}>
      {MODES.map((mode) => {
        const isActive = mode === activeMode;
        const activeStyle = { backgroundColor: MODE_COLORS[mode], borderColor: MODE_COLORS[mode] };
        return (
          <Card
            key={mode}
            role="radio"
            aria-checked={isActive}
            aria-label={MODE_LABELS[mode]}
            onPress={() => onSelect(mode)}
            style={[styles.button, isActive && activeStyle]}
          >
            <ModeSymbol
              mode={mode}
              size={28}
              color={isActive ? colors.onAccent : MODE_COLORS[mode]}
            />
            <AppText
              variant="tag"
              maxFontSizeMultiplier={1.1}
              color={isActive ? colors.onAccent : colors.text}
              style={[layout.centeredText, { fontSize }]}
            >
              {MODE_LABELS[mode]}
            </AppText>
          </Card>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', justifyContent: 'space-between' },
  button: {
    width: '23.8%',
    minHeight: 76,
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: 0,
    paddingVertical: spacing.sm,
  },
});
