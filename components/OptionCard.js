import { StyleSheet, View } from 'react-native';

import { colors } from '../styles/colors';
import { layout, spacing } from '../styles/layout';
import AppText from './AppText';
import Card from './Card';
import HintText from './HintText';
import Icon from './Icon';

/** `role` is radio or checkbox. */
export default function OptionCard({ label, detail, isSelected, role = 'radio', onPress }) {
  return (
    <Card
      role={role}
      aria-checked={isSelected}
      onPress={onPress}
      style={[layout.row, !detail && styles.compact, isSelected && styles.selected]}
    >
      <View style={layout.fill}>
        <AppText variant={detail ? 'section' : 'label'}>{label}</AppText>
        {detail && (
          <HintText color={isSelected ? colors.featureText : colors.secondaryText}>
            {detail}
          </HintText>
        )}
      </View>
      <Icon
        name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
        size={26}
        color={isSelected ? colors.accent : colors.outline}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  compact: { paddingVertical: spacing.sm },
  selected: { backgroundColor: colors.feature, borderColor: colors.accent },
});
