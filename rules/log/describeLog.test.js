import { DRIVE, REST } from '../../constants/modes';
import { buildRuleInput, buildSummary } from '../../dev/testing/buildRuleInput';
import { NINE_HOUR_DAY } from '../../dev/testing/shiftPatterns';
import { addDays } from '../../utils/calendarDate';
import { SUMMARY } from '../timeline/segment';
import { describeLog } from './describeLog';

function describeDates(log, fromDate, toDate, options) {
  return describeLog({ ...buildRuleInput(log, options), fromDate, toDate });
}

function listRestTypes(log) {
  const items = describeDates(log, '2027-01-04', '2027-01-17').days.flatMap((day) => day.items);
  return [...new Set(items)].filter(({ mode }) => mode === REST).map(({ restType }) => restType);
}

test.each([
  ['D1:00 R0:14 D1:00', ['shortBreak']],
  ['D1:00 R0:45 D1:00', ['break']],
  ['D1:00 R0:15 D1:00 R0:30 D1:00', ['breakFirstPart', 'breakSecondPart']],
  ['D1:00 R11:00 D1:00', ['dailyRest']],
  ['D1:00 R10:00 D1:00', ['reducedDailyRest']],
  ['A14:00 R12:00 D1:00', ['reducedDailyRest']],
  ['A16:00 R12:00 D1:00', ['lateDailyRest']],
  ['D1:00 R3:00 D1:00 R9:00 D1:00', ['splitRestFirstPart', 'splitDailyRest']],
  ['D1:00 R30:00 D1:00', ['reducedWeeklyRest']],
  ['D1:00 R45:00 D1:00', ['weeklyRest']],
])('labels the rests of %s as %j', (log, expected) => {
  expect(listRestTypes(log)).toEqual(expected);
});

test('a rest carries the compensation that it pays', () => {
  const [day] = describeDates('R40:00 W4:00 R16:00 W1:00', '2027-01-06', '2027-01-06').days;

  expect(day.items.find(({ mode }) => mode === REST).compensationMin).toBe(300);
});

test('an entry across midnight is divided between the totals of both days', () => {
  const { days } = describeDates('D3:00', '2027-01-04', '2027-01-05', {
    start: '2027-01-04T23:00Z',
  });

  expect(days.map((day) => day.totals.DRIVE)).toEqual([60, 120]);
});

test.each([
  ['2027-03-28', 23],
  ['2027-10-31', 25],
])('%s holds %i hours of rest', (date, hourCount) => {
  const [day] = describeDates('R72:00', date, date, { start: addDays(date, -1) }).days;

  expect(day.totals.REST).toBe(hourCount * 60);
});

test('week totals cover the whole fixed week when the dates start mid-week', () => {
  const { weeks } = describeDates(`3x(${NINE_HOUR_DAY})`, '2027-01-06', '2027-01-06');

  expect(weeks).toMatchObject([{ startDate: '2027-01-04', driveMin: 27 * 60 }]);
});

test('consecutive summaries leave no gap', () => {
  const summaries = ['2027-01-04', '2027-01-05'].map((date) =>
    buildSummary(date, { driveMin: 300 }),
  );

  const { days } = describeDates('D1:00', '2027-01-04', '2027-01-06', {
    summaries,
    start: '2027-01-06T08:00Z',
  });

  expect(days.flatMap((day) => day.items.map(({ mode }) => mode))).toEqual([
    SUMMARY,
    SUMMARY,
    DRIVE,
  ]);
});

test('an infringement is listed on the day on which it occurred', () => {
  const { days } = describeDates(`${NINE_HOUR_DAY} D5:00`, '2027-01-04', '2027-01-05');

  expect(days.map((day) => day.infringements.length)).toEqual([0, 1]);
});
