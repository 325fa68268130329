import { buildRuleInput } from '../../dev/testing/buildRuleInput';
import {
  countInfringements,
  getCountdown,
  getDueAt,
  getRemainingTime,
} from '../../dev/testing/ruleQueries';
import { TEN_HOUR_DAY } from '../../dev/testing/shiftPatterns';
import { evaluateRules } from '../evaluateRules';

// Source of the example: training material.
test('9:01 of driving uses an extension', () => {
  const input = buildRuleInput('D4:30 R0:45 D4:30 R0:45 D0:01');

  expect(evaluateRules(input).remainingExtensionCount).toBe(1);
  expect(getRemainingTime(input, 'dailyDriving')).toBe('0:59');
});

test('the second extended day keeps its 10 hour limit', () => {
  const input = buildRuleInput(
    'D4:30 R0:45 D4:30 R0:45 D1:00 R12:30 D4:30 R0:45 D4:30 R0:45 D0:30',
  );

  expect(evaluateRules(input).remainingExtensionCount).toBe(0);
  expect(getRemainingTime(input, 'dailyDriving')).toBe('0:30');
});

test('two extended days leave a 9 hour limit', () => {
  const input = buildRuleInput('2x(D4:30 R0:45 D4:30 R0:45 D1:00 R12:30) W0:10');

  expect(evaluateRules(input).remainingExtensionCount).toBe(0);
  expect(getRemainingTime(input, 'dailyDriving')).toBe('9:00');
});

// Source of the example: TruckNet UK forum.
test('the 3 hour part does not reset daily driving', () => {
  const input = buildRuleInput('D4:30 R0:45 D4:30 R3:00 D0:30');

  expect(getRemainingTime(input, 'dailyDriving')).toBe('0:30');
});

test.each([
  ['9:59', 'D0:59', 0],
  ['10:00', 'D1:00', 0],
  ['10:01', 'D1:01', 1],
])('%s of driving with an extension left (%s) gives %i infringements', (_, lastDrive, expected) => {
  const input = buildRuleInput(`2x(D4:30 R0:45) ${lastDrive}`);

  expect(countInfringements(input, 'dailyDriving')).toBe(expected);
});

test.each([
  ['8:59', 'D4:29', 0],
  ['9:00', 'D4:30', 0],
  ['9:01', 'D4:30 R0:45 D0:01', 1],
])('%s of driving with no extension left (%s) gives %i infringements', (_, lastDrive, expected) => {
  const input = buildRuleInput(`2x(${TEN_HOUR_DAY}) D4:30 R0:45 ${lastDrive}`);

  expect(countInfringements(input, 'dailyDriving')).toBe(expected);
});

test.each([
  ['8:59', '5:00'],
  ['9:00', '9:00'],
])('after 4 hours of driving, a rest of %s and 1 more hour leave %s', (rest, expected) => {
  expect(getRemainingTime(buildRuleInput(`D4:00 R${rest} D1:00`), 'dailyDriving')).toBe(expected);
});

test('a shift that began in a week with no extension left keeps 9 hours after Sunday midnight', () => {
  const input = buildRuleInput(`2x(${TEN_HOUR_DAY}) D4:30`, { start: '2027-01-08T20:00Z' });

  expect(getCountdown(input, 'dailyDriving').limitMin).toBe(540);
});

test('a shift that began on Sunday and passes 9:00 on Monday counts in the new week', () => {
  const input = buildRuleInput(`${TEN_HOUR_DAY} W0:10`, { start: '2027-01-10T20:00Z' });

  expect(evaluateRules(input).remainingExtensionCount).toBe(1);
});

test('a Sunday shift gains its extension if it will pass 9:00 in the new week', () => {
  const input = buildRuleInput(`2x(${TEN_HOUR_DAY}) R120:00 D1:00`, { start: '2027-01-03T20:00Z' });

  expect(getCountdown(input, 'dailyDriving').limitMin).toBe(540);
  expect(getDueAt(input, 'dailyDriving')).toBe('2027-01-11T06:00Z');
});
