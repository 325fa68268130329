import { StyleSheet, View } from 'react-native';

import { colors } from '../styles/colors';
import { layout, spacing } from '../styles/layout';
import AppText from './AppText';
import HintText from './HintText';

export default function SectionTitle({ title, detail }) {
  return (
    <View style={styles.row}>
      <AppText
        role="heading"
        aria-level={2}
        variant="section"
        color={colors.accent}
        style={layout.fill}
      >
        {title}
      </AppText>
      {detail && <HintText>{detail}</HintText>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'baseline', marginTop: spacing.xs },
});
