import { screen } from '@testing-library/react-native';

import { buildRuleInput } from '../../dev/testing/buildRuleInput';
import { createTestServices, suppressWarnings } from '../../dev/testing/createTestServices';
import { pressButtons, renderWithServices } from '../../dev/testing/renderApp';

test('Retry opens the stored log after the database failed to open', async () => {
  suppressWarnings();
  const services = await createTestServices(buildRuleInput('D1:00'));
  jest.spyOn(services.database, 'open').mockRejectedValueOnce(new Error('SQLITE_CANTOPEN'));
  await renderWithServices(services);

  await pressButtons('Retry');

  expect(screen.getByTestId('remaining-continuousDriving')).toHaveTextContent('3:30');
});
