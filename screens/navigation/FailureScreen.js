import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import { colors } from '../../styles/colors';
import { spacing } from '../../styles/layout';

export default function FailureScreen({ title, body, onRetry }) {
  const insets = useSafeAreaInsets();
  return (
    <ScrollView
      contentContainerStyle={[
        styles.content,
        { paddingTop: insets.top, paddingBottom: insets.bottom + spacing.sm },
      ]}
    >
      <EmptyState icon="warning-outline" iconColor={colors.danger} title={title} body={body} />
      <Button label="Retry" onPress={onRetry} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.lg },
});
