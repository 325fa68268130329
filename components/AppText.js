import { StyleSheet, Text } from 'react-native';

import { colors } from '../styles/colors';
import { MAX_FONT_SCALE, textVariants } from '../styles/typography';

export default function AppText({ variant = 'body', color = colors.text, style, ...props }) {
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[styles.text, textVariants[variant], { color }, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  text: { fontVariant: ['tabular-nums'] },
});
