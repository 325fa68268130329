// The ways in which lengthening a pause can make the arrival earlier.
import {
  BREAK_FIRST_PART_MS,
  CONTINUOUS_DRIVING_LIMIT_MS,
  FULL_BREAK_MS,
  SPLIT_REST_FIRST_PART_MS,
} from '../../constants/limits';
import { DAY_MS, MINUTE_MS, WEEK_MS } from '../../constants/time';
import { findCountdown } from '../countdown';
import { getShiftDriveMin } from '../driveAvailability';
import { listWorkBreakLimits } from '../workingTime/workBreak';
import { listCompensationLimits } from './plannerLimits';

function listBreakOptions(state) {
  const { timeline } = state;
  if (timeline.currentShift.workMs === 0) return [];
  const driving = findCountdown(state, 'continuousDriving');
  const workOptions = listWorkBreakLimits(timeline).map(({ requiredBreakMs }) => ({
    limitKey: 'workBreak',
    clearsAt: timeline.restStart + requiredBreakMs,
  }));
  if (driving.remainingMs === CONTINUOUS_DRIVING_LIMIT_MS) return workOptions;
  const firstPart = { ...driving, clearsAt: timeline.restStart + BREAK_FIRST_PART_MS };
  return [driving, firstPart, ...workOptions];
}

/** A pause that is already longer than a break may be worth completing as a 3 h first part. */
function listSplitRestOptions({ timeline }) {
  if (timeline.now - timeline.restStart <= FULL_BREAK_MS) return [];
  return [{ limitKey: 'dailyRest', clearsAt: timeline.restStart + SPLIT_REST_FIRST_PART_MS }];
}

/** A daily rest can grow into the weekly rest, pay a debt, or reach the next week's allowances. */
function listLongerRestOptions(state, strategy) {
  const { now, restStart } = state.timeline;
  const weeklyRest = findCountdown(state, 'weeklyRest');
  const { weekEnd } = findCountdown(state, 'weeklyDriving');
  const options = listCompensationLimits(state, strategy).filter(
    ({ dueAt }) => dueAt < now + WEEK_MS,
  );
  const isWeeklyRestHalfDone = weeklyRest.clearsAt - now < now - restStart;
  if (weeklyRest.remainingMs < DAY_MS || isWeeklyRestHalfDone) options.push(weeklyRest);
  if (state.remainingExtensionCount === 0 && weekEnd - now < DAY_MS / 2) {
    options.push({ limitKey: 'dailyDriving', clearsAt: weekEnd });
  }
  return options;
}

/** Reports whether a limit ends the shift before the next full driving period does. */
function isLastBreakOfShift(state) {
  return getShiftDriveMin(state) * MINUTE_MS < CONTINUOUS_DRIVING_LIMIT_MS;
}

/**
 * Lists `{ limitKey, clearsAt }` for each useful later end of the open rest of a limit state in
 * which driving is lawful.
 */
export function listPauseOptions(state, strategy) {
  const { openRest, restStart, now } = state.timeline;
  if (!openRest || !state.ledger) return [];

  const options = openRest.isShiftEnd
    ? listLongerRestOptions(state, strategy)
    : [...listBreakOptions(state), ...listSplitRestOptions(state)];
  const isLongPause = now - restStart >= SPLIT_REST_FIRST_PART_MS;
  if (isLongPause || (strategy.isEarlyRestAllowed && isLastBreakOfShift(state))) {
    options.push({
      limitKey: 'dailyRest',
      clearsAt: findCountdown(state, 'dailyDriving').clearsAt,
    });
  }
  return options.filter(({ clearsAt }) => clearsAt > now);
}
