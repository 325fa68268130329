import { MINUTE_MS } from '../../constants/time';
import { parseDurationMs } from '../../dev/activityLog';
import {
  appendActivities,
  buildRuleInput,
  getMondayInstant,
} from '../../dev/testing/buildRuleInput';
import { countInfringements, formatActivities } from '../../dev/testing/ruleQueries';
import {
  NINE_HOUR_DAY,
  REDUCED_REST_DAY,
  REGULAR_REST_DAY,
  TEN_HOUR_DAY,
} from '../../dev/testing/shiftPatterns';
import { planTrip } from './planTrip';

function planFromLog(log, driveNeeded, { departAt, ...options } = {}) {
  const driveNeededMin = parseDurationMs(driveNeeded) / MINUTE_MS;
  return planTrip({
    ...buildRuleInput(log, options),
    driveNeededMin,
    departAt: departAt && Date.parse(departAt),
  });
}

function getSteps(log, driveNeeded, options) {
  return formatActivities(planFromLog(log, driveNeeded, options).steps);
}

test.each([
  ['a trip that ends at the limit needs no break', 'D1:30', '3:00', 'D3:00'],
  ['a 45 minute break is inserted at 4:30', 'D3:00', '3:00', 'D1:30 R0:45 D1:30'],
  [
    'a first part shortens the break to 30 minutes',
    'D2:00 R0:15 D1:00',
    '3:00',
    'D1:30 R0:30 D1:30',
  ],
  ['a break in progress is completed', 'D4:30 R0:20', '2:00', 'R0:25 D2:00'],
  ['one 45 minute break serves both break rules', 'W4:00 D1:00', '4:00', 'D1:00 R0:45 D3:00'],
  [
    '30 minutes is enough when only working time needs a break',
    'W5:00',
    '2:00',
    'D1:00 R0:30 D1:00',
  ],
  [
    'a nearly complete break is finished although driving is lawful',
    'D3:00 R0:40',
    '3:00',
    'R0:05 D3:00',
  ],
  ['on a tie the plan drives first', 'D3:00 R0:15', '3:00', 'D1:30 R0:30 D1:30'],
  [
    'an open rest of 8 hours is completed as a daily rest',
    'D4:30 R0:45 D0:30 R8:00',
    '4:00',
    'R1:00 D4:00',
  ],
  ['an empty log starts with full limits', '', '5:00', 'D4:30 R0:45 D0:30'],
])('%s', (_, log, driveNeeded, expectedSteps) => {
  const plan = planFromLog(log, driveNeeded);

  expect(formatActivities(plan.steps)).toBe(expectedSteps);
  expect(plan.failure).toBeNull();
});

test('3 hours with 1 hour of daily driving left runs out', () => {
  const plan = planFromLog('D4:30 R0:45 D4:30 R0:45', '3:00');

  expect(formatActivities(plan.steps)).toBe('D1:00 R9:00 D2:00');
  expect(plan.failure).toEqual({
    limitKey: 'dailyDriving',
    at: Date.parse('2027-01-04T17:30Z'),
    remainingMin: 120,
    requiredRestMin: 540,
    resumeAt: Date.parse('2027-01-05T02:30Z'),
  });
});

test('an open break that began between minutes ends on the next whole minute', () => {
  expect(planFromLog('D4:29:40 R0:20', '2:00').steps[0].end).toBe(getMondayInstant('11:15'));
});

test('GB duty resumes 24 hours after the day began', () => {
  const plan = planFromLog('D5:00 W5:00', '2:00', { profile: { ruleSet: 'GB' } });

  expect(formatActivities(plan.steps)).toBe('D1:00 R13:00 D1:00');
  expect(plan.failure).toMatchObject({
    limitKey: 'dailyDuty',
    at: Date.parse('2027-01-04T17:00Z'),
    remainingMin: 60,
    resumeAt: Date.parse('2027-01-05T06:00Z'),
  });
});

test('the daily rest is 11 hours when no reduction is left', () => {
  expect(getSteps(`3x(${REDUCED_REST_DAY}) A12:00`, '2:00')).toBe('D1:00 R11:00 D1:00');
});

