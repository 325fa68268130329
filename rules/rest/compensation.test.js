import { buildRuleInput } from '../../dev/testing/buildRuleInput';
import {
  countInfringements,
  formatInstant,
  getRemainingTime,
  listDebts,
  listInfringements,
} from '../../dev/testing/ruleQueries';
import { REDUCED_REST_DAY, REGULAR_REST_DAY } from '../../dev/testing/shiftPatterns';
import { evaluateRules } from '../evaluateRules';

test('a 30 hour weekly rest owes 15 hours', () => {
  const input = buildRuleInput('R30:00 W0:10', { start: '2027-01-09T06:00Z' });

  expect(listDebts(input)).toEqual(['15:00 by 2027-02-01T00:00Z']);
});

test('a 44:59 weekly rest owes one minute', () => {
  const input = buildRuleInput('R44:59 W0:10', { start: '2027-01-09T09:00Z' });

  expect(listDebts(input)).toEqual(['0:01 by 2027-02-01T00:00Z']);
});

// Source of the example: TruckNet UK forum.
test('compensation is not paid in instalments', () => {
  const input = buildRuleInput('R33:00 2x(5x(W4:00 R1:00 A4:00 W4:00 R11:00) W3:00 R48:00) W0:10', {
    start: '2027-01-09T21:00Z',
  });

  expect(listDebts(input)).toEqual(['12:00 by 2027-02-01T00:00Z']);
});

// Source of the example: TruckNet UK forum.
test('57 hours pays a 12 hour debt', () => {
  const input = buildRuleInput(
    'R33:00 4x(W4:00 R1:00 A4:00 W4:00 R11:00) W4:00 R1:00 A6:00 W4:00 R57:00 W0:10',
    { start: '2027-01-09T21:00Z' },
  );

  expect(listDebts(input)).toEqual([]);
});

// Source of the example: TruckNet UK forum.
test('9 hours plus the debt pays it and uses a reduction', () => {
  const input = buildRuleInput('R43:00 W4:00 R1:00 A4:00 W4:00 R11:00 W0:10', {
    start: '2027-01-09T11:00Z',
  });

  expect(listDebts(input)).toEqual([]);
  expect(evaluateRules(input).remainingReducedRestCount).toBe(2);
});

test('a midweek 26 hour rest pays 15 hours and is not a weekly rest', () => {
  const input = buildRuleInput('R30:00 W4:00 R1:00 A4:00 W4:00 R26:00 W1:00', {
    start: '2027-01-10T00:00Z',
  });

  expect(listDebts(input)).toEqual([]);
  expect(getRemainingTime(input, 'weeklyRest')).toBe('104:00');
});

test('a midweek day off owes nothing once the regular rest follows', () => {
  const input = buildRuleInput(
    'R48:00 W4:00 R1:00 A4:00 W4:00 R11:00 W4:00 R1:00 A4:00 W4:00 R35:00 W4:00 R1:00 A4:00 W4:00 R11:00 W4:00 R1:00 A4:00 W4:00 R45:00 W0:10',
    { start: '2027-01-02T06:00Z' },
  );

  expect(listDebts(input)).toEqual([]);
});

test('a fourth reduction undoes a payment that used one', () => {
  const input = buildRuleInput(
    'R43:00 W4:00 R1:00 A4:00 W4:00 R11:00 3x(W4:00 R1:00 A6:00 W4:00 R9:00) W1:00',
    { start: '2027-01-09T11:00Z' },
  );

  expect(countInfringements(input, 'dailyRest')).toBe(0);
  expect(listDebts(input)).toEqual(['2:00 by 2027-02-01T00:00Z']);
});

const SATURDAY = { start: '2027-01-09T14:00Z' };
const REGULAR_WEEK = `5x(${REGULAR_REST_DAY}) W3:00 R45:00`;

test('a 45 hour weekly rest owes nothing', () => {
  expect(listDebts(buildRuleInput('R45:00 W0:10', SATURDAY))).toEqual([]);
});

