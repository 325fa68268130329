import { buildRuleInput } from '../../dev/testing/buildRuleInput';
import { countInfringements, getRemainingTime, listDebts } from '../../dev/testing/ruleQueries';
import { REGULAR_REST_DAY } from '../../dev/testing/shiftPatterns';
import { evaluateRules } from '../evaluateRules';
import { findInfringements } from '../findInfringements';

test('a gap under 9 hours is no break', () => {
  expect(getRemainingTime(buildRuleInput('D2:00 G8:59 D1:00'), 'continuousDriving')).toBe('1:30');
});

test('the daily rest deadline keeps running through a gap under 9 hours', () => {
  expect(getRemainingTime(buildRuleInput('D2:00 G8:59 D1:00'), 'dailyRest')).toBe('3:01');
});

test('a gap of 9 hours counts as a reduced daily rest', () => {
  const input = buildRuleInput('D2:00 G9:00 D1:00');

  expect(getRemainingTime(input, 'dailyDriving')).toBe('9:00');
  expect(evaluateRules(input).remainingReducedRestCount).toBe(2);
});

test('a gap is not merged with recorded rest', () => {
  expect(getRemainingTime(buildRuleInput('D2:00 R5:00 G5:00 D1:00'), 'dailyDriving')).toBe('7:00');
});

test('a gap is never a weekly rest', () => {
  expect(getRemainingTime(buildRuleInput('D2:00 G50:00 D1:00'), 'weeklyRest')).toBe('91:00');
});

test('a gap pays no compensation', () => {
  expect(listDebts(buildRuleInput('R44:00 D2:00 G20:00 D1:00'))).toHaveLength(1);
});

test.each([
  ['23:59', 1],
  ['24:00', 0],
])('eight days with a gap of %s give %i weekly rest infringements', (gap, expected) => {
  const input = buildRuleInput(`4x(${REGULAR_REST_DAY}) W1:00 G${gap} 3x(${REGULAR_REST_DAY})`);

  expect(countInfringements(input, 'weeklyRest')).toBe(expected);
});

test('weeks with an unrecorded weekend give no pattern infringement', () => {
  const input = buildRuleInput(`3x(5x(${REGULAR_REST_DAY}) G48:00) W1:00`);

  expect(findInfringements(input)).toEqual([]);
});

test('there is no current mode after the last entry has ended', () => {
  expect(evaluateRules(buildRuleInput('D2:00 G1:00')).currentMode).toBeNull();
});
