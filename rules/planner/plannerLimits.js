// The planner stops for every countdown, and also for the last chance to pay compensation in time.
import { MINUTE_MS } from '../../constants/time';
import { listDueCountdowns } from '../countdown';
import { listReachedLimits } from '../driveAvailability';

/** Lists a countdown-like limit for each debt that a rest from `restStart` on can pay in time. */
export function listCompensationLimits({ compensationDebts, timeline }) {
  return compensationDebts
    .filter(
      (debt) => !debt.isCoveredByOpenRest && timeline.restStart <= debt.lastChance.latestStartAt,
    )
    .map(({ lastChance, dailyOption }) => {
      const option = timeline.restStart <= dailyOption.latestStartAt ? dailyOption : lastChance;
      return {
        limitKey: 'compensation',
        dueAt: lastChance.latestStartAt,
        clearsAt: timeline.restStart + option.restMin * MINUTE_MS,
      };
    });
}

export function listBlockingLimits(state) {
  const dueDebts = listCompensationLimits(state).filter(({ dueAt }) => dueAt <= state.timeline.now);
  return [...listReachedLimits(state), ...dueDebts];
}

/** Returns the limit that a limit state in DRIVE mode reaches first. */
export function findNextLimit(state) {
  const countdowns = [...state.countdowns, ...listCompensationLimits(state)];
  return listDueCountdowns({ countdowns })[0];
}
