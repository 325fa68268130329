import { StyleSheet, View } from 'react-native';

import { colors } from '../styles/colors';
import { layout, radii, spacing } from '../styles/layout';
import AppText from './AppText';
import Button from './Button';
import Icon from './Icon';
import IconButton from './IconButton';

/** A banner with an optional action beside its text. `children` appear below the text. */
export default function Notice({ icon, text, actionLabel, onAction, onDismiss, children }) {
  return (
    <View style={styles.notice}>
      <View style={layout.row}>
        <Icon name={icon} />
        <AppText variant="detail" color={colors.noticeText} style={styles.text}>
          {text}
        </AppText>
        {actionLabel && (
          <Button variant="link" label={actionLabel} onPress={onAction} style={styles.action} />
        )}
        {onDismiss && (
          <View style={styles.dismiss}>
            <IconButton
              icon="close"
              label="Dismiss"
              size={20}
              color={colors.noticeText}
              onPress={onDismiss}
            />
          </View>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    paddingHorizontal: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.notice,
  },
  text: { flex: 1, paddingVertical: spacing.sm },
  action: { maxWidth: '40%' },
  dismiss: { marginLeft: -spacing.sm, marginRight: -spacing.md },
});
