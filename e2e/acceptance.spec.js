import { expect } from '@playwright/test';

import { DRIVE, REST, WORK } from '../constants/modes';
import { SAMPLE_LOGS } from '../dev/sampleLogs';
import { TEN_HOUR_DAY } from '../dev/testing/shiftPatterns';
import { test } from './fixtures';

test('1: a fresh EU install shows 4:30 of continuous driving and an empty log', async ({ app }) => {
  await app.completeSetup();
  await expect(app.getRemaining('continuousDriving')).toHaveText('4:30');

  await app.pressButtons('Log');
  await expect(app.getText('No activity yet')).toBeVisible();
});

test('2: the break alert fires at 4:15 of driving', async ({ app }) => {
  await app.completeSetup();
  await app.recordActivities('D4:14:55');
  expect(await app.listDeliveredTitles()).toEqual(['Break due in 30 min']);

  await app.advanceClock('0:00:05');

  const { delivered, ongoing } = await app.callControl('getStatus');
  expect(delivered.at(-1)).toMatchObject({
    title: 'Break due in 15 min',
    body: 'Stop by 10:30 and take 45 min.',
  });
  expect(ongoing.text.title).toBe('Break by 10:30');
});

test('3: breaks of 15 then 30 minutes reset continuous driving', async ({ app }) => {
  await app.completeSetup();

  await app.recordActivities('D2:00 R0:15 D2:00 R0:30');

  await expect(app.getRemaining('continuousDriving')).toHaveText('4:30');
});

test('4: one 30 minute break leaves 0:30, also after a relaunch', async ({ app }) => {
  await app.completeSetup();

  await app.recordActivities('D2:00 R0:30 D2:00');
  await app.relaunchApp();

  await expect(app.getRemaining('continuousDriving')).toHaveText('0:30');
});

const TWO_EXTENDED_DAYS = {
  async taps(app) {
    await app.completeSetup();
    await app.recordActivities(`2x(${TEN_HOUR_DAY})`);
  },
  async sheet(app) {
    await app.completeSetup({ time: '2027-01-06T05:00Z', lastButton: 'Enter week so far' });
    await app.fillSheetDay('Mon 4 Jan', { Driving: '10' });
    await app.fillSheetDay('Tue 5 Jan', { Driving: '10', 'Shift ended': '1730' });
    await app.saveSheet();
  },
  async editor(app) {
    await app.completeSetup({ time: '2027-01-06T05:00Z' });
    await app.addEntry(DRIVE, '2027-01-04 06:00', '2027-01-04 16:00');
    await app.addEntry(DRIVE, '2027-01-05 06:00', '2027-01-05 16:00');
  },
};

for (const [method, enterHours] of Object.entries(TWO_EXTENDED_DAYS)) {
  test(`5: two 10 hour days leave no extension and a 9 hour limit (${method})`, async ({ app }) => {
    await enterHours(app);

    await expect(app.getButton('10h days left: 0')).toBeVisible();
    await expect(app.getRemaining('dailyDriving')).toHaveText('9:00');
  });
}

const THIRTY_HOUR_REST = {
  async taps(app) {
    await app.completeSetup({ time: '2027-01-09T06:00Z' });
    await app.recordActivities('R30:00 W0:10');
  },
  async sheet(app) {
    await app.completeSetup({ time: '2027-01-11T06:00Z', lastButton: 'Enter week so far' });
    await app.pickDate('Weekly rest start date', '2027-01-10');
    await app.fillFields({ 'Weekly rest start time': '0', 'Weekly rest end time': '6' });
    await app.saveSheet();
  },
  async editor(app) {
    await app.completeSetup({ time: '2027-01-10T12:00Z' });
    await app.addEntry(REST, '2027-01-09 06:00', '2027-01-10 12:00');
  },
};

for (const [method, enterHours] of Object.entries(THIRTY_HOUR_REST)) {
  test(`6: a 30 hour weekly rest owes 15 hours in three weeks (${method})`, async ({ app }) => {
    await enterHours(app);

    await expect(app.getButton('Owe 15:00 by 31 Jan')).toBeVisible();
  });
}

