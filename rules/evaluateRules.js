import { sortBy } from '../utils/array';
import { getShiftDriveMin, simulateRequiredRest } from './driveAvailability';
import { evaluateLimits } from './evaluateLimits';
import { listWeeklyRestRecords } from './rest/compensation';
import { listCurrentReductions } from './rest/dailyRest';
import { listRestMilestones } from './restMilestones';
import { buildRecentTimeline } from './timeline/timeline';
import { getAverageWorkCountdown } from './workingTime/averageWork';

function listReducedRests({ timeline, ledger }) {
  return listCurrentReductions(ledger).map(({ shift, rest, paidDebts }) => ({
    shiftStart: shift.start,
    start: rest?.start ?? timeline.restStart,
    end: rest?.end ?? timeline.now,
    hasCompensation: paidDebts.length > 0,
  }));
}

/**
 * Evaluates every limit at `input.now`. `input` is `{ profile, entries, summaries, leave, now }`
 * with `entries` sorted by `start`. A caller that supplies only the records from `getHistoryStart`
 * on also passes `firstRecordAt`. docs/architecture.md describes the result.
 */
export function evaluateRules(input) {
  const state = evaluateLimits(buildRecentTimeline(input));
  const { timeline, ledger, countdowns, ...allowances } = state;
  const averageWork = getAverageWorkCountdown(timeline);
  const requiredRest = simulateRequiredRest(state);

  return {
    ...allowances,
    now: timeline.now,
    currentMode: timeline.currentMode,
    currentModeStart: timeline.currentMode ? timeline.segments.at(-1).start : null,
    shiftStart: timeline.currentShift.segments.length > 0 ? timeline.currentShift.start : null,
    countdowns: sortBy([...countdowns, averageWork], ({ remainingMin }) => remainingMin),
    averageWorkMin: averageWork.averageWorkMin,
    driveAvailableAt: requiredRest.state.timeline.now,
    shiftDriveMin: getShiftDriveMin(state),
    blockingLimitKey: requiredRest.awaitedLimits.at(-1)?.limitKey ?? null,
    restMilestones: listRestMilestones(state),
    reducedRests: ledger ? listReducedRests(state) : [],
    weeklyRests: ledger ? listWeeklyRestRecords(ledger) : [],
  };
}
