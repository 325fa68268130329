import { screen } from '@testing-library/react-native';

import { readStoredRecords } from '../../dev/testing/createTestServices';
import { pressButtons, pressControl, renderApp } from '../../dev/testing/renderApp';

const REFUSED = { switches: { notifications: false, exactAlarms: false } };

test('the defaults take five taps', async () => {
  const services = await renderApp(null);

  await pressButtons('I understand', 'Continue', 'Continue', 'Continue', 'Start now');

  expect((await readStoredRecords(services)).profile).toMatchObject({
    ruleSet: 'EU',
    timeZone: 'Europe/London',
    weekStartDay: 1,
    refPeriodStart: '2026-12-07',
    refPeriodWeeks: 17,
    alertLeadMinutes: [30, 15],
  });
});

test('GB domestic hides the van toggle', async () => {
  await renderApp(null);
  await pressButtons('I understand');

  await pressControl('radio', /^GB domestic/);

  expect(screen.queryByRole('switch')).toBeNull();
});

test('skipped permissions each leave a dashboard banner', async () => {
  await renderApp(null, REFUSED);

  await pressButtons('I understand', 'Continue', 'Continue', 'Skip for now', 'Start now');

  expect(screen.getByText(/^Notifications are off/)).toBeOnTheScreen();
  expect(screen.getByText(/^Exact alarms are off/)).toBeOnTheScreen();
});

test('a platform without the exact alarm setting never mentions it', async () => {
  await renderApp(null, { hasExactAlarmSetting: false });

  await pressButtons('I understand', 'Continue', 'Continue');

  expect(screen.queryByText(/exact alarms/i)).toBeNull();
});