test.each([
  ['13:59', 1],
  ['14:00', 0],
  ['49:59', 1],
  ['50:00', 0],
])('with 5 hours owed, a rest of %s leaves %i debts', (rest, expected) => {
  expect(listDebts(buildRuleInput(`R40:00 W4:00 R${rest} W0:10`, SATURDAY))).toHaveLength(expected);
});

test.each([
  ['15:59', 1],
  ['16:00', 0],
])('with 5 hours owed and no reduction left, a rest of %s leaves %i debts', (rest, expected) => {
  const input = buildRuleInput(`R40:00 3x(${REDUCED_REST_DAY}) W4:00 R${rest} W0:10`, SATURDAY);

  expect(listDebts(input)).toHaveLength(expected);
});

test('a reduced weekly rest owes nothing until it ends', () => {
  expect(listDebts(buildRuleInput('W1:00 R30:00'))).toEqual([]);
});

test('a debt stays listed until the paying rest ends', () => {
  expect(listDebts(buildRuleInput('R40:00 W4:00 R20:00', SATURDAY))).toHaveLength(1);
});

test('an unpaid debt is an infringement at its deadline', () => {
  const input = buildRuleInput(`R40:00 3x(${REGULAR_WEEK}) W0:10`, SATURDAY);

  expect(listInfringements(input, 'compensation')).toEqual([
    { limitKey: 'compensation', occurredAt: Date.parse('2027-02-01T00:00Z'), amountMin: 300 },
  ]);
});

test.each([
  ['1:00', 0],
  ['1:01', 1],
])('a 50 hour rest from Friday 21:00 plus %s gives %i late payments', (work, expected) => {
  const lastWeek = `3x(${REGULAR_REST_DAY}) A9:00 R11:00 A8:00 R11:00 W${work} R50:00 W0:10`;
  const input = buildRuleInput(`R40:00 2x(${REGULAR_WEEK}) ${lastWeek}`, SATURDAY);

  expect(countInfringements(input, 'compensation')).toBe(expected);
});

test.each([
  [6, 1],
  [7, 0],
])('after %i weeks without payment, %i overdue debts are listed', (weekCount, expected) => {
  const input = buildRuleInput(`R40:00 ${weekCount}x(${REGULAR_WEEK}) W0:10`, SATURDAY);

  expect(listDebts(input)).toHaveLength(expected);
});

test('a reduced weekly rest that is not optional pays nothing', () => {
  const input = buildRuleInput(`R40:00 5x(${REGULAR_REST_DAY}) W4:00 R40:00 W0:10`, SATURDAY);

  expect(listDebts(input)).toEqual(['5:00 by 2027-02-01T00:00Z', '5:00 by 2027-02-08T00:00Z']);
});

test('the latest start of a paying daily rest is the deadline minus base and debt', () => {
  const [debt] = evaluateRules(buildRuleInput('R40:00 W0:10', SATURDAY)).compensationDebts;

  expect(formatInstant(debt.lastChance.latestStartAt)).toBe('2027-01-31T10:00Z');
});

test('a paying daily rest must end before the weekly rest falls due', () => {
  const input = buildRuleInput(`R40:00 2x(${REGULAR_WEEK}) W0:10`, SATURDAY);

  const [debt] = evaluateRules(input).compensationDebts;

  expect(formatInstant(debt.lastChance.latestStartAt)).toBe('2027-01-30T15:59Z');
});

test('a rest that is the only weekly rest of its fixed week does not become compensation', () => {
  const firstWeeks = `R40:00 6x(${REGULAR_REST_DAY}) W0:01 R45:00`;
  const input = buildRuleInput(`${firstWeeks} 4x(${REGULAR_REST_DAY}) A6:00 R34:00 W0:10`, {
    start: '2027-01-03T00:00Z',
  });

  expect(evaluateRules(input).weeklyRests).toHaveLength(3);
});

test('a debt from before a change of rule set stays listed but is no infringement', () => {
  const profile = { ruleSetChangedAt: Date.parse('2027-01-12T00:00Z') };
  const input = buildRuleInput(`R40:00 3x(${REGULAR_WEEK}) W0:10`, { ...SATURDAY, profile });

  expect(listDebts(input)).toHaveLength(1);
  expect(countInfringements(input, 'compensation')).toBe(0);
});
