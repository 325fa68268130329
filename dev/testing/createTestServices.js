import { setImmediate } from 'node:timers/promises';

import { createDatabase } from '../../services/database.service';
import { createAppStore } from '../../store/createAppStore';
import { createFakeAlertScheduler } from '../fakeAlertScheduler';
import { DEFAULT_LOG_START } from './buildRuleInput';
import { createMemoryConnection } from './memoryConnection';
import { formatActivities } from './ruleQueries';

/** Resolves once the queued database and scheduler work has finished. */
export function flushTasks() {
  return setImmediate();
}

/**
 * Creates services on in-memory SQLite with a fixed clock. `input`, a result of `buildRuleInput`,
 * is stored first. Without it the database is that of a fresh install.
 */
export async function createTestServices(
  input,
  { fileBytes, deviceTimeZone = 'Europe/London', ...schedulerOptions } = {},
) {
  const connection = await createMemoryConnection(fileBytes);
  const database = createDatabase(async () => connection);
  if (input) {
    const { profile, entries, summaries, leave } = input;
    await database.open();
    await database.replaceTables({ profile: [profile], entries, summaries, leave });
  }

  let now = input?.now ?? Date.parse(DEFAULT_LOG_START);
  let nextId = 1;
  let foregroundListener = null;
  const getCurrentTime = () => now;
  const alertScheduler = createFakeAlertScheduler({ getCurrentTime, ...schedulerOptions });

  return {
    connection,
    simulateForeground: () => foregroundListener(),
    advanceClock(durationMs) {
      now += durationMs;
      alertScheduler.advanceTo(now);
    },

    database,
    alertScheduler,
    getCurrentTime,
    createId: () => `id-${nextId++}`,
    getDeviceTimeZone: () => deviceTimeZone,
    subscribeToForeground(listener) {
      foregroundListener = listener;
    },
    datePicker: { openDialog: jest.fn() },
    files: { shareText: jest.fn(), sharePdf: jest.fn(), pickFile: jest.fn() },
    appVersion: '1.0.0',
  };
}

/** Launches a store on `createTestServices`. `getState` returns its state and actions. */
export async function launchTestStore(input, options) {
  const services = await createTestServices(input, options);
  const { getState } = createAppStore(services);
  await getState().launchApp();
  await flushTasks();
  return { services, getState };
}

/** Silences the warning that the app logs for a failure that a test injects. */
export function suppressWarnings() {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
}

/** Makes the next file pick return `text`. */
export function mockPickedFile(services, text, size = text.length) {
  const readText = jest.fn(async () => text);
  services.files.pickFile.mockResolvedValueOnce({ size, readText });
  return readText;
}

/** Reads every user record from the database. */
export async function readStoredRecords({ database }) {
  const { profile, summaries, leave } = await database.readBaseRecords();
  return { profile, summaries, leave, entries: await database.readAllEntries() };
}

/** Reads the stored entries in the notation of `parseActivities`. */
export async function readStoredLog({ database, getCurrentTime }) {
  return formatActivities(await database.readAllEntries(), getCurrentTime());
}
