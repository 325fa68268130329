import { buildRuleInput, buildSummary } from '../../dev/testing/buildRuleInput';
import { getRemainingTime } from '../../dev/testing/ruleQueries';
import { evaluateRules } from '../evaluateRules';
import { findInfringements } from '../findInfringements';

const MONDAY_SUMMARY = buildSummary('2027-01-04', { driveMin: 240, workMin: 60 });

function buildInput(summaries, log, start) {
  return buildRuleInput(log, { summaries, start });
}

test('summaries count towards the weekly totals', () => {
  const input = buildInput([MONDAY_SUMMARY], 'D1:00', '2027-01-05T07:00Z');

  expect(getRemainingTime(input, 'weeklyDriving')).toBe('51:00');
  expect(getRemainingTime(input, 'weeklyWork')).toBe('54:00');
});

test('a summary with 10 hours of driving uses an extension', () => {
  const input = buildInput(
    [buildSummary('2027-01-04', { driveMin: 600 })],
    '',
    '2027-01-05T07:00Z',
  );

  expect(evaluateRules(input).remainingExtensionCount).toBe(1);
});

test('a summary produces no break infringement', () => {
  const summary = buildSummary('2027-01-04', { driveMin: 540, workMin: 120 });

  expect(findInfringements(buildInput([summary], 'W1:00', '2027-01-05T07:00Z'))).toEqual([]);
});

test.each([
  ['2027-01-04T12:00Z', '5:00'],
  ['2027-01-05T02:00Z', '5:00'],
  ['2027-01-05T06:00Z', '9:00'],
])('after a summary of 4 hours, driving 1 hour from %s leaves %s', (start, expected) => {
  expect(getRemainingTime(buildInput([MONDAY_SUMMARY], 'D1:00', start), 'dailyDriving')).toBe(
    expected,
  );
});

test('a recorded 9 hour rest ends the shift of a summary', () => {
  const input = buildInput([MONDAY_SUMMARY], 'R9:00 D1:00', '2027-01-04T12:00Z');

  expect(getRemainingTime(input, 'dailyDriving')).toBe('9:00');
});

test.each([
  [null, '0:30'],
  [90, '3:00'],
])('driveSinceBreakMin of %s leaves %s of continuous driving', (driveSinceBreakMin, expected) => {
  const input = buildInput([{ ...MONDAY_SUMMARY, driveSinceBreakMin }], '', '2027-01-04T12:00Z');

  expect(getRemainingTime(input, 'continuousDriving')).toBe(expected);
});

test('all other work of a summary counts as work since its break', () => {
  const summary = { ...MONDAY_SUMMARY, workMin: 200, driveSinceBreakMin: 60, breakMin: 45 };

  expect(getRemainingTime(buildInput([summary], '', '2027-01-04T15:00Z'), 'workBreak')).toBe(
    '1:40',
  );
});

test('hadReducedRest uses a reduction, on the first summary too', () => {
  const summaries = ['2027-01-04', '2027-01-05'].map((date) =>
    buildSummary(date, { driveMin: 240, hadReducedRest: true }),
  );

  expect(
    evaluateRules(buildInput(summaries, '', '2027-01-05T12:00Z')).remainingReducedRestCount,
  ).toBe(1);
});

test('totals of over 13 hours use a reduction although none is declared', () => {
  const summary = { ...MONDAY_SUMMARY, availMin: 540 };

  expect(
    evaluateRules(buildInput([summary], 'W1:00', '2027-01-05T08:00Z')).remainingReducedRestCount,
  ).toBe(2);
});

test('totals that run past the end of the week count in the later week', () => {
  const summary = buildSummary('2027-01-10', { restEnd: '20:00', driveMin: 300 });

  expect(getRemainingTime(buildInput([summary], '', '2027-01-11T12:00Z'), 'weeklyDriving')).toBe(
    '51:00',
  );
});

test('entries that run past 24 hours form their own shift after room for a daily rest', () => {
  expect(
    getRemainingTime(buildInput([MONDAY_SUMMARY], 'D3:00', '2027-01-05T05:00Z'), 'dailyDriving'),
  ).toBe('7:00');
});

test('unbroken entries stay overdue past 24 hours', () => {
  expect(
    getRemainingTime(buildInput([MONDAY_SUMMARY], 'A19:00', '2027-01-04T12:00Z'), 'dailyRest'),
  ).toBe('-10:00');
});

test('a summary whose shift continues past midnight counts as night work', () => {
  const summary = buildSummary('2027-01-04', { restEnd: '14:30', driveMin: 480, workMin: 80 });

  expect(getRemainingTime(buildInput([summary], 'W0:00', '2027-01-05T04:10Z'), 'nightWork')).toBe(
    '0:40',
  );
});
