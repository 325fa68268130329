// The ongoing notification shows clock times only, so its text cannot go stale before `deadline`.
import { LIMIT_LABELS, REST_TYPE_LABELS } from '../../constants/limitLabels';
import { REGULAR_WEEKLY_REST_MS } from '../../constants/limits';
import { REST } from '../../constants/modes';
import { roundUpToMinute } from '../../utils/timeZone';
import { findCountdown, findMostUrgentCountdown, listDueCountdowns } from '../countdown';
import { formatLimitDeadline, formatLimitInstruction, formatLimitRemedy } from '../limitText';

function planActivityNotification(evaluation, createFormatter) {
  const { now } = evaluation;
  const countdowns = listDueCountdowns(evaluation);
  const findNextAfter = (instant) => countdowns.find(({ dueAt }) => dueAt > instant);
  const describeReached = (countdown, shownAt) => {
    const formatInstant = createFormatter(shownAt);
    const next = findNextAfter(shownAt);
    return {
      title: `${LIMIT_LABELS[countdown.limitKey].label}: limit reached at ${formatInstant(countdown.dueAt)}`,
      body: next
        ? `Next: ${LIMIT_LABELS[next.limitKey].subject.toLowerCase()} at ${formatInstant(next.dueAt)}.`
        : formatLimitInstruction(countdown, true, formatInstant),
    };
  };
  const describeUpcoming = (countdown) => ({
    title: formatLimitDeadline(countdown.limitKey, countdown.dueAt, createFormatter(now)),
    body: `${LIMIT_LABELS[countdown.limitKey].label}. ${formatLimitRemedy(countdown, createFormatter(now))}`,
  });

  const urgent = findMostUrgentCountdown(evaluation);
  if (!urgent) return { text: null, deadline: null };
  const next = findNextAfter(now);
  return {
    text: urgent.dueAt > now ? describeUpcoming(urgent) : describeReached(urgent, now),
    deadline: next
      ? {
          at: next.dueAt,
          text: describeReached(next, next.dueAt),
          nextAt: findNextAfter(next.dueAt)?.dueAt,
        }
      : null,
  };
}

function planRestNotification(evaluation, createFormatter) {
  const { now, restMilestones, driveAvailableAt, currentModeStart } = evaluation;
  const clearAt = currentModeStart + REGULAR_WEEKLY_REST_MS;
  if (now >= clearAt) return { text: null, deadline: null };

  const dailyDuty = findCountdown(evaluation, 'dailyDuty');
  const events = restMilestones.map(({ type, at }) => ({
    label: `${REST_TYPE_LABELS[type]} complete`,
    at,
  }));
  if (dailyDuty?.hasStarted) events.push({ label: 'New day', at: dailyDuty.clearsAt });

  const describeAt = (shownAt) => {
    const formatInstant = createFormatter(shownAt);
    const sentences = events
      .filter(({ at }) => at > shownAt)
      .slice(0, 2)
      .map(({ label, at }) => `${label} at ${formatInstant(roundUpToMinute(at))}.`);
    return {
      title:
        shownAt < driveAvailableAt
          ? `Drive again at ${formatInstant(roundUpToMinute(driveAvailableAt))}`
          : `Resting since ${formatInstant(currentModeStart)}`,
      body: sentences.join(' ') || 'Tap a mode when you start again.',
    };
  };

  const nextEventAt =
    driveAvailableAt > now ? driveAvailableAt : events.find(({ at }) => at > now)?.at;
  const at = Math.min(nextEventAt ?? clearAt, clearAt);
  return {
    text: describeAt(now),
    deadline: { at, text: at < clearAt ? describeAt(at) : null, clearAt },
  };
}

/**
 * Returns the arguments of `setOngoing`. At `deadline.at`, `deadline.text` replaces `text`; the
 * replacement counts down to `deadline.nextAt` and disappears at `deadline.clearAt`.
 */
export function planOngoingNotification(evaluation, createFormatter) {
  const planNotification =
    evaluation.currentMode === REST ? planRestNotification : planActivityNotification;
  return planNotification(evaluation, createFormatter);
}
