import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText';
import HintText from '../../components/HintText';
import { spacing } from '../../styles/layout';

export default function StepHeading({ title, detail }) {
  return (
    <View style={styles.heading}>
      <AppText role="heading" variant="title">
        {title}
      </AppText>
      <HintText variant="body">{detail}</HintText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.xs, paddingVertical: spacing.sm },
});
