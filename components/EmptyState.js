import { StyleSheet, View } from 'react-native';

import { layout, spacing } from '../styles/layout';
import AppText from './AppText';
import HintText from './HintText';
import IconBadge from './IconBadge';

export default function EmptyState({ icon, iconColor, title, body, children }) {
  return (
    <View style={styles.container}>
      <IconBadge name={icon} size={72} color={iconColor} />
      <AppText variant="headline" style={layout.centeredText}>
        {title}
      </AppText>
      <HintText variant="body" style={layout.centeredText}>
        {body}
      </HintText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.xl,
  },
});
