import { buildRuleInput } from '../dev/testing/buildRuleInput';
import {
  countInfringements,
  getDriveAvailableAt,
  getDueAt,
  getRemainingTime,
} from '../dev/testing/ruleQueries';
import { NINE_HOUR_DAY, TEN_HOUR_DAY } from '../dev/testing/shiftPatterns';

// Source of the example: TruckNet UK forum.
test('a 56 hour week leaves 34 hours for the next', () => {
  const input = buildRuleInput(
    '2x(D4:30 R0:45 D4:30 R0:45 D1:00 R12:30) 3x(D4:30 R0:45 D4:30 R14:15) D4:30 R0:45 D4:30 R45:00 W0:10',
  );

  expect(getRemainingTime(input, 'weeklyDriving')).toBe('56:00');
  expect(getRemainingTime(input, 'fortnightDriving')).toBe('34:00');
  expect(countInfringements(input, 'weeklyDriving')).toBe(0);
});

test('driving is split at the week boundary in the home zone', () => {
  const input = buildRuleInput('D3:00', { start: '2027-07-04T22:00Z' });

  expect(getRemainingTime(input, 'weeklyDriving')).toBe('54:00');
  expect(getRemainingTime(input, 'fortnightDriving')).toBe('87:00');
});

const FULL_WEEK = `2x(${TEN_HOUR_DAY}) 4x(${NINE_HOUR_DAY})`;

describe.each([
  ['weeklyDriving', `2x(${TEN_HOUR_DAY}) 3x(${NINE_HOUR_DAY}) D4:00 R0:45 D4:00 R0:45`],
  ['fortnightDriving', `${FULL_WEEK} R24:00 3x(${NINE_HOUR_DAY}) 2x(D3:00 R0:45)`],
  ['weeklyWork', '4x(W6:00 R0:45 W6:00 R11:15) W6:00 R0:45 W5:00'],
])('%s with 1 hour left', (limitKey, log) => {
  test.each([
    ['0:59', '0:01', 0],
    ['1:00', '0:00', 0],
    ['1:01', '-0:01', 1],
  ])('driving %s leaves %s with %i infringements', (drive, expectedRemaining, expectedCount) => {
    const input = buildRuleInput(`${log} D${drive}`);

    expect(getRemainingTime(input, limitKey)).toBe(expectedRemaining);
    expect(countInfringements(input, limitKey)).toBe(expectedCount);
  });
});

test('dueAt allows for the reset at Monday 00:00', () => {
  const input = buildRuleInput('D1:00', { start: '2027-01-10T20:00Z' });

  expect(getDueAt(input, 'weeklyDriving')).toBe('2027-01-13T08:00Z');
});

test('the 56 hour limit clears at the week boundary', () => {
  const input = buildRuleInput(FULL_WEEK);

  expect(getDriveAvailableAt(input)).toBe('2027-01-11T00:00Z');
});

test.each([
  ['23 h', '2027-03-28T22:00Z', '54:00'],
  ['25 h', '2027-10-31T22:00Z', '55:00'],
])('the week ends at local midnight after a %s day', (_, start, expected) => {
  expect(getRemainingTime(buildRuleInput('D3:00', { start }), 'weeklyDriving')).toBe(expected);
});

test('weekStartDay moves the week boundary', () => {
  const input = buildRuleInput('D3:00', {
    start: '2027-01-09T22:00Z',
    profile: { weekStartDay: 7 },
  });

  expect(getRemainingTime(input, 'weeklyDriving')).toBe('55:00');
});
