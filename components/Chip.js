import { StyleSheet, View } from 'react-native';

import { colors } from '../styles/colors';
import { radii, spacing } from '../styles/layout';
import { insertNoBreakSpaces } from '../utils/format';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

/** With `onPress`, the pill sits inside a control of the minimum touch size. */
export default function Chip({ label, icon, color = colors.text, onPress, ...props }) {
  const pill = (
    <View style={[styles.pill, color === colors.danger && styles.danger]}>
      <AppText variant="tag" color={color} style={styles.label}>
        {insertNoBreakSpaces(label)}
      </AppText>
      {icon && <Icon name={icon} size={13} color={color} />}
    </View>
  );
  return onPress ? (
    <Touchable aria-label={label} onPress={onPress} style={styles.control} {...props}>
      {pill}
    </Touchable>
  ) : (
    pill
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 9,
    paddingVertical: 6,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.pill,
    backgroundColor: colors.field,
  },
  danger: { borderColor: colors.dangerBorder },
  control: { flexShrink: 1, paddingVertical: 6 },
  label: { flexShrink: 1, textAlign: 'center' },
});
