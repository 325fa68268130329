import { REST } from '../constants/modes';
import { HOUR_MS } from '../constants/time';
import { createUnreadableResult, readBackupFile } from '../reports/backup/readBackup';
import { applyChange } from '../rules/edits/change';
import { splitEntry } from '../rules/edits/entryEdits';
import { getHistoryStart } from '../rules/timeline/historyStart';
import { sliceEntries } from '../rules/timeline/timeline';
import { addFirstRecordAt, deriveState } from './records';

const MAX_RUNNING_BACKUP_AGE_MS = HOUR_MS;

/** Returns the open entry of a backup that is too old for that activity to be still running. */
function findStaleOpenEntry({ entries, exportedAt }, now) {
  const entry = entries.at(-1);
  const isStale =
    entry?.end === null && entry.mode !== REST && now - exportedAt > MAX_RUNNING_BACKUP_AGE_MS;
  return isStale ? entry : null;
}

/**
 * `restoreState` is null or `{ step, ... }`. The steps are reading, confirming, askingEnd, writing,
 * and then restored or failed. It lives in the store because a first-run restore replaces the
 * screen that started it.
 */
export function createRestoreSlice({ set, get, services, enqueueWrite }) {
  const { database, files, getCurrentTime, createId } = services;
  const setStep = (step, fields) =>
    set({ restoreState: { ...get().restoreState, step, ...fields } });

  async function readBackup() {
    const file = await files.pickFile();
    if (!file) return;
    setStep('reading');
    const { backup, error } = await readBackupFile(file, getCurrentTime());
    if (error) setStep('failed', { error });
    else setStep('confirming', { backup, replacedEntryCount: await database.countEntries() });
  }

  async function writeBackup({ profile, entries, summaries, leave }) {
    setStep('writing', { progress: 0 });
    try {
      await database.replaceTables({ profile: [profile], entries, summaries, leave }, (progress) =>
        setStep('writing', { progress }),
      );
    } catch (error) {
      console.warn('The restore transaction failed', error);
      const cause = 'Check your phone’s storage and try again.';
      setStep('failed', { error: { title: 'Restore failed, nothing changed', cause } });
      return;
    }

    const recentEntries = sliceEntries(
      entries,
      getHistoryStart(profile, getCurrentTime()),
      Infinity,
    );
    const records = addFirstRecordAt(
      { profile, entries: recentEntries, summaries, leave },
      entries[0]?.start ?? null,
    );
    set({
      ...deriveState(services, records),
      routeAfterSetup: get().records ? null : 'Permissions',
      isActivityChange: false,
      snackbar: null,
      weekSoFarDraft: null,
      restoreState: { step: 'restored', entryCount: entries.length },
    });
  }

  return {
    restoreState: null,

    async pickBackup() {
      get().closeRestore();
      try {
        await readBackup();
      } catch (error) {
        console.warn('The backup file could not be read', error);
        setStep('failed', createUnreadableResult('The file could not be opened.'));
      }
    },

    confirmRestore() {
      const openEntry = findStaleOpenEntry(get().restoreState.backup, getCurrentTime());
      return openEntry ? setStep('askingEnd', { openEntry }) : get().restoreBackup(null);
    },

    /** Ends the backup's open entry at `finishedAt` unless that is null. Resolves to `{ error }`. */
    async restoreBackup(finishedAt) {
      const { backup, openEntry } = get().restoreState;
      const context = { ...backup, now: getCurrentTime(), createId };
      const { change, error } =
        finishedAt === null ? {} : splitEntry(context, openEntry, finishedAt, REST);
      if (!error) {
        await enqueueWrite(() => writeBackup(change ? applyChange(backup, change) : backup));
      }
      return { error };
    },

    closeRestore: () => set({ restoreState: null }),
  };
}
