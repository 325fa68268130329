import { StyleSheet, View } from 'react-native';

import { colors } from '../styles/colors';
import { CARD_PADDING, radii, spacing } from '../styles/layout';
import Touchable from './Touchable';

/** `tone` is plain, feature or danger. A card with `onPress` is a control. */
export default function Card({ tone = 'plain', style, ...props }) {
  const Container = props.onPress ? Touchable : View;
  return <Container style={[styles.card, styles[tone], style]} {...props} />;
}

const styles = StyleSheet.create({
  card: { padding: CARD_PADDING, gap: spacing.sm, borderWidth: 1, borderRadius: radii.feature },
  plain: { backgroundColor: colors.card, borderColor: colors.border, borderRadius: radii.card },
  feature: { backgroundColor: colors.feature, borderColor: colors.featureBorder },
  danger: { backgroundColor: colors.dangerSurface, borderColor: colors.dangerBorder },
});
