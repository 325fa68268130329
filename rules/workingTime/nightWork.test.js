import { buildRuleInput } from '../../dev/testing/buildRuleInput';
import {
  countInfringements,
  getDriveAvailableAt,
  getRemainingTime,
} from '../../dev/testing/ruleQueries';

// Source of the example: training material.
test('work after midnight applies the night limit to the whole shift', () => {
  const input = buildRuleInput('W4:00 R0:45 W2:15', { start: '2027-01-04T18:00Z' });

  expect(getRemainingTime(input, 'nightWork')).toBe('3:45');
});

test('an agreement removes the night limit', () => {
  const input = buildRuleInput('W4:00', {
    start: '2027-01-04T02:00Z',
    profile: { hasNightWorkAgreement: true },
  });

  expect(getRemainingTime(input, 'nightWork')).toBeNull();
});

test.each([
  ['03:59', 'W5:00', 0],
  ['03:59', 'W5:01', 1],
  ['04:00', 'W5:01', 0],
  ['12:15', 'W6:00', 0],
  ['12:16', 'W6:00', 1],
])('a shift from %s of 5 hours, a break and %s gives %i infringements', (time, work, expected) => {
  const input = buildRuleInput(`W5:00 R0:45 ${work}`, { start: `2027-01-04T${time}Z` });

  expect(countInfringements(input, 'nightWork')).toBe(expected);
});

test.each([
  ['09:00', null],
  ['09:01', '13:59'],
  ['18:00', '9:00'],
])('1 hour into a shift from %s the row shows %s', (time, expected) => {
  const input = buildRuleInput('W1:00', { start: `2027-01-04T${time}Z` });

  expect(getRemainingTime(input, 'nightWork')).toBe(expected);
});

test('the night is 00:00 to 04:00 in the home zone', () => {
  const input = buildRuleInput('W1:00', { start: '2027-07-05T03:00Z' });

  expect(getRemainingTime(input, 'nightWork')).toBeNull();
});

test('after 10 hours of day work, driving is available again at 04:00', () => {
  const input = buildRuleInput('W5:00 R0:45 W5:00 R1:00', { start: '2027-01-04T13:10Z' });

  expect(getDriveAvailableAt(input)).toBe('2027-01-05T04:00Z');
});
