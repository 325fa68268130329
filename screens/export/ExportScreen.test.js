import { screen } from '@testing-library/react-native';

import { buildRuleInput } from '../../dev/testing/buildRuleInput';
import { suppressWarnings } from '../../dev/testing/createTestServices';
import { pressButtons, pressControl, renderApp } from '../../dev/testing/renderApp';

async function openExport(log = 'D2:00 R1:00') {
  const services = await renderApp(buildRuleInput(log));
  await pressButtons('Export');
  return services;
}

test.each([
  ['7 days', 'hourhaul-2026-12-29-to-2027-01-04.csv'],
  ['56 days', 'hourhaul-2026-11-10-to-2027-01-04.csv'],
])('the CSV for %s is named %s', async (period, expected) => {
  const { files } = await openExport();
  await pressControl('radio', period);

  await pressButtons('Share CSV');

  expect(files.shareText.mock.lastCall[0]).toBe(expected);
});

test('an empty period cannot be shared', async () => {
  await openExport('');

  expect(screen.getByRole('button', { name: 'Share PDF report' })).toBeDisabled();
});

test('a second share cannot start while one is open', async () => {
  const { files } = await openExport();
  files.sharePdf.mockReturnValue(new Promise(() => {}));

  await pressButtons('Share PDF report');

  expect(screen.getByRole('button', { name: 'Share CSV' })).toBeDisabled();
});

test('a failed export is reported', async () => {
  suppressWarnings();
  const { files } = await openExport();
  files.sharePdf.mockRejectedValue(new Error('ENOSPC'));

  await pressButtons('Share PDF report');

  expect(screen.getByRole('alert')).toHaveTextContent(/could not be made/);
});

test('shows when the last backup was made', async () => {
  await openExport();

  await pressButtons('Share backup file');

  expect(screen.getByText('Last made 4 Jan 2027, 09:00')).toBeOnTheScreen();
});
