import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors } from '../styles/colors';
import { layout, radii, spacing } from '../styles/layout';
import AppText from './AppText';
import Button from './Button';
import HintText from './HintText';
import IconBadge from './IconBadge';

/** The shared dialog. It is visible while mounted. Without `onClose` it cannot be dismissed. */
export default function Dialog({
  icon,
  iconColor,
  title,
  body,
  confirmLabel,
  onConfirm,
  closeLabel = 'Cancel',
  onClose,
  children,
}) {
  const insets = useSafeAreaInsets();
  const safeArea = {
    paddingTop: insets.top + spacing.lg,
    paddingBottom: insets.bottom + spacing.lg,
  };

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={() => onClose?.()}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.backdrop}>
        <View style={[styles.container, safeArea]}>
          <View style={styles.card}>
            <ScrollView
              tabIndex={0}
              style={styles.scrollView}
              contentContainerStyle={styles.content}
              keyboardShouldPersistTaps="handled"
              bounces={false}
              persistentScrollbar
            >
              <View style={styles.heading}>
                <IconBadge name={icon} size={56} color={iconColor} />
                <AppText role="heading" variant="figure" style={layout.centeredText}>
                  {title}
                </AppText>
                {body && (
                  <HintText variant="body" style={layout.centeredText}>
                    {body}
                  </HintText>
                )}
              </View>
              {children}
            </ScrollView>
            <View style={styles.buttons}>
              {confirmLabel && (
                <Button label={confirmLabel} onPress={onConfirm} style={styles.confirm} />
              )}
              {onClose && onClose !== onConfirm && (
                <Button variant="text" label={closeLabel} onPress={onClose} />
              )}
            </View>
          </View>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
  },
  card: {
    width: '100%',
    maxWidth: 380,
    flexShrink: 1,
    paddingVertical: spacing.lg,
    borderWidth: 1,
    borderColor: colors.accent,
    borderRadius: radii.dialog,
    backgroundColor: colors.field,
  },
  scrollView: { flexGrow: 0 },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  heading: { alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.xs },
  buttons: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
  confirm: { marginTop: spacing.sm },
});
