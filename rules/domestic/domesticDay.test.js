import { buildRuleInput, buildSummary } from '../../dev/testing/buildRuleInput';
import {
  countInfringements,
  formatInstant,
  getCountdown,
  getDueAt,
  getRemainingTime,
} from '../../dev/testing/ruleQueries';
import { findInfringements } from '../findInfringements';

test('GB duty of 10:30 leaves 0:30', () => {
  const input = buildRuleInput('D6:00 W4:30', { profile: { ruleSet: 'GB' } });

  expect(getRemainingTime(input, 'dailyDuty')).toBe('0:30');
  expect(getRemainingTime(input, 'dailyDriving')).toBe('4:00');
  expect(getRemainingTime(input, 'continuousDriving')).toBeNull();
  expect(getRemainingTime(input, 'weeklyDriving')).toBeNull();
  expect(getRemainingTime(input, 'workBreak')).toBeNull();
});

// Source of the example: TruckNet UK forum.
test('12 hours off does not start a new GB day', () => {
  const input = buildRuleInput('D6:00 W5:00 R12:00 D0:30', { profile: { ruleSet: 'GB' } });

  expect(getRemainingTime(input, 'dailyDuty')).toBe('-0:30');
});

test('a GB day without driving has no duty infringement', () => {
  const input = buildRuleInput('W12:00 R12:00', { profile: { ruleSet: 'GB' } });

  expect(countInfringements(input, 'dailyDuty')).toBe(0);
});

const GB = { profile: { ruleSet: 'GB' } };

test.each([
  ['D9:59', 'dailyDriving', 0],
  ['D10:00', 'dailyDriving', 0],
  ['D10:01', 'dailyDriving', 1],
  ['D1:00 W9:59', 'dailyDuty', 0],
  ['D1:00 W10:00', 'dailyDuty', 0],
  ['D1:00 W10:01', 'dailyDuty', 1],
])('%s against %s gives %i infringements', (log, limitKey, expected) => {
  expect(countInfringements(buildRuleInput(log, GB), limitKey)).toBe(expected);
});

test('duty that spans the end of a day starts the next day there', () => {
  expect(getRemainingTime(buildRuleInput('D5:00 R18:00 D3:00', GB), 'dailyDriving')).toBe('8:00');
});

test('dueAt allows for the end of the day', () => {
  expect(getDueAt(buildRuleInput('D5:00 R18:00 D0:30', GB), 'dailyDriving')).toBe(
    '2027-01-05T16:00Z',
  );
});

test('the duty row also gives the time left with availability counted', () => {
  const countdown = getCountdown(buildRuleInput('D5:00 A2:00', GB), 'dailyDuty');

  expect(countdown).toMatchObject({ remainingMin: 360, remainingWithAvailabilityMin: 240 });
});

test('hours before a change of rule set produce no infringement', () => {
  const profile = { ruleSetChangedAt: Date.parse('2027-01-04T20:00Z') };

  expect(findInfringements(buildRuleInput('D9:00 R15:00 D1:00', { profile }))).toEqual([]);
});

test('a limit reached in the next day clears at the end of that day', () => {
  const { clearsAt } = getCountdown(buildRuleInput('D2:00 R21:00 D0:00', GB), 'dailyDriving');

  expect(formatInstant(clearsAt)).toBe('2027-01-06T06:00Z');
});

test('a summary in progress when a day ends counts in the next day', () => {
  const summaries = [
    buildSummary('2027-01-04', { restEnd: '10:00', driveMin: 240 }),
    buildSummary('2027-01-05', { driveMin: 210 }),
  ];
  const input = buildRuleInput('D0:00', { ...GB, summaries, start: '2027-01-05T13:00Z' });

  expect(getRemainingTime(input, 'dailyDriving')).toBe('6:30');
});
