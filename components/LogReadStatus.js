import { ActivityIndicator, StyleSheet } from 'react-native';

import { colors } from '../styles/colors';
import Button from './Button';
import ErrorCard from './ErrorCard';

/** Stands in for content while the log is being read, or after the read has failed. */
export default function LogReadStatus({ hasFailed, onRetry }) {
  if (hasFailed) {
    return (
      <ErrorCard message="Your log could not be read.">
        <Button variant="outline" label="Retry" onPress={onRetry} />
      </ErrorCard>
    );
  }
  return (
    <ActivityIndicator
      aria-label="Reading your log"
      size="large"
      color={colors.accent}
      style={styles.spinner}
    />
  );
}

const styles = StyleSheet.create({
  spinner: { padding: 42 },
});
