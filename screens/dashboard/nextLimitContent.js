import { LIMIT_LABELS } from '../../constants/limitLabels';
import { REST } from '../../constants/modes';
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

/** Returns the RingCard props that say when the driver must stop, or when they can go. */
export function describeNextLimit(evaluation, profile) {
  const { now, currentMode, driveAvailableAt } = evaluation;
  const formatInstant = (instant) => formatRelativeTime(instant, now, profile.timeZone);
  if (currentMode === null) return describeIdleState(evaluation, profile);
  if (currentMode === REST) return describeOpenRest(evaluation, formatInstant);

  const urgent = findMostUrgentCountdown(evaluation);
  if (!urgent) {
    const [nearest] = evaluation.countdowns;
    return {
      ...describePausedLimit(nearest, formatInstant),
      overline: LIMIT_LABELS[nearest.limitKey].label,
    };
  }

  const content = describeRunningLimit(urgent, now, formatInstant);
  const isOnlyDrivingBlocked = driveAvailableAt > now && content.valueMin > 0;
  if (!isOnlyDrivingBlocked) return content;
  const restNeeded = formatDurationWithUnits(ceilToMinutes(driveAvailableAt - now));
  return { ...content, body: `No more driving until you have rested ${restNeeded}.` };
}
