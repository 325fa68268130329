import { StyleSheet, View } from 'react-native';

import { colors } from '../styles/colors';
import { spacing } from '../styles/layout';
import { formatDuration, insertNoBreakSpaces } from '../utils/format';
import AppText from './AppText';
import Card from './Card';
import ProgressRing from './ProgressRing';

// The ring cannot grow, so longer values such as "143:00" use smaller type.
const VALUE_FONT_SIZES = { 4: 38, 5: 30, 6: 25, 7: 21 };

/** The feature card: a duration in a ring beside a headline. It is red when `color` is danger. */
export default function RingCard({
  valueMin,
  valueCaption,
  fraction,
  color,
  overline,
  title,
  body,
  ...props
}) {
  const isDanger = color === colors.danger;
  const softColor = isDanger ? colors.dangerText : colors.featureText;
  const value = formatDuration(Math.abs(valueMin));
  const fontSize = VALUE_FONT_SIZES[value.length] ?? VALUE_FONT_SIZES[7];

  return (
    <Card tone={isDanger ? 'danger' : 'feature'} style={styles.card} testID="ring-card" {...props}>
      <ProgressRing fraction={isDanger ? 1 : fraction} color={color} style={styles.ring}>
        <AppText
          variant="display"
          allowFontScaling={false}
          style={{ fontSize, lineHeight: fontSize + 4 }}
        >
          {value}
        </AppText>
        <AppText variant="detail" allowFontScaling={false} color={softColor}>
          {valueCaption}
        </AppText>
      </ProgressRing>
      <View style={styles.text}>
        <AppText variant="overline" color={softColor}>
          {overline}
        </AppText>
        <AppText variant="headline">{insertNoBreakSpaces(title)}</AppText>
        <AppText variant="detail" color={softColor} style={styles.body}>
          {insertNoBreakSpaces(body)}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingVertical: spacing.md,
  },
  ring: { width: '37%', minWidth: 108, maxWidth: 140 },
  text: { flex: 1, gap: 3 },
  body: { fontSize: 15, lineHeight: 20 },
});
