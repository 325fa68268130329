import { StyleSheet, View } from 'react-native';

import { colors } from '../styles/colors';
import AppText from './AppText';
import HintText from './HintText';

/** A labelled figure on a feature card. */
export default function Statistic({ label, value, suffix, color, variant = 'figure' }) {
  return (
    <View accessible style={styles.statistic}>
      <HintText color={colors.featureText}>{label}</HintText>
      <View style={styles.value}>
        <AppText variant={variant} color={color}>
          {value}
        </AppText>
        {suffix && <HintText color={colors.featureText}>{suffix}</HintText>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  statistic: { flexGrow: 1, flexShrink: 1 },
  value: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 3 },
});
