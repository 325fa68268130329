import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText';
import BadgeRow from '../../components/BadgeRow';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Icon from '../../components/Icon';
import { colors } from '../../styles/colors';
import { layout, radii, spacing } from '../../styles/layout';

export default function PermissionCard({ isGranted, actionLabel, onRequest, ...rowProps }) {
  return (
    <Card style={styles.card}>
      <BadgeRow {...rowProps} />
      {isGranted ? (
        <View style={[layout.row, styles.status]}>
          <Icon name="checkmark-circle" color={colors.success} />
          <AppText variant="strong" color={colors.success}>
            Allowed
          </AppText>
        </View>
      ) : (
        <Button label={actionLabel} onPress={onRequest} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  status: {
    minHeight: 52,
    justifyContent: 'center',
    borderRadius: radii.control,
    backgroundColor: colors.successTint,
  },
});
