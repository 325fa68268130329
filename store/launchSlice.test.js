import { readFileSync } from 'node:fs';
import path from 'node:path';

import { REST, WORK } from '../constants/modes';
import { buildRuleInput, getMondayInstant } from '../dev/testing/buildRuleInput';
import {
  createTestServices,
  launchTestStore,
  readStoredRecords,
  suppressWarnings,
} from '../dev/testing/createTestServices';
import { parseBackup } from '../reports/backup/readBackup';
import { createAppStore } from './createAppStore';

const FIXTURE_DIRECTORY = path.join(__dirname, '../dev/fixtures');

test('a version 1 database opens with the records of the version 1 backup', async () => {
  const backupText = readFileSync(path.join(FIXTURE_DIRECTORY, 'backup-v1.json'), 'utf8');
  const { schemaVersion, exportedAt, ...expected } = parseBackup(backupText, Infinity).backup;

  const { services } = await launchTestStore(null, {
    fileBytes: readFileSync(path.join(FIXTURE_DIRECTORY, 'database-v1.sqlite')),
  });

  expect(expected.entries).toHaveLength(7);
  expect(await readStoredRecords(services)).toEqual(expected);
});

test('a database from a newer version fails to open and keeps its data', async () => {
  suppressWarnings();
  const services = await createTestServices(buildRuleInput('D1:00'));
  await services.connection.execAsync('PRAGMA user_version = 99');
  const { getState } = createAppStore(services);

  await getState().launchApp();

  expect(getState().launchStatus).toBe('failed');
  expect(await services.database.countEntries()).toBe(1);
});

test('reading an interval never clips its first segment', async () => {
  const { database } = await createTestServices(buildRuleInput('D1:00 R1:00 R1:00 R1:00 W1:00'));

  const entries = await database.readEntries(getMondayInstant('09:30'));

  expect(entries.map(({ mode }) => mode)).toEqual([REST, REST, REST, WORK]);
});
