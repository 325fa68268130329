import { StyleSheet, View } from 'react-native';

import { colors } from '../styles/colors';
import { radii } from '../styles/layout';
import Icon from './Icon';

const TINTS = {
  [colors.accent]: colors.accentTint,
  [colors.success]: colors.successTint,
  [colors.danger]: colors.dangerTint,
};

export default function IconBadge({ name, size = 44, color = colors.accent }) {
  return (
    <View style={[styles.badge, { width: size, height: size, backgroundColor: TINTS[color] }]}>
      <Icon name={name} size={size / 2} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
