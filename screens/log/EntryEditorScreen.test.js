import { screen } from '@testing-library/react-native';

import { AVAIL } from '../../constants/modes';
import { buildRuleInput, getMondayInstant } from '../../dev/testing/buildRuleInput';
import { readStoredLog } from '../../dev/testing/createTestServices';
import { pressButtons, pressControl, renderApp, typeText } from '../../dev/testing/renderApp';

/** Opens the break of `log` from the explanation, because FlashList lays nothing out under Jest. */
async function openBreakEditor(log = 'D2:00:20 R0:20:10 D1:00') {
  const services = await renderApp(buildRuleInput(log));
  await pressButtons(/^Continuous driving/, /^Break, first part/);
  return services;
}

test('changing only the mode keeps the exact instants', async () => {
  const services = await openBreakEditor();
  await pressControl('radio', 'Availability');

  await pressButtons('Save');

  expect((await services.database.readAllEntries())[1]).toMatchObject({
    mode: AVAIL,
    start: getMondayInstant('08:00:20'),
    end: getMondayInstant('08:20:30'),
  });
});

test('one button makes room for an overlap and saves', async () => {
  const services = await openBreakEditor('D2:00 R0:20 D1:00');
  await typeText('Start time', '7.35');

  await pressButtons('Save', 'End driving at 07:35 and save');

  expect(await readStoredLog(services)).toBe('D1:35 R0:45 D1:00');
});

test('a later start stretches the entry before it', async () => {
  const services = await openBreakEditor('D2:00 R0:20 D1:00');

  await pressButtons('Start time, plus 5 minutes', 'Save');

  expect(await readStoredLog(services)).toBe('D2:05 R0:15 D1:00');
});

test('the open entry can be given an end', async () => {
  const services = await openBreakEditor('D2:00 R0:20');
  await pressControl('switch', 'Still running');

  await pressButtons('Save');

  expect((await services.database.readAllEntries())[1].end).toBe(getMondayInstant('08:20'));
});

test('an ambiguous time is explained', async () => {
  await openBreakEditor();
  await typeText('End time', '8.5');

  await pressButtons('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(/“8.5” is unclear/);
});

test('going back with unsaved changes asks first', async () => {
  await openBreakEditor();
  await typeText('End time', '0815');

  await pressButtons('Back', 'Keep editing');

  expect(screen.getByLabelText('End time')).toHaveDisplayValue('0815');
});
