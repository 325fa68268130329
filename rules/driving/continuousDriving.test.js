import { buildRuleInput } from '../../dev/testing/buildRuleInput';
import {
  countInfringements,
  getRemainingTime,
  listInfringements,
} from '../../dev/testing/ruleQueries';
import { evaluateRules } from '../evaluateRules';

test('15 then 30 minutes resets continuous driving', () => {
  const input = buildRuleInput('D2:00 R0:15 D2:00 R0:30');

  expect(getRemainingTime(input, 'continuousDriving')).toBe('4:30');
});

test('a single 30 minute break is only a first part', () => {
  const input = buildRuleInput('D2:00 R0:30 D2:00');

  expect(getRemainingTime(input, 'continuousDriving')).toBe('0:30');
  expect(evaluateRules(input).requiredBreakMin).toBe(30);
});

test('30 then 15 minutes does not reset', () => {
  const input = buildRuleInput('D2:00 R0:30 D2:00 R0:15 D0:10');

  expect(getRemainingTime(input, 'continuousDriving')).toBe('0:20');
});

test('44 minutes does not reset', () => {
  const input = buildRuleInput('D4:00 R0:44 D0:10');

  expect(getRemainingTime(input, 'continuousDriving')).toBe('0:20');
});

test('adjacent rest entries form one break', () => {
  const input = buildRuleInput('D4:00 R0:20 R0:25 D0:10');

  expect(getRemainingTime(input, 'continuousDriving')).toBe('4:20');
});

test('a break before any driving is not a first part', () => {
  const input = buildRuleInput('W1:00 R0:15 D2:00 R0:30 D1:00');

  expect(getRemainingTime(input, 'continuousDriving')).toBe('1:30');
});

// Source of the example: TruckNet UK forum.
test('availability is not a break', () => {
  const input = buildRuleInput('D2:00 A1:00 D2:45');

  expect(getRemainingTime(input, 'continuousDriving')).toBe('-0:15');
  expect(countInfringements(input, 'continuousDriving')).toBe(1);
});

// Source of the example: training material.
test('exactly 4:30 is lawful', () => {
  const input = buildRuleInput('D4:30 R0:45 D4:30');

  expect(getRemainingTime(input, 'continuousDriving')).toBe('0:00');
  expect(countInfringements(input, 'continuousDriving')).toBe(0);
  expect(evaluateRules(input).remainingExtensionCount).toBe(2);
});

test.each([
  ['D4:29', '0:01', 0],
  ['D4:30', '0:00', 0],
  ['D4:31', '-0:01', 1],
])('%s leaves %s with %i infringements', (log, expectedRemaining, expectedCount) => {
  const input = buildRuleInput(log);

  expect(getRemainingTime(input, 'continuousDriving')).toBe(expectedRemaining);
  expect(countInfringements(input, 'continuousDriving')).toBe(expectedCount);
});

test.each([
  ['44 min 50 s', 'D2:00 R0:44:50', '2:30'],
  ['45 min', 'D2:00 R0:45', '4:30'],
  ['14 then 30 min', 'D1:00 R0:14 D1:00 R0:30', '2:30'],
  ['15 then 29 min', 'D1:00 R0:15 D1:00 R0:29', '2:30'],
  ['16 then 31 min', 'D1:00 R0:16 D1:00 R0:31', '4:30'],
  ['30 then 30 min', 'D1:00 R0:30 D1:00 R0:30', '4:30'],
  ['three times 15 min', '3x(D1:00 R0:15)', '1:30'],
  ['60 then 30 min', 'D1:00 R1:00 D1:00 R0:30', '3:30'],
])('breaks of %s (%s) leave %s', (_, log, expected) => {
  expect(getRemainingTime(buildRuleInput(log), 'continuousDriving')).toBe(expected);
});

test('the remaining time rounds up until the exact limit', () => {
  expect(getRemainingTime(buildRuleInput('D4:29:59'), 'continuousDriving')).toBe('0:01');
});

test('an infringement occurs when the limit is passed and carries the excess', () => {
  expect(listInfringements(buildRuleInput('D4:00 W0:30 D0:40 R0:45'), 'continuousDriving')).toEqual(
    [{ limitKey: 'continuousDriving', occurredAt: Date.parse('2027-01-04T11:00Z'), amountMin: 10 }],
  );
});

test('an open break of 20 minutes still has a full length of 45 minutes', () => {
  expect(evaluateRules(buildRuleInput('D4:30 R0:20')).requiredBreakMin).toBe(45);
});
