// fast-check generators of valid logs, weighted towards the legal thresholds.
import * as fc from 'fast-check';

import { AVAIL, DRIVE, REST, WORK } from '../../constants/modes';
import { MINUTE_MS } from '../../constants/time';
import { addDays, isWeekday } from '../../utils/calendarDate';
import { formatDuration } from '../../utils/format';
import { buildLeaveDays, buildRuleInput, buildSummary } from './buildRuleInput';

/** Runs a property with a fixed seed. PROPERTY_SEED and PROPERTY_RUN_FACTOR widen the search. */
export function assertProperty(property, runCount) {
  return fc.assert(property, {
    seed: Number(process.env.PROPERTY_SEED ?? 561),
    numRuns: runCount * Number(process.env.PROPERTY_RUN_FACTOR ?? 1),
  });
}

function createActivityArbitrary(mode, maxMin, thresholdsMin) {
  const nearThreshold = fc
    .tuple(fc.constantFrom(...thresholdsMin), fc.constantFrom(0, 0, -1, 1))
    .map(([thresholdMin, offsetMin]) => thresholdMin + offsetMin);
  return fc
    .tuple(
      fc.oneof(nearThreshold, fc.integer({ min: 1, max: maxMin })),
      fc.constantFrom('', '', '', ':17'),
    )
    .map(([durationMin, seconds]) => [mode, formatDuration(durationMin) + seconds]);
}

const shiftArbitrary = fc.array(
  fc.oneof(
    { weight: 8, arbitrary: createActivityArbitrary(DRIVE, 280, [60, 270]) },
    { weight: 4, arbitrary: createActivityArbitrary(WORK, 370, [90, 360]) },
    { weight: 2, arbitrary: createActivityArbitrary(AVAIL, 400, [60]) },
    { weight: 7, arbitrary: createActivityArbitrary(REST, 200, [15, 30, 45, 180]) },
    { weight: 1, arbitrary: createActivityArbitrary(null, 120, [540]) },
  ),
  { minLength: 1, maxLength: 7 },
);

const restArbitrary = fc.oneof(
  { weight: 6, arbitrary: createActivityArbitrary(REST, 1000, [540, 660, 800]) },
  { weight: 3, arbitrary: createActivityArbitrary(REST, 4500, [1440, 2000, 2700]) },
  { weight: 1, arbitrary: createActivityArbitrary(null, 3000, [540, 1440]) },
);

const activitiesArbitrary = fc
  .tuple(
    fc.array(fc.tuple(shiftArbitrary, restArbitrary), { minLength: 1, maxLength: 30, size: 'max' }),
    fc.boolean(),
  )
  .map(([days, isResting]) => {
    const activities = days.flatMap(([shift, rest]) => [...shift, rest]);
    return isResting ? activities : activities.slice(0, -1);
  });

// The second and third dates precede the DST transitions and the ends of reference periods.
const startArbitrary = fc
  .tuple(fc.constantFrom('2027-01-04', '2027-03-15', '2027-10-18'), fc.nat(14 * 96))
  .map(([date, quarterHourCount]) => Date.parse(date) + quarterHourCount * 15 * MINUTE_MS)
  .map((instant) => new Date(instant).toISOString());

const profileArbitrary = fc.record({
  ruleSet: fc.constantFrom('EU', 'EU', 'EU', 'AETR', 'GB'),
  timeZone: fc.constantFrom('Europe/London', 'Europe/Warsaw', 'UTC'),
  weekStartDay: fc.constantFrom(1, 1, 1, 7),
  refPeriodStart: fc.constantFrom('2027-01-04', '2026-12-07'),
  refPeriodWeeks: fc.constantFrom(17, 26),
  hasNightWorkAgreement: fc.boolean(),
});

function formatNotation(activities) {
  return activities.map(([mode, duration]) => `${mode?.[0] ?? 'G'}${duration}`).join(' ');
}

/** Generates the argument of `evaluateRules`. Day summaries precede the first entry. */
export const ruleInputArbitrary = fc
  .record({
    activities: activitiesArbitrary,
    start: startArbitrary,
    profile: profileArbitrary,
    summaryTotals: fc.array(
      fc.record({
        driveMin: fc.nat(610),
        workMin: fc.integer({ min: 1, max: 200 }),
        hadReducedRest: fc.boolean(),
      }),
      { maxLength: 4 },
    ),
    leaveDayCount: fc.nat(12),
  })
  .map(({ activities, start, profile, summaryTotals, leaveDayCount }) => {
    const startDate = start.slice(0, 10);
    const summaries = summaryTotals.map((totals, index) =>
      buildSummary(addDays(startDate, index - summaryTotals.length), totals),
    );
    const leave = buildLeaveDays(
      addDays(startDate, 15),
      addDays(startDate, 14 + leaveDayCount),
    ).filter(({ date }) => isWeekday(date));
    const input = buildRuleInput(activities, { start, profile, summaries, leave });
    const formatCounterexample = () =>
      JSON.stringify({
        start,
        profile,
        summaryTotals,
        leaveDayCount,
        log: formatNotation(activities),
      });
    return Object.defineProperty(input, fc.toStringMethod, { value: formatCounterexample });
  });
