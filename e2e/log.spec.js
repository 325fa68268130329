import { expect } from '@playwright/test';

import { SAMPLE_LOGS } from '../dev/sampleLogs';
import { test } from './fixtures';

test('a long press and drag moves a shared edge to an exact minute', async ({ app }) => {
  await app.openSample(SAMPLE_LOGS['Mid-shift']);
  await app.pressButtons('Log');

  const touch = await app.touchStrip('2027-01-13', '9:50');
  await expect(app.getElement('drag-time')).toHaveText('09:50');
  await touch.moveFinger(21, 0);
  await expect(app.getElement('drag-time')).toHaveText('09:57');
  await touch.liftFinger();

  await expect(app.getButton(/^Break, 09:05–09:57/)).toBeVisible();
  await expect(app.getButton(/^Driving, 09:57–11:35/)).toBeVisible();
});

test('a swipe that starts on a strip scrolls the list', async ({ app }) => {
  await app.openSample(SAMPLE_LOGS['Mid-shift']);
  await app.pressButtons('Log');

  const touch = await app.touchStrip('2027-01-13', '9:50');
  await touch.moveFinger(0, -180);
  await touch.liftFinger();

  await expect(app.getText('This week')).not.toBeInViewport();
  await expect(app.getButton('Undo')).toHaveCount(0);
});

test('scrolling pages back to the first recorded day', async ({ app }) => {
  await app.openSample({ dayCount: 100 });
  await app.pressButtons('Log');

  await expect(async () => {
    await app.getElement('log-list').hover();
    await app.page.mouse.wheel(0, 3000);
    await expect(app.getElement('day-2026-10-06')).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [100] });
});

test('closing the sheet keeps what was typed', async ({ app }) => {
  await app.completeSetup({ time: '2027-01-07T12:00Z', lastButton: 'Enter week so far' });
  await app.fillSheetDay('Today', { Driving: '3:30' });

  await app.pressButtons('Close');
  await app.getButton('Save week').waitFor({ state: 'detached' });
  await app.pressButtons('Log', 'Week so far', /^Today/);

  await expect(app.getControl('textbox', 'Driving')).toHaveValue('3:30');
});

test('a sheet error scrolls its field into view', async ({ app }) => {
  await app.completeSetup({ time: '2027-01-14T12:00Z', lastButton: 'Enter week so far' });
  await app.fillSheetDay('Mon 4 Jan', { Driving: '8' });
  await app.fillSheetDay('Today', { Driving: '1' });

  await app.pressButtons('Save week');

  await expect(app.getControl('textbox', 'Shift ended')).toBeInViewport();
});
