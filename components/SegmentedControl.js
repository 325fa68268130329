import { StyleSheet, View } from 'react-native';

import { colors } from '../styles/colors';
import { layout, radii } from '../styles/layout';
import AppText from './AppText';
import Touchable from './Touchable';

/** `options` is a list of `{ value, label }`. */
export default function SegmentedControl({ label, options, value, onChange }) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.control}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <AppText
              variant="strong"
              color={isSelected ? colors.onAccent : colors.text}
              style={layout.centeredText}
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  control: {
    flexDirection: 'row',
    padding: 3,
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
  segment: { flex: 1, borderRadius: radii.control },
  selected: { backgroundColor: colors.accent },
});
