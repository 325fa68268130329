import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import SectionTitle from '../../components/SectionTitle';
import { colors } from '../../styles/colors';
import { layout, radii, spacing } from '../../styles/layout';
import { formatDurationWithUnits } from '../../utils/format';

export default function BreakProgress({ takenMin, requiredMin }) {
  return (
    <>
      <SectionTitle title="Your break" />
      <View style={layout.columns}>
        {takenMin > 0 && (
          <View
            accessible
            aria-label={`${takenMin} minutes taken`}
            role="img"
            style={[layout.row, styles.part, styles.taken]}
          >
            <Icon name="checkmark" color={colors.onAccent} />
            <AppText variant="strong" color={colors.onAccent}>
              {formatDurationWithUnits(takenMin)}
            </AppText>
          </View>
        )}
        <View style={[layout.row, styles.part, styles.required]}>
          <AppText variant="strong" color={colors.success}>
            {formatDurationWithUnits(requiredMin)} still to take
          </AppText>
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  part: {
    minHeight: 48,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    borderRadius: radii.control,
  },
  taken: { backgroundColor: colors.success },
  required: { flex: 1, borderWidth: 1, borderStyle: 'dashed', borderColor: colors.success },
});
