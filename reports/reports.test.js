import Papa from 'papaparse';

import { buildLeaveDays, buildRuleInput, buildSummary } from '../dev/testing/buildRuleInput';
import { getCountdown } from '../dev/testing/ruleQueries';
import { describeLog } from '../rules/log/describeLog';
import { sumBy } from '../utils/array';
import { buildCsv } from './buildCsv';
import { buildReportHtml } from './pdf/buildReportHtml';

function buildReport(input, fromDate = '2027-01-04', toDate = '2027-01-10') {
  return {
    log: describeLog({ ...input, fromDate, toDate }),
    profile: input.profile,
    now: input.now,
  };
}

function parseCsv(report) {
  return Papa.parse(buildCsv(report), { header: true }).data;
}

function getReportText(report) {
  return buildReportHtml(report)
    .replace(/<[^>]+>/g, ' ')
    .replace(/\s+/g, ' ');
}

test('the PDF, the CSV, the Log and the dashboard agree on a week of driving', () => {
  const input = buildRuleInput('D4:10:20 R0:45 D3:20:50 R15:00 D2:00:55 W1:00', {
    start: '2027-01-05T20:00Z',
    summaries: [buildSummary('2027-01-04', { driveMin: 300 })],
  });
  const report = buildReport(input);
  const expectedMin = 14 * 60 + 32;

  expect(56 * 60 - getCountdown(input, 'weeklyDriving').remainingMin).toBe(expectedMin);
  expect(report.log.weeks[0].driveMin).toBe(expectedMin);
  expect(Math.floor(sumBy(parseCsv(report), (row) => Number(row['Driving minutes'])))).toBe(
    expectedMin,
  );
  expect(getReportText(report)).toContain('Mon 4 Jan – Sun 10 Jan 14:32 14:32 15:32');
});

describe('the CSV', () => {
  test('has one row per entry, summary and leave day', () => {
    const input = buildRuleInput('D2:00 R40:00', {
      start: '2027-01-05T06:00Z',
      summaries: [buildSummary('2027-01-04', { driveMin: 300 })],
      leave: buildLeaveDays('2027-01-06'),
    });

    expect(parseCsv(buildReport(input)).map((row) => row.Record)).toEqual([
      'Summary',
      'Entry',
      'Entry',
      'Leave',
    ]);
  });

  test('gives local and UTC times', () => {
    const report = buildReport(
      buildRuleInput('D2:00', { start: '2027-07-05T06:00Z' }),
      '2027-07-05',
      '2027-07-05',
    );

    expect(parseCsv(report)[0]).toMatchObject({
      'Start (local)': '2027-07-05 07:00:00',
      'Start (UTC)': '2027-07-05 06:00:00',
    });
  });

  test('clips an entry to the period', () => {
    const report = buildReport(buildRuleInput('D3:00', { start: '2027-01-03T23:00Z' }));

    expect(parseCsv(report)).toMatchObject([{ 'Driving minutes': '120' }]);
  });

  test('keeps a name that looks like a formula as text', () => {
    const report = buildReport(buildRuleInput('D1:00', { profile: { driverName: '=1+1,"x"' } }));

    expect(parseCsv(report)[0].Driver).toBe('\'=1+1,"x"');
  });

  test('starts with a byte order mark for Excel', () => {
    expect(buildCsv(buildReport(buildRuleInput('D1:00')))).toMatch(/^\uFEFFDate,Record,/);
  });
});

describe('the PDF', () => {
  test('escapes the driver name', () => {
    const report = buildReport(
      buildRuleInput('D1:00', { profile: { driverName: '<b>A & B</b>' } }),
    );

    expect(buildReportHtml(report)).toContain('&lt;b&gt;A &amp; B&lt;/b&gt;');
  });

  test('lists a reduced weekly rest with its compensation', () => {
    expect(getReportText(buildReport(buildRuleInput('R30:00 W1:00')))).toContain(
      '30:00 Reduced Owes 15:00 by 31 Jan',
    );
  });

  test('lists a possible infringement', () => {
    expect(getReportText(buildReport(buildRuleInput('D4:40')))).toContain(
      'Mon 4 Jan, 10:30 Continuous driving Break 0:10 late',
    );
  });

  test('omits weekly rests and the 56 and 90 hour limits under GB rules', () => {
    const report = buildReport(buildRuleInput('R30:00 D1:00', { profile: { ruleSet: 'GB' } }));

    expect(getReportText(report)).not.toMatch(/Weekly rest|of 56|Fortnight/);
  });
});
