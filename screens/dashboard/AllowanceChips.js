import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import Chip from '../../components/Chip';
import { useEvaluation, useProfile } from '../../context/AppContext';
import { getLastPaymentDate } from '../../rules/limitText';
import { colors } from '../../styles/colors';
import { spacing } from '../../styles/layout';
import { sumBy } from '../../utils/array';
import { formatDayAndMonth, formatDuration } from '../../utils/format';

function formatDebts(debts, timeZone) {
  const owed = formatDuration(sumBy(debts, ({ owedMin }) => owedMin));
  if (debts[0].isOverdue) return `Owe ${owed}, overdue`;
  const date = formatDayAndMonth(getLastPaymentDate(debts[0].deadline, timeZone));
  return debts.length === 1 ? `Owe ${owed} by ${date}` : `Owe ${owed}, first by ${date}`;
}

export default function AllowanceChips() {
  const evaluation = useEvaluation();
  const profile = useProfile();
  const navigation = useNavigation();
  const {
    remainingExtensionCount,
    remainingReducedRestCount,
    compensationDebts: debts,
  } = evaluation;
  const renderChip = (topic, label, color) => (
    <Chip
      label={label}
      color={color}
      onPress={() => navigation.navigate('Explanation', { topic })}
    />
  );

  return (
    <View style={styles.chips}>
      {renderChip('extensions', `10h days left: ${remainingExtensionCount}`)}
      {renderChip('reductions', `9h rests left: ${remainingReducedRestCount}`)}
      {debts.length > 0 &&
        renderChip(
          'compensation',
          formatDebts(debts, profile.timeZone),
          debts[0].isOverdue ? colors.danger : colors.accent,
        )}
      {profile.vanMode && renderChip('vanMode', 'Van mode')}
    </View>
  );
}

const styles = StyleSheet.create({
  // The chips' touch areas already include the vertical spacing.
  chips: { flexDirection: 'row', marginVertical: -spacing.sm, columnGap: spacing.xs },
});
