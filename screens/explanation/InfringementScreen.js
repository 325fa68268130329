import Notice from '../../components/Notice';
import RingCard from '../../components/RingCard';
import Screen from '../../components/Screen';
import { MAX_SHIFT_MS } from '../../constants/limits';
import { WEEK_MS } from '../../constants/time';
import { useProfile } from '../../context/AppContext';
import { useLog } from '../../hooks/useLog';
import { formatInfringement, getInfringementQualifier } from '../../rules/limitText';
import { colors } from '../../styles/colors';
import { layout } from '../../styles/layout';
import { findMinBy } from '../../utils/array';
import { formatDateTime } from '../../utils/format';
import { getLocalDate } from '../../utils/timeZone';
import CountedEntries from './CountedEntries';
import RuleSection, { getRule } from './RuleSection';

/** Returns how far before an infringement its causes can lie. */
function getLookbackMs(limitKey) {
  if (['fortnightDriving', 'weeklyRestPattern', 'compensation'].includes(limitKey)) {
    return 2 * WEEK_MS;
  }
  return ['weeklyDriving', 'weeklyWork', 'weeklyRest', 'averageWork'].includes(limitKey)
    ? WEEK_MS
    : MAX_SHIFT_MS;
}

export default function InfringementScreen({ route }) {
  const { limitKey, occurredAt } = route.params.infringement;
  const profile = useProfile();
  const date = getLocalDate(occurredAt, profile.timeZone);
  const rule = getRule(profile, limitKey);

  // An edit made from this screen can change the infringement or remove it.
  const dayInfringements = useLog(date, date).log?.days[0].infringements ?? [
    route.params.infringement,
  ];
  const infringement = findMinBy(
    dayInfringements.filter((other) => other.limitKey === limitKey),
    (other) => Math.abs(other.occurredAt - occurredAt),
  );

  return (
    <Screen title={rule.title} contentStyle={layout.stack}>
      {infringement ? (
        <RingCard
          valueMin={infringement.amountMin}
          valueCaption={getInfringementQualifier(limitKey)}
          color={colors.danger}
          overline="Possible infringement"
          title={formatInfringement(infringement)}
          body={`${formatDateTime(infringement.occurredAt, profile.timeZone)}. Missed a tap? Correct it below.`}
        />
      ) : (
        <Notice icon="checkmark-circle" text="Your log no longer shows this infringement." />
      )}
      <CountedEntries
        title="Leading up to it"
        limitKey={limitKey}
        interval={{ start: occurredAt - getLookbackMs(limitKey), end: occurredAt }}
      />
      <RuleSection rule={rule} />
    </Screen>
  );
}
