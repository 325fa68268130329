import { DRIVE, WORK } from '../../constants/modes';
import { MINUTE_MS } from '../../constants/time';
import { evaluateLimits } from '../evaluateLimits';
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
  const findPlan = (options) => {
    const legs = searchRoute(state, driveNeededMin * MINUTE_MS, options);
    return legs && describeRoute(state, legs);
  };

  const plan = findPlan({ isEarlyRestAllowed: false, arrivalBound: Infinity });
  return {
    ...plan,
    departAt,
    modeBeforeDeparture: state.timeline.currentMode,
    exceededLimits: state.countdowns
      .filter(({ remainingMin }) => remainingMin < 0)
      .map(({ limitKey, remainingMin }) => ({ limitKey, remainingMin })),
    earlyRestPlan:
      plan.failure && findPlan({ isEarlyRestAllowed: true, arrivalBound: plan.arriveAt }),
  };
}
