import { StyleSheet } from 'react-native';

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };

export const radii = { control: 10, card: 12, feature: 16, dialog: 24, pill: 999 };

export const MIN_TOUCH_SIZE = 44;
export const CARD_PADDING = 14;

export const layout = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  columns: { flexDirection: 'row', gap: spacing.sm },
  wrappingRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
  baselineRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 7 },
  stack: { gap: spacing.sm },
  centeredText: { textAlign: 'center' },
});
