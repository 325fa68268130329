import { StyleSheet, View } from 'react-native';

import { layout, MIN_TOUCH_SIZE, spacing } from '../styles/layout';
import AppText from './AppText';
import IconButton from './IconButton';

/** `children` replace the title. */
export default function ScreenHeader({ title, action, onBack, children }) {
  return (
    <View style={styles.header}>
      <IconButton icon="chevron-back" label="Back" onPress={onBack} />
      <View style={styles.center}>
        {children ?? (
          <AppText role="heading" variant="figure" style={layout.centeredText}>
            {title}
          </AppText>
        )}
      </View>
      <View style={styles.action}>{action}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
  },
  center: { flex: 1, alignItems: 'center' },
  action: { minWidth: MIN_TOUCH_SIZE },
});
