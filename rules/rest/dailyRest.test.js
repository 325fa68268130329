import { buildRuleInput } from '../../dev/testing/buildRuleInput';
import {
  countInfringements,
  getCountdown,
  getDriveAvailableAt,
  getDueAt,
  getRemainingTime,
  listInfringements,
} from '../../dev/testing/ruleQueries';
import { REDUCED_REST_DAY } from '../../dev/testing/shiftPatterns';
import { evaluateRules } from '../evaluateRules';

// Source of the example: TruckNet UK forum.
test('a 14 hour shift uses a reduction despite 11 hours off', () => {
  const input = buildRuleInput('W4:00 R1:00 A5:00 W4:00 R11:00 W0:10');

  expect(evaluateRules(input).remainingReducedRestCount).toBe(2);
});

test('no reductions left moves the latest start to 13 hours', () => {
  const input = buildRuleInput('3x(W4:00 R1:00 A6:00 W4:00 R9:00) W1:00');

  expect(evaluateRules(input).remainingReducedRestCount).toBe(0);
  expect(getRemainingTime(input, 'dailyRest')).toBe('12:00');
});

// Source of the example: TruckNet UK forum.
test('a fourth reduction is an infringement', () => {
  const input = buildRuleInput(
    '3x(W4:00 R1:00 A6:00 W4:00 R11:00) W4:00 R1:00 A4:00 W4:00 R9:00 W0:10',
  );

  expect(countInfringements(input, 'dailyRest')).toBe(1);
});

// Source of the example: TruckNet UK forum.
test('split rest is lawful with no reductions left', () => {
  const input = buildRuleInput(
    '3x(W4:00 R1:00 A6:00 W4:00 R9:00) W5:30 R3:30 A1:00 W5:00 R9:00 W0:10',
  );

  expect(countInfringements(input, 'dailyRest')).toBe(0);
});

// Source of the example: Commission Guidance Note 7.
test('7 hours of rest in the 24 is one infringement', () => {
  const input = buildRuleInput('D3:00 W3:00 R0:45 D4:30 R0:45 W3:00 R7:00 D4:00 R0:45 D4:30', {
    start: '2027-01-04T00:00Z',
  });

  expect(countInfringements(input, 'dailyRest')).toBe(1);
});

// Source of the example: Commission Guidance Note 7.
test('11 hours of rest started too late is an infringement', () => {
  const input = buildRuleInput('D2:30 R0:45 D4:00 W2:00 R1:00 D3:00 W2:45 R11:00 D1:00', {
    start: '2027-01-04T00:00Z',
  });

  expect(countInfringements(input, 'dailyRest')).toBe(1);
  expect(getRemainingTime(input, 'dailyRest')).toBe('14:00');
});

test('an open rest needs 11 hours when no reduction is left', () => {
  const input = buildRuleInput('3x(W4:00 R1:00 A6:00 W4:00 R9:00) W4:00 R1:00 A4:00 W4:00 R9:00');

  expect(getDriveAvailableAt(input)).toBe('2027-01-08T06:00Z');
  expect(countInfringements(input, 'dailyRest')).toBe(0);
});

test.each([
  ['12:59', '11:00', 3],
  ['13:00', '11:00', 3],
  ['13:01', '20:00', 2],
  ['12:00', '10:59', 2],
  ['12:00', '9:00', 2],
])('a %s shift and a %s rest leave %i reductions', (shift, rest, expected) => {
  const input = buildRuleInput(`A${shift} R${rest} W0:10`);

  expect(evaluateRules(input).remainingReducedRestCount).toBe(expected);
});

test.each([
  ['14:59', 0],
  ['15:00', 0],
  ['15:01', 1],
  ['39:00', 1],
  ['39:01', 2],
])('a %s shift gives %i infringements', (shift, expected) => {
  expect(countInfringements(buildRuleInput(`A${shift} R11:00 W0:10`), 'dailyRest')).toBe(expected);
});

test.each([
  ['2:59', 2],
  ['3:00', 3],
])('a first part of %s and a 9 hour rest leave %i reductions', (firstPart, expected) => {
  const input = buildRuleInput(`W4:00 R${firstPart} W4:00 R9:00 W0:10`);

  expect(evaluateRules(input).remainingReducedRestCount).toBe(expected);
});

test('a fourth shift of over 13 hours is an infringement before a weekly rest too', () => {
  const input = buildRuleInput(`3x(${REDUCED_REST_DAY}) A13:01 R45:00 W0:10`);

  expect(countInfringements(input, 'dailyRest')).toBe(1);
});

test('an open rest that can still become regular uses no reduction', () => {
  expect(evaluateRules(buildRuleInput('A13:00 R9:30')).remainingReducedRestCount).toBe(3);
});

test('an open rest that can no longer become regular uses a reduction', () => {
  expect(evaluateRules(buildRuleInput('A14:00 R9:00')).remainingReducedRestCount).toBe(2);
});

test('the countdown keeps running during a break', () => {
  expect(getRemainingTime(buildRuleInput('W4:00 R0:40'), 'dailyRest')).toBe('10:20');
});

test('a rest that began in time keeps its remaining time and shows the rest still needed', () => {
  const countdown = getCountdown(buildRuleInput('A14:30 R2:00'), 'dailyRest');

  expect(countdown).toMatchObject({ remainingMin: 30, dueAt: null, restNeededMin: 420 });
});

test.each([
  ['8:59', '-1:00'],
  ['9:00', '15:00'],
])('after a 16 hour shift, %s of rest shows %s', (rest, expected) => {
  expect(getRemainingTime(buildRuleInput(`A16:00 R${rest}`), 'dailyRest')).toBe(expected);
});

test('a break that runs past the latest start must become the daily rest', () => {
  expect(getDriveAvailableAt(buildRuleInput('A10:00 D4:30'))).toBe('2027-01-05T05:30Z');
});

test('completing a 3 hour part makes driving lawful again when no reduction is left', () => {
  const input = buildRuleInput(`3x(${REDUCED_REST_DAY}) A11:00 R2:30`);

  expect(getDriveAvailableAt(input)).toBe('2027-01-07T20:00Z');
});

test('the shortfall is measured against the longest rest in the 24 hours', () => {
  const [infringement] = listInfringements(buildRuleInput('A15:00 R7:00 W4:00'), 'dailyRest');

  expect(infringement.amountMin).toBe(120);
});

test.each([
  ['23 h', '2027-03-27T20:00Z', '2027-03-28T11:00Z'],
  ['25 h', '2027-10-30T20:00Z', '2027-10-31T11:00Z'],
])('the 15 hours are elapsed time on a %s day', (_, start, expected) => {
  expect(getDueAt(buildRuleInput('W1:00', { start }), 'dailyRest')).toBe(expected);
});
