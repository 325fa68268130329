import { screen } from '@testing-library/react-native';

import { buildRuleInput } from '../../dev/testing/buildRuleInput';
import { pressButtons, renderApp } from '../../dev/testing/renderApp';

describe('while driving on a Saturday with more hours left than the week has', () => {
  const renderSaturdayDrive = () =>
    renderApp(buildRuleInput('D1:00', { start: '2027-01-09T08:00Z' }));

  test('the 10 hour days return when the current week ends', async () => {
    await renderSaturdayDrive();

    await pressButtons(/^10h days left/);

    expect(screen.getByText(/^You have two again/)).toHaveTextContent(
      'You have two again from Mon 11 Jan, 00:00.',
    );
  });

  test('a weekly total restarts when the current week ends', async () => {
    await renderSaturdayDrive();

    await pressButtons(/^Weekly driving/);

    expect(screen.getByText(/^The next week starts/)).toHaveTextContent(
      'The next week starts Mon 00:00.',
    );
  });
});

test('a break that has to be the weekly rest is given in hours', async () => {
  await renderApp(buildRuleInput('R45:00 5x(W5:00 R19:00) W5:00 R14:00 D1:00'));

  await pressButtons(/^Continuous driving/);

  expect(screen.getByText(/still to take$/)).toHaveTextContent('24 h still to take');
});
