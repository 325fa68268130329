import { ActivityIndicator, StyleSheet } from 'react-native';

import { colors } from '../styles/colors';
import { radii, spacing } from '../styles/layout';
import { fonts } from '../styles/typography';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

const LABEL_COLORS = {
  primary: colors.onAccent,
  outline: colors.text,
  destructive: colors.danger,
  text: colors.secondaryText,
  link: colors.accent,
};

export default function Button({
  label,
  icon,
  variant = 'primary',
  isBusy = false,
  style,
  ...props
}) {
  const color = LABEL_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      isDisabled={isBusy}
      style={[styles.button, styles[variant], style]}
      {...props}
    >
      {isBusy && <ActivityIndicator color={color} aria-hidden />}
      {icon && <Icon name={icon} color={color} />}
      <AppText variant="strong" color={color} style={[styles.label, styles[`${variant}Label`]]}>
        {label}
      </AppText>
    </Touchable>
  );
}

const outline = { minHeight: 50, borderWidth: 1, borderColor: colors.outline };

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  primary: { minHeight: 52, backgroundColor: colors.accent },
  outline,
  destructive: outline,
  link: { paddingHorizontal: spacing.xs },
  label: { flexShrink: 1, textAlign: 'center' },
  linkLabel: { fontSize: 15 },
  primaryLabel: { fontFamily: fonts.bold, fontSize: 17 },
});
