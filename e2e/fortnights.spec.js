// Four drivers' fortnights, lived through the screens.
import { expect } from '@playwright/test';

import { test } from './fixtures';

test.describe.configure({ timeout: 600_000 });

async function expectNoInfringement(app) {
  await app.pressButtons('Export');
  const report = await app.shareFile('Share PDF report');
  expect(report.text.match(/Possible infringements.*?<\/section>/s)[0]).toContain('None found.');
}

test('a tramper with reduced rests and a short weekend', async ({ app }) => {
  const shift = 'W0:30 D4:00 R1:00 D4:00';
  await app.completeSetup();

  await app.recordActivities(
    `2x(W0:30 2x(D4:30 R0:45) D1:00 A2:00 R10:00) ${shift} A5:00 R9:30 W0:00`,
  );
  await expect(app.getButton('10h days left: 0')).toBeVisible();
  await expect(app.getButton('9h rests left: 0')).toBeVisible();
  await expect(app.getRemaining('dailyRest')).toHaveText('13:00');

  await app.recordActivities(`2x(${shift} R14:30) ${shift} R38:30 W0:00`);
  await app.relaunchApp();
  await expect(app.getButton('Owe 6:30 by 31 Jan')).toBeVisible();
  await expect(app.getRemaining('fortnightDriving')).toHaveText('38:00');

  await app.recordActivities(`4x(${shift} R14:30) W0:30 D4:00 R1:00 D2:00 R1:00`);
  expect(await app.listDeliveredTitles()).toContain('Fortnight driving limit in 15 min');
  await expect(app.getElement('ring-card')).toContainText('Drive again at Mon 00:00');

  await app.recordActivities('R63:30 W0:10');
  await expect(app.getButton(/^Owe/)).toHaveCount(0);
  await expectNoInfringement(app);
});

for (const [season, time, dayTag, weeklyRemaining] of [
  ['spring', '2027-03-22T21:00Z', '23 h day', '49:30'],
  ['autumn', '2027-10-25T21:00Z', '25 h day', '50:30'],
]) {
  test(`a night trunker across Sunday midnight and the ${season} clock change`, async ({ app }) => {
    const shift = 'W0:30 D4:00 R0:45 D4:00 W0:15';
    const wednesdayToSunday = `4x(${shift} R14:30) ${shift}`;
    await app.completeSetup({ time });

    await app.recordActivities(`R48:00 ${wednesdayToSunday}`);
    await expect(app.getRemaining('nightWork')).toHaveText('1:15');
    await expect(app.getRemaining('weeklyDriving')).toHaveText(weeklyRemaining);
    await expect(app.getRemaining('fortnightDriving')).toHaveText('50:00');

    await app.pressButtons('Log');
    await expect(app.getText(dayTag)).toBeVisible();
    await app.pressButtons('Back');

    await app.recordActivities(`R62:30 ${wednesdayToSunday} R62:30`);
    await expect(app.getElement('ring-card')).toContainText('Fully rested');
    await expectNoInfringement(app);
  });
}

test('a multi-drop GB van driver with 60 entries a day', async ({ app }) => {
  const round = 'W0:15 29x(D0:12 W0:08)';
  const week = `4x(${round} R14:05) ${round}`;
  await app.completeSetup({ ruleSet: 'GB domestic' });

  await app.recordActivities(`${week} R62:05 ${week}`);
  await expect(app.getRemaining('dailyDuty')).toHaveText('1:05');
  await expect(app.getRemaining('dailyDriving')).toHaveText('4:12');
  expect(await app.listDeliveredTitles()).toEqual([]);

  await app.pressButtons('Log');
  await expect(app.getElement('week-2027-01-11')).toContainText('Driving29:00Working time49:35');
  await app.pressButtons('Back');
  await expectNoInfringement(app);
});

test('a driver who starts on Thursday, forgets taps and moves to a new phone', async ({
  app,
  secondApp,
}) => {
  const day = 'W0:30 D4:00 R1:00 D3:00 R15:30';
  await app.completeSetup({ time: '2027-01-07T12:00Z', lastButton: 'Enter week so far' });
  await app.fillFields({ 'Weekly rest start time': '1800', 'Weekly rest end time': '0600' });
  for (const label of ['Mon 4 Jan', 'Tue 5 Jan', 'Wed 6 Jan']) {
    await app.fillSheetDay(label, { Driving: '8', 'Other work': '1' });
  }
  await app.fillSheetDay('Today', {
    Driving: '4.30',
    'Breaks so far': '045',
    'Driving since last full break': '1',
  });
  await app.saveSheet();
  await expect(app.getRemaining('continuousDriving')).toHaveText('3:30');
  await expect(app.getRemaining('weeklyRest')).toHaveText('66:00');

  await app.recordActivities('D18:00');
  await app.pressButtons('Answer');
  await app.fillFields({ 'Finish time': '15' });
  await app.pressButtons('Save');
  await expect(app.getRemaining('weeklyDriving')).toHaveText('24:30');

  await app.recordActivities('D4:40 R0:00');
  await app.pressButtons('Started earlier?', '15 minutes earlier');
  await expect(app.getRemaining('continuousDriving')).toHaveText('0:05');

  await app.recordActivities(`R67:20 5x(${day}) R48:00 D1:00`);
  await app.pressButtons('Export');
  const backup = await app.shareFile('Share backup file');

  await secondApp.openFreshInstall('2027-01-19T06:00Z');
  await secondApp.pickBackup(backup.text);
  await secondApp.pressButtons('Restore');
  await secondApp.fillFields({ 'Finish time': '10' });
  await secondApp.pressButtons('Save and restore', 'Done', 'Continue');
  await secondApp.recordActivities(`2x(${day})`);
  await expect(secondApp.getRemaining('fortnightDriving')).toHaveText('37:00');
  await expectNoInfringement(secondApp);
});
