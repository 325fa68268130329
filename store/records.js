import { MINUTE_MS } from '../constants/time';
import { evaluateRules } from '../rules';
import { getLogEnd } from '../rules/edits/entryEdits';
import { getHistoryStart } from '../rules/timeline/historyStart';
import { findFirstRecordAt } from '../rules/timeline/timeline';

/** Returns the state that follows from `records` and the clock. */
export function deriveState(services, records) {
  const clockTime = services.getCurrentTime();
  // After the clock moves backwards, time stands at the end of the log until the clock catches up.
  const now = Math.max(clockTime, getLogEnd(records?.entries ?? []));
  return {
    records,
    now,
    isClockBehind: now - clockTime > MINUTE_MS,
    evaluation: records && evaluateRules({ ...records, now }),
  };
}

export function addFirstRecordAt(records, firstEntryStart) {
  const entries = firstEntryStart === null ? [] : [{ start: firstEntryStart }];
  return { ...records, firstEntryStart, firstRecordAt: findFirstRecordAt({ ...records, entries }) };
}

export function readRecentEntries({ database, getCurrentTime }, profile) {
  return database.readEntries(getHistoryStart(profile, getCurrentTime()));
}

/** Reads the stored data that the rules need now. `records` is null before setup. */
export async function readStoredState(services) {
  const { preferences, firstEntryStart, ...baseRecords } =
    await services.database.readBaseRecords();
  if (!baseRecords.profile) return { preferences, ...deriveState(services, null) };

  const entries = await readRecentEntries(services, baseRecords.profile);
  const records = addFirstRecordAt({ ...baseRecords, entries }, firstEntryStart);
  return { preferences, isActivityChange: false, ...deriveState(services, records) };
}
