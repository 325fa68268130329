import appConfig from '../app.json';
import { createDatabase } from '../services/database.service';
import { createRandomId, getDeviceTimeZone } from '../services/device.service';
import { openSqliteConnection } from '../services/sqlite.service';
import BrowserCalendar from './BrowserCalendar';
import { browserFileService } from './browserFileService';
import { waitForStorageRelease } from './browserStorage';
import { createFakeAlertScheduler } from './fakeAlertScheduler';
import { readPreviewSettings, writePreviewSettings } from './previewSettings';
import { buildSample } from './sampleLogs';

function getCurrentTime() {
  const { frozenAt, clockOffsetMs } = readPreviewSettings();
  return (frozenAt ?? Date.now()) + clockOffsetMs;
}

/** Returns the app's `services`, on real SQLite, and the `controls` that drive the stand-ins. */
export function createPreviewServices() {
  let connection = null;
  const database = createDatabase(async () => {
    await waitForStorageRelease();
    connection = await openSqliteConnection();
    return connection;
  });
  const alertScheduler = createFakeAlertScheduler({
    getCurrentTime,
    switches: readPreviewSettings().switches,
  });
  const foregroundListeners = new Set();
  const simulateForeground = () => foregroundListeners.forEach((listener) => listener());
  const shiftClock = (durationMs) =>
    writePreviewSettings({ clockOffsetMs: readPreviewSettings().clockOffsetMs + durationMs });

  const services = {
    database,
    alertScheduler,
    datePicker: { Calendar: BrowserCalendar },
    files: browserFileService,
    getCurrentTime,
    createId: createRandomId,
    getDeviceTimeZone,
    subscribeToForeground(listener) {
      foregroundListeners.add(listener);
      return () => foregroundListeners.delete(listener);
    },
    appVersion: appConfig.expo.version,
  };

  const controls = {
    getStatus() {
      alertScheduler.advanceTo(getCurrentTime());
      return { now: getCurrentTime(), ...alertScheduler.state };
    },

    /** Simulates a phone that lies untouched for `durationMs` and is then picked up. */
    async advanceClock(durationMs) {
      // A reschedule that is waiting for the database finishes before any time passes.
      await database.open();
      await new Promise((resolve) => setTimeout(resolve));
      shiftClock(durationMs);
      alertScheduler.advanceTo(getCurrentTime());
      simulateForeground();
    },

    setSwitches(switches) {
      writePreviewSettings({ switches: alertScheduler.setSwitches(switches) });
      simulateForeground();
    },

    /** Lets a test provoke a real database failure. */
    async runSql(sql) {
      await database.open();
      await connection.execAsync(sql);
    },

    /** Replaces the database and sets the clock. The page must then be reloaded. */
    async storeSample(sample) {
      const { now, profile, ...collections } = buildSample(sample);
      await database.open();
      await database.replaceTables({
        ...collections,
        profile: profile ? [profile] : [],
        preferences: [],
      });
      shiftClock(now - getCurrentTime());
    },
  };

  return { services, controls };
}
