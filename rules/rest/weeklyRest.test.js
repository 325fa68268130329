import { buildRuleInput } from '../../dev/testing/buildRuleInput';
import {
  countInfringements,
  getCountdown,
  getRemainingTime,
  listDebts,
} from '../../dev/testing/ruleQueries';
import { REDUCED_REST_DAY, REGULAR_REST_DAY } from '../../dev/testing/shiftPatterns';
import { evaluateRules } from '../evaluateRules';

// Source of the example: TruckNet UK forum.
test('weekly rest is due 144 hours after the last', () => {
  const input = buildRuleInput('R48:00 W1:00', { start: '2027-01-02T08:00Z' });

  expect(getRemainingTime(input, 'weeklyRest')).toBe('143:00');
});

// Source of the example: TruckNet UK forum.
test('a reduced weekly rest requires a regular one next', () => {
  const input = buildRuleInput('R48:00 5x(W4:00 R1:00 A4:00 W4:00 R11:00) W6:00 R42:00 W1:00', {
    start: '2027-01-02T07:00Z',
  });

  expect(evaluateRules(input).requiredWeeklyRestMin).toBe(2700);
  expect(listDebts(input)).toEqual(['3:00 by 2027-02-01T00:00Z']);
});

// Source of the example: TruckNet UK forum.
test('a week without a weekly rest brings the deadline forward to Sunday 23:59', () => {
  const input = buildRuleInput('R45:00 W1:00', { start: '2027-01-10T16:00Z' });

  expect(getRemainingTime(input, 'weeklyRest')).toBe('129:59');
});

test('two weeks with only reduced rests is an infringement', () => {
  const input = buildRuleInput(
    'R45:00 2x(5x(W4:00 R1:00 A4:00 W4:00 R11:00) W4:00 R1:00 A4:00 W4:00 R35:00) W4:00 R1:00 A4:00 W4:00 R11:00 W1:00',
    { start: '2027-01-01T09:00Z' },
  );

  expect(countInfringements(input, 'weeklyRestPattern')).toBe(1);
});

// Ends on Monday 11 January at 17:00, after a reduced weekly rest.
const REDUCED_WEEK = `5x(${REGULAR_REST_DAY}) W4:00 R40:00 A4:00 R11:00`;

test.each([
  ['0:59', 0],
  ['1:00', 0],
  ['1:01', 1],
])('a weekly rest after 143 hours and %s gives %i infringements', (work, expected) => {
  const input = buildRuleInput(`5x(${REGULAR_REST_DAY}) A12:00 R11:00 W${work} R45:00`);

  expect(countInfringements(input, 'weeklyRest')).toBe(expected);
});

test.each([
  ['23:59', '118:01'],
  ['24:00', '143:00'],
])('1 hour after a rest of %s, %s remains', (rest, expected) => {
  expect(getRemainingTime(buildRuleInput(`W1:00 R${rest} W1:00`), 'weeklyRest')).toBe(expected);
});

test('a weekly rest restores the three reductions', () => {
  const input = buildRuleInput(`2x(${REDUCED_REST_DAY}) W4:00 R24:00 W0:10`);

  expect(evaluateRules(input).remainingReducedRestCount).toBe(3);
});

test('the 144 hours are assumed to run from the first activity', () => {
  const countdown = getCountdown(buildRuleInput('R5:00 W1:00'), 'weeklyRest');

  expect(countdown).toMatchObject({ remainingMin: 143 * 60, isAssumed: true });
});

test('an open rest must reach 45 hours where a regular one is required', () => {
  const input = buildRuleInput(`${REDUCED_WEEK} 5x(${REGULAR_REST_DAY}) W4:00 R30:00`);

  expect(getCountdown(input, 'weeklyRest')).toMatchObject({
    remainingMin: 300,
    dueAt: null,
    restNeededMin: 900,
  });
});

test('a midweek day off may end although the next weekly rest must be regular', () => {
  const input = buildRuleInput(`${REDUCED_WEEK} W4:00 R30:00`);

  expect(evaluateRules(input).driveAvailableAt).toBe(input.now);
});

test('a rest across Sunday midnight is passed on when its first week is satisfied', () => {
  const input = buildRuleInput(`W4:00 R45:00 4x(${REGULAR_REST_DAY}) A11:00 R45:00 W1:00`);

  expect(getRemainingTime(input, 'weeklyRest')).toBe('143:00');
});

test('a holiday counts as a regular rest for each week that it covers', () => {
  const input = buildRuleInput(`W4:00 R500:00 2x(${REGULAR_REST_DAY})`);

  expect(countInfringements(input, 'weeklyRestPattern')).toBe(0);
});

test('a rest that began on Sunday is no pattern infringement while it is open', () => {
  const log = `R45:00 5x(${REGULAR_REST_DAY}) A10:00 R5:00`;

  expect(
    countInfringements(buildRuleInput(log, { start: '2027-01-10T16:00Z' }), 'weeklyRestPattern'),
  ).toBe(0);
});
