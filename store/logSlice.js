import { MODE_LABELS, REST } from '../constants/modes';
import { applyChange, invertChange } from '../rules/edits/change';
import {
  changeMode,
  deleteEntry,
  getLogEnd,
  moveBoundary,
  splitEntry,
} from '../rules/edits/entryEdits';
import { removeLeaveDay, setLeaveDays } from '../rules/edits/leaveEdits';
import { saveEntry, snapDraft } from '../rules/edits/saveEntry';
import { saveWeekSoFar } from '../rules/weekSoFar/saveWeekSoFar';
import { formatCount, formatDurationWithUnits, formatTime } from '../utils/format';
import { addFirstRecordAt, deriveState } from './records';
import { runWrite } from './runWrite';

function formatModeChange({ countdowns }, mode) {
  const restNeededMin = Math.max(...countdowns.map((countdown) => countdown.restNeededMin ?? 0));
  return restNeededMin > 0
    ? `Rest ended ${formatDurationWithUnits(restNeededMin)} too early`
    : `${MODE_LABELS[mode]} started`;
}

/** Actions on entries, summaries and leave. Each edit resolves to `{ isSaved, error }`. */
export function createLogSlice(dependencies) {
  const { set, get, services } = dependencies;
  const { database, createId, getCurrentTime } = services;

  async function commitChange(change, stateUpdate) {
    const firstEntryStart = await database.writeChange(change, get().records.firstEntryStart);
    const records = addFirstRecordAt(applyChange(get().records, change), firstEntryStart);
    set({ ...deriveState(services, records), ...stateUpdate });
  }

  /**
   * Validates and commits one undoable edit. `instants` lists the times that it touches, when
   * they may lie before the entries in memory. Null stands for an open end.
   */
  function commitEdit({ text, instants, isActivityChange = true }, computeEdit) {
    const requestedAt = getCurrentTime();
    return runWrite(dependencies, async () => {
      const { records } = get();
      const bounds = instants?.map((instant) => instant ?? Number.MAX_SAFE_INTEGER);
      const entries = bounds
        ? await database.readEntries(Math.min(...bounds), Math.max(...bounds))
        : records.entries;
      const now = Math.max(requestedAt, getLogEnd(records.entries));

      const { change, error } = computeEdit({ ...records, entries, now, createId });
      if (change) {
        await commitChange(change, {
          isActivityChange,
          snackbar: { text, undoChange: invertChange(change) },
        });
      }
      return { isSaved: Boolean(change), error };
    });
  }

  /** Edits the stored version of `entry`, which an undo may have changed or removed. */
  function commitEntryEdit(text, entry, computeEdit) {
    return commitEdit({ text, instants: [entry.start, entry.end] }, (context) => {
      const storedEntry = context.entries.find(({ id }) => id === entry.id);
      if (!storedEntry) return { error: { message: 'This entry is no longer in your log.' } };
      return computeEdit(context, storedEntry);
    });
  }

  return {
    selectMode: (mode) =>
      commitEdit({ text: formatModeChange(get().evaluation, mode) }, (context) =>
        changeMode(context, mode),
      ),

    /** `original` is the entry or gap that `draft` was made from. See `saveEntry` for the options. */
    saveEntry(draft, { original = draft, ...options } = {}) {
      const instants = [original.start, original.end, draft.start, draft.end];
      return commitEdit({ text: draft.id ? 'Entry saved' : 'Entry added', instants }, (context) =>
        saveEntry(context, snapDraft(context, draft), options),
      );
    },

    splitEntry: (entry, splitAt) =>
      commitEntryEdit('Entry split', entry, (context, storedEntry) =>
        splitEntry(context, storedEntry, splitAt),
      ),

    finishEntry: (entry, finishedAt) =>
      commitEntryEdit('Rest added', entry, (context, storedEntry) =>
        splitEntry(context, storedEntry, finishedAt, REST),
      ),

    deleteEntry: (entry) =>
      commitEntryEdit('Entry deleted', entry, (_, storedEntry) => deleteEntry(storedEntry)),

    moveBoundary(fromInstant, toInstant) {
      const text = `Moved to ${formatTime(toInstant, get().records.profile.timeZone)}`;
      return commitEdit({ text, instants: [fromInstant, toInstant] }, (context) =>
        moveBoundary(context, fromInstant, toInstant),
      );
    },

    saveWeekSoFar: (values) =>
      commitEdit({ text: 'Week saved' }, (context) => saveWeekSoFar(context, values)),

    setLeaveDays: (dates, creditMin) =>
      commitEdit(
        { text: `${formatCount(dates.length, 'leave day')} saved`, isActivityChange: false },
        (context) => setLeaveDays(context, dates, creditMin),
      ),

    removeLeaveDay: (date) =>
      commitEdit({ text: 'Leave day removed', isActivityChange: false }, (context) =>
        removeLeaveDay(context, date),
      ),

    undoLastChange: () =>
      runWrite(dependencies, async () => {
        const undoChange = get().snackbar?.undoChange;
        if (undoChange) await commitChange(undoChange, { isActivityChange: false, snackbar: null });
      }),
  };
}
