import { StyleSheet, View } from 'react-native';

import { layout } from '../styles/layout';
import AppText from './AppText';
import HintText from './HintText';
import TimeField from './TimeField';

export default function TimeFieldRow({ label, detail, ...fieldProps }) {
  return (
    <View style={[layout.row, styles.row]}>
      <View style={layout.fill}>
        <AppText variant="label">{label}</AppText>
        {detail && <HintText>{detail}</HintText>}
      </View>
      <TimeField label={label} style={styles.field} {...fieldProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 6 },
  field: { width: 84 },
});
