import { ALERT_SOUNDS } from '../../constants/alerts';
import { REST_TYPE_LABELS } from '../../constants/limitLabels';
import { REST } from '../../constants/modes';
import { DAY_MS, SECOND_MS } from '../../constants/time';
import { formatDuration, formatDurationWithUnits } from '../../utils/format';
import { roundUpToMinute } from '../../utils/timeZone';

function createMilestoneNotice(milestone, evaluation, createFormatter) {
  const { type, at, durationMin, driveMin, validUntil } = milestone;
  const isBreak = type === 'break';
  const sentences = [`You have had ${formatDurationWithUnits(durationMin)}.`];
  if (isBreak) sentences.push(`You can drive for ${formatDurationWithUnits(driveMin)}.`);
  if (validUntil) {
    sentences.push(`It pays what you owe if it ends before ${createFormatter(at)(validUntil)}.`);
  }
  if (at < evaluation.driveAvailableAt) {
    sentences.push(
      `No driving until ${createFormatter(at)(roundUpToMinute(evaluation.driveAvailableAt))}.`,
    );
  }
  return {
    limitKey: `${type}Complete`,
    fireAt: at,
    sound: isBreak ? ALERT_SOUNDS.DEFAULT : ALERT_SOUNDS.SILENT,
    title: `${REST_TYPE_LABELS[type]} complete`,
    body: sentences.join(' '),
  };
}

/** Lists a notice for each length that the open rest has yet to reach. Only a break has a sound. */
export function listRestNotices(evaluation, createFormatter) {
  const { currentMode, restMilestones, driveAvailableAt, now } = evaluation;
  if (currentMode !== REST) return [];

  const notices = restMilestones.map((milestone) =>
    createMilestoneNotice(milestone, evaluation, createFormatter),
  );
  if (!restMilestones.some(({ at }) => at === driveAvailableAt)) {
    notices.push({
      limitKey: 'driveAvailable',
      fireAt: driveAvailableAt,
      sound: ALERT_SOUNDS.SILENT,
      title: 'You can drive again',
      body: 'The limit that stopped you has cleared.',
    });
  }
  // iOS truncates a trigger to whole seconds, which would announce a rest before it is complete.
  return notices
    .filter(({ fireAt }) => fireAt > now)
    .map((notice) => ({ ...notice, fireAt: Math.ceil(notice.fireAt / SECOND_MS) * SECOND_MS }));
}

/** Reminds a day before the last chance to pay each debt with a weekly rest, and with any rest. */
export function listCompensationReminders(evaluation, createFormatter) {
  const { compensationDebts, restMilestones, currentMode, now } = evaluation;
  const paidAt = restMilestones.findLast(({ type }) => type === 'compensation')?.at ?? Infinity;
  const createReminder = (debt, { latestStartAt, restMin }) => {
    const fireAt = latestStartAt - DAY_MS;
    return {
      limitKey: 'compensation',
      fireAt,
      sound: currentMode === REST ? ALERT_SOUNDS.SILENT : ALERT_SOUNDS.DEFAULT,
      title: `${formatDuration(debt.owedMin)} of rest to pay back`,
      body: `A rest of ${formatDurationWithUnits(restMin)} pays it if it starts by ${createFormatter(fireAt)(latestStartAt)}.`,
    };
  };
  return compensationDebts
    .filter((debt) => !debt.isCoveredByOpenRest)
    .flatMap((debt) =>
      [...new Set([debt.weeklyOption, debt.lastChance])].map((option) =>
        createReminder(debt, option),
      ),
    )
    .filter(({ fireAt }) => fireAt > now && fireAt < paidAt);
}
