import { ALERT_SOUNDS } from '../../constants/alerts';
import { HOUR_MS, MINUTE_MS } from '../../constants/time';
import { sortBy } from '../../utils/array';
import { formatRelativeTime } from '../../utils/format';
import { findCountdown } from '../countdown';
import { listLimitWarnings } from './limitWarnings';
import { planOngoingNotification } from './ongoingNotification';
import { listCompensationReminders, listRestNotices } from './restNotices';

// Android's Doze mode may allow only one alarm in 9 minutes.
const MERGE_WINDOW_MS = 10 * MINUTE_MS;
// iOS keeps 64 pending notifications.
const MAX_PENDING_COUNT = 60;
const FORGOTTEN_TAP_TIMEOUT_MS = 5 * HOUR_MS;

/** Returns the countdown that ends the working day. */
function findShiftLimit(evaluation) {
  return findCountdown(evaluation, 'dailyRest') ?? findCountdown(evaluation, 'dailyDuty');
}

/** Returns the instant after which the current mode is taken to be a forgotten tap. */
function getSilenceStart(evaluation) {
  const { dueAt, limitMin } = findShiftLimit(evaluation);
  if (dueAt === null) return evaluation.currentMode === null ? evaluation.now : Infinity;

  // The GB duty limit recurs daily, so a mode that has outlasted it has passed an earlier one.
  const lastTapAt = evaluation.currentModeStart ?? dueAt;
  const fullLimitEnd = lastTapAt + limitMin * MINUTE_MS;
  const passedAt = fullLimitEnd < evaluation.now ? Math.min(dueAt, fullLimitEnd) : dueAt;
  return Math.max(passedAt, lastTapAt) + FORGOTTEN_TAP_TIMEOUT_MS;
}

/** `shiftEndWarning` always starts a group, so that it is shown at its own time. */
function groupWarnings(warnings, shiftEndWarning) {
  const groups = [];
  for (const warning of warnings) {
    const isNearLastGroup = warning.fireAt <= groups.at(-1)?.[0].fireAt + MERGE_WINDOW_MS;
    if (isNearLastGroup && warning !== shiftEndWarning) groups.at(-1).push(warning);
    else groups.push([warning]);
  }
  return groups;
}

/** Creates one alert that leads with the soonest of `warnings` and names the other limits. */
function mergeWarnings(warnings, fireAt) {
  // A passed 48 h average lasts for weeks and must not displace a break.
  const sortedWarnings = sortBy(warnings, ({ limitKey, dueAt }) =>
    limitKey === 'averageWork' ? Infinity : dueAt,
  );
  const texts = sortedWarnings.map((warning) => warning.describe(fireAt));
  const [title, ...otherTitles] = new Set(texts.map((text) => text.title));
  return {
    limitKey: sortedWarnings[0].limitKey,
    fireAt,
    sound: ALERT_SOUNDS.ALARM,
    title,
    body: [texts[0].body, ...otherTitles.map((otherTitle) => `${otherTitle}.`)].join(' '),
  };
}

function listLimitAlerts(evaluation, warnings, isActivityChange) {
  const { now } = evaluation;
  const shiftLimit = findShiftLimit(evaluation);
  const currentWarnings = isActivityChange ? warnings.filter(({ fireAt }) => fireAt <= now) : [];
  // An immediate alert absorbs the next lead warnings, but never the alert at a limit.
  const isAbsorbed = ({ fireAt, dueAt }) =>
    currentWarnings.length > 0 && fireAt > now && fireAt <= now + MERGE_WINDOW_MS && fireAt < dueAt;

  const futureWarnings = warnings.filter((warning) => warning.fireAt > now && !isAbsorbed(warning));
  const shiftEndWarning = futureWarnings.find(({ fireAt }) => fireAt === shiftLimit.dueAt);
  const alerts = groupWarnings(futureWarnings, shiftEndWarning).map((group) => {
    const alert = mergeWarnings(group, group[0].fireAt);
    if (group[0] !== shiftEndWarning) return alert;
    return { ...alert, title: 'Still working?', body: `${alert.title}. ${alert.body}` };
  });

  if (currentWarnings.length === 0) return alerts;
  return [mergeWarnings([...currentWarnings, ...warnings.filter(isAbsorbed)], now), ...alerts];
}

/**
 * Decides every notification from a result of `evaluateRules`.
 *
 * Returns `alerts`, each `{ limitKey, fireAt, sound, title, body }`, soonest first, and the
 * `ongoing` notification. Only when `isActivityChange` (a tap or an edit) can an alert be due at
 * once. `zoneNote` follows each clock time when it is not null.
 */
export function planAlerts({ evaluation, profile, isActivityChange = false, zoneNote = null }) {
  const createFormatter = (shownAt) => (instant) => {
    const time = formatRelativeTime(instant, shownAt, profile.timeZone);
    return zoneNote ? `${time} ${zoneNote}` : time;
  };
  const warnings = listLimitWarnings(evaluation, profile.alertLeadMinutes, createFormatter);
  const silenceStart = getSilenceStart(evaluation);
  const alerts = [
    ...listLimitAlerts(evaluation, warnings, isActivityChange),
    ...listRestNotices(evaluation, createFormatter),
    ...listCompensationReminders(evaluation, createFormatter),
  ].map((alert) =>
    alert.fireAt > silenceStart ? { ...alert, sound: ALERT_SOUNDS.SILENT } : alert,
  );

  return {
    alerts: sortBy(alerts, ({ fireAt }) => fireAt).slice(0, MAX_PENDING_COUNT),
    ongoing: planOngoingNotification(evaluation, createFormatter),
  };
}
