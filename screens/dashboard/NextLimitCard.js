import RingCard from '../../components/RingCard';
import { LIMIT_LABELS } from '../../constants/limitLabels';
import { REST } from '../../constants/modes';
import { useEvaluation, useProfile } from '../../context/AppContext';
import { findMostUrgentCountdown } from '../../rules/countdown';
import { formatRuleSet } from '../../rules/ruleSet';
import { colors } from '../../styles/colors';
import { ceilToMinutes } from '../../utils/duration';
import { formatDurationWithUnits, formatRelativeTime } from '../../utils/format';
import { getStateColor } from './countdownText';
import { describePausedLimit, describeRunningLimit } from './limitCardContent';
import { describeOpenRest } from './restCardContent';

function describeIdleState(evaluation, profile) {
  const [{ remainingMin, limitMin }] = evaluation.countdowns;
  const isInShift = evaluation.shiftStart !== null;
  return {
    valueMin: remainingMin,
    valueCaption: remainingMin < 0 ? 'over' : 'to drive',
    fraction: remainingMin / limitMin,
    color: getStateColor(remainingMin) ?? colors.accent,
    overline: formatRuleSet(profile),
    title: isInShift ? 'What are you doing now?' : 'Ready to start',
    body: 'Tap a mode below to start the countdowns.',
  };
}

/** Answers the driver's first question: when must I stop, or when can I go. */
export default function NextLimitCard() {
  const evaluation = useEvaluation();
  const profile = useProfile();
  const { now, currentMode, driveAvailableAt } = evaluation;
  const formatInstant = (instant) => formatRelativeTime(instant, now, profile.timeZone);
  if (currentMode === null) return <RingCard {...describeIdleState(evaluation, profile)} />;
  if (currentMode === REST) return <RingCard {...describeOpenRest(evaluation, formatInstant)} />;

  const urgent = findMostUrgentCountdown(evaluation);
  if (!urgent) {
    const [nearest] = evaluation.countdowns;
    return (
      <RingCard
        {...describePausedLimit(nearest, formatInstant)}
        overline={LIMIT_LABELS[nearest.limitKey].label}
      />
    );
  }

  const content = describeRunningLimit(urgent, now, formatInstant);
  const isOnlyDrivingBlocked = driveAvailableAt > now && content.valueMin > 0;
  const restNeeded = formatDurationWithUnits(ceilToMinutes(driveAvailableAt - now));
  return (
    <RingCard
      {...content}
      body={
        isOnlyDrivingBlocked ? `No more driving until you have rested ${restNeeded}.` : content.body
      }
    />
  );
}
