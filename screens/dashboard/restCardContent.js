import { LIMIT_LABELS, REST_TYPE_LABELS } from '../../constants/limitLabels';
import { SPLIT_REST_FIRST_PART_MS } from '../../constants/limits';
import { findCountdown } from '../../rules/countdown';
import { colors } from '../../styles/colors';
import { ceilToMinutes, floorToMinutes } from '../../utils/duration';
import { formatDuration, formatDurationWithUnits } from '../../utils/format';
import { roundUpToMinute } from '../../utils/timeZone';
import { getStateColor } from './countdownText';

const REGULAR_TYPES = { reducedDailyRest: 'dailyRest', reducedWeeklyRest: 'weeklyRest' };

/** Reports whether the open rest is, so far, a pause within a shift. */
export function isOnBreak({ shiftStart, driveAvailableAt, currentModeStart }) {
  return shiftStart !== null && driveAvailableAt - currentModeStart < SPLIT_REST_FIRST_PART_MS;
}

/** Returns "3:35 of driving is left today, using a 10h day". */
function formatDrivingLeft(evaluation, driveMin = evaluation.shiftDriveMin) {
  const untilExtensionMin = findCountdown(evaluation, 'dailyDriving').untilExtensionMin ?? Infinity;
  return `${formatDuration(driveMin)} of driving is left today${driveMin > untilExtensionMin ? ', using a 10h day' : ''}`;
}

function describeBreak(evaluation, { at, shiftDriveMin }, formatInstant) {
  const isBreakDue = getStateColor(evaluation.countdowns[0].remainingMin) !== undefined;
  return {
    title: `${isBreakDue ? 'Drive again' : 'Break done'} at ${formatInstant(at)}`,
    body: `Then ${formatDrivingLeft(evaluation, shiftDriveMin)}.`,
  };
}

function formatMilestone({ type, durationMin, at }, formatInstant) {
  const length = formatDurationWithUnits(durationMin);
  return type === 'compensation'
    ? `Rest until ${formatInstant(at)} to pay back what you owe.`
    : `Your ${length} ${REST_TYPE_LABELS[type].toLowerCase()} is done at ${formatInstant(at)}.`;
}

function formatWaitReason({ restMilestones, blockingLimitKey }, milestone, formatInstant) {
  if (!milestone) {
    return `Waiting for your ${LIMIT_LABELS[blockingLimitKey].subject.toLowerCase()} to clear.`;
  }
  const summary = `That makes ${formatDurationWithUnits(milestone.durationMin)} of rest.`;
  const regular = restMilestones.find(({ type }) => type === REGULAR_TYPES[milestone.type]);
  return regular
    ? `${summary} A full ${formatDurationWithUnits(regular.durationMin)} ends ${formatInstant(regular.at)}.`
    : summary;
}

function describeRestText(evaluation, milestone, formatInstant) {
  const { now, driveAvailableAt } = evaluation;
  if (milestone?.type === 'break') return describeBreak(evaluation, milestone, formatInstant);
  if (driveAvailableAt > now) {
    return {
      title: `Drive again at ${formatInstant(driveAvailableAt)}`,
      body: formatWaitReason(evaluation, milestone, formatInstant),
    };
  }
  if (milestone) {
    return { title: 'You can drive now', body: formatMilestone(milestone, formatInstant) };
  }
  return { title: 'Fully rested', body: `${formatDrivingLeft(evaluation)}.` };
}

function describeDomesticRest(evaluation, { hasStarted, clearsAt }, formatInstant) {
  if (!hasStarted) {
    return {
      targetAt: null,
      title: 'Ready for a new day',
      body: 'Your next 24-hour day starts with your first duty.',
    };
  }
  const isBlocked = evaluation.driveAvailableAt > evaluation.now;
  return {
    targetAt: clearsAt,
    title: `New day from ${formatInstant(clearsAt)}`,
    body: isBlocked
      ? 'No more driving until then.'
      : `Until then, ${formatDrivingLeft(evaluation)}.`,
  };
}

/** While driving is unlawful, the ring counts to the instant at which it becomes lawful. */
function describeEuropeanRest(evaluation, formatInstant) {
  const { now, driveAvailableAt, restMilestones } = evaluation;
  const next = restMilestones.find(({ at }) => at >= driveAvailableAt);
  const isWaitingForReset =
    driveAvailableAt > now && next?.type !== 'break' && next?.at !== driveAvailableAt;
  const milestone = isWaitingForReset ? undefined : next;
  return {
    targetAt: isWaitingForReset ? driveAvailableAt : (milestone?.at ?? null),
    ...describeRestText(evaluation, milestone, formatInstant),
  };
}

/** Returns RingCard props for the open rest. */
export function describeOpenRest(evaluation, formatInstant) {
  const { now, currentModeStart } = evaluation;
  const formatRestEnd = (instant) => formatInstant(roundUpToMinute(instant));
  const dailyDuty = findCountdown(evaluation, 'dailyDuty');
  const { targetAt, ...text } = dailyDuty
    ? describeDomesticRest(evaluation, dailyDuty, formatRestEnd)
    : describeEuropeanRest(evaluation, formatRestEnd);

  const elapsedMs = now - currentModeStart;
  const ring =
    targetAt === null
      ? { valueMin: floorToMinutes(elapsedMs), valueCaption: 'rested', fraction: 1 }
      : {
          valueMin: ceilToMinutes(targetAt - now),
          valueCaption: 'to go',
          fraction: elapsedMs / (targetAt - currentModeStart),
        };
  return {
    ...ring,
    ...text,
    color: colors.success,
    overline: isOnBreak(evaluation) ? 'On a break' : 'Resting',
  };
}
