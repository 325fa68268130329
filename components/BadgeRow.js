import { StyleSheet, View } from 'react-native';

import { CARD_PADDING, layout } from '../styles/layout';
import AppText from './AppText';
import HintText from './HintText';
import IconBadge from './IconBadge';

export default function BadgeRow({ icon, title, detail, children }) {
  return (
    <View style={styles.row}>
      <IconBadge name={icon} />
      <View style={layout.fill}>
        <AppText variant="section">{title}</AppText>
        <HintText>{detail}</HintText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: CARD_PADDING },
});
