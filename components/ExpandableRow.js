import { useState } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { colors } from '../styles/colors';
import { layout, spacing } from '../styles/layout';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

export default function ExpandableRow({ label, value, children }) {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <>
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={[layout.row, styles.row]}
      >
        <AppText
          variant="label"
          color={isExpanded ? colors.accent : colors.text}
          style={layout.fill}
        >
          {label}
        </AppText>
        {value && <AppText variant="strong">{value}</AppText>}
        <Icon
          name={isExpanded ? 'chevron-up' : 'chevron-down'}
          size={16}
          color={colors.secondaryText}
        />
      </Touchable>
      {isExpanded && (
        <Animated.View entering={FadeIn.duration(180)} style={styles.content}>
          {children}
        </Animated.View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 48, paddingVertical: spacing.sm },
  content: { paddingBottom: spacing.md },
});
