import { screen } from '@testing-library/react-native';

import { MINUTE_MS } from '../../constants/time';
import { buildLeaveDays, buildRuleInput } from '../../dev/testing/buildRuleInput';
import {
  readStoredLog,
  readStoredRecords,
  suppressWarnings,
} from '../../dev/testing/createTestServices';
import {
  performAction,
  pressButtons,
  pressControl,
  renderApp,
  renderWithServices,
  typeText,
} from '../../dev/testing/renderApp';
import { REDUCED_REST_DAY } from '../../dev/testing/shiftPatterns';
import { colors } from '../../styles/colors';

const GB = { ruleSet: 'GB' };

afterEach(() => jest.useRealTimers());

function enableFakeTimeouts() {
  jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick', 'queueMicrotask'] });
}

test.each([
  ['', {}, /4:30to drive.*Ready to start/],
  ['D2:00 R0:15 D1:50', {}, /0:40left.*Break by 10:45Take 30 min/],
  ['D4:38', {}, /0:08over.*Break overdue/],
  ['D4:30 W0:10', {}, /No more driving until you have rested 45 min/],
  [
    'D4:30 R0:20',
    {},
    /0:25to go.*Drive again at 11:15Then 5:30 of driving is left today, using a 10h day/,
  ],
  ['2x(D4:30 R0:45) D1:00 R2:00', {}, /7:00to go.*Drive again at Tue 02:30/],
  ['D4:29:40 R0:20', {}, /Drive again at 11:15/],
  ['D4:00 R9:30', {}, /1:30to go.*You can drive now/],
  ['D4:00 R46:00', {}, /46:00rested.*Fully rested/],
  ['D4:00 R2:00', GB, /New day from Tue 06:00/],
])('after %j with %j the feature card shows %s', async (log, profile, expected) => {
  await renderApp(buildRuleInput(log, { profile }));

  expect(screen.getByTestId('ring-card')).toHaveTextContent(expected);
});

test.each([
  ['D4:30', 'Limit reached'],
  ['D4:38', '0:08 over'],
])('after %s the row says "%s" in red', async (log, expected) => {
  await renderApp(buildRuleInput(log));

  expect(screen.getByText(expected)).toHaveStyle({ color: colors.danger });
});

test('Undo returns to the previous mode', async () => {
  await renderApp(buildRuleInput('D1:00'));
  await pressControl('radio', 'Break / Rest');

  await pressButtons('Undo');

  expect(screen.getByTestId('current-mode')).toHaveTextContent('Driving 1:00');
});

test('Undo lasts 10 seconds', async () => {
  enableFakeTimeouts();
  await renderApp(buildRuleInput('D1:00'));
  await pressControl('radio', 'Other work');

  await performAction(() => jest.advanceTimersByTime(9999));
  expect(screen.getByText('Undo')).toBeOnTheScreen();

  await performAction(() => jest.advanceTimersByTime(1));
  expect(screen.queryByText('Undo')).toBeNull();
});

test('figures refresh when their minute changes', async () => {
  enableFakeTimeouts();
  const services = await renderApp(buildRuleInput('D1:00'));

  services.advanceClock(MINUTE_MS);
  await performAction(() => jest.advanceTimersByTime(MINUTE_MS));

  expect(screen.getByTestId('remaining-continuousDriving')).toHaveTextContent('3:29');
});

test('a failed write tells the driver and keeps the mode', async () => {
  suppressWarnings();
  const services = await renderApp(buildRuleInput('D1:00'));
  services.connection.failStatement(1);

  await pressControl('radio', 'Other work');

  expect(screen.getByText(/^Not saved/)).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Driving' })).toBeChecked();
});

test('a permission banner clears on return from the system settings', async () => {
  const services = await renderApp(buildRuleInput('D1:00'), { switches: { exactAlarms: false } });
  services.alertScheduler.setSwitches({ exactAlarms: true });

  await performAction(services.simulateForeground);

  expect(screen.queryByText(/^Exact alarms are off/)).toBeNull();
});

test('"Started earlier?" moves the last mode change in two taps', async () => {
  const services = await renderApp(buildRuleInput('D2:00 R0:05'));

  await pressButtons(/Started earlier/, '10 minutes earlier');

  expect(await readStoredLog(services)).toBe('D1:50 R0:15');
});

test('answering "When did you finish?" turns the remainder into rest', async () => {
  const services = await renderApp(buildRuleInput('D14:00'));
  await pressButtons('Answer');
  await typeText('Finish time', '930');

  await pressButtons('Save');

  expect(await readStoredLog(services)).toBe('D3:30 R10:30');
});

test('one tap fills a gap', async () => {
  const services = await renderApp(buildRuleInput('D2:00 G0:45 D1:00'));

  await pressButtons('Fill with Break / Rest');

  expect(await readStoredLog(services)).toBe('D2:00 R0:45 D1:00');
});

test('a dismissed prompt stays dismissed after a relaunch', async () => {
  const services = await renderApp(buildRuleInput('D14:00'));
  await pressButtons('Dismiss');
  screen.unmount();

  await renderWithServices(services);

  expect(screen.queryByText(/When did you finish/)).toBeNull();
});

test('the leave prompt preselects the weekdays of a long rest', async () => {
  const services = await renderApp(buildRuleInput('W4:00 R164:00 W1:00'));

  await pressButtons('Mark leave', 'Mark 4 days as leave');

  expect((await readStoredRecords(services)).leave).toEqual(
    buildLeaveDays('2027-01-05', '2027-01-08'),
  );
});

test('a row opens the entries that counted since the last break', async () => {
  await renderApp(buildRuleInput('D1:00 R0:45 D2:00 W0:30'));

  await pressButtons(/^Continuous driving/);

  expect(screen.getAllByText(/^\d\d:\d\d–/).map(({ props }) => props.children)).toEqual([
    '07:45–09:45',
  ]);
});

test('a tap that cuts a required rest short says so beside Undo', async () => {
  await renderApp(buildRuleInput(`3x(${REDUCED_REST_DAY}) A10:00 R10:00`));

  await pressControl('radio', 'Driving');

  expect(screen.getByText('Rest ended 1 h too early')).toBeOnTheScreen();
});
