import { StyleSheet } from 'react-native';

import { colors } from '../styles/colors';
import { radii, spacing } from '../styles/layout';
import AppText from './AppText';
import Touchable from './Touchable';

/** A compact button that looks like a field. `children` replace the text. */
export default function KeyButton({ text, label, style, onPress, children }) {
  return (
    <Touchable aria-label={label} onPress={onPress} style={[styles.button, style]}>
      {children ?? <AppText variant="strong">{text}</AppText>}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 48,
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.control,
    backgroundColor: colors.field,
  },
});
