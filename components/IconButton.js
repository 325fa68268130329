import { StyleSheet } from 'react-native';

import { colors } from '../styles/colors';
import Icon from './Icon';
import Touchable from './Touchable';

export default function IconButton({ icon, label, size = 26, color = colors.text, onPress }) {
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.button}>
      <Icon name={icon} size={size} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center' },
});
