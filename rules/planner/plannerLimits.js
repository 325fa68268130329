// The planner stops for every countdown, and also for the last chance to pay compensation in time.
import { MINUTE_MS } from '../../constants/time';
import { listDueCountdowns } from '../countdown';
import { listReachedLimits } from '../driveAvailability';

function createCompensationLimit(debt, restStart, { isWeeklyPaymentRequired }) {
  const { dailyOption, weeklyOption, lastChance } = debt;
  const latestOption = isWeeklyPaymentRequired ? weeklyOption : lastChance;
  const isDailyPossible = !isWeeklyPaymentRequired && restStart <= dailyOption.latestStartAt;
  const { restMin } = isDailyPossible ? dailyOption : latestOption;
  return {
    limitKey: 'compensation',
    dueAt: latestOption.latestStartAt,
    clearsAt: restStart + restMin * MINUTE_MS,
  };
}

/** Lists a countdown-like limit for each debt that a rest from `restStart` on can pay in time. */
export function listCompensationLimits({ compensationDebts, timeline }, strategy) {
  return compensationDebts
    .filter((debt) => !debt.isCoveredByOpenRest)
    .map((debt) => createCompensationLimit(debt, timeline.restStart, strategy))
    .filter(({ dueAt }) => timeline.restStart <= dueAt);
}

export function listBlockingLimits(state, strategy) {
  const dueDebts = listCompensationLimits(state, strategy).filter(
    ({ dueAt }) => dueAt <= state.timeline.now,
  );
  return [...listReachedLimits(state), ...dueDebts];
}

/** Returns the limit that a limit state in DRIVE mode reaches first. */
export function findNextLimit(state, strategy) {
  const laterDebts = listCompensationLimits(state, strategy).filter(
    ({ dueAt }) => dueAt > state.timeline.now,
  );
  return listDueCountdowns({ countdowns: [...state.countdowns, ...laterDebts] })[0];
}