test('7: a break that would overlap driving is rejected', async ({ app }) => {
  await app.completeSetup({ time: '2027-01-04T14:00Z' });
  await app.recordActivities('D0:45 R0:45 W0:10');

  await app.pressButtons('Log', /^Break, 14:45/);
  await app.fillFields({ 'Start time': '14:30' });
  await app.pressButtons('Save');

  await expect(app.page.getByRole('alert')).toHaveText('Overlaps 14:00–14:45 driving');
});

test('8: deleting half of a split drive lowers the weekly total by 1:30', async ({ app }) => {
  await app.completeSetup();
  await app.recordActivities('D3:00 R0:10');
  await expect(app.getRemaining('weeklyDriving')).toHaveText('53:00');

  await app.pressButtons(
    'Log',
    /^Driving, 06:00/,
    'Split',
    'Split here',
    /^Driving, 07:30/,
    'Delete',
  );
  await app.getText('Not recorded').waitFor();
  await app.pressButtons('Back');

  await expect(app.getRemaining('weeklyDriving')).toHaveText('54:30');
});

const GB_SETUP = { ruleSet: 'GB domestic', time: '2027-01-04T16:30Z' };
const DOMESTIC_DUTY = {
  async taps(app) {
    await app.completeSetup(GB_SETUP);
    await app.recordActivities('D6:00 W4:30');
  },
  async sheet(app) {
    await app.completeSetup({ ...GB_SETUP, lastButton: 'Enter week so far' });
    await app.fillSheetDay('Today', { Driving: '6', 'Other work': '4h30' });
    await app.saveSheet();
  },
  async editor(app) {
    await app.completeSetup(GB_SETUP);
    await app.addEntry(DRIVE, '2027-01-04 06:00', '2027-01-04 12:00');
    await app.addEntry(WORK, '2027-01-04 12:00', '2027-01-04 16:30');
  },
};

for (const [method, enterHours] of Object.entries(DOMESTIC_DUTY)) {
  test(`9: GB duty of 10:30 leaves 0:30 (${method})`, async ({ app }) => {
    await enterHours(app);

    await expect(app.getRemaining('dailyDuty')).toHaveText('0:30');
  });
}

test('10: a 3 hour trip with 1 hour of daily driving left runs out', async ({ app }) => {
  await app.completeSetup();
  await app.recordActivities('D4:30 R0:45 D4:30 R0:45');

  await app.pressButtons('Plan');
  await app.fillFields({ 'Driving needed': '3' });

  await expect(app.getElement('plan-summary')).toContainText(
    'Runs out at 17:30: daily driving limit reached with 2:00 leftRest needed9:00ResumeTue 02:30',
  );
});

test('11: the 28-day report has 28 strips, daily totals and weekly sums', async ({ app }) => {
  await app.openSample(SAMPLE_LOGS['Mid-shift']);
  await app.pressButtons('Export');

  const file = await app.shareFile('Share PDF report');
  const report = await app.page.context().newPage();
  await report.setContent(file.text);

  expect(file.name).toContain('hourhaul-2026-12-17-to-2027-01-13.pdf');
  await expect(report.locator('svg.strip')).toHaveCount(28);
  await expect(report.locator('tr.day').last()).toContainText(/5:50\s*1:05\s*–\s*7:00/);
  await expect(
    report.getByRole('row', { name: 'Mon 11 Jan – Sun 17 Jan 23:45 64:55 27:50' }),
  ).toBeVisible();
});

test('12: a backup restores the entries and the profile on a new install', async ({
  app,
  secondApp,
}) => {
  await app.openSample({ ...SAMPLE_LOGS['Mid-shift'], profile: { ruleSet: 'AETR' } });
  await app.pressButtons('Export');
  const backup = await app.shareFile('Share backup file');

  await secondApp.openFreshInstall('2027-01-13T13:55Z');
  await secondApp.pickBackup(backup.text);
  await secondApp.pressButtons('Restore', 'Done', 'Continue', 'Export');

  expect(await secondApp.shareFile('Share backup file')).toEqual(backup);
});

test('12: a corrupted backup leaves the data unchanged', async ({ app }) => {
  await app.openSample(SAMPLE_LOGS['Mid-shift']);
  await app.pressButtons('Export');
  const backup = await app.shareFile('Share backup file');

  await app.pickBackup(backup.text.slice(0, -100));
  await expect(app.getText('Backup unreadable, nothing changed')).toBeVisible();

  await app.pressButtons('Close');
  expect(await app.shareFile('Share backup file')).toEqual(backup);
});
