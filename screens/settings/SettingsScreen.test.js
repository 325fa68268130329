import { screen } from '@testing-library/react-native';

import { buildLeaveDays, buildRuleInput, buildSummary } from '../../dev/testing/buildRuleInput';
import { readStoredRecords } from '../../dev/testing/createTestServices';
import { pressButtons, pressControl, renderApp, typeText } from '../../dev/testing/renderApp';

async function openSettings(options) {
  const services = await renderApp(buildRuleInput('D2:00', options));
  await pressButtons('Settings');
  return services;
}

test('a change of rule set recalculates the dashboard', async () => {
  await openSettings();
  await pressButtons(/Rule set/);
  await pressControl('radio', /^GB domestic/);

  await pressButtons('Save', 'Back');

  expect(screen.getByTestId('remaining-dailyDuty')).toHaveTextContent('9:00');
});

test('the weekly rows say when the week does not start on Monday', async () => {
  await openSettings();
  await pressButtons(/Week starts/);
  await pressControl('radio', /^Sunday/);

  await pressButtons('Save', 'Back');

  expect(screen.getAllByText(/not the legal Monday week/)).toHaveLength(3);
});

test('the home zone is found despite case and accents', async () => {
  const services = await openSettings();
  await pressButtons(/Home time zone/);
  await typeText('Search for a city', ' ZÜRICH');

  await pressControl('radio', /^Zurich/);

  expect((await readStoredRecords(services)).profile.timeZone).toBe('Europe/Zurich');
});

test('the last lead time cannot be cleared', async () => {
  const services = await openSettings();
  await pressButtons(/Warn me/);
  await pressControl('checkbox', /^30 min/);
  await pressControl('checkbox', /^15 min/);

  await pressButtons('Save');

  expect((await readStoredRecords(services)).profile.alertLeadMinutes).toEqual([15]);
});

test('the test alert uses the alarm sound', async () => {
  const { alertScheduler } = await openSettings();

  await pressButtons(/Send a test alert/);

  expect(alertScheduler.state.delivered).toMatchObject([{ title: 'Test alert', sound: 'ALARM' }]);
});

test('a range of leave skips the weekend', async () => {
  const services = await openSettings();
  services.datePicker.openDialog.mockImplementation(({ onSelect }) => onSelect('2027-01-10'));

  await pressButtons(/Leave days/, 'Add leave', /^Last day/, 'Save');

  expect((await readStoredRecords(services)).leave).toEqual(
    buildLeaveDays('2027-01-04', '2027-01-08'),
  );
});

test('the credit of a leave day can be changed', async () => {
  const services = await openSettings({ leave: buildLeaveDays('2027-01-05') });
  await pressButtons(/Leave days/, /Tue 5 Jan/);
  await typeText('Hours credited a day', '936');

  await pressButtons('Save');

  expect((await readStoredRecords(services)).leave).toEqual([
    { date: '2027-01-05', creditMin: 576 },
  ]);
});

test('leave that was entered in the sheet can be removed', async () => {
  await openSettings({ summaries: [buildSummary('2027-01-01', { isLeave: true })] });

  await pressButtons(/Leave days/, /Fri 1 Jan/, 'Remove');

  expect(screen.getByText('No leave marked')).toBeOnTheScreen();
});