test('a 3 hour part allows a 9 hour rest when no reduction is left', () => {
  expect(getSteps(`3x(${REDUCED_REST_DAY}) A4:00 R3:00 A7:00`, '2:00')).toBe('D1:00 R9:00 D1:00');
});

test('a rest of 2:50 is completed as a 3 hour part when that avoids a daily rest', () => {
  expect(getSteps(`3x(${REDUCED_REST_DAY}) A9:00 R2:50`, '2:30')).toBe('R0:10 D2:30');
});

test('the night limit stops a night shift at 10 hours of work', () => {
  const plan = planFromLog('W5:00 R0:45 W4:00', '2:00', { start: '2027-01-04T20:00Z' });

  expect(plan.failure).toMatchObject({ limitKey: 'nightWork', remainingMin: 60 });
});

test('a 24 hour weekly rest reports the compensation that it creates', () => {
  const plan = planFromLog(`5x(${REGULAR_REST_DAY}) A11:00 R11:00 W1:00`, '2:00');

  expect(formatActivities(plan.steps)).toBe('D1:00 R24:00 D1:00');
  expect(plan.costs.newDebts).toMatchObject([{ owedMin: 21 * 60 }]);
});

test('the weekly rest is 45 hours after a reduced one', () => {
  const log = `R44:00 5x(${REGULAR_REST_DAY}) A11:00 R11:00 W1:00`;

  expect(getSteps(log, '2:00', { start: '2027-01-02T10:00Z' })).toBe('D1:00 R45:00 D1:00');
});

test('the 56 hour limit clears at the week boundary', () => {
  const plan = planFromLog(`2x(${TEN_HOUR_DAY}) 3x(${NINE_HOUR_DAY}) D4:30 R0:45 D3:30`, '2:00');

  expect(plan.failure).toMatchObject({
    limitKey: 'weeklyDriving',
    resumeAt: Date.parse('2027-01-11T00:00Z'),
  });
});

test('a rest across the spring clock change lasts 9 elapsed hours', () => {
  expect(getSteps('A14:00', '2:00', { start: '2027-03-27T06:00Z' })).toBe('D1:00 R9:00 D1:00');
});

test('driving counts as other work until a later departure', () => {
  expect(getSteps('D1:00', '2:00', { departAt: '2027-01-04T11:00Z' })).toBe('D1:00 R0:30 D1:00');
});

test('rest continues until a later departure', () => {
  expect(getSteps('D4:30 R0:05', '4:30', { departAt: '2027-01-04T11:15Z' })).toBe('D4:30');
});

test('the plan reports the extension and the reduced rest that it spends', () => {
  const { costs } = planFromLog('D4:30 R0:45 D4:30 R0:45', '3:00');

  expect(costs).toMatchObject({ extensionCount: 1, reducedRestCount: 1 });
});

test('the margin names the nearest limit on arrival', () => {
  expect(planFromLog('D1:00', '3:00').margin).toEqual({
    limitKey: 'continuousDriving',
    remainingMin: 30,
  });
});

test('resting instead of taking the last break is offered when it arrives sooner', () => {
  const { earlyRestPlan } = planFromLog('', '11:00');

  expect(formatActivities(earlyRestPlan.steps)).toBe('D4:30 R0:45 D4:30 R9:00 D2:00');
});

test('a request for no driving is rejected', () => {
  expect(() => planFromLog('D1:00', '0:00')).toThrow('driveNeededMin must be a positive number');
});

test('a long trip stops in time to pay compensation with a weekly rest', () => {
  const log = [
    '2x(D4:30 R0:45) D1:00 R25:00 D4:00 A8:00 R11:00 D4:00 R11:00 W5:00 R0:45 W2:00 D3:00 R11:00',
    '2x(D4:30 R0:45) D1:00 R45:00 D4:30 R0:45 D4:30 R12:00 W2:00 D2:00 R0:15 D1:00 R14:00',
    'D4:00 A8:00 R9:00 D4:00 A10:00 R11:00 D2:00 R3:00 W5:00 A4:00 R45:00 D4:00 R2:00',
  ].join(' ');
  const input = buildRuleInput(log, { start: '2027-01-08T17:00Z' });

  const { steps } = planTrip({ ...input, driveNeededMin: 5999 });

  expect(countInfringements(appendActivities(input, steps), 'compensation')).toBe(0);
});
