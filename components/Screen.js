import { useNavigation } from '@react-navigation/native';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors } from '../styles/colors';
import { layout, spacing } from '../styles/layout';
import ScreenHeader from './ScreenHeader';
import Snackbar from './Snackbar';

/**
 * The frame of a screen: safe areas, keyboard avoidance, a header with `title`, scrolling content,
 * and the snackbar above a fixed `footer`. `bottomBar` handles the bottom inset itself.
 */
export default function Screen({
  title,
  headerAction,
  header,
  footer,
  bottomBar,
  isScrollable = true,
  scrollRef,
  contentStyle,
  children,
}) {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={styles.screen}
    >
      <View
        style={[
          layout.fill,
          { paddingTop: insets.top, paddingBottom: bottomBar ? 0 : insets.bottom },
        ]}
      >
        {title ? (
          <ScreenHeader title={title} action={headerAction} onBack={navigation.goBack} />
        ) : (
          header
        )}
        <View style={layout.fill}>
          {isScrollable ? (
            <ScrollView
              ref={scrollRef}
              tabIndex={0}
              contentContainerStyle={[styles.content, contentStyle]}
              keyboardShouldPersistTaps="handled"
              keyboardDismissMode="interactive"
            >
              {children}
            </ScrollView>
          ) : (
            children
          )}
          <Snackbar />
        </View>
        {footer && <View style={styles.footer}>{footer}</View>}
        {bottomBar}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
  },
  footer: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
