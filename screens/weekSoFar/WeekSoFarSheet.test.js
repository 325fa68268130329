import { screen } from '@testing-library/react-native';

import { buildRuleInput } from '../../dev/testing/buildRuleInput';
import { readStoredRecords, suppressWarnings } from '../../dev/testing/createTestServices';
import { pressButtons, renderApp, typeText } from '../../dev/testing/renderApp';

// The sheet warns that its scroll view has no native handle, which no view has under Jest.
beforeEach(suppressWarnings);

async function openSheetWithHours(hours) {
  const services = await renderApp(buildRuleInput('', { start: '2027-01-07T12:00Z' }));
  await pressButtons('Log', 'Week so far', /^Today/);
  await typeText('Driving', hours);
  return services;
}

test('saves a day as a summary', async () => {
  const services = await openSheetWithHours('330');

  await pressButtons('Save week');

  expect((await readStoredRecords(services)).summaries).toMatchObject([
    { date: '2027-01-07', driveMin: 210 },
  ]);
});

test('an error names the day and the cause', async () => {
  await openSheetWithHours('9');

  await pressButtons('Save week');

  expect(screen.getByRole('alert')).toHaveTextContent(
    'Thu 7 Jan: 9:00 from 06:00 is more than fits before now.',
  );
});
