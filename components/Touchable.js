import { Pressable, StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE } from '../styles/layout';

/** The base of every control: it has a role, the minimum touch size and press feedback. */
export default function Touchable({ style, isDisabled = false, ...props }) {
  return (
    <Pressable
      role="button"
      disabled={isDisabled}
      style={({ pressed }) => [
        styles.base,
        style,
        pressed && styles.pressed,
        isDisabled && !props['aria-busy'] && styles.disabled,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  base: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, justifyContent: 'center' },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.45 },
});
