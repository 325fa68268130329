import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { colors } from '../styles/colors';
import { layout, radii } from '../styles/layout';
import AppText from './AppText';
import Card from './Card';
import Icon from './Icon';

export default function ErrorCard({ message, children }) {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return (
    <Card tone="danger" style={styles.card}>
      <View style={layout.row}>
        <Icon name="alert-circle" size={22} color={colors.danger} />
        <AppText role="alert" variant="label" style={layout.fill}>
          {message}
        </AppText>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.card },
});
