import { buildLeaveDays, buildRuleInput, buildSummary } from '../../dev/testing/buildRuleInput';
import { countInfringements, getRemainingTime } from '../../dev/testing/ruleQueries';
import { evaluateRules } from '../evaluateRules';
import { getReferencePeriod } from './referencePeriod';

test('a leave week is not counted twice in the average', () => {
  const input = buildRuleInput(
    '4x(W6:00 R0:45 W6:00 R11:15) R72:00 R168:00 14x(4x(W6:00 R0:45 W6:00 R11:15) R72:00) 4x(W6:00 R0:45 W6:00 R11:15)',
    { leave: buildLeaveDays('2027-01-11', '2027-01-15') },
  );

  expect(evaluateRules(input).averageWorkMin).toBe(2880);
  expect(getRemainingTime(input, 'averageWork')).toBe('0:00');
});

test('a single leave day is credited 8 hours', () => {
  const input = buildRuleInput('4x(W5:00 R0:45 W5:00 R13:15) R30:00', {
    leave: buildLeaveDays('2027-01-08'),
  });

  expect(evaluateRules(input).averageWorkMin).toBe(2880);
});

test('weekdays before the first record are credited 9:36 each', () => {
  const input = buildRuleInput('W1:00', { start: '2027-01-07T06:00Z' });

  expect(evaluateRules(input).averageWorkMin).toBe(3 * 576 + 60);
});

test('weeks before the first record leave the divisor', () => {
  const input = buildRuleInput('W1:00', { start: '2027-04-19T06:00Z' });

  expect(getRemainingTime(input, 'averageWork')).toBe('95:00');
});

test('a summary flagged as leave is credited once beside its LeaveDay', () => {
  const input = buildRuleInput('W1:00 R48:00', {
    summaries: [buildSummary('2027-01-05', { isLeave: true })],
    leave: [{ date: '2027-01-05', creditMin: 300 }],
  });

  expect(evaluateRules(input).averageWorkMin).toBe(360);
});

test.each([
  ['12:00', 0],
  ['12:01', 1],
])('36 hours and %s in the only counted week give %i infringements', (work, expected) => {
  const input = buildRuleInput(`3x(W12:00 R12:00) W${work}`, { start: '2027-04-26T06:00Z' });

  expect(countInfringements(input, 'averageWork')).toBe(expected);
});

test.each([
  ['2026-12-07', 17, '2027-01-09', '2026-12-07', '2027-04-05'],
  ['2026-12-07', 17, '2027-08-02', '2027-08-02', '2027-12-06'],
  ['2026-12-07', 26, '2027-08-02', '2027-06-07', '2027-12-06'],
  ['2027-01-04', 17, '2027-05-03', '2027-05-03', '2027-08-30'],
  ['2027-01-04', 17, '2027-01-03', '2026-09-07', '2027-01-04'],
])(
  'from %s by %i weeks, %s lies in %s to %s',
  (refPeriodStart, refPeriodWeeks, date, startDate, endDate) => {
    expect(getReferencePeriod({ refPeriodStart, refPeriodWeeks }, date)).toEqual({
      startDate,
      endDate,
    });
  },
);
