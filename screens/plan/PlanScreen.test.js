import { screen } from '@testing-library/react-native';

import { MINUTE_MS } from '../../constants/time';
import { buildRuleInput } from '../../dev/testing/buildRuleInput';
import {
  performAction,
  pressButtons,
  pressControl,
  renderApp,
  typeText,
} from '../../dev/testing/renderApp';

async function openPlan(log, driveNeeded) {
  const services = await renderApp(buildRuleInput(log));
  await pressButtons('Plan');
  await typeText('Driving needed', driveNeeded);
  return services;
}

test('leads with the arrival and the margin', async () => {
  await openPlan('D1:00', '3');

  expect(screen.getByText('Home at 10:00')).toBeOnTheScreen();
  expect(screen.getByText('0:30 to spare before your 4:30 limit')).toBeOnTheScreen();
});

test('the plan follows the clock', async () => {
  const services = await openPlan('W1:00', '3');
  services.advanceClock(10 * MINUTE_MS);

  await performAction(services.simulateForeground);

  expect(screen.getByText('Home at 10:10')).toBeOnTheScreen();
});

test('the input survives a visit to the dashboard', async () => {
  await openPlan('D1:00', '2:15');

  await pressButtons('Back', 'Plan');

  expect(screen.getByLabelText('Driving needed')).toHaveDisplayValue('2:15');
});

test('a later departure states its assumption', async () => {
  await openPlan('D1:00', '2');

  await pressControl('radio', 'Leave later');

  expect(screen.getByText('Assumes other work until you leave.')).toBeOnTheScreen();
});

test.each([
  ['D1:00', '0:00', /from 0:01 to 99:59/],
  ['D4:40', '1:00', /Already over: continuous driving by 0:10/],
])('after %s, a request for %s warns %s', async (log, driveNeeded, expected) => {
  await openPlan(log, driveNeeded);

  expect(screen.getByRole('alert')).toHaveTextContent(expected);
});

test('a sooner plan that rests early can be chosen', async () => {
  await openPlan('', '11');

  await pressControl('switch', 'Get home 0:45 sooner');

  expect(screen.getByText('Rest from 15:45')).toBeOnTheScreen();
});
