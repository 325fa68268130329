import { LIMIT_LABELS, REST_TYPE_LABELS } from '../../constants/limitLabels';
import { DRIVE, MODE_LABELS, REST } from '../../constants/modes';
import { MINUTE_MS } from '../../constants/time';
import { getLastPaymentDate } from '../../rules/limitText';
import { formatCount, formatDayAndMonth, formatDuration } from '../../utils/format';
import { getMinuteStart } from '../../utils/timeZone';

function getLimitName(limitKey) {
  return limitKey === 'continuousDriving'
    ? '4:30 limit'
    : LIMIT_LABELS[limitKey].subject.toLowerCase();
}

/** Uses the difference of the displayed clock times, so that the steps add up on screen. */
function formatStepDuration({ start, end }) {
  return formatDuration((getMinuteStart(end) - getMinuteStart(start)) / MINUTE_MS);
}

function formatDriveDetail({ limitKey, isExtension, remainingExtensionCount }) {
  if (isExtension) {
    return remainingExtensionCount === 0 ? 'Uses your last 10h day this week' : 'Uses a 10h day';
  }
  if (!limitKey) return 'The last stretch';
  const isDeadline = LIMIT_LABELS[limitKey].isStop && limitKey !== 'continuousDriving';
  return isDeadline
    ? `Until your ${getLimitName(limitKey)} is due`
    : `Up to your ${getLimitName(limitKey)}`;
}

function formatRestDetail({
  restType,
  limitKey,
  isContinuation,
  compensationMin,
  newDebt,
  remainingReducedRestCount,
}) {
  if (compensationMin > 0) return `Pays ${formatDuration(compensationMin)} of compensation`;
  if (newDebt) return `You will owe ${formatDuration(newDebt.owedMin)}`;
  if (restType === 'reducedDailyRest') {
    return `${formatCount(remainingReducedRestCount, 'reduced rest')} left after this`;
  }
  if (isContinuation) return 'Finish the one you are on';
  if (restType === 'breakSecondPart') return 'Completes your split break';
  return `For your ${getLimitName(limitKey)}`;
}

export function describeStep(step) {
  const duration = formatStepDuration(step);
  if (step.mode === DRIVE) return { title: `Drive ${duration}`, detail: formatDriveDetail(step) };
  const label = REST_TYPE_LABELS[step.restType.startsWith('break') ? 'break' : step.restType];
  return {
    title: step.isContinuation ? `${label}, ${duration} more` : `${label} ${duration}`,
    detail: formatRestDetail(step),
  };
}

/** Returns "daily driving limit reached with 1:10 left". */
export function formatFailureReason({ limitKey, remainingMin }) {
  const { subject, isStop } = LIMIT_LABELS[limitKey];
  return `${subject.toLowerCase()} ${isStop ? 'due' : 'reached'} with ${formatDuration(remainingMin)} left`;
}

export function formatMargin({ limitKey, remainingMin }) {
  const margin = remainingMin === 0 ? 'Nothing' : formatDuration(remainingMin);
  return `${margin} to spare before your ${getLimitName(limitKey)}`;
}

/** Lists `{ icon, label }` for each thing that the plan uses up. */
export function listCostRows(costs, timeZone) {
  const { extensionCount, reducedRestCount, isNextRestReduced, newDebts, isAverageWorkExceeded } =
    costs;
  return [
    extensionCount > 0 && {
      icon: 'speedometer-outline',
      label: `Uses ${extensionCount} of your 10h days`,
    },
    reducedRestCount > 0 && {
      icon: 'moon-outline',
      label: `Uses ${formatCount(reducedRestCount, 'reduced daily rest')}`,
    },
    isNextRestReduced && {
      icon: 'moon-outline',
      label: 'The shift passes 13 h, so the next rest counts as reduced',
    },
    ...newDebts.map(({ owedMin, deadline }) => ({
      icon: 'hourglass-outline',
      label: `You will owe ${formatDuration(owedMin)} of rest by ${formatDayAndMonth(getLastPaymentDate(deadline, timeZone))}`,
    })),
    costs.hasLateDebt && {
      icon: 'warning-outline',
      label: 'The compensation you owe will be paid late',
    },
    isAverageWorkExceeded && {
      icon: 'warning-outline',
      label: 'Leaves you over the 48-hour average',
    },
  ].filter(Boolean);
}

export function formatDepartureAssumption(mode) {
  if (mode === null) return 'Assumes nothing is recorded until you leave.';
  return `Assumes ${mode === REST ? 'you rest' : MODE_LABELS[mode].toLowerCase()} until you leave.`;
}
