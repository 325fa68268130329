import { StyleSheet, View } from 'react-native';

import { colors } from '../styles/colors';

export default function ProgressBar({ fraction, color = colors.progress }) {
  const width = `${Math.min(1, Math.max(0, fraction)) * 100}%`;
  return (
    <View style={styles.track}>
      <View style={[styles.fill, { width, backgroundColor: color }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 3, borderRadius: 2, backgroundColor: colors.border },
  fill: { height: 3, minWidth: 3, borderRadius: 2 },
});
