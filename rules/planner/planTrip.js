import { DRIVE, WORK } from '../../constants/modes';
import { MINUTE_MS } from '../../constants/time';
import { evaluateLimits } from '../evaluateLimits';
import { findCompensationInfringements } from '../rest/compensation';
import { buildRecentTimeline, extendTimeline } from '../timeline/timeline';
import { describeRoute } from './describeRoute';
import { searchRoute } from './searchRoute';

/** The current mode continues until `departAt`, except that driving counts as other work. */
function buildDepartureTimeline(input, departAt) {
  const timeline = buildRecentTimeline(input);
  if (departAt === input.now) return timeline;
  if (timeline.currentMode === DRIVE) return extendTimeline(timeline, WORK, departAt);
  return buildRecentTimeline({ ...input, now: departAt });
}

function countLateDebts({ timeline, ledger }) {
  return ledger ? findCompensationInfringements(timeline, ledger).length : 0;
}

/**
 * A wait for the week boundary can turn a paying daily rest into a weekly rest that pays too late.
 * The search is then repeated with the earlier stop that a weekly rest needs.
 */
function findLegs(state, driveNeededMs, strategy, arrivalBound) {
  const legs = searchRoute(state, driveNeededMs, strategy, arrivalBound);
  if (!legs || countLateDebts(legs.at(-1).state) <= countLateDebts(state)) return legs;
  return searchRoute(
    state,
    driveNeededMs,
    { ...strategy, isWeeklyPaymentRequired: true },
    arrivalBound,
  );
}

/**
 * Plans `input.driveNeededMin` of driving from `input.departAt`, which defaults to `input.now`.
 * The other fields are those of `evaluateRules`.
 *
 * The plan ends a shift only when a limit requires it. If starting a daily rest instead of a
 * shift's last break arrives sooner, `earlyRestPlan` is that plan.
 */
export function planTrip(input) {
  const { driveNeededMin, now } = input;
  if (!Number.isFinite(driveNeededMin) || driveNeededMin <= 0) {
    throw new RangeError(`driveNeededMin must be a positive number, received ${driveNeededMin}`);
  }
  const departAt = Math.max(input.departAt ?? now, now);
  const state = evaluateLimits(buildDepartureTimeline(input, departAt));
  const findPlan = (strategy, arrivalBound) => {
    const legs = findLegs(state, driveNeededMin * MINUTE_MS, strategy, arrivalBound);
    return legs && describeRoute(state, legs);
  };

  const plan = findPlan({ isEarlyRestAllowed: false });
  return {
    ...plan,
    departAt,
    modeBeforeDeparture: state.timeline.currentMode,
    exceededLimits: state.countdowns
      .filter(({ remainingMin }) => remainingMin < 0)
      .map(({ limitKey, remainingMin }) => ({ limitKey, remainingMin })),
    earlyRestPlan: plan.failure && findPlan({ isEarlyRestAllowed: true }, plan.arriveAt),
  };
}
