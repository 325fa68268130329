import { useIsFocused } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';

import { useActions, useAppState } from '../context/AppContext';
import { colors } from '../styles/colors';
import { CARD_PADDING, radii, spacing } from '../styles/layout';
import AppText from './AppText';
import Button from './Button';
import Icon from './Icon';

export default function Snackbar() {
  const snackbar = useAppState((state) => state.snackbar);
  const { undoLastChange } = useActions();
  const isFocused = useIsFocused();
  if (!snackbar || !isFocused) return null;

  return (
    <Animated.View
      entering={FadeInDown.duration(180)}
      style={[styles.snackbar, snackbar.isError && styles.error]}
    >
      <Icon
        name={snackbar.isError ? 'alert-circle' : 'checkmark-circle'}
        color={snackbar.isError ? colors.danger : colors.success}
      />
      <AppText variant="label" style={styles.text}>
        {snackbar.text}
      </AppText>
      {snackbar.undoChange && <Button variant="link" label="Undo" onPress={undoLastChange} />}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  snackbar: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    bottom: spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: CARD_PADDING,
    borderWidth: 1,
    borderColor: colors.switchTrack,
    borderRadius: radii.card,
    backgroundColor: colors.raised,
    boxShadow: `0 0 16px ${colors.background}`,
  },
  error: { borderColor: colors.dangerBorder, backgroundColor: colors.dangerSurface },
  text: { flex: 1, paddingVertical: spacing.md },
});
