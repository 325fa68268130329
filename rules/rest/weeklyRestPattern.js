// Regulation (EC) 561/2006, Art. 8(6) and 8(9): each fixed week needs a weekly rest of its own,
// and a regular one if the previous week had none.
import { REDUCED_WEEKLY_REST_MS, REGULAR_WEEKLY_REST_MS } from '../../constants/limits';
import { MINUTE_MS, WEEK_MS } from '../../constants/time';
import { getDurationMs, getOverlapMs, sliceOverlapping } from '../../utils/duration';
import { createInfringement } from '../infringement';
import { listFixedWeeks } from '../timeline/fixedWeek';
import { listLongGaps } from './longGaps';

export function getLastMinute(week) {
  return week.end - MINUTE_MS;
}

/** A rest counts for a further week if it can give 45 h to each and that week holds 24 h of it. */
function isRestAvailable(rest, assignedWeekCount, week) {
  return (
    assignedWeekCount === 0 ||
    (getDurationMs(rest) >= REGULAR_WEEKLY_REST_MS * (assignedWeekCount + 1) &&
      getOverlapMs(rest, week) >= REDUCED_WEEKLY_REST_MS)
  );
}

/** Assigns `weeklyRests` to the fixed weeks up to the one that contains `until`, oldest first. */
export function assignWeeklyRests({ profile, segments, historyIndex }, weeklyRests, until) {
  const historyStart = Math.min(segments[historyIndex]?.start ?? until, until);
  const assignedWeekCounts = new Map(weeklyRests.map((rest) => [rest, 0]));
  let isRegularRequired = false;
  const isSufficient = (rest) => rest.isRegular || !isRegularRequired;

  return listFixedWeeks(profile, historyStart, until).map((week, index) => {
    const availableRests = sliceOverlapping(weeklyRests, week).filter((rest) =>
      isRestAvailable(rest, assignedWeekCounts.get(rest), week),
    );
    const endedRests = availableRests.filter((rest) => rest.end <= week.end);
    const rests = endedRests.some(isSufficient) ? endedRests : availableRests;
    for (const rest of rests) assignedWeekCounts.set(rest, assignedWeekCounts.get(rest) + 1);

    const isPartlyRecorded = index === 0;
    const assignment = {
      week,
      rests,
      isRegularRequired,
      isSatisfied: isPartlyRecorded || rests.some(isSufficient),
      hasRegular: rests.some((rest) => rest.isRegular) || (isPartlyRecorded && rests.length === 0),
    };
    isRegularRequired = !assignment.hasRegular;
    return assignment;
  });
}

/** An open rest is no infringement while it can still become a regular weekly rest. */
function listBestCaseRests({ openRest }, ledger) {
  if (!openRest) return ledger.weeklyRests;
  const end = Math.max(openRest.end, openRest.start + REGULAR_WEEKLY_REST_MS);
  return [...ledger.settled.weeklyRests, { start: openRest.start, end, isRegular: true }];
}

export function findWeeklyRestPatternInfringements(timeline, ledger) {
  const { profile, now } = timeline;
  const longGaps = listLongGaps(timeline);
  const isProvable = ({ week, rests }) => {
    // A reduced rest is enough if the previous week may have had a regular one.
    const start = rests.length > 0 ? week.start - WEEK_MS : week.start;
    const hasLongGap = sliceOverlapping(longGaps, { start, end: week.end }).length > 0;
    return week.end <= now && !hasLongGap && start >= (profile.ruleSetChangedAt ?? -Infinity);
  };

  return assignWeeklyRests(timeline, listBestCaseRests(timeline, ledger), now)
    .filter((assignment) => !assignment.isSatisfied && isProvable(assignment))
    .map(({ week, rests, isRegularRequired }) => {
      const requiredMs = isRegularRequired ? REGULAR_WEEKLY_REST_MS : REDUCED_WEEKLY_REST_MS;
      const longestMs = Math.max(0, ...rests.map(getDurationMs));
      return createInfringement('weeklyRestPattern', getLastMinute(week), requiredMs - longestMs);
    });
}
