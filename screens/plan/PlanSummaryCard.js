import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText';
import Card from '../../components/Card';
import HintText from '../../components/HintText';
import IconBadge from '../../components/IconBadge';
import Statistic from '../../components/Statistic';
import { colors } from '../../styles/colors';
import { layout, spacing } from '../../styles/layout';
import { formatDuration, insertNoBreakSpaces } from '../../utils/format';
import { formatFailureReason, formatMargin } from './planText';

function describeOutcome({ failure, arriveAt, margin }, isEarlyRest, formatInstant) {
  if (!failure) {
    return { headline: `Home at ${formatInstant(arriveAt)}`, detail: formatMargin(margin) };
  }
  if (isEarlyRest) {
    return {
      headline: `Rest from ${formatInstant(failure.at)}`,
      detail: `${formatDuration(failure.remainingMin)} of driving is left after it`,
    };
  }
  return {
    headline: `Runs out at ${formatInstant(failure.at)}: `,
    detail: formatFailureReason(failure),
  };
}

export default function PlanSummaryCard({ plan, isEarlyRest, formatInstant }) {
  const { failure, arriveAt } = plan;
  const { headline, detail } = describeOutcome(plan, isEarlyRest, formatInstant);
  return (
    <Card tone="feature" style={styles.card} testID="plan-summary">
      <View accessible style={[layout.row, styles.card]}>
        <IconBadge
          name={failure ? 'moon' : 'home'}
          color={failure ? colors.accent : colors.success}
        />
        <View style={layout.fill}>
          <AppText variant="headline">{insertNoBreakSpaces(headline)}</AppText>
          <HintText color={colors.featureText}>{detail}</HintText>
        </View>
      </View>
      {failure && (
        <View style={layout.columns}>
          <Statistic
            variant="section"
            label="Rest needed"
            value={formatDuration(failure.requiredRestMin)}
          />
          <Statistic variant="section" label="Resume" value={formatInstant(failure.resumeAt)} />
          <Statistic variant="section" label="Home" value={formatInstant(arriveAt)} />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
});
