import { StyleSheet, View } from 'react-native';

import { colors } from '../styles/colors';
import { spacing } from '../styles/layout';
import AppText from './AppText';
import HintText from './HintText';
import Icon from './Icon';
import Touchable from './Touchable';

export default function ListRow({
  icon,
  label,
  detail,
  value,
  valueColor = colors.secondaryText,
  onPress,
}) {
  const Container = onPress ? Touchable : View;
  return (
    <Container onPress={onPress} style={styles.row}>
      {icon && <Icon name={icon} />}
      <View style={styles.content}>
        <View style={styles.labels}>
          <AppText variant="label">{label}</AppText>
          {Boolean(detail) && <HintText>{detail}</HintText>}
        </View>
        {Boolean(value) && (
          <AppText
            variant={onPress ? 'detail' : 'strong'}
            color={onPress ? valueColor : colors.text}
          >
            {value}
          </AppText>
        )}
      </View>
      {onPress && <Icon name="chevron-forward" size={16} color={colors.secondaryText} />}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingVertical: spacing.sm,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  labels: { flexShrink: 1 },
});
