import * as fc from 'fast-check';

import { evaluateRules, findInfringements, planTrip } from '..';
import { AVAIL, DRIVE, REST, WORK } from '../../constants/modes';
import { MINUTE_MS } from '../../constants/time';
import { generateEntries } from '../../dev/generateLog';
import { assertProperty, ruleInputArbitrary } from '../../dev/testing/arbitraries';
import { appendActivities, buildProfile, buildRuleInput } from '../../dev/testing/buildRuleInput';
import { sumBy } from '../../utils/array';
import { getDurationMs } from '../../utils/duration';
import { formatDuration } from '../../utils/format';

const SLOT_MIN = 15;
const driveNeededArbitrary = fc.oneof(
  fc.integer({ min: 1, max: 900 }),
  fc.integer({ min: 1, max: 5999 }),
);

const generatedInputArbitrary = fc
  .tuple(fc.nat(365 * 24 * 60), fc.nat(20))
  .map(([offsetMin, seed]) => {
    const now = Date.parse('2027-01-04') + offsetMin * MINUTE_MS;
    const entries = generateEntries({ now, dayCount: 30, entriesPerDay: 8, seed });
    return { profile: buildProfile(), entries, summaries: [], leave: [], now };
  });

const isStopLimit = ({ limitKey }) => limitKey !== 'averageWork';

function isLawful(input) {
  const { countdowns, compensationDebts, currentMode } = evaluateRules(input);
  // A gap does not merge with recorded rest, so any entry ends an assumed rest that is too short.
  const hasShortAssumedRest = currentMode === null && countdowns.some((row) => row.restNeededMin);
  return (
    !hasShortAssumedRest &&
    findInfringements(input).filter(isStopLimit).length === 0 &&
    countdowns.filter(isStopLimit).every(({ remainingMin }) => remainingMin >= 0) &&
    compensationDebts.every(({ lastChance }) => lastChance.latestStartAt >= input.now)
  );
}

/** Tries every sequence of 15-minute slots of driving and rest, merging equivalent states. */
function canArriveBefore(input, driveSlotCount, arrivalBound) {
  let routes = [{ input, remainingSlotCount: driveSlotCount }];
  while (routes.length > 0 && !routes.some((route) => route.remainingSlotCount === 0)) {
    const routesByState = new Map();
    for (const route of routes) {
      for (const mode of [DRIVE, REST]) {
        const { now } = route.input;
        const remainingSlotCount = route.remainingSlotCount - (mode === DRIVE ? 1 : 0);
        if (now + (remainingSlotCount + 1) * SLOT_MIN * MINUTE_MS >= arrivalBound) continue;

        const next = appendActivities(route.input, [
          { mode, start: now, end: now + SLOT_MIN * MINUTE_MS },
        ]);
        const { countdowns, requiredBreakMin, currentModeStart } = evaluateRules(next);
        if (countdowns.some(({ remainingMin }) => remainingMin < 0)) continue;

        const counters = countdowns.map((row) => [
          row.limitKey,
          row.remainingMin,
          row.shiftBreakMin,
        ]);
        const key = [
          remainingSlotCount,
          requiredBreakMin,
          mode === REST && currentModeStart,
          counters,
        ].join();
        routesByState.set(key, { input: next, remainingSlotCount });
      }
    }
    routes = [...routesByState.values()];
  }
  return routes.length > 0;
}

test('the driving in a plan sums to the request for any log', () => {
  const property = fc.property(
    ruleInputArbitrary,
    driveNeededArbitrary,
    (input, driveNeededMin) => {
      const driveSteps = planTrip({ ...input, driveNeededMin }).steps.filter(
        ({ mode }) => mode === DRIVE,
      );

      expect(sumBy(driveSteps, getDurationMs)).toBe(driveNeededMin * MINUTE_MS);
      expect(driveSteps.every((step) => step.end > step.start)).toBe(true);
    },
  );

  assertProperty(property, 60);
});

test('appending a plan to a lawful log adds no infringement', () => {
  const inputArbitrary = fc.oneof(
    ruleInputArbitrary.filter(isLawful),
    generatedInputArbitrary.filter(isLawful),
  );
  const property = fc.property(inputArbitrary, driveNeededArbitrary, (input, driveNeededMin) => {
    const plan = planTrip({ ...input, driveNeededMin });

    for (const { steps } of [plan, plan.earlyRestPlan].filter(Boolean)) {
      expect(findInfringements(appendActivities(input, steps)).filter(isStopLimit)).toEqual([]);
    }
  });

  assertProperty(property, 60);
});

test('no placement of breaks arrives sooner within one shift', () => {
  const createActivity = (modes, maxSlotCount) =>
    fc.tuple(
      fc.constantFrom(...modes),
      fc.integer({ min: 1, max: maxSlotCount }).map((count) => formatDuration(count * SLOT_MIN)),
    );
  const activityArbitrary = fc.oneof(
    createActivity([DRIVE, WORK, WORK, AVAIL], 16),
    createActivity([REST], 3),
  );
  const property = fc.property(
    fc.array(activityArbitrary, { minLength: 1, maxLength: 4 }),
    fc.integer({ min: 4, max: 40 }),
    (activities, driveSlotCount) => {
      const input = buildRuleInput(activities);
      const plan = planTrip({ ...input, driveNeededMin: driveSlotCount * SLOT_MIN });
      fc.pre(isLawful(input) && plan.failure === null);

      expect(canArriveBefore(input, driveSlotCount, plan.arriveAt)).toBe(false);
    },
  );

  assertProperty(property, 30);
});

test('the exhaustive search finds the 45 minute break of a 6 hour trip', () => {
  const input = buildRuleInput('W0:15');

  expect(canArriveBefore(input, 24, input.now + 406 * MINUTE_MS)).toBe(true);
});
