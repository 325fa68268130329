import * as fc from 'fast-check';

import { assertProperty, ruleInputArbitrary } from '../dev/testing/arbitraries';
import {
  buildLeaveDays,
  buildRuleInput,
  buildSummary,
  getMondayInstant,
} from '../dev/testing/buildRuleInput';
import {
  flushTasks,
  launchTestStore,
  mockPickedFile,
  readStoredRecords,
  suppressWarnings,
} from '../dev/testing/createTestServices';
import { formatActivities } from '../dev/testing/ruleQueries';
import { parseBackup } from '../reports/backup/readBackup';
import { serializeBackup } from '../reports/backup/serializeBackup';

const OLD_INPUT = buildRuleInput('W2:00 R20:00', { leave: buildLeaveDays('2027-01-01') });
const BACKUP_INPUT = buildRuleInput('D3:00 R19:00', {
  profile: { ruleSet: 'AETR', driverName: "Robert'); DROP TABLE entries;--" },
  summaries: [buildSummary('2027-01-03', { driveMin: 60 })],
  leave: buildLeaveDays('2026-12-24'),
});

const selectUserRecords = ({ profile, entries, summaries, leave }) => ({
  profile,
  entries,
  summaries,
  leave,
});
const buildBackupText = (input) => serializeBackup({ ...input, exportedAt: input.now });

async function restoreText({ services, getState }, text) {
  mockPickedFile(services, text);
  await getState().pickBackup();
  if (getState().restoreState.step === 'confirming') await getState().confirmRestore();
  await flushTasks();
}

test('backup then restore is the identity', () => {
  const property = fc.asyncProperty(ruleInputArbitrary, async (input) => {
    const source = await launchTestStore(input);
    await source.getState().shareBackup();
    const target = await launchTestStore({ ...buildRuleInput(''), now: input.now });

    await restoreText(target, source.services.files.shareText.mock.calls[0][1]);

    expect(await readStoredRecords(target.services)).toEqual(selectUserRecords(input));
    expect(target.getState().evaluation).toEqual(source.getState().evaluation);
    [source, target].forEach(({ services }) => services.connection.close());
  });

  return assertProperty(property, 40);
});

test('no mutated backup crashes or half-applies', () => {
  const valuePattern = /(?<=:)(?:"[^"]*"|[\w.]+)/g;
  const text = buildBackupText(BACKUP_INPUT);
  const values = [...text.matchAll(valuePattern)];
  const replacementArbitrary = fc.oneof(
    fc.constantFrom('', '-1', '0', '1e99', 'null', ...values.map(String)),
    fc.json({ maxDepth: 1 }),
  );

  const property = fc.asyncProperty(
    fc.constantFrom(...values),
    replacementArbitrary,
    async (value, replacement) => {
      const mutatedText =
        text.slice(0, value.index) + replacement + text.slice(value.index + value[0].length);
      const { backup } = parseBackup(mutatedText, OLD_INPUT.now);
      const app = await launchTestStore(OLD_INPUT);

      await restoreText(app, mutatedText);

      expect(app.getState().restoreState.step).toBe(backup ? 'restored' : 'failed');
      expect(await readStoredRecords(app.services)).toEqual(selectUserRecords(backup ?? OLD_INPUT));
      app.services.connection.close();
    },
  );

  return assertProperty(property, 200);
});

test.each([1, 2, 3, 4, 5, 6, 7, 8])(
  'a failure at statement %i leaves the old data whole',
  async (statementNumber) => {
    suppressWarnings();
    const app = await launchTestStore(OLD_INPUT);
    app.services.connection.failStatement(statementNumber);

    await restoreText(app, buildBackupText(BACKUP_INPUT));

    expect(app.getState().restoreState.error.title).toBe('Restore failed, nothing changed');
    expect(await readStoredRecords(app.services)).toEqual(selectUserRecords(OLD_INPUT));
  },
);

test('a restore reschedules the alerts', async () => {
  const app = await launchTestStore(OLD_INPUT);

  await restoreText(app, buildBackupText(buildRuleInput('R21:00 D1:00')));

  expect(app.services.alertScheduler.state.pending[0].title).toBe('Break due in 30 min');
});

test('the open activity of an old backup ends at the time given', async () => {
  const app = await launchTestStore(OLD_INPUT);
  await restoreText(app, buildBackupText(buildRuleInput('D1:00')));

  await app.getState().restoreBackup(getMondayInstant('08:00'));

  expect(formatActivities(await app.services.database.readAllEntries(), OLD_INPUT.now)).toBe(
    'D2:00 R20:00',
  );
});

test('a file over 50 MB is refused before it is read', async () => {
  const { services, getState } = await launchTestStore(OLD_INPUT);
  const readText = mockPickedFile(services, '', 50 * 1024 * 1024 + 1);

  await getState().pickBackup();

  expect(getState().restoreState.error.cause).toBe('The file is larger than 50 MB.');
  expect(readText).not.toHaveBeenCalled();
});

test('cancelling the picker does nothing', async () => {
  const { services, getState } = await launchTestStore(OLD_INPUT);
  services.files.pickFile.mockResolvedValue(null);

  await getState().pickBackup();

  expect(getState().restoreState).toBeNull();
});
