import { buildRuleInput } from '../../dev/testing/buildRuleInput';
import {
  countInfringements,
  getDriveAvailableAt,
  getRemainingTime,
} from '../../dev/testing/ruleQueries';

// Source of the example: TruckNet UK forum.
test('availability postpones the working time break', () => {
  const input = buildRuleInput('W0:15 A2:00 D2:00 W1:45');

  expect(getRemainingTime(input, 'workBreak')).toBe('2:00');
});

test('30 minutes of break moves the deadline to 9 hours', () => {
  const input = buildRuleInput('W4:00 D2:00 R0:30 W1:00');

  expect(getRemainingTime(input, 'workBreak')).toBe('2:00');
});

// Source of the example: TruckNet UK forum.
test('the 6 hour rule restarts after a 45 minute break', () => {
  const input = buildRuleInput('W5:50 R0:45 W5:45');

  expect(getRemainingTime(input, 'workBreak')).toBe('0:15');
});

// Source of the example: TruckNet UK forum.
test('the daily rest does not complete the break total', () => {
  const input = buildRuleInput('W5:00 R0:15 W1:55 R11:00');

  expect(countInfringements(input, 'workBreakTotal')).toBe(1);
});

// Source of the example: TruckNet UK forum.
test('late breaks that reach the total are not an infringement', () => {
  const input = buildRuleInput('W6:00 R0:15 W6:00 R0:15 W2:14 R0:15 W0:01 R11:00');

  expect(countInfringements(input, 'workBreak')).toBe(0);
  expect(countInfringements(input, 'workBreakTotal')).toBe(0);
});

test.each([
  ['5:59', 0],
  ['6:00', 0],
  ['6:01', 1],
])('%s of work without a break gives %i infringements', (work, expected) => {
  expect(countInfringements(buildRuleInput(`W${work}`), 'workBreak')).toBe(expected);
});

test.each([
  ['0:14', 1],
  ['0:15', 0],
])('a rest of %s within 8 hours of work gives %i infringements', (rest, expected) => {
  expect(countInfringements(buildRuleInput(`W4:00 R${rest} W4:00`), 'workBreak')).toBe(expected);
});

test.each([
  ['W3:00 R0:15 W3:00', 0],
  ['W3:00 R0:29 W3:01', 1],
  ['W3:00 R0:30 W3:01', 0],
  ['W5:00 R0:30 W4:00', 0],
  ['W5:00 R0:44 W4:01', 1],
  ['W5:00 R0:45 W4:01', 0],
  ['W4:00 R0:15 W3:00 R0:30 A0:10', 1],
])('the finished shift %s gives %i break total infringements', (shift, expected) => {
  expect(countInfringements(buildRuleInput(`${shift} R11:00`), 'workBreakTotal')).toBe(expected);
});

test('a rest before any work is not a break', () => {
  expect(getRemainingTime(buildRuleInput('A1:00 R0:45 W3:00 R0:15 W1:00'), 'workBreak')).toBe(
    '2:00',
  );
});

test('the break due at 6 hours is the part of 30 minutes still missing', () => {
  expect(getDriveAvailableAt(buildRuleInput('W3:00 R0:15 W3:00'))).toBe('2027-01-04T12:30Z');
});
