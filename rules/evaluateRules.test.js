import { buildRuleInput } from '../dev/testing/buildRuleInput';
import { getDriveAvailableAt, getDueAt, getRemainingTime } from '../dev/testing/ruleQueries';
import { REDUCED_REST_DAY, TEN_HOUR_DAY } from '../dev/testing/shiftPatterns';
import { formatDuration } from '../utils/format';
import { evaluateRules } from './evaluateRules';

test('empty log shows full limits', () => {
  const input = buildRuleInput('');

  expect(getRemainingTime(input, 'continuousDriving')).toBe('4:30');
  expect(getRemainingTime(input, 'dailyDriving')).toBe('10:00');
  expect(getRemainingTime(input, 'dailyRest')).toBe('15:00');
  expect(getRemainingTime(input, 'weeklyRest')).toBe('144:00');
  expect(getRemainingTime(input, 'weeklyDriving')).toBe('56:00');
  expect(getRemainingTime(input, 'fortnightDriving')).toBe('90:00');
  expect(getRemainingTime(input, 'workBreak')).toBe('6:00');
  expect(getRemainingTime(input, 'weeklyWork')).toBe('60:00');
  expect(evaluateRules(input).remainingExtensionCount).toBe(2);
  expect(evaluateRules(input).remainingReducedRestCount).toBe(3);
});

test('dueAt follows the current mode', () => {
  const input = buildRuleInput('D2:00 W1:00');

  expect(getDueAt(input, 'continuousDriving')).toBeNull();
  expect(getDueAt(input, 'workBreak')).toBe('2027-01-04T12:00Z');
  expect(getDueAt(input, 'dailyRest')).toBe('2027-01-04T21:00Z');
});

test('driving is available when the break completes', () => {
  const input = buildRuleInput('D4:30 R0:10');

  expect(getDriveAvailableAt(input)).toBe('2027-01-04T11:15Z');
});

test('countdowns are sorted by remaining time', () => {
  const limitKeys = evaluateRules(buildRuleInput('W3:00')).countdowns.map(
    ({ limitKey }) => limitKey,
  );

  expect(limitKeys.slice(0, 4)).toEqual([
    'workBreak',
    'continuousDriving',
    'dailyDriving',
    'dailyRest',
  ]);
});

test.each([{ ruleSet: 'AETR' }, { vanMode: true }])('%j uses the EU limits', (profile) => {
  const log = `2x(${TEN_HOUR_DAY}) D3:00`;

  expect(evaluateRules(buildRuleInput(log, { profile }))).toEqual(
    evaluateRules(buildRuleInput(log)),
  );
});

test.each([
  ['a break', 'D2:00 R0:10', 'break 0:45, reducedDailyRest 9:00, dailyRest 11:00'],
  [
    'a second part',
    'D1:00 R0:15 D1:00 R0:20',
    'break 0:30, reducedDailyRest 9:00, dailyRest 11:00',
  ],
  ['a break from other work', 'W5:00 R0:10', 'break 0:30, reducedDailyRest 9:00, dailyRest 11:00'],
  [
    'a rest after 10 h of driving',
    '2x(D4:30 R0:45) D1:00 R0:10',
    'reducedDailyRest 9:00, dailyRest 11:00',
  ],
  ['a rest after 14 h', 'A14:00 R0:10', 'reducedDailyRest 9:00'],
  ['a split rest', 'A4:00 R3:00 A4:00 R0:10', 'splitDailyRest 9:00'],
  ['a rest with no reduction left', `3x(${REDUCED_REST_DAY}) A4:00 R0:10`, 'dailyRest 11:00'],
  [
    'a rest with a debt',
    'R40:00 A4:00 R0:10',
    'reducedDailyRest 9:00, dailyRest 11:00, compensation 14:00',
  ],
])('lists the milestones of %s', (_, log, expected) => {
  const milestones = evaluateRules(buildRuleInput(log))
    .restMilestones.filter(({ durationMin }) => durationMin < 24 * 60)
    .map(({ type, durationMin }) => `${type} ${formatDuration(durationMin)}`);

  expect(milestones.join(', ')).toBe(expected);
});

test('the driving left after a break allows for midnight drawing nearer', () => {
  const input = buildRuleInput('W4:00 R0:45 W2:00 D3:45 R0:01', { start: '2027-01-05T12:00Z' });

  expect(
    evaluateRules(input).restMilestones.find(({ durationMin }) => durationMin === 45).shiftDriveMin,
  ).toBe(45);
});
