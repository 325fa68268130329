import { StyleSheet, View } from 'react-native';

import { spacing } from '../styles/layout';
import AppText from './AppText';
import HintText from './HintText';

export default function RuleText({ rule }) {
  return (
    <View style={styles.text}>
      {rule.paragraphs.map((paragraph) => (
        <AppText key={paragraph}>{paragraph}</AppText>
      ))}
      <HintText>{rule.source}</HintText>
    </View>
  );
}

const styles = StyleSheet.create({
  text: { gap: spacing.md },
});
